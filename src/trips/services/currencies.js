import { ISO_CURRENCIES } from '../../../functions/domain/currencies.js';

const FALLBACK_CURRENCY = 'EUR';
// ISO 4217 also lists funds, metals and test codes, in which nobody pays.
const UNIT_OF_ACCOUNT_PATTERN = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;
const CURRENCIES = ISO_CURRENCIES.filter(({ code }) => !UNIT_OF_ACCOUNT_PATTERN.test(code));

const namesByKey = new Map();

export function getDefaultCurrency(deviceCurrencyCode) {
  const isListed = CURRENCIES.some(({ code }) => code === deviceCurrencyCode);
  return isListed ? deviceCurrencyCode : FALLBACK_CURRENCY;
}

// Hermes has no Intl.DisplayNames, so the name is cut out of a formatted "1 euro".
function readCurrencyName(code, languageTag) {
  const name = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .replace(/[1١]/, '')
    .trim();
  return name.charAt(0).toLocaleUpperCase(languageTag) + name.slice(1);
}

export function getCurrencyName(code, languageTag) {
  const key = `${languageTag}:${code}`;
  if (!namesByKey.has(key)) namesByKey.set(key, readCurrencyName(code, languageTag));
  return namesByKey.get(key);
}

/** Returns the codes whose code, name or country contains `query`, with `preferredCodes` first. */
export function findCurrencyCodes({ query, languageTag, preferredCodes }) {
  const searchText = query.trim().toLowerCase();
  const containsQuery = (text) => text.toLowerCase().includes(searchText);
  const getRank = (code) => {
    if (code.toLowerCase() === searchText) return 0;
    return preferredCodes.includes(code) ? 1 : 2;
  };
  return CURRENCIES.filter(
    ({ code, currency, countries }) =>
      [code, currency, ...countries].some(containsQuery) ||
      containsQuery(getCurrencyName(code, languageTag)),
  )
    .map(({ code }) => code)
    .sort((first, second) => getRank(first) - getRank(second));
}
