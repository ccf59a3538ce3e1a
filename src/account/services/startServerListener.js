import { onSnapshot } from 'firebase/firestore';

/**
 * Listens to a Firestore document or query. `onServerSnapshot` receives only snapshots that are
 * in sync with the server, since an offline one is empty or partial. `onUnavailable(error)` runs
 * for the others. Firestore ends a listener that fails, so it restarts on foreground.
 * Returns `{ restart, stop }`.
 */
export function startServerListener({ target, appState, onServerSnapshot, onUnavailable }) {
  let unsubscribe = null;
  let hasFailed = false;

  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
    else onUnavailable?.({ code: 'unavailable' });
  }

  function handleError(error) {
    hasFailed = true;
    onUnavailable?.(error);
  }

  function restartListener() {
    unsubscribe?.();
    hasFailed = false;
    unsubscribe = onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, handleError);
  }

  restartListener();
  const unsubscribeAppState = appState.subscribe(
    (isActive) => isActive && hasFailed && restartListener(),
  );

  function stopListener() {
    unsubscribe();
    unsubscribeAppState();
  }

  return { restart: restartListener, stop: stopListener };
}
