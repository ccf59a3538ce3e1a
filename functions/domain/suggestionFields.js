// The place fields that a suggestion can set, and which of them apply to a category.
import isEqual from 'lodash.isequal';
import { ACCESS_VALUES, FEE_VALUES, PLACE_DEFAULTS, WHEELCHAIR_VALUES } from './place.js';

const BOOLEAN_VALUES = [true, false, null];

/** The values of each single-choice field. The last one means unknown. */
export const CHOICE_VALUES = {
  access: ACCESS_VALUES,
  fee: FEE_VALUES,
  wheelchair: WHEELCHAIR_VALUES,
  hasToilet: BOOLEAN_VALUES,
  changingTable: ['yes', 'limited', 'no', null],
  potability: ['yes', 'conditional', 'no', null],
  hasShower: BOOLEAN_VALUES,
  hotWater: ['yes', 'fee', 'no', null],
  hasDumpStation: BOOLEAN_VALUES,
  hasWaterPoint: BOOLEAN_VALUES,
  hasPowerSupply: BOOLEAN_VALUES,
};

const COMMON_FIELDS = [
  'name',
  'openingHours',
  'access',
  'fee',
  'feeAmount',
  'payment',
  'wheelchair',
];

/** Every field besides the category and the position, in display order. */
export const DETAIL_FIELDS = [
  ...COMMON_FIELDS,
  'hasToilet',
  'changingTable',
  'potability',
  'hasShower',
  'hotWater',
  'hasDumpStation',
  'hasWaterPoint',
  'hasPowerSupply',
];

/** The fields that also exist for each facility of a host, such as the toilet of a café. */
export const FACILITY_FIELDS = ['access', 'fee', 'feeAmount', 'wheelchair'];

const CAMPING_FIELDS = [
  'hasToilet',
  'hasShower',
  'hasDumpStation',
  'hasWaterPoint',
  'hasPowerSupply',
];
const FIELDS_BY_CATEGORY = {
  toilet: ['changingTable'],
  water: ['potability'],
  spring: ['potability'],
  shower: ['hasToilet', 'hotWater'],
  fuel: ['hasToilet', 'hasShower'],
  rest_area: ['hasToilet', 'hasShower'],
  campsite: CAMPING_FIELDS,
  caravan_site: CAMPING_FIELDS,
  cafe: ['hasToilet'],
  ev_charger: ['hasToilet'],
  laundromat: ['hasToilet'],
  parking: ['hasToilet'],
  pharmacy: ['hasToilet'],
  supermarket: ['hasToilet'],
  other: ['hasToilet'],
};

// A toilet is not asked whether it has a toilet.
const IMPLIED_FIELD_BY_CATEGORY = { toilet: 'hasToilet', shower: 'hasShower' };

/** Returns the value of `field` in a place or a payload, with the unknown value for an absent one. */
export function getFieldValue(place, field) {
  return place[field] ?? PLACE_DEFAULTS[field] ?? null;
}

export function isFieldKnown(place, field) {
  return !isEqual(getFieldValue(place, field), getFieldValue({}, field));
}

/** Returns the detail fields that apply to the categories of `place` or already have a value. */
export function getEditableFields(place) {
  const categoryFields = [place.category, ...place.categories].flatMap(
    (category) => FIELDS_BY_CATEGORY[category] ?? [],
  );
  const applicableFields = [...COMMON_FIELDS, ...categoryFields];
  return DETAIL_FIELDS.filter(
    (field) => applicableFields.includes(field) || isFieldKnown(place, field),
  ).filter((field) => field !== IMPLIED_FIELD_BY_CATEGORY[place.category]);
}
