/**
 * A place as tiles, callables and snapshots carry it. The fields of `PLACE_DEFAULTS` are always
 * present. A field in brackets is absent when it is unknown; no field is `undefined`.
 *
 * @typedef {object} Place
 * @property {string} id UUID; version 5 of `osmId` for an imported place.
 * @property {?string} osmId `node/123`, `way/123` or `relation/123`; null for a suggested place.
 * @property {number} lat
 * @property {number} lon
 * @property {number} updatedAt Last edit in OpenStreetMap or last approved change.
 * @property {'osm'|'community'|'osm_corrected'} source
 * @property {?string} name In the local language.
 * @property {string} category The place's own kind. A named host of no listed kind, such as a
 *   library with a toilet, is `other`.
 * @property {string[]} categories Every category under which it is listed, own kind first. Never
 *   empty. That library has `['toilet']`, because it is no result for the `other` chip.
 * @property {string} access One of `ACCESS_VALUES`. Private places are not in the catalogue.
 * @property {string} fee One of `FEE_VALUES`.
 * @property {?string} feeAmount Free text, such as `0.70 EUR` or `14 EUR/day`.
 * @property {string} wheelchair One of `WHEELCHAIR_VALUES`; on a host it describes the entrance.
 * @property {Object<string, Facility>} facilities One entry for each of `categories` other than
 *   `category`. Read it through `getFacility`.
 * @property {string[]} payment Of `PAYMENT_METHODS`; `coins` means that notes are not accepted.
 * @property {?boolean} hasToilet Null when unknown.
 * @property {?string} openingHours In OpenStreetMap's syntax.
 * @property {*} schedule `openingHours` as compiled for `getOpenState`, or null.
 * @property {?string} timeZone IANA name.
 *
 * @property {Object<string, string>} [localizedNames] By language code; only if not equal to `name`.
 * @property {string} [brand]
 * @property {string} [operator]
 * @property {string} [subtype] A more exact label than `category`, such as `police`; the values
 *   are in scripts/osm/tags/kinds.js.
 * @property {string} [surveyDate] `YYYY-MM-DD` on which a mapper last checked the place.
 * @property {string} [feeCondition] Free text that says when the fee applies.
 * @property {string} [wheelchairDescription] Free text.
 * @property {string} [centralKey] One of `CENTRAL_KEYS`; the accessible toilet needs this key.
 * @property {'yes'|'limited'|'no'} [changingTable]
 * @property {string[]} [changingTableLocations] Of `CHANGING_TABLE_LOCATIONS`.
 * @property {'yes'|'conditional'|'no'} [potability] `conditional`: boil it, or it is not tested.
 * @property {boolean} [isSeasonal] Closed or dry for part of the year.
 * @property {boolean} [hasShower]
 * @property {'yes'|'fee'|'no'} [hotWater]
 * @property {boolean} [hasDumpStation]
 * @property {boolean} [acceptsGreyWater]
 * @property {boolean} [acceptsChemicalToilet]
 * @property {boolean} [hasWaterPoint] A vehicle's tank can be filled.
 * @property {boolean} [hasPowerSupply]
 * @property {boolean} [allowsTents]
 * @property {boolean} [allowsMotorhomes]
 * @property {boolean} [requiresReservation]
 * @property {number} [maxHeightMeters]
 * @property {string} [maxStay] Free text, such as `2 hours`.
 * @property {boolean} [hasDisabledParking]
 * @property {string[]} [fuelTypes] Of `FUEL_TYPES`.
 * @property {{type: string, count?: number, outputKw?: number}[]} [sockets] Of `SOCKET_TYPES`.
 * @property {boolean} [isSelfService] Of a laundry.
 * @property {boolean} [isDispensing] A pharmacy fills prescriptions.
 * @property {boolean} [hasEmergencyDepartment]
 */

/** @typedef {{access: string, fee: string, feeAmount: ?string, wheelchair: string}} Facility */

export const ACCESS_VALUES = ['public', 'customers', 'key', 'permit', 'unknown'];
export const FEE_VALUES = ['yes', 'no', 'unknown'];
export const WHEELCHAIR_VALUES = ['yes', 'limited', 'no', 'unknown'];
export const PAYMENT_METHODS = ['cash', 'coins', 'cards', 'contactless', 'app'];
export const CENTRAL_KEYS = ['eurokey', 'nks', 'mlak'];
export const CHANGING_TABLE_LOCATIONS = [
  'wheelchair_toilet',
  'female_toilet',
  'male_toilet',
  'unisex_toilet',
  'dedicated_room',
];
export const FUEL_TYPES = [
  'diesel',
  'hgv_diesel',
  'octane_91',
  'octane_95',
  'octane_98',
  'octane_100',
  'e10',
  'e85',
  'lpg',
  'cng',
  'propane',
  'adblue',
];
export const SOCKET_TYPES = [
  'type2',
  'type2_cable',
  'type2_combo',
  'type1',
  'type1_combo',
  'chademo',
  'tesla_supercharger',
  'nacs',
  'schuko',
];

export const UNKNOWN_FACILITY = {
  access: 'unknown',
  fee: 'unknown',
  feeAmount: null,
  wheelchair: 'unknown',
};

/** The value of each required field when nothing is known about it. */
export const PLACE_DEFAULTS = {
  osmId: null,
  source: 'osm',
  name: null,
  ...UNKNOWN_FACILITY,
  facilities: {},
  payment: [],
  hasToilet: null,
  openingHours: null,
  schedule: null,
  timeZone: null,
};

/** Returns the `Facility` that `place` offers under `category`, or null when it offers none. */
export function getFacility(place, category) {
  if (!place.categories.includes(category)) return null;
  if (category !== place.category) return place.facilities[category] ?? UNKNOWN_FACILITY;
  const { access, fee, feeAmount, wheelchair } = place;
  return { access, fee, feeAmount, wheelchair };
}

/** Returns the `Place` in the data of a `places` document, without the server's own fields. */
export function parsePlaceDocument(data) {
  const { geohash, extractIds, importTimes, searchKeys, alternateNames, address, ...place } = data;
  return place;
}
