// A search result is `{ type, id, lat, lon }` and, by type:
// - 'locality': `name`, `localizedNames`, `kind` and `countryCode`
// - 'place': `place` and `address`
// - 'coordinates': nothing more
import { formatCoordinates, parseCoordinates } from '../../../functions/domain/coordinates.js';
import { foldSearchText } from '../../../functions/domain/searchText.js';
import { getKindLabel, getLocalizedName, getPlaceTitle } from '../../places/placeTitle.js';

const ZOOM_BY_LOCALITY_KIND = { city: 13, town: 14, suburb: 14, village: 15, hamlet: 15 };
const POINT_ZOOM = 17;

/** Returns the result for a query that spells coordinates, or null. */
export function createCoordinatesResult(query) {
  const point = parseCoordinates(query);
  return point && { type: 'coordinates', id: formatCoordinates(point), ...point };
}

export function getResultCamera({ lat, lon, kind }) {
  return { lat, lon, zoom: ZOOM_BY_LOCALITY_KIND[kind] ?? POINT_ZOOM };
}

/** Returns `{ title, details }`, where details are short texts. `context` is `{ t, language }`. */
export function describeResult(result, context) {
  const { t, language } = context;
  if (result.type === 'coordinates') {
    return { title: formatCoordinates(result), details: [t('search.coordinates')] };
  }
  if (result.type === 'place') {
    const { place, address } = result;
    const [category] = place.categories;
    return {
      title: getPlaceTitle(place, category, context),
      details: [getKindLabel(place, category, t), address],
    };
  }
  const title = getLocalizedName(result, language);
  return {
    title,
    details: [
      title !== result.name && result.name,
      t(`search.localityKinds.${result.kind}`),
      result.countryCode,
    ],
  };
}

/** Returns the results whose title or local name contains query. */
export function filterResults(results, query, context) {
  const foldedQuery = foldSearchText(query);
  return results.filter((result) =>
    [describeResult(result, context).title, (result.place ?? result).name ?? ''].some((name) =>
      foldSearchText(name).includes(foldedQuery),
    ),
  );
}
