import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import { getResultCamera } from '../search/searchResults.js';
import { isWorldView, NEAR_ME_ZOOM } from '../services/viewCells.js';

const DENIED_STATUSES = ['denied', 'blocked'];
const PENDING_STATUSES = ['checking', 'locating'];

/**
 * The map opens where it was left. Once the location status is known, and unless the traveler has
 * moved on, it goes to the last search when location is denied, or leaves the world view for the
 * device's position.
 */
export function useOpeningCamera({ searchCamera, moveCamera, hasFocusParam }) {
  const { searchHistoryStore } = useServices();
  const { status, position } = useDevicePosition();
  const openingCameraRef = useRef(searchCamera);
  const isStatusKnown = !PENDING_STATUSES.includes(status);

  const chooseCamera = useEffectEvent(() => {
    const isUnmoved = openingCameraRef.current === searchCamera && !hasFocusParam;
    openingCameraRef.current = null;
    if (!isUnmoved) return;
    const [lastSearch] = searchHistoryStore.getState().entries;
    if (DENIED_STATUSES.includes(status) && lastSearch) moveCamera(getResultCamera(lastSearch));
    else if (position && isWorldView(searchCamera)) moveCamera({ ...position, zoom: NEAR_ME_ZOOM });
  });

  useEffect(() => {
    if (isStatusKnown) chooseCamera();
  }, [isStatusKnown]);
}
