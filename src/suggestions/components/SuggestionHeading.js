import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSuggestedPlace } from '../../../functions/domain/suggestion.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinList } from '../../places/fieldValues.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { getFieldLabel } from '../fieldText.js';
import { listChanges } from '../listChanges.js';
import PlaceHeading from './PlaceHeading.js';

const STATUS_TAGS = {
  pending: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};

const EXPORT_TAGS = {
  queued: { tone: 'neutral', icon: 'time-outline' },
  sent: { tone: 'primary', icon: 'earth' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

function summarizeChanges(payload, t) {
  const labels = listChanges(payload, null).map(({ field }) => getFieldLabel(t, field));
  if ('lat' in payload) labels.push(t('suggestions.fields.position'));
  return joinList([...new Set(labels)], t);
}

/** The place, kind, date and status of a suggestion. Only a moderator sees an unfinished export. */
export default function SuggestionHeading({ suggestion, isForModerator, trailing }) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();
  const { status, osmExport } = suggestion;
  const kind = suggestion.isRemoval ? 'removal' : suggestion.kind;
  const hasExportTag = isForModerator ? osmExport !== 'none' : osmExport === 'sent';

  return (
    <PlaceHeading
      place={getSuggestedPlace(suggestion)}
      subtitle={`${t(`suggestions.kind.${kind}`)} · ${formatInstantDate(suggestion.createdAt)}`}
      trailing={trailing}
      isPadded
    >
      {kind === 'correction' && (
        <Text variant="secondary" numberOfLines={2}>
          {summarizeChanges(suggestion.payload, t)}
        </Text>
      )}
      <Row isWrapping gap={6} style={styles.tags}>
        <Tag label={t(`suggestions.status.${status}`)} {...STATUS_TAGS[status]} />
        {hasExportTag && (
          <Tag label={t(`suggestions.export.status.${osmExport}`)} {...EXPORT_TAGS[osmExport]} />
        )}
      </Row>
    </PlaceHeading>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: SPACING.xs } });
