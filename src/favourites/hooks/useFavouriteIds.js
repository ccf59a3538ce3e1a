import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';

/** Returns the Set of saved place ids. Its identity changes only with its content. */
export function useFavouriteIds() {
  return useStore(useServices().favouriteStore, (state) => state.favouriteIds);
}
