import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useTripDates } from '../hooks/useTripDates.js';
import RouteThumbnail from './RouteThumbnail.js';

/** A trip's route, title, dates and stop count, with an optional `costText` and tags in `children`. */
export default function TripSummary({ trip, thumbnailSize, costText, children, ...rowProps }) {
  const { t } = useTranslation();
  const { formatTripDates } = useTripDates();
  const stopCountText = t('tripList.stopCount', { count: trip.stops.length });
  const facts = [formatTripDates(trip), stopCountText, costText];

  return (
    <Row gap={SPACING.md} {...rowProps}>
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
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 }, tags: { marginTop: 6 } });
