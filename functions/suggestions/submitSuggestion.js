import isEqual from 'lodash.isequal';
import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';
import { MAX_PENDING_COUNT, submitRequestSchema } from '../domain/suggestion.js';
import {
  assertPending,
  createPlaceMissingRefusal,
  getSuggestionCollection,
  INITIAL_REVIEW_STATE,
  summarizePlace,
} from './suggestionDocuments.js';

export const requestSchema = submitRequestSchema;

async function loadPlaceSummary(placeId) {
  if (!placeId) return null;
  const place = (await getDatabase().doc(`places/${placeId}`).get()).data();
  if (!place) throw createPlaceMissingRefusal(placeId);
  return summarizePlace(place);
}

/** The query is part of the transaction, so concurrent submissions cannot both take the last slot. */
async function assertBelowPendingLimit(transaction, uid) {
  const pendingQuery = getSuggestionCollection()
    .where('userId', '==', uid)
    .where('status', '==', 'pending')
    .select()
    .limit(MAX_PENDING_COUNT);
  if ((await transaction.get(pendingQuery)).size < MAX_PENDING_COUNT) return;
  const message = `user ${uid} has ${MAX_PENDING_COUNT} pending suggestions`;
  throw createRefusal('resource-exhausted', 'suggestion-limit-reached', message);
}

function hasSameContent(stored, content) {
  return ['payload', 'isRemoval', 'comment'].every((key) => isEqual(stored[key], content[key]));
}

/**
 * Stores a pending suggestion under the client's `suggestionId`. A retry after a lost response
 * therefore creates no second one, and replaces the content if the author edited it meanwhile.
 */
export async function handleRequest(request, { uid }) {
  const { suggestionId, kind, placeId = null, payload, isRemoval = false, comment } = request;
  const content = { kind, placeId, payload, isRemoval, comment };
  const reference = getSuggestionCollection().doc(suggestionId);

  await getDatabase().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored && stored.userId !== uid) {
      const message = `${reference.path} belongs to another user`;
      throw createRefusal('already-exists', 'invalid-request', message);
    }
    if (stored && hasSameContent(stored, content)) return;

    const place = await loadPlaceSummary(placeId);
    if (stored) {
      assertPending(stored);
      transaction.update(reference, { ...content, place, revision: stored.revision + 1 });
    } else {
      await assertBelowPendingLimit(transaction, uid);
      const createdAt = Date.now();
      transaction.create(reference, {
        ...INITIAL_REVIEW_STATE,
        ...content,
        place,
        userId: uid,
        createdAt,
      });
    }
  });
}
