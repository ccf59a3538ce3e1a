// What an object offers besides its own kind: the toilet of a café, the ATM of a bank.
import { getPotability, SHOWER_VALUES } from './details.js';
import { hasValue, parseAccess, parseFee, parseWheelchair } from './tagValues.js';

const LODGING_TYPES = ['hotel', 'hostel', 'motel', 'guest_house', 'apartment', 'chalet'];
const PRACTICE_TYPES = ['doctors', 'dentist', 'clinic', 'veterinary', 'social_facility'];
// Mappers record the toilets of these for their members; travelers cannot walk in.
const CLOSED_AMENITIES = ['school', 'kindergarten', 'childcare', 'prison', 'nursing_home'];
const WATERWORKS_TYPES = [
  'reservoir_covered',
  'water_works',
  'water_tower',
  'storage_tank',
  'pipeline',
];

function isWaterAvailable(tags) {
  if (getPotability(tags) === 'no' || tags.amenity === 'watering_place') return false;
  return !hasValue(tags, 'man_made', WATERWORKS_TYPES);
}

/**
 * A facility is offered when one of `offerTags` is present. Its own tags start with `keyPrefix`,
 * as in `toilets:fee`.
 */
const FACILITY_RULES = [
  {
    category: 'toilet',
    keyPrefix: 'toilets:',
    offerTags: { toilets: ['yes', 'customers'], 'toilets:wheelchair': ['yes', 'designated'] },
    isAvailable: (tags) => !hasValue(tags, 'toilets', ['no', 'separate']),
  },
  {
    category: 'water',
    keyPrefix: 'drinking_water:',
    offerTags: {
      drinking_water: ['yes', 'treated'],
      drinkable: ['yes'],
      'drinking_water:refill': ['yes'],
      water_point: ['yes'],
    },
    isAvailable: isWaterAvailable,
  },
  { category: 'shower', keyPrefix: 'shower:', offerTags: { shower: SHOWER_VALUES } },
  { category: 'atm', keyPrefix: 'atm:', offerTags: { atm: ['yes'] } },
  {
    category: 'wifi',
    keyPrefix: 'internet_access:',
    offerTags: { internet_access: ['wlan', 'wifi', 'wi-fi'], wifi: ['yes', 'free'] },
  },
  {
    category: 'laundromat',
    keyPrefix: 'washing_machine:',
    offerTags: { washing_machine: ['yes'] },
  },
  {
    category: 'other',
    keyPrefix: 'sanitary_dump_station:',
    offerTags: { sanitary_dump_station: ['yes', 'customers'] },
  },
];

/** The `{ key, values }` of every tag that can offer a facility. */
export const FACILITY_TAGS = FACILITY_RULES.flatMap(({ offerTags }) =>
  Object.entries(offerTags).map(([key, values]) => ({ key, values })),
);

function isOffered(tags, { offerTags, isAvailable }) {
  const isTagged = Object.entries(offerTags).some(([key, values]) => hasValue(tags, key, values));
  return isTagged && (isAvailable?.(tags) ?? true);
}

/** A host's restriction extends to its facilities, but a public host proves nothing about them. */
function getInheritedAccess(tags) {
  const hostAccess = parseAccess(tags.access);
  if (hostAccess) return hostAccess === 'public' ? 'unknown' : hostAccess;
  if (hasValue(tags, 'amenity', CLOSED_AMENITIES)) return 'private';
  const isForCustomers =
    'office' in tags ||
    hasValue(tags, 'tourism', LODGING_TYPES) ||
    hasValue(tags, 'amenity', PRACTICE_TYPES);
  return isForCustomers ? 'customers' : 'unknown';
}

function getHostedAccess(tags, { keyPrefix, offerTags }) {
  const statedAccess = parseAccess(tags[`${keyPrefix}access`]);
  if (statedAccess) return statedAccess;
  const inheritedAccess = getInheritedAccess(tags);
  const keys = [...Object.keys(offerTags), `${keyPrefix}fee`];
  const isForCustomers = keys.some((key) => tags[key] === 'customers');
  return isForCustomers && inheritedAccess !== 'private' ? 'customers' : inheritedAccess;
}

function getHostedFacility(tags, rule) {
  const { keyPrefix, category } = rule;
  const { fee, feeAmount } = parseFee(tags, keyPrefix);
  const isFree =
    tags[`${keyPrefix}fee`] === 'customers' || (category === 'wifi' && tags.wifi === 'free');
  return {
    access: getHostedAccess(tags, rule),
    fee: isFree ? 'no' : fee,
    feeAmount,
    wheelchair: parseWheelchair(tags[`${keyPrefix}wheelchair`]),
  };
}

/** Returns the `Facility` of each offered category, by category. `access` may be `private`. */
export function getHostedFacilities(tags) {
  const offeredRules = FACILITY_RULES.filter((rule) => isOffered(tags, rule));
  return Object.fromEntries(
    offeredRules.map((rule) => [rule.category, getHostedFacility(tags, rule)]),
  );
}

/** Returns the `Facility` of the object itself, with `feeCondition`. `access` may be `private`. */
export function getOwnFacility(tags, category) {
  const isToilet = category === 'toilet';
  const getValue = (key) => (isToilet ? (tags[`toilets:${key}`] ?? tags[key]) : tags[key]);
  const accessValues = [parseAccess(tags.access), parseAccess(getValue('access'))];
  const feeKeyPrefix = isToilet && 'toilets:fee' in tags && !('fee' in tags) ? 'toilets:' : '';
  return {
    access: accessValues.includes('private') ? 'private' : (accessValues[1] ?? 'unknown'),
    ...parseFee(tags, feeKeyPrefix),
    wheelchair: parseWheelchair(getValue('wheelchair')),
  };
}
