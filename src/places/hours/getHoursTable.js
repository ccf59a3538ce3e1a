import {
  DAYS_PER_WEEK,
  getDayNumber,
  getLocalMinute,
  getWeekdayIndex,
  MINUTES_PER_DAY,
} from '../../../functions/domain/localTime.js';
import {
  decodeSchedule,
  getDaySegments,
  getHolidaySegments,
} from '../../../functions/domain/schedule.js';

// Hours that run past midnight and end by this time belong to the evening before.
const OVERNIGHT_END_MINUTE = 12 * 60;

function continuesOvernight(segments, nextSegments) {
  const { status } = segments.at(-1);
  const morning = nextSegments[0];
  return (
    segments.length > 1 &&
    status !== 'closed' &&
    morning.status === status &&
    morning.endMinute <= OVERNIGHT_END_MINUTE
  );
}

/** Returns the spans `{ status, startMinute, endMinute }` in which a day is not closed. */
function getSpans(previousSegments, segments, nextSegments) {
  const spans = segments.map((segment, index) => ({
    ...segment,
    startMinute: segments[index - 1]?.endMinute ?? 0,
  }));
  if (continuesOvernight(segments, nextSegments))
    spans.at(-1).endMinute += nextSegments[0].endMinute;
  if (continuesOvernight(previousSegments, segments)) spans.shift();
  return spans.filter(({ status }) => status !== 'closed');
}

function formatSpan({ status, startMinute, endMinute }, { t, formatters }) {
  if (startMinute === 0 && endMinute === MINUTES_PER_DAY) {
    return status === 'open' ? t('hours.openAllDay') : t('common.unknown');
  }
  const range = t('hours.range', {
    start: formatters.formatTimeOfDay(startMinute),
    end: formatters.formatTimeOfDay(endMinute % MINUTES_PER_DAY),
  });
  return status === 'open' ? range : t('hours.possibly', { range });
}

function formatSpans(spans, context) {
  if (spans.length === 0) return context.t('hours.closed');
  return spans.map((span) => formatSpan(span, context)).join('\n');
}

/** Returns one row for each run of weekdays with equal hours. hoursByWeekday starts on Monday. */
function groupWeekdays(hoursByWeekday, { t, formatters }) {
  const runs = [];
  hoursByWeekday.forEach((hours, weekdayIndex) => {
    if (runs.at(-1)?.hours !== hours) runs.push({ hours, weekdays: [] });
    runs.at(-1).weekdays.push(formatters.formatWeekday(weekdayIndex));
  });
  return runs.map(({ hours, weekdays }) => ({
    days:
      weekdays.length === 1
        ? weekdays[0]
        : t('hours.range', { start: weekdays[0], end: weekdays.at(-1) }),
    hours,
  }));
}

function addHolidays(rows, segments, context) {
  if (!segments) return rows;
  const hours = formatSpans(getSpans(segments, segments, segments), context);
  const lastRow = rows.at(-1);
  if (lastRow.hours !== hours) return [...rows, { days: context.t('hours.holidays'), hours }];
  return [
    ...rows.slice(0, -1),
    { days: context.t('hours.daysAndHolidays', { days: lastRow.days }), hours },
  ];
}

/**
 * Returns `{ todayHours, rows, notes }` at the Date now, or null when the place has no weekly
 * hours to show. A row is `{ days, hours }`, and `context` is `{ t, formatters }`. The rows hold
 * the regular week, or the next seven days when the hours change through the year.
 */
export function getHoursTable(place, now, context) {
  const today = getDayNumber(getLocalMinute(now.getTime(), place.timeZone));
  if (!place.schedule || Number.isNaN(today)) return null;
  const { t } = context;
  const schedule = decodeSchedule(place.schedule);
  const weekSchedule = schedule.isSeasonal ? schedule : { ...schedule, firstDayNumber: null };

  function formatDay(source, dayNumber) {
    const adjacentSegments = [-1, 0, 1].map((offset) => getDaySegments(source, dayNumber + offset));
    return formatSpans(getSpans(...adjacentSegments), context);
  }

  const hoursByWeekday = [];
  for (let dayNumber = today; dayNumber < today + DAYS_PER_WEEK; dayNumber += 1) {
    hoursByWeekday[getWeekdayIndex(dayNumber)] = formatDay(weekSchedule, dayNumber);
  }
  if (hoursByWeekday.every((hours) => hours === t('common.unknown'))) return null;

  return {
    todayHours: formatDay(schedule, today),
    rows: addHolidays(
      groupWeekdays(hoursByWeekday, context),
      getHolidaySegments(schedule),
      context,
    ),
    notes: [
      schedule.isSeasonal && t('hours.seasonalNote'),
      schedule.mayDifferOnHolidays && t('hours.holidayNote'),
      ...(place.openingHours?.match(/"[^"]+"/g) ?? []),
    ].filter(Boolean),
  };
}
