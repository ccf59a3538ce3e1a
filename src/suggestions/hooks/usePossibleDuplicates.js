import { useEffect, useState } from 'react';
import { useServices } from '../../core/ServicesContext.js';

const NO_DUPLICATES = [];

/** Returns `[{ place, distanceMeters }]` near a new place; empty while loading or without one. */
export function usePossibleDuplicates(newPlace) {
  const { suggestionService } = useServices();
  const [duplicates, setDuplicates] = useState(NO_DUPLICATES);
  const { category, lat, lon } = newPlace ?? {};

  useEffect(() => {
    if (!category || lat === undefined) return undefined;
    let isCurrent = true;
    suggestionService
      .findPossibleDuplicates({ category, lat, lon })
      .then((results) => isCurrent && setDuplicates(results), console.warn);
    return () => {
      isCurrent = false;
      setDuplicates(NO_DUPLICATES);
    };
  }, [suggestionService, category, lat, lon]);

  return duplicates;
}
