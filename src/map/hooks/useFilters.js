import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';

/** Returns the saved filters and their setter. */
export function useFilters() {
  const { filterStore } = useServices();
  const filters = useStore(filterStore, (state) => state.filters);
  return [filters, (nextFilters) => filterStore.setState({ filters: nextFilters })];
}
