import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import {
  findNearestInIndex,
  hasEnoughMatches,
  MAX_LOCAL_RADIUS_METERS,
  selectWiderResult,
} from '../services/findNearest.js';
import { useDistantPlaces } from './useDistantPlaces.js';

/**
 * Returns the `NearestResult` for `origin` and a `searchStatus` of the search beyond the loaded
 * cells, which runs when a category is chosen and those hold too few matches.
 */
export function useNearestPlaces({ placeIndex, origin, filters, canSearchFarther }) {
  const { placeRepository } = useServices();
  const isFocused = useIsFocused();
  const localResult = useMemo(() => findNearestInIndex(placeIndex, origin), [placeIndex, origin]);
  const isNeeded =
    isFocused &&
    canSearchFarther &&
    filters.categories.length > 0 &&
    !hasEnoughMatches(localResult);
  const { result, status } = useDistantPlaces({ origin, filters, isNeeded });

  useEffect(() => {
    if (status === 'failed') placeRepository.restoreAround(origin, MAX_LOCAL_RADIUS_METERS);
  }, [placeRepository, status, origin]);

  return { ...selectWiderResult(localResult, result), searchStatus: status };
}
