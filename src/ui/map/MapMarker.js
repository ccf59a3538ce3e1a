import { useServices } from '../../core/ServicesContext.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Draws `children`, clipped to `width` × `height`, at `point`. The phone draws a snapshot of them,
 * so `appearanceKey` must change whenever they look different.
 *
 * Other props: `onPress`, `onDragEnd(point)` (makes it draggable), `zIndex`, `accessibilityLabel`
 * and `testID`.
 */
export default function MapMarker({ anchor = CENTER_ANCHOR, ...markerProps }) {
  const { Marker } = useServices().adapters.map;
  return <Marker anchor={anchor} {...markerProps} />;
}
