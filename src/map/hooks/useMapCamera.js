import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';
import { MIN_PLACE_ZOOM } from '../services/viewCells.js';

const MIN_PREVIEW_ZOOM = 14;

/**
 * `camera` is where the map stands. `searchCamera` is where the traveler last took it: showing a
 * selected place does not change it, so the nearest list is the same when the sheet closes.
 */
export function useMapCamera() {
  const { mapViewStore } = useServices();
  const mapRef = useRef(null);
  const camera = useStore(mapViewStore, (state) => state.camera);
  const [searchCamera, setSearchCamera] = useState(camera);

  function handleCameraChange(nextCamera, { isGesture }) {
    mapViewStore.setState({ camera: nextCamera });
    if (isGesture) setSearchCamera(nextCamera);
  }

  // Storing the target at once starts the load while the map is still moving.
  const setCamera = useCallback(
    ({ lat, lon, zoom }) => {
      mapRef.current.moveCamera({ lat, lon, zoom });
      mapViewStore.setState({ camera: { lat, lon, zoom } });
    },
    [mapViewStore],
  );

  const moveCamera = useCallback(
    (target) => {
      setCamera(target);
      setSearchCamera(mapViewStore.getState().camera);
    },
    [mapViewStore, setCamera],
  );

  const showPoint = useCallback(
    ({ lat, lon }) => {
      const { zoom } = mapViewStore.getState().camera;
      setCamera({ lat, lon, zoom: zoom < MIN_PLACE_ZOOM ? MIN_PREVIEW_ZOOM : zoom });
    },
    [mapViewStore, setCamera],
  );

  return { mapRef, camera, searchCamera, handleCameraChange, moveCamera, showPoint };
}
