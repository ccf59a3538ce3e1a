import {
  getCellGeohash,
  getCircleBounds,
  listCellsInBounds,
} from '../../../functions/domain/cells.js';
import { getDistanceMeters } from '../../../functions/domain/geometry.js';
import { getEntryPlace } from '../../../functions/domain/tiles.js';
import { getExpiryTime } from './cacheRecords.js';
import { createCellCache } from './createCellCache.js';
import { createCellLoader } from './createCellLoader.js';
import { splitIntoBatches } from './splitIntoBatches.js';

const DEFAULT_RADIUS_METERS = 2000;
const CELLS_PER_STEP = 20;
const SAME_POINT_RADIUS_METERS = 1;

function listCellsAround(points, radiusMeters) {
  const geohashes = points.flatMap((point) =>
    listCellsInBounds(getCircleBounds(point, radiusMeters), point),
  );
  return [...new Set(geohashes)];
}

/** The app's access to the place catalogue: from memory, then the cache, then the server. */
export function createPlaceRepository({
  tileSource,
  storage,
  clock,
  connectivityStore,
  queryTimeoutMs,
}) {
  const cellCache = createCellCache({ storage, clock });
  const loader = createCellLoader({
    tileSource,
    cellCache,
    clock,
    connectivityStore,
    queryTimeoutMs,
  });

  /** Resolves to a cell from memory or the cache, if it is in either. */
  const findStoredCell = async (geohash) => loader.getCell(geohash) ?? cellCache.readCell(geohash);

  /** Loads the cells around `points`. Resolves to `loaded`, `offline` or `failed`. */
  async function loadAround(points, { radiusMeters = DEFAULT_RADIUS_METERS } = {}) {
    for (const batch of splitIntoBatches(listCellsAround(points, radiusMeters), CELLS_PER_STEP)) {
      const status = await loader.loadCells(batch);
      if (status !== 'loaded') return status;
    }
    return 'loaded';
  }

  async function getPinnedExpiry(geohashes) {
    const records = (await cellCache.listRecords()).filter(
      (record) => record.isPinned && geohashes.includes(record.geohash),
    );
    const isComplete = records.length > 0 && records.length === geohashes.length;
    return isComplete ? Math.min(...records.map(getExpiryTime)) : null;
  }

  /**
   * Loads the cells around `points` and keeps them ahead of viewed areas. Resolves to
   * `{ status, expiresAt }`; `status` is `saved`, `tooLarge` (only the first points are saved),
   * `offline` or `failed`. `onProgress` receives a fraction from 0 to 1.
   */
  async function saveForOffline(points, { onProgress } = {}) {
    const geohashes = listCellsAround(points, DEFAULT_RADIUS_METERS);
    const savedGeohashes = [];
    for (const batch of splitIntoBatches(geohashes, CELLS_PER_STEP)) {
      const status = await loader.loadCells(batch);
      if (status !== 'loaded') return { status, expiresAt: null };
      savedGeohashes.push(...batch);
      cellCache.markUsed(savedGeohashes);
      await cellCache.writeCells(batch.map(loader.getCell).filter(Boolean), { isPinned: true });
      if (!(await getPinnedExpiry(savedGeohashes))) return { status: 'tooLarge', expiresAt: null };
      onProgress?.(savedGeohashes.length / geohashes.length);
    }
    return { status: 'saved', expiresAt: await getPinnedExpiry(geohashes) };
  }

  /**
   * Resolves to `[{ place, distanceMeters }]`, nearest first, from the cells that are on the device.
   * It does not use the network: call `loadAround` first.
   */
  async function findPlacesNear(
    point,
    { category, radiusMeters = DEFAULT_RADIUS_METERS, maxCount = 1 } = {},
  ) {
    const cells = await Promise.all(listCellsAround([point], radiusMeters).map(findStoredCell));
    const { south, north } = getCircleBounds(point, radiusMeters);
    return cells
      .flatMap((cell) => cell?.entries ?? [])
      .filter(
        ({ lat, traits }) =>
          lat >= south && lat <= north && (!category || traits.categories.includes(category)),
      )
      .map((entry) => ({ entry, distanceMeters: getDistanceMeters(point, entry) }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
      .sort((a, b) => a.distanceMeters - b.distanceMeters)
      .slice(0, maxCount)
      .map(({ entry, distanceMeters }) => ({ place: getEntryPlace(entry), distanceMeters }));
  }

  /** Resolves to the place if a valid cell on the device has it at `point`, and otherwise to null. */
  async function findStoredPlace(placeId, point) {
    if ((await findStoredCell(getCellGeohash(point)))?.isInvalidated) return null;
    const options = { radiusMeters: SAME_POINT_RADIUS_METERS, maxCount: Infinity };
    const results = await findPlacesNear(point, options);
    return results.find(({ place }) => place.id === placeId)?.place ?? null;
  }

  async function getCacheSize() {
    const records = await cellCache.listRecords();
    const sumField = (field) => records.reduce((total, record) => total + record[field], 0);
    return { placeCount: sumField('placeCount'), byteCount: sumField('byteCount') };
  }

  return {
    cellStore: loader.cellStore,
    loadCells: loader.loadCells,
    loadAround,
    /** Brings the cached cells around `point` into `cellStore` without using the network. */
    restoreAround: (point, radiusMeters) =>
      loader.restoreCells(listCellsAround([point], radiusMeters)),
    saveForOffline,
    /** Resolves to when the cells saved around `points` expire, or null unless all are saved. */
    getOfflineExpiry: (points) => getPinnedExpiry(listCellsAround(points, DEFAULT_RADIUS_METERS)),
    findPlacesNear,
    findStoredPlace,
    /** Resolves to the server's current place, or null when it is gone. Rejects offline. */
    fetchPlace: tileSource.fetchPlace,
    /** Makes the next load of the cell at `point` ask the server. */
    invalidateCell: (point) => loader.invalidateCell(getCellGeohash(point)),
    getCacheSize,
    clearCache: loader.clearCells,
  };
}
