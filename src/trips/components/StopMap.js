import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCameraForPoints } from '../../map/viewport.js';
import BaseMap from '../../ui/map/BaseMap.js';
import { RADIUS } from '../../ui/theme/tokens.js';
import AmenityLayer from '../layers/AmenityLayer.js';
import RouteLayer from '../layers/RouteLayer.js';
import { TOP_BAR_HEIGHT } from './TopBar.js';

const STOP_ZOOM = 15;
const MIN_AMENITY_ZOOM = 13;
// The route keeps clear of the buttons that float over the map.
const OVERVIEW_PADDING = 64;

/** The route on a map of `height`. With `isOverview` all of it is in view, otherwise one stop. */
export default function StopMap({
  stops,
  selectedIndex,
  isOverview,
  height,
  amenities,
  onSelectStop,
  onOpenPlace,
}) {
  const mapRef = useRef(null);
  const { width } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + TOP_BAR_HEIGHT / 2;
  const { lat, lon, zoom } = isOverview
    ? getCameraForPoints(stops, { width, height: height - topInset }, { padding: OVERVIEW_PADDING })
    : { ...stops[selectedIndex], zoom: STOP_ZOOM };
  const [camera, setCamera] = useState({ lat, lon, zoom });

  useEffect(() => {
    mapRef.current.moveCamera({ lat, lon, zoom });
  }, [lat, lon, zoom]);

  return (
    <BaseMap
      ref={mapRef}
      initialCamera={{ lat, lon, zoom }}
      insets={{ top: topInset, bottom: RADIUS.sheet }}
      onCameraChange={(settledCamera) => setCamera(settledCamera)}
      style={{ height: height + RADIUS.sheet, marginBottom: -RADIUS.sheet }}
    >
      <RouteLayer {...{ stops, camera, width, height, selectedIndex, onSelectStop }} />
      {camera.zoom >= MIN_AMENITY_ZOOM && (
        <AmenityLayer amenities={amenities} onOpenPlace={onOpenPlace} />
      )}
    </BaseMap>
  );
}
