import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';

export function getTripReference(tripId) {
  return getDatabase().doc(`trips/${tripId}`);
}

/** Returns the trip's data, or null when it is missing or a tombstone. */
export function getLiveTrip(tripSnapshot) {
  const trip = tripSnapshot.data();
  return trip && !trip.deletedAt ? trip : null;
}

/** Returns the trip if `caller` owns it. A missing trip is refused like another person's. */
export async function readOwnedTrip(transaction, tripReference, caller) {
  const trip = getLiveTrip(await transaction.get(tripReference));
  if (trip?.ownerId !== caller.uid) {
    const message = `${tripReference.path} is not owned by the caller`;
    throw createRefusal('permission-denied', 'owner-required', message);
  }
  return trip;
}
