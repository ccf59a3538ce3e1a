// The rules of the trip sync protocol that the app and the `syncTrip` function share.
import isEqual from 'lodash.isequal';
import { z } from 'zod';
import {
  DATE_ORDER_ISSUE,
  hasOrderedDates,
  STOP_FIELD_SCHEMAS,
  TRIP_FIELD_SCHEMAS,
} from './trip.js';

export const MAX_BATCH_OPERATION_COUNT = 250;

/** Why an operation was not applied. The device keeps such an operation as a conflict. */
export const CONFLICT_REASONS = {
  editedElsewhere: 'edited-elsewhere',
  stopDeleted: 'stop-deleted',
  tripDeleted: 'trip-deleted',
  notAMember: 'not-a-member',
  readOnly: 'read-only',
  stopLimit: 'stop-limit',
  invalid: 'invalid',
};

// The fields of a group are written together. Merged one by one, two valid edits could give an
// end before the start, or one device's latitude with another's longitude.
const FIELD_GROUPS = [
  ['startDate', 'endDate'],
  ['lat', 'lon', 'placeId'],
];

function hasCompleteFieldGroups(body) {
  return FIELD_GROUPS.every(
    (group) => group.every((name) => name in body) || !group.some((name) => name in body),
  );
}

const tripBodySchema = z.strictObject(TRIP_FIELD_SCHEMAS);
const stopBodySchema = z.strictObject({ ...STOP_FIELD_SCHEMAS, position: z.int() });

/** The body of an upsert, by entity: every field to create a row, or some to update it. */
export const BODY_SCHEMAS = {
  trip: {
    create: tripBodySchema.refine(hasOrderedDates, DATE_ORDER_ISSUE),
    update: tripBodySchema
      .partial()
      .refine(hasCompleteFieldGroups)
      .refine(hasOrderedDates, DATE_ORDER_ISSUE),
  },
  stop: {
    create: stopBodySchema,
    update: stopBodySchema.extend({ deletedAt: z.null() }).partial().refine(hasCompleteFieldGroups),
  },
};

/** Returns true for an upsert that brings a deleted stop back. */
export function isRestoreOperation({ body }) {
  return body.deletedAt === null;
}

/** Returns the entries of `fields` that differ from `row`, with the rest of their groups. */
export function getChangedFields(row, fields) {
  const changedNames = Object.keys(fields)
    .filter((name) => !isEqual(fields[name], row[name]))
    .flatMap((name) => FIELD_GROUPS.find((group) => group.includes(name)) ?? name);
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}
