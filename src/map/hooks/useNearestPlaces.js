import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import { getMatchPlace } from '../services/createPlaceIndex.js';
import {
  findNearestInIndex,
  hasEnoughMatches,
  MAX_LOCAL_RADIUS_METERS,
  selectWiderResult,
} from '../services/findNearest.js';
import { isPositionNearView, isWorldView, MIN_PLACE_ZOOM } from '../services/viewCells.js';
import { useDistantPlaces } from './useDistantPlaces.js';
import { useFilters } from './useFilters.js';

/** A category is searched at any zoom, unless nothing says where on Earth. */
function canListPlaces({ filters, camera, isFromMapCenter }) {
  if (filters.categories.length === 0) return camera.zoom >= MIN_PLACE_ZOOM;
  return !isFromMapCenter || !isWorldView(camera);
}

/**
 * Returns the `items` ({ place, category }) nearest to the traveler or, when `isFromMapCenter`, to
 * the camera, and the `radiusMeters` within which that holds. `searchStatus` describes the search
 * beyond the loaded cells, which runs when a category is chosen and those hold too few matches.
 */
export function useNearestPlaces({ placeIndex, camera, size, loadStatus }) {
  const { placeRepository } = useServices();
  const [filters] = useFilters();
  const { position } = useDevicePosition();
  const isFocused = useIsFocused();
  const isFromMapCenter = !isPositionNearView(position, camera, size);
  const origin = isFromMapCenter ? camera : position;
  const hasList = canListPlaces({ filters, camera, isFromMapCenter });

  const localResult = useMemo(() => findNearestInIndex(placeIndex, origin), [placeIndex, origin]);
  const canSearchFarther =
    isFocused && hasList && loadStatus !== 'loading' && filters.categories.length > 0;
  const { result, status } = useDistantPlaces({
    origin,
    filters,
    isNeeded: canSearchFarther && !hasEnoughMatches(localResult),
  });

  useEffect(() => {
    if (status === 'failed') placeRepository.restoreAround(origin, MAX_LOCAL_RADIUS_METERS);
  }, [placeRepository, status, origin]);

  const { matches, radiusMeters } = selectWiderResult(localResult, result);
  const items = useMemo(
    () => matches.map((match) => ({ place: getMatchPlace(match), category: match.category })),
    [matches],
  );
  return { hasList, isFromMapCenter, items, radiusMeters, searchStatus: status };
}
