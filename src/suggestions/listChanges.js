import isEqual from 'lodash.isequal';
import { getFacility } from '../../functions/domain/place.js';
import { DETAIL_FIELDS, getFieldValue } from '../../functions/domain/suggestionFields.js';

function compareFields(suggested, current, facilityCategory) {
  return ['category', ...DETAIL_FIELDS]
    .filter((field) => field in suggested)
    .map((field) => {
      const suggestedValue = getFieldValue(suggested, field);
      const currentValue = current ? getFieldValue(current, field) : undefined;
      const isChanged = Boolean(current) && !isEqual(currentValue, suggestedValue);
      return { field, facilityCategory, currentValue, suggestedValue, isChanged };
    });
}

/**
 * Returns `{ field, facilityCategory, currentValue, suggestedValue, isChanged }` for each field of
 * `payload` except the position. `isChanged` is false throughout when `currentPlace` is null.
 */
export function listChanges(payload, currentPlace) {
  const facilityChanges = Object.entries(payload.facilities ?? {}).flatMap(([category, fields]) =>
    compareFields(fields, currentPlace && (getFacility(currentPlace, category) ?? {}), category),
  );
  return [...compareFields(payload, currentPlace, null), ...facilityChanges];
}
