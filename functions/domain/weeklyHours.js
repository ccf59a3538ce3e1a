// The subset of OpenStreetMap's opening_hours syntax that the day-and-time editor reads and writes.
import anyAscii from 'any-ascii';

/**
 * @typedef {object} WeeklyHours
 * @property {{days: number[], opensAt: string, closesAt: string}[]} periods Day 0 is Monday and
 *   times are `HH:MM`. A period whose `closesAt` precedes `opensAt` ends on the next day.
 * @property {boolean} isClosedOnHolidays
 */

export const ALWAYS_OPEN = '24/7';
export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const DAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const DAY = `(?:${DAY_CODES.join('|')})`;
const SELECTOR = `(?:PH|${DAY}(?:-${DAY})?)`;
const TIME_RANGE = '(?:[01]\\d|2[0-3]):[0-5]\\d-(?:(?:[01]\\d|2[0-3]):[0-5]\\d|24:00)';
const RULE_PATTERN = new RegExp(
  `^(?:(${SELECTOR}(?:,${SELECTOR})*) )?(off|closed|${TIME_RANGE}(?:,${TIME_RANGE})*)$`,
);
const ADDITIONAL_RULE_SEPARATOR = /(?<=\d),(?=[A-Z])/;

/** Returns `HH:MM` for typed text such as `8`, `830`, `8.30` or `24:00`, in any script, or null. */
export function parseTimeOfDay(text) {
  const match = /^(\d{1,2}?)(?:[:.,]?([0-5]\d))?$/.exec(anyAscii(text).trim());
  if (!match) return null;
  const time = `${match[1].padStart(2, '0')}:${match[2] ?? '00'}`;
  return time <= '24:00' ? time : null;
}

/** Returns the `[firstDay, lastDay]` of each run of consecutive days in the ascending `days`. */
export function getDayRuns(days) {
  return days
    .filter((day) => !days.includes(day - 1))
    .map((firstDay) => [firstDay, days.find((day) => day >= firstDay && !days.includes(day + 1))]);
}

function expandDaySelector(selector) {
  const [firstDay, lastDay = firstDay] = selector.split('-').map((code) => DAY_CODES.indexOf(code));
  const dayCount = ((lastDay - firstDay + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstDay + offset) % 7);
}

function parseRule(text, isAdditional) {
  const match = RULE_PATTERN.exec(text);
  if (!match) return null;
  const selectors = (match[1] ?? 'Mo-Su').split(',');
  const ranges = ['off', 'closed'].includes(match[2]) ? [] : match[2].split(',');
  const hasHolidays = selectors.includes('PH');
  if (hasHolidays && ranges.length > 0) return null;
  const days = selectors.filter((selector) => selector !== 'PH').flatMap(expandDaySelector);
  return { days, ranges, hasHolidays, isAdditional };
}

/** Returns `[key, days]` for each distinct key that `getKeys(day)` yields during the week. */
function groupDays(getKeys) {
  const keys = [...new Set(WEEKDAY_INDEXES.flatMap(getKeys))];
  return keys.map((key) => [key, WEEKDAY_INDEXES.filter((day) => getKeys(day).includes(key))]);
}

/** Returns the `WeeklyHours` of an opening_hours value, or null when it has other rules too. */
export function parseWeeklyHours(openingHours) {
  const rules = openingHours
    .replace(/, +/g, ',')
    .split(';')
    .filter((group) => group.trim())
    .flatMap((group) =>
      group
        .trim()
        .split(ADDITIONAL_RULE_SEPARATOR)
        .map((text, index) => parseRule(text, index > 0)),
    );
  if (rules.includes(null)) return null;

  const rangesByDay = WEEKDAY_INDEXES.map(() => []);
  for (const { days, ranges, isAdditional } of rules) {
    for (const day of days) {
      rangesByDay[day] = isAdditional ? [...rangesByDay[day], ...ranges] : ranges;
    }
  }
  const periods = groupDays((day) => rangesByDay[day]).map(([range, days]) => {
    const [opensAt, closesAt] = range.split('-');
    return { days, opensAt, closesAt };
  });
  if (periods.length === 0) return null;
  return { periods, isClosedOnHolidays: rules.some((rule) => rule.hasHolidays) };
}

function formatDaySelectors(days) {
  return getDayRuns(days)
    .map((run) => [...new Set(run)].map((day) => DAY_CODES[day]).join('-'))
    .join(',');
}

/** Returns the opening_hours value of a `WeeklyHours`. */
export function serializeWeeklyHours({ periods, isClosedOnHolidays }) {
  function getDayRanges(day) {
    const ranges = periods
      .filter(({ days }) => days.includes(day))
      .map(({ opensAt, closesAt }) => `${opensAt}-${closesAt}`);
    return ranges.length > 0 ? [[...new Set(ranges)].sort().join(',')] : [];
  }

  const rules = groupDays(getDayRanges).map(
    ([ranges, days]) => `${formatDaySelectors(days)} ${ranges}`,
  );
  // A rule after ";" replaces its days, including the hours that the previous night runs into them.
  const hasOvernightPeriod = periods.some(({ opensAt, closesAt }) => closesAt <= opensAt);
  const weekdayRules = rules.join(hasOvernightPeriod ? ', ' : '; ');
  return isClosedOnHolidays ? `${weekdayRules}; PH off` : weekdayRules;
}
