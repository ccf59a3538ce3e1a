import { createPositionStore } from './position/createPositionStore.js';
import { createPlaceRepository } from './tiles/createPlaceRepository.js';
import { createTileSource } from './tiles/createTileSource.js';

export function createPlaceServices({ adapters, connectivityStore }) {
  const { backend, storage, clock } = adapters;
  const { positionStore, start } = createPositionStore(adapters);
  const tileSource = createTileSource(backend.firestore);
  const placeRepository = createPlaceRepository({ tileSource, storage, clock, connectivityStore });
  return { positionStore, placeRepository, start };
}
