import { collection, onSnapshot, query, where } from 'firebase/firestore';

const RESUBSCRIBE_DELAY_MS = 5000;

/**
 * Calls `onTrips(trips)` with the user's trip documents whenever one changes, and `onUnreachable()`
 * when the server does not answer. Every write to a stop raises its trip's version, so this one
 * listener keeps all trips live. Returns a function that stops.
 */
export function watchTripList({ firestore, userId, onTrips, onUnreachable }) {
  const tripQuery = query(
    collection(firestore, 'trips'),
    where('memberIds', 'array-contains', userId),
  );
  let unsubscribe = null;
  let resubscribeTimer = null;

  function handleSnapshot(snapshot) {
    // Offline, the SDK reports its empty cache, which does not mean that the trips are gone.
    if (snapshot.metadata.fromCache) onUnreachable();
    else onTrips(snapshot.docs.map((document) => document.data()));
  }

  function handleError() {
    onUnreachable();
    resubscribeTimer = setTimeout(subscribeToTrips, RESUBSCRIBE_DELAY_MS);
  }

  function subscribeToTrips() {
    const options = { includeMetadataChanges: true };
    unsubscribe = onSnapshot(tripQuery, options, handleSnapshot, handleError);
  }

  subscribeToTrips();
  return () => {
    clearTimeout(resubscribeTimer);
    unsubscribe();
  };
}
