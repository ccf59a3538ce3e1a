/** The supported languages by code, each named in its own language. */
export const LOCALE_NAMES = {
  id: 'Bahasa Indonesia',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  hu: 'Magyar',
  nl: 'Nederlands',
  nb: 'Norsk bokmål',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  fi: 'Suomi',
  sv: 'Svenska',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  hi: 'हिन्दी',
  th: 'ไทย',
  ko: '한국어',
  zh: '中文',
  ja: '日本語',
};

export const LOCALES = Object.keys(LOCALE_NAMES);
export const DEFAULT_LOCALE = 'en';

// Android reports Indonesian as "in"; Norwegian devices can report "no" or "nn".
const LOCALES_BY_ALIAS = { in: 'id', no: 'nb', nn: 'nb' };

/** Returns the supported locale for a BCP 47 `languageTag`, or the default locale. */
export function resolveLocale(languageTag) {
  const language = (languageTag ?? '').toLowerCase().split('-')[0];
  const locale = LOCALES_BY_ALIAS[language] ?? language;
  return LOCALES.includes(locale) ? locale : DEFAULT_LOCALE;
}

export function isRtlLocale(locale) {
  return locale === 'ar';
}
