import { z } from 'zod';
import { CATEGORIES } from './categories.js';
import { getFacility, UNKNOWN_FACILITY } from './place.js';

export const CONDITIONS = [
  'open_now',
  'free',
  'wheelchair',
  'toilet',
  'public',
  'changing_table',
  'dump_station',
];

/** A place must be in one of `categories` (any, when it is empty) and meet all `conditions`. */
export const filtersSchema = z.object({
  categories: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length),
  conditions: z.array(z.enum(CONDITIONS)).max(CONDITIONS.length),
});

export const EMPTY_FILTERS = { categories: [], conditions: [] };

/** The fields of a place that `matchTraits` reads. */
export const FILTER_FIELDS = [
  'category',
  'categories',
  'access',
  'fee',
  'wheelchair',
  'facilities',
  'hasToilet',
  'changingTable',
  'hasDumpStation',
];

// Three-valued logic: `Math.min` of verdicts is their conjunction.
export const VERDICT = { mismatch: 0, unknown: 1, match: 2 };

function getVerdict(value, acceptedValues) {
  if (value == null || value === 'unknown') return VERDICT.unknown;
  return acceptedValues.includes(value) ? VERDICT.match : VERDICT.mismatch;
}

function testToilet(place, _facility, conditions) {
  const toilet = getFacility(place, 'toilet');
  const existence = getVerdict(toilet ? true : place.hasToilet, [true]);
  if (!conditions.includes('wheelchair')) return existence;
  // An accessible entrance is of no use when the toilet behind it is not accessible.
  return Math.min(existence, getVerdict((toilet ?? UNKNOWN_FACILITY).wheelchair, ['yes']));
}

const TRAIT_TESTS = {
  // It depends on the time, so `matchOpenStatus` decides it.
  open_now: () => VERDICT.match,
  free: (_place, facility) => getVerdict(facility.fee, ['no']),
  wheelchair: (_place, facility) => getVerdict(facility.wheelchair, ['yes']),
  public: (_place, facility) => getVerdict(facility.access, ['public']),
  toilet: testToilet,
  changing_table: (place) => getVerdict(place.changingTable, ['yes', 'limited']),
  dump_station: (place) => getVerdict(place.hasDumpStation, [true]),
};

function testFacility(place, category, conditions) {
  if (conditions.length === 0) return VERDICT.match;
  const facility = getFacility(place, category);
  return conditions.reduce(
    (verdict, condition) => Math.min(verdict, TRAIT_TESTS[condition](place, facility, conditions)),
    VERDICT.match,
  );
}

/**
 * Tests `place` against everything in `filters` except `open_now`. Returns `{ verdict, category }`
 * for the facility that fits best; `category` is null when the place offers none of the chosen.
 */
export function matchTraits(place, { categories, conditions }) {
  let best = { verdict: VERDICT.mismatch, category: null };
  place.categories.forEach((category) => {
    if (categories.length > 0 && !categories.includes(category)) return;
    const verdict = testFacility(place, category, conditions);
    if (verdict > best.verdict) best = { verdict, category };
  });
  return best;
}

/** Returns the verdict of `open_now` for a `status` from `getOpenState`. */
export function matchOpenStatus(status) {
  return getVerdict(status, ['open']);
}
