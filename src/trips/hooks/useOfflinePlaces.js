import { useEffect, useState } from 'react';
import { useServices } from '../../core/ServicesContext.js';

/**
 * Saves the places around `stops` for offline use. `progress` is a fraction while saving and null
 * otherwise; `expiresAt` is null unless every stop is covered; `failure` is 'offline', 'tooLarge',
 * 'failed' or null.
 */
export function useOfflinePlaces(stops) {
  const { placeRepository, adapters } = useServices();
  const [expiresAt, setExpiresAt] = useState(null);
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  const isSaving = progress !== null;

  useEffect(() => {
    if (isSaving) return undefined;
    let isCurrent = true;
    placeRepository
      .getOfflineExpiry(stops)
      .then((expiry) => isCurrent && setExpiresAt(expiry), console.warn);
    return () => {
      isCurrent = false;
    };
  }, [stops, isSaving, placeRepository]);

  async function savePlaces() {
    setFailure(null);
    setProgress(0);
    const result = await placeRepository
      .saveForOffline(stops, { onProgress: setProgress })
      .catch(() => ({ status: 'failed', expiresAt: null }));
    if (result.status === 'saved') adapters.haptics.playSuccess();
    else setFailure(result.status);
    setExpiresAt(result.expiresAt);
    setProgress(null);
  }

  return { expiresAt, progress, failure, savePlaces };
}
