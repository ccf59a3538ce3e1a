import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';
import { useCurrentTime } from '../../places/hooks/useCurrentTime.js';
import { createPlaceIndex } from '../services/createPlaceIndex.js';

/** Returns the index of the loaded places under `filters`. With `open_now` it changes each minute. */
export function usePlaceIndex(filters) {
  const cells = useStore(useServices().placeRepository.cellStore, (state) => state.cells);
  const now = useCurrentTime();
  const nowMs = filters.conditions.includes('open_now') ? now.getTime() : 0;
  return useMemo(() => createPlaceIndex(cells, filters, nowMs), [cells, filters, nowMs]);
}
