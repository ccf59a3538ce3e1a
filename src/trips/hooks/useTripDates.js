import { useServices } from '../../core/ServicesContext.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { getLocalDate } from '../services/calendarDates.js';

/** Returns the device's date, and date formatters that leave out the current year. */
export function useTripDates() {
  const { formatDate, formatDateRange } = useFormatters();
  const today = getLocalDate(useServices().adapters.clock.getTimeMs());
  const currentYear = today.slice(0, 4);

  function formatDay(date) {
    return formatDate(
      date,
      date.startsWith(currentYear) ? 'weekdayDayMonth' : 'weekdayDayMonthYear',
    );
  }

  /** Returns null for a trip without dates. */
  function formatTripDates({ startDate, endDate }) {
    return startDate || endDate ? formatDateRange(startDate, endDate, currentYear) : null;
  }

  return { today, formatDay, formatTripDates };
}
