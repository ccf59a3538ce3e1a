import { CONFLICT_REASONS, isRestoreOperation } from '../../../functions/domain/tripOperations.js';
import { groupOperations } from './groupOperations.js';

/** Returns true when `reason` concerns one row. The other reasons concern the whole trip. */
export function isRowConflict(reason) {
  return reason === CONFLICT_REASONS.editedElsewhere || reason === CONFLICT_REASONS.stopDeleted;
}

function getConflictKey({ tripId, entityId, conflictReason }) {
  return `${conflictReason}:${isRowConflict(conflictReason) ? entityId : tripId}`;
}

/** Returns `[{ key, tripId, reason, operations }]`, one for each choice the traveler has to make. */
export function listConflicts(operations) {
  const refused = operations.filter(({ conflictReason }) => conflictReason);
  return groupOperations(refused, getConflictKey).map(([key, group]) => ({
    key,
    tripId: group[0].tripId,
    reason: group[0].conflictReason,
    operations: group,
  }));
}

function mergeBodies(operations) {
  return Object.assign({}, ...operations.map(({ body }) => body));
}

function getChangeKind(operations, fields) {
  if (operations.at(-1).op === 'delete') return 'deleted';
  if (operations[0].isCreation) return 'added';
  if (Object.keys(fields).length > 0) return 'edited';
  return operations.some(isRestoreOperation) ? 'restored' : 'moved';
}

/**
 * Returns one change for each row that trip `operations` touch:
 * `{ entityId, entity, name, currency, kind, fields }`. `kind` is 'added', 'edited', 'moved',
 * 'deleted' or 'restored', and `fields` holds the last value of each field that was written.
 */
export function summarizeChanges(operations) {
  return groupOperations(operations, ({ entityId }) => entityId).map(([entityId, group]) => {
    const { entity, stopName, tripTitle, currency } = group.at(-1);
    const { position, deletedAt, ...fields } = mergeBodies(group);
    const name = stopName ?? fields.title ?? tripTitle;
    return { entityId, entity, name, currency, kind: getChangeKind(group, fields), fields };
  });
}

/** Returns `[{ tripId, title, changes }]` for the trip operations that wait to be sent. */
export function listPendingChanges(operations) {
  const pending = operations.filter(({ tripId, conflictReason }) => tripId && !conflictReason);
  return groupOperations(pending, ({ tripId }) => tripId).map(([tripId, group]) => ({
    tripId,
    title: group.at(-1).tripTitle,
    changes: summarizeChanges(group),
  }));
}

/** Returns the row of `trip`, a `TripView`, that `operation` targets. */
export function getTargetRow(trip, { entity, entityId }) {
  return entity === 'trip' ? trip : trip.stopsById[entityId];
}

function createRetryDrafts({ reason, operations }, trip) {
  const [first] = operations;
  if (reason === CONFLICT_REASONS.editedElsewhere) {
    return [{ ...first, baseVersion: getTargetRow(trip, first).version }];
  }
  if (reason === CONFLICT_REASONS.stopDeleted) {
    return [{ ...first, body: { ...mergeBodies(operations), deletedAt: null } }];
  }
  return operations;
}

/** Returns the two resolutions of a conflict of `listConflicts`. */
export function createConflictResolver({ getUserQueue, getTrip }) {
  /** Drops the traveler's change and keeps the server's version. */
  async function discardConflict({ operations }) {
    await getUserQueue().remove(operations);
  }

  /** Queues the change again: it deletes despite the edit, restores the stop, or simply retries. */
  async function reapplyConflict(conflict) {
    await getUserQueue().enqueue(createRetryDrafts(conflict, getTrip(conflict.tripId)));
    await discardConflict(conflict);
  }

  return { discardConflict, reapplyConflict };
}
