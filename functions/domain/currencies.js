import { data as packagedCurrencies } from 'currency-codes';

// Added to ISO 4217 after the list in currency-codes was published.
const NEWER_CURRENCIES = [
  { code: 'XCG', currency: 'Caribbean Guilder', countries: ['Curaçao', 'Sint Maarten'] },
];

/** ISO 4217, ordered by code. A withdrawn code must stay, because stored trips may use it. */
export const ISO_CURRENCIES = [...packagedCurrencies, ...NEWER_CURRENCIES].sort((first, second) =>
  first.code < second.code ? -1 : 1,
);
