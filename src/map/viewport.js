// Web Mercator as Google Maps uses it: the world is 256 × 2^zoom points wide. A camera is
// { lat, lon, zoom }, and a size is { width, height } in points.
import { normalizeLongitude } from '../../functions/domain/geometry.js';

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_LAT = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const WORLD_CAMERA = { lat: 35, lon: 10, zoom: 2 };

export function getWorldSize(zoom) {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Returns the distance from the world's west edge as a fraction of its width. */
export function projectLon(lon) {
  return lon / 360 + 0.5;
}

/** Returns the distance from the world's north edge as a fraction of its height. */
export function projectLat(lat) {
  const clampedLat = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));
  return 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function unprojectLat(y) {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the longitude that equals `lon` and is within 180° of `referenceLon`. */
function unwrapLongitude(lon, referenceLon) {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Returns the point that is `offset.x` points east and `offset.y` points south of the camera. */
export function getPointAtOffset({ lat, lon, zoom }, offset) {
  const worldSize = getWorldSize(zoom);
  return {
    lat: unprojectLat(projectLat(lat) + offset.y / worldSize),
    lon: normalizeLongitude(lon + (360 * offset.x) / worldSize),
  };
}

/** Returns the bounds of the area of `size` around the camera; see `cells.js` for their form. */
export function getViewBounds({ lat, lon, zoom }, { width, height }) {
  const worldSize = getWorldSize(zoom);
  const lonRadius = (180 * width) / worldSize;
  return {
    south: unprojectLat(projectLat(lat) + height / 2 / worldSize),
    west: lon - lonRadius,
    north: unprojectLat(projectLat(lat) - height / 2 / worldSize),
    east: lon + lonRadius,
  };
}

export function isPointInBounds({ lat, lon }, { south, west, north, east }) {
  const unwrappedLon = unwrapLongitude(lon, (west + east) / 2);
  return lat >= south && lat <= north && unwrappedLon >= west && unwrappedLon <= east;
}

/** Returns the shortest range `[west, east]` that contains all `lons`; `east` can exceed 180. */
function getLongitudeRange(lons) {
  const sortedLons = lons.map(normalizeLongitude).sort((a, b) => a - b);
  let range = [sortedLons[0], sortedLons.at(-1)];
  for (let index = 1; index < sortedLons.length; index += 1) {
    const wrappedRange = [sortedLons[index], sortedLons[index - 1] + 360];
    if (wrappedRange[1] - wrappedRange[0] < range[1] - range[0]) range = wrappedRange;
  }
  return range;
}

/** Returns the camera that shows all `points` (at least one) in `size`, inside `padding` points. */
export function getCameraForPoints(points, { width, height }, { padding = 40, maxZoom = 15 } = {}) {
  const [west, east] = getLongitudeRange(points.map((point) => point.lon));
  const ys = points.map((point) => projectLat(point.lat));
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const worldSize = Math.min(
    Math.max(1, width - 2 * padding) / ((east - west) / 360),
    Math.max(1, height - 2 * padding) / (bottom - top),
  );
  return {
    lat: unprojectLat((top + bottom) / 2),
    lon: normalizeLongitude((west + east) / 2),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0))),
  };
}
