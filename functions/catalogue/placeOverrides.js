// `placeOverrides/{placeId}` holds { fields, isRemoved, approvedAt }: the sum of the approved
// changes to one place. `fields` is a partial place in which null removes a value.
import { PLACE_DEFAULTS, UNKNOWN_FACILITY } from '../domain/place.js';

// The field that says whether a place offers each of these categories.
const OFFER_FIELDS = [
  { category: 'toilet', field: 'hasToilet', offeredValues: [true] },
  { category: 'water', field: 'potability', offeredValues: ['yes', 'conditional'] },
  { category: 'shower', field: 'hasShower', offeredValues: [true] },
  { category: 'other', field: 'hasDumpStation', offeredValues: [true] },
];

/** Returns a null for each field of `place` that `fields` makes obsolete. */
function getObsoleteFields(place, fields) {
  const isChanged = (field) => field in fields && fields[field] !== place[field];
  return {
    ...(isChanged('name') && { localizedNames: null }),
    ...(isChanged('fee') && { feeAmount: null, feeCondition: null }),
    ...(isChanged('category') && { subtype: null }),
    ...(isChanged('category') && place.category === 'toilet' && { hasToilet: null }),
    ...((isChanged('lat') || isChanged('lon')) && { timeZone: null }),
  };
}

/** Returns a place or facility with `changes`; null restores the default or deletes the key. */
function applyChanges(values, changes, defaults) {
  const changedValues = { ...values, ...getObsoleteFields(values, changes), ...changes };
  const entries = Object.entries(changedValues).filter(([, value]) => value != null);
  return { ...defaults, ...Object.fromEntries(entries) };
}

function listCategories(place, fields) {
  const ownCategory = fields.category ?? place.category;
  const categories = new Set(
    ownCategory === place.category
      ? place.categories
      : [ownCategory, ...place.categories.filter((category) => category !== place.category)],
  );
  for (const { category, field, offeredValues } of OFFER_FIELDS) {
    if (offeredValues.includes(fields[field])) categories.add(category);
    else if (field in fields && category !== ownCategory) categories.delete(category);
  }
  if ((fields.potability ?? place.potability) === 'no') categories.delete('water');
  return [...categories];
}

/** A price that was approved earlier does not outlive a change of `fee`. */
function mergeChanges(earlierChanges, changes) {
  const { feeAmount, ...changesWithoutPrice } = { ...earlierChanges };
  return { ...('fee' in changes ? changesWithoutPrice : earlierChanges), ...changes };
}

/** Returns the `fields` of an override after the later change `fields`. */
export function mergeOverrideFields(earlierFields, fields) {
  const facilities = { ...earlierFields?.facilities };
  for (const [category, facility] of Object.entries(fields.facilities ?? {})) {
    facilities[category] = mergeChanges(facilities[category], facility);
  }
  return { ...mergeChanges(earlierFields, fields), facilities };
}

/**
 * Returns `place` with an override applied, or null when it is removed or has no category left.
 * The result needs `compilePlace`, because its hours or position may have changed.
 */
export function applyOverride(place, { fields, isRemoved, approvedAt }) {
  if (isRemoved) return null;
  const categories = listCategories(place, fields);
  if (categories.length === 0) return null;

  const changedPlace = applyChanges(place, fields, PLACE_DEFAULTS);
  const facilityEntries = categories
    .filter((category) => category !== changedPlace.category)
    .map((category) => {
      const facility = place.facilities[category] ?? UNKNOWN_FACILITY;
      const changes = fields.facilities?.[category] ?? {};
      return [category, applyChanges(facility, changes, UNKNOWN_FACILITY)];
    });
  return {
    ...changedPlace,
    categories,
    facilities: Object.fromEntries(facilityEntries),
    hasToilet: categories.includes('toilet') || changedPlace.hasToilet,
    source: place.osmId ? 'osm_corrected' : 'community',
    updatedAt: Math.max(place.updatedAt, approvedAt),
  };
}
