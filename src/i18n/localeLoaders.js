// require() inside a function keeps a locale unevaluated until it is chosen.
export const LOCALE_LOADERS = {
  ar: () => require('./locales/ar.json'),
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
  ja: () => require('./locales/ja.json'),
};
