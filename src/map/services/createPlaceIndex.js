import { getEntryPlace } from '../../../functions/domain/tiles.js';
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

/** Returns `bounds` and, when they cross the antimeridian, their copy on the other side. */
function listWrappedBounds(bounds) {
  const shiftBounds = (offset) => ({
    ...bounds,
    west: bounds.west + offset,
    east: bounds.east + offset,
  });
  if (bounds.west < -180) return [bounds, shiftBounds(360)];
  return bounds.east > 180 ? [bounds, shiftBounds(-360)] : [bounds];
}

function selectInBounds(points, cellBounds, { south, west, north, east }) {
  const band = points.slice(findLatIndex(points, south), findLatIndex(points, north));
  if (west <= cellBounds.west && east > cellBounds.east) return band;
  return band.filter(({ lon }) => lon >= west && lon < east);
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

  function listInBounds(unwrappedBounds, getPoints) {
    const pointLists = [];
    listWrappedBounds(unwrappedBounds).forEach((bounds) => {
      const { south, west, north, east } = bounds;
      populatedCells.forEach((cell) => {
        const area = cell.bounds;
        if (area.north < south || area.south > north || area.east < west || area.west > east)
          return;
        pointLists.push(selectInBounds(getPoints(cell), area, bounds));
      });
    });
    return [].concat(...pointLists);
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
