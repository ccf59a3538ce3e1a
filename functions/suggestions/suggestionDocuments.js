import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';

export const INITIAL_REVIEW_STATE = {
  revision: 1,
  status: 'pending',
  reviewerId: null,
  reviewerNote: null,
  reviewedAt: null,
  osmExport: 'none',
  osmNoteUrl: null,
  osmExportError: null,
  osmLeaseExpiresAt: null,
};

export function getSuggestionCollection() {
  return getDatabase().collection('suggestions');
}

/** Returns `{ reference, suggestion }`, or throws when the document is missing. */
export async function readSuggestion(transaction, suggestionId) {
  const reference = getSuggestionCollection().doc(suggestionId);
  const suggestion = (await transaction.get(reference)).data();
  if (!suggestion) {
    throw createRefusal('not-found', 'suggestion-missing', `${reference.path} is missing`);
  }
  return { reference, suggestion };
}

export function assertPending({ status }) {
  if (status === 'pending') return;
  const message = `status must be pending, got ${status}`;
  throw createRefusal('failed-precondition', 'suggestion-already-reviewed', message);
}

export function createPlaceMissingRefusal(placeId) {
  return createRefusal('not-found', 'suggestion-place-missing', `places/${placeId} is missing`);
}

/** Returns the value of a suggestion's `place` field. */
export function summarizePlace({ osmId, name, category, lat, lon }) {
  return { osmId, name, category, lat, lon };
}
