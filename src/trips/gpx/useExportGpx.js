import { useTranslation } from 'react-i18next';
import {
  getGpxFileName,
  GPX_MIME_TYPE,
  serializeGpx,
} from '../../../functions/domain/gpx/serializeGpx.js';
import { getErrorMessage } from '../../core/errors.js';
import { useServices } from '../../core/ServicesContext.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/** Returns `exportGpx({ title, stops })`, which opens the share sheet and reports its own failure. */
export function useExportGpx() {
  const { t } = useTranslation();
  const { files } = useServices().adapters;
  const showSnackbar = useSnackbar();

  return async function exportGpx(trip) {
    const fileName = getGpxFileName(trip.title);
    try {
      await files.shareFile({ fileName, mimeType: GPX_MIME_TYPE, text: serializeGpx(trip) });
    } catch (error) {
      showSnackbar({ message: getErrorMessage(t, error) });
    }
  };
}
