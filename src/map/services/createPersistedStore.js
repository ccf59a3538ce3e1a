import { createStore } from 'zustand/vanilla';

const FORMAT_VERSION = 1;

/**
 * Returns a store of `{ isLoaded, [field]: value }` whose value survives a restart, and its `start`.
 * A stored value that fails `schema` gives `initialValue`.
 */
export function createPersistedStore({ storage, field, schema, initialValue }) {
  const storageKey = `map:${field}`;
  const store = createStore(() => ({ isLoaded: false, [field]: initialValue }));

  async function readValue() {
    try {
      const { formatVersion, value } = JSON.parse(await storage.getItem(storageKey));
      return formatVersion === FORMAT_VERSION ? schema.parse(value) : initialValue;
    } catch {
      return initialValue;
    }
  }

  function writeValue(state, previousState) {
    if (!previousState.isLoaded || state[field] === previousState[field]) return;
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value: state[field] });
    storage
      .setItem(storageKey, text)
      .catch((error) => console.warn(`Saving ${storageKey} failed`, error));
  }

  function start() {
    readValue().then((value) => store.setState({ isLoaded: true, [field]: value }));
    return store.subscribe(writeValue);
  }

  return { store, start };
}
