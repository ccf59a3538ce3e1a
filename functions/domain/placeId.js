import { v5 as createUuidV5 } from 'uuid';

/** Returns the id of an imported place: the version 5 UUID of its address on openstreetmap.org. */
export function getOsmPlaceId(osmId) {
  return createUuidV5(`https://www.openstreetmap.org/${osmId}`, createUuidV5.URL);
}
