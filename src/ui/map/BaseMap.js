import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../core/ServicesContext.js';
import { useTheme } from '../theme/theme.js';

const NO_INSETS = { top: 0, bottom: 0 };

/**
 * The base map, which fills its parent. A camera is `{ lat, lon, zoom }` and refers to the centre
 * of the area inside `insets`. `ref.moveCamera(camera)` keeps the zoom when `camera` has none.
 *
 * Other props: `initialCamera`, `onCameraChange(camera, { isGesture })` once the camera settles,
 * `onPress(point)`, `onLongPress(point)`, `testID`, and MapMarker and MapLine children.
 */
export default function BaseMap({ insets = NO_INSETS, isInteractive = true, style, ...mapProps }) {
  const { MapView } = useServices().adapters.map;
  const { isDark } = useTheme();
  const isAnimated = !useReducedMotion();
  return (
    <MapView
      {...{ insets, isInteractive, isDark, isAnimated }}
      style={style ?? StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}
