import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';

/** Returns the pending and refused operations of one trip, or all of them without `tripId`. */
export function useQueuedOperations(tripId) {
  const operations = useStore(useServices().operationQueue.store, (state) => state.operations);
  return useMemo(
    () => (tripId ? operations.filter((operation) => operation.tripId === tripId) : operations),
    [operations, tripId],
  );
}
