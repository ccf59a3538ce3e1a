import { execFileSync } from 'node:child_process';
import { getOpenStatus } from '../../domain/openState.js';
import { decodeSchedule } from '../../domain/schedule.js';
import { compileSchedule } from './compileSchedule.js';

const COMPILED_AT_MS = Date.UTC(2027, 0, 1, 12);
const BERLIN = { lat: 52.52, lon: 13.405, timeZone: 'Europe/Berlin' };
const NEW_YORK = { lat: 40.71, lon: -74, timeZone: 'America/New_York' };
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
const REYKJAVIK = { lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' };
const AUCKLAND = { lat: -36.85, lon: 174.76, timeZone: 'Pacific/Auckland' };
// opening_hours has no holiday table for the Maldives.
const MALE = { lat: 4.175, lon: 73.51, timeZone: 'Indian/Maldives' };

function compileHours(openingHours, location = BERLIN, compiledAtMs = COMPILED_AT_MS) {
  return compileSchedule({ openingHours, ...location }, compiledAtMs);
}

function getStatus(openingHours, isoInstant, location = BERLIN) {
  const place = { ...location, schedule: compileHours(openingHours, location) };
  return getOpenStatus(place, new Date(isoInstant));
}

describe('weekly hours', () => {
  test.each([
    ['2027-01-12T07:59+01:00', 'closed'],
    ['2027-01-12T08:00+01:00', 'open'],
    ['2027-01-12T17:59+01:00', 'open'],
    ['2027-01-12T18:00+01:00', 'closed'],
    ['2027-01-16T12:00+01:00', 'closed'],
    ['2027-07-13T08:00+02:00', 'open'],
    ['2040-01-10T12:00+01:00', 'open'],
  ])('Mo-Fr 08:00-18:00 at %s is %s', (instant, expectedStatus) => {
    expect(getStatus('Mo-Fr 08:00-18:00', instant)).toBe(expectedStatus);
  });

  test('a span from Sunday evening reaches into Monday', () => {
    expect(getStatus('Su 20:00-03:00', '2027-01-11T02:30+01:00')).toBe('open');
  });

  test('the hours after an open end are unknown', () => {
    expect(getStatus('18:00-22:00+', '2027-01-12T23:00+01:00')).toBe('unknown');
  });

  test('a value that is only a comment is unknown', () => {
    expect(getStatus('"by appointment"', '2027-01-12T12:00+01:00')).toBe('unknown');
  });

  test('hours in New York are evaluated on its own clock', () => {
    expect(getStatus('09:00-17:00', '2027-01-12T10:00+01:00', NEW_YORK)).toBe('closed');
  });
});

describe('closures', () => {
  test('a day marked off is closed', () => {
    expect(getStatus('Mo-Sa 09:00-19:00; Su,PH off', '2027-01-17T12:00+01:00')).toBe('closed');
  });

  test.each(['closed', 'off', '24/7 closed'])(
    '"%s" is closed on every day of the week',
    (value) => {
      expect(decodeSchedule(compileHours(value)).patterns).toEqual(['c']);
    },
  );

  test.each([
    ['Su off', '2027-01-17T12:00+01:00'],
    ['PH off', '2027-01-01T12:00+01:00'],
    ['Dec 24 off', '2027-12-24T12:00+01:00'],
    ['13:00-14:00 off', '2027-01-12T13:30+01:00'],
  ])('"%s" states its closure and nothing about other times', (value, closedInstant) => {
    expect(getStatus(value, closedInstant)).toBe('closed');
    expect(getStatus(value, '2027-01-12T12:00+01:00')).toBe('unknown');
  });
});

describe('public holidays', () => {
  const VALUE = 'Mo-Sa 09:00-19:00; Su,PH off';

  test('New Year is closed in Germany', () => {
    expect(getStatus(VALUE, '2027-01-01T12:00+01:00')).toBe('closed');
  });

  test("one country's holiday does not close a place in another", () => {
    expect(getStatus(VALUE, '2027-11-25T12:00-05:00', NEW_YORK)).toBe('closed');
    expect(getStatus(VALUE, '2027-11-25T12:00+01:00', BERLIN)).toBe('open');
  });

  test("a holiday's overnight hours reach into the next day", () => {
    const value = 'Mo-Su 10:00-20:00; PH 10:00-02:00';

    expect(getStatus(value, '2027-05-07T01:00+02:00')).toBe('open');
    expect(getStatus(value, '2027-05-14T01:00+02:00')).toBe('closed');
  });

  test('the day before a holiday can have its own hours', () => {
    expect(getStatus('08:00-20:00; PH -1 day 08:00-12:00', '2027-05-05T15:00+02:00')).toBe(
      'closed',
    );
  });

  test.each([
    'Mo-Sa 09:00-19:00; Su,PH off',
    'PH off; Mo-Sa 09:00-19:00',
    'PH,Mo-Sa 09:00-19:00',
    'Mo-Sa 09:00-19:00, PH 20:00-22:00',
    'Mo-Sa 09:00-19:00; PH Mo-Fr off "see PH; notice"',
  ])('without a holiday table, "%s" uses its weekly hours and says so', (value) => {
    const schedule = decodeSchedule(compileHours(value, MALE));

    const { week, patterns } = decodeSchedule(compileHours('Mo-Sa 09:00-19:00'));
    expect(schedule).toMatchObject({ week, patterns, mayDifferOnHolidays: true });
  });

  test('without a holiday table, a value with only holiday rules has no schedule', () => {
    expect(compileHours('PH off', MALE)).toBeNull();
  });
});

describe('dated hours', () => {
  test.each([
    ['2027-03-31T12:00+02:00', 'closed'],
    ['2027-04-01T12:00+02:00', 'open'],
    ['2027-10-31T12:00+01:00', 'open'],
    ['2027-11-01T12:00+01:00', 'closed'],
  ])('Apr-Oct 08:00-20:00 at %s is %s', (instant, expectedStatus) => {
    expect(getStatus('Apr-Oct 08:00-20:00', instant)).toBe(expectedStatus);
  });

  test('the first Saturday of a month differs from the second', () => {
    expect(getStatus('Sa[1] 10:00-14:00', '2027-02-06T12:00+01:00')).toBe('open');
    expect(getStatus('Sa[1] 10:00-14:00', '2027-02-13T12:00+01:00')).toBe('closed');
  });

  test('a schedule compiled on the last day of a month lasts 400 days', () => {
    const place = {
      ...BERLIN,
      schedule: compileHours('24/7; PH off', BERLIN, Date.UTC(2027, 0, 31)),
    };

    expect(getOpenStatus(place, new Date(Date.UTC(2027, 0, 31 + 400, 12)))).toBe('open');
  });

  test('the state is unknown once the exceptions have run out', () => {
    expect(getStatus('24/7; PH off', '2028-06-14T12:00+02:00')).toBe('unknown');
  });

  test('compiling again in the same month gives the same schedule', () => {
    const [early, late] = [5, 25].map((day) =>
      compileHours('24/7; PH off', BERLIN, Date.UTC(2027, 2, day)),
    );

    expect(late).toBe(early);
  });
});

describe('sunrise and sunset', () => {
  test.each([
    ['2027-01-12T17:30+01:00', 'closed'],
    ['2027-06-15T20:30+02:00', 'open'],
    // The sun rises at 04:43 and sets at 21:31 on 15 June.
    ['2027-06-15T04:28+02:00', 'closed'],
    ['2027-06-15T04:58+02:00', 'open'],
    ['2027-06-15T21:16+02:00', 'open'],
    ['2027-06-15T21:46+02:00', 'closed'],
  ])('sunrise-sunset in Berlin at %s is %s', (instant, expectedStatus) => {
    expect(getStatus('sunrise-sunset', instant)).toBe(expectedStatus);
  });

  test('sunset is on the local clock on the other side of the world', () => {
    // The sun sets at 20:43.
    expect(getStatus('sunrise-sunset', '2027-01-12T20:28+13:00', AUCKLAND)).toBe('open');
    expect(getStatus('sunrise-sunset', '2027-01-12T20:58+13:00', AUCKLAND)).toBe('closed');
  });

  test('a fixed time beside a sun event is not rounded', () => {
    expect(getStatus('08:05-sunset', '2027-06-15T08:04+02:00')).toBe('closed');
    expect(getStatus('08:05-sunset', '2027-06-15T08:05+02:00')).toBe('open');
  });

  test('polar day is unknown and leaves the rest of the year intact', () => {
    expect(getStatus('sunrise-sunset', '2027-06-21T12:00+02:00', TROMSO)).toBe('unknown');
    expect(getStatus('sunrise-sunset', '2027-03-21T12:00+01:00', TROMSO)).toBe('open');
  });

  test('a day whose sunset falls after midnight is not reported as closed', () => {
    expect(getStatus('08:00-sunset', '2027-06-21T12:00Z', REYKJAVIK)).toBe('unknown');
  });
});

test.each([
  null,
  undefined,
  '',
  ' ; ',
  'ask at the bar',
  'Mo-Fr 08:00-18:80',
  'Mo-Fr 08:00-16:00; SH off',
])('%p has no schedule', (value) => {
  expect(compileHours(value)).toBeNull();
});

test('leading separators are ignored', () => {
  expect(compileHours(`${'; '.repeat(60)}24/7`)).toBe(compileHours('24/7'));
});

test("the process's time zone does not affect a schedule", () => {
  const places = ['sunrise-sunset', 'Mar-Oct Sa,Su 20:00-02:30; PH off'].map((openingHours) => ({
    openingHours,
    ...BERLIN,
  }));
  const script = `
    import { compileSchedule } from './functions/catalogue/hours/compileSchedule.js';
    console.log(${JSON.stringify(places)}.map((place) => compileSchedule(place, ${COMPILED_AT_MS})).join());`;

  const [expectedOutput, ...outputs] = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'].map(
    (TZ) =>
      execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
        env: { ...process.env, TZ },
        encoding: 'utf8',
      }),
  );

  expect(expectedOutput).toContain('o150');
  expect(outputs).toEqual([expectedOutput, expectedOutput]);
});
