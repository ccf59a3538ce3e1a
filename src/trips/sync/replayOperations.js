import isEqual from 'lodash.isequal';
import { compareStops, getTripRole } from '../../../functions/domain/trip.js';
import { BODY_SCHEMAS } from '../../../functions/domain/tripOperations.js';
import { groupOperations } from './groupOperations.js';

/**
 * @typedef {object} TripView A `Trip` with this device's pending edits, as screens show it.
 *   `version` is 0 until the server has the trip.
 * @property {'owner'|'editor'|'viewer'} role
 * @property {object[]} stops In itinerary order, without deleted ones.
 * @property {Object<string, object>} stopsById With deleted ones.
 * @property {number} pendingCount
 * @property {boolean} hasConflict
 */

function createLocalRow({ entity, entityId, body, createdAt }, userId) {
  // An edit of a row whose creation the server refused has nothing to apply to.
  if (!BODY_SCHEMAS[entity].create.safeParse(body).success) return undefined;
  const row = { ...body, id: entityId, version: 0, updatedAt: createdAt, deletedAt: null };
  if (entity === 'stop') return row;
  return {
    ...row,
    createdAt,
    ownerId: userId,
    memberIds: [userId],
    memberRoles: { [userId]: 'owner' },
    memberNames: {},
  };
}

// An operation is immutable, so its row is validated once however often the queue is replayed.
const localRowsByOperation = new WeakMap();

function applyOperation(row, operation, userId) {
  if (operation.op === 'delete') return row && { ...row, deletedAt: operation.createdAt };
  if (row) return { ...row, ...operation.body };
  if (!localRowsByOperation.has(operation)) {
    localRowsByOperation.set(operation, createLocalRow(operation, userId));
  }
  return localRowsByOperation.get(operation);
}

function reuseIfEqual(value, previousValue) {
  return value === previousValue || isEqual(value, previousValue) ? previousValue : value;
}

function replayTrip({ copy, operations, userId, previousView }) {
  const pendingOperations = operations.filter(({ conflictReason }) => !conflictReason);
  let trip = copy?.trip;
  const rows = { ...copy?.stops };
  for (const operation of pendingOperations) {
    if (operation.entity === 'trip') trip = applyOperation(trip, operation, userId);
    else rows[operation.entityId] = applyOperation(rows[operation.entityId], operation, userId);
  }
  if (!trip || trip.deletedAt) return null;

  const allStops = Object.values(rows)
    .filter(Boolean)
    .map((stop) => reuseIfEqual(stop, previousView?.stopsById[stop.id]));
  const stops = allStops.filter(({ deletedAt }) => !deletedAt).sort(compareStops);
  return {
    ...trip,
    role: getTripRole(trip, userId),
    stops: reuseIfEqual(stops, previousView?.stops),
    stopsById: Object.fromEntries(allStops.map((stop) => [stop.id, stop])),
    pendingCount: pendingOperations.length,
    hasConflict: pendingOperations.length < operations.length,
  };
}

/**
 * Returns `{ [tripId]: TripView }`: the queue replayed over the local copies. A trip or stop that
 * equals its counterpart in `previousViews` keeps that object, so React skips its row.
 */
export function replayOperations({ copies, operations, userId, previousViews }) {
  const tripOperations = operations.filter(({ tripId }) => tripId);
  const operationsByTripId = Object.fromEntries(
    groupOperations(tripOperations, ({ tripId }) => tripId),
  );
  const views = {};
  for (const tripId of Object.keys({ ...copies, ...operationsByTripId })) {
    const previousView = previousViews[tripId];
    const view = replayTrip({
      copy: copies[tripId],
      operations: operationsByTripId[tripId] ?? [],
      userId,
      previousView,
    });
    if (view) views[tripId] = reuseIfEqual(view, previousView);
  }
  return views;
}
