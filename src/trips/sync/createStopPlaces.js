import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

const KEY_PREFIX = 'stopPlaces:';
const MAX_SNAPSHOT_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_CONCURRENT_FETCH_COUNT = 8;

function getPlaceIds(stops) {
  return new Set(stops.map(({ placeId }) => placeId).filter(Boolean));
}

/**
 * Keeps a snapshot of each place that a stop links to, so that its details never disappear
 * offline. Snapshots stay on the device: refreshing one is not an edit, and viewers can do it too.
 * `store` holds `{ snapshots }`: `{ place, fetchedAt }` by place id.
 */
export function createStopPlaces({ operationQueue, tripStore, fetchPlace, clock }) {
  const store = createStore(() => ({ snapshots: {} }));
  const limit = pLimit(MAX_CONCURRENT_FETCH_COUNT);
  let currentUser = null;

  async function saveSnapshot(user, placeId, place) {
    const snapshot = { place, fetchedAt: clock.getTimeMs() };
    await user.userStorage.writeRecords([[KEY_PREFIX + placeId, snapshot]]);
    if (user !== currentUser) return;
    store.setState(({ snapshots }) => ({ snapshots: { ...snapshots, [placeId]: snapshot } }));
  }

  async function refreshSnapshot(user, placeId) {
    await user.loading;
    const snapshot = store.getState().snapshots[placeId];
    if (snapshot && clock.getTimeMs() - snapshot.fetchedAt < MAX_SNAPSHOT_AGE_MS) return;
    // A place that has left the catalogue keeps its last snapshot.
    await saveSnapshot(user, placeId, (await fetchPlace(placeId)) ?? snapshot?.place ?? null);
  }

  /** Stores the snapshot of a place that the traveler picked. A failure leaves it to a refresh. */
  async function savePlace(place) {
    await saveSnapshot(currentUser, place.id, place).catch(console.warn);
  }

  /** Fetches the places of `stops` whose snapshot is missing or old. A failure keeps the old one. */
  async function refreshPlaces(stops) {
    const placeIds = [...getPlaceIds(stops)];
    await Promise.allSettled(
      placeIds.map((placeId) => limit(refreshSnapshot, currentUser, placeId)),
    );
  }

  async function loadSnapshots(userStorage) {
    const records = await userStorage.readRecords(KEY_PREFIX);
    if (currentUser?.userStorage !== userStorage) return;
    const entries = records.map(([key, snapshot]) => [key.slice(KEY_PREFIX.length), snapshot]);
    store.setState(({ snapshots }) => ({
      snapshots: { ...Object.fromEntries(entries), ...snapshots },
    }));
  }

  async function removeUnusedSnapshots(user) {
    await user.loading;
    if (user !== currentUser) return;
    const trips = Object.values(tripStore.getState().tripsById);
    const usedIds = getPlaceIds(trips.flatMap(({ stops }) => stops));
    const entries = Object.entries(store.getState().snapshots);
    const unusedIds = entries.map(([id]) => id).filter((id) => !usedIds.has(id));
    // A snapshot left in memory would stop `refreshSnapshot` from storing it again.
    store.setState({ snapshots: Object.fromEntries(entries.filter(([id]) => usedIds.has(id))) });
    await user.userStorage.removeRecords(unusedIds.map((placeId) => KEY_PREFIX + placeId));
  }

  function startForUser({ userStorage }) {
    currentUser = { userStorage, loading: loadSnapshots(userStorage).catch(console.warn) };
    const unsubscribe = tripStore.subscribe(({ isComplete }, previous) => {
      if (isComplete && !previous.isComplete)
        removeUnusedSnapshots(currentUser).catch(console.warn);
    });
    return () => {
      unsubscribe();
      currentUser = null;
      store.setState({ snapshots: {} });
    };
  }

  return { store, savePlace, refreshPlaces, start: () => operationQueue.followUser(startForUser) };
}
