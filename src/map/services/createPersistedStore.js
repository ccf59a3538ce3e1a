import { createStore } from 'zustand/vanilla';
import { readStoredValue, writeCachedValue } from '../../account/services/storedValue.js';

/**
 * Returns a store of `{ isLoaded, [field]: value }` whose value survives a restart, with `start` and
 * `removeStoredValue`. A stored value that fails `schema` gives `initialValue`.
 */
export function createPersistedStore({ storage, field, schema, initialValue }) {
  const storageKey = `map:${field}`;
  const store = createStore(() => ({ isLoaded: false, [field]: initialValue }));

  function startPersistence() {
    readStoredValue(storage, storageKey).then((value) => {
      store.setState({ isLoaded: true, [field]: schema.safeParse(value).data ?? initialValue });
    });
    return store.subscribe((state, previousState) => {
      if (previousState.isLoaded) writeCachedValue(storage, storageKey, state[field]);
    });
  }

  return {
    store,
    start: startPersistence,
    removeStoredValue: () => storage.removeItem(storageKey),
  };
}
