import { getRouteShape } from './routeShape.js';

const BOX = { width: 100, height: 100, padding: 10 };

test('a route from south to north fills the box from bottom to top', () => {
  const [start, end] = getRouteShape(
    [
      { lat: 47, lon: 9 },
      { lat: 48, lon: 9 },
    ],
    BOX,
  );

  expect(start).toEqual({ x: 50, y: expect.closeTo(90) });
  expect(end).toEqual({ x: 50, y: expect.closeTo(10) });
});

test('a route that crosses the antimeridian eastwards runs from left to right', () => {
  const [start, end] = getRouteShape(
    [
      { lat: -16.8, lon: 179.9 },
      { lat: -16.8, lon: -179.9 },
    ],
    BOX,
  );

  expect([start.x, end.x]).toEqual([expect.closeTo(10), expect.closeTo(90)]);
});

test('a single point lies in the centre, also at a pole', () => {
  expect(getRouteShape([{ lat: 90, lon: 0 }], BOX)).toEqual([{ x: 50, y: 50 }]);
});

test('a route without points has no shape', () => {
  expect(getRouteShape([], BOX)).toEqual([]);
});
