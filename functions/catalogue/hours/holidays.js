import { createBoundedCache } from '../../domain/createBoundedCache.js';
import { DATED_DAY_COUNT } from '../../domain/schedule.js';
import { getProcessDate, parseHours } from './evaluation.js';

// These patterns match opening_hours' canonical form, where only a rule separator has a space
// after its comma.
const RULE_START = /(?=; |, | \|\| )/;
const LEADING_SEPARATOR = /^(; |, | \|\| )/;
const HOLIDAY_IN_LIST = /,PH( [+-]\d+ days?)?|PH( [+-]\d+ days?)?,/g;

const holidaySets = createBoundedCache(500);

function computeHolidays(countryCode, firstDayNumber) {
  try {
    const hours = parseHours('PH', { countryCode });
    const holidays = new Set();
    // The day before the range counts, because its overnight hours reach into the range.
    for (let offset = -1; offset < DATED_DAY_COUNT; offset += 1) {
      const dayNumber = firstDayNumber + offset;
      if (hours.getState(getProcessDate(dayNumber, 12))) holidays.add(dayNumber);
    }
    return holidays;
  } catch {
    return null;
  }
}

/** Returns the Set of day numbers that are national holidays, or null without a holiday table. */
export function getHolidays(countryCode, firstDayNumber) {
  if (!countryCode) return null;
  return holidaySets.getOrCompute(`${countryCode} ${firstDayNumber}`, () =>
    computeHolidays(countryCode, firstDayNumber),
  );
}

/** Returns canonicalValue as it applies to a day that is not a public holiday. */
export function removeHolidayRules(canonicalValue) {
  return canonicalValue
    .replace(HOLIDAY_IN_LIST, '')
    .split(RULE_START)
    .filter((rule) => !rule.includes('PH'))
    .join('')
    .replace(LEADING_SEPARATOR, '');
}
