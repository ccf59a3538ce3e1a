import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import { getResultCamera } from '../search/searchResults.js';
import { isWorldView, NEAR_ME_ZOOM } from '../services/viewCells.js';

const DENIED_STATUSES = ['denied', 'blocked'];
const PENDING_STATUSES = ['checking', 'locating'];

/**
 * The map opens where it was left. Once the location status is first known, and unless `isSkipped`
 * by then, it goes to the last search when location is denied, or leaves the world view for the
 * device's position.
 */
export function useOpeningCamera({ camera, moveCamera, isSkipped }) {
  const { searchHistoryStore } = useServices();
  const { status, position } = useDevicePosition();
  const isChosenRef = useRef(false);
  const isStatusKnown = !PENDING_STATUSES.includes(status);

  const chooseCamera = useEffectEvent(() => {
    if (isSkipped || isChosenRef.current) return;
    isChosenRef.current = true;
    const [lastSearch] = searchHistoryStore.getState().entries;
    if (DENIED_STATUSES.includes(status) && lastSearch) moveCamera(getResultCamera(lastSearch));
    else if (position && isWorldView(camera)) moveCamera({ ...position, zoom: NEAR_ME_ZOOM });
  });

  useEffect(() => {
    if (isStatusKnown) chooseCamera();
  }, [isStatusKnown]);
}
