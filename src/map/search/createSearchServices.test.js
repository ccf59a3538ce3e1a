import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { createSearchServices } from './createSearchServices.js';

function createServices() {
  const backend = { callFunction: jest.fn(async () => ({ results: [] })) };
  const sessionStore = createStore(() => ({ user: { uid: 'traveler' } }));
  const adapters = { backend, storage: createMemoryStorage() };
  return { backend, sessionStore, ...createSearchServices({ adapters, sessionStore }) };
}

test('signing out clears the search history', async () => {
  const { sessionStore, searchHistoryStore } = createServices();
  await searchHistoryStore.getState().addEntries([{ id: 'a', lat: 1, lon: 2 }]);

  sessionStore.setState({ user: null });
  await waitUntil(() => searchHistoryStore.getState().entries.length === 0);

  expect(searchHistoryStore.getState().entries).toEqual([]);
});

test('the geocoder sends the area and not the exact position', async () => {
  const { backend, geocoder } = createServices();

  await geocoder.search({ query: 'bern', near: { lat: 46.94812, lon: 7.44744 }, language: 'en' });

  expect(backend.callFunction.mock.calls[0][1].origin).toEqual({ lat: 46.95, lon: 7.45 });
});
