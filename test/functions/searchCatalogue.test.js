import { Query } from 'firebase-admin/firestore';
import { handleRequest } from '../../functions/catalogue/search/searchCatalogue.js';
import { MAX_QUERY_LENGTH } from '../../functions/domain/searchText.js';
import { createPlace, importOsmNodes, seedLocalities, seedPlaces } from '../support/catalogue.js';
import { createGuestClient } from '../support/clients.js';

const ORIGIN = { lat: -22, lon: 131 };
const DISTANT_POINT = { lat: -22, lon: 141 };

const guest = createGuestClient();

async function searchCatalogue(query, options) {
  const { results } = await guest.callFunction('searchCatalogue', {
    query,
    origin: ORIGIN,
    ...options,
  });
  return results;
}

async function searchNames(query, options) {
  return (await searchCatalogue(query, options)).map((result) => (result.place ?? result).name);
}

function createNamedPlace(name, overrides) {
  return createPlace({ name, ...ORIGIN, ...overrides });
}

describe('matching', () => {
  beforeAll(async () => {
    await seedLocalities([
      ...['Łódź', 'Tromsø', 'Đà Nẵng'].map((name) => ({ name, ...DISTANT_POINT })),
      { name: 'München', localizedNames: { en: 'Munich', it: 'Monaco di Baviera' }, ...ORIGIN },
    ]);
    await seedPlaces(
      ['Lange Straße', '上野公園トイレ', 'Gasthof Zwiebelturm am Kreisverkehr', 'ห้องน้ำสวนลุมพินี'].map(
        (name) => createNamedPlace(name),
      ),
    );
  });

  test.each([
    ['lodz', 'Łódź'],
    ['TROMSO', 'Tromsø'],
    ['strasse', 'Lange Straße'],
    ['da nang', 'Đà Nẵng'],
    ['danang', 'Đà Nẵng'],
    ['muenchen', 'München'],
    ['monaco di bav', 'München'],
    ['公園', '上野公園トイレ'],
    ['野公園といれ', '上野公園トイレ'],
    ['ลุมพินี', 'ห้องน้ำสวนลุมพินี'],
    ['zwieb', 'Gasthof Zwiebelturm am Kreisverkehr'],
    ['gasthof zwiebelturm am kreis', 'Gasthof Zwiebelturm am Kreisverkehr'],
    ['kreisverkehr gasthof', 'Gasthof Zwiebelturm am Kreisverkehr'],
  ])('%s finds %s', async (query, expectedName) => {
    expect(await searchNames(query)).toContain(expectedName);
  });

  test.each(['gasthof zwiebelturm am bahnhof', 'qqxzzq', 'z', '?!', ''])(
    '%j has no matches',
    async (query) => {
      expect(await searchCatalogue(query)).toEqual([]);
    },
  );

  test('a locality carries its name in the requested language and in English only', async () => {
    const [result] = await searchCatalogue('munich', { language: 'de' });

    expect(result).toMatchObject({ type: 'locality', kind: 'town', ...ORIGIN });
    expect(result.localizedNames).toEqual({ en: 'Munich' });
  });

  test('an imported place is found by its brand and alternate name, with its address', async () => {
    const tags = {
      amenity: 'fuel',
      brand: 'Quoxol',
      alt_name: 'Wendehammer',
      'addr:street': 'Ring',
    };
    await importOsmNodes([{ id: 7_200_001, ...ORIGIN, tags }]);

    const resultLists = [await searchCatalogue('quoxol'), await searchCatalogue('wendeham')];

    const expectedResult = { type: 'place', address: 'Ring', place: { brand: 'Quoxol' } };
    expect(resultLists).toMatchObject([[expectedResult], [expectedResult]]);
    expect(resultLists[0][0].place).not.toHaveProperty('searchKeys');
  });
});

describe('ranking', () => {
  test('a whole name comes before a prefix, and that before a later word', async () => {
    await seedPlaces(
      ['Old Brindlewood', 'Brindlewood', 'Brindle'].map((name) => createNamedPlace(name)),
    );

    expect(await searchNames('brindle')).toEqual(['Brindle', 'Brindlewood', 'Old Brindlewood']);
  });

  test('a distant city comes before a near café of its name', async () => {
    await seedLocalities([{ name: 'Varnopolis', population: 2_000_000, ...DISTANT_POINT }]);
    await seedPlaces([createNamedPlace('Varnopolis', { lat: ORIGIN.lat + 0.01 })]);

    expect(await searchCatalogue('varnopolis')).toMatchObject([
      { type: 'locality' },
      { type: 'place' },
    ]);
  });

  test('without an origin the larger of two towns comes first', async () => {
    const [, larger] = await seedLocalities([
      { name: 'Twinford', population: 2000, ...ORIGIN },
      { name: 'Twinford', population: 90_000, ...DISTANT_POINT },
    ]);

    expect((await searchCatalogue('twinford', { origin: null }))[0].id).toBe(larger.id);
  });

  test('a village is found by its whole name among many larger towns that start with it', async () => {
    const towns = Array.from({ length: 30 }, (_, index) => ({
      name: `Xuberg ${index}`,
      ...DISTANT_POINT,
    }));
    await seedLocalities([...towns, { name: 'Xu', population: 500, ...DISTANT_POINT }]);

    expect(await searchNames('xu', { origin: null })).toContain('Xu');
  });
});

describe('a chain with hundreds of branches', () => {
  const createBranch = (point) => createNamedPlace('Zentomart', point);
  const nearestBranch = createBranch({ lat: ORIGIN.lat + 0.001 });
  const distantBranch = createBranch(DISTANT_POINT);

  beforeAll(async () => {
    const branches = Array.from({ length: 400 }, (_, index) =>
      createBranch({ lat: ORIGIN.lat - 0.03 - index * 0.0002 }),
    );
    await seedPlaces([...branches, nearestBranch, distantBranch]);
    await seedLocalities([{ name: 'Port Ulmara', ...DISTANT_POINT }]);
  });

  afterEach(() => jest.restoreAllMocks());

  test('the nearest branch comes first', async () => {
    expect((await searchCatalogue('zentomart'))[0].id).toBe(nearestBranch.id);
  });

  test("a town's name after the chain's finds the branch in that town", async () => {
    expect(await searchCatalogue('zentomart port ulmara')).toMatchObject([
      { id: distantBranch.id },
    ]);
  });

  test('a search reads at most 140 of the branches', async () => {
    const getSpy = jest.spyOn(Query.prototype, 'get');

    await handleRequest({ query: 'zentomart', origin: ORIGIN, language: 'en' });

    const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
    const documentCount = snapshots.reduce((sum, { size }) => sum + size, 0);
    expect(documentCount).toBeGreaterThan(0);
    expect(documentCount).toBeLessThanOrEqual(140);
  });
});

test('an over-long query is refused', async () => {
  await expect(searchCatalogue('a'.repeat(MAX_QUERY_LENGTH + 1))).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
