// `trips/{tripId}/members` holds one document for each person other than the owner. An invitation's
// id is the hash of its address; a join request's and an accepted member's id is the user id.
// Accepted members are mirrored on the trip document, where the rules and `syncTrip` read them.
import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';

export function getMemberReference(tripReference, memberId) {
  return tripReference.collection('members').doc(memberId);
}

export function getInvitationReference(tripReference, email) {
  return getMemberReference(tripReference, createHash('sha256').update(email).digest('hex'));
}

/** Stores `member` as accepted with `role`, and deletes any invitation to the same address. */
export function grantRole(transaction, tripReference, member, role) {
  const { userId, displayName, inviteEmail } = member;
  transaction.delete(getInvitationReference(tripReference, inviteEmail));
  transaction.set(getMemberReference(tripReference, userId), {
    ...member,
    role,
    status: 'accepted',
  });
  transaction.update(tripReference, {
    memberIds: FieldValue.arrayUnion(userId),
    [`memberRoles.${userId}`]: role,
    [`memberNames.${userId}`]: displayName,
  });
}

/** Deletes a member document of any status, and with it an accepted member's access. */
export function deleteMember(transaction, memberSnapshot) {
  const { status, userId } = memberSnapshot.data();
  transaction.delete(memberSnapshot.ref);
  if (status !== 'accepted') return;
  transaction.update(memberSnapshot.ref.parent.parent, {
    memberIds: FieldValue.arrayRemove(userId),
    [`memberRoles.${userId}`]: FieldValue.delete(),
    [`memberNames.${userId}`]: FieldValue.delete(),
  });
}
