import { getDatabase } from '../common/admin.js';
import { deleteMember } from './members.js';

async function deleteMembersWhere(fieldName, value) {
  const database = getDatabase();
  const query = database.collectionGroup('members').where(fieldName, '==', value);
  for (const { ref } of (await query.get()).docs) {
    await database.runTransaction(async (transaction) => {
      const [member, trip] = await transaction.getAll(ref, ref.parent.parent);
      if (member.exists && trip.exists) deleteMember(transaction, member);
      else transaction.delete(ref);
    });
  }
}

/**
 * Removes the memberships and join requests of `uid` and the invitations to `email` from other
 * people's trips. It can run again after a failure.
 */
export async function removeUserSharing({ uid, email }) {
  await deleteMembersWhere('userId', uid);
  if (email) await deleteMembersWhere('inviteEmail', email.toLowerCase());
}
