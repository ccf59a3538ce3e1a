import { getDatabase } from '../common/admin.js';

const PAGE_SIZE = 400;

async function updateMatchingSuggestions(fieldName, uid, changes) {
  const database = getDatabase();
  const pageQuery = database
    .collection('suggestions')
    .where(fieldName, '==', uid)
    .select()
    .limit(PAGE_SIZE);

  // An updated document stops matching, so the query needs no cursor and a rerun resumes.
  for (;;) {
    const page = await pageQuery.get();
    if (page.empty) return;
    const batch = database.batch();
    page.docs.forEach(({ ref }) => batch.update(ref, changes));
    await batch.commit();
  }
}

/**
 * Removes `uid` from the suggestions that the user wrote or reviewed. The author's comment and the
 * reply to it go as well, because free text can identify its writer.
 */
export async function anonymizeSuggestions(uid) {
  await updateMatchingSuggestions('userId', uid, { userId: null, comment: '', reviewerNote: null });
  await updateMatchingSuggestions('reviewerId', uid, { reviewerId: null });
}
