import { getGeohash } from './geohashRanges.js';
import { listNames, listSearchKeys } from './search/searchKeys.js';

/**
 * @typedef {object} Locality A town, village or district; only search reads these.
 * @property {string} id
 * @property {string} name
 * @property {Object<string, string>} localizedNames
 * @property {'city'|'town'|'village'|'hamlet'|'suburb'} kind
 * @property {number} population As mapped, or typical of its `kind`.
 * @property {?string} countryCode ISO 3166-1 alpha-2.
 * @property {number} lat
 * @property {number} lon
 */

function createDocument(entity, { alternateNames = [], importTimes = {} }) {
  return {
    ...entity,
    alternateNames,
    importTimes,
    extractIds: Object.keys(importTimes).sort(),
    geohash: getGeohash(entity),
    searchKeys: listSearchKeys(listNames({ ...entity, alternateNames })),
  };
}

/**
 * Returns the data of `places/{id}`; `parsePlaceDocument` is its inverse.
 *
 * @param {string[]} [serverFields.alternateNames] Names that are searched but never displayed.
 * @param {?string} [serverFields.address] Tells search results of one name apart.
 * @param {Object<string, number>} [serverFields.importTimes] For each extract that contains the
 *   place, the start of its last import.
 */
export function createPlaceDocument(place, serverFields = {}) {
  return { ...createDocument(place, serverFields), address: serverFields.address ?? null };
}

/** Returns the data of `localities/{id}`. `serverFields` are those of `createPlaceDocument`. */
export function createLocalityDocument(locality, serverFields = {}) {
  return createDocument(locality, serverFields);
}
