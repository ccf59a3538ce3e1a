const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const MS_PER_MINUTE = 60_000;

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
};

function roundToTen(value) {
  return Math.max(10, Math.round(value / 10) * 10);
}

/**
 * Returns the formatters for a BCP 47 `languageTag` and `units` ('km' or 'mi').
 * Constructing an Intl formatter is slow on Hermes, so each is created once.
 */
export function createFormatters({ languageTag, units, t }) {
  const intlFormatters = new Map();

  function getIntlFormatter(Formatter, options) {
    const cacheKey = JSON.stringify(options);
    if (!intlFormatters.has(cacheKey)) {
      // Counts, coordinates and typed values use Latin digits, and a line must not mix two systems.
      intlFormatters.set(
        cacheKey,
        new Formatter(languageTag, { ...options, numberingSystem: 'latn' }),
      );
    }
    return intlFormatters.get(cacheKey);
  }

  function formatUtc(date, options) {
    // The calendar is fixed because the date picker is Gregorian in every locale.
    return getIntlFormatter(Intl.DateTimeFormat, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    }).format(date);
  }

  function formatNumber(value, maximumFractionDigits = 0) {
    return getIntlFormatter(Intl.NumberFormat, { maximumFractionDigits }).format(value);
  }

  function formatLongDistance(value) {
    return formatNumber(value, value < 10 ? 1 : 0);
  }

  function formatDistance(meters) {
    if (units === 'mi') {
      const miles = meters / METERS_PER_MILE;
      if (miles < 0.1)
        return t('units.feet', { value: formatNumber(roundToTen(meters / METERS_PER_FOOT)) });
      return t('units.miles', { value: formatLongDistance(miles) });
    }
    if (roundToTen(meters) < 1000)
      return t('units.meters', { value: formatNumber(roundToTen(meters)) });
    return t('units.kilometers', { value: formatLongDistance(meters / 1000) });
  }

  /** Formats `amount` in major units. A currency without minor units shows a fraction if it has one. */
  function formatMoney(amount, currency) {
    const fractionOptions = Number.isInteger(amount)
      ? {}
      : { minimumFractionDigits: 2, maximumFractionDigits: 2 };
    return getIntlFormatter(Intl.NumberFormat, {
      style: 'currency',
      currency,
      ...fractionOptions,
    }).format(amount);
  }

  /** Formats a YYYY-MM-DD `date` in a style of DATE_STYLES, identically in every time zone. */
  function formatDate(date, style = 'dayMonthYear') {
    return formatUtc(new Date(`${date}T00:00:00Z`), DATE_STYLES[style]);
  }

  /** Formats two dates, either of which may be null. The year is left out when it is `currentYear`. */
  function formatDateRange(startDate, endDate, currentYear) {
    const [firstDate, lastDate] = [startDate ?? endDate, endDate ?? startDate];
    const isInCurrentYear = [firstDate, lastDate].every((date) =>
      date.startsWith(`${currentYear}-`),
    );
    const style = isInCurrentYear ? 'dayMonth' : 'dayMonthYear';
    const [start, end] = [firstDate, lastDate].map((date) => formatDate(date, style));
    return firstDate === lastDate ? start : t('common.range', { start, end });
  }

  /** Formats the day of `timeMs` in the device's time zone. */
  function formatInstantDate(timeMs, style = 'dayMonthYear') {
    const offsetMs = new Date(timeMs).getTimezoneOffset() * MS_PER_MINUTE;
    return formatUtc(new Date(timeMs - offsetMs), DATE_STYLES[style]);
  }

  function formatTimeOfDay(minuteOfDay) {
    return formatUtc(new Date(minuteOfDay * MS_PER_MINUTE), { timeStyle: 'short' });
  }

  /** `weekdayIndex` is 0 for Monday. `width` is 'short', 'long' or 'narrow'. */
  function formatWeekday(weekdayIndex, width = 'short') {
    // 1 January 2024 was a Monday.
    return formatUtc(new Date(Date.UTC(2024, 0, 1 + weekdayIndex)), { weekday: width });
  }

  return {
    languageTag,
    units,
    formatNumber,
    formatDistance,
    formatMoney,
    formatDate,
    formatDateRange,
    formatInstantDate,
    formatTimeOfDay,
    formatWeekday,
  };
}
