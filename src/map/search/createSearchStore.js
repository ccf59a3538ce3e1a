import { createStore } from 'zustand/vanilla';

const DEBOUNCE_MS = 300;
const IDLE_STATE = { status: 'idle', results: [], error: null };

/**
 * Returns the state of one search field. `status` is `idle`, `loading`, `loaded` or `failed`.
 * While it loads, `results` are still those of the previous query, so the list does not flicker.
 *
 * `startSearch(request)` asks the geocoder once typing pauses, and `resetSearch()` abandons it.
 * Only the reply to the latest request is stored, whatever the order in which replies arrive.
 */
export function createSearchStore(geocoder) {
  let latestRequest = null;
  let timeoutId;

  async function sendRequest(request) {
    let state;
    try {
      state = { status: 'loaded', results: await geocoder.search(request) };
    } catch (error) {
      state = { status: 'failed', results: [], error };
    }
    if (request === latestRequest) store.setState(state);
  }

  function startSearch(request) {
    clearTimeout(timeoutId);
    latestRequest = { ...request };
    timeoutId = setTimeout(sendRequest, DEBOUNCE_MS, latestRequest);
    store.setState({ status: 'loading', error: null });
  }

  function resetSearch() {
    clearTimeout(timeoutId);
    latestRequest = null;
    store.setState(IDLE_STATE);
  }

  const store = createStore(() => ({
    ...IDLE_STATE,
    startSearch,
    resetSearch,
    retrySearch: () => startSearch(latestRequest),
  }));
  return store;
}
