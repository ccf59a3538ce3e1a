import pLimit from 'p-limit';
import {
  canEditStops,
  canManageTrip,
  MAX_STOP_COUNT,
  STOP_DEFAULTS,
  stopFieldsSchema,
  TRIP_DEFAULTS,
  tripFieldsSchema,
} from '../../../functions/domain/trip.js';
import { CONFLICT_REASONS, getChangedFields } from '../../../functions/domain/tripOperations.js';
import { assignPositions } from './assignPositions.js';
import { createTripError } from './createTripError.js';

// `tripTitle` and `stopName` stay on the device; they label a conflict after its trip is gone.
function createTripDraft(trip, op, body = {}) {
  const { id, title, currency, version } = trip;
  const labels = { tripTitle: title, currency };
  return { tripId: id, entity: 'trip', entityId: id, op, body, baseVersion: version, ...labels };
}

function createStopDraft(trip, stop, op, body) {
  const target = { entity: 'stop', entityId: stop.id, stopName: body?.name ?? stop.name };
  return { ...createTripDraft(trip, op, body), ...target, baseVersion: stop.version };
}

function createShiftDrafts(trip, shiftedStops) {
  return shiftedStops.map(({ stop, position }) =>
    createStopDraft(trip, stop, 'upsert', { position }),
  );
}

function assertStopCapacity(trip, addedCount) {
  const stopCount = trip.stops.length + addedCount;
  if (stopCount <= MAX_STOP_COUNT) return;
  const message = `stop count must be at most ${MAX_STOP_COUNT}, got ${stopCount}`;
  throw createTripError(CONFLICT_REASONS.stopLimit, message);
}

function createInsertion({ trip, fieldList, index, createId }) {
  assertStopCapacity(trip, fieldList.length);
  const { positions, shiftedStops } = assignPositions(trip.stops, index, fieldList.length);
  const additions = fieldList.map((fields, offset) => {
    const parsedFields = stopFieldsSchema.parse({ ...STOP_DEFAULTS, ...fields });
    const body = { ...parsedFields, position: positions[offset] };
    const draft = createStopDraft(trip, { id: createId(), version: 0 }, 'upsert', body);
    return { ...draft, isCreation: true };
  });
  return {
    stopIds: additions.map(({ entityId }) => entityId),
    drafts: [...createShiftDrafts(trip, shiftedStops), ...additions],
  };
}

/**
 * Returns the trip edits. Each resolves once it is on disk and visible, without waiting for the
 * server. It rejects with a zod error for invalid fields, or with the reason `trip-deleted`,
 * `read-only` or `stop-limit`. A stop that was deleted meanwhile can still be edited: the edit
 * becomes a conflict, so the text is kept. A stop's fields can include `place`, the snapshot of
 * the place that `placeId` names.
 */
