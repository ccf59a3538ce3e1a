import { createBoundedCache } from '../../../functions/domain/createBoundedCache.js';
import { matchOpenStatus, matchTraits, VERDICT } from '../../../functions/domain/filters.js';
import { getOpenStatus } from '../../../functions/domain/openState.js';

/**
 * A place that passed the filters, and the `category` of the facility that did.
 * It has the `entry` of a tile, or the complete `place`.
 *
 * @typedef {{lat: number, lon: number, category: string, entry?: object, place?: object}} Match
 */

// Loops over places use forEach: without a JIT compiler, for...of costs several times as much.

const RESULTS_PER_CELL = 8;
const memosByEntries = new WeakMap();

function getMemo(entries) {
  if (!memosByEntries.has(entries))
    memosByEntries.set(entries, { results: createBoundedCache(RESULTS_PER_CELL) });
  return memosByEntries.get(entries);
}

function indexByCategory(entries) {
  const entriesByCategory = {};
  entries.forEach((entry) => {
    const { categories } = entry.traits;
    for (let index = 0; index < categories.length; index += 1)
      (entriesByCategory[categories[index]] ??= []).push(entry);
  });
  return entriesByCategory;
}

/** Matches without a test of each place, for the common cases of no filter or one chip. */
function matchCategory(entries, category) {
  const memo = getMemo(entries);
  const candidates = category
    ? ((memo.entriesByCategory ??= indexByCategory(entries))[category] ?? [])
    : entries;
  const matches = candidates.map((entry) => ({
    lat: entry.lat,
    lon: entry.lon,
    category: category ?? entry.traits.categories[0],
    entry,
  }));
  return { matches, unknownEntries: [] };
}

function matchEntries(entries, filters, instant) {
  const needsOpenStatus = filters.conditions.includes('open_now');
  const conditions = filters.conditions.filter((condition) => condition !== 'open_now');
  const traitFilters = { ...filters, conditions };
  const traitResults = new Map();
  const hoursVerdicts = new Map();
  const matches = [];
  const unknownEntries = [];

  function getHoursVerdict(hours) {
    let verdict = hoursVerdicts.get(hours);
    if (verdict === undefined) {
      verdict = matchOpenStatus(getOpenStatus(hours, instant));
      hoursVerdicts.set(hours, verdict);
    }
    return verdict;
  }

  entries.forEach((entry) => {
    let result = traitResults.get(entry.traits);
    if (!result) {
      result = matchTraits(entry.traits, traitFilters);
      traitResults.set(entry.traits, result);
    }
    if (result.verdict === VERDICT.mismatch) return;
    const verdict = needsOpenStatus
      ? Math.min(result.verdict, getHoursVerdict(entry.hours))
      : result.verdict;
    if (verdict === VERDICT.match)
      matches.push({ lat: entry.lat, lon: entry.lon, category: result.category, entry });
    else if (verdict === VERDICT.unknown) unknownEntries.push(entry);
  });
  return { matches, unknownEntries };
}

/**
 * Returns a function from a `Cell` to `{ matches, unknownEntries }`, both ordered by latitude.
 * `unknownEntries` are hidden only for lack of data. A cell remembers its last few results.
 */
export function createCellMatcher(filters, nowMs) {
  const { categories, conditions } = filters;
  const cacheKey = JSON.stringify([filters, conditions.includes('open_now') && nowMs]);
  const instant = new Date(nowMs);
  return function matchCell({ entries }) {
    const memo = getMemo(entries);
    // Clearing the filters is the largest result and the most frequent, so it is always kept.
    if (categories.length + conditions.length === 0)
      return (memo.unfiltered ??= matchCategory(entries));
    return memo.results.getOrCompute(cacheKey, () =>
      categories.length === 1 && conditions.length === 0
        ? matchCategory(entries, categories[0])
        : matchEntries(entries, filters, instant),
    );
  };
}
