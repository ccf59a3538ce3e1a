import { createPlaceWithHours } from '../../../test/support/createPlaceWithHours.js';
import { createTextContext } from '../../../test/support/createTextContext.js';
import { getHoursTable } from './getHoursTable.js';

const context = createTextContext();
const TUESDAY = '2027-01-12';

function getTable(openingHours, date = TUESDAY, overrides = {}) {
  return getHoursTable(
    createPlaceWithHours(openingHours, overrides),
    new Date(`${date}T11:00Z`),
    context,
  );
}

function getRows(openingHours, date) {
  return getTable(openingHours, date).rows.map(({ days, hours }) => `${days}: ${hours}`);
}

test('days with equal hours share a row, and holidays join the last one', () => {
  expect(getRows('Mo-Fr 08:00-20:00; Sa 09:00-16:00; Su,PH off')).toEqual([
    'Mon–Fri: 08:00–20:00',
    'Sat: 09:00–16:00',
    'Sun, holidays: Closed',
  ]);
});

test('holidays with their own hours get their own row', () => {
  expect(getRows('08:00-20:00; PH 10:00-12:00')).toEqual([
    'Mon–Sun: 08:00–20:00',
    'Holidays: 10:00–12:00',
  ]);
});

test('a lunch break gives two lines', () => {
  expect(getTable('08:00-12:00,14:00-18:00').todayHours).toBe('08:00–12:00\n14:00–18:00');
});

test('overnight hours stay with the evening on which they start', () => {
  expect(getRows('Fr-Su 20:00-03:00')).toEqual(['Mon–Thu: Closed', 'Fri–Sun: 20:00–03:00']);
});

test('a day that a closure-only value does not mention is unknown', () => {
  expect(getRows('Su off')).toEqual(['Mon–Sat: Unknown', 'Sun: Closed']);
});

test('on a holiday, today is closed and the regular week is unchanged', () => {
  const table = getTable('Mo-Su 08:00-20:00; PH off', '2027-03-26');

  expect(table.todayHours).toBe('Closed');
  expect(table.rows[0]).toEqual({ days: 'Mon–Sun', hours: '08:00–20:00' });
});

test('seasonal hours show the coming week and say so', () => {
  const table = getTable('Apr-Oct 08:00-20:00; Nov-Mar 10:00-16:00', '2027-07-06');

  expect(table.rows).toEqual([{ days: 'Mon–Sun', hours: '08:00–20:00' }]);
  expect(table.notes).toEqual(['These are the next 7 days. Hours change through the year.']);
});

test('a country without a holiday table gets a note', () => {
  const male = { lat: 4.175, lon: 73.51, timeZone: 'Indian/Maldives' };

  expect(getTable('08:00-20:00; PH off', TUESDAY, male).notes).toEqual([
    'Hours may differ on public holidays.',
  ]);
});

test("a mapper's condition is quoted beside hours that depend on it", () => {
  const table = getTable('10:00-16:00 "in good weather"');

  expect(table).toMatchObject({ todayHours: 'Possibly 10:00–16:00', notes: ['"in good weather"'] });
});

test.each([null, 'ask at the bar', '"by appointment"'])('%p has no table', (openingHours) => {
  expect(getTable(openingHours)).toBeNull();
});
