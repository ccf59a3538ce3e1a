import { createAccountServices } from './account/createAccountServices.js';
import { createCoreServices } from './core/createCoreServices.js';
import { createFavouriteServices } from './favourites/createFavouriteServices.js';
import { createMapServices } from './map/createMapServices.js';
import { createOfflineServices } from './offline/createOfflineServices.js';
import { createPlaceServices } from './places/createPlaceServices.js';
import { createProfileServices } from './profile/createProfileServices.js';
import { createSharingServices } from './sharing/createSharingServices.js';
import { createSuggestionServices } from './suggestions/createSuggestionServices.js';
import { createTripServices } from './trips/createTripServices.js';

// Each factory receives the services of those before it.
const SERVICE_FACTORIES = [
  createCoreServices,
  createOfflineServices,
  createAccountServices,
  createPlaceServices,
  createFavouriteServices,
  createMapServices,
  createTripServices,
  createSharingServices,
  createSuggestionServices,
  createProfileServices,
];

/** Builds every store and service. `startServices()` starts them and returns the stop function. */
export function createServices(adapters) {
  const services = { adapters };
  const startFunctions = [];
  for (const createFeatureServices of SERVICE_FACTORIES) {
    const { start, ...featureServices } = createFeatureServices(services);
    Object.assign(services, featureServices);
    if (start) startFunctions.push(start);
  }

  function startServices() {
    const stopFunctions = startFunctions.map((start) => start());
    return () => stopFunctions.reverse().forEach((stop) => stop());
  }

  return { services, startServices };
}
