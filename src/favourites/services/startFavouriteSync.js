import { collection, deleteDoc, doc, query, setDoc, where } from 'firebase/firestore';
import isEqual from 'lodash.isequal';
import pLimit from 'p-limit';
import {
  decodeFavourite,
  encodeFavourite,
  getFavouriteId,
} from '../../../functions/domain/favourite.js';
import { logUnlessOffline } from '../../account/services/accountErrors.js';
import { startServerListener } from '../../account/services/startServerListener.js';
import { splitIntoBatches } from '../../places/tiles/splitIntoBatches.js';
import { applyOperations, isSnapshotStale, listFavourites } from './listFavourites.js';
import { openFavouriteCache } from './openFavouriteCache.js';

const CHECK_BATCH_SIZE = 10;

// `isEqual` takes quadratic time on sets.
function hasSameMembers(firstSet, secondSet) {
  return firstSet.size === secondSet.size && [...firstSet].every((member) => secondSet.has(member));
}

/**
 * Keeps `favouriteStore` current for the account of `userQueue`, from the device's cache, the
 * queue and the server. Returns `{ sendOperation, refreshFavourites, stop }`.
 */
export function startFavouriteSync({ adapters, placeRepository, favouriteStore, userQueue }) {
  const { backend, appState, clock } = adapters;
  const { userId } = userQueue;
  const runCheck = pLimit(1);
  let cache = null;
  let isStopped = false;

  function publishFavourites() {
    if (!cache || isStopped) return;
    const { rows, checks, isComplete } = cache.getState();
    const favourites = listFavourites({ rows, checks, ...userQueue.store.getState() });
    const favouriteIds = new Set(favourites.map(({ place }) => place.id));
    const previous = favouriteStore.getState();
    // Unchanged values keep their identity: the map redraws its pins for new `favouriteIds`.
    favouriteStore.setState({
      favourites: isEqual(favourites, previous.favourites) ? previous.favourites : favourites,
      favouriteIds: hasSameMembers(favouriteIds, previous.favouriteIds)
        ? previous.favouriteIds
        : favouriteIds,
      isComplete,
    });
  }

  const cacheLoading = openFavouriteCache(userQueue.userStorage, publishFavourites).then(
    (openedCache) => {
      cache = openedCache;
      publishFavourites();
    },
  );

  async function fetchCheck({ place: { id } }) {
    return [id, { place: await placeRepository.fetchPlace(id), checkedAt: clock.getTimeMs() }];
  }

  // The result stays on this device: writing it back could restore a favourite removed elsewhere.
  function checkPlaces(isDue) {
    return runCheck(async () => {
      const dueFavourites = favouriteStore.getState().favourites.filter(isDue);
      for (const batch of splitIntoBatches(dueFavourites, CHECK_BATCH_SIZE)) {
        const entries = await Promise.all(batch.map(fetchCheck));
        if (isStopped) return;
        await cache.addChecks(entries);
      }
    });
  }

  function checkStalePlaces() {
    const timeMs = clock.getTimeMs();
    checkPlaces((favourite) => isSnapshotStale(favourite, timeMs)).catch(logUnlessOffline);
  }

  async function handleServerSnapshot({ docs }) {
    await cacheLoading;
    if (isStopped) return;
    const rows = new Map(docs.map((row) => [row.get('placeId'), decodeFavourite(row.data())]));
    cache.replaceRows(rows, { isComplete: true });
    checkStalePlaces();
  }

  const listener = startServerListener({
    target: query(collection(backend.firestore, 'favourites'), where('userId', '==', userId)),
    appState,
    onServerSnapshot: handleServerSnapshot,
    onUnavailable: (loadError) => favouriteStore.setState({ loadError }),
  });

  async function sendOperation(operation) {
    const reference = doc(
      backend.firestore,
      'favourites',
      getFavouriteId(userId, operation.entityId),
    );
    await cacheLoading;
    if (operation.op === 'delete') await deleteDoc(reference);
    else await setDoc(reference, encodeFavourite(userId, operation.body));
    // The operation leaves the queue now, possibly before the listener has delivered its result.
    if (!isStopped) await cache.replaceRows(applyOperations(cache.getState().rows, [operation]));
  }

  /** Reloads the list and checks every place against the catalogue. */
  function refreshFavourites() {
    favouriteStore.setState({ loadError: null });
    listener.restart();
    return checkPlaces(() => true);
  }

  const stopFunctions = [
    listener.stop,
    userQueue.store.subscribe(publishFavourites),
    appState.subscribe((isActive) => isActive && checkStalePlaces()),
  ];

  function stopSync() {
    isStopped = true;
    stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { sendOperation, refreshFavourites, stop: stopSync };
}
