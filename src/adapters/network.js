import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /** Calls `listener(isConnected)` with the current state and on each change. States can repeat. */
  subscribe(listener) {
    // isInternetReachable is ignored: Android reports false on networks that block its probe.
    const handleState = (state) => listener(state.isConnected !== false);
    getNetworkStateAsync().then(handleState, console.warn);
    const subscription = addNetworkStateListener(handleState);
    return () => subscription.remove();
  },
};
