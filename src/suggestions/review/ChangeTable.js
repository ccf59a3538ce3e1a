import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCoordinates } from '../../../functions/domain/coordinates.js';
import { getDistanceMeters } from '../../../functions/domain/geometry.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Card from '../../ui/Card.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { formatFieldValue, getFieldLabel } from '../fieldText.js';
import { listChanges } from '../listChanges.js';

// When both do not fit, as with large text, the values move below the label.
const LABEL_WIDTH = 104;
const MIN_VALUE_WIDTH = 136;

function ChangeRow({ label, currentText, suggestedText, hint }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const spokenValue = currentText
    ? t('suggestions.review.changeLabel', { currentText, suggestedText })
    : suggestedText;
  return (
    <View
      accessible
      aria-label={[label, spokenValue, hint].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Text
        variant="secondary"
        color="textMuted"
        style={[styles.label, { flexBasis: LABEL_WIDTH * fontScale }]}
      >
        {label}
      </Text>
      <View style={[styles.values, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}>
        {currentText && (
          <Text color="textMuted" style={styles.currentText}>
            {currentText}
          </Text>
        )}
        <Text variant="bodyStrong" color={currentText ? 'success' : 'text'}>
          {suggestedText}
        </Text>
        {hint && (
          <Text variant="secondary" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

/** One row for each field of `payload`, with the value of `currentPlace` where it differs. */
export default function ChangeTable({ payload, currentPlace }) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function renderChange({ field, facilityCategory, currentValue, suggestedValue, isChanged }) {
    const formatValue = (value) => formatFieldValue(field, value, { t, formatters });
    const labels = [facilityCategory && t(`category.${facilityCategory}`), getFieldLabel(t, field)];
    return (
      <ChangeRow
        key={`${facilityCategory}.${field}`}
        label={labels.filter(Boolean).join(' · ')}
        currentText={isChanged && formatValue(currentValue)}
        suggestedText={formatValue(suggestedValue)}
        hint={currentPlace && !isChanged && t('suggestions.review.unchanged')}
      />
    );
  }

  return (
    <Card isList>
      {listChanges(payload, currentPlace).map(renderChange)}
      {'lat' in payload && (
        <ChangeRow
          label={t('suggestions.fields.position')}
          currentText={currentPlace && formatCoordinates(currentPlace)}
          suggestedText={formatCoordinates(payload)}
          hint={
            currentPlace &&
            t('suggestions.review.movedBy', {
              distance: formatters.formatDistance(getDistanceMeters(currentPlace, payload)),
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
  values: { flexGrow: 1, flexShrink: 1, gap: 2 },
  currentText: { textDecorationLine: 'line-through' },
});
