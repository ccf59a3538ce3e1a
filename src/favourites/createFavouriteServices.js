import { createStore } from 'zustand/vanilla';
import { FAVOURITE_ENTITY } from './services/listFavourites.js';
import { startFavouriteSync } from './services/startFavouriteSync.js';

const EMPTY_STATE = { favourites: [], favouriteIds: new Set(), isComplete: false, loadError: null };

/**
 * `favouriteStore` holds the account's `favourites` (see `listFavourites`) and their place ids.
 * Until `isComplete`, this device has never received the list, and `loadError` says why.
 */
export function createFavouriteServices(services) {
  const { adapters, operationQueue, startOperationSender, placeRepository } = services;
  const favouriteStore = createStore(() => EMPTY_STATE);
  let sync = null;

  /** Resolves when the change is on disk. Undo passes the original `createdAt`. */
  function saveFavourite({ place, createdAt = adapters.clock.getTimeMs() }) {
    return operationQueue.enqueue([
      { entity: FAVOURITE_ENTITY, entityId: place.id, op: 'upsert', body: { place, createdAt } },
    ]);
  }

  function removeFavourite(placeId) {
    return operationQueue.enqueue([{ entity: FAVOURITE_ENTITY, entityId: placeId, op: 'delete' }]);
  }

  function startFavouriteServices() {
    const stopFollowing = operationQueue.followUser((userQueue) => {
      sync = startFavouriteSync({ adapters, placeRepository, favouriteStore, userQueue });
      return () => {
        sync.stop();
        sync = null;
        favouriteStore.setState(EMPTY_STATE);
      };
    });
    const stopSender = startOperationSender(FAVOURITE_ENTITY, (operation) =>
      sync.sendOperation(operation),
    );
    return () => {
      stopSender();
      stopFollowing();
    };
  }

  const refreshFavourites = async () => sync?.refreshFavourites();

  return {
    favouriteStore,
    favouriteService: { saveFavourite, removeFavourite, refreshFavourites },
    start: startFavouriteServices,
  };
}
