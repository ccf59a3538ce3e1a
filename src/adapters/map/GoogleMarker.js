import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { toCoordinate, toPoint } from './coordinates.js';

const TRACKING_DURATION_MS = 300;

/** The map adapter's Marker. `src/ui/map/MapMarker.js` documents the props. */
export default function GoogleMarker({
  point,
  width,
  height,
  appearanceKey = '',
  onPress,
  onDragEnd,
  children,
  ...markerProps
}) {
  // A tracked marker is redrawn on every frame, so tracking lasts only until a new look has settled.
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearanceKey(appearanceKey), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      coordinate={toCoordinate(point)}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      draggable={Boolean(onDragEnd)}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd(toPoint(nativeEvent.coordinate))}
      {...markerProps}
    >
      <View
        collapsable={false}
        style={{ width, height, alignItems: 'center', justifyContent: 'center' }}
      >
        {children}
      </View>
    </Marker>
  );
}
