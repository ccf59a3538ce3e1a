import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';
import { getErrorMessage } from '../../core/errors.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/** Returns the settings and `changeSettings(changes)`, which reports a failure in a snackbar. */
export function useSettings() {
  const { t } = useTranslation();
  const { settingsStore, updateSettings } = useServices();
  const showSnackbar = useSnackbar();

  function changeSettings(changes) {
    updateSettings(changes).catch((error) => showSnackbar({ message: getErrorMessage(t, error) }));
  }

  return { ...useStore(settingsStore), changeSettings };
}
