import { getBearingDegrees, getDistanceMeters, normalizeLongitude } from './geometry.js';

test('distance is measured across the antimeridian', () => {
  const distanceMeters = getDistanceMeters(
    { lat: -16.8, lon: 179.98 },
    { lat: -16.8, lon: -179.98 },
  );

  expect(distanceMeters / 1000).toBeCloseTo(4.3, 1);
});

test('the bearing of a point due west is 270 degrees', () => {
  expect(getBearingDegrees({ lat: 0, lon: 10 }, { lat: 0, lon: 9 })).toBeCloseTo(270);
});

test.each([
  [181, -179],
  [-181, 179],
  [180, -180],
  [13.405, 13.405],
])('longitude %d normalizes to %d', (lon, expected) => {
  expect(normalizeLongitude(lon)).toBe(expected);
});
