import { createFormatters } from '../../src/i18n/createFormatters.js';
import { createI18n } from '../../src/i18n/createI18n.js';

/** Returns what `useTextContext` returns in British English. */
export function createTextContext({ units = 'km' } = {}) {
  const { t } = createI18n('en');
  return { t, language: 'en', formatters: createFormatters({ languageTag: 'en-GB', units, t }) };
}
