import fc from 'fast-check';
import { getDistanceMeters, normalizeLongitude } from '../../../functions/domain/geometry.js';
import { createPlace } from '../../../test/support/createPlace.js';
import { createTestIndex } from '../../../test/support/createTestIndex.js';
import { getMatchPlace } from './createPlaceIndex.js';
import { findNearestInIndex, findNearestInResponse } from './findNearest.js';

const FILTERS = { categories: ['toilet'], conditions: [] };
const ORIGINS = fc.constantFrom(
  { lat: 47.6, lon: 9.9 },
  { lat: -16.8, lon: 179.99 },
  { lat: 0, lon: 0 },
  { lat: 69.6, lon: 18.9 },
);
const OFFSETS = fc.record({
  north: fc.integer({ min: -1000, max: 1000 }),
  east: fc.integer({ min: -1000, max: 1000 }),
});
const SPOTS = fc.array(fc.tuple(OFFSETS, fc.constantFrom('toilet', 'water')), {
  maxLength: 80,
  size: 'max',
});

// Offsets are in 1e-4 degrees, so that tiles keep the coordinates exactly.
function movePoint({ lat, lon }, { north, east }) {
  const roundDegrees = (degrees) => Math.round(degrees * 1e4) / 1e4;
  return {
    lat: roundDegrees(lat + north / 1e4),
    lon: roundDegrees(normalizeLongitude(lon + east / 1e4)),
  };
}

function createPlaces(origin, spots) {
  return spots.map(([offset, category]) => createPlace({ ...movePoint(origin, offset), category }));
}

function listToiletsWithin(places, origin, radiusMeters) {
  return places.filter(
    (place) => place.category === 'toilet' && getDistanceMeters(origin, place) <= radiusMeters,
  );
}

function expectTrueNearest({ matches, radiusMeters }, places, origin) {
  const listDistances = (points) =>
    points.map((point) => Math.round(getDistanceMeters(origin, point)));
  const expectedDistances = listDistances(listToiletsWithin(places, origin, radiusMeters)).sort(
    (a, b) => a - b,
  );
  expect(listDistances(matches.map(getMatchPlace))).toEqual(expectedDistances.slice(0, 20));
}

test('loaded cells give the true nearest within the stated radius', () => {
  fc.assert(
    fc.property(
      ORIGINS,
      SPOTS,
      fc.integer({ min: 1, max: 12_000 }),
      (origin, spots, loadedRadiusMeters) => {
        const places = createPlaces(origin, spots);
        const placeIndex = createTestIndex(places, {
          center: origin,
          loadedRadiusMeters,
          filters: FILTERS,
        });

        expectTrueNearest(findNearestInIndex(placeIndex, origin), places, origin);
      },
    ),
  );
});

test('the radius reaches as far as the loaded cells', () => {
  const origin = { lat: 47.6, lon: 9.9 };
  const placeIndex = createTestIndex([], { center: origin, loadedRadiusMeters: 5000 });

  expect(findNearestInIndex(placeIndex, origin).radiusMeters).toBeGreaterThanOrEqual(5000);
});

test('a server response stays true after the origin has moved', () => {
  fc.assert(
    fc.property(ORIGINS, SPOTS, OFFSETS, (requestOrigin, spots, move) => {
      const places = createPlaces(requestOrigin, spots);
      const response = {
        origin: requestOrigin,
        radiusMeters: 9000,
        places: listToiletsWithin(places, requestOrigin, 9000),
      };
      const origin = movePoint(requestOrigin, { north: move.north / 4, east: move.east / 4 });

      expectTrueNearest(
        findNearestInResponse(response, { origin, filters: FILTERS }),
        places,
        origin,
      );
    }),
  );
});
