import { useEffect, useState } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import { useIsConnected } from '../../core/useIsConnected.js';

/**
 * Returns an owned trip's live `{ link, members }`, each null while it loads, with `error` and
 * `retryLoad`. The trip's queued edits are sent first, so that others see what its owner sees.
 */
export function useSharingSettings(tripId) {
  const { sharingService, tripService } = useServices();
  const isConnected = useIsConnected();
  const [state, setState] = useState({ link: null, members: null, error: null });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isConnected) return undefined;
    let isCancelled = false;
    let unsubscribeFunctions = [];
    const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));
    const handleError = (error) => !isCancelled && updateState({ error });

    function subscribeToSettings() {
      if (isCancelled) return;
      unsubscribeFunctions = [
        sharingService.subscribeToShareLink(tripId, (link) => updateState({ link }), handleError),
        sharingService.subscribeToMembers(
          tripId,
          (members) => updateState({ members }),
          handleError,
        ),
      ];
    }

    updateState({ error: null });
    tripService.flushTrip(tripId).then(subscribeToSettings, handleError);
    return () => {
      isCancelled = true;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [attemptCount, isConnected, sharingService, tripId, tripService]);

  return { ...state, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
