import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';
import { useIsConnected } from '../../core/useIsConnected.js';

/** Returns true without a network, and also when the network is up but the server is silent. */
export function useIsOffline() {
  const isUnreachable = useStore(useServices().tripStore, (state) => state.isUnreachable);
  return !useIsConnected() || isUnreachable;
}
