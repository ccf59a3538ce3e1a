// Converts between a place, the values of the suggestion form and the request that it sends.
import isEqual from 'lodash.isequal';
import { z } from 'zod';
import { isListable } from '../../../functions/domain/listCategories.js';
import {
  commentSchema,
  facilitySchema,
  placeFieldSchemas,
} from '../../../functions/domain/suggestion.js';
import {
  DETAIL_FIELDS,
  FACILITY_FIELDS,
  getEditableFields,
  getFieldValue,
} from '../../../functions/domain/suggestionFields.js';
import { createHoursInput, hoursInputSchema } from './hoursInput.js';

const TEXT_FIELDS = ['name', 'feeAmount'];

/**
 * @typedef {object} FormSubject What the form was opened for.
 * @property {?object} place The place to correct; null for a new place.
 * @property {?string} category The category that the traveler was looking at.
 * @property {?{lat, lon}} point The position of a new place.
 */

/** Returns the category of the one hosted facility whose fields the form offers. */
export function getFacilityCategory({ place, category }) {
  const isHosted = place && category !== place.category && place.categories.includes(category);
  return isHosted ? category : 'toilet';
}

function createInputs(source, fields) {
  const getInput = (field) =>
    TEXT_FIELDS.includes(field) ? (source[field] ?? '') : getFieldValue(source, field);
  return Object.fromEntries(fields.map((field) => [field, getInput(field)]));
}

/** Returns the values that edits are compared with. A new category resets a toilet's `hasToilet`. */
function getBaseline(place) {
  return place?.category === 'toilet' ? { ...place, hasToilet: null } : (place ?? {});
}

export function createFormValues(subject) {
  const { place, category = null, point = null } = subject;
  const facility = place?.facilities[getFacilityCategory(subject)];
  return {
    ...createInputs(getBaseline(place), DETAIL_FIELDS),
    category: place ? place.category : category,
    point: place ? { lat: place.lat, lon: place.lon } : point,
    openingHours: createHoursInput(place?.openingHours),
    facility: createInputs(facility ?? {}, FACILITY_FIELDS),
    isRemoval: false,
    comment: '',
  };
}

/** Returns the detail fields that the form shows once `category` is chosen. */
export function getVisibleFields({ place }, category) {
  return getEditableFields({ categories: [], ...place, category });
}

export function isFacilityVisible(subject, { category, hasToilet }) {
  const facilityCategory = getFacilityCategory(subject);
  if (facilityCategory === category) return false;
  if (facilityCategory !== 'toilet') return true;
  return hasToilet === true && getVisibleFields(subject, category).includes('hasToilet');
}

/** Returns the `values` of those `fields` that differ from `initialValues`. */
function pickChanges(fields, values, initialValues) {
  // The amount is hidden unless there is a fee, and is cleared with the fee.
  const hiddenAmount = values.fee === initialValues.fee ? initialValues.feeAmount : '';
  const effectiveValues = values.fee === 'yes' ? values : { ...values, feeAmount: hiddenAmount };
  const changedFields = fields.filter(
    (field) => !isEqual(effectiveValues[field], initialValues[field]),
  );
  return Object.fromEntries(changedFields.map((field) => [field, effectiveValues[field]]));
}

/** Keeps only the visible inputs that the traveler changed, so that no other one is validated. */
function pickChangedInputs(subject, values) {
  if (values.isRemoval) return { isRemoval: true, comment: values.comment };
  const initialValues = createFormValues(subject);
  const visibleFields = getVisibleFields(subject, values.category);
  const { category, point, comment, facility } = values;
  const facilityChanges = pickChanges(FACILITY_FIELDS, facility, initialValues.facility);
  return {
    ...(subject.place
      ? pickChanges(['category', 'point'], values, initialValues)
      : { category, point }),
    ...pickChanges(visibleFields, values, initialValues),
    facility: isFacilityVisible(subject, values) ? facilityChanges : {},
    comment,
  };
}

const { lat, lon, ...fieldSchemas } = placeFieldSchemas;

const changedInputSchema = z
  .object({
    ...fieldSchemas,
    point: z.object({ lat, lon }, 'suggestions.validation.pointRequired'),
    openingHours: hoursInputSchema,
    facility: facilitySchema.partial(),
    isRemoval: z.boolean(),
    comment: commentSchema,
  })
  .partial();

function createRequest(subject, { point, facility = {}, isRemoval = false, comment, ...fields }) {
  const { place } = subject;
  // An edited input can still yield the stored value, as a name with a trailing space does.
  const isChange = ([field, value]) =>
    value !== undefined && !isEqual(value, getFieldValue(getBaseline(place), field));
  const payload = { ...Object.fromEntries(Object.entries(fields).filter(isChange)), ...point };
  if (Object.keys(facility).length > 0) {
    payload.facilities = { [getFacilityCategory(subject)]: facility };
  }
  return place
    ? { kind: 'correction', placeId: place.id, payload, isRemoval, comment }
    : { kind: 'new', payload, comment };
}

/** Returns the schema that turns form values into a `submitSuggestion` request without its id. */
export function createFormSchema(subject) {
  return z
    .preprocess((values) => pickChangedInputs(subject, values), changedInputSchema)
    .transform((changes) => createRequest(subject, changes))
    .refine(({ payload, isRemoval }) => isRemoval || Object.keys(payload).length > 0, {
      path: ['changes'],
      message: 'suggestions.validation.nothingChanged',
    })
    .refine(({ kind, payload }) => kind !== 'new' || isListable(payload), {
      path: ['changes'],
      message: 'suggestions.validation.notDrinkable',
    });
}
