import { createHash } from 'node:crypto';
import { getDatabase } from '../common/admin.js';

/** Returns the reads and writes of one trip's documents inside `transaction`. */
export function createTripRepository(transaction, tripId) {
  const tripReference = getDatabase().doc(`trips/${tripId}`);
  const stopCollection = tripReference.collection('stops');

  // Hashed, so that no user id stays in other people's trips after its account is deleted.
  function getDeviceReference(deviceKey) {
    const documentId = createHash('sha256').update(deviceKey).digest('hex');
    return tripReference.collection('devices').doc(documentId);
  }

  async function readRows({ deviceKey, stopIds }) {
    const stopReferences = stopIds.map((stopId) => stopCollection.doc(stopId));
    const references = [tripReference, getDeviceReference(deviceKey), ...stopReferences];
    const snapshots = await transaction.getAll(...references);
    const [trip, device, ...stops] = snapshots.map((snapshot) => snapshot.data());
    return { trip, device, stops: stops.filter(Boolean) };
  }

  async function readStopsAfter(version) {
    const { docs } = await transaction.get(stopCollection.where('version', '>', version));
    return docs.map((snapshot) => snapshot.data());
  }

  function writeRows({ trip, stops, deviceKey, device }) {
    transaction.set(tripReference, trip);
    transaction.set(getDeviceReference(deviceKey), device);
    for (const stop of stops) transaction.set(stopCollection.doc(stop.id), stop);
  }

  return { readRows, readStopsAfter, writeRows };
}
