import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { AMENITY_RADIUS_METERS } from './useNearestAmenities.js';

/** Returns `formatAmenity(amenities, category)`: a distance, or why there is none. */
export function useAmenityText() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return function formatAmenity(amenities, category) {
    if (amenities[category]) return formatDistance(amenities[category].distanceMeters);
    if (amenities.status === 'loading') return '…';
    if (amenities.status !== 'loaded') return t('common.unknown');
    return t('stop.beyondRadius', { distance: formatDistance(AMENITY_RADIUS_METERS) });
  };
}
