import { PLACE_DEFAULTS } from '../../../functions/domain/place.js';
import { getPaymentMethods, listDetailGroups } from './details.js';
import { getHostedFacilities, getOwnFacility } from './facilities.js';
import { isOutOfService, listKinds } from './kinds.js';
import { getNames, getOwnerNames } from './names.js';
import { hasValue, mergeKnownValues, parseText } from './tagValues.js';

function isCaravanCampsite(tags, kinds) {
  const allowsCaravans = ['caravans', 'motorhome'].some((key) =>
    hasValue(tags, key, ['yes', 'designated']),
  );
  return allowsCaravans && kinds.some(({ category }) => category === 'campsite');
}

/** Returns the `Facility` of each category that the object is or offers, own kinds first. */
function getFacilitiesByCategory(tags, kinds) {
  const ownCategories = kinds.map(({ category }) => category);
  if (isCaravanCampsite(tags, kinds)) ownCategories.push('caravan_site');
  const facilities = new Map(
    ownCategories.map((category) => [category, getOwnFacility(tags, category)]),
  );
  // The water of a spring is the spring itself, so the plain `access` and `fee` describe it.
  const isSpring = ownCategories.includes('spring');
  for (const [category, facility] of Object.entries(getHostedFacilities(tags))) {
    if (facilities.has(category)) continue;
    facilities.set(
      category,
      isSpring && category === 'water' ? facilities.get('spring') : facility,
    );
  }
  return facilities;
}

/** Returns `category`, `subtype` and the `Facility` fields of the place itself. */
function getOwnFields(tags, kinds, facilities, hasName) {
  const ownKind = kinds.find(({ category }) => facilities.has(category));
  if (ownKind) return { ...ownKind, ...facilities.get(ownKind.category) };

  // Without a name there is no host to speak of, so the facility stands alone. So does a dump
  // station, whose category a host of no listed kind would share.
  const [[firstCategory, firstFacility]] = facilities;
  if (facilities.has('other')) {
    return { category: 'other', subtype: 'dump_station', ...facilities.get('other') };
  }
  if (!hasName) return { category: firstCategory, ...firstFacility };
  const hostFacility = getOwnFacility(tags, 'other');
  const access = hostFacility.access === 'private' ? 'unknown' : hostFacility.access;
  return { category: 'other', ...hostFacility, access };
}

function getHasToilet(tags, categories, allFacilities) {
  if (categories.includes('toilet')) return true;
  // A staff toilet is no toilet to a traveler.
  return tags.toilets === 'no' || allFacilities.has('toilet') ? false : null;
}

function getOpeningHours(tags, categories) {
  // A bank's counter hours say nothing about its machine.
  const isBankAtm = tags.amenity === 'bank' && categories.includes('atm');
  const value = isBankAtm
    ? (tags['opening_hours:atm'] ?? tags['atm:opening_hours'])
    : tags.opening_hours;
  return parseText(value) ?? null;
}

/** Returns the fields of a `Place` that follow from `tags`, or null when it is not to be listed. */
export function getPlaceFields(tags) {
  if (isOutOfService(tags)) return null;
  const kinds = listKinds(tags);
  const allFacilities = getFacilitiesByCategory(tags, kinds);
  const facilities = new Map([...allFacilities].filter(([, { access }]) => access !== 'private'));
  if (facilities.size === 0) return null;

  const { name, localizedNames } = getNames(tags);
  const ownerNames = getOwnerNames(tags, name);
  const ownFields = getOwnFields(tags, kinds, facilities, Boolean(name ?? ownerNames.brand));
  const categories = [...facilities.keys()];
  const otherFacilities = [...facilities]
    .filter(([category]) => category !== ownFields.category)
    .map(([category, { feeCondition, ...facility }]) => [category, facility]);
  const requiredFields = {
    name,
    categories,
    facilities: Object.fromEntries(otherFacilities),
    payment: getPaymentMethods(tags),
    hasToilet: getHasToilet(tags, categories, allFacilities),
    openingHours: getOpeningHours(tags, categories),
  };
  const detailGroups = listDetailGroups(tags, { categories, subtype: ownFields.subtype });
  const knownFields = mergeKnownValues([
    ownFields,
    { localizedNames },
    ownerNames,
    ...detailGroups,
  ]);
  return Object.assign({}, PLACE_DEFAULTS, requiredFields, knownFields);
}
