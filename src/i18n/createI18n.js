import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { LOCALE_LOADERS } from './localeLoaders.js';

/** Returns a ready i18next instance that holds only `locale`. A test keeps every locale complete. */
export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: false,
    resources: { [locale]: { translation: LOCALE_LOADERS[locale]() } },
    initAsync: false,
    // React Native renders values as text; a value that looks like a placeholder stays literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}
