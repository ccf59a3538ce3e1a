import { onAuthStateChanged } from 'firebase/auth';
import { createSuggestionService } from './services/createSuggestionService.js';

export function createSuggestionServices({ adapters: { backend, clock }, placeRepository }) {
  const suggestionService = createSuggestionService({ backend, clock, placeRepository });

  function startApprovalWatcher() {
    let stopWatching = null;
    const unsubscribe = onAuthStateChanged(backend.auth, (user) => {
      stopWatching?.();
      stopWatching = user && suggestionService.watchApprovals(user.uid);
    });
    return () => {
      unsubscribe();
      stopWatching?.();
    };
  }

  return { suggestionService, start: startApprovalWatcher };
}
