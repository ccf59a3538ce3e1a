import { z } from 'zod';
import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';
import { consumeRateLimit } from '../common/rateLimit.js';
import { memberRoleSchema } from '../domain/sharing.js';
import { idSchema } from '../domain/trip.js';
import {
  assertMemberCapacity,
  createMember,
  deleteMember,
  getInvitationReference,
  getMemberReference,
  getMemberStatus,
  grantRole,
} from './members.js';
import { requireLinkedTrip } from './shareLinks.js';
import { getLiveTrip, getTripReference, readOwnedTrip } from './tripAccess.js';

const JOIN_REQUEST_LIMIT = { action: 'join-request', maxCount: 10, windowMs: 86_400_000 };

export const requestSchema = z.discriminatedUnion('action', [
  z.strictObject({ action: z.literal('requestToJoin'), token: z.string() }),
  z.strictObject({
    action: z.enum(['acceptInvitation', 'declineInvitation', 'leaveTrip']),
    tripId: idSchema,
  }),
  z.strictObject({
    action: z.literal('setRole'),
    tripId: idSchema,
    memberId: idSchema,
    role: memberRoleSchema,
  }),
  z.strictObject({
    action: z.literal('removeMember'),
    tripId: idSchema,
    memberId: idSchema,
  }),
]);

async function requestToJoin(transaction, { token }, caller) {
  const { tripReference, trip } = await requireLinkedTrip(token);
  if ((await getMemberStatus({ tripReference, trip }, caller)) !== 'none') return;

  await assertMemberCapacity(transaction, tripReference);
  transaction.create(getMemberReference(tripReference, caller.uid), {
    ...createMember(caller),
    ownerId: trip.ownerId,
    role: null,
    status: 'requested',
  });
}

async function readInvitation(transaction, tripReference, caller) {
  // Anyone can sign up with any address, so only a verified one may answer its invitation.
  if (!caller.isEmailVerified) {
    throw createRefusal('permission-denied', 'email-unverified', 'email_verified claim is false');
  }
  const invitationReference = getInvitationReference(tripReference, caller.email);
  const [invitation, trip] = await transaction.getAll(invitationReference, tripReference);
  if (!invitation.exists || !getLiveTrip(trip)) {
    const message = `${tripReference.path} has no invitation for the caller`;
    throw createRefusal('not-found', 'invitation-missing', message);
  }
  return invitation;
}

async function acceptInvitation(transaction, { tripId }, caller) {
  const tripReference = getTripReference(tripId);
  const invitation = await readInvitation(transaction, tripReference, caller);
  grantRole(transaction, tripReference, createMember(caller), invitation.get('role'));
}

async function declineInvitation(transaction, { tripId }, caller) {
  deleteMember(transaction, await readInvitation(transaction, getTripReference(tripId), caller));
}

async function readMember(transaction, tripReference, memberId) {
  const member = await transaction.get(getMemberReference(tripReference, memberId));
  if (!member.exists) {
    throw createRefusal('not-found', 'member-missing', `${member.ref.path} is missing`);
  }
  return member;
}

// The owner has no member document, and so can neither leave nor be demoted or removed.
async function leaveTrip(transaction, { tripId }, caller) {
  deleteMember(transaction, await readMember(transaction, getTripReference(tripId), caller.uid));
}

/** Changes the role of a member or an invitation, or approves a join request with a role. */
async function setRole(transaction, { tripId, memberId, role }, caller) {
  const tripReference = getTripReference(tripId);
  await readOwnedTrip(transaction, tripReference, caller);
  const member = await readMember(transaction, tripReference, memberId);
  if (member.get('status') === 'invited') transaction.update(member.ref, { role });
  else grantRole(transaction, tripReference, member.data(), role);
}

/** Removes a member, cancels an invitation or declines a join request. */
async function removeMember(transaction, { tripId, memberId }, caller) {
  const tripReference = getTripReference(tripId);
  await readOwnedTrip(transaction, tripReference, caller);
  deleteMember(transaction, await readMember(transaction, tripReference, memberId));
}

const ACTION_HANDLERS = {
  requestToJoin,
  acceptInvitation,
  declineInvitation,
  leaveTrip,
  setRole,
  removeMember,
};

export async function handleRequest({ action, ...data }, caller) {
  if (action === 'requestToJoin') {
    await consumeRateLimit({ ...JOIN_REQUEST_LIMIT, subject: caller.uid });
  }
  await getDatabase().runTransaction((transaction) =>
    ACTION_HANDLERS[action](transaction, data, caller),
  );
  return {};
}
