import { normalizeLongitude } from '../../../functions/domain/geometry.js';
import { getWorldSize, projectLat } from '../../map/viewport.js';

// On a long route, pins that touch would hide its line.
const MARKER_SPACING = { shortRoute: 22, longRoute: 52 };
const MAX_SHORT_ROUTE_STOP_COUNT = 20;
// react-native-maps lags with a few hundred custom markers.
export const MAX_MARKER_COUNT = 80;

/**
 * Returns the ascending indexes of the `points` that get a marker: those in view that do not hide
 * one another. `selectedIndex`, the start and the end of the route take precedence.
 */
export function selectMarkerIndexes(points, { camera, width, height, selectedIndex = 0 }) {
  const worldSize = getWorldSize(camera.zoom);
  const candidateIndexes = new Set([selectedIndex, 0, points.length - 1, ...points.keys()]);
  const isShortRoute = points.length <= MAX_SHORT_ROUTE_STOP_COUNT;
  const spacing = isShortRoute ? MARKER_SPACING.shortRoute : MARKER_SPACING.longRoute;
  const markers = [];
  for (const index of candidateIndexes) {
    const x = (normalizeLongitude(points[index].lon - camera.lon) / 360) * worldSize;
    const y = (projectLat(points[index].lat) - projectLat(camera.lat)) * worldSize;
    // Twice the view, so that a short pan uncovers markers that are already drawn.
    const isInView = Math.abs(x) <= width && Math.abs(y) <= height;
    const isNear = (marker) => Math.hypot(marker.x - x, marker.y - y) < spacing;
    if (isInView && !markers.some(isNear)) markers.push({ index, x, y });
    if (markers.length === MAX_MARKER_COUNT) break;
  }
  return markers.map(({ index }) => index).sort((first, second) => first - second);
}
