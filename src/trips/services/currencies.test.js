import { findCurrencyCodes, getCurrencyName, getDefaultCurrency } from './currencies.js';

function findCodes(query, options) {
  return findCurrencyCodes({ query, languageTag: 'de', preferredCodes: [], ...options });
}

test.each([
  ['NZD', 'NZD'],
  ['XCG', 'XCG'],
  [null, 'EUR'],
  ['XXX', 'EUR'],
])('the default currency of a device with %s is %s', (deviceCode, expectedCode) => {
  expect(getDefaultCurrency(deviceCode)).toBe(expectedCode);
});

test.each([
  ['en', 'Swiss franc'],
  ['de', 'Schweizer Franken'],
  ['ar-EG', 'فرنك سويسري'],
])('the name of CHF in %s is %s', (languageTag, expectedName) => {
  expect(getCurrencyName('CHF', languageTag)).toBe(expectedName);
});

test.each(['chf', 'schweizer', 'Liechtenstein'])('the query %s finds CHF', (query) => {
  expect(findCodes(query)).toEqual(['CHF']);
});

test('an exact code comes before currencies that only contain it', () => {
  expect(findCodes('try')[0]).toBe('TRY');
});

test('preferred currencies come first', () => {
  expect(findCodes('', { preferredCodes: ['USD'] }).slice(0, 2)).toEqual(['USD', 'AED']);
});

test('gold is not offered, but the CFA franc is', () => {
  expect([findCodes('XAU'), findCodes('XOF')]).toEqual([[], ['XOF']]);
});
