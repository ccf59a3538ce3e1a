import { z } from 'zod';
import { createRefusal } from '../common/errors.js';
import { idSchema } from '../domain/trip.js';
import { CONFLICT_REASONS, MAX_BATCH_OPERATION_COUNT } from '../domain/tripOperations.js';
import { applyOperation } from './applyOperation.js';

const NEW_DEVICE = { lastSequenceNumber: 0, conflicts: [] };

// `body` is validated for each operation, so that one bad value does not block the queue.
const operationSchema = z.strictObject({
  sequenceNumber: z.int().positive(),
  entity: z.enum(['trip', 'stop']),
  entityId: idSchema,
  op: z.enum(['upsert', 'delete']),
  body: z.record(z.string(), z.unknown()),
  baseVersion: z.int().nonnegative(),
});

function isAscending(operations) {
  return operations
    .slice(1)
    .every(({ sequenceNumber }, index) => sequenceNumber > operations[index].sequenceNumber);
}

export const syncRequestSchema = z
  .strictObject({
    tripId: idSchema,
    deviceId: idSchema,
    knownVersion: z.int().nonnegative(),
    operations: z
      .array(operationSchema)
      .max(MAX_BATCH_OPERATION_COUNT)
      .refine(isAscending, 'sequenceNumber must be ascending'),
  })
  .refine(
    ({ tripId, operations }) =>
      operations.every(({ entity, entityId }) => entity === 'stop' || entityId === tripId),
    'entityId of a trip operation must equal tripId',
  );

function createTripDeletedRefusal(tripId) {
  return createRefusal('not-found', CONFLICT_REASONS.tripDeleted, `trip ${tripId} does not exist`);
}

function assertMembership(trip, uid) {
  if (trip.deletedAt) throw createTripDeletedRefusal(trip.id);
  if (trip.memberIds.includes(uid)) return;
  const message = `user ${uid} is not a member of trip ${trip.id}`;
  throw createRefusal('permission-denied', CONFLICT_REASONS.notAMember, message);
}

/** Applies the operations in order, up to the first stale one, and skips replays. */
function applyBatch(stored, { deviceId, operations }, caller) {
  const device = stored.device ?? NEW_DEVICE;
  const stopsById = new Map(stored.stops.map((stop) => [stop.id, stop]));
  const writtenStops = new Map();
  const outcomes = [];
  const nowMs = Date.now();
  let { trip } = stored;

  for (const operation of operations) {
    const { sequenceNumber, entityId } = operation;
    const stop = writtenStops.get(entityId) ?? stopsById.get(entityId);
    const result =
      sequenceNumber <= device.lastSequenceNumber
        ? getReplayResult(device, sequenceNumber)
        : applyOperation(operation, { trip, stop, deviceId, caller, nowMs });
    if (result.isStale) break;
    outcomes.push({ sequenceNumber, conflictReason: result.conflictReason ?? null });
    trip = result.trip ?? trip;
    if (result.stop) writtenStops.set(entityId, result.stop);
  }
  return { trip, stops: [...writtenStops.values()], outcomes };
}

function getReplayResult(device, sequenceNumber) {
  return device.conflicts.find((conflict) => conflict.sequenceNumber === sequenceNumber) ?? {};
}

/** Returns the device's record after `outcomes`, or null when all of them are replays. */
function createDeviceRecord(outcomes, storedDevice = NEW_DEVICE) {
  const newOutcomes = outcomes.filter(
    ({ sequenceNumber }) => sequenceNumber > storedDevice.lastSequenceNumber,
  );
  if (newOutcomes.length === 0) return null;
  const newConflicts = newOutcomes.filter(({ conflictReason }) => conflictReason);
  return {
    lastSequenceNumber: newOutcomes.at(-1).sequenceNumber,
    // A replay must get its first outcome again. At most one batch is ever unacknowledged.
    conflicts: [...storedDevice.conflicts, ...newConflicts].slice(-MAX_BATCH_OPERATION_COUNT),
  };
}

/**
 * Applies one device's batch through `repository` and returns `{ outcomes, trip, stops }`.
 * `outcomes` has `{ sequenceNumber, conflictReason }` for each operation before the first stale
 * one. `stops` are those written after `knownVersion`, so an empty batch fetches remote changes.
 */
export async function processSyncRequest(repository, request, caller) {
  const { tripId, deviceId, knownVersion, operations } = request;
  const deviceKey = `${caller.uid}:${deviceId}`;
  const stopOperations = operations.filter(({ entity }) => entity === 'stop');
  const stopIds = [...new Set(stopOperations.map(({ entityId }) => entityId))];
  const stored = await repository.readRows({ deviceKey, stopIds });

  if (stored.trip?.deletedAt && stored.trip.ownerId === caller.uid) {
    return { outcomes: [], trip: stored.trip, stops: [] };
  }
  if (stored.trip) assertMembership(stored.trip, caller.uid);
  const hasRemoteChanges = stored.trip?.version > knownVersion;
  const remoteStops = hasRemoteChanges ? await repository.readStopsAfter(knownVersion) : [];

  const { trip, stops, outcomes } = applyBatch(stored, request, caller);
  if (!trip) throw createTripDeletedRefusal(tripId);
  const device = createDeviceRecord(outcomes, stored.device);
  if (device) repository.writeRows({ trip, stops, deviceKey, device });

  const changedStops = new Map([...remoteStops, ...stops].map((stop) => [stop.id, stop]));
  return { outcomes, trip, stops: [...changedStops.values()] };
}
