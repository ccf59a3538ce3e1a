// The calls into opening_hours. It reads dates in the process's time zone, so this module passes
// it a place's wall-clock time as if it were the process's.
import OpeningHours from 'opening_hours';
import { MINUTES_PER_DAY } from '../../domain/localTime.js';

/** Returns the parsed value. Throws when value is invalid or needs a missing holiday table. */
export function parseHours(value, { countryCode, lat = 0, lon = 0 }) {
  // opening_hours ignores numeric coordinates and upper-case country codes.
  return new OpeningHours(value, {
    lat: String(lat),
    lon: String(lon),
    address: { country_code: countryCode.toLowerCase() },
  });
}

/** Returns the Date at which the process's wall clock shows hour on dayNumber. */
export function getProcessDate(dayNumber, hour = 0) {
  return new Date(1970, 0, 1 + dayNumber, hour);
}

/** Returns the segments { status, endMinute } that cover dayNumber. */
export function evaluateDay(hours, dayNumber) {
  const dayEnd = getProcessDate(dayNumber + 1);
  const iterator = hours.getIterator(getProcessDate(dayNumber));
  const segments = [];
  let hasLaterChange = true;
  while (hasLaterChange) {
    const status = iterator.getStateString(true);
    hasLaterChange = iterator.advance(dayEnd);
    const end = iterator.getDate();
    const endMinute = hasLaterChange ? end.getHours() * 60 + end.getMinutes() : MINUTES_PER_DAY;
    // The iterator also stops where only the comment changes.
    if (segments.at(-1)?.status === status) segments.pop();
    segments.push({ status, endMinute });
  }
  return segments;
}

/**
 * Runs the synchronous callback with the process in UTC. Elsewhere, the hour that the process's
 * daylight saving skips would be missing from the schedule of a place in another zone.
 */
export function runInUtc(callback) {
  const timeZone = process.env.TZ;
  // Each assignment to TZ discards the engine's date caches.
  if (timeZone === 'UTC') return callback();
  process.env.TZ = 'UTC';
  try {
    return callback();
  } finally {
    if (timeZone === undefined) delete process.env.TZ;
    else process.env.TZ = timeZone;
  }
}
