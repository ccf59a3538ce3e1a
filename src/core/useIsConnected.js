import { useStore } from 'zustand';
import { useServices } from './ServicesContext.js';

export function useIsConnected() {
  return useStore(useServices().connectivityStore, (state) => state.isConnected);
}
