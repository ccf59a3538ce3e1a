import { useTranslation } from 'react-i18next';
import { useServices } from '../core/ServicesContext.js';
import { useSnackbar } from './useSnackbar.js';

/** Returns `openUrl(url)`, which opens the browser and reports a failure in a snackbar. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { linking } = useServices().adapters;
  const showSnackbar = useSnackbar();

  return function openUrl(url) {
    linking.openUrl(url).catch(() => showSnackbar({ message: t('errors.unexpected') }));
  };
}
