import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTripTotals } from '../../../functions/domain/itinerary.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';

const NO_VALUE = '–';

function Total({ value, caption }) {
  return (
    <View accessible style={styles.total}>
      <Text variant="sheetTitle" isCentered style={styles.value}>
        {value}
      </Text>
      <Text variant="secondary" color="textMuted" isCentered>
        {caption}
      </Text>
    </View>
  );
}

export default function TripTotals({ stops, currency }) {
  const { t } = useTranslation();
  const { formatDistance, formatMoney, formatNumber } = useFormatters();
  const { stopCount, distanceMeters, totalCost } = useMemo(() => getTripTotals(stops), [stops]);
  return (
    <View style={styles.totals}>
      <Total
        value={formatNumber(stopCount)}
        caption={t('trip.stopsCaption', { count: stopCount })}
      />
      <Total
        value={distanceMeters > 0 ? formatDistance(distanceMeters) : NO_VALUE}
        caption={t('trip.distanceCaption')}
      />
      <Total
        value={totalCost === null ? NO_VALUE : formatMoney(totalCost, currency)}
        caption={t('trip.costCaption')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
  total: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
  value: { fontSize: 18, lineHeight: 24 },
});
