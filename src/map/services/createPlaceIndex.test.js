import { compileSchedule } from '../../../functions/catalogue/hours/compileSchedule.js';
import { getCircleBounds } from '../../../functions/domain/cells.js';
import { EMPTY_FILTERS } from '../../../functions/domain/filters.js';
import { createPlace } from '../../../test/support/createPlace.js';
import { createTestIndex } from '../../../test/support/createTestIndex.js';

const CENTER = { lat: 47.6, lon: 9.9 };
const BOUNDS = getCircleBounds(CENTER, 1000);
const TUESDAY_NOON_MS = Date.parse('2027-01-12T12:00:00+01:00');

function countPlaces(places, filters, nowMs) {
  const options = { center: CENTER, filters: { ...EMPTY_FILTERS, ...filters }, nowMs };
  return createTestIndex(places, options).countPlaces(BOUNDS);
}

function createPlaceWithHours(openingHours) {
  const place = createPlace({ openingHours, timeZone: 'Europe/Berlin' });
  return { ...place, schedule: compileSchedule(place, TUESDAY_NOON_MS) };
}

test('only places inside the bounds are counted', () => {
  const places = [createPlace(), createPlace({ lat: 47.62 }), createPlace({ lon: 9.92 })];

  expect(countPlaces(places).matchCount).toBe(1);
});

test('a place hidden only for unknown data is counted apart', () => {
  const places = ['no', 'yes', 'unknown', 'unknown'].map((fee) => createPlace({ fee }));

  expect(countPlaces(places, { conditions: ['free'] })).toMatchObject({
    matchCount: 1,
    unknownCount: 2,
  });
});

test('open now leaves out closed places and counts unknown hours apart', () => {
  const places = ['08:00-18:00', '19:00-23:00', null].map(createPlaceWithHours);

  expect(countPlaces(places, { conditions: ['open_now'] }, TUESDAY_NOON_MS)).toMatchObject({
    matchCount: 1,
    unknownCount: 1,
  });
});

test('a place that offers two of the chosen categories counts once', () => {
  const place = createPlace({ category: 'fuel', categories: ['fuel', 'toilet'] });

  expect(countPlaces([place], { categories: ['toilet', 'fuel'] }).matchCount).toBe(1);
});

test('no match differs from no places', () => {
  const filters = { categories: ['water'] };

  expect(countPlaces([createPlace()], filters)).toMatchObject({ matchCount: 0, hasPlaces: true });
  expect(countPlaces([], filters)).toMatchObject({ matchCount: 0, hasPlaces: false });
});
