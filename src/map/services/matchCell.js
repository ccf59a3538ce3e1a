import { createBoundedCache } from '../../../functions/domain/createBoundedCache.js';
import { matchOpenStatus, matchTraits, VERDICT } from '../../../functions/domain/filters.js';
import { getOpenStatus } from '../../../functions/domain/openState.js';

/**
 * A place that passed the filters, and the `category` of the facility that did.
 * It has the `entry` of a tile, or the complete `place`.
 *
 * @typedef {{lat: number, lon: number, category: string, entry?: object, place?: object}} Match
 */

const RESULTS_PER_CELL = 4;
const resultsByEntries = new WeakMap();
const categoryIndexesByEntries = new WeakMap();

function indexByCategory(entries) {
  const entriesByCategory = {};
  for (const entry of entries) {
    for (const category of entry.traits.categories)
      (entriesByCategory[category] ??= []).push(entry);
  }
  return entriesByCategory;
}

/** Narrows `entries` for the common case of one chosen chip. */
function listCandidates(entries, categories) {
  if (categories.length !== 1) return entries;
  if (!categoryIndexesByEntries.has(entries))
    categoryIndexesByEntries.set(entries, indexByCategory(entries));
  return categoryIndexesByEntries.get(entries)[categories[0]] ?? [];
}

function matchEntries(entries, filters, instant) {
  const needsOpenStatus = filters.conditions.includes('open_now');
  const traitResults = new Map();
  const hoursVerdicts = new Map();
  const matches = [];
  const unknownEntries = [];

  function getHoursVerdict(hours) {
    if (!hoursVerdicts.has(hours))
      hoursVerdicts.set(hours, matchOpenStatus(getOpenStatus(hours, instant)));
    return hoursVerdicts.get(hours);
  }

  for (const entry of listCandidates(entries, filters.categories)) {
    let result = traitResults.get(entry.traits);
    if (!result) {
      result = matchTraits(entry.traits, filters);
      traitResults.set(entry.traits, result);
    }
    if (result.verdict === VERDICT.mismatch) continue;
    const verdict = needsOpenStatus
      ? Math.min(result.verdict, getHoursVerdict(entry.hours))
      : result.verdict;
    if (verdict === VERDICT.match)
      matches.push({ lat: entry.lat, lon: entry.lon, category: result.category, entry });
    else if (verdict === VERDICT.unknown) unknownEntries.push(entry);
  }
  return { matches, unknownEntries };
}

/**
 * Returns a function from a `Cell` to `{ matches, unknownEntries }`, both ordered by latitude.
 * `unknownEntries` are hidden only for lack of data. A cell remembers its last few results.
 */
export function createCellMatcher(filters, nowMs) {
  const cacheKey = JSON.stringify([filters, filters.conditions.includes('open_now') && nowMs]);
  const instant = new Date(nowMs);
  return function matchCell({ entries }) {
    if (!resultsByEntries.has(entries))
      resultsByEntries.set(entries, createBoundedCache(RESULTS_PER_CELL));
    return resultsByEntries
      .get(entries)
      .getOrCompute(cacheKey, () => matchEntries(entries, filters, instant));
  };
}
