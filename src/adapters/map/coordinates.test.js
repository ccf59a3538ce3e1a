import { toCamera } from './coordinates.js';

const ZOOM_12_SPAN = (360 * 390) / (256 * 2 ** 12);

test('the zoom follows from the longitude span and the width', () => {
  const region = { latitude: 52.5, longitude: 13.4, longitudeDelta: ZOOM_12_SPAN };

  expect(toCamera(region, 390)).toEqual({ lat: 52.5, lon: 13.4, zoom: 12 });
});

test('a negative span, as Android reports across the antimeridian, gives the same zoom', () => {
  const region = { latitude: -16.8, longitude: 179.99, longitudeDelta: ZOOM_12_SPAN - 360 };

  expect(toCamera(region, 390).zoom).toBe(12);
});

test('a centre beyond 180 degrees, as iOS reports, is normalized', () => {
  const region = { latitude: -16.8, longitude: 180.02, longitudeDelta: ZOOM_12_SPAN };

  expect(toCamera(region, 390).lon).toBeCloseTo(-179.98);
});
