import { useStore } from 'zustand';
import { useServices } from '../core/ServicesContext.js';
import AmenityMap from './components/AmenityMap.js';

const selectIsLoaded = (state) => state.isLoaded;

/** Waits for the saved camera, filters and searches, so that the map opens where it was left. */
export default function AmenityMapScreen(screenProps) {
  const { filterStore, mapViewStore, searchHistoryStore } = useServices();
  const areFiltersLoaded = useStore(filterStore, selectIsLoaded);
  const isCameraLoaded = useStore(mapViewStore, selectIsLoaded);
  const isHistoryLoaded = useStore(searchHistoryStore, selectIsLoaded);
  return areFiltersLoaded && isCameraLoaded && isHistoryLoaded ? (
    <AmenityMap {...screenProps} />
  ) : null;
}
