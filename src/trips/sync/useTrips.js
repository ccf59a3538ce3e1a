import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';
import { useIsOffline } from './useIsOffline.js';

/**
 * Returns `{ trips, isLoading, isOffline }`. `trips` are the user's `TripView`s (see
 * replayOperations.js) in no particular order. `isLoading` lasts until there is a trip to show,
 * the server has answered, or it has proved unreachable.
 */
export function useTrips() {
  const { tripsById, isLoaded, isComplete } = useStore(useServices().tripStore);
  const isOffline = useIsOffline();
  const trips = useMemo(() => Object.values(tripsById), [tripsById]);
  const isAwaitingServer = trips.length === 0 && !isComplete && !isOffline;
  return { trips, isLoading: !isLoaded || isAwaitingServer, isOffline };
}
