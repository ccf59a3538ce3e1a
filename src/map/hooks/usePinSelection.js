import { useCallback, useState } from 'react';
import { getShownCategory } from '../../places/placeTitle.js';
import { getMatchPlace } from '../services/createPlaceIndex.js';
import { getCameraForPoints } from '../viewport.js';

const MAX_ZOOM = 19;
const MIN_ZOOM_STEP = 1;
const MAX_ZOOM_STEP = 3;

/** Returns the camera that separates `matches`, or null when zooming in cannot. */
function getExpansionCamera(matches, camera, viewSize) {
  const fittedCamera = getCameraForPoints(matches, viewSize, { maxZoom: Infinity });
  // Points that fit the view only far beyond the maximum zoom would still share a pin at it.
  if (fittedCamera.zoom > MAX_ZOOM + MAX_ZOOM_STEP || camera.zoom >= MAX_ZOOM) return null;
  const zoomStep = Math.min(
    MAX_ZOOM_STEP,
    Math.max(MIN_ZOOM_STEP, fittedCamera.zoom - camera.zoom),
  );
  return { ...fittedCamera, zoom: Math.min(MAX_ZOOM, camera.zoom + zoomStep) };
}

/**
 * `selection` is a list of `{ place, category }`: empty, one place, or the places of a cluster
 * that zooming cannot separate.
 */
export function usePinSelection({ camera, viewSize, moveCamera, showPoint }) {
  const [selection, setSelection] = useState([]);
  const clearSelection = useCallback(() => setSelection([]), []);

  const selectPlace = useCallback(
    (place, category) => {
      setSelection([{ place, category: getShownCategory(place, category) }]);
      showPoint(place);
    },
    [showPoint],
  );

  function selectPin(pin) {
    const matches = pin.matchGroups.flat();
    const expansionCamera = matches.length > 1 && getExpansionCamera(matches, camera, viewSize);
    if (expansionCamera) {
      clearSelection();
      moveCamera(expansionCamera);
      return;
    }
    setSelection(
      matches.map((match) => ({ place: getMatchPlace(match), category: match.category })),
    );
    showPoint(pin.match);
  }

  return { selection, selectPlace, selectPin, clearSelection };
}
