import { createPlace } from '../../test/support/createPlace.js';
import { createTextContext } from '../../test/support/createTextContext.js';
import { getPlaceTitle } from './placeTitle.js';

const context = createTextContext();

test.each([
  ['its name', { name: 'Market Hall toilets' }, undefined, 'Market Hall toilets'],
  [
    "its name in the user's language",
    { name: '上野公園', localizedNames: { en: 'Ueno Park' } },
    undefined,
    'Ueno Park',
  ],
  ['its brand', { category: 'fuel', brand: 'Alpoil', operator: 'Huber' }, undefined, 'Alpoil'],
  ['the operator of an ATM', { category: 'atm', operator: 'Town Bank' }, undefined, 'Town Bank'],
  ['its kind, not the contractor', { operator: 'Street Furniture Ltd' }, undefined, 'Toilet'],
  ['its subtype', { category: 'emergency', subtype: 'defibrillator' }, undefined, 'Defibrillator'],
  [
    'its host',
    { category: 'cafe', name: 'Linde', categories: ['cafe', 'toilet'] },
    'toilet',
    'Toilet in Linde',
  ],
  [
    'an unlisted host',
    { category: 'other', name: 'City Library', categories: ['toilet'] },
    undefined,
    'Toilet in City Library',
  ],
  [
    'the kind of an unnamed host',
    { category: 'fuel', categories: ['fuel', 'toilet'] },
    'toilet',
    'Toilet in Fuel station',
  ],
  [
    'its own name under a category it lacks',
    { category: 'cafe', name: 'Linde' },
    'toilet',
    'Linde',
  ],
  [
    'the spring that is the water',
    { category: 'spring', name: 'Kaltbrunn', categories: ['spring', 'water'] },
    'water',
    'Kaltbrunn',
  ],
])('a place is titled by %s', (_, overrides, category, expectedTitle) => {
  expect(getPlaceTitle(createPlace(overrides), category, context)).toBe(expectedTitle);
});
