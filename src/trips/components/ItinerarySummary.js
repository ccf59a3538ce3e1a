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

/** The title, dates, totals and notes above a timeline. Only a stored trip opens offline. */
export default function ItinerarySummary({ trip, stops, isStored, membersText, badge, banner }) {
  const styles = useStyles();
  const { formatTripDates } = useTripDates();
  const subtitle = [formatTripDates(trip), membersText].filter(Boolean).join(' · ');
  return (
    <View style={styles.summary}>
      <Row isWrapping style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="screenTitle">
            {trip.title}
          </Text>
          {subtitle !== '' && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {badge && <View style={styles.badge}>{badge}</View>}
      </Row>
      {banner}
      {stops.length > 0 && (
        <Card isList>
          <TripTotals stops={stops} currency={trip.currency} />
          {isStored && <OfflinePlacesRow stops={stops} />}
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
  heading: { alignItems: 'flex-start', justifyContent: 'space-between', rowGap: SPACING.xs },
  titles: { flexShrink: 1, gap: 2 },
  badge: { maxWidth: '100%', paddingTop: 3 },
}));
