// `trips/{tripId}/members` holds one document for each person other than the owner. An invitation's
// id is the hash of its address; a join request's and an accepted member's id is the user id.
// Accepted members are mirrored on the trip document, where the rules and `syncTrip` read them.
import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { createRefusal } from '../common/errors.js';
import { MAX_MEMBER_COUNT } from '../domain/sharing.js';

export function getMemberReference(tripReference, memberId) {
  return tripReference.collection('members').doc(memberId);
}

export function getInvitationReference(tripReference, email) {
  return getMemberReference(tripReference, createHash('sha256').update(email).digest('hex'));
}

/** Returns the fields of a member document that describe `caller`. */
export function createMember({ uid, email, isEmailVerified, profile }) {
  return {
    userId: uid,
    displayName: profile.displayName,
    inviteEmail: email,
    isEmailVerified,
    createdAt: Date.now(),
  };
}

/** Returns `accepted` (the owner too), `invited`, `requested` or `none`. */
export async function getMemberStatus({ tripReference, trip }, caller) {
  if (!caller.uid) return 'none';
  if (trip.memberIds.includes(caller.uid)) return 'accepted';
  if (caller.isEmailVerified) {
    const invitation = await getInvitationReference(tripReference, caller.email).get();
    if (invitation.exists) return 'invited';
  }
  const joinRequest = await getMemberReference(tripReference, caller.uid).get();
  return joinRequest.exists ? 'requested' : 'none';
}

/** Throws when the trip has no room for another member document. */
export async function assertMemberCapacity(transaction, tripReference) {
  const countQuery = tripReference.collection('members').count();
  const memberCount = (await transaction.get(countQuery)).data().count;
  if (memberCount >= MAX_MEMBER_COUNT) {
    const message = `a trip holds at most ${MAX_MEMBER_COUNT} members, got ${memberCount}`;
    throw createRefusal('resource-exhausted', 'member-limit', message);
  }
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
