import { getCellBounds } from '../../../functions/domain/cells.js';
import { parseTileEntries } from '../../../functions/domain/tiles.js';

/**
 * @typedef {object} Cell
 * @property {string} geohash
 * @property {{south, west, north, east}} bounds
 * @property {number} updatedAt The server's version of the pages; 0 when it has none.
 * @property {number} fetchedAt When the server last confirmed that version.
 * @property {boolean} isInvalidated The server is known to have a newer version.
 * @property {string[]} pages
 * @property {object[]} entries Its `TileEntry` objects; the same array while `updatedAt` is equal.
 */

const FRESH_DURATION_MS = 60 * 60 * 1000;

/** Returns a `Cell`. Throws when one of `pages` cannot be read. */
export function createCell({ geohash, updatedAt, fetchedAt, isInvalidated = false, pages }) {
  const entries = [].concat(...pages.map(parseTileEntries));
  const bounds = getCellBounds(geohash);
  return { geohash, bounds, updatedAt, fetchedAt, isInvalidated, pages, entries };
}

/** Returns true when `cell` can be used without asking the server. */
export function isCellFresh(cell, nowMs) {
  if (!cell || cell.isInvalidated) return false;
  const ageMs = nowMs - cell.fetchedAt;
  // A negative age means that the device's clock was set back.
  return ageMs >= 0 && ageMs < FRESH_DURATION_MS;
}
