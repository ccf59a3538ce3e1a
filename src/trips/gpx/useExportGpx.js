import {
  getGpxFileName,
  GPX_MIME_TYPE,
  serializeGpx,
} from '../../../functions/domain/gpx/serializeGpx.js';
import { useServices } from '../../core/ServicesContext.js';
import { useErrorSnackbar } from '../hooks/useErrorSnackbar.js';

/** Returns `exportGpx({ title, stops })`, which opens the share sheet and reports its own failure. */
export function useExportGpx() {
  const { files } = useServices().adapters;
  const showError = useErrorSnackbar();

  return async function exportGpx(trip) {
    const fileName = getGpxFileName(trip.title);
    try {
      await files.shareFile({ fileName, mimeType: GPX_MIME_TYPE, text: serializeGpx(trip) });
    } catch (error) {
      showError(error);
    }
  };
}
