import { z } from 'zod';
import { CATEGORIES } from './categories.js';
import { isListable } from './listCategories.js';
import { PAYMENT_METHODS } from './place.js';
import { pointSchema } from './pointSchema.js';
import { CHOICE_VALUES, FACILITY_FIELDS } from './suggestionFields.js';
import { ALWAYS_OPEN, parseWeeklyHours } from './weeklyHours.js';

/**
 * A document of the `suggestions` collection. Only functions write it.
 *
 * @typedef {object} Suggestion
 * @property {?string} userId Null after the author's account is deleted.
 * @property {'new'|'correction'} kind
 * @property {?string} placeId Null for a new place until it is approved.
 * @property {object} payload The place fields to set; of a correction, only those that changed.
 * @property {boolean} isRemoval A correction that reports the place as gone; `payload` is empty.
 * @property {?{osmId, name, category, lat, lon}} place The corrected place before the change.
 * @property {string} comment For moderators only.
 * @property {number} revision Rises when the author sends a pending suggestion again with edits.
 * @property {'pending'|'approved'|'rejected'} status
 * @property {?string} reviewerId
 * @property {?string} reviewerNote
 * @property {'none'|'queued'|'sent'|'failed'} osmExport
 * @property {?string} osmNoteUrl
 * @property {?'unauthorized'|'unavailable'|'rejected'|'unconfirmed'} osmExportError
 * @property {?number} osmLeaseExpiresAt No second POST of the note starts before this instant.
 * @property {number} createdAt
 * @property {?number} reviewedAt
 */

export const MAX_PENDING_COUNT = 20;
export const MAX_NAME_LENGTH = 100;
export const MAX_FEE_AMOUNT_LENGTH = 40;
export const MAX_COMMENT_LENGTH = 500;
/** OpenStreetMap's limit for a tag value. */
const MAX_OPENING_HOURS_LENGTH = 255;

const suggestionIdSchema = z.uuid();

/** Replaces line breaks and the control characters that OpenStreetMap refuses with a space. */
function createLineSchema(maxLength) {
  return z
    .string()
    .overwrite((text) => text.replace(/[\p{Cc}\ufffe\uffff]+/gu, ' ').trim())
    .max(maxLength)
    .nullable()
    .transform((text) => text || null);
}

// A message is the translation key of the sentence that a form shows.
export const placeFieldSchemas = {
  category: z.enum(CATEGORIES),
  ...pointSchema.shape,
  name: createLineSchema(MAX_NAME_LENGTH),
  openingHours: z
    .string()
    .max(MAX_OPENING_HOURS_LENGTH, 'suggestions.validation.hoursTooLong')
    .refine((value) => value === ALWAYS_OPEN || parseWeeklyHours(value) !== null)
    .nullable(),
  feeAmount: createLineSchema(MAX_FEE_AMOUNT_LENGTH),
  payment: z
    .array(z.enum(PAYMENT_METHODS))
    .transform((methods) => PAYMENT_METHODS.filter((method) => methods.includes(method))),
  ...Object.fromEntries(
    Object.entries(CHOICE_VALUES).map(([field, values]) => [field, z.literal(values)]),
  ),
};

export const commentSchema = z.string().trim().max(MAX_COMMENT_LENGTH);
export const rejectionNoteSchema = commentSchema.min(1, 'suggestions.validation.noteRequired');

export const facilitySchema = z.strictObject(
  Object.fromEntries(FACILITY_FIELDS.map((field) => [field, placeFieldSchemas[field]])),
);

const facilityChangesSchema = z
  .partialRecord(z.enum(CATEGORIES), facilitySchema.partial())
  .refine((facilities) => Object.keys(facilities).length === 1, 'facilities must have one key');

const payloadSchema = z
  .strictObject({ ...placeFieldSchemas, facilities: facilityChangesSchema })
  .partial();

const newPlaceRequestSchema = z.strictObject({
  kind: z.literal('new'),
  suggestionId: suggestionIdSchema,
  payload: payloadSchema
    .required({ category: true, lat: true, lon: true })
    .refine(isListable, 'potability must not be no for category water'),
  comment: commentSchema.default(''),
});

const correctionRequestSchema = z
  .strictObject({
    kind: z.literal('correction'),
    suggestionId: suggestionIdSchema,
    placeId: z.uuid(),
    payload: payloadSchema,
    isRemoval: z.boolean().default(false),
    comment: commentSchema.default(''),
  })
  .refine(({ payload }) => 'lat' in payload === 'lon' in payload, 'payload needs both lat and lon')
  .refine(
    ({ payload, isRemoval }) => isRemoval === (Object.keys(payload).length === 0),
    'payload must be empty if and only if isRemoval is true',
  );

export const submitRequestSchema = z.discriminatedUnion('kind', [
  newPlaceRequestSchema,
  correctionRequestSchema,
]);

const reviewTargetSchema = z.strictObject({ suggestionId: suggestionIdSchema, revision: z.int() });

export const reviewRequestSchema = z.discriminatedUnion('status', [
  reviewTargetSchema.extend({
    status: z.literal('approved'),
    reviewerNote: commentSchema.default(''),
    shouldExport: z.boolean().default(false),
  }),
  reviewTargetSchema.extend({ status: z.literal('rejected'), reviewerNote: rejectionNoteSchema }),
]);

export const exportRequestSchema = z.strictObject({ suggestionId: suggestionIdSchema });

/** Returns the name, category and position that the place has once the suggestion is approved. */
export function getSuggestedPlace({ place, payload }) {
  const { name = null, category, lat, lon } = { ...place, ...payload };
  return { name, category, lat, lon };
}
