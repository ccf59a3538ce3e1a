import { UNKNOWN_FACILITY } from '../../functions/domain/place.js';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createGuestClient } from '../support/clients.js';

const DEGREES_PER_KM = 1 / 111.2;

const guest = createGuestClient();
let origin = { lat: -30, lon: 118 };

beforeEach(() => {
  origin = { ...origin, lon: origin.lon + 3 };
});

function createPlaceAtDistance(distanceKm, overrides) {
  return createPlace({ ...origin, lat: origin.lat + distanceKm * DEGREES_PER_KM, ...overrides });
}

function findNearest({ categories = ['toilet'], conditions = [], ...request } = {}) {
  return guest.callFunction('findNearestPlaces', {
    origin,
    filters: { categories, conditions },
    ...request,
  });
}

test('it returns the places of the category within 100 km, nearest first', async () => {
  const [far, near] = await seedPlaces([
    createPlaceAtDistance(99, { category: 'campsite' }),
    createPlaceAtDistance(-40, { category: 'campsite' }),
    createPlaceAtDistance(101, { category: 'campsite' }),
    createPlaceAtDistance(1, { category: 'fuel' }),
  ]);

  expect(await findNearest({ categories: ['campsite'] })).toEqual({
    places: [near, far],
    radiusMeters: 100_000,
  });
});

test('with more than 20 matches the radius is the distance of the last one returned', async () => {
  const places = await seedPlaces(
    Array.from({ length: 300 }, (_, index) => createPlaceAtDistance(1.1 + index * 0.005)),
  );

  const result = await findNearest();

  expect(result.places).toEqual(places.slice(0, 20));
  expect(result.radiusMeters).toBeCloseTo(1195, -1);
});

test('conditions test the facility, not its host', async () => {
  const createHost = (fee, toiletFee) =>
    createPlaceAtDistance(2, {
      category: 'parking',
      fee,
      facilities: { toilet: { ...UNKNOWN_FACILITY, fee: toiletFee } },
    });
  const [expectedPlace] = await seedPlaces([createHost('yes', 'no'), createHost('no', 'yes')]);

  expect((await findNearest({ conditions: ['free'] })).places).toEqual([expectedPlace]);
});

test("open now uses the device's clock and excludes unknown hours", async () => {
  const [expectedPlace] = await seedPlaces([
    createPlaceAtDistance(3, { openingHours: 'Sa 08:00-18:00' }),
    createPlaceAtDistance(2, { openingHours: 'Mo-Fr 08:00-18:00' }),
    createPlaceAtDistance(1),
  ]);
  const saturdayNoonMs = Date.parse('2027-01-16T12:00:00+09:00');

  const result = await findNearest({ conditions: ['open_now'], nowMs: saturdayNoonMs });

  expect(result.places).toEqual([expectedPlace]);
});

test.each([
  ['the antimeridian', { lat: -45, lon: 179.98 }, { lat: -45, lon: -179.98 }],
  ['the South Pole', { lat: -89.9, lon: 10 }, { lat: -89.8, lon: -170 }],
])('it finds a place across %s', async (_case, from, point) => {
  const places = await seedPlaces([createPlace(point)]);

  expect((await findNearest({ origin: from })).places).toEqual(places);
});

test.each([
  ['no category', { categories: [] }],
  ['an unknown category', { categories: ['castle'] }],
  ['a latitude of 91', { origin: { lat: 91, lon: 0 } }],
])('a request with %s is refused', async (_case, request) => {
  await expect(findNearest(request)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});
