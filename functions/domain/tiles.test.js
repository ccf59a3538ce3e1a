import fc from 'fast-check';
import { PLACE_DEFAULTS } from './place.js';
import { getOsmPlaceId } from './placeId.js';
import { decodeTilePage, encodeTilePages, parseTileEntries } from './tiles.js';

function createOsmPlace(nodeId, overrides) {
  const osmId = `node/${nodeId}`;
  return {
    ...PLACE_DEFAULTS,
    id: getOsmPlaceId(osmId),
    osmId,
    lat: 52.5200066,
    lon: 13.404954,
    updatedAt: 1_772_000_000_000,
    category: 'toilet',
    categories: ['toilet'],
    timeZone: 'Europe/Berlin',
    ...overrides,
  };
}

function decodePages(pages) {
  return pages.flatMap(decodeTilePage);
}

const sortById = (places) => [...places].sort((a, b) => a.id.localeCompare(b.id));

test('a page gives back every field of a place', () => {
  const place = createOsmPlace(1, {
    name: '上野 "Station"',
    localizedNames: { en: 'Ueno Station' },
    category: 'fuel',
    categories: ['fuel', 'toilet'],
    facilities: { toilet: { access: 'key', fee: 'yes', feeAmount: '1 EUR', wheelchair: 'no' } },
    hasToilet: true,
    hasDumpStation: false,
    payment: ['cash', 'cards'],
    sockets: [{ type: 'type2', count: 2 }],
    openingHours: '24/7',
    schedule: [0, 10080],
  });

  expect(decodePages(encodeTilePages([place]))).toStrictEqual([place]);
});

test('a suggested place keeps its own id', () => {
  const place = createOsmPlace(1, { id: 'suggested-id', osmId: null, source: 'community' });

  expect(decodePages(encodeTilePages([place]))).toStrictEqual([place]);
});

test('any mix of coordinates, times and time zones survives encoding', () => {
  const createCoordinateArbitrary = (limit) =>
    fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
  const overrides = fc.record({
    lat: createCoordinateArbitrary(90),
    lon: createCoordinateArbitrary(180),
    updatedAt: fc.integer({ min: 0, max: 4e12 }),
    name: fc.option(fc.string({ minLength: 1, unit: 'grapheme' })),
    timeZone: fc.constantFrom('Europe/Berlin', 'Europe/Zurich', null),
  });

  fc.assert(
    fc.property(fc.array(overrides), (overrideList) => {
      const places = overrideList.map((fields, index) => createOsmPlace(index, fields));

      expect(sortById(decodePages(encodeTilePages(places)))).toEqual(sortById(places));
    }),
  );
});

test('pages do not depend on the order of the places', () => {
  const places = [1, 2, 3].map((nodeId) => createOsmPlace(nodeId, { name: `Place ${nodeId}` }));

  expect(encodeTilePages([...places].reverse())).toEqual(encodeTilePages(places));
});

test('a dense cell is split into pages below the document size limit', () => {
  const places = Array.from({ length: 5000 }, (_, index) =>
    createOsmPlace(index, { name: `${'公園'.repeat(100)}${index}` }),
  );

  const pages = encodeTilePages(places);

  expect(Math.max(...pages.map((page) => Buffer.byteLength(page)))).toBeLessThan(500_000);
  expect(pages.flatMap(parseTileEntries)).toHaveLength(5000);
});

test('a cell without places has one empty page', () => {
  expect(encodeTilePages([]).map(decodeTilePage)).toEqual([[]]);
});

test('a page of another format version is rejected', () => {
  expect(() => parseTileEntries('{"formatVersion":2}')).toThrow('formatVersion must be 1, got 2');
});
