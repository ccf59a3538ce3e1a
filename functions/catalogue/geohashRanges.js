// A range is { start, end }: the geohashes from `start` up to, but not including, `end`.
import ngeohash from 'ngeohash';
import { getCircleBounds } from '../domain/cells.js';
import { normalizeLongitude } from '../domain/geometry.js';

const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const GEOHASH_PRECISION = 10;
const GEOHASH_BIT_COUNT = 5 * GEOHASH_PRECISION;
const AFTER_LAST_GEOHASH = '~';
// Includes the points on the circle itself, whichever way they are rounded.
const MARGIN_METERS = 1;

/** Returns the value of a document's `geohash` field. */
export function getGeohash({ lat, lon }) {
  return ngeohash.encode(lat, normalizeLongitude(lon), GEOHASH_PRECISION);
}

export function getPrefixRange(prefix) {
  return { start: prefix, end: prefix + AFTER_LAST_GEOHASH };
}

/** Returns `query` restricted to the documents in `range`, in geohash order. */
export function restrictToRange(query, { start, end }) {
  return query.where('geohash', '>=', start).where('geohash', '<', end).orderBy('geohash');
}

function formatGeohash(integer) {
  if (integer === 2 ** GEOHASH_BIT_COUNT) return AFTER_LAST_GEOHASH;
  const digits = [...integer.toString(32).padStart(GEOHASH_PRECISION, '0')];
  return digits.map((digit) => GEOHASH_ALPHABET[parseInt(digit, 32)]).join('');
}

/** Returns the rectangles that intersect `bounds` when each axis is halved `depth` times. */
function getGrid({ south, west, north, east }, depth) {
  const size = 2 ** depth;
  const firstRow = Math.floor(((south + 90) / 180) * size);
  const lastRow = Math.min(size - 1, Math.floor(((north + 90) / 180) * size));
  const firstColumn = Math.floor(((west + 180) / 360) * size);
  const columnCount = Math.min(size, Math.floor(((east + 180) / 360) * size) - firstColumn + 1);
  return { depth, size, firstRow, firstColumn, rowCount: lastRow - firstRow + 1, columnCount };
}

function findFinestGrid(bounds, maxRectangleCount) {
  for (let depth = GEOHASH_BIT_COUNT / 2; ; depth -= 1) {
    const grid = getGrid(bounds, depth);
    if (grid.rowCount * grid.columnCount <= maxRectangleCount) return grid;
  }
}

function listRectangleCodes({ depth, size, firstRow, firstColumn, rowCount, columnCount }) {
  return Array.from({ length: rowCount * columnCount }, (_, index) => {
    const lat = ((firstRow + Math.floor(index / columnCount) + 0.5) / size) * 180 - 90;
    const lon = ((firstColumn + (index % columnCount) + 0.5) / size) * 360 - 180;
    return ngeohash.encode_int(lat, normalizeLongitude(lon), 2 * depth);
  }).sort((a, b) => a - b);
}

/**
 * Returns disjoint ranges that contain every point within `radiusMeters` of `center`, also across
 * the antimeridian and around a pole. A higher `maxRangeCount` (at least 4) fits the circle closer.
 */
export function listCoveringRanges(center, radiusMeters, maxRangeCount) {
  const bounds = getCircleBounds(center, radiusMeters + MARGIN_METERS);
  const grid = findFinestGrid(bounds, maxRangeCount);
  const codeScale = 2 ** (GEOHASH_BIT_COUNT - 2 * grid.depth);
  const ranges = [];
  for (const code of listRectangleCodes(grid)) {
    const start = formatGeohash(code * codeScale);
    const end = formatGeohash((code + 1) * codeScale);
    if (ranges.at(-1)?.end === start) ranges.at(-1).end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

function subtractRange(range, excluded) {
  if (excluded.end <= range.start || excluded.start >= range.end) return [range];
  return [
    { start: range.start, end: excluded.start },
    { start: excluded.end, end: range.end },
  ].filter(({ start, end }) => start < end);
}

/** Returns the parts of `ranges` that lie in none of `excludedRanges`. */
export function subtractRanges(ranges, excludedRanges) {
  return excludedRanges.reduce(
    (remainder, excluded) => remainder.flatMap((range) => subtractRange(range, excluded)),
    ranges,
  );
}
