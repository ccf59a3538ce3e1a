import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../core/ServicesContext.js';

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel })`, which shows the
 * system dialog for an action that cannot be undone and resolves with true when it is confirmed.
 */
export function useConfirmation() {
  const { t } = useTranslation();
  const { dialogs } = useServices().adapters;
  return useCallback(
    (dialog) => dialogs.requestConfirmation({ cancelLabel: t('common.cancel'), ...dialog }),
    [dialogs, t],
  );
}
