import { useEffect, useRef } from 'react';
import { useServices } from '../../core/ServicesContext.js';

/**
 * Keeps the camera's point in the centre when a sheet changes the visible area. A map that stood
 * still would leave the place just closed under the chips, and its stored camera out of date.
 */
export function useCenterOnInsetChange(mapRef, { top, bottom }) {
  const { mapViewStore } = useServices();
  const centerOffset = bottom - top;
  const appliedOffsetRef = useRef(centerOffset);

  useEffect(() => {
    if (appliedOffsetRef.current === centerOffset) return;
    appliedOffsetRef.current = centerOffset;
    mapRef.current.moveCamera(mapViewStore.getState().camera);
  }, [mapRef, mapViewStore, centerOffset]);
}
