import { getCircleBounds, listCellsInBounds } from '../../../functions/domain/cells.js';
import { matchOpenStatus, matchTraits, VERDICT } from '../../../functions/domain/filters.js';
import { getDistanceMeters } from '../../../functions/domain/geometry.js';
import { getOpenStatus } from '../../../functions/domain/openState.js';

/**
 * `matches` are the true nearest within `radiusMeters`, nearest first.
 *
 * @typedef {{matches: object[], radiusMeters: number}} NearestResult
 */

const MAX_RESULT_COUNT = 20;
const SUFFICIENT_RESULT_COUNT = 5;
export const NO_RESULT = { matches: [], radiusMeters: 0 };
const SEARCH_RADII_METERS = [100, 250, 500, 1000, 2000, 3000, 5000, 7000, 10_000, 15_000];
export const MAX_LOCAL_RADIUS_METERS = SEARCH_RADII_METERS.at(-1);

/** Returns true when `result` offers enough choice that a wider search is not worth its reads. */
export function hasEnoughMatches(result) {
  return result.matches.length >= SUFFICIENT_RESULT_COUNT;
}

export function selectWiderResult(first, second) {
  return second.radiusMeters > first.radiusMeters ? second : first;
}

function selectNearest(matches, origin, radiusMeters) {
  const nearestMatches = matches
    .map((match) => ({ match, distanceMeters: getDistanceMeters(origin, match) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ match }) => match);
  return { matches: nearestMatches, radiusMeters };
}

/** Returns the `NearestResult` of growing circles, as far as the loaded cells cover them. */
export function findNearestInIndex(placeIndex, origin) {
  let result = NO_RESULT;
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const bounds = getCircleBounds(origin, radiusMeters);
    if (!listCellsInBounds(bounds, origin).every(placeIndex.hasCell)) break;
    result = selectNearest(placeIndex.listMatches(bounds), origin, radiusMeters);
    if (result.matches.length === MAX_RESULT_COUNT) break;
  }
  return result;
}

/**
 * Returns the `NearestResult` that a response of `findNearestPlaces` proves for `origin`: its
 * circle, less the distance between the two origins.
 *
 * @param {{origin: object, places: object[], radiusMeters: number}} response
 */
export function findNearestInResponse(response, { origin, filters, nowMs }) {
  const needsOpenStatus = filters.conditions.includes('open_now');
  const matches = response.places
    .filter(
      (place) =>
        !needsOpenStatus ||
        matchOpenStatus(getOpenStatus(place, new Date(nowMs))) === VERDICT.match,
    )
    .map((place) => ({
      lat: place.lat,
      lon: place.lon,
      category: matchTraits(place, filters).category,
      place,
    }));
  const radiusMeters = Math.max(
    0,
    response.radiusMeters - getDistanceMeters(response.origin, origin),
  );
  return selectNearest(matches, origin, radiusMeters);
}