export function createTripEditor({ getTrip, enqueue, savePlace, createId }) {
  function getEditableTrip(tripId, hasPermission) {
    const trip = getTrip(tripId);
    if (!trip) throw createTripError(CONFLICT_REASONS.tripDeleted, `trip ${tripId} is unknown`);
    if (!hasPermission(trip.role)) {
      throw createTripError(CONFLICT_REASONS.readOnly, `role ${trip.role} cannot make this edit`);
    }
    return trip;
  }

  async function savePlaces(fieldList) {
    await Promise.all(fieldList.filter(({ place }) => place).map(({ place }) => savePlace(place)));
  }

  /** Returns the id of the new trip. `fields` needs `title` and `currency`. */
  async function createTrip(fields, stopFieldList = []) {
    const body = tripFieldsSchema.parse({ ...TRIP_DEFAULTS, ...fields });
    const trip = { ...body, id: createId(), version: 0, stops: [] };
    const { drafts } = createInsertion({ trip, fieldList: stopFieldList, index: 0, createId });
    await enqueue([{ ...createTripDraft(trip, 'upsert', body), isCreation: true }, ...drafts]);
    await savePlaces(stopFieldList);
    return trip.id;
  }

  /** `fields` holds only what the traveler changed, so that remote edits to the rest survive. */
  async function updateTrip(tripId, fields) {
    const trip = getEditableTrip(tripId, canManageTrip);
    const body = getChangedFields(trip, tripFieldsSchema.parse({ ...trip, ...fields }));
    if (Object.keys(body).length > 0) await enqueue([createTripDraft(trip, 'upsert', body)]);
  }

  async function deleteTrip(tripId) {
    await enqueue([createTripDraft(getEditableTrip(tripId, canManageTrip), 'delete')]);
  }

  /** Returns the id of a copy that the user owns. `fields` replaces, for example, its title. */
  async function duplicateTrip(tripId, fields) {
    const trip = getEditableTrip(tripId, Boolean);
    return createTrip({ ...trip, ...fields }, trip.stops);
  }

  /** Inserts all or none before `index`, by default at the end, and returns their ids. */
  async function addStops(tripId, fieldList, { index = Infinity } = {}) {
    const trip = getEditableTrip(tripId, canEditStops);
    const insertion = { trip, fieldList, index: Math.min(index, trip.stops.length), createId };
    const { stopIds, drafts } = createInsertion(insertion);
    await enqueue(drafts);
    await savePlaces(fieldList);
    return stopIds;
  }

  /** Returns the id of the new stop. `fields` needs `name`, `lat` and `lon`. */
  async function addStop(tripId, fields, options) {
    return (await addStops(tripId, [fields], options))[0];
  }

  /** `fields` holds only what the traveler changed, so that remote edits to the rest survive. */
  async function updateStop(tripId, stopId, fields) {
    const trip = getEditableTrip(tripId, canEditStops);
    const stop = trip.stopsById[stopId];
    const body = getChangedFields(stop, stopFieldsSchema.parse({ ...stop, ...fields }));
    if (Object.keys(body).length > 0) await enqueue([createStopDraft(trip, stop, 'upsert', body)]);
    await savePlaces([fields]);
  }

  /** `toIndex` is the stop's index after the move. `fields` can set `date` in the same write. */
  async function moveStop(tripId, stopId, toIndex, fields) {
    const trip = getEditableTrip(tripId, canEditStops);
    const stop = trip.stopsById[stopId];
    const otherStops = trip.stops.filter(({ id }) => id !== stopId);
    const index = Math.min(toIndex, otherStops.length);
    const { positions, shiftedStops } = assignPositions(otherStops, index, 1);
    const changes = getChangedFields(stop, stopFieldsSchema.parse({ ...stop, ...fields }));
    await enqueue([
      ...createShiftDrafts(trip, shiftedStops),
      createStopDraft(trip, stop, 'upsert', { ...changes, position: positions[0] }),
    ]);
  }

  async function deleteStop(tripId, stopId) {
    const trip = getEditableTrip(tripId, canEditStops);
    await enqueue([createStopDraft(trip, trip.stopsById[stopId], 'delete')]);
  }

  /** Undoes `deleteStop`. */
  async function restoreStop(tripId, stopId) {
    const trip = getEditableTrip(tripId, canEditStops);
    assertStopCapacity(trip, 1);
    await enqueue([createStopDraft(trip, trip.stopsById[stopId], 'upsert', { deletedAt: null })]);
  }

  // Each edit reads the trip as the previous one left it, so they run one at a time.
  const limit = pLimit(1);
  const tripEdits = { createTrip, updateTrip, deleteTrip, duplicateTrip };
  const stopEdits = { addStop, addStops, updateStop, moveStop, deleteStop, restoreStop };
  return Object.fromEntries(
    Object.entries({ ...tripEdits, ...stopEdits }).map(([name, edit]) => [
      name,
      (...parameters) => limit(edit, ...parameters),
    ]),
  );
}
