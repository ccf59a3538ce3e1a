import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../account/hooks/useSession.js';
import { useServices } from '../../core/ServicesContext.js';
import { useIsOffline } from './useIsOffline.js';

function getStatus({ tripsById, isLoaded, isComplete }, tripId, isOffline) {
  if (tripsById[tripId]) return 'ready';
  if (isComplete) return 'gone';
  return isLoaded && isOffline ? 'unavailable' : 'loading';
}

/**
 * Returns `{ trip, status, isOffline }`. `trip` is a live `TripView` (see replayOperations.js), or
 * null unless `status` is 'ready'. The other statuses are 'loading', 'unavailable' (offline and not
 * on this device), 'gone' (deleted, or the user is no longer a member) and 'signedOut'.
 */
export function useTrip(tripId) {
  const { tripStore, stopPlaces } = useServices();
  const { user } = useSession();
  const isOffline = useIsOffline();
  const trip = useStore(tripStore, (state) => state.tripsById[tripId] ?? null);
  const status = useStore(tripStore, (state) => getStatus(state, tripId, isOffline));
  const stops = trip?.stops;

  useEffect(() => {
    if (stops && !isOffline) stopPlaces.refreshPlaces(stops);
  }, [stops, isOffline, stopPlaces]);

  return { trip, status: user ? status : 'signedOut', isOffline };
}
