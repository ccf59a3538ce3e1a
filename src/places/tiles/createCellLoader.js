import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import { isNetworkError } from '../../core/errors.js';
import { createCell, isCellFresh } from './cell.js';
import { splitIntoBatches } from './splitIntoBatches.js';

// A third of Firestore's limit, so that pins appear in steps and one slow query delays few cells.
const CELLS_PER_QUERY = 10;
const QUERY_TIMEOUT_MS = 10_000;
const MAX_MEMORY_PLACE_COUNT = 60_000;

function getFailureStatus(error) {
  if (isNetworkError(error)) return 'offline';
  console.warn('Loading place tiles failed', error);
  return 'failed';
}

/** Drops the earliest cells of `cells` until the rest fit in memory, except `requestedGeohashes`. */
function evictCells(cells, requestedGeohashes) {
  let placeCount = [...cells.values()].reduce((total, cell) => total + cell.entries.length, 0);
  for (const [geohash, cell] of cells) {
    if (placeCount <= MAX_MEMORY_PLACE_COUNT) return;
    if (requestedGeohashes.has(geohash)) continue;
    cells.delete(geohash);
    placeCount -= cell.entries.length;
  }
}

/**
 * Brings cells into `cellStore` from the cache and the server. The store holds `cells`, a map from
 * geohash to `Cell`, and `revision`, which rises when cells have to be loaded again.
 */
export function createCellLoader({
  tileSource,
  cellCache,
  clock,
  connectivityStore,
  queryTimeoutMs = QUERY_TIMEOUT_MS,
}) {
  const cellStore = createStore(() => ({ cells: new Map(), revision: 0 }));
  const pendingQueries = new Map();
  const activeRequests = new Set();
  let lastRequest = [];

  const getCell = (geohash) => cellStore.getState().cells.get(geohash);

  function publishCells(newCells) {
    if (newCells.length === 0) return;
    const cells = new Map(cellStore.getState().cells);
    newCells.forEach((cell) => cells.set(cell.geohash, cell));
    evictCells(cells, new Set([lastRequest, ...activeRequests].flat()));
    cellStore.setState({ cells });
  }

  async function restoreCells(geohashes) {
    const missingGeohashes = geohashes.filter((geohash) => !getCell(geohash));
    const cells = await Promise.all(missingGeohashes.map(cellCache.readCell));
    publishCells(cells.filter((cell) => cell && !getCell(cell.geohash)));
  }

  async function queryCells(geohashes) {
    const heldCells = geohashes.map(
      (geohash) => getCell(geohash) ?? createCell({ geohash, updatedAt: 0, pages: [] }),
    );
    const changes = await tileSource.fetchChangedCells(heldCells);
    const fetchedAt = clock.getTimeMs();
    const cells = heldCells.map((cell) =>
      changes.has(cell.geohash)
        ? createCell({ geohash: cell.geohash, fetchedAt, ...changes.get(cell.geohash) })
        : { ...cell, fetchedAt, isInvalidated: false },
    );
    publishCells(cells);
    cellCache.writeCells(cells);
  }

  // A query that times out keeps running, so a weak signal still delivers and a retry joins it.
  async function fetchCells(geohashes) {
    const staleGeohashes = geohashes.filter(
      (geohash) => !isCellFresh(getCell(geohash), clock.getTimeMs()),
    );
    if (staleGeohashes.length === 0) return 'loaded';
    if (!connectivityStore.getState().isConnected) return 'offline';

    const idleGeohashes = staleGeohashes.filter((geohash) => !pendingQueries.has(geohash));
    for (const batch of splitIntoBatches(idleGeohashes, CELLS_PER_QUERY)) {
      const pendingQuery = queryCells(batch).finally(() =>
        batch.forEach((geohash) => pendingQueries.delete(geohash)),
      );
      batch.forEach((geohash) => pendingQueries.set(geohash, pendingQuery));
    }
    const queries = Promise.all(staleGeohashes.map((geohash) => pendingQueries.get(geohash)));
    return pTimeout(queries, { milliseconds: queryTimeoutMs }).then(
      () => 'loaded',
      getFailureStatus,
    );
  }

  /**
   * Shows cached cells first, then fetches the missing and stale ones, the first cell ahead of the
   * others. Resolves to `loaded`, `offline`, `failed` or, after `signal` aborts, `aborted`.
   */
  async function loadCells(geohashes, { signal } = {}) {
    lastRequest = geohashes;
    activeRequests.add(geohashes);
    try {
      cellCache.markUsed(geohashes);
      await restoreCells(geohashes.slice(0, 1));
      const [status] = await Promise.all([
        fetchCells(geohashes.slice(0, 1)),
        restoreCells(geohashes),
      ]);
      if (status !== 'loaded') return status;
      return signal?.aborted ? 'aborted' : await fetchCells(geohashes);
    } finally {
      activeRequests.delete(geohashes);
    }
  }

  async function invalidateCell(geohash) {
    await cellCache.invalidateCell(geohash);
    if (getCell(geohash)) publishCells([{ ...getCell(geohash), isInvalidated: true }]);
    cellStore.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  async function clearCells() {
    await cellCache.clear();
    cellStore.setState(({ revision }) => ({ cells: new Map(), revision: revision + 1 }));
  }

  return { cellStore, getCell, restoreCells, loadCells, invalidateCell, clearCells };
}
