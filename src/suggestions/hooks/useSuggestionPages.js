import { limit, query } from 'firebase/firestore';
import { useMemo, useState } from 'react';
import { parseSuggestionSnapshot } from '../services/suggestionQueries.js';
import { useSnapshot } from './useSnapshot.js';

const PAGE_SIZE = 20;

/**
 * Listens to the first pages of a memoized query. `suggestions` is null until the first arrives.
 * One listener covers all loaded pages, so a reviewed suggestion leaves no gap between two of them.
 */
export function useSuggestionPages(suggestionQuery) {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const limitedQuery = useMemo(
    () => query(suggestionQuery, limit(maxCount)),
    [suggestionQuery, maxCount],
  );
  const { snapshot, error, retryLoad } = useSnapshot(limitedQuery);
  const suggestions = useMemo(
    () => snapshot?.docs.map(parseSuggestionSnapshot) ?? null,
    [snapshot],
  );

  function loadNextPage() {
    if (snapshot?.size === maxCount) setMaxCount(maxCount + PAGE_SIZE);
  }

  return { suggestions, error, retryLoad, loadNextPage };
}
