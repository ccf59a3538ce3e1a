import { createStore } from 'zustand/vanilla';
import { createSyncEngine } from './createSyncEngine.js';
import { openTripCopies } from './openTripCopies.js';
import { replayOperations } from './replayOperations.js';

/**
 * Loads one user's trips, without timers or listeners. Returns the sync engine's functions and
 * `store`, which holds `{ tripsById }`: the queue replayed over the local copies.
 */
export async function openTripSession({ userQueue, callFunction }) {
  const tripCopies = await openTripCopies(userQueue.userStorage);
  const store = createStore(() => ({ tripsById: {} }));

  function updateViews() {
    const tripsById = replayOperations({
      copies: tripCopies.store.getState().copies,
      operations: userQueue.store.getState().operations,
      userId: userQueue.userId,
      previousViews: store.getState().tripsById,
    });
    store.setState({ tripsById });
  }

  tripCopies.store.subscribe(updateViews);
  userQueue.store.subscribe(updateViews);
  updateViews();

  return { store, ...createSyncEngine({ userQueue, tripCopies, callFunction }) };
}
