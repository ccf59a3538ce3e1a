import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation.js';

/**
 * Asks before the screen is left while `hasUnsavedInput`.
 * Returns `allowLeaving()`, which a form calls after saving and before it navigates.
 */
export function useUnsavedInputGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isLeavingAllowedRef.current ||
      (await requestConfirmation({
        title: t('unsavedInput.title'),
        message: t('unsavedInput.message'),
        confirmLabel: t('unsavedInput.discard'),
        cancelLabel: t('unsavedInput.keepEditing'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
