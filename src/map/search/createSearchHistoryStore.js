import { createStore } from 'zustand/vanilla';
import { readStoredValue, writeCachedValue } from '../../account/services/storedValue.js';

const STORAGE_KEY = 'searchHistory';
const MAX_ENTRY_COUNT = 8;

function mergeEntries(newerEntries, olderEntries) {
  const isReplaced = ({ id }) => newerEntries.some((entry) => entry.id === id);
  return [...newerEntries, ...olderEntries.filter((entry) => !isReplaced(entry))].slice(
    0,
    MAX_ENTRY_COUNT,
  );
}

/**
 * Returns the store of the search results chosen on this device: `{ isLoaded, entries }`, newest
 * first. An entry is the whole result, so choosing it again needs no connection.
 */
export function createSearchHistoryStore(storage) {
  const store = createStore(() => ({
    isLoaded: false,
    entries: [],
    addEntries: (results) => updateEntries((entries) => mergeEntries(results, entries)),
    clearEntries: () => updateEntries(() => []),
  }));

  const loading = readStoredValue(storage, STORAGE_KEY).then((entries) => {
    store.setState({ isLoaded: true, entries: Array.isArray(entries) ? entries : [] });
  });

  async function updateEntries(getEntries) {
    await loading;
    const entries = getEntries(store.getState().entries);
    store.setState({ entries });
    await writeCachedValue(storage, STORAGE_KEY, entries);
  }

  return store;
}
