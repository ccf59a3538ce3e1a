import pLimit from 'p-limit';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs `flush`, never twice at once: now, after an edit, on reconnect, on foreground and, after
 * it rejects, on a back-off timer. `requestFlush()` resolves after the next run, failed or not.
 */
export function startFlusher({ flush, userQueue, connectivityStore, appState }) {
  const limit = pLimit(1);
  let nextRun = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  async function runFlush() {
    nextRun = null;
    clearTimeout(retryTimer);
    if (isStopped || !connectivityStore.getState().isConnected) return;
    try {
      await flush();
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      if (isStopped) return;
      retryTimer = setTimeout(requestFlush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function requestFlush() {
    nextRun ??= limit(runFlush);
    return nextRun;
  }

  const unsubscribes = [
    userQueue.store.subscribe((state, previous) => {
      if (state.operations.length > previous.operations.length) requestFlush();
    }),
    connectivityStore.subscribe(({ isConnected }) => isConnected && requestFlush()),
    appState.subscribe((isActive) => isActive && requestFlush()),
  ];
  requestFlush();

  function stopFlusher() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  return { requestFlush, stop: stopFlusher };
}
