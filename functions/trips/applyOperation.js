import { canEditStops, canManageTrip, getTripRole, MAX_STOP_COUNT } from '../domain/trip.js';
import { BODY_SCHEMAS, CONFLICT_REASONS, isRestoreOperation } from '../domain/tripOperations.js';

const STALE = { isStale: true };
const UNCHANGED = {};

/**
 * Returns the version of the row's last write by any device other than `deviceId`, so that a
 * device's own earlier operations never conflict with its later ones.
 */
function getOtherDeviceVersion(row, deviceId) {
  if (!row) return 0;
  return row.lastDeviceId === deviceId ? row.otherDeviceVersion : row.version;
}

function createWriteStamp(row, { trip, deviceId, nowMs }) {
  return {
    version: (trip?.version ?? 0) + 1,
    updatedAt: nowMs,
    lastDeviceId: deviceId,
    otherDeviceVersion: getOtherDeviceVersion(row, deviceId),
  };
}

function hasUnseenWrite(row, { baseVersion }, { deviceId }) {
  return getOtherDeviceVersion(row, deviceId) > baseVersion;
}

function parseBody(row, { entity, body }) {
  return BODY_SCHEMAS[entity][row ? 'update' : 'create'].safeParse(body).data;
}

function writeTrip(fields, context) {
  const { trip } = context;
  return { trip: { ...trip, ...fields, ...createWriteStamp(trip, context) } };
}

function writeStop(stop, fields, context) {
  const written = { ...stop, ...fields, ...createWriteStamp(stop, context) };
  const countChange = Number(!written.deletedAt) - Number(Boolean(stop && !stop.deletedAt));
  return {
    ...writeTrip({ stopCount: context.trip.stopCount + countChange }, context),
    stop: written,
  };
}

function upsertTrip(operation, context) {
  const { trip, caller, nowMs } = context;
  const fields = parseBody(trip, operation);
  if (!fields) return { conflictReason: CONFLICT_REASONS.invalid };
  if (hasUnseenWrite(trip, operation, context)) return STALE;
  if (trip) return writeTrip(fields, context);
  const serverFields = {
    id: operation.entityId,
    ownerId: caller.uid,
    memberIds: [caller.uid],
    memberRoles: { [caller.uid]: 'owner' },
    memberNames: { [caller.uid]: caller.displayName },
    stopCount: 0,
    createdAt: nowMs,
    deletedAt: null,
  };
  return writeTrip({ ...fields, ...serverFields }, context);
}

function deleteTrip(operation, context) {
  const { trip, nowMs } = context;
  if (hasUnseenWrite(trip, operation, context)) {
    return { conflictReason: CONFLICT_REASONS.editedElsewhere };
  }
  // The tombstone keeps a replay from recreating the trip, and has no member who could read it.
  const members = { memberIds: [], memberRoles: {}, memberNames: {} };
  return { trip: { id: trip.id, ownerId: trip.ownerId, ...members, deletedAt: nowMs } };
}

function upsertStop(operation, context) {
  const { trip, stop } = context;
  const fields = parseBody(stop, operation);
  if (!fields) return { conflictReason: CONFLICT_REASONS.invalid };
  const isDeleted = Boolean(stop?.deletedAt);
  if (isDeleted && !isRestoreOperation(operation)) {
    return { conflictReason: CONFLICT_REASONS.stopDeleted };
  }
  if (hasUnseenWrite(stop, operation, context)) return STALE;
  if ((isDeleted || !stop) && trip.stopCount >= MAX_STOP_COUNT) {
    return { conflictReason: CONFLICT_REASONS.stopLimit };
  }
  return writeStop(stop, { ...fields, id: operation.entityId, deletedAt: null }, context);
}

function deleteStop(operation, context) {
  const { stop, nowMs } = context;
  if (!stop || stop.deletedAt) return UNCHANGED;
  if (hasUnseenWrite(stop, operation, context)) {
    return { conflictReason: CONFLICT_REASONS.editedElsewhere };
  }
  return writeStop(stop, { deletedAt: nowMs }, context);
}

const ENTITY_RULES = {
  trip: { hasPermission: canManageTrip, upsert: upsertTrip, delete: deleteTrip },
  stop: { hasPermission: canEditStops, upsert: upsertStop, delete: deleteStop },
};

/**
 * Decides one operation against the current `trip` and, for a stop operation, its `stop`. Returns
 * the rows to write as `{ trip?, stop? }`, or `{ conflictReason }`, or `{ isStale: true }` for a
 * field edit that the device must rebase and resend. Without a trip, only its creation can apply.
 */
export function applyOperation(operation, context) {
  const { trip, caller } = context;
  const rules = ENTITY_RULES[operation.entity];
  if (!trip) {
    const isCreation = operation.entity === 'trip' && operation.op === 'upsert';
    return isCreation
      ? upsertTrip(operation, context)
      : { conflictReason: CONFLICT_REASONS.tripDeleted };
  }
  if (!rules.hasPermission(getTripRole(trip, caller.uid))) {
    return { conflictReason: CONFLICT_REASONS.readOnly };
  }
  return rules[operation.op](operation, context);
}
