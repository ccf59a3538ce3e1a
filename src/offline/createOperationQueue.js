import { createStore } from 'zustand/vanilla';
import { openUserQueue } from './openUserQueue.js';
import { openUserStorage } from './openUserStorage.js';

const CLOSED_STATE = { userQueue: null, operations: [], loadError: null };

/**
 * Returns the durable queue of the signed-in user's unsynced changes.
 *
 * `store` holds `{ userQueue, operations, loadError }`. `operations` includes conflicts, and
 * `userQueue` is null for a guest and until the queue has loaded.
 */
export function createOperationQueue({ storage, clock, device }) {
  const store = createStore(() => CLOSED_STATE);
  let current = null;

  async function loadUserQueue(user) {
    try {
      const userQueue = await openUserQueue({ ...user, clock, device });
      const publishState = () => {
        if (current?.userStorage !== user.userStorage) return;
        store.setState({ userQueue, operations: userQueue.store.getState().operations });
      };
      userQueue.store.subscribe(publishState);
      publishState();
    } catch (loadError) {
      if (current?.userStorage === user.userStorage) store.setState({ loadError });
    }
  }

  /**
   * Switches to the queue of `userId`, or to none for null. It resolves when the previous user's
   * last write has finished, after which that user's keys can be removed.
   */
  async function setUser(userId) {
    if (userId === (current?.userId ?? null)) return current?.loading;
    const closing = current?.userStorage.close();
    const user = userId && { userId, userStorage: openUserStorage(storage, userId) };
    current = user && { ...user, loading: loadUserQueue(user) };
    store.setState(CLOSED_STATE);
    await Promise.all([closing, current?.loading]);
  }

  /** Reads the queue again after `loadError`. */
  function retryLoad() {
    store.setState(CLOSED_STATE);
    current.loading = loadUserQueue({ userId: current.userId, userStorage: current.userStorage });
  }

  /**
   * Stores `{ entity, entityId, op, body }` drafts, all or none, and resolves when they are on
   * disk. Further properties of a draft are kept.
   */
  async function enqueueOperations(drafts) {
    const user = current;
    await user?.loading;
    const { userQueue, loadError } = store.getState();
    if (!userQueue || current !== user) {
      throw loadError ?? new Error('enqueue requires a signed-in user');
    }
    await userQueue.enqueue(drafts);
  }

  /**
   * Calls `startForUser(userQueue)` whenever a user's queue has loaded, and the function that it
   * returns when that user leaves. Returns a function that stops following.
   */
  function followUser(startForUser) {
    let stopForUser = null;
    function restartForUser(userQueue) {
      stopForUser?.();
      stopForUser = userQueue && startForUser(userQueue);
    }
    restartForUser(store.getState().userQueue);
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.userQueue !== previous.userQueue) restartForUser(state.userQueue);
    });
    return () => {
      unsubscribe();
      restartForUser(null);
    };
  }

  return { store, setUser, retryLoad, enqueue: enqueueOperations, followUser };
}
