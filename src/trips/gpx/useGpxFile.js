import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import { readGpxFile } from './readGpxFile.js';

/**
 * Returns `pickFile()` and the outcome of the last pick: `{ fileName, isReading, preview, error }`.
 * Cancelling the picker changes nothing.
 */
export function useGpxFile() {
  const { t } = useTranslation();
  const { files } = useServices().adapters;
  const [state, setState] = useState({});
  const isPickingRef = useRef(false);

  function getDefaultName(number, source) {
    if (source !== 'track') return t('gpx.waypointName', { number });
    return number === 1 ? t('gpx.trackStart') : t('gpx.trackEnd');
  }

  async function pickFile() {
    // The system picker rejects a second request while it is open.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    let file = null;
    try {
      file = await files.pickFile();
      if (!file) return;
      setState({ fileName: file.name, isReading: true });
      setState({ fileName: file.name, preview: await readGpxFile(file, getDefaultName) });
    } catch (error) {
      setState({ fileName: file?.name, error });
    } finally {
      isPickingRef.current = false;
    }
  }

  return { ...state, pickFile };
}
