// require() inside a function keeps a locale unevaluated until it is chosen.
export const LOCALE_LOADERS = {
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
};
