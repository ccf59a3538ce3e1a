import { randomUUID } from 'node:crypto';
import { openUserQueue } from '../../../src/offline/openUserQueue.js';
import { openUserStorage } from '../../../src/offline/openUserStorage.js';
import { createConflictResolver, listConflicts } from '../../../src/trips/sync/conflicts.js';
import { createTripEditor } from '../../../src/trips/sync/createTripEditor.js';
import { openTripSession } from '../../../src/trips/sync/openTripSession.js';
import { createMemoryStorage } from '../createMemoryStorage.js';

/**
 * Returns one device with the real queue, engine and editor, and no timers: it talks to `server`
 * only during `syncTrips()`. `sendRequest(request)` can stand between the two.
 */
export async function openSyncDevice(options) {
  const {
    server,
    userId,
    storage = createMemoryStorage(),
    createId = randomUUID,
    sendRequest = (request) => server.handleRequest(request, userId),
  } = options;
  const userStorage = openUserStorage(storage, userId);
  const clock = { getTimeMs: Date.now };
  const userQueue = await openUserQueue({ userId, userStorage, clock, device: { createId } });
  const callFunction = (_name, request) => sendRequest(request);
  const session = await openTripSession({ userQueue, callFunction });
  const getTrip = (tripId) => session.store.getState().tripsById[tripId];
  const getOperations = () => userQueue.store.getState().operations;

  return {
    ...createTripEditor({ getTrip, enqueue: userQueue.enqueue, createId }),
    ...createConflictResolver({ getTrip, getUserQueue: () => userQueue }),
    storage,
    getTrip,
    getOperations,
    getConflicts: () => listConflicts(getOperations()),
    syncTrips() {
      session.setListedTrips(server.listTrips(userId));
      return session.flush();
    },
    /** Ends this instance and returns a new one on the same storage. */
    async restartDevice() {
      await userStorage.close();
      return openSyncDevice({ ...options, storage });
    },
  };
}
