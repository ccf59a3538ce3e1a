// What an object is, as opposed to what it offers (facilities.js).
import { getPotability } from './details.js';
import { hasValue, splitValues } from './tagValues.js';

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
  { tag: 'amenity=toilets', category: 'toilet' },
  { tag: 'amenity=fuel', category: 'fuel' },
  { tag: 'highway=services', category: 'rest_area' },
  { tag: 'highway=rest_area', category: 'rest_area' },
  { tag: 'tourism=camp_site', category: 'campsite', isListed: hasTouringPitches },
  { tag: 'tourism=caravan_site', category: 'caravan_site', isListed: hasTouringPitches },
  { tag: 'natural=spring', category: 'spring' },
  { tag: 'amenity=drinking_water', category: 'water', isListed: isNotUndrinkable },
  {
    tag: 'amenity=water_point',
    category: 'water',
    isListed: isNotUndrinkable,
    subtype: 'water_point',
  },
  { tag: 'amenity=shower', category: 'shower' },
  { tag: 'amenity=fountain', category: 'water', isListed: isStatedDrinkable },
  { tag: 'man_made=water_tap', category: 'water', isListed: isStatedDrinkable },
  { tag: 'man_made=water_well', category: 'water', isListed: isStatedDrinkable },
  { tag: 'amenity=charging_station', category: 'ev_charger' },
  { tag: 'amenity=ev_charging', category: 'ev_charger' },
  { tag: 'amenity=parking', category: 'parking', isListed: isTravelerParking },
  { tag: 'amenity=hospital', category: 'emergency', subtype: 'hospital' },
  { tag: 'healthcare=hospital', category: 'emergency', subtype: 'hospital' },
  { tag: 'amenity=police', category: 'emergency', subtype: 'police' },
  { tag: 'amenity=fire_station', category: 'emergency', subtype: 'fire_station' },
  { tag: 'amenity=pharmacy', category: 'pharmacy' },
  { tag: 'healthcare=pharmacy', category: 'pharmacy' },
  { tag: 'shop=supermarket', category: 'supermarket' },
  { tag: 'amenity=cafe', category: 'cafe' },
  { tag: 'shop=convenience', category: 'supermarket', subtype: 'convenience' },
  { tag: 'shop=laundry', category: 'laundromat' },
  { tag: 'amenity=atm', category: 'atm' },
  { tag: 'emergency=ambulance_station', category: 'emergency', subtype: 'ambulance_station' },
  { tag: 'emergency=mountain_rescue', category: 'emergency', subtype: 'mountain_rescue' },
  { tag: 'emergency=defibrillator', category: 'emergency', subtype: 'defibrillator' },
  { tag: 'emergency=phone', category: 'emergency', subtype: 'emergency_phone' },
  { tag: 'amenity=sanitary_dump_station', category: 'other', subtype: 'dump_station' },
  { tag: 'amenity=bicycle_repair_station', category: 'other', subtype: 'bicycle_repair' },
  { tag: 'amenity=compressed_air', category: 'other', subtype: 'compressed_air' },
  { tag: 'amenity=waste_disposal', category: 'other', subtype: 'waste_disposal' },
  { tag: 'shop=gas', category: 'other', subtype: 'bottled_gas' },
  { tag: 'tourism=picnic_site', category: 'other', subtype: 'picnic_site' },
];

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
  ['pump:status', ['broken', 'locked', 'blocked', 'missing_beam']],
  ['operational_status', ['broken', 'closed', 'out_of_order', 'non_operational']],
];

/** The `{ key, values }` of every tag that can give an object a kind. */
export const KIND_TAGS = KIND_RULES.map(({ tag }) => {
  const [key, value] = tag.split('=');
  return { key, values: [value] };
});
const RULES_BY_TAG = new Map(KIND_RULES.map((rule) => [rule.tag, rule]));
const KIND_KEYS = [...new Set(KIND_TAGS.map(({ key }) => key))];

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
  return KIND_KEYS.filter((key) => key in tags)
    .flatMap((key) => splitValues(tags[key]).map((value) => RULES_BY_TAG.get(`${key}=${value}`)))
    .filter((rule) => rule && (rule.isListed?.(tags) ?? true))
    .sort((a, b) => KIND_RULES.indexOf(a) - KIND_RULES.indexOf(b))
    .map((rule) => ({ category: rule.category, subtype: getSubtype(tags, rule) }));
}
