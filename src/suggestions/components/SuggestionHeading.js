import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSuggestedPlace } from '../../../functions/domain/suggestion.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import { SPACING } from '../../ui/theme/tokens.js';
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
