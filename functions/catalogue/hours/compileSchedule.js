import { iso1A2Code } from '@rapideditor/country-coder';
import { createBoundedCache } from '../../domain/createBoundedCache.js';
import { DAYS_PER_WEEK, getWeekdayIndex, MS_PER_DAY } from '../../domain/localTime.js';
import { DATED_DAY_COUNT, encodeDayPattern, encodeSchedule } from '../../domain/schedule.js';
import { evaluateDay, parseHours, runInUtc } from './evaluation.js';
import { getHolidays, removeHolidayRules } from './holidays.js';
import { summarizeDays } from './summarizeDays.js';
import { createSunDayEvaluator, hasSunEvents } from './sunEvents.js';
import { compileWithTimeRanks } from './timeRanks.js';

// Any country with a holiday table, for parses whose result does not depend on the holidays.
const NEUTRAL_LOCATION = { countryCode: 'de' };
// Monday 2024-01-08. No time zone changes its offset in that week.
const REFERENCE_MONDAY = 19_730;
// A month, year, week number, nth weekday, day offset or movable feast.
const DATE_SELECTOR =
  /Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|\d{4}|week|\[|days?\b|easter/;
// Places in one cell share their sun times, which differ by about a minute across it.
const SUN_CELLS_PER_DEGREE = 10;
const MAX_CACHE_ENTRY_COUNT = 20_000;

const analyses = createBoundedCache(MAX_CACHE_ENTRY_COUNT);
const datedSchedules = createBoundedCache(MAX_CACHE_ENTRY_COUNT);

/** Returns the result of compileValue, or null when opening_hours rejects the value by throwing. */
function compileOrNull(compileValue) {
  try {
    return runInUtc(compileValue);
  } catch {
    return null;
  }
}

/**
 * Returns computePatterns(value). opening_hours treats any time without a rule as closed, but a
 * value that only lists closures says nothing about other times, so those become unknown.
 */
function computeStatedPatterns(value, computePatterns) {
  const patterns = computePatterns(value);
  const isAlwaysClosed = patterns.every((pattern) => pattern === 'c');
  return isAlwaysClosed ? computePatterns(`24/7 unknown; ${value}`) : patterns;
}

function evaluateWeek(hours) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
    encodeDayPattern(evaluateDay(hours, REFERENCE_MONDAY + weekdayIndex)),
  );
}

