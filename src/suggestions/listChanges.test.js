import { createPlace } from '../../test/support/createPlace.js';
import { listChanges } from './listChanges.js';

test('a field is compared with the current place', () => {
  expect(listChanges({ fee: 'no' }, createPlace({ fee: 'yes' }))).toMatchObject([
    { field: 'fee', currentValue: 'yes', suggestedValue: 'no', isChanged: true },
  ]);
});

test('a value that the place has gained since the suggestion is no change', () => {
  const changes = listChanges({ payment: ['cards'] }, createPlace({ payment: ['cards'] }));

  expect(changes).toMatchObject([{ isChanged: false }]);
});

test("a facility's field is compared with the facility, not with its host", () => {
  const cafe = createPlace({ category: 'cafe', categories: ['cafe'], fee: 'no' });

  expect(listChanges({ facilities: { toilet: { fee: 'no' } } }, cafe)).toMatchObject([
    { facilityCategory: 'toilet', currentValue: 'unknown', isChanged: true },
  ]);
});

test('a new place lists its category and details without its coordinates', () => {
  const changes = listChanges({ fee: 'no', category: 'toilet', lat: 1, lon: 2 }, null);

  expect(changes.map(({ field }) => field)).toEqual(['category', 'fee']);
});
