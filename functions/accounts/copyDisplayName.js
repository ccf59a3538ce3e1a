import { getDatabase } from '../common/admin.js';

/**
 * Copies the current `displayName` of `uid` to the user's trips and member documents. Each write
 * rereads both documents, so a late or repeated trigger restores no old name or membership.
 */
export async function copyDisplayName(uid) {
  const database = getDatabase();
  const profileReference = database.doc(`users/${uid}`);

  async function updateCopies(query, fieldPath) {
    for (const { ref } of (await query.select().get()).docs) {
      await database.runTransaction(async (transaction) => {
        const [profile, copy] = await transaction.getAll(profileReference, ref);
        if (!profile.exists || copy.get(fieldPath) === undefined) return;
        transaction.update(ref, fieldPath, profile.get('displayName'));
      });
    }
  }

  const trips = database.collection('trips').where('memberIds', 'array-contains', uid);
  await updateCopies(trips, `memberNames.${uid}`);
  await updateCopies(database.collectionGroup('members').where('userId', '==', uid), 'displayName');
}
