import { drainQuery } from '../common/drainQuery.js';
import { getSuggestionCollection } from './suggestionDocuments.js';

function updateMatchingSuggestions(fieldName, uid, changes) {
  const query = getSuggestionCollection().where(fieldName, '==', uid);
  return drainQuery(query, (batch, reference) => batch.update(reference, changes));
}

/**
 * Removes `uid` from the suggestions that the user wrote or reviewed. The author's comment and the
 * reply to it go as well, because free text can identify its writer.
 */
export async function anonymizeSuggestions(uid) {
  await updateMatchingSuggestions('userId', uid, { userId: null, comment: '', reviewerNote: null });
  await updateMatchingSuggestions('reviewerId', uid, { reviewerId: null });
}
