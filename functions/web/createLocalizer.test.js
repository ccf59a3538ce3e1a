import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createLocalizer } from './createLocalizer.js';

const TRANSLATED_LOCALES = readdirSync(new URL('../locales', import.meta.url)).map((fileName) =>
  path.basename(fileName, '.json'),
);

test.each(TRANSLATED_LOCALES)('%s is chosen ahead of a later preference', (language) => {
  expect(createLocalizer([language, 'en'])).toMatchObject({
    language,
    direction: language === 'ar' ? 'rtl' : 'ltr',
  });
});

test('unsupported and malformed tags are skipped', () => {
  const { formatDistance } = createLocalizer(['*', 'not a tag', 'sw-KE', 'en-US']);

  expect(formatDistance(16_093)).toBe('10 mi');
});

test('English is the default', () => {
  expect(createLocalizer([]).language).toBe('en');
});

test('a trip with one date shows that date', () => {
  const { formatTripDates } = createLocalizer(['en-GB']);

  expect(formatTripDates({ startDate: null, endDate: '2027-03-14' })).toBe('14 March 2027');
});

test('a trip without dates shows none', () => {
  expect(createLocalizer([]).formatTripDates({ startDate: null, endDate: null })).toBeNull();
});
