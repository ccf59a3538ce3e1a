import { createTextContext } from '../../../test/support/createTextContext.js';
import { createCategoryMatcher } from './matchCategories.js';

const matchCategories = createCategoryMatcher(createTextContext());

test.each([
  ['toilet', ['toilet']],
  ['TOI', ['toilet']],
  ['wc', ['toilet']],
  ['cafe', ['cafe']],
  ['wi-fi', ['wifi']],
  ['gas station', ['fuel']],
  ['camp', ['campsite', 'caravan_site']],
  ['free toilets near me', ['toilet']],
  ['Waterloo', []],
  ['t', []],
])('%j offers %j', (query, expectedCategories) => {
  expect(matchCategories(query)).toEqual(expectedCategories);
});
