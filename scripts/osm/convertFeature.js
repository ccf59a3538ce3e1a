import { iso1A2Code } from '@rapideditor/country-coder';
import { getOsmPlaceId } from '../../functions/domain/placeId.js';
import { getInteriorPoint } from './getInteriorPoint.js';
import { FACILITY_TAGS } from './tags/facilities.js';
import { getLocalityFields, LOCALITY_TAG } from './tags/getLocalityFields.js';
import { getPlaceFields } from './tags/getPlaceFields.js';
import { KIND_TAGS } from './tags/kinds.js';
import { getAddress, getNames } from './tags/names.js';

/** The `{ key, values }` of every tag that can make a feature a place or a locality. */
export const IMPORTED_TAGS = [...KIND_TAGS, ...FACILITY_TAGS, LOCALITY_TAG];

/** Returns `{ entity, alternateNames, address }` with a `Place` that is not compiled yet, or null. */
export function convertToPlace({ osmId, editedAt, geometry, tags }, defaultEditedAt) {
  const fields = getPlaceFields(tags);
  const point = fields && getInteriorPoint(geometry);
  if (!point) return null;
  const updatedAt = editedAt ?? defaultEditedAt;
  return {
    entity: { id: getOsmPlaceId(osmId), ...fields, osmId, ...point, updatedAt },
    alternateNames: getNames(tags).alternateNames,
    address: getAddress(tags),
  };
}

/** Returns `{ entity, alternateNames }` with a `Locality`, or null. */
export function convertToLocality({ osmId, geometry, tags }) {
  // A town's outline repeats its node, which marks the centre.
  const fields = geometry.type === 'Point' && getLocalityFields(tags);
  if (!fields) return null;
  const point = getInteriorPoint(geometry);
  const countryCode = iso1A2Code([point.lon, point.lat]);
  return {
    entity: { id: getOsmPlaceId(osmId), ...fields, ...point, countryCode },
    alternateNames: getNames(tags).alternateNames,
  };
}
