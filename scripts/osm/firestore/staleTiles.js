// An import changes a cell many times and rebuilds its tile once, at the end. Each transaction
// therefore lists the cells that it changes in `staleTiles`, where a rerun finds them.
import { rebuildTile } from '../../../functions/catalogue/tileWriter.js';
import { getDatabase } from '../../../functions/common/admin.js';
import { getCellGeohash } from '../../../functions/domain/cells.js';
import { readPages } from './readPages.js';

/** Records, atomically with the transaction's other writes, that the cells of `points` changed. */
export function markTilesStale(transaction, extractId, points) {
  const geohashes = [...new Set(points.map(getCellGeohash))];
  if (geohashes.length === 0) return;
  transaction.create(getDatabase().collection('staleTiles').doc(), { extractId, geohashes });
}

/** Rebuilds the cells that this import, or an interrupted one of the extract, has changed. */
export async function rebuildStaleTiles({ extractId, taskPool, signal, onProgress }) {
  const query = getDatabase().collection('staleTiles').where('extractId', '==', extractId);
  const geohashes = new Set();
  const markerPages = [];
  for await (const snapshots of readPages(query)) {
    for (const geohash of snapshots.flatMap((snapshot) => snapshot.get('geohashes'))) {
      geohashes.add(geohash);
    }
    markerPages.push(snapshots.map((snapshot) => snapshot.ref));
  }

  let rebuiltCount = 0;
  for (const geohash of geohashes) {
    signal?.throwIfAborted();
    await taskPool.addTask(async () => {
      await rebuildTile(geohash);
      rebuiltCount += 1;
      onProgress('tiles', rebuiltCount / geohashes.size);
    });
  }
  await taskPool.waitForTasks();

  for (const markerReferences of markerPages) {
    const batch = getDatabase().batch();
    for (const reference of markerReferences) batch.delete(reference);
    await batch.commit();
  }
}
