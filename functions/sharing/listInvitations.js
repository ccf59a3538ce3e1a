import { z } from 'zod';
import { getDatabase } from '../common/admin.js';
import { getLiveTrip } from './tripAccess.js';

const MAX_RESULT_COUNT = 50;

export const requestSchema = z.strictObject({});

/** Returns `{ member, tripId, trip }` for the matching member documents of live trips. */
async function findMembers(status, fieldName, value) {
  const query = getDatabase()
    .collectionGroup('members')
    .where(fieldName, '==', value)
    .where('status', '==', status)
    .limit(MAX_RESULT_COUNT);
  const matches = await Promise.all(
    (await query.get()).docs.map(async (document) => {
      const tripSnapshot = await document.ref.parent.parent.get();
      return { member: document.data(), tripId: tripSnapshot.id, trip: getLiveTrip(tripSnapshot) };
    }),
  );
  return matches
    .filter(({ trip }) => trip)
    .sort((first, second) => second.member.createdAt - first.member.createdAt);
}

/**
 * Returns what awaits the caller's answer, newest first: the invitations to a verified address,
 * and the requests to join the caller's own trips.
 */
export async function handleRequest(_data, caller) {
  const [invitations, joinRequests] = await Promise.all([
    caller.isEmailVerified ? findMembers('invited', 'inviteEmail', caller.email) : [],
    findMembers('requested', 'ownerId', caller.uid),
  ]);
  return {
    invitations: invitations.map(({ member, tripId, trip }) => ({
      tripId,
      title: trip.title,
      inviterName: trip.memberNames[trip.ownerId],
      role: member.role,
    })),
    joinRequests: joinRequests.map(({ member, tripId, trip }) => ({
      tripId,
      title: trip.title,
      userId: member.userId,
      displayName: member.displayName,
    })),
  };
}
