import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';

/** Returns this device's snapshot of the place that a stop links to, or null. */
export function useStopPlace(placeId) {
  const { stopPlaces } = useServices();
  return useStore(stopPlaces.store, (state) => state.snapshots[placeId]?.place ?? null);
}
