// The rows of a place's details. `context` is `{ t, formatters }`.
import { getFacility } from '../../functions/domain/place.js';
import { getEditableFields, isFieldKnown } from '../../functions/domain/suggestionFields.js';
import {
  formatChoice,
  formatFee,
  formatFuelType,
  formatHeight,
  formatSocket,
  getCentralKeyName,
  joinList,
  summarizeFacility,
} from './fieldValues.js';

const CATEGORIES_WITHOUT_ENTRY_FEE = ['fuel', 'cafe', 'supermarket', 'pharmacy', 'emergency'];
// These have a row of their own, which can also say "No".
const FIELD_BY_CATEGORY = { toilet: 'hasToilet', shower: 'hasShower' };

/**
 * In display order, with what decides a stop of each category first. `format` and `getNote` take
 * the place with the shown facility's fields in place of its own. The default is formatChoice.
 */
const FACTS = [
  { field: 'potability', icon: 'material:cup-water' },
  { field: 'hasEmergencyDepartment', icon: 'material:ambulance' },
  {
    field: 'fuelTypes',
    icon: 'material:gas-station',
    format: ({ fuelTypes }, { t }) =>
      joinList(
        fuelTypes.map((type) => formatFuelType(type, t)),
        t,
      ),
  },
  {
    field: 'sockets',
    icon: 'material:ev-plug-type2',
    format: ({ sockets }, context) =>
      sockets.map((socket) => formatSocket(socket, context)).join('\n'),
  },
  {
    field: 'maxHeightMeters',
    icon: 'material:arrow-collapse-vertical',
    format: ({ maxHeightMeters }, context) => formatHeight(maxHeightMeters, context),
  },
  { field: 'access', icon: 'material:door-open' },
  {
    field: 'fee',
    icon: 'material:cash',
    format: formatFee,
    getNote: ({ feeCondition }) => feeCondition,
  },
  {
    field: 'payment',
    icon: 'material:credit-card-outline',
    format: ({ payment }, { t }) =>
      joinList(
        payment.map((method) => t(`place.payment.${method}`)),
        t,
      ),
  },
  {
    field: 'wheelchair',
    icon: 'material:wheelchair-accessibility',
    format: (subject, { t }) =>
      [formatChoice(t, 'wheelchair', subject.wheelchair), getCentralKeyName(subject)]
        .filter(Boolean)
        .join(' · '),
    getNote: ({ wheelchairDescription }) => wheelchairDescription,
  },
  {
    field: 'entranceWheelchair',
    icon: 'material:slope-uphill',
    format: (subject, { t }) => formatChoice(t, 'wheelchair', subject.entranceWheelchair),
  },
  {
    field: 'hasToilet',
    icon: 'material:human-male-female',
    getNote: (subject, context) => summarizeFacility(subject.place, 'toilet', context),
  },
  {
    field: 'changingTable',
    icon: 'material:baby-face-outline',
    getNote: ({ changingTableLocations = [] }, { t }) =>
      joinList(
        changingTableLocations.map((location) => t(`place.changingTableLocations.${location}`)),
        t,
      ),
  },
  {
    field: 'hasShower',
    icon: 'material:shower-head',
    getNote: (subject, context) => summarizeFacility(subject.place, 'shower', context),
  },
  { field: 'hotWater', icon: 'material:thermometer-water' },
  { field: 'hasDumpStation', icon: 'material:rv-truck' },
  { field: 'acceptsGreyWater', icon: 'material:pipe' },
  { field: 'acceptsChemicalToilet', icon: 'material:toilet' },
  { field: 'hasWaterPoint', icon: 'material:water-pump' },
  { field: 'hasPowerSupply', icon: 'material:power-plug-outline' },
  { field: 'allowsTents', icon: 'material:tent' },
  { field: 'allowsMotorhomes', icon: 'material:caravan' },
  { field: 'requiresReservation', icon: 'material:calendar-check-outline' },
  { field: 'isSeasonal', icon: 'material:sun-snowflake-variant' },
  { field: 'maxStay', icon: 'material:timer-outline', format: ({ maxStay }) => maxStay },
  { field: 'hasDisabledParking', icon: 'material:parking' },
  { field: 'isSelfService', icon: 'material:washing-machine' },
  { field: 'isDispensing', icon: 'material:pill' },
  { field: 'operator', icon: 'material:domain', format: ({ operator }) => operator },
];

/** Returns the place as seen under category: a hosted facility has its own fee and access. */
function createSubject(place, category) {
  const subject = { ...place, ...getFacility(place, category), place };
  if (category !== 'toilet') subject.centralKey = null;
  if (category === place.category) return subject;
  return {
    ...subject,
    entranceWheelchair: place.wheelchair === 'unknown' ? null : place.wheelchair,
    feeCondition: null,
    wheelchairDescription: null,
  };
}

/** Returns the fields that get a row even when they are unknown. */
function getExpectedFields({ category, fee }) {
  const fields = new Set([...getEditableFields({ category, categories: [category] }), 'hasToilet']);
  fields.delete('access');
  if (fee === 'no') fields.delete('payment');
  if (CATEGORIES_WITHOUT_ENTRY_FEE.includes(category)) fields.delete('fee');
  return fields;
}

/** Returns a row for each category that the place offers and that no other row covers. */
function getOtherFacilityFacts(place, category, context) {
  return place.categories
    .filter((other) => other !== category && other !== 'other' && !FIELD_BY_CATEGORY[other])
    .filter((other) => other !== 'water' || !place.potability)
    .map((other) => ({
      field: other,
      category: other,
      label: context.t(`category.${other}`),
      value: context.t('common.yes'),
      note: summarizeFacility(place, other, context),
    }));
}

/**
 * Returns the rows `{ field, icon or category, label, value, note, isEditable }` of the place
 * under category, one of its categories. `value` is null when it is unknown.
 */
export function getPlaceFacts(place, category, context) {
  const { t } = context;
  const subject = createSubject(place, category);
  const expectedFields = getExpectedFields({ category, fee: subject.fee });
  const editableFields = getEditableFields(place);
  // A key is needed whether or not anyone recorded the wheelchair access itself.
  const isKnown = (field) =>
    isFieldKnown(subject, field) || (field === 'wheelchair' && Boolean(subject.centralKey));

  const facts = FACTS.filter(({ field }) => field !== FIELD_BY_CATEGORY[category])
    .filter(({ field }) => isKnown(field) || expectedFields.has(field))
    .map(({ field, icon, format = () => formatChoice(t, field, subject[field]), getNote }) => ({
      field,
      icon,
      label: t(`place.fields.${field}`),
      value: isKnown(field) ? format(subject, context) : null,
      note: getNote?.(subject, context),
      isEditable: editableFields.includes(field),
    }));
  return [...facts, ...getOtherFacilityFacts(place, category, context)];
}
