import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';

/** Returns `getErrorText(fieldError, maxLength)` for the messages of the trip and stop schemas. */
export function useFieldErrorText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (fieldError, maxLength = 0) =>
    fieldError && t(`tripFieldErrors.${fieldError.message}`, { max: formatNumber(maxLength) });
}
