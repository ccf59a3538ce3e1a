import fc from 'fast-check';
import { CATEGORIES } from '../../../functions/domain/categories.js';
import { createPlace } from '../../../test/support/createPlace.js';
import { createTestIndex } from '../../../test/support/createTestIndex.js';
import {
  getPointAtOffset,
  getViewBounds,
  getWorldSize,
  isPointInBounds,
  projectLat,
  projectLon,
} from '../viewport.js';
import { createPinGrid, MIN_PIN_DISTANCE } from './createPinGrid.js';
import { getMatchPlace } from './createPlaceIndex.js';

const CAMERA = { lat: 52.52, lon: 13.4, zoom: 14 };
const PHONE = { width: 390, height: 760 };
const TABLET = { width: 1366, height: 1024 };

// Rounded as tiles round, so that a place on the edge of a view is on the same side in both.
function createPlaceAtOffset(offset, category) {
  const { lat, lon } = getPointAtOffset(CAMERA, offset);
  return createPlace({ lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)), category });
}

const OFFSET = fc.noBias(fc.integer({ min: -700, max: 700 }));
const CITY = fc
  .sample(fc.tuple(OFFSET, OFFSET, fc.constantFrom(...CATEGORIES)), { numRuns: 2000, seed: 1 })
  .map(([x, y, category]) => createPlaceAtOffset({ x, y }, category));
const CITY_GRID = createPinGrid(createTestIndex(CITY, { center: CAMERA }));
const CAMERAS = fc
  .record({ x: OFFSET, y: OFFSET, zoom: fc.double({ min: 12, max: 17, noNaN: true }) })
  .map(({ zoom, ...offset }) => ({ ...getPointAtOffset(CAMERA, offset), zoom }));

function getPins(places, camera = CAMERA) {
  return createPinGrid(createTestIndex(places, { center: camera })).getPins(camera, PHONE);
}

function getMinDistance(pins, zoom) {
  const spots = pins.map(({ match }) => [projectLon(match.lon), projectLat(match.lat)]);
  const distances = spots.flatMap(([x, y], index) =>
    spots.slice(0, index).map((other) => Math.hypot(x - other[0], y - other[1])),
  );
  return Math.min(...distances) * getWorldSize(zoom);
}

test.each([PHONE, TABLET])('a view of $width × $height has at most 118 pins', (size) => {
  fc.assert(fc.property(CAMERAS, (camera) => CITY_GRID.getPins(camera, size).length <= 118));
});

test('pins do not overlap', () => {
  fc.assert(
    fc.property(
      CAMERAS,
      (camera) =>
        getMinDistance(CITY_GRID.getPins(camera, PHONE), camera.zoom) >= MIN_PIN_DISTANCE - 0.01,
    ),
  );
});

test('every place in view belongs to exactly one pin', () => {
  fc.assert(
    fc.property(CAMERAS, (camera) => {
      const isInView = (point) => isPointInBounds(point, getViewBounds(camera, PHONE));
      const pinnedPlaces = CITY_GRID.getPins(camera, PHONE)
        .flatMap((pin) => pin.matchGroups.flat())
        .map(getMatchPlace);

      const listIds = (places) =>
        places
          .filter(isInView)
          .map(({ id }) => id)
          .sort();
      expect(listIds(pinnedPlaces)).toEqual(listIds(CITY));
    }),
    { numRuns: 25 },
  );
});

test('a pan keeps the keys and counts of the pins in the middle', () => {
  const middle = getViewBounds(CAMERA, { width: 120, height: 400 });
  const describePins = (camera) =>
    CITY_GRID.getPins(camera, PHONE)
      .filter((pin) => isPointInBounds(pin.match, middle))
      .map(({ key, count }) => [key, count]);

  const pannedPins = describePins({ ...CAMERA, ...getPointAtOffset(CAMERA, { x: 40, y: 60 }) });

  expect(pannedPins.length).toBeGreaterThan(3);
  expect(pannedPins).toEqual(describePins(CAMERA));
});

test('a rare category is never hidden under parking', () => {
  const offsets = fc.record({
    x: fc.integer({ min: -60, max: 60 }),
    y: fc.integer({ min: -60, max: 60 }),
  });

  fc.assert(
    fc.property(fc.array(offsets, { maxLength: 30 }), offsets, (parkingOffsets, showerOffset) => {
      const parking = parkingOffsets.map((offset) => createPlaceAtOffset(offset, 'parking'));
      const shower = createPlaceAtOffset(showerOffset, 'shower');

      expect(getPins([...parking, shower]).map((pin) => pin.match.category)).toContain('shower');
    }),
    { numRuns: 25 },
  );
});

test('a mixed cluster has a count and a second category', () => {
  const places = ['cafe', 'cafe', 'water'].map((category) =>
    createPlace({ lat: CAMERA.lat, lon: CAMERA.lon, category }),
  );

  expect(getPins(places)).toMatchObject([
    { match: { category: 'water' }, secondCategory: 'cafe', count: 3 },
  ]);
});

test.each([
  ['the antimeridian, from the west', 179.999, 179.98],
  ['the antimeridian, from the east', -180, 179.98],
  ['longitude 0', 0, 0.02],
])('pins show on both sides of %s', (_, cameraLon, placeLon) => {
  const places = [placeLon, -placeLon].map((lon) => createPlace({ lat: -16.8, lon }));

  const pins = getPins(places, { lat: -16.8, lon: cameraLon, zoom: 12 });

  expect(pins.map((pin) => pin.match.lon).sort()).toEqual([-placeLon, placeLon]);
});
