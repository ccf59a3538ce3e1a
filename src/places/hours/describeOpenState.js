import {
  DAYS_PER_WEEK,
  getDayNumber,
  getLocalMinute,
  getWeekdayIndex,
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../../../functions/domain/localTime.js';
import { getOpenState, getOpenStatus } from '../../../functions/domain/openState.js';

const COUNTDOWN_MINUTES = 60;

/** Returns the next change on the place's own clock. */
function describeChange(place, now, changeAt, formatters) {
  const localMinute = getLocalMinute(changeAt.getTime(), place.timeZone);
  const dayNumber = getDayNumber(localMinute);
  return {
    status: getOpenStatus(place, changeAt),
    minuteCount: Math.ceil((changeAt - now) / MS_PER_MINUTE),
    dayCount: dayNumber - getDayNumber(getLocalMinute(now.getTime(), place.timeZone)),
    dayNumber,
    time: formatters.formatTimeOfDay(localMinute % MINUTES_PER_DAY),
  };
}

function describeOpen(change, { t, formatters }) {
  if (!change || change.minuteCount > MINUTES_PER_DAY) {
    return { label: t('hours.openAllDay'), color: 'success' };
  }
  const { status, minuteCount, time } = change;
  if (status === 'closed' && minuteCount <= COUNTDOWN_MINUTES) {
    const minutes = formatters.formatNumber(minuteCount);
    return { label: t('hours.closesIn', { minutes }), detail: time, color: 'warning' };
  }
  const detail =
    status === 'closed' ? t('hours.until', { time }) : t('hours.untilAtLeast', { time });
  return { label: t('hours.open'), detail, color: 'success' };
}

function describeOpening({ dayCount, dayNumber, time }, { t, formatters }) {
  if (dayCount === 0) return t('hours.opensAt', { time });
  if (dayCount < DAYS_PER_WEEK) {
    return t('hours.opensOnWeekday', {
      weekday: formatters.formatWeekday(getWeekdayIndex(dayNumber)),
      time,
    });
  }
  const date = new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
  return t('hours.opensOnDate', { date: formatters.formatDate(date, 'dayMonth') });
}

function describeClosed(change, context) {
  const { t, formatters } = context;
  const closed = { label: t('hours.closed'), color: 'danger' };
  if (!change) return closed;
  const { status, minuteCount, time } = change;
  if (status === 'unknown') {
    return minuteCount < MINUTES_PER_DAY
      ? { ...closed, detail: t('hours.until', { time }) }
      : closed;
  }
  if (minuteCount <= COUNTDOWN_MINUTES) {
    const minutes = formatters.formatNumber(minuteCount);
    return { label: t('hours.opensIn', { minutes }), detail: time, color: 'warning' };
  }
  return { ...closed, detail: describeOpening(change, context) };
}

/**
 * Returns `{ label, detail, color }` at the Date now, such as "Open" and "until 20:00".
 * `color` is a colour name of the theme, and `context` is `{ t, formatters }`.
 */
export function describeOpenState(place, now, context) {
  const { status, nextChangeAt } = getOpenState(place, now);
  if (status === 'unknown') return { label: context.t('hours.unknown'), color: 'textMuted' };
  const change = nextChangeAt && describeChange(place, now, nextChangeAt, context.formatters);
  return status === 'open' ? describeOpen(change, context) : describeClosed(change, context);
}
