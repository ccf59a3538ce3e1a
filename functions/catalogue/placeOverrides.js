// `placeOverrides/{placeId}` holds { fields, isRemoved, approvedAt }: the sum of the approved
// changes to one place. `fields` is a partial place in which null removes a value.
import { listCategories } from '../domain/listCategories.js';
import { PLACE_DEFAULTS, UNKNOWN_FACILITY } from '../domain/place.js';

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

/** A price that was approved earlier does not outlive a change of `fee`. */
function mergeChanges(earlierChanges, changes) {
  const isPriceObsolete = 'fee' in changes && earlierChanges?.feeAmount !== undefined;
  return { ...earlierChanges, ...(isPriceObsolete && { feeAmount: null }), ...changes };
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
