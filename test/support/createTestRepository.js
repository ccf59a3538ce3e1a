import { createStore } from 'zustand/vanilla';
import { createPlaceRepository } from '../../src/places/tiles/createPlaceRepository.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { createMemoryTileSource } from './createMemoryTileSource.js';

/** Returns a place repository over `places`, its parts, and controls for time and restarts. */
export function createTestRepository(
  places,
  { storage = createMemoryStorage(), queryTimeoutMs } = {},
) {
  let nowMs = Date.UTC(2027, 0, 12);
  const parts = {
    tileSource: createMemoryTileSource(places),
    storage,
    clock: { getTimeMs: () => nowMs },
    connectivityStore: createStore(() => ({ isConnected: true })),
    queryTimeoutMs,
  };
  const device = {
    ...parts,
    repository: createPlaceRepository(parts),
    advanceTime: (durationMs) => (nowMs += durationMs),
    /** Waits for cache writes, then replaces `repository` as a new process would. */
    async restart() {
      await device.repository.getCacheSize();
      device.repository = createPlaceRepository(parts);
      parts.tileSource.queries.length = 0;
    },
    listLoadedEntries: () =>
      [...device.repository.cellStore.getState().cells.values()].flatMap((cell) => cell.entries),
  };
  return device;
}
