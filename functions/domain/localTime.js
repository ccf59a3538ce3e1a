// A local minute counts wall-clock minutes since 1970-01-01 00:00 in some time zone; a day number
// counts days from the same origin. A missing timeZone means the device's.
import { createBoundedCache } from './createBoundedCache.js';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;

// UTC offsets change only on a quarter of an hour.
const MS_PER_QUARTER_HOUR = 15 * MS_PER_MINUTE;
const WEEKDAY_INDEX_OF_DAY_ZERO = 3;

const offsetReaders = createBoundedCache(1000);

function createOffsetReader(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const offsets = createBoundedCache(2000);

  function computeOffsetMinutes(quarterHourIndex) {
    const instantMs = quarterHourIndex * MS_PER_QUARTER_HOUR;
    const [month, day, year, hour, minute] = formatter.format(instantMs).match(/\d+/g).map(Number);
    // Some engines write midnight as hour 24.
    return (Date.UTC(year, month - 1, day, hour % 24, minute) - instantMs) / MS_PER_MINUTE;
  }

  return (instantMs) =>
    offsets.getOrCompute(Math.floor(instantMs / MS_PER_QUARTER_HOUR), computeOffsetMinutes);
}

function createOffsetReaderOrFallback(timeZone) {
  try {
    return createOffsetReader(timeZone);
  } catch {
    // The zone is newer than the device's time zone database.
    return () => NaN;
  }
}

/** Returns the minutes by which timeZone is ahead of UTC, or NaN for an unrecognised timeZone. */
export function getUtcOffsetMinutes(instantMs, timeZone) {
  if (!timeZone) return -new Date(instantMs).getTimezoneOffset();
  return offsetReaders.getOrCompute(timeZone, createOffsetReaderOrFallback)(instantMs);
}

/** Returns NaN for an unrecognised timeZone. */
export function getLocalMinute(instantMs, timeZone) {
  return Math.floor(instantMs / MS_PER_MINUTE) + getUtcOffsetMinutes(instantMs, timeZone);
}

/** Returns the first instant after afterMs at which the wall clock reaches or skips localMinute. */
export function findInstantMs(localMinute, timeZone, afterMs) {
  const getInstantWithOffsetAt = (instantMs) =>
    (localMinute - getUtcOffsetMinutes(instantMs, timeZone)) * MS_PER_MINUTE;
  const estimateMs = getInstantWithOffsetAt(afterMs);
  let instantMs = getInstantWithOffsetAt(estimateMs);
  if (getLocalMinute(instantMs, timeZone) === localMinute) return instantMs;

  // localMinute lies in the hour that daylight saving skips, so the answer is the transition.
  instantMs = Math.min(instantMs, estimateMs);
  instantMs -= instantMs % MS_PER_QUARTER_HOUR;
  while (getLocalMinute(instantMs, timeZone) < localMinute) instantMs += MS_PER_QUARTER_HOUR;
  return instantMs;
}

export function getDayNumber(localMinute) {
  return Math.floor(localMinute / MINUTES_PER_DAY);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(dayNumber) {
  return (dayNumber + WEEKDAY_INDEX_OF_DAY_ZERO) % DAYS_PER_WEEK;
}
