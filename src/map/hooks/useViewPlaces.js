import { useMemo } from 'react';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import { getViewHint } from '../services/getViewHint.js';
import { MIN_PLACE_ZOOM } from '../services/viewCells.js';
import { getViewBounds } from '../viewport.js';
import { useFilters } from './useFilters.js';
import { useNearestPlaces } from './useNearestPlaces.js';
import { usePlaceIndex } from './usePlaceIndex.js';
import { useViewCells } from './useViewCells.js';

/** Loads the places of the view and returns all that the screen derives from them. */
export function useViewPlaces({ camera, searchCamera }, { size, viewSize }) {
  const [filters] = useFilters();
  const { position } = useDevicePosition();
  const load = useViewCells(camera, size, position);
  const placeIndex = usePlaceIndex(filters);
  const nearest = useNearestPlaces({
    placeIndex,
    camera: searchCamera,
    size,
    loadStatus: load.status,
  });
  const bounds = useMemo(
    () => (camera.zoom < MIN_PLACE_ZOOM ? null : getViewBounds(camera, viewSize)),
    [camera, viewSize],
  );
  const counts = useMemo(() => bounds && placeIndex.countPlaces(bounds), [placeIndex, bounds]);
  const hint = getViewHint({
    counts,
    loadStatus: load.status,
    hasNearestMatch: nearest.items.length > 0,
  });
  return { load, placeIndex, nearest, bounds, counts, hint };
}
