import { createConflictResolver } from './sync/conflicts.js';
import { createStopPlaces } from './sync/createStopPlaces.js';
import { createTripEditor } from './sync/createTripEditor.js';
import { createTripSync } from './sync/createTripSync.js';

export function createTripServices(services) {
  const { adapters, operationQueue, placeRepository } = services;
  const { tripStore, flushTrips, flushTrip, start: startSync } = createTripSync(services);
  const getTrip = (tripId) => tripStore.getState().tripsById[tripId];
  const stopPlaces = createStopPlaces({
    operationQueue,
    tripStore,
    fetchPlace: (placeId) => placeRepository.fetchPlace(placeId),
    clock: adapters.clock,
  });

  const tripService = {
    ...createTripEditor({
      getTrip,
      enqueue: operationQueue.enqueue,
      savePlace: stopPlaces.savePlace,
      createId: adapters.device.createId,
    }),
    ...createConflictResolver({
      getTrip,
      getUserQueue: () => operationQueue.store.getState().userQueue,
    }),
    flushTrips,
    flushTrip,
  };

  function startServices() {
    const stopFunctions = [startSync(), stopPlaces.start()];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { tripStore, tripService, stopPlaces, start: startServices };
}
