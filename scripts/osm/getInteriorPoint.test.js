import { getInteriorPoint } from './getInteriorPoint.js';

function createSquare(west, south, size) {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function getPolygonPoint(...polygons) {
  return getInteriorPoint({ type: 'MultiPolygon', coordinates: polygons });
}

test('a square gives its centre', () => {
  expect(getPolygonPoint([createSquare(10, 20, 2)])).toEqual({ lat: 21, lon: 11 });
});

test('the point avoids a courtyard', () => {
  expect(getPolygonPoint([createSquare(0, 0, 10), createSquare(1, 2, 6)])).toEqual({
    lat: 5,
    lon: 8.5,
  });
});

test('the point lies in the largest of several polygons', () => {
  expect(getPolygonPoint([createSquare(0, 0, 1)], [createSquare(4, 4, 2)])).toEqual({
    lat: 5,
    lon: 5,
  });
});

test('a polygon without area has no point', () => {
  expect(getPolygonPoint([createSquare(1, 1, 0)])).toBeNull();
});
