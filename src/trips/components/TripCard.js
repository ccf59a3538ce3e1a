import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumCosts } from '../../../functions/domain/money.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Card from '../../ui/Card.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useTripDates } from '../hooks/useTripDates.js';
import RouteThumbnail from './RouteThumbnail.js';

export const THUMBNAIL_SIZE = 88;

/** A pressable summary of `trip`, with `children` as its tags. */
export default function TripCard({
  trip,
  thumbnailSize = THUMBNAIL_SIZE,
  children,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatTripDates } = useTripDates();
  const totalCost = useMemo(() => sumCosts(trip.stops.map(({ estCost }) => estCost)), [trip.stops]);
  const facts = [
    formatTripDates(trip),
    t('tripList.stopCount', { count: trip.stops.length }),
    totalCost !== null && formatMoney(totalCost, trip.currency),
  ];

  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Card style={styles.card}>
        <RouteThumbnail stops={trip.stops} size={thumbnailSize} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {trip.title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {children && (
            <Row isWrapping gap={6} style={styles.tags}>
              {children}
            </Row>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
  tags: { marginTop: 6 },
});
