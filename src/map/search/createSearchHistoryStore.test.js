import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { createSearchHistoryStore } from './createSearchHistoryStore.js';

async function addIds(store, ids) {
  for (const id of ids) await store.getState().addEntries([{ id, lat: 1, lon: 2 }]);
}

function getIds(store) {
  return store.getState().entries.map(({ id }) => id);
}

test('a repeated search moves to the front', async () => {
  const store = createSearchHistoryStore(createMemoryStorage());

  await addIds(store, ['a', 'b', 'a']);

  expect(getIds(store)).toEqual(['a', 'b']);
});

test('only the latest eight searches are kept', async () => {
  const store = createSearchHistoryStore(createMemoryStorage());

  await addIds(store, [...'abcdefghij']);

  expect(getIds(store)).toEqual([...'jihgfedc']);
});

test('a search made during start-up joins the stored ones', async () => {
  const storage = createMemoryStorage();
  await addIds(createSearchHistoryStore(storage), ['a']);
  const restartedStore = createSearchHistoryStore(storage);

  await addIds(restartedStore, ['b']);

  expect(getIds(restartedStore)).toEqual(['b', 'a']);
});

test('a cleared history stays empty after a restart', async () => {
  const storage = createMemoryStorage();
  const store = createSearchHistoryStore(storage);
  await addIds(store, ['a']);

  await store.getState().clearEntries();
  const restartedStore = createSearchHistoryStore(storage);
  await waitUntil(() => restartedStore.getState().isLoaded);

  expect(getIds(restartedStore)).toEqual([]);
});
