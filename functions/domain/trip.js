/**
 * @typedef {object} Trip The document `trips/{id}`.
 * @property {string} id
 * @property {string} title
 * @property {?string} startDate
 * @property {?string} endDate
 * @property {string} notes
 * @property {string} currency ISO 4217 code.
 * @property {string} ownerId
 * @property {string[]} memberIds The owner and the accepted members.
 * @property {Object<string, 'owner'|'editor'|'viewer'>} memberRoles By user id.
 * @property {Object<string, string>} memberNames By user id.
 * @property {number} version Rises by one for each write to the trip's fields or to a stop.
 * @property {number} stopCount Without deleted stops.
 * @property {number} createdAt
 * @property {number} updatedAt
 * @property {?number} deletedAt A deleted trip keeps only this, `id`, `ownerId` and no members.
 */

/**
 * @typedef {object} Stop The document `trips/{tripId}/stops/{id}`.
 * @property {string} id
 * @property {number} position Sparse integer; see `compareStops`.
 * @property {?string} placeId
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {?string} date
 * @property {string} note
 * @property {?number} estCost In the major unit of the trip's currency.
 * @property {number} version The trip's version at the stop's last write.
 * @property {number} updatedAt
 * @property {?number} deletedAt A deleted stop keeps its fields, so that it can be restored.
 */
import { z } from 'zod';
import { ISO_CURRENCIES } from './currencies.js';
import { costSchema } from './money.js';
import { pointSchema } from './pointSchema.js';

export const MAX_TITLE_LENGTH = 100;
export const MAX_TRIP_NOTES_LENGTH = 5000;
export const MAX_STOP_NAME_LENGTH = 200;
export const MAX_STOP_NOTE_LENGTH = 2000;
export const MAX_STOP_COUNT = 1000;

export const TRIP_DEFAULTS = { startDate: null, endDate: null, notes: '' };
export const STOP_DEFAULTS = { placeId: null, date: null, note: '', estCost: null };

/** The id of a trip, stop, place or device. It is always a valid Firestore document id. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

// Each message is an identifier from which a form chooses its sentence.
export const TRIP_FIELD_SCHEMAS = {
  title: z.string().trim().min(1, 'titleRequired').max(MAX_TITLE_LENGTH, 'textTooLong'),
  startDate: z.iso.date().nullable(),
  endDate: z.iso.date().nullable(),
  notes: z.string().trim().max(MAX_TRIP_NOTES_LENGTH, 'textTooLong'),
  currency: z.enum(
    ISO_CURRENCIES.map(({ code }) => code),
    'currencyInvalid',
  ),
};

export const STOP_FIELD_SCHEMAS = {
  placeId: idSchema.nullable(),
  name: z.string().trim().min(1, 'nameRequired').max(MAX_STOP_NAME_LENGTH, 'textTooLong'),
  ...pointSchema.shape,
  date: z.iso.date().nullable(),
  note: z.string().trim().max(MAX_STOP_NOTE_LENGTH, 'textTooLong'),
  estCost: costSchema.nullable(),
};

export function hasOrderedDates({ startDate, endDate }) {
  return !startDate || !endDate || startDate <= endDate;
}

export const DATE_ORDER_ISSUE = { path: ['endDate'], error: 'endBeforeStart' };

/** The fields of a trip that its owner edits. */
export const tripFieldsSchema = z
  .object(TRIP_FIELD_SCHEMAS)
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);

/** The fields of a stop that an owner or editor edits. */
export const stopFieldsSchema = z.object(STOP_FIELD_SCHEMAS);

/** Returns 'owner', 'editor', 'viewer', or null when `userId` is not a member. */
export function getTripRole(trip, userId) {
  return trip.memberRoles[userId] ?? null;
}

/** Editing the trip's own fields, sharing it and deleting it are the owner's alone. */
export function canManageTrip(role) {
  return role === 'owner';
}

export function canEditStops(role) {
  return role === 'owner' || role === 'editor';
}

/** Orders stops by position. Two devices can choose the same one, and then the id decides. */
export function compareStops(first, second) {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}
