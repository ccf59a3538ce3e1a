import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { ENGLISH_PARTS, LOCALE_LOADERS } from './localeLoaders.js';

/** Returns a ready i18next instance that holds only `locale`. */
export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: {
      en: { translation: LOCALE_LOADERS.en() },
      [locale]: { translation: LOCALE_LOADERS[locale]?.() ?? {} },
    },
    initAsync: false,
    // React Native renders values as text; a value that looks like a placeholder stays literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  ENGLISH_PARTS.forEach((part) => i18n.addResourceBundle('en', 'translation', part, true, true));
  return i18n;
}
