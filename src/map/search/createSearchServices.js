import { createCatalogueGeocoder } from './createCatalogueGeocoder.js';
import { createSearchHistoryStore } from './createSearchHistoryStore.js';

export function createSearchServices({ adapters }) {
  return {
    geocoder: createCatalogueGeocoder(adapters.backend),
    searchHistoryStore: createSearchHistoryStore(adapters.storage),
  };
}
