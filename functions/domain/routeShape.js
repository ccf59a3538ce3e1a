import { normalizeLongitude } from './geometry.js';

const MAX_MERCATOR_LATITUDE = 85;

/** Returns Web Mercator coordinates in degrees, with y growing southwards. */
function projectPoint({ lat, lon }) {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return { x: lon, y: (-Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) * 180) / Math.PI };
}

/** Returns `points` with longitudes that continue past ±180°, so that no leg spans over 180°. */
function unwrapLongitudes(points) {
  let previousLon = points[0]?.lon;
  return points.map(({ lat, lon }) => {
    previousLon += normalizeLongitude(lon - previousLon);
    return { lat, lon: previousLon };
  });
}

/** Returns the `{ center, span }` of non-empty `values`. */
function getExtent(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

/** Returns one `{ x, y }` for each point, scaled and centred to fill a box without distortion. */
export function getRouteShape(points, { width, height, padding }) {
  if (points.length === 0) return [];
  const projectedPoints = unwrapLongitudes(points).map(projectPoint);
  const xExtent = getExtent(projectedPoints.map(({ x }) => x));
  const yExtent = getExtent(projectedPoints.map(({ y }) => y));
  const fittingScale = Math.min(
    (width - 2 * padding) / xExtent.span,
    (height - 2 * padding) / yExtent.span,
  );
  const scale = Number.isFinite(fittingScale) ? fittingScale : 0;
  return projectedPoints.map(({ x, y }) => ({
    x: width / 2 + (x - xExtent.center) * scale,
    y: height / 2 + (y - yExtent.center) * scale,
  }));
}
