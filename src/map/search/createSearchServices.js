import { createCatalogueGeocoder } from './createCatalogueGeocoder.js';
import { createSearchHistoryStore } from './createSearchHistoryStore.js';

export function createSearchServices({ adapters, sessionStore }) {
  const searchHistoryStore = createSearchHistoryStore(adapters.storage);

  // The next person to use the device must not see where the previous account was going.
  sessionStore.subscribe(({ user }, previous) => {
    if (previous.user && !user) searchHistoryStore.getState().clearEntries();
  });

  return { geocoder: createCatalogueGeocoder(adapters.backend), searchHistoryStore };
}
