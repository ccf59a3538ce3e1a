import { createPlace } from '../../test/support/createPlace.js';
import { getEditableFields } from './suggestionFields.js';

test('a place offers the fields of the facilities that it hosts', () => {
  const cafe = createPlace({ category: 'cafe', categories: ['cafe', 'toilet'] });

  expect(getEditableFields(cafe)).toContain('changingTable');
});

test('a field of another category is editable only once it has a value', () => {
  const atm = { category: 'atm', categories: ['atm'] };

  expect(getEditableFields(createPlace(atm))).not.toContain('hotWater');
  expect(getEditableFields(createPlace({ ...atm, hotWater: 'no' }))).toContain('hotWater');
});

test('a toilet is not asked whether it has a toilet', () => {
  const toilet = createPlace({ category: 'toilet', categories: ['toilet'], hasToilet: true });

  expect(getEditableFields(toilet)).not.toContain('hasToilet');
});
