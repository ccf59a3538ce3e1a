import { execFileSync } from 'node:child_process';
import { countDays, getMonthStart, listDates } from './calendarDates.js';

/** Evaluates `expression` in a new process, since a Jest worker cannot change its time zone. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `import * as dates from './calendarDates.js'; console.log(${expression});`;
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: new URL('.', import.meta.url),
    env: { TZ: timeZone },
    encoding: 'utf8',
  }).trim();
}

test.each([
  ['America/Los_Angeles', '2027-03-13'],
  ['Pacific/Auckland', '2027-03-14'],
])('the local date in %s at 02:00 UTC on 14 March is %s', (timeZone, expectedDate) => {
  const expression = 'dates.getLocalDate(Date.UTC(2027, 2, 14, 2))';

  expect(evaluateInTimeZone(timeZone, expression)).toBe(expectedDate);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'dates around a daylight saving change are consecutive in %s',
  (timeZone) => {
    expect(evaluateInTimeZone(timeZone, "dates.listDates('2027-03-13', 3).join()")).toBe(
      '2027-03-13,2027-03-14,2027-03-15',
    );
  },
);

test('a list of dates includes a leap day', () => {
  expect(listDates('2028-02-28', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('a day count includes both ends', () => {
  expect(countDays('2027-05-14', '2027-05-16')).toBe(3);
});

test.each([
  [0, '2027-01-01'],
  [1, '2027-02-01'],
  [-1, '2026-12-01'],
])('the month start %d months after 31 January 2027 is %s', (monthCount, expectedDate) => {
  expect(getMonthStart('2027-01-31', monthCount)).toBe(expectedDate);
});
