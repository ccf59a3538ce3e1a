import fc from 'fast-check';
import {
  getCameraForPoints,
  getPointAtOffset,
  getViewBounds,
  isPointInBounds,
} from './viewport.js';

const SIZE = { width: 390, height: 600 };

test('the view at zoom 12 spans 390 of the world’s 1,048,576 points', () => {
  const { west, east } = getViewBounds({ lat: 52.5, lon: 13.4, zoom: 12 }, SIZE);

  expect(east - west).toBeCloseTo((360 * 390) / 1_048_576, 9);
});

test('a view across the antimeridian contains points on both sides', () => {
  const bounds = getViewBounds({ lat: -16.8, lon: -180, zoom: 12 }, SIZE);

  expect(isPointInBounds({ lat: -16.8, lon: 179.98 }, bounds)).toBe(true);
  expect(isPointInBounds({ lat: -16.8, lon: -179.98 }, bounds)).toBe(true);
  expect(isPointInBounds({ lat: -16.8, lon: 0 }, bounds)).toBe(false);
});

test('an offset of half the height reaches the edge of the view', () => {
  const camera = { lat: 60, lon: 10, zoom: 14 };

  const point = getPointAtOffset(camera, { x: 0, y: SIZE.height / 2 });

  expect(point.lat).toBeCloseTo(getViewBounds(camera, SIZE).south, 9);
});

test('fitting points across the antimeridian takes the short way', () => {
  const points = [179.98, -179.98].map((lon) => ({ lat: -16.8, lon }));

  const camera = getCameraForPoints(points, SIZE);

  expect(Math.abs(camera.lon)).toBeCloseTo(180);
  expect(camera.zoom).toBeGreaterThan(13);
});

test('fitting one point stops at the maximum zoom', () => {
  expect(getCameraForPoints([{ lat: 1, lon: 2 }], SIZE, { maxZoom: 14 }).zoom).toBe(14);
});

test('a fitted camera shows every point', () => {
  const createDegreesArbitrary = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const points = fc.array(
    fc.record({ lat: createDegreesArbitrary(80), lon: createDegreesArbitrary(180) }),
    { minLength: 1 },
  );

  fc.assert(
    fc.property(points, (pointList) => {
      const bounds = getViewBounds(getCameraForPoints(pointList, SIZE), SIZE);

      expect(pointList.filter((point) => !isPointInBounds(point, bounds))).toEqual([]);
    }),
  );
});
