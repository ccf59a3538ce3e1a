import { getDatabase } from '../../functions/common/admin.js';
import { getCellGeohash } from '../../functions/domain/cells.js';
import { decodeTilePage } from '../../functions/domain/tiles.js';
import { createTileSource } from '../../src/places/tiles/createTileSource.js';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createGuestClient } from '../support/clients.js';

const tileSource = createTileSource(createGuestClient().firestore);

function createRequests(points, cells) {
  return points
    .map(getCellGeohash)
    .map((geohash) => ({ geohash, updatedAt: cells?.get(geohash)?.updatedAt ?? 0 }));
}

async function writePages(point, pages) {
  const geohash = getCellGeohash(point);
  const batch = getDatabase().batch();
  pages.forEach((fields, pageIndex) => {
    const page = {
      geohash,
      pageIndex,
      pageCount: pages.length,
      updatedAt: 1,
      data: `page ${pageIndex}`,
      ...fields,
    };
    batch.set(getDatabase().doc(`placeTiles/${geohash}_${pageIndex}`), page);
  });
  await batch.commit();
}

test('a guest reads the places of a cell', async () => {
  const [place] = await seedPlaces([createPlace({ lat: -31.1, lon: 141.1 })]);

  const cells = await tileSource.fetchChangedCells(createRequests([place]));

  expect(cells.get(getCellGeohash(place)).pages.flatMap(decodeTilePage)).toEqual([place]);
});

test('revalidation returns only the cells that changed', async () => {
  const points = [141.2, 141.3].map((lon) => ({ lat: -31.1, lon }));
  await seedPlaces(points.map(createPlace));
  const cells = await tileSource.fetchChangedCells(createRequests(points));
  await seedPlaces([createPlace(points[1])]);

  const changedCells = await tileSource.fetchChangedCells(createRequests(points, cells));

  expect([...changedCells.keys()]).toEqual([getCellGeohash(points[1])]);
});

test.each([
  ['a first load', 141.4, 0],
  ['a revalidation', 141.5, 1],
])('%s reads a cell with more pages than one query returns', async (_, lon, updatedAt) => {
  const point = { lat: -31.1, lon };
  await writePages(point, Array(120).fill({ updatedAt: 2 }));

  const cells = await tileSource.fetchChangedCells([{ geohash: getCellGeohash(point), updatedAt }]);

  expect(cells.get(getCellGeohash(point)).pages).toEqual(
    Array.from({ length: 120 }, (__, index) => `page ${index}`),
  );
});

test('pages of two versions are not accepted as a cell', async () => {
  const point = { lat: -31.1, lon: 141.6 };
  await writePages(point, [{ updatedAt: 1 }, { updatedAt: 2 }]);

  await expect(tileSource.fetchChangedCells(createRequests([point]))).rejects.toThrow(
    'changed while its pages were read',
  );
});
