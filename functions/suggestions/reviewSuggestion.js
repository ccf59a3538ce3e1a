import { randomUUID } from 'node:crypto';
import { applyPlaceChange } from '../catalogue/applyPlaceChange.js';
import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';
import { reviewRequestSchema } from '../domain/suggestion.js';
import {
  assertPending,
  createPlaceMissingRefusal,
  readSuggestion,
  summarizePlace,
} from './suggestionDocuments.js';

export const requestSchema = reviewRequestSchema;

function getPlaceChange({ kind, placeId, payload, isRemoval }) {
  if (kind === 'new') return { kind: 'create', placeId: randomUUID(), fields: payload };
  return { kind: isRemoval ? 'remove' : 'update', placeId, fields: payload };
}

/** Writes the suggestion to the catalogue, and returns its fields that refer to the place. */
async function applySuggestion(transaction, suggestion) {
  const change = getPlaceChange(suggestion);
  const { previousPlace } = await applyPlaceChange(transaction, change);
  if (change.kind === 'create') return { placeId: change.placeId };
  if (!previousPlace) throw createPlaceMissingRefusal(change.placeId);
  return { place: summarizePlace(previousPlace) };
}

/** The decision and the catalogue change share a transaction, so only one moderator's commits. */
export async function handleRequest(request, { uid }) {
  const { suggestionId, revision, status, reviewerNote, shouldExport } = request;

  await getDatabase().runTransaction(async (transaction) => {
    const { reference, suggestion } = await readSuggestion(transaction, suggestionId);
    assertPending(suggestion);
    if (revision !== suggestion.revision) {
      const message = `revision must be ${suggestion.revision}, got ${revision}`;
      throw createRefusal('failed-precondition', 'suggestion-changed', message);
    }

    const placeFields = status === 'approved' ? await applySuggestion(transaction, suggestion) : {};
    transaction.update(reference, {
      ...placeFields,
      status,
      reviewerId: uid,
      reviewerNote: reviewerNote || null,
      reviewedAt: Date.now(),
      osmExport: shouldExport ? 'queued' : 'none',
    });
  });
}
