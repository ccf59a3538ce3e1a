import fc from 'fast-check';
import { getCellGeohash, getCircleBounds, listCellsInBounds } from './cells.js';
import { getDistanceMeters } from './geometry.js';

test('the cell under the centre is listed first', () => {
  const center = { lat: 52.52, lon: 13.405 };

  const [firstCell] = listCellsInBounds(getCircleBounds(center, 10_000), center);

  expect(firstCell).toBe(getCellGeohash(center));
});

test.each([
  ['the antimeridian', { south: -16.85, west: 179.95, north: -16.75, east: 180.05 }, 179.98],
  ['longitude 0', { south: -16.85, west: -0.05, north: -16.75, east: 0.05 }, 0.02],
])('bounds across %s list the cells on both sides', (_, bounds, lon) => {
  const cells = listCellsInBounds(bounds, { lat: -16.8, lon });

  expect(cells).toContain(getCellGeohash({ lat: -16.8, lon }));
  expect(cells).toContain(getCellGeohash({ lat: -16.8, lon: -lon }));
  expect(cells.length).toBeLessThanOrEqual(16);
});

test('the cells of a circle hold every point in it', () => {
  const createDegreesArbitrary = (limit) =>
    fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
  const lons = fc.oneof(createDegreesArbitrary(180), fc.constantFrom(-180, 0, 179.99));

  fc.assert(
    fc.property(
      createDegreesArbitrary(80),
      lons,
      createDegreesArbitrary(0.1),
      createDegreesArbitrary(0.1),
      (lat, lon, latDelta, lonDelta) => {
        const center = { lat, lon };
        const point = { lat: lat + latDelta, lon: lon + lonDelta };
        const bounds = getCircleBounds(center, getDistanceMeters(center, point) + 0.01);

        expect(listCellsInBounds(bounds, center)).toContain(getCellGeohash(point));
      },
    ),
  );
});
