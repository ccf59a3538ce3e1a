import { matchTraits, VERDICT } from './filters.js';
import { PLACE_DEFAULTS, UNKNOWN_FACILITY } from './place.js';

function createCafe(cafeFields, toiletFields) {
  return {
    ...PLACE_DEFAULTS,
    category: 'cafe',
    categories: toiletFields ? ['cafe', 'toilet'] : ['cafe'],
    facilities: toiletFields ? { toilet: { ...UNKNOWN_FACILITY, ...toiletFields } } : {},
    ...cafeFields,
  };
}

function getVerdict(place, categories, conditions) {
  return matchTraits(place, { categories, conditions }).verdict;
}

test('without filters a place matches as its own kind', () => {
  const match = matchTraits(createCafe({}, {}), { categories: [], conditions: [] });

  expect(match).toEqual({ verdict: VERDICT.match, category: 'cafe' });
});

test('a host matches as the chosen facility', () => {
  const match = matchTraits(createCafe({}, {}), { categories: ['toilet'], conditions: [] });

  expect(match).toEqual({ verdict: VERDICT.match, category: 'toilet' });
});

test('a place in none of the chosen categories is a mismatch, whatever is unknown', () => {
  expect(getVerdict(createCafe(), ['water'], ['free'])).toBe(VERDICT.mismatch);
});

test.each([
  ['wheelchair', { wheelchair: 'yes' }, { wheelchair: 'no' }],
  ['free', { fee: 'no' }, { fee: 'yes' }],
  ['public', { access: 'public' }, { access: 'customers' }],
])('%s tests the toilet and not its host', (condition, accepted, rejected) => {
  expect(getVerdict(createCafe(accepted, rejected), ['toilet'], [condition])).toBe(
    VERDICT.mismatch,
  );
  expect(getVerdict(createCafe(rejected, accepted), ['toilet'], [condition])).toBe(VERDICT.match);
});

test.each(['free', 'wheelchair', 'public', 'toilet', 'changing_table', 'dump_station'])(
  'missing data for %s is unknown',
  (condition) => {
    expect(getVerdict(createCafe(), [], [condition])).toBe(VERDICT.unknown);
  },
);

test('one failed condition outweighs an unknown one', () => {
  expect(getVerdict(createCafe({ fee: 'yes' }), [], ['free', 'wheelchair'])).toBe(VERDICT.mismatch);
});

test('limited wheelchair access is not accessible', () => {
  expect(getVerdict(createCafe({ wheelchair: 'limited' }), [], ['wheelchair'])).toBe(
    VERDICT.mismatch,
  );
});

test('wheelchair with has toilet also requires an accessible toilet', () => {
  const cafe = createCafe({ wheelchair: 'yes' }, { wheelchair: 'no' });

  expect(getVerdict(cafe, ['cafe'], ['toilet', 'wheelchair'])).toBe(VERDICT.mismatch);
});

test.each([
  ['toilet', { hasToilet: true }, { hasToilet: false }],
  ['changing_table', { changingTable: 'limited' }, { changingTable: 'no' }],
  ['dump_station', { hasDumpStation: true }, { hasDumpStation: false }],
])('%s separates places with it from places without', (condition, accepted, rejected) => {
  expect(getVerdict(createCafe(accepted), [], [condition])).toBe(VERDICT.match);
  expect(getVerdict(createCafe(rejected), [], [condition])).toBe(VERDICT.mismatch);
});
