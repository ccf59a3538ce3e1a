import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';
import { MIN_PLACE_ZOOM } from '../services/viewCells.js';

const PLACE_PREVIEW_ZOOM = 14;

/**
 * `camera` is where the map stands. `searchCamera` equals it, except after `showPoint`: showing a
 * selected place leaves it behind, so that the nearest list is the same when the sheet closes.
 * `hasMoved` is true once a gesture or one of the functions has moved the map.
 */
export function useMapCamera() {
  const { mapViewStore } = useServices();
  const mapRef = useRef(null);
  const camera = useStore(mapViewStore, (state) => state.camera);
  const [heldCamera, setHeldCamera] = useState(null);
  const [hasMoved, setHasMoved] = useState(false);

  function handleCameraChange(nextCamera, { isGesture }) {
    mapViewStore.setState({ camera: nextCamera });
    if (!isGesture) return;
    setHeldCamera(null);
    setHasMoved(true);
  }

  // Storing the target at once starts the load while the map is still moving.
  const setCamera = useCallback(
    ({ lat, lon, zoom }) => {
      mapRef.current?.moveCamera({ lat, lon, zoom });
      mapViewStore.setState({ camera: { lat, lon, zoom } });
      setHasMoved(true);
    },
    [mapViewStore],
  );

  function moveCamera(target) {
    setHeldCamera(null);
    setCamera(target);
  }

  const showPoint = useCallback(
    ({ lat, lon }) => {
      const currentCamera = mapViewStore.getState().camera;
      const { zoom } = currentCamera;
      setHeldCamera((held) => held ?? currentCamera);
      setCamera({ lat, lon, zoom: zoom < MIN_PLACE_ZOOM ? PLACE_PREVIEW_ZOOM : zoom });
    },
    [mapViewStore, setCamera],
  );

  return {
    mapRef,
    camera,
    searchCamera: heldCamera ?? camera,
    hasMoved,
    handleCameraChange,
    moveCamera,
    showPoint,
  };
}
