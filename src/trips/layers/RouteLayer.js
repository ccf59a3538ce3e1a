import { memo } from 'react';
import MapLine from '../../ui/map/MapLine.js';
import MapMarker from '../../ui/map/MapMarker.js';
import StopNumber, { STOP_NUMBER_SIZE } from '../components/StopNumber.js';
import { selectMarkerIndexes } from '../services/selectMarkerIndexes.js';

const SELECTED_MARKER_SIZE = 40;

/** The line through the non-empty `stops` and their numbered pins, on a map of the given size. */
function RouteLayer({ stops, camera, width, height, selectedIndex, onSelectStop }) {
  const markerIndexes = selectMarkerIndexes(stops, { camera, width, height, selectedIndex });
  return (
    <>
      {stops.length > 1 && <MapLine points={stops} />}
      {markerIndexes.map((index) => {
        const stop = stops[index];
        const size = index === selectedIndex ? SELECTED_MARKER_SIZE : STOP_NUMBER_SIZE;
        return (
          <MapMarker
            key={stop.id}
            point={stop}
            width={size}
            height={size}
            zIndex={size}
            appearanceKey={`${index}:${size}`}
            accessibilityLabel={stop.name}
            onPress={onSelectStop && (() => onSelectStop(stop))}
          >
            <StopNumber number={index + 1} size={size} hasRing />
          </MapMarker>
        );
      })}
    </>
  );
}

export default memo(RouteLayer);
