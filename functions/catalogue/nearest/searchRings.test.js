import fc from 'fast-check';
import { getDistanceMeters, normalizeLongitude } from '../../domain/geometry.js';
import { getGeohash } from '../geohashRanges.js';
import { searchRings } from './searchRings.js';

const MAX_PLACE_COUNT = 5;

/** Runs `searchRings` over `places` in memory, and counts reads as Firestore bills them. */
async function searchPlaces(places, origin, maxReadCount = 5000) {
  const documents = places
    .map((place) => ({ ...place, geohash: getGeohash(place) }))
    .sort((a, b) => (a.geohash < b.geohash ? -1 : 1));
  let readCount = 0;

  async function readPage({ range, cursor = 0, limit }) {
    const page = documents
      .filter(({ geohash }) => geohash >= range.start && geohash < range.end)
      .slice(cursor, cursor + limit);
    readCount += Math.max(1, page.length);
    return { places: page, cursor: cursor + page.length };
  }

  const isMatch = (place) => place.isMatch;
  const limits = { maxPlaceCount: MAX_PLACE_COUNT, maxReadCount };
  return { ...(await searchRings({ origin, isMatch, readPage, ...limits })), readCount };
}

function offsetPoint(origin, latOffset, lonOffset) {
  const lat = origin.lat + latOffset;
  const lon = origin.lon + lonOffset;
  if (Math.abs(lat) <= 90) return { lat, lon: normalizeLongitude(lon) };
  return { lat: Math.sign(lat) * 180 - lat, lon: normalizeLongitude(lon + 180) };
}

// `fc.double` favours values near zero; integers spread evenly.
const generateNumber = (limit) => fc.integer({ min: -1e6, max: 1e6 }).map((n) => (n / 1e6) * limit);

const originArbitrary = fc.record({
  lat: fc.oneof(generateNumber(90), fc.constantFrom(0, 45, 89.5, 89.999, 90, -89.7, -90)),
  lon: fc.oneof(generateNumber(180), fc.constantFrom(0, 179.999, 180, -180, -179.99)),
});

const scenarioArbitrary = fc
  .record({
    origin: originArbitrary,
    spreadDegrees: fc.constantFrom(0.003, 0.03, 0.3, 1.2),
    offsets: fc.array(fc.tuple(generateNumber(1), generateNumber(1), fc.boolean()), {
      maxLength: 120,
      size: 'max',
    }),
  })
  .map(({ origin, spreadDegrees, offsets }) => {
    const lonSpread = Math.min(180, spreadDegrees / Math.cos((origin.lat * Math.PI) / 180));
    const places = offsets.map(([latFactor, lonFactor, isMatch], id) => ({
      id,
      isMatch,
      ...offsetPoint(origin, latFactor * spreadDegrees, lonFactor * lonSpread),
    }));
    return { origin, places };
  });

function listIds(places) {
  return places.map(({ id }) => id).sort((a, b) => a - b);
}

test('the result is every match within its radius, nearest first, under any read cap', () =>
  fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      fc.constantFrom(20, 60, 150, 5000),
      async ({ origin, places }, maxReadCount) => {
        const result = await searchPlaces(places, origin, maxReadCount);

        // A cap that does not cover the first ring leaves nothing to compare.
        fc.pre(result.radiusMeters > 0);
        const expectedPlaces = places.filter(
          (place) => place.isMatch && getDistanceMeters(origin, place) <= result.radiusMeters,
        );
        const distances = result.places.map((place) => getDistanceMeters(origin, place));
        expect(listIds(result.places)).toEqual(listIds(expectedPlaces));
        expect(distances).toEqual([...distances].sort((a, b) => a - b));
        expect(result.readCount).toBeLessThanOrEqual(maxReadCount);
      },
    ),
    { numRuns: 1000 },
  ));

test('below the read cap it stops only at the place count or at 100 km', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ origin, places }) => {
      const result = await searchPlaces(places, origin);

      expect(result.places.length >= MAX_PLACE_COUNT || result.radiusMeters === 100_000).toBe(true);
    }),
    { numRuns: 300 },
  ));

test('places far beyond enough near ones are not read', async () => {
  const origin = { lat: 48.1, lon: 11.5 };
  const createPlaces = (count, lat) =>
    Array.from({ length: count }, (_, id) => ({ id, isMatch: true, lat, lon: 11.5 + id * 1e-5 }));

  const result = await searchPlaces([...createPlaces(5, 48.1), ...createPlaces(500, 48.2)], origin);

  expect(result.readCount).toBeLessThan(25);
});

test('the read cap reduces the radius to the last complete ring', async () => {
  const places = Array.from({ length: 500 }, (_, id) => ({
    id,
    isMatch: false,
    lat: 48.3,
    lon: 11.5,
  }));

  const result = await searchPlaces(places, { lat: 48.1, lon: 11.5 }, 300);

  expect(result).toMatchObject({ places: [], radiusMeters: 10_000 });
});
