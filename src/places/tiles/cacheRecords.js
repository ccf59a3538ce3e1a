/**
 * The place cache's index entry for one cell.
 *
 * @typedef {object} CacheRecord
 * @property {string} geohash
 * @property {number} updatedAt
 * @property {number} fetchedAt
 * @property {boolean} isInvalidated
 * @property {boolean} isPinned Saved for a trip, so it is evicted last.
 * @property {number} useOrder Greater for a more recently used cell.
 * @property {number} pageCount
 * @property {number} placeCount
 * @property {number} byteCount
 */

const CACHE_DURATION_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_PLACE_COUNT = 20_000;
// Half of Android's default 6 MB database; the rest is left to trips and queued edits.
const MAX_BYTE_COUNT = 3_000_000;
// Bounds the index, which also lists cells without places.
const MAX_CELL_COUNT = 2000;

export function createCacheRecord({
  geohash,
  updatedAt,
  fetchedAt,
  isInvalidated,
  pages,
  entries,
}) {
  const encoder = new TextEncoder();
  return {
    geohash,
    updatedAt,
    fetchedAt,
    isInvalidated,
    pageCount: pages.length,
    placeCount: entries.length,
    byteCount: pages.reduce((total, page) => total + encoder.encode(page).length, 0),
  };
}

export function isCacheRecord({
  updatedAt,
  fetchedAt,
  useOrder,
  pageCount,
  placeCount,
  byteCount,
}) {
  return [updatedAt, fetchedAt, useOrder, pageCount, placeCount, byteCount].every(Number.isFinite);
}

export function getExpiryTime(record) {
  return record.fetchedAt + CACHE_DURATION_MS;
}

/** Returns the records that fit the limits: pinned ones first, then the most recently used. */
export function selectRetainedRecords(records) {
  const rankedRecords = [...records].sort(
    (a, b) => b.isPinned - a.isPinned || b.useOrder - a.useOrder,
  );
  const retainedRecords = [];
  let placeCount = 0;
  let byteCount = 0;
  for (const record of rankedRecords.slice(0, MAX_CELL_COUNT)) {
    if (placeCount + record.placeCount > MAX_PLACE_COUNT) continue;
    if (byteCount + record.byteCount > MAX_BYTE_COUNT) continue;
    placeCount += record.placeCount;
    byteCount += record.byteCount;
    retainedRecords.push(record);
  }
  return retainedRecords;
}
