import { createI18n } from '../../i18n/createI18n.js';
import { createCategoryMatcher } from './matchCategories.js';

const matchCategories = createCategoryMatcher(createI18n('en').t);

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

test.each(['Toiletten', 'restroom'])('%j offers toilets in the German app', (query) => {
  expect(createCategoryMatcher(createI18n('de').t)(query)).toEqual(['toilet']);
});
