import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { isNetworkError } from '../../core/errors.js';
import { useServices } from '../../core/ServicesContext.js';
import { useIsConnected } from '../../core/useIsConnected.js';

/**
 * Calls `sendRequest`, which must be memoised, whenever the screen gains focus, the app returns to
 * the foreground or the device reconnects. Returns `{ data, error, reloadData }`. `data` survives a
 * network error, and is dropped when the server refuses the request.
 */
export function useFocusedRequest(sendRequest) {
  const { appState } = useServices().adapters;
  const isConnected = useIsConnected();
  const [state, setState] = useState({ data: null, error: null });
  const latestRequestIdRef = useRef(0);

  const reloadData = useCallback(async () => {
    const requestId = ++latestRequestIdRef.current;
    const updateIfLatest = (update) => requestId === latestRequestIdRef.current && setState(update);
    setState(({ data }) => ({ data, error: null }));
    try {
      updateIfLatest({ data: await sendRequest(), error: null });
    } catch (error) {
      updateIfLatest(({ data }) => ({ data: isNetworkError(error) ? data : null, error }));
    }
  }, [sendRequest]);

  useFocusEffect(
    useCallback(() => {
      if (!isConnected) return undefined;
      reloadData();
      return appState.subscribe((isActive) => isActive && reloadData());
    }, [appState, isConnected, reloadData]),
  );

  return { ...state, reloadData };
}
