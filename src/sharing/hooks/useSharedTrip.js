import { useCallback } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import { useFocusedRequest } from './useFocusedRequest.js';

/** Returns the request (see `useFocusedRequest`) for `{ trip, memberStatus, tripId }`. */
export function useSharedTrip(token) {
  const { sharingService } = useServices();

  const loadSharedTrip = useCallback(async () => {
    const { trip, ...membership } = await sharingService.getSharedTrip(token);
    const stops = trip.stops.map((stop, index) => ({ ...stop, id: String(index) }));
    return { trip: { ...trip, stops }, ...membership };
  }, [sharingService, token]);

  return useFocusedRequest(loadSharedTrip);
}
