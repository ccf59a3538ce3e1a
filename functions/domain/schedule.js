// The stored form of a place's opening hours: one string, described in docs/opening-hours.md.
//
//   0000012|c480o1200c,c540o960c,c|2|20819|0=2,84=2,87-88=2
//   week   |day patterns          |holidays|first day|exceptions|seasonal
//
// A day pattern covers one local calendar day with segments { status, endMinute }.
import { createBoundedCache } from './createBoundedCache.js';
import { getWeekdayIndex, MINUTES_PER_DAY } from './localTime.js';

/** The days that exceptions cover: 400 after any day of the month in which they start. */
export const DATED_DAY_COUNT = 432;

const STATUS_BY_LETTER = { o: 'open', c: 'closed', u: 'unknown' };
const UNKNOWN_DAY = [{ status: 'unknown', endMinute: MINUTES_PER_DAY }];
const HOLIDAYS_MAY_DIFFER = '?';
const SEASONAL = 's';

const decodedSchedules = createBoundedCache(20_000);
const decodedDayPatterns = createBoundedCache(20_000);
const decodedExceptions = createBoundedCache(20_000);

export function encodeDayPattern(segments) {
  return segments
    .map(({ status, endMinute }) => status[0] + (endMinute < MINUTES_PER_DAY ? endMinute : ''))
    .join('');
}

function parseDayPattern(text) {
  return text.match(/\D\d*/g).map((segmentText) => ({
    status: STATUS_BY_LETTER[segmentText[0]],
    endMinute: Number(segmentText.slice(1)) || MINUTES_PER_DAY,
  }));
}

/**
 * Returns the schedule string. Every pattern is a result of encodeDayPattern.
 * weekPatterns: seven patterns from Monday. holidayPattern: set when all holidays share one.
 * firstDayNumber: set when the hours depend on the date.
 * exceptions: ordered { firstOffset, lastOffset, pattern }, in days from firstDayNumber.
 */
export function encodeSchedule({
  weekPatterns,
  holidayPattern,
  mayDifferOnHolidays,
  firstDayNumber,
  exceptions = [],
  isSeasonal,
}) {
  const patterns = [...new Set([...weekPatterns, ...exceptions.map(({ pattern }) => pattern)])];
  const encodeException = ({ firstOffset, lastOffset, pattern }) => {
    const range = firstOffset === lastOffset ? firstOffset : `${firstOffset}-${lastOffset}`;
    return `${range}=${patterns.indexOf(pattern)}`;
  };
  const holidayField = holidayPattern ? patterns.indexOf(holidayPattern) : '';
  const fields = [
    weekPatterns.map((pattern) => patterns.indexOf(pattern)).join(''),
    patterns.join(','),
    mayDifferOnHolidays ? HOLIDAYS_MAY_DIFFER : holidayField,
    firstDayNumber,
    exceptions.map(encodeException).join(','),
    isSeasonal ? SEASONAL : '',
  ];
  return fields.join('|').replace(/\|+$/, '');
}

function parseExceptions(text) {
  return text.split(',').map((exceptionText) => {
    const [range, patternIndex] = exceptionText.split('=');
    const [firstOffset, lastOffset = firstOffset] = range.split('-').map(Number);
    return { firstOffset, lastOffset, patternIndex };
  });
}

// The open-now filter decodes thousands of schedules at once and needs one day of each. So day
// patterns are parsed on demand, and they and the exception lists are shared between schedules.
function parseSchedule(text) {
  const [week, patternList, holidays, firstDay, exceptionList, seasonal] = text.split('|');
  return {
    week,
    patterns: patternList.split(','),
    holidays,
    mayDifferOnHolidays: holidays === HOLIDAYS_MAY_DIFFER,
    firstDayNumber: firstDay ? Number(firstDay) : null,
    exceptions: exceptionList ? decodedExceptions.getOrCompute(exceptionList, parseExceptions) : [],
    isSeasonal: seasonal === SEASONAL,
  };
}

/** Returns the decoded schedule, which is shared between callers and must not be modified. */
export function decodeSchedule(text) {
  return decodedSchedules.getOrCompute(text, parseSchedule);
}

function decodeDayPattern(text) {
  return decodedDayPatterns.getOrCompute(text, parseDayPattern);
}

/** Returns the segments of one day. A day outside a dated schedule's range is unknown. */
export function getDaySegments({ week, patterns, firstDayNumber, exceptions }, dayNumber) {
  if (firstDayNumber !== null) {
    const offset = dayNumber - firstDayNumber;
    if (offset < 0 || offset >= DATED_DAY_COUNT) return UNKNOWN_DAY;
    const exception = exceptions.find(({ lastOffset }) => lastOffset >= offset);
    if (exception?.firstOffset <= offset) return decodeDayPattern(patterns[exception.patternIndex]);
  }
  return decodeDayPattern(patterns[week[getWeekdayIndex(dayNumber)]]);
}

/** Returns the segments that all public holidays share, or null. */
export function getHolidaySegments({ patterns, holidays }) {
  return patterns[holidays] ? decodeDayPattern(patterns[holidays]) : null;
}
