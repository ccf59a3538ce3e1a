import { encodeTilePages } from '../../functions/domain/tiles.js';
import { groupByCell } from './groupByCell.js';

/** Returns a tile source over `places` that records each query's geohashes in `queries`. */
export function createMemoryTileSource(places = []) {
  const cells = new Map();
  const queries = [];
  let version = 0;

  /** Replaces the content of every cell that holds one of `newPlaces`. */
  function replacePlaces(newPlaces) {
    version += 1;
    for (const [geohash, cellPlaces] of groupByCell(newPlaces)) {
      cells.set(geohash, { updatedAt: version, pages: encodeTilePages(cellPlaces) });
    }
  }

  async function fetchChangedCells(requests) {
    queries.push(requests.map(({ geohash }) => geohash));
    const changedRequests = requests.filter(
      ({ geohash, updatedAt }) => cells.get(geohash)?.updatedAt > updatedAt,
    );
    return new Map(changedRequests.map(({ geohash }) => [geohash, cells.get(geohash)]));
  }

  replacePlaces(places);
  return { fetchChangedCells, replacePlaces, queries };
}
