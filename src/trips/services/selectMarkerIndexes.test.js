import { MAX_MARKER_COUNT, selectMarkerIndexes } from './selectMarkerIndexes.js';

// At this zoom 0.01° of longitude is 29 points wide.
const VIEW = { camera: { lat: 0, lon: 0, zoom: 12 }, width: 390, height: 300 };

function createPoints(longitudes) {
  return longitudes.map((lon) => ({ lat: 0, lon }));
}

test('stops that are apart all get a marker', () => {
  expect(selectMarkerIndexes(createPoints([0, 0.01, 0.02]), VIEW)).toEqual([0, 1, 2]);
});

test('the end of the route hides an overlapping stop', () => {
  expect(selectMarkerIndexes(createPoints([0, 0.02, 0.021]), VIEW)).toEqual([0, 2]);
});

test('the selected stop hides an overlapping start', () => {
  const points = createPoints([0, 0.001, 0.02]);

  expect(selectMarkerIndexes(points, { ...VIEW, selectedIndex: 1 })).toEqual([1, 2]);
});

test('a stop far out of view gets no marker', () => {
  expect(selectMarkerIndexes(createPoints([0, 5]), VIEW)).toEqual([0]);
});

test('a stop just across the antimeridian is in view', () => {
  const camera = { ...VIEW.camera, lon: 179.99 };

  expect(selectMarkerIndexes(createPoints([179.99, -179.99]), { ...VIEW, camera })).toEqual([0, 1]);
});

test('the marker count is capped', () => {
  const points = Array.from({ length: 500 }, (_item, index) => ({
    lat: Math.floor(index / 25) * 0.01 - 0.1,
    lon: (index % 25) * 0.01 - 0.12,
  }));

  expect(selectMarkerIndexes(points, VIEW)).toHaveLength(MAX_MARKER_COUNT);
});
