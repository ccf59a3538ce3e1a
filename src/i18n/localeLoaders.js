// require() inside a function keeps a locale unevaluated until it is chosen.
export const LOCALE_LOADERS = {
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
};

export const ENGLISH_PARTS = [
  require('./locales/parts/account.json'),
  require('./locales/parts/map.json'),
  require('./locales/parts/places.json'),
  require('./locales/parts/sharing.json'),
  require('./locales/parts/suggestions.json'),
  require('./locales/parts/sync.json'),
  require('./locales/parts/trips.json'),
];