/** Returns { schedule } when every week is the same, and otherwise { canonicalValue }. */
function analyzeValue(value) {
  const hours = parseHours(value, NEUTRAL_LOCATION);
  if (!hours.isWeekStable()) {
    // A comment's presence affects the state, but its words could be mistaken for selectors.
    return { canonicalValue: hours.prettifyValue().replace(/"[^"]*"/g, '"comment"') };
  }
  const weekPatterns = computeStatedPatterns(value, (text) =>
    evaluateWeek(text === value ? hours : parseHours(text, NEUTRAL_LOCATION)),
  );
  return { schedule: encodeSchedule({ weekPatterns }) };
}

function isSeasonal(canonicalValue) {
  return DATE_SELECTOR.test(canonicalValue) || hasSunEvents(canonicalValue);
}

/** Returns false when every time range of canonicalValue ends on the day on which it starts. */
function mayCrossMidnight(canonicalValue) {
  const ranges = [...canonicalValue.matchAll(/(\d\d:\d\d)-(\d\d:\d\d)/g)];
  return (
    canonicalValue.includes('+') || ranges.some(([, start, end]) => end <= start || end > '24:00')
  );
}

/** Returns a function from a day number to its encoded pattern. */
function createPatternEvaluator(canonicalValue, location, holidays) {
  if (hasSunEvents(canonicalValue)) {
    const evaluateSunDay = createSunDayEvaluator(canonicalValue, location);
    return (dayNumber) => encodeDayPattern(evaluateSunDay(dayNumber));
  }
  const hours = parseHours(canonicalValue, location);
  const evaluatePattern = (dayNumber) => encodeDayPattern(evaluateDay(hours, dayNumber));
  if (isSeasonal(canonicalValue)) return evaluatePattern;

  // With only weekdays and holidays, 14 kinds of day stand for the whole range, or about 20 when
  // the previous day's hours can reach into a day.
  const dependsOnPreviousDay = mayCrossMidnight(canonicalValue);
  const patternsByDayKind = [];
  return (dayNumber) => {
    const followsHoliday = dependsOnPreviousDay && holidays.has(dayNumber - 1);
    const holidayKind = Number(holidays.has(dayNumber)) + 2 * Number(followsHoliday);
    const dayKind = holidayKind * DAYS_PER_WEEK + getWeekdayIndex(dayNumber);
    patternsByDayKind[dayKind] ??= evaluatePattern(dayNumber);
    return patternsByDayKind[dayKind];
  };
}

function compileDatedSchedule(canonicalValue, location, firstDayNumber) {
  const usesHolidays = canonicalValue.includes('PH');
  const holidays = usesHolidays ? getHolidays(location.countryCode, firstDayNumber) : new Set();
  const mayDifferOnHolidays = holidays === null;
  const value = mayDifferOnHolidays ? removeHolidayRules(canonicalValue) : canonicalValue;
  if (mayDifferOnHolidays && !isSeasonal(value)) {
    const weekPatterns = computeStatedPatterns(value, (text) =>
      evaluateWeek(parseHours(text, NEUTRAL_LOCATION)),
    );
    return encodeSchedule({ weekPatterns, mayDifferOnHolidays });
  }

  const dayPatterns = computeStatedPatterns(value, (text) => {
    const evaluatePattern = createPatternEvaluator(text, location, holidays);
    return Array.from({ length: DATED_DAY_COUNT }, (_, offset) =>
      evaluatePattern(firstDayNumber + offset),
    );
  });
  const holidayPatterns = new Set(
    dayPatterns.filter((_, offset) => holidays?.has(firstDayNumber + offset)),
  );
  return encodeSchedule({
    ...summarizeDays(dayPatterns, firstDayNumber),
    holidayPattern: holidayPatterns.size === 1 ? [...holidayPatterns][0] : null,
    mayDifferOnHolidays,
    firstDayNumber,
    isSeasonal: isSeasonal(value),
  });
}

/** Returns only the parts of the location that canonicalValue depends on, to share results. */
function getRelevantLocation(canonicalValue, { lat, lon, timeZone }) {
  const countryCode = canonicalValue.includes('PH') ? (iso1A2Code([lon, lat]) ?? '') : '';
  if (!hasSunEvents(canonicalValue)) return { countryCode };
  const roundToCell = (degrees) =>
    Math.round(degrees * SUN_CELLS_PER_DEGREE) / SUN_CELLS_PER_DEGREE;
  return { countryCode, lat: roundToCell(lat), lon: roundToCell(lon), timeZone };
}

/** Returns the first of the month, so that imports within one month give identical schedules. */
function getFirstDayNumber(compiledAtMs) {
  // West of Greenwich it can still be the previous day.
  const date = new Date(compiledAtMs - MS_PER_DAY);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth()) / MS_PER_DAY;
}

function getCachedSchedule(value, placeLocation, compiledAtMs) {
  const analysis = analyses.getOrCompute(value, () => compileOrNull(() => analyzeValue(value)));
  if (!analysis) return null;
  if (analysis.schedule) return analysis.schedule;

  const { canonicalValue } = analysis;
  const location = getRelevantLocation(canonicalValue, placeLocation);
  const firstDayNumber = getFirstDayNumber(compiledAtMs);
  return datedSchedules.getOrCompute(
    JSON.stringify([canonicalValue, location, firstDayNumber]),
    () => compileOrNull(() => compileDatedSchedule(canonicalValue, location, firstDayNumber)),
  );
}

/**
 * Returns the schedule string for getOpenState, or null when openingHours is missing or cannot be
 * evaluated. Dated exceptions cover at least 400 days from compiledAtMs.
 */
export function compileSchedule({ openingHours, lat, lon, timeZone }, compiledAtMs = Date.now()) {
  // Leading separators make opening_hours' check for an empty value backtrack exponentially.
  const value = openingHours?.replace(/^[\s;]+/, '');
  // School holidays are regional, and a place's region is not known.
  if (!value || /\bSH\b/.test(value)) return null;

  return compileWithTimeRanks(value, (text) =>
    getCachedSchedule(text, { lat, lon, timeZone }, compiledAtMs),
  );
}
