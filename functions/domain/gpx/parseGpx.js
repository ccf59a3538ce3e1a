import { createGpxError } from './createGpxError.js';
import { getChildren, getChildText, readGpxElement } from './readGpxElement.js';

export const MAX_GPX_MEGABYTES = 5;
export const MAX_GPX_BYTE_COUNT = MAX_GPX_MEGABYTES * 1024 * 1024;
export const MAX_WAYPOINT_COUNT = 500;

// GPX allows no exponent, but producers that print a floating-point number write one near zero.
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Throws `too-large`. Call it with the size that the file picker reports, before reading. */
export function assertGpxSize(byteCount) {
  if (byteCount <= MAX_GPX_BYTE_COUNT) return;
  const message = `byteCount must be at most ${MAX_GPX_BYTE_COUNT}, got ${byteCount}`;
  throw createGpxError('too-large', message, { max: MAX_GPX_MEGABYTES });
}

function parseDegrees(text, maxDegrees) {
  const degrees = DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
  return Math.abs(degrees) <= maxDegrees ? degrees : null;
}

/** Returns a waypoint, or `{ name, reason, value }` for one that cannot be used. */
function parsePoint(element, defaultName) {
  const name = getChildText(element, 'name') || defaultName;
  const [latText, lonText] = ['lat', 'lon'].map((key) => element.attributes[key]?.trim() ?? '');
  if (!latText || !lonText) return { name, reason: 'missing-coordinates', value: null };
  const lat = parseDegrees(latText, 90);
  if (lat === null) return { name, reason: 'invalid-latitude', value: latText };
  const lon = parseDegrees(lonText, 180);
  if (lon === null) return { name, reason: 'invalid-longitude', value: lonText };
  // Many producers write the same text into both.
  const noteParts = new Set([getChildText(element, 'cmt'), getChildText(element, 'desc')]);
  return { name, lat, lon, note: [...noteParts].filter(Boolean).join('\n') };
}

function selectPoints(gpx) {
  const waypoints = getChildren(gpx, 'wpt');
  if (waypoints.length > 0) return { source: 'waypoints', elements: waypoints };

  const routePoints = getChildren(gpx, 'rte').flatMap((route) => getChildren(route, 'rtept'));
  if (routePoints.length > 0) return { source: 'route', elements: routePoints };

  const trackPoints = getChildren(gpx, 'trk')
    .flatMap((track) => getChildren(track, 'trkseg'))
    .flatMap((segment) => getChildren(segment, 'trkpt'));
  if (trackPoints.length === 0) throw createGpxError('no-points', 'gpx has no wpt, rtept or trkpt');
  return { source: 'track', elements: [...new Set([trackPoints[0], trackPoints.at(-1)])] };
}

function getTitle(gpx) {
  // GPX 1.0 has no metadata element and puts the name on the root.
  const candidates = ['metadata', 'rte', 'trk'].map((name) => getChildren(gpx, name)[0]);
  return [gpx, ...candidates].map((element) => getChildText(element, 'name')).find(Boolean) ?? null;
}

function getEnglishName(number) {
  return `Waypoint ${number}`;
}

/**
 * Reads the waypoints of a GPX 1.0 or 1.1 file. A file without any gives its route points, or else
 * the start and end of its track, and `source` says which.
 *
 * @param {Uint8Array} bytes
 * @param {(number: number, source: string) => string} [options.getDefaultName] Names an unnamed
 *   point. `number` counts from 1 and includes skipped points.
 * @returns {{
 *   waypoints: {name: string, lat: number, lon: number, note: string}[],
 *   skippedWaypoints: {name: string, reason: string, value: ?string}[],
 *   source: 'waypoints'|'route'|'track',
 *   title: ?string,
 * }}
 * @throws An error whose `code` is `too-large`, `empty`, `invalid-encoding`, `not-gpx`,
 *   `truncated`, `malformed`, `no-points` or `too-many-waypoints`.
 */
export function parseGpx(bytes, { getDefaultName = getEnglishName } = {}) {
  assertGpxSize(bytes.length);
  const gpx = readGpxElement(bytes);
  const { source, elements } = selectPoints(gpx);
  const points = elements.map((element, index) =>
    parsePoint(element, getDefaultName(index + 1, source)),
  );
  const waypoints = points.filter(({ reason }) => !reason);
  if (waypoints.length > MAX_WAYPOINT_COUNT) {
    const message = `waypoint count must be at most ${MAX_WAYPOINT_COUNT}, got ${waypoints.length}`;
    const details = { total: waypoints.length, max: MAX_WAYPOINT_COUNT };
    throw createGpxError('too-many-waypoints', message, details);
  }
  const skippedWaypoints = points.filter(({ reason }) => reason);
  return { waypoints, skippedWaypoints, source, title: getTitle(gpx) };
}
