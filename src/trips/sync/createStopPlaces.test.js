import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { createOperationQueue } from '../../offline/createOperationQueue.js';
import { createStopPlaces } from './createStopPlaces.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const PLACE = { id: 'place-1', name: 'Lakeside camp' };
const RENAMED_PLACE = { ...PLACE, name: 'Lakeside resort' };
const STOPS = [{ placeId: PLACE.id }, { placeId: null }];

async function startStopPlaces({ storage, day = 0, fetchPlace }) {
  const clock = { getTimeMs: () => day * DAY_MS };
  const operationQueue = createOperationQueue({ storage, clock, device: { createId: randomUUID } });
  const tripStore = createStore(() => ({ tripsById: {}, isComplete: false }));
  const stopPlaces = createStopPlaces({ operationQueue, tripStore, fetchPlace, clock });
  stopPlaces.start();
  await operationQueue.setUser('traveler');
  return { ...stopPlaces, tripStore };
}

async function createStorageWithSnapshot() {
  const storage = createMemoryStorage();
  await (await startStopPlaces({ storage })).savePlace(PLACE);
  return storage;
}

test.each([
  ['is kept for seven days', 6, async () => RENAMED_PLACE, PLACE],
  ['is refreshed after seven days', 8, async () => RENAMED_PLACE, RENAMED_PLACE],
  ['survives a failed refresh', 8, () => Promise.reject(new Error('unavailable')), PLACE],
  ['survives the removal of its place', 8, async () => null, PLACE],
])('a snapshot %s', async (_behaviour, day, fetchPlace, expectedPlace) => {
  const storage = await createStorageWithSnapshot();
  const { store, refreshPlaces } = await startStopPlaces({ storage, day, fetchPlace });

  await refreshPlaces(STOPS);

  expect(store.getState().snapshots[PLACE.id].place).toEqual(expectedPlace);
});

test('a snapshot that no stop uses is removed', async () => {
  const storage = await createStorageWithSnapshot();
  const { tripStore } = await startStopPlaces({ storage });

  tripStore.setState({ isComplete: true });

  await waitUntil(async () => expect(await storage.getAllKeys()).toEqual([]));
});

test('a removed snapshot is stored again when a stop links to its place', async () => {
  const storage = await createStorageWithSnapshot();
  const fetchPlace = async () => PLACE;
  const { tripStore, refreshPlaces } = await startStopPlaces({ storage, fetchPlace });
  tripStore.setState({ isComplete: true });
  await waitUntil(async () => expect(await storage.getAllKeys()).toEqual([]));

  await refreshPlaces(STOPS);

  expect(await storage.getAllKeys()).toEqual([expect.stringContaining(PLACE.id)]);
});
