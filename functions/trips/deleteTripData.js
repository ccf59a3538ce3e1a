import { getDatabase } from '../common/admin.js';

/** Deletes a trip's link, invitations, members, stops and device records. It can run again. */
export async function deleteTripContents(tripId) {
  const database = getDatabase();
  await database.doc(`shareLinks/${tripId}`).delete();
  for (const collectionId of ['members', 'stops', 'devices']) {
    await database.recursiveDelete(database.collection(`trips/${tripId}/${collectionId}`));
  }
}

/** Deletes every trip that `uid` owns, tombstones included. It can run again after a failure. */
export async function deleteOwnedTrips(uid) {
  const { docs } = await getDatabase().collection('trips').where('ownerId', '==', uid).get();
  for (const { ref } of docs) {
    // The tombstone stops editors from writing stops meanwhile, and lets a rerun find the trip.
    await ref.update({ memberIds: [], memberRoles: {}, deletedAt: Date.now() });
    await deleteTripContents(ref.id);
    await ref.delete();
  }
}
