import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../../core/ServicesContext.js';
import { createSearchStore } from '../createSearchStore.js';

/**
 * Searches as `query` changes, and returns the state of createSearchStore. A null `query` searches
 * nothing. A change of `near` alone starts no search, because the device's position keeps moving.
 */
export function useGeocoderSearch(query, near) {
  const { geocoder } = useServices();
  const { language } = useTranslation().i18n;
  const [searchStore] = useState(() => createSearchStore(geocoder));
  const { startSearch, resetSearch, ...state } = useStore(searchStore);
  const searchNearby = useEffectEvent(() => startSearch({ query, near, language }));

  useEffect(() => {
    if (query === null) resetSearch();
    else searchNearby();
  }, [query, resetSearch]);
  useEffect(() => resetSearch, [resetSearch]);

  return state;
}
