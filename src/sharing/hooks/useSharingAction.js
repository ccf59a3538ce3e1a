import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../core/useIsConnected.js';
import { useErrorSnackbar } from '../../trips/hooks/useErrorSnackbar.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/**
 * Returns `{ isPending, runAction }` for a control whose request needs a connection.
 * `runAction(action)` never rejects: a snackbar says that the device is offline or why it failed.
 */
export function useSharingAction() {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [isPending, setIsPending] = useState(false);

  async function runAction(action) {
    if (!isConnected) {
      showSnackbar({ message: t('common.needsConnection') });
      return;
    }
    setIsPending(true);
    try {
      await action();
    } catch (error) {
      showError(error);
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
