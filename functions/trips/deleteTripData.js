import { GrpcStatus } from 'firebase-admin/firestore';
import { getDatabase } from '../common/admin.js';

/** Deletes a trip's link, invitations, members, stops and device records. It can run again. */
export async function deleteTripContents(tripId) {
  const database = getDatabase();
  await database.doc(`shareLinks/${tripId}`).delete();
  for (const collectionId of ['members', 'stops', 'devices']) {
    await database.recursiveDelete(database.collection(`trips/${tripId}/${collectionId}`));
  }
}

function ignoreMissingDocument(error) {
  if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}

/** Deletes every trip that `uid` owns, tombstones included. Runs may repeat or overlap. */
export async function deleteOwnedTrips(uid) {
  const { docs } = await getDatabase().collection('trips').where('ownerId', '==', uid).get();
  for (const { ref } of docs) {
    // The tombstone stops editors from writing stops meanwhile, and lets a rerun find the trip.
    await ref
      .update({ memberIds: [], memberRoles: {}, deletedAt: Date.now() })
      .catch(ignoreMissingDocument);
    await deleteTripContents(ref.id);
    await ref.delete();
  }
}
