import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';
import { useIsConnected } from '../../core/useIsConnected.js';
import { listViewCells } from '../services/viewCells.js';
import { useRetry } from './useRetry.js';

const RETRY_DELAY_MS = 5000;

/**
 * Keeps the cells of a view loaded while the screen is focused. Returns `{ status, retry }`;
 * `status` is `loading`, `loaded`, `offline` or `failed`.
 */
export function useViewCells(camera, size, position) {
  const { placeRepository } = useServices();
  const { cells, revision } = useStore(placeRepository.cellStore);
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  // Compared by content, so that a moving traveler does not restart a load and its timeout.
  const cellListJson = useMemo(
    () => JSON.stringify(listViewCells(camera, size, position)),
    [camera, size, position],
  );
  const geohashes = useMemo(() => JSON.parse(cellListJson), [cellListJson]);
  const [lastLoad, setLastLoad] = useState({ status: 'loaded' });
  const [attemptCount, retry] = useRetry(
    lastLoad.status === 'offline' && isConnected && lastLoad,
    RETRY_DELAY_MS,
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    placeRepository.loadCells(geohashes, { signal: controller.signal }).then((status) => {
      if (controller.signal.aborted) return;
      // A success that follows a success keeps the state, which spares each pan a second render.
      setLastLoad((previous) =>
        status === 'loaded' && previous.status === status ? previous : { status },
      );
    });
    return () => controller.abort();
  }, [placeRepository, geohashes, isFocused, isConnected, revision, attemptCount]);

  function getStatus() {
    if (!isConnected) return 'offline';
    if (lastLoad.status !== 'loaded') return lastLoad.status;
    return geohashes.every((geohash) => cells.has(geohash)) ? 'loaded' : 'loading';
  }

  function retryLoad() {
    setLastLoad({ status: 'loaded' });
    retry();
  }

  return { status: getStatus(), retry: retryLoad };
}
