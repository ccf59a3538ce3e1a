import fc from 'fast-check';
import { createPlaceWithHours } from '../../test/support/createPlaceWithHours.js';
import { getOpenState, getOpenStatus } from './openState.js';

function getState(openingHours, isoInstant, overrides) {
  return getOpenState(createPlaceWithHours(openingHours, overrides), new Date(isoInstant));
}

test('a place without a schedule is unknown', () => {
  expect(getState(null, '2027-01-12T12:00Z')).toEqual({ status: 'unknown', nextChangeAt: null });
});

test('a place that never closes has no next change', () => {
  expect(getState('24/7', '2027-01-12T12:00Z')).toEqual({ status: 'open', nextChangeAt: null });
});

test.each([
  ['closing time', 'Mo-Fr 08:00-18:00', '2027-01-12T12:00+01:00', '2027-01-12T18:00+01:00'],
  ['after the weekend', 'Mo-Fr 08:00-18:00', '2027-01-15T18:00+01:00', '2027-01-18T08:00+01:00'],
  ['past midnight', '20:00-03:00', '2027-01-12T22:00+01:00', '2027-01-13T03:00+01:00'],
  ['a week later', 'Tu 08:00-09:00', '2027-01-12T09:00+01:00', '2027-01-19T08:00+01:00'],
  ['after Easter', 'Mo-Fr 08:00-18:00; PH off', '2027-03-25T19:00+01:00', '2027-03-30T08:00+02:00'],
  ['next season', 'Apr-Oct 08:00-20:00', '2027-01-12T12:00+01:00', '2027-04-01T08:00+02:00'],
  ['after summer time ends', '08:00-20:00', '2027-10-30T21:00+02:00', '2027-10-31T08:00+01:00'],
  ['in the skipped hour', '20:00-02:30', '2027-03-27T23:00+01:00', '2027-03-28T03:00+02:00'],
])('the next change is found: %s', (_, openingHours, instant, expectedInstant) => {
  expect(getState(openingHours, instant).nextChangeAt).toEqual(new Date(expectedInstant));
});

test('a zone with a 45-minute offset is evaluated to the minute', () => {
  const state = getState('09:00-17:00', '2027-01-12T08:59+05:45', { timeZone: 'Asia/Kathmandu' });

  expect(state).toEqual({ status: 'closed', nextChangeAt: new Date('2027-01-12T09:00+05:45') });
});

test("a place without a time zone uses the device's", () => {
  const place = createPlaceWithHours('09:00-17:00', { timeZone: null });

  expect(getOpenState(place, new Date(2027, 0, 12, 16, 30))).toEqual({
    status: 'open',
    nextChangeAt: new Date(2027, 0, 12, 17),
  });
});

test('a time zone that the device does not know gives unknown', () => {
  expect(getState('09:00-17:00', '2027-01-12T12:00Z', { timeZone: 'Europe/Missing' }).status).toBe(
    'unknown',
  );
});

test('the status holds until the next change and differs at it', () => {
  const places = [
    'Mo-Fr 08:00-12:00,14:00-18:00; PH off',
    'Fr,Sa 20:00-04:00',
    'May-Sep 06:00-22:00',
  ].flatMap((value) =>
    ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'].map((timeZone) =>
      createPlaceWithHours(value, { timeZone }),
    ),
  );
  const instants = fc.date({
    min: new Date('2027-01-10'),
    max: new Date('2028-01-10'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(fc.constantFrom(...places), instants, (place, instant) => {
      const { status, nextChangeAt } = getOpenState(place, instant);

      expect(nextChangeAt.getTime()).toBeGreaterThan(instant.getTime());
      expect(getOpenStatus(place, new Date(nextChangeAt - 1))).toBe(status);
      expect(getOpenStatus(place, nextChangeAt)).not.toBe(status);
    }),
    { numRuns: 500 },
  );
});

test('places with one schedule in different zones get their own status', () => {
  const instant = new Date('2027-01-12T10:00+01:00');
  const places = ['Europe/Berlin', 'America/New_York'].map((timeZone) =>
    createPlaceWithHours('09:00-17:00', { timeZone }),
  );

  expect(places.map((place) => getOpenStatus(place, instant))).toEqual(['open', 'closed']);
});
