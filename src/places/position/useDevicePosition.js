import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';

/** Returns `{ status, position, requestPosition }`; see `createPositionStore`. */
export function useDevicePosition() {
  return useStore(useServices().positionStore);
}
