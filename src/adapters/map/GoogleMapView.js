import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { toCamera, toCoordinate, toPoint } from './coordinates.js';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './mapStyles.js';

const ANIMATION_DURATION_MS = 350;

function toNativeCamera({ zoom, ...point }) {
  return { center: toCoordinate(point), heading: 0, pitch: 0, ...(zoom !== undefined && { zoom }) };
}

/** The map adapter's MapView. `src/ui/map/BaseMap.js` documents the props. */
export default function GoogleMapView({
  ref,
  initialCamera,
  insets,
  isInteractive,
  isDark,
  isAnimated,
  onCameraChange,
  onPress,
  onLongPress,
  ...viewProps
}) {
  const mapRef = useRef(null);
  const widthRef = useRef(useWindowDimensions().width);
  // iOS moves the camera again whenever this prop changes.
  const [initialNativeCamera] = useState(() => toNativeCamera(initialCamera));
  const [isReady, setIsReady] = useState(false);
  const isFocused = useIsFocused();
  const [requestedMove, setRequestedMove] = useState(null);

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera) => setRequestedMove({ camera, isAnimated }) }),
    [isAnimated],
  );

  // The native map ignores a move before it is ready. An effect also lets new insets apply first.
  useEffect(() => {
    if (!isReady || !requestedMove) return;
    const camera = toNativeCamera(requestedMove.camera);
    if (requestedMove.isAnimated)
      mapRef.current.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
    else mapRef.current.setCamera(camera);
  }, [isReady, requestedMove]);

  function handleRegionChange(region, { isGesture }) {
    // A map that has no size yet reports an empty region.
    if (region.longitudeDelta === 0) return;
    onCameraChange?.(toCamera(region, widthRef.current), { isGesture: Boolean(isGesture) });
  }

  function handlePress({ nativeEvent }) {
    // A press on a marker bubbles to the map.
    if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
  }

  // On Android, a map that leaves the screen before it is ready never draws a marker afterwards.
  if (!isReady && !isFocused) return null;
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialNativeCamera}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPoint(nativeEvent.coordinate))}
      {...viewProps}
    />
  );
}
