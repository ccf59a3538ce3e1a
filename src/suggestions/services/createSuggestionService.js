import { onSnapshot } from 'firebase/firestore';
import { getSuggestedPlace } from '../../../functions/domain/suggestion.js';
import { createAuthorApprovalQuery } from './suggestionQueries.js';

// A cached cell is revalidated after an hour anyway. The rest allows for a wrong device clock.
const APPROVAL_LOOKBACK_MS = 24 * 60 * 60 * 1000;
const DUPLICATE_RADIUS_METERS = 100;
const MAX_DUPLICATE_COUNT = 3;

export function createSuggestionService({ backend, clock, placeRepository }) {
  /** A moved place changes both the cell that it left and the one that it entered. */
  function invalidateCells(suggestion) {
    const points = [suggestion.place, getSuggestedPlace(suggestion)].filter(Boolean);
    return Promise.all(points.map((point) => placeRepository.invalidateCell(point)));
  }

  /** Invalidates the cells of the user's approved suggestions. Returns the stop function. */
  function watchApprovals(uid) {
    const reviewedAfterMs = clock.getTimeMs() - APPROVAL_LOOKBACK_MS;
    return onSnapshot(
      createAuthorApprovalQuery(backend.firestore, uid, reviewedAfterMs),
      (snapshot) => {
        const additions = snapshot.docChanges().filter(({ type }) => type === 'added');
        Promise.all(additions.map(({ doc }) => invalidateCells(doc.data()))).catch(console.warn);
      },
      (error) => {
        // Firestore notices a sign-out before the session does.
        if (error.code !== 'permission-denied') console.warn('cannot watch approvals', error);
      },
    );
  }

  async function reviewSuggestion(suggestion, decision) {
    const { id: suggestionId, revision } = suggestion;
    await backend.callFunction('reviewSuggestion', { suggestionId, revision, ...decision });
    if (decision.status === 'approved') await invalidateCells(suggestion);
  }

  /** Resolves to `[{ place, distanceMeters }]`. Offline, it searches the cached cells. */
  async function findPossibleDuplicates({ category, lat, lon }) {
    const point = { lat, lon };
    const radiusMeters = DUPLICATE_RADIUS_METERS;
    await placeRepository.loadAround([point], { radiusMeters });
    const maxCount = MAX_DUPLICATE_COUNT;
    return placeRepository.findPlacesNear(point, { category, radiusMeters, maxCount });
  }

  return {
    submitSuggestion: (request) => backend.callFunction('submitSuggestion', request),
    queueOsmExport: (suggestionId) => backend.callFunction('queueOsmExport', { suggestionId }),
    grantModerator: (email) => backend.callFunction('grantModerator', { email }),
    reviewSuggestion,
    findPossibleDuplicates,
    watchApprovals,
  };
}
