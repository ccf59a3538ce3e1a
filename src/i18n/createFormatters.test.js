import { createFormatters } from './createFormatters.js';
import { createI18n } from './createI18n.js';

function getFormatters(languageTag, units = 'km') {
  return createFormatters({ languageTag, units, t: createI18n('en').t });
}

test.each([
  [2, '10\u00a0m'],
  [337, '340\u00a0m'],
  [996, '1\u00a0km'],
  [8340, '8.3\u00a0km'],
  [24_400, '24\u00a0km'],
])('%d metres are written as %s', (meters, expected) => {
  expect(getFormatters('en-GB').formatDistance(meters)).toBe(expected);
});

test.each([
  [100, '330\u00a0ft'],
  [2414, '1.5\u00a0mi'],
])('%d metres are written in imperial units as %s', (meters, expected) => {
  expect(getFormatters('en-US', 'mi').formatDistance(meters)).toBe(expected);
});

test('money follows the locale', () => {
  expect(getFormatters('de-DE').formatMoney(1234.5, 'EUR')).toBe('1.234,50\u00a0€');
});

test('a fraction is kept in a currency without minor units', () => {
  expect(getFormatters('en-US').formatMoney(100.5, 'JPY')).toBe('¥100.50');
});

test('dates use the Gregorian calendar in Thai', () => {
  expect(getFormatters('th-TH').formatDate('2027-03-14')).toContain('2027');
});

test.each([
  ['2027-05-14', '2027-05-16', '14 May – 16 May'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
  ['2027-05-14', null, '14 May'],
])('the range from %s to %s is written as %s in 2027', (startDate, endDate, expected) => {
  expect(getFormatters('en-GB').formatDateRange(startDate, endDate, 2027)).toBe(expected);
});

test.each([
  ['en-GB', /^08:05$/],
  ['en-US', /^8:05\sAM$/],
])('a time of day follows the clock of %s', (languageTag, expected) => {
  expect(getFormatters(languageTag).formatTimeOfDay(485)).toMatch(expected);
});

test('Arabic uses the same digits as counts and coordinates', () => {
  expect(getFormatters('ar-EG').formatDate('2027-03-14')).toMatch(/14.*2027/);
});
