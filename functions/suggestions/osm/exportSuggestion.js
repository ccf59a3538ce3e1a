import { logger } from 'firebase-functions/logger';
import { OsmApiError } from './createOsmApi.js';
import { createNoteContent, getNoteReference } from './noteContent.js';

/** Exceeds the 300 s after which the OpenStreetMap server abandons a request. */
export const POST_LEASE_MS = 6 * 60_000;

/** Writes `changes` if the stored suggestion is queued and satisfies `predicate`. */
function updateQueuedSuggestion(suggestionReference, changes, predicate = () => true) {
  return suggestionReference.firestore.runTransaction(async (transaction) => {
    const suggestion = (await transaction.get(suggestionReference)).data();
    if (suggestion.osmExport !== 'queued' || !predicate(suggestion)) return false;
    transaction.update(suggestionReference, changes);
    return true;
  });
}

function acquirePostLease(suggestionReference, timeMs) {
  return updateQueuedSuggestion(
    suggestionReference,
    { osmLeaseExpiresAt: timeMs + POST_LEASE_MS },
    ({ osmLeaseExpiresAt }) => (osmLeaseExpiresAt ?? 0) <= timeMs,
  );
}

/** The lease outlives a POST with an unknown outcome, which the server may still be applying. */
async function postNote(suggestionReference, suggestion, osmApi, timeMs) {
  await osmApi.verifyAccessToken();
  if (!(await acquirePostLease(suggestionReference, timeMs))) {
    throw new OsmApiError('unconfirmed', 'osmLeaseExpiresAt is held by an earlier POST');
  }

  let note;
  try {
    note = await osmApi.createNote(createNoteContent(suggestionReference.id, suggestion));
  } catch (error) {
    if (error.isOutcomeUnknown) throw new OsmApiError('unconfirmed', error.message);
    await suggestionReference.update({ osmLeaseExpiresAt: null });
    throw error;
  }
  if (note.isAnonymous) {
    throw new OsmApiError('unauthorized', `${note.url} has no author: the token is not valid`);
  }
  return note;
}

/**
 * Moves a queued suggestion to `sent` or `failed`. The API has no idempotency key, so every run
 * first searches for the suggestion's reference, and only the holder of a lease may POST.
 *
 * Errors other than `OsmApiError` propagate, so that the trigger is delivered again.
 */
export async function exportSuggestion(suggestionReference, osmApi, timeMs = Date.now()) {
  const suggestion = (await suggestionReference.get()).data();
  if (suggestion?.status !== 'approved' || suggestion.osmExport !== 'queued') return;

  try {
    const note =
      (await osmApi.findNote(getNoteReference(suggestionReference.id))) ??
      (await postNote(suggestionReference, suggestion, osmApi, timeMs));
    await suggestionReference.update({
      osmExport: 'sent',
      osmNoteUrl: note.url,
      osmExportError: null,
    });
  } catch (error) {
    if (!(error instanceof OsmApiError)) throw error;
    logger.warn(`export of ${suggestionReference.path} failed: ${error.message}`);
    await updateQueuedSuggestion(suggestionReference, {
      osmExport: 'failed',
      osmExportError: error.reason,
    });
  }
}
