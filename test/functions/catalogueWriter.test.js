import { randomBytes, randomUUID } from 'node:crypto';
import { applyPlaceChange } from '../../functions/catalogue/applyPlaceChange.js';
import { rebuildTile } from '../../functions/catalogue/tileWriter.js';
import { getDatabase } from '../../functions/common/admin.js';
import { getCellGeohash } from '../../functions/domain/cells.js';
import { getOpenStatus } from '../../functions/domain/openState.js';
import { createPlace, readTilePages, readTilePlaces, seedPlaces } from '../support/catalogue.js';

const MAX_DOCUMENT_BYTE_COUNT = 1_048_576;

let area = { lat: -27.02, lon: 120.02 };

beforeEach(() => {
  area = { ...area, lon: area.lon + 1 };
});

function approveChange(change) {
  return getDatabase().runTransaction((transaction) => applyPlaceChange(transaction, change));
}

function createNewPlaceChange(fields) {
  return {
    placeId: randomUUID(),
    kind: 'create',
    fields: { category: 'toilet', ...area, ...fields },
  };
}

async function readPlaceDocument(placeId) {
  return (await getDatabase().doc(`places/${placeId}`).get()).data();
}

function createLargePlaces(count) {
  return Array.from({ length: count }, () =>
    createPlace({ ...area, wheelchairDescription: randomBytes(5000).toString('hex') }),
  );
}

test('a new place is on its tile as the caller receives it', async () => {
  const { place } = await approveChange(createNewPlaceChange({ name: 'New' }));

  expect(place).toMatchObject({ name: 'New', source: 'community', hasToilet: true });
  expect(await readTilePlaces(area)).toEqual([place]);
});

test('a correction updates the schedule and the search keys', async () => {
  const [{ id }] = await seedPlaces([createPlace({ ...area, name: 'Before' })]);

  await approveChange({
    placeId: id,
    kind: 'update',
    fields: { name: 'After', openingHours: '24/7' },
  });

  const { searchKeys } = await readPlaceDocument(id);
  expect(searchKeys).toContain('after');
  expect(searchKeys).not.toContain('before');
  expect(getOpenStatus((await readTilePlaces(area))[0], new Date())).toBe('open');
});

test('a moved place changes tile', async () => {
  const [{ id }] = await seedPlaces([createPlace(area)]);
  const destination = { ...area, lat: area.lat + 0.2 };

  await approveChange({ placeId: id, kind: 'update', fields: destination });

  expect(await readTilePlaces(area)).toEqual([]);
  expect(await readTilePlaces(destination)).toMatchObject([{ id }]);
});

test('removing the last place leaves a newer, empty page', async () => {
  const [{ id }] = await seedPlaces([createPlace(area)]);
  const [earlierPage] = await readTilePages(area);

  await approveChange({ placeId: id, kind: 'remove' });

  expect((await readTilePages(area))[0].updatedAt).toBeGreaterThan(earlierPage.updatedAt);
  expect(await readTilePlaces(area)).toEqual([]);
});

test('a correction to a missing place writes nothing', async () => {
  const placeId = randomUUID();

  const result = await approveChange({ placeId, kind: 'update', fields: { name: 'Missing' } });

  expect(result).toEqual({ previousPlace: null, place: null });
  expect((await getDatabase().doc(`placeOverrides/${placeId}`).get()).exists).toBe(false);
});

test('a change that is applied twice creates one place', async () => {
  const change = createNewPlaceChange();

  await approveChange(change);
  await approveChange(change);

  expect(await readTilePlaces(area)).toHaveLength(1);
});

test("a failure in the caller's transaction discards the change", async () => {
  const change = createNewPlaceChange();

  const result = getDatabase().runTransaction(async (transaction) => {
    await applyPlaceChange(transaction, change);
    throw new Error('caller failed');
  });

  await expect(result).rejects.toThrow('caller failed');
  expect(await readPlaceDocument(change.placeId)).toBeUndefined();
  expect(await readTilePages(area)).toEqual([]);
});

test('concurrent approvals and a rebuild of one cell lose no place', async () => {
  await Promise.all([
    approveChange(createNewPlaceChange()),
    rebuildTile(getCellGeohash(area)),
    approveChange(createNewPlaceChange()),
  ]);

  expect(await readTilePlaces(area)).toHaveLength(2);
});

test('a cell larger than one document is split into pages of one version', async () => {
  await seedPlaces(createLargePlaces(120));

  const pages = await readTilePages(area);

  const byteCounts = pages.map((page) => Buffer.byteLength(page.data));
  expect(byteCounts.reduce((sum, count) => sum + count)).toBeGreaterThan(MAX_DOCUMENT_BYTE_COUNT);
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_DOCUMENT_BYTE_COUNT / 2);
  expect(pages).toMatchObject(
    pages.map((_, pageIndex) => ({
      pageIndex,
      pageCount: pages.length,
      updatedAt: pages[0].updatedAt,
    })),
  );
});

test('a cell that shrinks loses its surplus pages', async () => {
  const places = await seedPlaces(createLargePlaces(20));
  expect(await readTilePages(area)).toHaveLength(2);

  await seedPlaces(places.map((place) => ({ ...place, wheelchairDescription: 'Short' })));

  expect(await readTilePages(area)).toMatchObject([{ pageIndex: 0, pageCount: 1 }]);
});
