import { useEffect, useState } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import { useIsConnected } from '../../core/useIsConnected.js';

const LOADING_STATE = { isLoading: true, place: null, error: null };

/**
 * Fetches a place from the server, never from the cache. Returns `{ isLoading, place, error, retryLoad }`;
 * `place` stays null when it has left the catalogue, and when `placeId` is null.
 */
export function useCurrentPlace(placeId) {
  const { placeRepository } = useServices();
  const isConnected = useIsConnected();
  const [state, setState] = useState(LOADING_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!placeId) return undefined;
    let isCurrent = true;
    placeRepository.fetchPlace(placeId).then(
      (place) => isCurrent && setState({ isLoading: false, place, error: null }),
      (error) =>
        isCurrent &&
        setState(({ place }) => ({ isLoading: false, place, error: place ? null : error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [placeRepository, placeId, isConnected, attemptCount]);

  function retryLoad() {
    setState(LOADING_STATE);
    setAttemptCount(attemptCount + 1);
  }

  return placeId
    ? { ...state, retryLoad }
    : { isLoading: false, place: null, error: null, retryLoad };
}
