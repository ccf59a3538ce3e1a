import { useTranslation } from 'react-i18next';
import { formatCoordinates } from '../../../functions/domain/coordinates.js';
import { useServices } from '../../core/ServicesContext.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/** Returns `copyCoordinates(point, message)`, which shows message once point is copied. */
export function useCopyCoordinates() {
  const { t } = useTranslation();
  const { clipboard } = useServices().adapters;
  const showSnackbar = useSnackbar();

  return async function copyCoordinates(point, message) {
    try {
      await clipboard.copyText(formatCoordinates(point));
      showSnackbar({ message });
    } catch {
      showSnackbar({ message: t('errors.unexpected') });
    }
  };
}
