import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createInstance } from 'i18next';
import { DEFAULT_LOCALE, isRtlLocale, resolveLocale } from '../domain/locales.js';

const LOCALE_DIRECTORY = fileURLToPath(new URL('../locales', import.meta.url));
const MILE_REGIONS = ['GB', 'LR', 'MM', 'US'];
const METERS_PER_UNIT = { kilometer: 1000, mile: 1609.344 };

const resources = Object.fromEntries(
  readdirSync(LOCALE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      { translation: JSON.parse(readFileSync(path.join(LOCALE_DIRECTORY, fileName), 'utf8')) },
    ]),
);
const i18n = createInstance();
// The `html` tag escapes the finished sentence.
i18n.init({
  resources,
  fallbackLng: DEFAULT_LOCALE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the translated locale that `languageTag` asks for, or null when there is none. */
function findLocale(languageTag) {
  try {
    const { language, region } = new Intl.Locale(languageTag);
    const code = resolveLocale(language);
    const isFallback = code === DEFAULT_LOCALE && language !== DEFAULT_LOCALE;
    return !isFallback && code in resources ? new Intl.Locale(code, { region }) : null;
  } catch {
    // Accept-Language can hold "*" or a malformed tag.
    return null;
  }
}

function createDateFormatters(locale) {
  // A YYYY-MM-DD string parses as midnight UTC, so UTC gives the same day back.
  const createFormat = (options) =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
  const dayFormat = createFormat({ weekday: 'short', day: 'numeric', month: 'long' });
  const rangeFormat = createFormat({ dateStyle: 'long' });
  return {
    formatDay: (date) => dayFormat.format(new Date(date)),
    /** Returns null for a trip without dates. */
    formatTripDates({ startDate, endDate }) {
      const dates = [startDate, endDate].filter(Boolean).map((date) => new Date(date));
      return dates.length > 0 ? rangeFormat.formatRange(dates[0], dates.at(-1)) : null;
    },
  };
}

function createNumberFormatters(locale) {
  const unit = MILE_REGIONS.includes(locale.region) ? 'mile' : 'kilometer';
  const distanceFormat = new Intl.NumberFormat(locale, { style: 'unit', unit });
  return {
    formatInteger: new Intl.NumberFormat(locale).format,
    formatMoney: (amount, currency) =>
      amount.toLocaleString(locale, {
        style: 'currency',
        currency,
        ...(!Number.isInteger(amount) && { minimumFractionDigits: 2 }),
      }),
    formatDistance(meters) {
      const distance = meters / METERS_PER_UNIT[unit];
      return distanceFormat.format(Number(distance.toFixed(distance < 10 ? 1 : 0)));
    },
  };
}

/**
 * Returns `t` and the formatters for the first of `languageTags` that has a file in
 * functions/locales/, or for English.
 */
export function createLocalizer(languageTags) {
  const locale = languageTags.map(findLocale).find(Boolean) ?? new Intl.Locale(DEFAULT_LOCALE);
  return {
    language: locale.language,
    direction: isRtlLocale(locale.language) ? 'rtl' : 'ltr',
    t: i18n.getFixedT(locale.language),
    ...createDateFormatters(locale),
    ...createNumberFormatters(locale),
  };
}
