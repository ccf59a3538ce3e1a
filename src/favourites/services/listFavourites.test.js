import { createPlace } from '../../../test/support/createPlace.js';
import { isSnapshotStale, listFavourites, sortByDistance } from './listFavourites.js';

const DAY_MS = 24 * 3_600_000;
const place = createPlace({ name: 'Saved name' });
const savedRow = { place, createdAt: 1000 };
const saveOperation = { entity: 'favourite', entityId: place.id, op: 'upsert', body: savedRow };
const removeOperation = { entity: 'favourite', entityId: place.id, op: 'delete', body: {} };

function listWith({ rows = [], operations = [], check }) {
  return listFavourites({
    rows: new Map(rows.map((row) => [row.place.id, row])),
    checks: new Map(check && [[place.id, check]]),
    operations,
  });
}

test('a queued save is listed before the server has it', () => {
  expect(listWith({ operations: [saveOperation] })).toMatchObject([savedRow]);
});

test("a queued removal hides the server's row", () => {
  expect(listWith({ rows: [savedRow], operations: [removeOperation] })).toEqual([]);
});

test('the last queued operation on a place decides', () => {
  const operations = [removeOperation, saveOperation];

  expect(listWith({ rows: [savedRow], operations })).toHaveLength(1);
});

test('operations on other entities are ignored', () => {
  expect(listWith({ operations: [{ ...saveOperation, entity: 'stop' }] })).toEqual([]);
});

test('the newest favourite comes first', () => {
  const newerRow = { place: createPlace(), createdAt: 2000 };

  expect(listWith({ rows: [savedRow, newerRow] })).toMatchObject([newerRow, savedRow]);
});

test('a later check replaces the snapshot', () => {
  const check = { place: { ...place, name: 'Current name' }, checkedAt: 2000 };

  expect(listWith({ rows: [savedRow], check })[0].place.name).toBe('Current name');
});

test('a place that left the catalogue keeps its snapshot and is marked', () => {
  const favourites = listWith({ rows: [savedRow], check: { place: null, checkedAt: 2000 } });

  expect(favourites).toMatchObject([{ place, isPlaceRemoved: true }]);
});

test('a check from before the place was saved again is ignored', () => {
  const favourites = listWith({ rows: [savedRow], check: { place: null, checkedAt: 500 } });

  expect(favourites[0].isPlaceRemoved).toBe(false);
});

test('a snapshot is stale after seven days', () => {
  expect(isSnapshotStale({ checkedAt: 0 }, 7 * DAY_MS)).toBe(false);
  expect(isSnapshotStale({ checkedAt: 0 }, 7 * DAY_MS + 1)).toBe(true);
});

test('sorting by distance puts the nearest first and removed places last', () => {
  const [removed, near, far] = [0, 1, 2].map((lat) => ({
    place: { lat, lon: 0 },
    isPlaceRemoved: lat === 0,
  }));

  expect(sortByDistance([far, removed, near], { lat: 0, lon: 0 })).toEqual([near, far, removed]);
});
