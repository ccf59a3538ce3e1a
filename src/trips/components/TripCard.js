import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { sumCosts } from '../../../functions/domain/money.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Card from '../../ui/Card.js';
import Touchable from '../../ui/Touchable.js';
import { SPACING } from '../../ui/theme/tokens.js';
import TripSummary from './TripSummary.js';

export const THUMBNAIL_SIZE = 88;

/** A pressable summary of `trip`, with `children` as its tags. */
export default function TripCard({
  trip,
  thumbnailSize = THUMBNAIL_SIZE,
  children,
  ...touchableProps
}) {
  const { formatMoney } = useFormatters();
  const totalCost = useMemo(() => sumCosts(trip.stops.map(({ estCost }) => estCost)), [trip.stops]);
  const costText = totalCost === null ? null : formatMoney(totalCost, trip.currency);

  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Card style={styles.card}>
        <TripSummary trip={trip} thumbnailSize={thumbnailSize} costText={costText}>
          {children}
        </TripSummary>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACING.md },
  card: { padding: SPACING.md },
});
