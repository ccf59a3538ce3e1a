import { createFakeGeocoder } from '../../../test/support/createFakeGeocoder.js';
import { createSearchStore } from './createSearchStore.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSearch() {
  const geocoder = createFakeGeocoder();
  const store = createSearchStore(geocoder);
  function sendQuery(query) {
    store.getState().startSearch({ query });
    jest.runAllTimers();
    return geocoder.calls.at(-1);
  }
  return { geocoder, store, sendQuery };
}

test('fast typing sends only the last query', () => {
  const { geocoder, store } = createSearch();

  ['be', 'ber', 'bern'].forEach((query) => store.getState().startSearch({ query }));
  jest.runAllTimers();

  expect(geocoder.calls.map(({ request }) => request.query)).toEqual(['bern']);
});

test('a late reply does not overwrite a newer one', async () => {
  const { store, sendQuery } = createSearch();
  const olderCall = sendQuery('ber');
  const newerCall = sendQuery('bern');

  newerCall.resolve(['Bern']);
  olderCall.resolve(['Berlin']);
  await jest.runAllTimersAsync();

  expect(store.getState()).toMatchObject({ status: 'loaded', results: ['Bern'] });
});

test('a late failure does not end a newer search', async () => {
  const { store, sendQuery } = createSearch();
  const olderCall = sendQuery('ber');
  sendQuery('bern');

  olderCall.reject(new Error('timeout'));
  await jest.runAllTimersAsync();

  expect(store.getState().status).toBe('loading');
});

test('a reply after a reset is dropped', async () => {
  const { store, sendQuery } = createSearch();
  const call = sendQuery('bern');

  store.getState().resetSearch();
  call.resolve(['Bern']);
  await jest.runAllTimersAsync();

  expect(store.getState()).toMatchObject({ status: 'idle', results: [] });
});

test('the previous results stay while the next query loads', async () => {
  const { store, sendQuery } = createSearch();
  sendQuery('ber').resolve(['Berlin']);
  await jest.runAllTimersAsync();

  sendQuery('berl');

  expect(store.getState()).toMatchObject({ status: 'loading', results: ['Berlin'] });
});

test('a retry repeats the failed query', async () => {
  const { geocoder, store, sendQuery } = createSearch();
  sendQuery('bern').reject(new Error('timeout'));
  await jest.runAllTimersAsync();

  store.getState().retrySearch();
  jest.runAllTimers();

  expect(geocoder.calls.map(({ request }) => request.query)).toEqual(['bern', 'bern']);
});
