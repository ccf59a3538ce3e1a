import { getCellGeohash } from '../../../functions/domain/cells.js';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { createPlace } from '../../../test/support/createPlace.js';
import { createTestRepository } from '../../../test/support/createTestRepository.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const TOWNS = [10, 11, 12, 13].map((lon) => ({ lat: 47.6, lon }));

function createTownPlaces(towns, placeCount, fields) {
  return towns.flatMap((town) =>
    Array.from({ length: placeCount }, () => createPlace({ ...town, ...fields })),
  );
}

async function viewTowns({ repository }, towns) {
  for (const town of towns) await repository.loadCells([getCellGeohash(town)]);
}

async function listCachedTowns(device) {
  await device.restart();
  const results = await Promise.all(TOWNS.map((town) => device.repository.findPlacesNear(town)));
  return TOWNS.filter((_, index) => results[index].length > 0);
}

/** Returns storage that fails as Android's does, above 6 MB in total or 2 MB in one value. */
function createAndroidStorage() {
  const storage = createMemoryStorage();
  async function multiSet(entries) {
    const values = new Map([...(await storage.multiGet(await storage.getAllKeys())), ...entries]);
    const sizes = [...values.values()].map((value) => Buffer.byteLength(value));
    if (sizes.reduce((a, b) => a + b) > 6e6) throw new Error('database or disk is full');
    if (Math.max(...sizes) > 2e6) throw new Error('Row too big to fit into CursorWindow');
    await storage.multiSet(entries);
  }
  return { ...storage, multiSet, setItem: (key, value) => multiSet([[key, value]]) };
}

afterEach(() => jest.restoreAllMocks());

describe('cache', () => {
  test('a cell expires after seven days', async () => {
    const device = createTestRepository(createTownPlaces(TOWNS, 1));
    await viewTowns(device, [TOWNS[0]]);
    device.advanceTime(1);
    await viewTowns(device, [TOWNS[1]]);
    device.advanceTime(WEEK_MS - 1);

    expect(await listCachedTowns(device)).toEqual([TOWNS[1]]);
  });

  test('above 20,000 places the least recently viewed cell is evicted whole', async () => {
    const device = createTestRepository(createTownPlaces(TOWNS, 6000));

    await viewTowns(device, [TOWNS[0], TOWNS[1], TOWNS[2], TOWNS[0], TOWNS[3]]);

    expect(await listCachedTowns(device)).toEqual([TOWNS[0], TOWNS[2], TOWNS[3]]);
    expect((await device.repository.getCacheSize()).placeCount).toBe(18_000);
  });

  test('20,000 large places leave room for an edit within Android’s limits', async () => {
    const storage = createAndroidStorage();
    const device = createTestRepository(
      createTownPlaces(TOWNS, 5000, { name: '公園'.repeat(35) }),
      { storage },
    );

    await viewTowns(device, TOWNS);

    expect(await listCachedTowns(device)).toContain(TOWNS[3]);
    await expect(storage.setItem('edit', 'x'.repeat(1.9e6))).resolves.toBeUndefined();
  });

  test.each([
    ['page', (key) => key.includes(':page:')],
    ['index', (key) => key.endsWith(':index')],
  ])('a corrupt %s is dropped and fetched again', async (_, isCorruptKey) => {
    const device = createTestRepository(createTownPlaces(TOWNS, 1));
    await viewTowns(device, [TOWNS[0]]);
    await device.restart();
    await device.storage.setItem((await device.storage.getAllKeys()).find(isCorruptKey), '{"ro');

    await viewTowns(device, [TOWNS[0]]);

    expect(device.tileSource.queries).toHaveLength(1);
    expect(await listCachedTowns(device)).toEqual([TOWNS[0]]);
  });

  test('places still load when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const device = createTestRepository(createTownPlaces(TOWNS, 1));
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));

    await viewTowns(device, [TOWNS[0]]);

    expect(device.listLoadedEntries()).toHaveLength(1);
    expect(await device.repository.getCacheSize()).toEqual({ placeCount: 0, byteCount: 0 });
  });

  test('clearing removes every page and nothing else', async () => {
    const device = createTestRepository(createTownPlaces(TOWNS, 1));
    await device.storage.setItem('edit', 'kept');
    await viewTowns(device, TOWNS);

    await device.repository.clearCache();

    expect((await device.storage.getAllKeys()).sort()).toEqual(['edit', 'placeCache:index']);
    expect(device.listLoadedEntries()).toEqual([]);
  });
});

describe('saving for offline', () => {
  test('reports progress and the expiry', async () => {
    const { repository, clock } = createTestRepository(createTownPlaces(TOWNS, 1));
    const onProgress = jest.fn();

    const result = await repository.saveForOffline(TOWNS, { onProgress });

    expect(result).toEqual({ status: 'saved', expiresAt: clock.getTimeMs() + WEEK_MS });
    expect(await repository.getOfflineExpiry(TOWNS)).toBe(result.expiresAt);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('a saved cell is evicted last', async () => {
    const device = createTestRepository(createTownPlaces(TOWNS, 6000));
    await device.repository.saveForOffline([TOWNS[0]]);

    await viewTowns(device, TOWNS.slice(1));

    expect(await listCachedTowns(device)).toEqual([TOWNS[0], TOWNS[2], TOWNS[3]]);
  });

  test('an area that does not fit keeps its first points', async () => {
    const device = createTestRepository(createTownPlaces(TOWNS, 6000));

    expect((await device.repository.saveForOffline(TOWNS)).status).toBe('tooLarge');
    expect(await listCachedTowns(device)).toEqual(TOWNS.slice(0, 3));
  });
});

describe('lookup', () => {
  const ORIGIN = { lat: -16.8, lon: 179.995 };
  const ACROSS_ANTIMERIDIAN = createPlace({ lat: -16.8, lon: -179.999 });
  const PLACES = [
    createPlace({ ...ORIGIN, category: 'water' }),
    createPlace({ lat: -16.81, lon: 179.995 }),
    ACROSS_ANTIMERIDIAN,
  ];

  test('finds the nearest place of a category, also across the antimeridian', async () => {
    const { repository } = createTestRepository(PLACES);
    await repository.loadAround([ORIGIN]);

    expect(await repository.findPlacesNear(ORIGIN, { category: 'toilet' })).toEqual([
      { place: ACROSS_ANTIMERIDIAN, distanceMeters: expect.closeTo(639, 0) },
    ]);
  });

  test('finds no stored place in a cell that has changed on the server', async () => {
    const { repository } = createTestRepository(PLACES);
    await repository.loadAround([ORIGIN]);

    await repository.invalidateCell(ORIGIN);

    expect(await repository.findStoredPlace(PLACES[0].id, ORIGIN)).toBeNull();
  });

  test('finds a stored place by id', async () => {
    const { repository } = createTestRepository(PLACES);
    await repository.loadAround([ORIGIN]);

    expect(await repository.findStoredPlace(PLACES[0].id, ORIGIN)).toEqual(PLACES[0]);
  });
});
