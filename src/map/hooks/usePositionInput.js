import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/**
 * Fills a form's point from the device: `fillPosition()` passes the position to `onPosition`, or
 * says that there is none. A fix can take seconds, so any other input calls `cancelFill()`.
 */
export function usePositionInput(onPosition) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { status, requestPosition } = useDevicePosition();
  const isCancelledRef = useRef(false);

  async function fillPosition() {
    isCancelledRef.current = false;
    const position = await requestPosition();
    if (isCancelledRef.current) return;
    if (position) {
      onPosition(position);
    } else {
      // The form's keyboard would cover the snackbar.
      Keyboard.dismiss();
      showSnackbar({ message: t('map.location.unavailable') });
    }
  }

  function cancelFill() {
    isCancelledRef.current = true;
  }

  return { isLocating: status === 'locating', fillPosition, cancelFill };
}
