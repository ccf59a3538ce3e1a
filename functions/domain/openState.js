import {
  DAYS_PER_WEEK,
  findInstantMs,
  getDayNumber,
  getLocalMinute,
  MINUTES_PER_DAY,
} from './localTime.js';
import { DATED_DAY_COUNT, decodeSchedule, getDaySegments } from './schedule.js';

function getStatusAt(schedule, localMinute) {
  const segments = getDaySegments(schedule, getDayNumber(localMinute));
  const minuteOfDay = localMinute % MINUTES_PER_DAY;
  let index = 0;
  while (segments[index].endMinute <= minuteOfDay) index += 1;
  return segments[index].status;
}

/** Returns the first local minute after localMinute whose status is not status, or null. */
function findChangeMinute(schedule, localMinute, status) {
  const startDayNumber = getDayNumber(localMinute);
  const dayCount = schedule.exceptions.length > 0 ? DATED_DAY_COUNT : DAYS_PER_WEEK;
  for (let dayNumber = startDayNumber; dayNumber <= startDayNumber + dayCount; dayNumber += 1) {
    const midnight = dayNumber * MINUTES_PER_DAY;
    let startMinute = midnight;
    for (const segment of getDaySegments(schedule, dayNumber)) {
      if (startMinute > localMinute && segment.status !== status) return startMinute;
      startMinute = midnight + segment.endMinute;
    }
  }
  return null;
}

/**
 * Returns 'open', 'closed' or 'unknown' at the Date instant, in the place's time zone or, when it
 * has none, the device's. Filters use this, because it skips the search for the next change.
 */
export function getOpenStatus(place, instant) {
  if (!place.schedule) return 'unknown';
  const localMinute = getLocalMinute(instant.getTime(), place.timeZone);
  if (Number.isNaN(localMinute)) return 'unknown';
  return getStatusAt(decodeSchedule(place.schedule), localMinute);
}

/**
 * Returns { status, nextChangeAt }: the result of getOpenStatus, and the Date at which it next
 * changes, or null when no change is known.
 */
export function getOpenState(place, instant) {
  const instantMs = instant.getTime();
  const localMinute = place.schedule ? getLocalMinute(instantMs, place.timeZone) : NaN;
  if (Number.isNaN(localMinute)) return { status: 'unknown', nextChangeAt: null };

  const schedule = decodeSchedule(place.schedule);
  const status = getStatusAt(schedule, localMinute);
  const changeMinute = findChangeMinute(schedule, localMinute, status);
  if (changeMinute === null) return { status, nextChangeAt: null };
  return { status, nextChangeAt: new Date(findInstantMs(changeMinute, place.timeZone, instantMs)) };
}
