import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';

/** Returns `{ status, user, endReason }`; see `createSession`. `user` is null for a guest. */
export function useSession() {
  return useStore(useServices().sessionStore);
}
