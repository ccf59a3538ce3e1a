import { useTranslation } from 'react-i18next';
import CategoryDisc from '../../ui/CategoryDisc.js';
import MapMarker from '../../ui/map/MapMarker.js';
import { AMENITY_CATEGORIES } from '../hooks/useNearestAmenities.js';

const MARKER_SIZE = 30;

/** Pins for the nearest toilet and water in `amenities` (see useNearestAmenities). */
export default function AmenityLayer({ amenities, onOpenPlace }) {
  const { t } = useTranslation();
  return AMENITY_CATEGORIES.filter((category) => amenities[category]).map((category) => (
    <MapMarker
      key={category}
      point={amenities[category].place}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      accessibilityLabel={t(`stop.nearest.${category}`)}
      onPress={() => onOpenPlace(amenities[category].place, category)}
    >
      <CategoryDisc category={category} size={MARKER_SIZE} hasRing />
    </MapMarker>
  ));
}
