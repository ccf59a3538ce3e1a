import { useState } from 'react';
import { useTrip } from '../sync/useTrip.js';

/** Like `useTrip`, but keeps the last `trip` after it is gone, so that a form keeps its text. */
export function useRetainedTrip(tripId) {
  const { trip, status } = useTrip(tripId);
  const [lastTrip, setLastTrip] = useState(trip);
  if (trip && trip !== lastTrip) setLastTrip(trip);
  return { trip: trip ?? lastTrip, status };
}
