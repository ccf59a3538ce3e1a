import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates } from '../../../functions/domain/coordinates.js';
import { isStopDateOutOfRange } from '../../../functions/domain/itinerary.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useNavigateToPoint } from '../../places/hooks/useNavigateToPoint.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import IconButton from '../../ui/IconButton.js';
import ListRow from '../../ui/ListRow.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import Text from '../../ui/Text.js';
import OsmAttribution from '../../ui/map/OsmAttribution.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useAmenityText } from '../hooks/useAmenityText.js';
import { AMENITY_CATEGORIES } from '../hooks/useNearestAmenities.js';
import { useTripDates } from '../hooks/useTripDates.js';
import { useStopPlace } from '../sync/useStopPlace.js';
import StopNumber from './StopNumber.js';

const NEARBY_ZOOM = 15;
const DISC_SIZE = 28;

/** Every field of a stop, read-only, and what is near it. A viewer gets no `onEdit` or `onDelete`. */
export default function StopPanel({
  trip,
  stop,
  number,
  amenities,
  onOpenPlace,
  onEdit,
  onDelete,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { formatDay } = useTripDates();
  const formatAmenity = useAmenityText();
  const navigateToPoint = useNavigateToPoint();
  const linkedPlace = useStopPlace(stop.placeId);
  const facts = [
    stop.date ? formatDay(stop.date) : t('stop.noDate'),
    stop.estCost !== null && formatMoney(stop.estCost, trip.currency),
  ];

  function openNearbyMap() {
    const focus = { lat: stop.lat, lon: stop.lon, zoom: NEARBY_ZOOM };
    navigation.popTo('Tabs', { screen: 'Map', params: { focus } });
  }

  return (
    <>
      <Row gap={SPACING.md}>
        <StopNumber number={number} size={40} />
        <View style={styles.titles}>
          <Text role="heading" variant="sheetTitle">
            {stop.name}
          </Text>
          <Row isWrapping>
            <Text variant="secondary" color="textMuted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
            {isStopDateOutOfRange(stop.date, trip) && (
              <Tag tone="warning" icon="alert-circle-outline" label={t('stop.outsideTripDates')} />
            )}
          </Row>
        </View>
        {onDelete && (
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={t('stop.delete')}
            onPress={onDelete}
          />
        )}
      </Row>
      <Row isWrapping>
        <Button
          icon="navigate"
          label={t('common.navigate')}
          onPress={() => navigateToPoint(stop)}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon="map-outline"
          label={t('stop.nearby')}
          onPress={openNearbyMap}
          style={styles.button}
        />
        {onEdit && (
          <Button
            variant="tonal"
            icon="create-outline"
            label={t('common.edit')}
            onPress={onEdit}
            style={styles.button}
          />
        )}
      </Row>
      {stop.note !== '' && <Text selectable>{stop.note}</Text>}
      <Card isList>
        {linkedPlace && (
          <ListRow
            leading={<CategoryDisc category={linkedPlace.category} size={DISC_SIZE} />}
            title={t('stop.placeDetails')}
            onPress={() => onOpenPlace(linkedPlace)}
          />
        )}
        {AMENITY_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            leading={<CategoryDisc category={category} size={DISC_SIZE} />}
            title={t(`stop.nearest.${category}`)}
            value={formatAmenity(amenities, category)}
            onPress={
              amenities[category] && (() => onOpenPlace(amenities[category].place, category))
            }
          />
        ))}
      </Card>
      <Row isWrapping style={styles.footer}>
        <Text selectable variant="tag" color="textMuted">
          {formatCoordinates(stop)}
        </Text>
        <OsmAttribution />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
  footer: { justifyContent: 'space-between' },
});
