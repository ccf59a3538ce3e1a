import { getTimes } from 'suncalc';
import { createBoundedCache } from '../../domain/createBoundedCache.js';
import { normalizeLongitude } from '../../domain/geometry.js';
import {
  getDayNumber,
  getLocalMinute,
  getUtcOffsetMinutes,
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../../domain/localTime.js';
import { evaluateDay, getProcessDate, parseHours } from './evaluation.js';

const SUN_EVENT = /sunrise|sunset|dawn|dusk/g;
const MINUTES_PER_DEGREE = 4;
// Rounding lets consecutive days share a pattern, at an error of at most half this step.
const ROUNDING_STEP_MINUTES = 15;

export function hasSunEvents(canonicalValue) {
  return canonicalValue.match(SUN_EVENT) !== null;
}

/** Returns false in polar day and night, and when an event falls on the other side of midnight. */
function areEventsWithinDay(eventNames, { lat, lon, timeZone }, dayNumber, offsetMinutes) {
  const noonMs = (dayNumber + 0.5) * MS_PER_DAY - offsetMinutes * MS_PER_MINUTE;
  const times = getTimes(new Date(noonMs), lat, lon);
  return eventNames.every(
    (name) =>
      times[name] && getDayNumber(getLocalMinute(times[name].getTime(), timeZone)) === dayNumber,
  );
}

function getClockMinutes(canonicalValue) {
  return [...canonicalValue.matchAll(/(\d\d):(\d\d)/g)].map(
    ([, hour, minute]) => (Number(hour) * 60 + Number(minute)) % MINUTES_PER_DAY,
  );
}

function roundSunTimes(segments, clockMinutes) {
  const roundedSegments = [];
  for (const { status, endMinute } of segments) {
    const roundedMinute = clockMinutes.includes(endMinute)
      ? endMinute
      : Math.round(endMinute / ROUNDING_STEP_MINUTES) * ROUNDING_STEP_MINUTES;
    if (roundedMinute <= (roundedSegments.at(-1)?.endMinute ?? 0)) continue;
    if (roundedSegments.at(-1)?.status === status) roundedSegments.pop();
    roundedSegments.push({ status, endMinute: roundedMinute });
  }
  return roundedSegments;
}

/**
 * Returns a function from a day number to its segments, for a value with sun events.
 * opening_hours reports an event on the process's clock. Moving the place one degree west makes
 * every event four minutes later, which is how the result gets onto the place's clock.
 */
export function createSunDayEvaluator(canonicalValue, location) {
  const eventNames = canonicalValue.match(SUN_EVENT);
  const clockMinutes = getClockMinutes(canonicalValue);
  const hoursByShift = createBoundedCache(10);
  const parseShiftedHours = (shiftMinutes) =>
    parseHours(canonicalValue, {
      ...location,
      lon: normalizeLongitude(location.lon - shiftMinutes / MINUTES_PER_DEGREE),
    });

  return (dayNumber) => {
    const solarNoonMs =
      (dayNumber + 0.5) * MS_PER_DAY - location.lon * MINUTES_PER_DEGREE * MS_PER_MINUTE;
    const offsetMinutes = getUtcOffsetMinutes(solarNoonMs, location.timeZone);
    // opening_hours also computes the events of both adjacent days, and throws without them.
    const isComputable = [dayNumber - 1, dayNumber, dayNumber + 1].every((checkedDayNumber) =>
      areEventsWithinDay(eventNames, location, checkedDayNumber, offsetMinutes),
    );
    if (!isComputable) return [{ status: 'unknown', endMinute: MINUTES_PER_DAY }];

    const shiftMinutes = offsetMinutes + getProcessDate(dayNumber, 12).getTimezoneOffset();
    const hours = hoursByShift.getOrCompute(shiftMinutes, parseShiftedHours);
    return roundSunTimes(evaluateDay(hours, dayNumber), clockMinutes);
  };
}
