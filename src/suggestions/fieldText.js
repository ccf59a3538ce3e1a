import { ALWAYS_OPEN, getDayRuns, parseWeeklyHours } from '../../functions/domain/weeklyHours.js';
import { formatChoice, joinList } from '../places/fieldValues.js';

// The place details show these without a label of their own.
const OWN_LABEL_FIELDS = ['category', 'name', 'feeAmount'];

export function getFieldLabel(t, field) {
  return OWN_LABEL_FIELDS.includes(field)
    ? t(`suggestions.fields.${field}`)
    : t(`place.fields.${field}`);
}

function formatPeriod({ days, opensAt, closesAt }, { t, formatters }) {
  const formatRange = ([start, end]) => (start === end ? start : t('hours.range', { start, end }));
  const formatTime = (time) =>
    formatters.formatTimeOfDay(time.slice(0, 2) * 60 + Number(time.slice(3)));
  const dayRanges = getDayRuns(days).map((run) =>
    formatRange(run.map((day) => formatters.formatWeekday(day))),
  );
  return `${joinList(dayRanges, t)} ${t('hours.range', { start: formatTime(opensAt), end: formatTime(closesAt) })}`;
}

/** Returns one line for each period, or the raw value when it has rules beyond a plain week. */
function formatOpeningHours(openingHours, context) {
  const { t } = context;
  if (openingHours === ALWAYS_OPEN) return t('hours.openAllDay');
  const weeklyHours = parseWeeklyHours(openingHours);
  if (!weeklyHours) return openingHours;
  const lines = weeklyHours.periods.map((period) => formatPeriod(period, context));
  if (weeklyHours.isClosedOnHolidays) lines.push(t('suggestions.hours.closedOnHolidays'));
  return lines.join('\n');
}

/** Returns the text of a payload's `value` for `field`. `context` is `{ t, formatters }`. */
export function formatFieldValue(field, value, context) {
  const { t } = context;
  if (value === null || value.length === 0) return t('common.unknown');
  switch (field) {
    case 'category':
      return t(`category.${value}`);
    case 'name':
    case 'feeAmount':
      return value;
    case 'openingHours':
      return formatOpeningHours(value, context);
    case 'payment':
      return joinList(
        value.map((method) => t(`place.payment.${method}`)),
        t,
      );
    default:
      return formatChoice(t, field, value);
  }
}
