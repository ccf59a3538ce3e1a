import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RouteThumbnail from '../../trips/components/RouteThumbnail.js';
import { useTripDates } from '../../trips/hooks/useTripDates.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';

const THUMBNAIL_SIZE = 56;

/** Names the trip that the screen is about. */
export default function TripHeading({ trip }) {
  const { t } = useTranslation();
  const { formatTripDates } = useTripDates();
  const facts = [formatTripDates(trip), t('tripList.stopCount', { count: trip.stops.length })];

  return (
    <Row accessible gap={SPACING.md}>
      <RouteThumbnail stops={trip.stops} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {trip.title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
