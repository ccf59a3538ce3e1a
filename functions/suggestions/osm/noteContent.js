import { createHash } from 'node:crypto';
import { getSuggestedPlace } from '../../domain/suggestion.js';
import { DETAIL_FIELDS, isFieldKnown } from '../../domain/suggestionFields.js';

const CATEGORY_TAGS = {
  toilet: 'amenity=toilets',
  water: 'amenity=drinking_water',
  shower: 'amenity=shower',
  fuel: 'amenity=fuel',
  campsite: 'tourism=camp_site',
  caravan_site: 'tourism=caravan_site',
  ev_charger: 'amenity=charging_station',
  parking: 'amenity=parking',
  supermarket: 'shop=supermarket',
  pharmacy: 'amenity=pharmacy',
  atm: 'amenity=atm',
  wifi: 'internet_access=wlan',
  laundromat: 'shop=laundry',
  cafe: 'amenity=cafe',
  rest_area: 'highway=rest_area',
  spring: 'natural=spring',
  emergency: 'type: emergency service',
  other: 'type: other',
};

const TAG_KEYS = {
  name: 'name',
  openingHours: 'opening_hours',
  access: 'access',
  fee: 'fee',
  feeAmount: 'charge',
  payment: 'payment',
  wheelchair: 'wheelchair',
  hasToilet: 'toilets',
  changingTable: 'changing_table',
  potability: 'drinking_water',
  hasShower: 'shower',
  hotWater: 'hot_water',
  hasDumpStation: 'sanitary_dump_station',
  hasWaterPoint: 'water_point',
  hasPowerSupply: 'power_supply',
};

// OpenStreetMap accepts no coordinates that derive from a copyrighted map.
const PIN_NOTICE =
  'The position is a pin placed by hand on a third-party map. Please do not copy it.';

/** Returns one alphanumeric word, which OpenStreetMap's full-text search indexes whole. */
export function getNoteReference(suggestionId) {
  return `wayside${createHash('sha256').update(suggestionId).digest('hex').slice(0, 20)}`;
}

function formatField(fields, field) {
  const key = TAG_KEYS[field];
  const value = fields[field];
  if (!isFieldKnown(fields, field)) return [`${key}: the mapped value may be wrong`];
  if (Array.isArray(value)) return value.map((item) => `${key}:${item}=yes`);
  if (typeof value === 'boolean') return [`${key}=${value ? 'yes' : 'no'}`];
  return [`${key}=${field === 'access' && value === 'public' ? 'yes' : value}`];
}

function formatTags(fields) {
  const presentFields = DETAIL_FIELDS.filter((field) => field in fields);
  return presentFields.flatMap((field) => formatField(fields, field));
}

function formatFacility([category, fields]) {
  return `Facility at this place (${CATEGORY_TAGS[category]}): ${formatTags(fields).join(', ')}`;
}

function formatHeading({ place, isRemoval }) {
  if (!place) return 'A traveler reports a place that is missing from the map:';
  const subject = [CATEGORY_TAGS[place.category], place.name, place.osmId]
    .filter(Boolean)
    .join(', ');
  return isRemoval
    ? `A traveler reports that this place no longer exists: ${subject}`
    : `A traveler reports changes to this place (${subject}):`;
}

/**
 * Returns the `{ lat, lon, text }` of a suggestion's note. The text holds place fields only: the
 * author's comment and the reviewer's note may contain personal data.
 */
export function createNoteContent(suggestionId, suggestion) {
  const { payload, place } = suggestion;
  const isHandPlaced = 'lat' in payload || !place.osmId;
  const lines = [
    formatHeading(suggestion),
    CATEGORY_TAGS[payload.category],
    ...formatTags(payload),
    ...Object.entries(payload.facilities ?? {}).map(formatFacility),
    place && 'lat' in payload && 'It is at the position of this note.',
    isHandPlaced && PIN_NOTICE,
    'A moderator reviewed this report but has not been there. Please survey before editing.',
    `Sent from the Wayside app, reference ${getNoteReference(suggestionId)}`,
  ];
  const { lat, lon } = getSuggestedPlace(suggestion);
  return { lat, lon, text: lines.filter(Boolean).join('\n') };
}
