import { getDatabase } from '../../functions/common/admin.js';
import {
  createMember,
  getInvitationReference,
  getMemberReference,
  grantRole,
} from '../../functions/sharing/members.js';
import { getTripReference } from '../../functions/sharing/tripAccess.js';
import { handleRequest as updateShareLink } from '../../functions/sharing/updateShareLink.js';
import { createTravelerClient } from './clients.js';
import { seedTrip } from './trips.js';

/** Creates or changes the trip's link as `owner`. Returns `{ shareToken, url, includesCosts }`. */
export function seedShareLink(owner, tripId, changes) {
  return updateShareLink({ tripId, isEnabled: true, ...changes }, owner);
}

/** Makes `account` an accepted member. */
export function seedMember(tripId, account, role) {
  const member = createMember({ ...account, isEmailVerified: true, profile: account });
  return getDatabase().runTransaction(async (transaction) =>
    grantRole(transaction, getTripReference(tripId), member, role),
  );
}

/** Stores a join request without counting it against the rate limit. */
export function seedJoinRequest(tripId, account, ownerId) {
  const member = createMember({ isEmailVerified: true, ...account, profile: account });
  const reference = getMemberReference(getTripReference(tripId), account.uid);
  return reference.set({ ...member, ownerId, role: null, status: 'requested' });
}

/** Stores an invitation without mailing it, and returns its member id. */
export async function seedInvitation(tripId, email, role = 'viewer') {
  const reference = getInvitationReference(getTripReference(tripId), email);
  const fields = { userId: null, status: 'invited', mailStatus: 'sent', createdAt: Date.now() };
  await reference.set({ ...fields, inviteEmail: email, role });
  return reference.id;
}

/** Returns `{ owner, tripId, stopIds, token, url }` for a new owner's trip that has a link. */
export async function createLinkedTrip({ includesCosts, ...tripFields } = {}) {
  const owner = await createTravelerClient({ displayName: 'Trip Owner' });
  const { tripId, stopIds } = await seedTrip(owner, tripFields);
  const { shareToken, url } = await seedShareLink(owner, tripId, { includesCosts });
  return { owner, tripId, stopIds, token: shareToken, url };
}

/** Returns the trip's member documents, each with its `id`. */
export async function readMembers(tripId) {
  const { docs } = await getTripReference(tripId).collection('members').get();
  return docs.map((member) => ({ ...member.data(), id: member.id }));
}

/** Returns what the local mail server received for `email`, newest first. */
export async function readMail(email) {
  const messages = await (await fetch(`${process.env.MAIL_INBOX_URL}/messages.json`)).json();
  return messages.filter(({ recipients }) => recipients.includes(email));
}
