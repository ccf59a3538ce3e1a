import { compileSchedule } from './compileSchedule.js';
import { compileWithTimeRanks } from './timeRanks.js';

const BERLIN = { lat: 52.52, lon: 13.405, timeZone: 'Europe/Berlin' };
const COMPILED_AT_MS = Date.UTC(2027, 0, 1, 12);

function getCompiledValue(value) {
  const compileValue = jest.fn(() => null);
  compileWithTimeRanks(value, compileValue);
  return compileValue.mock.calls[0][0];
}

function compileHours(openingHours) {
  return compileSchedule({ openingHours, ...BERLIN }, COMPILED_AT_MS);
}

test('values whose times are in the same order compile as one value', () => {
  expect(getCompiledValue('Mo-Fr 08:00-18:00; Sa 09:00-13:00')).toBe(
    getCompiledValue('Mo-Fr 07:30-20:00; Sa 10:00-16:15'),
  );
});

test.each(['18:00-22:00+', '08:00-sunset', 'Fr 20:00-26:00', 'Mo 8:00-18:00', 'Mo 10:00'])(
  '%s is compiled unchanged',
  (value) => {
    expect(getCompiledValue(value)).toBe(value);
  },
);

test.each([
  'Mo-Fr 08:00-12:00,12:00-18:30; We 10:00-11:00 off',
  'Mo 00:00-24:00; Tu 00:01-23:59; We 09:00-00:00',
  'Fr 09:00-09:00, Sa 22:00-03:00; PH 20:00-02:00',
])('%s has the schedule of its unranked form', (value) => {
  // A tab is whitespace to opening_hours, but excludes the value from ranking.
  const unrankedValue = value.replace(' ', '\t');

  expect(getCompiledValue(unrankedValue)).toBe(unrankedValue);
  expect(compileHours(value)).toEqual(expect.any(String));
  expect(compileHours(value)).toBe(compileHours(unrankedValue));
});
