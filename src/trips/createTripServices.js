import { createTripEditor } from './sync/createTripEditor.js';
import { createTripSync } from './sync/createTripSync.js';

export function createTripServices(services) {
  const { adapters, operationQueue } = services;
  const { tripStore, flushTrips, flushTrip, start } = createTripSync(services);
  const tripEditor = createTripEditor({
    getTrip: (tripId) => tripStore.getState().tripsById[tripId],
    enqueue: operationQueue.enqueue,
    createId: adapters.device.createId,
  });

  return { tripStore, tripService: { ...tripEditor, flushTrips, flushTrip }, start };
}
