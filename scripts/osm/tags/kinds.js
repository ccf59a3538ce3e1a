// What an object is, as opposed to what it offers (facilities.js).
import { getPotability } from './details.js';
import { hasValue } from './tagValues.js';

const UNLISTED_PARKING_TYPES = [
  ...['street_side', 'lane', 'on_kerb', 'half_on_kerb', 'shoulder', 'no'],
  ...['garage_boxes', 'garage', 'garages', 'carports', 'carport', 'sheds', 'depot'],
];

const isNotUndrinkable = (tags) => getPotability(tags) !== 'no';
const isStatedDrinkable = (tags) => ['yes', 'conditional'].includes(getPotability(tags));
const isTravelerParking = (tags) => !hasValue(tags, 'parking', UNLISTED_PARKING_TYPES);
const hasTouringPitches = (tags) => tags.permanent_camping !== 'only';

/** The first rule that matches gives the place's own category. */
const KIND_RULES = [
  ['amenity', 'toilets', { category: 'toilet' }],
  ['amenity', 'fuel', { category: 'fuel' }],
  ['highway', 'services', { category: 'rest_area' }],
  ['highway', 'rest_area', { category: 'rest_area' }],
  ['tourism', 'camp_site', { category: 'campsite', isListed: hasTouringPitches }],
  ['tourism', 'caravan_site', { category: 'caravan_site', isListed: hasTouringPitches }],
  ['natural', 'spring', { category: 'spring' }],
  ['amenity', 'drinking_water', { category: 'water', isListed: isNotUndrinkable }],
  [
    'amenity',
    'water_point',
    { category: 'water', isListed: isNotUndrinkable, subtype: 'water_point' },
  ],
  ['amenity', 'shower', { category: 'shower' }],
  ['amenity', 'fountain', { category: 'water', isListed: isStatedDrinkable }],
  ['man_made', 'water_tap', { category: 'water', isListed: isStatedDrinkable }],
  ['man_made', 'water_well', { category: 'water', isListed: isStatedDrinkable }],
  ['amenity', 'charging_station', { category: 'ev_charger' }],
  ['amenity', 'ev_charging', { category: 'ev_charger' }],
  ['amenity', 'parking', { category: 'parking', isListed: isTravelerParking }],
  ['amenity', 'hospital', { category: 'emergency', subtype: 'hospital' }],
  ['healthcare', 'hospital', { category: 'emergency', subtype: 'hospital' }],
  ['amenity', 'police', { category: 'emergency', subtype: 'police' }],
  ['amenity', 'fire_station', { category: 'emergency', subtype: 'fire_station' }],
  ['amenity', 'pharmacy', { category: 'pharmacy' }],
  ['healthcare', 'pharmacy', { category: 'pharmacy' }],
  ['shop', 'supermarket', { category: 'supermarket' }],
  ['amenity', 'cafe', { category: 'cafe' }],
  ['shop', 'convenience', { category: 'supermarket', subtype: 'convenience' }],
  ['shop', 'laundry', { category: 'laundromat' }],
  ['amenity', 'atm', { category: 'atm' }],
  ['emergency', 'ambulance_station', { category: 'emergency', subtype: 'ambulance_station' }],
  ['emergency', 'mountain_rescue', { category: 'emergency', subtype: 'mountain_rescue' }],
  ['emergency', 'defibrillator', { category: 'emergency', subtype: 'defibrillator' }],
  ['emergency', 'phone', { category: 'emergency', subtype: 'emergency_phone' }],
  ['amenity', 'sanitary_dump_station', { category: 'other', subtype: 'dump_station' }],
  ['amenity', 'bicycle_repair_station', { category: 'other', subtype: 'bicycle_repair' }],
  ['amenity', 'compressed_air', { category: 'other', subtype: 'compressed_air' }],
  ['amenity', 'waste_disposal', { category: 'other', subtype: 'waste_disposal' }],
  ['shop', 'gas', { category: 'other', subtype: 'bottled_gas' }],
  ['tourism', 'picnic_site', { category: 'other', subtype: 'picnic_site' }],
].map(([key, value, kind]) => ({ key, values: [value], ...kind }));

const SUBTYPE_RULES = [
  { category: 'toilet', key: 'toilets:position', value: 'urinal', subtype: 'urinal' },
  { category: 'campsite', key: 'group_only', value: 'yes', subtype: 'group_only' },
  { category: 'campsite', key: 'backcountry', value: 'yes', subtype: 'backcountry' },
  { category: 'ev_charger', key: 'motorcar', value: 'no', subtype: 'bicycle_charger' },
];

const MAIN_KEYS = [
  ...['amenity', 'shop', 'tourism', 'leisure', 'healthcare', 'office', 'craft'],
  ...['highway', 'railway', 'man_made', 'natural', 'emergency'],
];
const LIFECYCLE_PREFIXES = [
  ...['disused', 'abandoned', 'was', 'demolished', 'removed', 'razed', 'destroyed'],
  ...['construction', 'planned', 'proposed'],
];
const LIFECYCLE_KEY_PATTERN = new RegExp(
  `^(${LIFECYCLE_PREFIXES.join('|')}):(${MAIN_KEYS.join('|')})$`,
);
const OUT_OF_SERVICE_TAGS = [
  ['disused', ['yes']],
  ['abandoned', ['yes']],
  ['shop', ['vacant']],
  ['operational_status', ['broken', 'closed', 'out_of_order', 'non_operational']],
];

/** The `{ key, values }` of every tag that can give an object a kind. */
export const KIND_TAGS = KIND_RULES.map(({ key, values }) => ({ key, values }));

/** Returns true for a broken or disused object, whatever tags remain from its use. */
export function isOutOfService(tags) {
  if (OUT_OF_SERVICE_TAGS.some(([key, values]) => hasValue(tags, key, values))) return true;
  const hasMainTag = MAIN_KEYS.some((key) => key in tags);
  return !hasMainTag && Object.keys(tags).some((key) => LIFECYCLE_KEY_PATTERN.test(key));
}

function getSubtype(tags, rule) {
  const subtypeRule = SUBTYPE_RULES.find(
    ({ category, key, value }) => category === rule.category && tags[key] === value,
  );
  return subtypeRule?.subtype ?? rule.subtype;
}

/** Returns the `{ category, subtype }` of each listed kind that the object is, main kind first. */
export function listKinds(tags) {
  return KIND_RULES.filter(
    ({ key, values, isListed }) => hasValue(tags, key, values) && (isListed?.(tags) ?? true),
  ).map((rule) => ({ category: rule.category, subtype: getSubtype(tags, rule) }));
}
