import { z } from 'zod';
import { getMemberStatus } from './members.js';
import { readPublicTrip } from './readPublicTrip.js';
import { requireLinkedTrip } from './shareLinks.js';

export const requestSchema = z.strictObject({ token: z.string() });

/** Returns the trip behind `token` and the caller's status. Members and invitees also get its id. */
export async function handleRequest({ token }, caller) {
  const linkedTrip = await requireLinkedTrip(token);
  const [trip, memberStatus] = await Promise.all([
    readPublicTrip(linkedTrip),
    getMemberStatus(linkedTrip, caller),
  ]);
  const canKnowTripId = memberStatus === 'accepted' || memberStatus === 'invited';
  return { trip, memberStatus, tripId: canKnowTripId ? linkedTrip.tripReference.id : null };
}
