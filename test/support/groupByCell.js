import { getCellGeohash } from '../../functions/domain/cells.js';

/** Returns a map from the geohash of each cell to its places. */
export function groupByCell(places) {
  const placesByGeohash = new Map();
  for (const place of places) {
    const geohash = getCellGeohash(place);
    if (!placesByGeohash.has(geohash)) placesByGeohash.set(geohash, []);
    placesByGeohash.get(geohash).push(place);
  }
  return placesByGeohash;
}
