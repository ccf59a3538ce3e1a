import { DAYS_PER_WEEK, getWeekdayIndex } from '../../domain/localTime.js';

function findMostFrequent(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

/**
 * Returns { weekPatterns, exceptions } for encodeSchedule: each weekday's most frequent pattern,
 * and the runs of equal days that depart from it.
 * dayPatterns[0] is the pattern of firstDayNumber.
 */
export function summarizeDays(dayPatterns, firstDayNumber) {
  const weekPatterns = Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
    findMostFrequent(
      dayPatterns.filter((__, offset) => getWeekdayIndex(firstDayNumber + offset) === weekdayIndex),
    ),
  );
  const runs = [];
  dayPatterns.forEach((pattern, offset) => {
    if (runs.at(-1)?.pattern !== pattern) runs.push({ pattern, offsets: [] });
    const isException = pattern !== weekPatterns[getWeekdayIndex(firstDayNumber + offset)];
    if (isException) runs.at(-1).offsets.push(offset);
  });
  const exceptions = runs
    .filter(({ offsets }) => offsets.length > 0)
    .map(({ pattern, offsets }) => ({
      firstOffset: offsets[0],
      lastOffset: offsets.at(-1),
      pattern,
    }));
  return { weekPatterns, exceptions };
}
