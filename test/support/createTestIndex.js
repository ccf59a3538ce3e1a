import { getCircleBounds, listCellsInBounds } from '../../functions/domain/cells.js';
import { EMPTY_FILTERS } from '../../functions/domain/filters.js';
import { encodeTilePages } from '../../functions/domain/tiles.js';
import { createPlaceIndex } from '../../src/map/services/createPlaceIndex.js';
import { createCell } from '../../src/places/tiles/cell.js';
import { groupByCell } from './groupByCell.js';

/** Returns a place index in which the cells within `loadedRadiusMeters` of `center` are loaded. */
export function createTestIndex(
  places,
  { center, loadedRadiusMeters = 10_000, filters = EMPTY_FILTERS, nowMs = 0 },
) {
  const geohashes = listCellsInBounds(getCircleBounds(center, loadedRadiusMeters), center);
  const placesByGeohash = groupByCell(places);
  const cells = geohashes.map((geohash) => {
    const pages = encodeTilePages(placesByGeohash.get(geohash) ?? []);
    return [geohash, createCell({ geohash, updatedAt: 1, fetchedAt: 0, pages })];
  });
  return createPlaceIndex(new Map(cells), filters, nowMs);
}
