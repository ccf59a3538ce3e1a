import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} Operation A change that the server has not accepted yet.
 * @property {string} id
 * @property {string} entity
 * @property {string} entityId
 * @property {'upsert'|'delete'} op
 * @property {object} body
 * @property {number} sequenceNumber Rises with each operation of this device.
 * @property {number} createdAt
 * @property {?string} conflictReason Set when the server refused it; it is then not sent again.
 */

const KEY_PREFIX = 'queue:';
const COMMIT_KEY = `${KEY_PREFIX}commit`;

function getOperationKey({ sequenceNumber }) {
  return `${KEY_PREFIX}${sequenceNumber}`;
}

function createOperationRecord(operation) {
  return [getOperationKey(operation), operation];
}

async function loadQueue(userStorage, device) {
  const records = new Map(await userStorage.readRecords(KEY_PREFIX));
  const commit = records.get(COMMIT_KEY);
  const stored = [...records]
    .filter(([key, value]) => key !== COMMIT_KEY && value !== null)
    .map(([, operation]) => operation)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);

  // A missing commit record means that nothing was committed; an unreadable one costs no edit.
  const lastSequenceNumber = (commit === null ? stored.at(-1) : commit)?.sequenceNumber ?? 0;
  const operations = stored.filter(({ sequenceNumber }) => sequenceNumber <= lastSequenceNumber);
  await userStorage.removeRecords(stored.slice(operations.length).map(getOperationKey));

  // A phone restored from a backup repeats sequence numbers, which the server would skip as
  // replays. An empty queue therefore starts under a new device id.
  const deviceId = commit && operations.length > 0 ? commit.deviceId : device.createId();
  return { operations, lastSequenceNumber, deviceId };
}

/** Loads one user's queue. `store` holds `{ operations }`, oldest first, as they are on disk. */
export async function openUserQueue({ userId, userStorage, clock, device }) {
  const { deviceId, ...loaded } = await loadQueue(userStorage, device);
  const store = createStore(() => ({ operations: loaded.operations }));
  const limit = pLimit(1);
  let { lastSequenceNumber } = loaded;

  async function enqueueOperations(drafts) {
    if (drafts.length === 0) return;
    const added = drafts.map((draft, index) => ({
      body: {},
      ...draft,
      id: device.createId(),
      sequenceNumber: lastSequenceNumber + index + 1,
      createdAt: clock.getTimeMs(),
      conflictReason: null,
    }));
    const { sequenceNumber } = added.at(-1);
    await userStorage.writeRecords(added.map(createOperationRecord));
    // The operations count only once this record covers them, which makes the call atomic.
    await userStorage.writeRecords([[COMMIT_KEY, { deviceId, sequenceNumber }]]);
    lastSequenceNumber = sequenceNumber;
    store.setState(({ operations }) => ({ operations: [...operations, ...added] }));
  }

  async function removeOperations(removed) {
    if (removed.length === 0) return;
    await userStorage.removeRecords(removed.map(getOperationKey));
    const removedIds = new Set(removed.map(({ id }) => id));
    store.setState(({ operations }) => ({
      operations: operations.filter(({ id }) => !removedIds.has(id)),
    }));
  }

  async function updateOperations(updated) {
    if (updated.length === 0) return;
    await userStorage.writeRecords(updated.map(createOperationRecord));
    const updatedById = new Map(updated.map((operation) => [operation.id, operation]));
    store.setState(({ operations }) => ({
      operations: operations.map((operation) => updatedById.get(operation.id) ?? operation),
    }));
  }

  return {
    userId,
    userStorage,
    deviceId,
    store,
    enqueue: (drafts) => limit(enqueueOperations, drafts),
    remove: (operations) => limit(removeOperations, operations),
    update: (operations) => limit(updateOperations, operations),
  };
}
