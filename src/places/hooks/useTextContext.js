import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';

/** Returns `{ t, language, formatters }`, which the functions that describe a place take. */
export function useTextContext() {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language, formatters: useFormatters() };
}
