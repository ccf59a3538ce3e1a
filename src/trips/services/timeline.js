// The timeline is a flat list, so that a stop can be dragged past a day heading. A row is
//   { type: 'day', key, date, totalCost, isEmpty } or
//   { type: 'stop', key, stop, number, distanceToNextMeters }.
import { groupStopsByDay } from '../../../functions/domain/itinerary.js';
import { countDays, listDates } from './calendarDates.js';

// On a longer trip the days without a stop would outnumber the stops.
const MAX_LISTED_DAY_COUNT = 31;

/** Returns every date of the trip, or none when it has no date range or a long one. */
export function listTripDates({ startDate, endDate }) {
  if (!startDate || !endDate) return [];
  const dayCount = countDays(startDate, endDate);
  return dayCount <= MAX_LISTED_DAY_COUNT ? listDates(startDate, dayCount) : [];
}

function insertEmptyDays(days, dates) {
  const allDays = [...days];
  for (const date of dates) {
    if (days.some((day) => day.date === date)) continue;
    const laterIndex = allDays.findIndex((day) => day.date !== null && day.date > date);
    const emptyDay = { date, totalCost: null, entries: [] };
    allDays.splice(laterIndex === -1 ? allDays.length : laterIndex, 0, emptyDay);
  }
  return allDays;
}

/** Returns the rows of `stops`. Each of `requiredDates` has a heading, even without a stop. */
export function buildTimelineRows(stops, requiredDates = []) {
  if (stops.length === 0) return [];
  const days = insertEmptyDays(groupStopsByDay(stops), requiredDates);
  const hasHeadings = days.some(({ date }) => date !== null);
  return days.flatMap(({ date, totalCost, entries }) => {
    const stopRows = entries.map((entry) => ({ type: 'stop', key: entry.stop.id, ...entry }));
    if (!hasHeadings) return stopRows;
    const key = `day:${date}:${entries[0]?.stop.id}`;
    return [{ type: 'day', key, date, totalCost, isEmpty: entries.length === 0 }, ...stopRows];
  });
}

/** Returns the `{ index, date }` that the stop in row `fromIndex` gets when dropped at `toIndex`. */
export function getDropTarget(rows, fromIndex, toIndex) {
  const otherRows = rows.filter((_row, index) => index !== fromIndex);
  const precedingRows = otherRows.slice(0, toIndex);
  const isHeading = (row) => row.type === 'day';
  const heading = precedingRows.findLast(isHeading) ?? otherRows.find(isHeading);
  return {
    index: precedingRows.filter((row) => !isHeading(row)).length,
    date: heading?.date ?? null,
  };
}

/** Returns the index at which a further stop on `date` joins its day. */
export function getInsertionIndex(stops, date) {
  if (date === null) return stops.length;
  const sameDayIndex = stops.findLastIndex((stop) => stop.date === date);
  if (sameDayIndex !== -1) return sameDayIndex + 1;
  const laterIndex = stops.findIndex((stop) => stop.date !== null && stop.date > date);
  return laterIndex === -1 ? stops.length : laterIndex;
}

/** Returns the index of the stop at `index` after it gets `date`. It moves only to keep date order. */
export function getIndexAfterDateChange(stops, index, date) {
  if (date === null) return index;
  const precedingStops = stops.slice(0, index);
  const followingStops = stops.slice(index + 1);
  const isInDateOrder =
    precedingStops.every((stop) => stop.date === null || stop.date <= date) &&
    followingStops.every((stop) => stop.date === null || stop.date >= date);
  return isInDateOrder ? index : getInsertionIndex([...precedingStops, ...followingStops], date);
}

/** Returns the date that a stop appended to `trip` gets by default: that of the day it joins. */
export function getDefaultStopDate({ startDate, stops }) {
  return stops.length > 0 ? stops.at(-1).date : startDate;
}
