// opening_hours only compares the times of plain ranges, so values that differ in their times but
// not in the order of those times can share one compilation.

const TIME = /\d\d:\d\d/g;
const TIME_RANGE = /\b(?:[01]\d|2[0-3]):[0-5]\d-(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)\b/g;
// Excludes open ends, sun events, dates, comments and every spelling that opening_hours corrects.
const WEEKDAY_RULES = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|off|closed|[-,; ])*$/;
const DAY_BOUNDARIES = ['00:00', '24:00'];
// In a schedule string, only a segment's end minute follows a status letter.
const END_MINUTE = /(?<=[ocu])\d+/g;

function parseMinute(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function formatMinute(minute) {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/**
 * Returns compileValue(value), the schedule string or null. For a value of only weekdays, holidays
 * and time ranges, compileValue receives each time's rank as its minute: `Mo 08:00-18:00` and
 * `Mo 09:30-20:00` both become `Mo 00:01-00:02`.
 */
export function compileWithTimeRanks(value, compileValue) {
  if (!WEEKDAY_RULES.test(value.replace(TIME_RANGE, ''))) return compileValue(value);
  const times = [...new Set(value.match(TIME))]
    .filter((time) => !DAY_BOUNDARIES.includes(time))
    .sort();
  const rankedValue = value.replace(TIME, (time) =>
    times.includes(time) ? formatMinute(times.indexOf(time) + 1) : time,
  );
  const schedule = compileValue(rankedValue);
  return schedule && schedule.replace(END_MINUTE, (rank) => parseMinute(times[rank - 1]));
}
