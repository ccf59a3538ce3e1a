import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../core/errors.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/** Returns `showError(error)`, for an action that has no form to show its failure in. */
export function useErrorSnackbar() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (error) => showSnackbar({ message: getErrorMessage(t, error) });
}
