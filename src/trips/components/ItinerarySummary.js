import { View } from 'react-native';
import Card from '../../ui/Card.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';
import { useTripDates } from '../hooks/useTripDates.js';
import OfflinePlacesRow from './OfflinePlacesRow.js';
import TripNotes from './TripNotes.js';
import TripTotals from './TripTotals.js';

/** The title, dates, totals and notes above a timeline. */
export default function ItinerarySummary({ trip, stops, membersText, badge, banner }) {
  const styles = useStyles();
  const { formatTripDates } = useTripDates();
  const subtitle = [formatTripDates(trip), membersText].filter(Boolean).join(' · ');
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Row isWrapping style={styles.titleRow}>
          <Text role="heading" variant="screenTitle" style={styles.title}>
            {trip.title}
          </Text>
          {badge}
        </Row>
        {subtitle !== '' && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {banner}
      {stops.length > 0 && (
        <Card isList>
          <TripTotals stops={stops} currency={trip.currency} />
          <OfflinePlacesRow stops={stops} />
        </Card>
      )}
      {trip.notes !== '' && <TripNotes notes={trip.notes} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  heading: { gap: 2 },
  titleRow: { justifyContent: 'space-between', rowGap: SPACING.xs },
  title: { flexShrink: 1 },
}));
