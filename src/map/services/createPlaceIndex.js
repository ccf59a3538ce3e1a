import { getEntryPlace } from '../../../functions/domain/tiles.js';
import { unwrapLongitude } from '../viewport.js';
import { createCellMatcher } from './matchCell.js';

/** Returns the index of the first of `points`, which are ordered by latitude, at or north of `lat`. */
function findLatIndex(points, lat) {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (points[middle].lat < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the longitudes of `bounds` on the side of the antimeridian where `cell` lies. */
function alignLongitudes({ west, east }, cell) {
  const offset = unwrapLongitude(west, cell.bounds.west) - west;
  return { west: west + offset, east: east + offset };
}

function isCellInBounds(cell, bounds) {
  if (cell.bounds.north < bounds.south || cell.bounds.south > bounds.north) return false;
  const { west, east } = alignLongitudes(bounds, cell);
  return cell.bounds.east >= west && cell.bounds.west <= east;
}

function selectInBounds(points, cell, bounds) {
  const { west, east } = alignLongitudes(bounds, cell);
  const band = points.slice(findLatIndex(points, bounds.south), findLatIndex(points, bounds.north));
  if (west <= cell.bounds.west && east > cell.bounds.east) return band;
  return band.filter((point) => point.lon >= west && point.lon < east);
}

/** Returns the complete place of a `Match`. */
export function getMatchPlace(match) {
  return match.place ?? getEntryPlace(match.entry);
}

/**
 * Answers questions about an area from `cellsByGeohash`, as `filters` leave it at `nowMs`. Bounds
 * include their south and west edges only, so adjacent bounds never share a place.
 */
export function createPlaceIndex(cellsByGeohash, filters, nowMs) {
  const matchCell = createCellMatcher(filters, nowMs);
  const populatedCells = [...cellsByGeohash.values()].filter((cell) => cell.entries.length > 0);

  function listInBounds(bounds, getPoints) {
    const cells = populatedCells.filter((cell) => isCellInBounds(cell, bounds));
    return [].concat(...cells.map((cell) => selectInBounds(getPoints(cell), cell, bounds)));
  }

  const listMatches = (bounds) => listInBounds(bounds, (cell) => matchCell(cell).matches);

  /** Returns the number of matches and of places hidden for unknown data, and whether any exist. */
  function countPlaces(bounds) {
    const matchCount = listMatches(bounds).length;
    return {
      matchCount,
      unknownCount: listInBounds(bounds, (cell) => matchCell(cell).unknownEntries).length,
      hasPlaces: matchCount > 0 || listInBounds(bounds, (cell) => cell.entries).length > 0,
    };
  }

  return { listMatches, countPlaces, hasCell: (geohash) => cellsByGeohash.has(geohash) };
}
