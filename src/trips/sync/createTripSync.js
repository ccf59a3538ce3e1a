import { createStore } from 'zustand/vanilla';
import { startFlusher } from '../../offline/startFlusher.js';
import { createTripError } from './createTripError.js';
import { openTripSession } from './openTripSession.js';
import { watchTripList } from './watchTripList.js';

const READ_RETRY_DELAY_MS = 2000;
const INITIAL_STATE = {
  tripsById: {},
  // The local copies have been read.
  isLoaded: false,
  // The server's list has been fetched since the start, so a trip that is absent does not exist.
  isComplete: false,
  // The last attempt to reach the server failed.
  isUnreachable: false,
};

/** Keeps `tripStore` in step with the signed-in user's queue, local copies and the server. */
export function createTripSync({ adapters, connectivityStore, operationQueue }) {
  const { backend, appState } = adapters;
  const tripStore = createStore(() => INITIAL_STATE);
  let activeSync = null;

  function startSession(userQueue, session) {
    let isListed = false;
    const setState = (state) => activeSync?.session === session && tripStore.setState(state);

    async function flushSession() {
      const wasListed = isListed;
      try {
        await session.flush();
        if (wasListed) setState({ isComplete: true, isUnreachable: false });
      } catch (error) {
        setState({ isUnreachable: true });
        throw error;
      }
    }

    const flusher = startFlusher({ flush: flushSession, userQueue, connectivityStore, appState });
    const stopWatching = watchTripList({
      firestore: backend.firestore,
      userId: userQueue.userId,
      onTrips: (trips) => {
        // The first list ends an earlier failure to fetch it.
        if (!isListed) setState({ isUnreachable: false });
        isListed = true;
        session.setListedTrips(trips);
        flusher.requestFlush();
      },
      onUnreachable: () => !isListed && setState({ isUnreachable: true }),
    });
    activeSync = { session, flusher, stopWatching };
    session.store.subscribe(setState);
    setState({ ...session.store.getState(), isLoaded: true });
  }

  function startForUser(userQueue) {
    let isStopped = false;
    let retryTimer = null;

    function handleReadError() {
      tripStore.setState({ isLoaded: true, isUnreachable: true });
      retryTimer = setTimeout(openSession, READ_RETRY_DELAY_MS);
    }

    function openSession() {
      openTripSession({ userQueue, callFunction: backend.callFunction }).then(
        (session) => !isStopped && startSession(userQueue, session),
        () => !isStopped && handleReadError(),
      );
    }

    openSession();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      activeSync?.flusher.stop();
      activeSync?.stopWatching();
      activeSync = null;
      tripStore.setState(INITIAL_STATE);
    };
  }

  /** Sends and fetches now. It resolves when the attempt has ended, failed or not. */
  async function flushTrips() {
    await activeSync?.flusher.requestFlush();
  }

  /**
   * Resolves when the server has the trip's edits and this device has the server's, or rejects
   * with the reason `needs-connection`. It also fetches a trip that the user has just joined.
   */
  async function flushTrip(tripId) {
    activeSync?.session.requestCheck(tripId);
    await flushTrips();
    if (!activeSync?.session.isTripSynced(tripId)) {
      throw createTripError('needs-connection', `trip ${tripId} could not be synced`);
    }
  }

  return { tripStore, flushTrips, flushTrip, start: () => operationQueue.followUser(startForUser) };
}
