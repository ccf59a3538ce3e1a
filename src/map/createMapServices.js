import { z } from 'zod';
import { EMPTY_FILTERS, filtersSchema } from '../../functions/domain/filters.js';
import { createSearchServices } from './search/createSearchServices.js';
import { createPersistedStore } from './services/createPersistedStore.js';
import { WORLD_CAMERA } from './viewport.js';

const cameraSchema = z.object({ lat: z.number(), lon: z.number(), zoom: z.number() });

/** `filterStore` holds `{ filters }` and `mapViewStore` holds `{ camera }`. */
export function createMapServices(services) {
  const { sessionStore, placeRepository } = services;
  const { storage } = services.adapters;
  const filters = createPersistedStore({
    storage,
    field: 'filters',
    schema: filtersSchema,
    initialValue: EMPTY_FILTERS,
  });
  const camera = createPersistedStore({
    storage,
    field: 'camera',
    schema: cameraSchema,
    initialValue: WORLD_CAMERA,
  });

  // The cache and the stored view show where the traveler has been.
  function clearViewedAreas({ endReason }) {
    if (endReason !== 'deleted') return;
    Promise.all([placeRepository.clearCache(), camera.removeStoredValue()]).catch(console.warn);
  }

  function startMapServices() {
    const stopFunctions = [
      filters.start(),
      camera.start(),
      sessionStore.subscribe(clearViewedAreas),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    filterStore: filters.store,
    mapViewStore: camera.store,
    ...createSearchServices(services),
    start: startMapServices,
  };
}
