import { useEffect, useReducer } from 'react';
import { useServices } from '../../core/ServicesContext.js';

/**
 * Returns `[attemptCount, retry]`. The count also rises when the app returns to the foreground,
 * and `delayMs` after each new `failure` object.
 */
export function useRetry(failure, delayMs) {
  const { appState } = useServices().adapters;
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);

  useEffect(() => appState.subscribe((isActive) => isActive && retry()), [appState]);

  useEffect(() => {
    if (!failure) return undefined;
    const timeoutId = setTimeout(retry, delayMs);
    return () => clearTimeout(timeoutId);
  }, [failure, delayMs]);

  return [attemptCount, retry];
}
