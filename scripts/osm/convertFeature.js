import { iso1A2Code } from '@rapideditor/country-coder';
import { compilePlace } from '../../functions/catalogue/compilePlace.js';
import { getOsmPlaceId } from '../../functions/domain/placeId.js';
import { getInteriorPoint } from './getInteriorPoint.js';
import { getLocalityFields } from './tags/getLocalityFields.js';
import { getPlaceFields } from './tags/getPlaceFields.js';
import { getAddress, getNames } from './tags/names.js';

/** Returns `{ entity, alternateNames, address }` with a `Place`, or null. */
export function convertToPlace(
  { osmId, editedAt, tags, parseGeometry },
  { defaultEditedAt, startedAt },
) {
  const fields = getPlaceFields(tags);
  const point = fields && getInteriorPoint(parseGeometry());
  if (!point) return null;
  const updatedAt = editedAt ?? defaultEditedAt;
  const place = { id: getOsmPlaceId(osmId), ...fields, osmId, ...point, updatedAt };
  return {
    entity: compilePlace(place, startedAt),
    alternateNames: getNames(tags).alternateNames,
    address: getAddress(tags),
  };
}

/** Returns `{ entity, alternateNames }` with a `Locality`, or null. */
export function convertToLocality({ osmId, tags, parseGeometry }) {
  // A town's outline repeats its node, which marks the centre.
  const fields = osmId.startsWith('node/') && getLocalityFields(tags);
  if (!fields) return null;
  const point = getInteriorPoint(parseGeometry());
  const countryCode = iso1A2Code([point.lon, point.lat]);
  return {
    entity: { id: getOsmPlaceId(osmId), ...fields, ...point, countryCode },
    alternateNames: getNames(tags).alternateNames,
  };
}
