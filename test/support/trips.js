import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { getDatabase } from '../../functions/common/admin.js';
import { compareStops, STOP_DEFAULTS, TRIP_DEFAULTS } from '../../functions/domain/trip.js';
import { MAX_BATCH_OPERATION_COUNT } from '../../functions/domain/tripOperations.js';
import { handleRequest } from '../../functions/trips/syncTrip.js';

/** Returns a complete stop body. `index` gives it a distinct name, point and position. */
export function createStopBody(fields = {}, index = 0) {
  const point = { lat: 47.6 + index * 0.001, lon: 9.9 };
  const position = (index + 1) * 1024;
  return { ...STOP_DEFAULTS, name: `Stop ${index + 1}`, ...point, position, ...fields };
}

export function createTripBody(fields = {}) {
  return { ...TRIP_DEFAULTS, title: 'Lake weekend', currency: 'EUR', ...fields };
}

/**
 * Returns a `syncTrip` request from a new device. An operation needs `entityId` and `body` or
 * `op: 'delete'`; by default it is an upsert based on the newest version.
 */
export function createSyncRequest(tripId, operations, overrides = {}) {
  return {
    tripId,
    deviceId: randomUUID(),
    knownVersion: 0,
    operations: operations.map((operation, index) => ({
      sequenceNumber: index + 1,
      entity: operation.entityId === tripId ? 'trip' : 'stop',
      op: 'upsert',
      body: {},
      baseVersion: Number.MAX_SAFE_INTEGER,
      ...operation,
    })),
    ...overrides,
  };
}

/** Runs `operations` (see `createSyncRequest`) as `account` through the real handler. */
export async function writeTripOperations(account, tripId, operations) {
  const caller = { uid: account.uid, profile: { displayName: account.displayName } };
  for (let index = 0; index < operations.length; index += MAX_BATCH_OPERATION_COUNT) {
    const batch = operations.slice(index, index + MAX_BATCH_OPERATION_COUNT);
    const { outcomes } = await handleRequest(createSyncRequest(tripId, batch), caller);
    const conflict = outcomes.find(({ conflictReason }) => conflictReason);
    if (conflict) throw new Error(`operation was refused: ${JSON.stringify(conflict)}`);
  }
}

/** Creates a trip that `owner` owns, and returns `{ tripId, stopIds }`. Fields are optional. */
export async function seedTrip(owner, { stops = [], ...tripFields } = {}) {
  const tripId = randomUUID();
  const stopIds = stops.map(() => randomUUID());
  await writeTripOperations(owner, tripId, [
    { entityId: tripId, body: createTripBody(tripFields) },
    ...stops.map((stop, index) => ({
      entityId: stopIds[index],
      body: createStopBody(stop, index),
    })),
  ]);
  return { tripId, stopIds };
}

/** Sets the role of `account` on the trip document alone, or removes the member for null. */
export async function setTripRole(tripId, { uid, displayName }, role) {
  await getDatabase()
    .doc(`trips/${tripId}`)
    .update({
      memberIds: role ? FieldValue.arrayUnion(uid) : FieldValue.arrayRemove(uid),
      [`memberRoles.${uid}`]: role ?? FieldValue.delete(),
      [`memberNames.${uid}`]: role ? displayName : FieldValue.delete(),
    });
}

/** Returns the stored trip with `stops`: in order, without deleted ones. */
export async function readStoredTrip(tripId) {
  const tripReference = getDatabase().doc(`trips/${tripId}`);
  const trip = (await tripReference.get()).data();
  const stops = (await tripReference.collection('stops').get()).docs.map((stop) => stop.data());
  return { ...trip, stops: stops.filter(({ deletedAt }) => !deletedAt).sort(compareStops) };
}
