// Dates are YYYY-MM-DD strings. Arithmetic runs in UTC, so no time zone can shift a day.

const MS_PER_DAY = 86_400_000;

function convertToDate(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the date that the device's calendar shows at `timeMs`. */
export function getLocalDate(timeMs) {
  return convertToDate(timeMs - new Date(timeMs).getTimezoneOffset() * 60_000);
}

export function addDays(date, dayCount) {
  return convertToDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns the first day of the month that lies `monthCount` months after `date`. */
export function getMonthStart(date, monthCount = 0) {
  const [year, month] = date.split('-').map(Number);
  return convertToDate(Date.UTC(year, month - 1 + monthCount, 1));
}

/** Returns the number of days from `startDate` to `endDate`, both included. */
export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY + 1;
}

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_item, index) => addDays(startDate, index));
}
