import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../core/ServicesContext.js';
import { NEAR_ME_ZOOM } from '../services/viewCells.js';
import { useFilters } from './useFilters.js';

/** Applies `{ focus, place, placeId, category }` each time that another screen opens the map. */
export function useMapRouteParams(params, { moveCamera, selectPlace, clearSelection }) {
  const { placeRepository } = useServices();
  const [filters, setFilters] = useFilters();

  async function findPlace({ placeId, focus }) {
    const storedPlace = focus && (await placeRepository.findStoredPlace(placeId, focus));
    // Without a connection the map still shows the focus, under its offline banner.
    return storedPlace ?? placeRepository.fetchPlace(placeId).catch(() => null);
  }

  const applyParams = useEffectEvent(async ({ focus, place, placeId, category }, signal) => {
    clearSelection();
    if (category) setFilters({ ...filters, categories: [category] });
    if (focus) moveCamera({ ...focus, zoom: focus.zoom ?? NEAR_ME_ZOOM });
    const selectedPlace = place ?? (placeId && (await findPlace({ placeId, focus })));
    if (selectedPlace && !signal.aborted) selectPlace(selectedPlace, category);
  });

  useEffect(() => {
    if (!params) return undefined;
    const controller = new AbortController();
    applyParams(params, controller.signal);
    return () => controller.abort();
  }, [params]);
}
