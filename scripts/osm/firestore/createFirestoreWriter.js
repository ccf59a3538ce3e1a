import { createTaskPool } from './createTaskPool.js';
import { recompileSuggestedPlaces } from './recompileSuggestedPlaces.js';
import { assertPlausibleRemoval, removeMissingDocuments } from './removeMissingDocuments.js';
import { rebuildStaleTiles } from './staleTiles.js';
import { writeLocalities, writePlaces } from './writeRecords.js';

const TRANSACTION_CONCURRENCY = 4;
// Index entries count towards a transaction's 10 MiB, and a capital has up to 1,000 search keys.
const PLACE_BATCH_SIZE = 200;
const LOCALITY_BATCH_SIZE = 40;

function createBatcher(batchSize, taskPool, writeBatch) {
  const records = [];

  async function flushRecords() {
    const batch = records.splice(0);
    if (batch.length > 0) await taskPool.addTask(() => writeBatch(batch));
  }

  async function addRecord(record) {
    records.push(record);
    if (records.length === batchSize) await flushRecords();
  }

  return { addRecord, flushRecords };
}

/** Returns a writer that replaces the extract `run.extractId`. Only `commitImport` removes anything. */
export function createFirestoreWriter({ run, bounds, allowsMassRemoval, signal, onProgress }) {
  const { extractId } = run;
  if (!extractId) throw new Error(`extractId must not be empty, got "${extractId}"`);
  const taskPool = createTaskPool(TRANSACTION_CONCURRENCY);
  const places = createBatcher(PLACE_BATCH_SIZE, taskPool, (batch) => writePlaces(batch, run));
  const localities = createBatcher(LOCALITY_BATCH_SIZE, taskPool, (batch) =>
    writeLocalities(batch, run),
  );

  async function commitImport({ placeCount }) {
    await places.flushRecords();
    await localities.flushRecords();
    await taskPool.waitForTasks();
    await recompileSuggestedPlaces(bounds, run);
    try {
      if (!allowsMassRemoval) await assertPlausibleRemoval(run, placeCount);
      await removeMissingDocuments('localities', run);
      return { removedCount: await removeMissingDocuments('places', run) };
    } finally {
      // A refused removal must not keep the written places off the map.
      await rebuildStaleTiles({ extractId, taskPool, signal, onProgress });
    }
  }

  return {
    addPlace: places.addRecord,
    addLocality: localities.addRecord,
    commitImport,
    closeWriter: taskPool.waitUntilIdle,
  };
}
