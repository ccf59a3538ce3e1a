import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import {
  WEEKDAY_INDEXES,
  parseTimeOfDay,
  parseWeeklyHours,
  serializeWeeklyHours,
} from './weeklyHours.js';

const WORKDAYS = [0, 1, 2, 3, 4];

function createPeriod(days, opensAt, closesAt) {
  return { days, opensAt, closesAt };
}

function serializePeriods(...periods) {
  return serializeWeeklyHours({ periods, isClosedOnHolidays: false });
}

describe('parseTimeOfDay', () => {
  test.each([
    ['8', '08:00'],
    ['18', '18:00'],
    ['830', '08:30'],
    ['0830', '08:30'],
    ['130', '01:30'],
    ['8.30', '08:30'],
    [' 18:05 ', '18:05'],
    ['24:00', '24:00'],
    ['٨٣٠', '08:30'],
    ['１８：００', '18:00'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTimeOfDay(text)).toBe(expectedTime);
  });

  test.each(['', '25', '24:01', '8:60', '8:3', '8pm', '12345'])('rejects %j', (text) => {
    expect(parseTimeOfDay(text)).toBeNull();
  });
});

describe('serializeWeeklyHours', () => {
  test('joins consecutive days into a range', () => {
    expect(serializePeriods(createPeriod([0, 1, 2, 5], '08:00', '18:00'))).toBe(
      'Mo-We,Sa 08:00-18:00',
    );
  });

  test('lists both periods of a day with a break', () => {
    const afternoon = createPeriod(WORKDAYS, '14:00', '18:00');
    const morning = createPeriod([...WORKDAYS, 5], '08:00', '12:00');

    expect(serializePeriods(afternoon, morning)).toBe(
      'Mo-Fr 08:00-12:00,14:00-18:00; Sa 08:00-12:00',
    );
  });

  test('closes on public holidays', () => {
    const periods = [createPeriod(WORKDAYS, '08:00', '18:00')];

    expect(serializeWeeklyHours({ periods, isClosedOnHolidays: true })).toBe(
      'Mo-Fr 08:00-18:00; PH off',
    );
  });

  test("keeps the hours past midnight when the next day's hours differ", () => {
    const value = serializePeriods(
      createPeriod([4], '18:00', '02:00'),
      createPeriod([5], '10:00', '12:00'),
    );

    const saturdayAtOne = new Date(2027, 0, 16, 1);
    expect(new OpeningHours(value).getState(saturdayAtOne)).toBe(true);
  });
});

describe('parseWeeklyHours', () => {
  test('reads closed days and holidays', () => {
    expect(parseWeeklyHours('Mo-Fr 08:00-18:00; Su,PH off')).toEqual({
      periods: [createPeriod(WORKDAYS, '08:00', '18:00')],
      isClosedOnHolidays: true,
    });
  });

  test('lets a later rule replace its days', () => {
    expect(parseWeeklyHours('08:00-18:00; Sa-Su 10:00-14:00').periods).toEqual([
      createPeriod(WORKDAYS, '08:00', '18:00'),
      createPeriod([5, 6], '10:00', '14:00'),
    ]);
  });

  test('reads a day range that wraps past Sunday', () => {
    expect(parseWeeklyHours('Sa-Mo 09:00-12:00').periods[0].days).toEqual([0, 5, 6]);
  });

  test.each([
    'sunrise-sunset',
    'Apr-Oct 08:00-20:00',
    'Mo-Fr 08:00-18:00; PH 10:00-12:00',
    'Mo 08:00-18:00 "ring the bell"',
    'closed',
  ])('returns null for %s, which the editor cannot show', (openingHours) => {
    expect(parseWeeklyHours(openingHours)).toBeNull();
  });

  test('reads every value that serializeWeeklyHours writes', () => {
    const time = fc.constantFrom('00:00', '02:00', '08:30', '12:00', '18:00', '23:45');
    const days = fc.subarray(WEEKDAY_INDEXES, { minLength: 1 });
    const weeklyHours = fc.record({
      periods: fc.array(fc.record({ days, opensAt: time, closesAt: time }), { minLength: 1 }),
      isClosedOnHolidays: fc.boolean(),
    });

    fc.assert(
      fc.property(weeklyHours, (hours) => {
        const value = serializeWeeklyHours(hours);
        return serializeWeeklyHours(parseWeeklyHours(value)) === value;
      }),
    );
  });
});
