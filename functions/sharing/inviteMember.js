import { logger } from 'firebase-functions/logger';
import { z } from 'zod';
import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';
import { consumeRateLimit } from '../common/rateLimit.js';
import { invitationSchema } from '../domain/sharing.js';
import { idSchema } from '../domain/trip.js';
import { createLocalizer } from '../web/createLocalizer.js';
import { assertMemberCapacity, getInvitationReference } from './members.js';
import { renderInvitationMail } from './renderInvitationMail.js';
import { sendMail } from './sendMail.js';
import { getTripReference, readOwnedTrip } from './tripAccess.js';

const DAY_MS = 86_400_000;
const SENDER_LIMIT = { action: 'invite', maxCount: 50, windowMs: DAY_MS };
const RECIPIENT_LIMIT = { action: 'invite-address', maxCount: 5, windowMs: DAY_MS };
const REFUSAL_REASONS_BY_STATUS = { accepted: 'already-member', requested: 'already-requested' };

export const requestSchema = z.strictObject({
  ...invitationSchema.shape,
  tripId: idSchema,
  languageTag: z.string().max(35).default('en'),
});

/** Returns the trip if `caller` may invite `email` to it, and throws otherwise. */
async function authorizeInvitation(transaction, { tripReference, email }, caller) {
  const trip = await readOwnedTrip(transaction, tripReference, caller);
  if (email === caller.email) {
    throw createRefusal('invalid-argument', 'invite-self', "email is the caller's own address");
  }

  const query = tripReference.collection('members').where('inviteEmail', '==', email);
  const members = (await transaction.get(query)).docs.map((member) => member.data());
  // Anyone can sign up with any address, so an unverified request does not stand for its holder.
  const statuses = members
    .filter(({ status, isEmailVerified }) => status !== 'requested' || isEmailVerified)
    .map(({ status }) => status);
  if (statuses.includes('invited')) return trip;
  if (statuses.length > 0) {
    const message = `email has a member document with status ${statuses[0]}`;
    throw createRefusal('already-exists', REFUSAL_REASONS_BY_STATUS[statuses[0]], message);
  }
  await assertMemberCapacity(transaction, tripReference);
  return trip;
}

async function deliverInvitation(email, mail) {
  try {
    await sendMail({ recipient: email, ...mail });
    return 'sent';
  } catch (error) {
    // The error's message can quote the recipient, so only its codes are logged.
    logger.error('invitation mail failed', { code: error.code, responseCode: error.responseCode });
    return 'failed';
  }
}

/**
 * Stores an invitation and mails it. Inviting the same address again resends it with the new role.
 * The invitation stays when the mail fails; `mailStatus` is `sent` or `failed`.
 */
export async function handleRequest({ tripId, email, role, languageTag }, caller) {
  const database = getDatabase();
  const tripReference = getTripReference(tripId);
  const invitationReference = getInvitationReference(tripReference, email);
  await consumeRateLimit({ ...RECIPIENT_LIMIT, subject: `${caller.uid}:${email}` });
  await consumeRateLimit({ ...SENDER_LIMIT, subject: caller.uid });

  const trip = await database.runTransaction(async (transaction) => {
    const ownedTrip = await authorizeInvitation(transaction, { tripReference, email }, caller);
    transaction.set(invitationReference, {
      userId: null,
      inviteEmail: email,
      role,
      status: 'invited',
      mailStatus: 'sending',
      createdAt: Date.now(),
    });
    return ownedTrip;
  });

  const mail = renderInvitationMail(
    { trip, role, email, inviterName: caller.profile.displayName },
    createLocalizer([languageTag]),
  );
  const mailStatus = await deliverInvitation(email, mail);
  // The invitation can be accepted or cancelled while the mail is being sent.
  await database.runTransaction(async (transaction) => {
    const invitation = await transaction.get(invitationReference);
    if (invitation.exists) transaction.update(invitationReference, { mailStatus });
  });
  return { mailStatus };
}
