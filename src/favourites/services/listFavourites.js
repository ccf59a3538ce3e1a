import { getDistanceMeters } from '../../../functions/domain/geometry.js';

export const FAVOURITE_ENTITY = 'favourite';
const MAX_SNAPSHOT_AGE_MS = 7 * 24 * 3_600_000;

/**
 * @typedef {{place: object, createdAt: number}} SavedPlace A `favourites` document, decoded.
 * @typedef {{place: ?object, checkedAt: number}} PlaceCheck The catalogue's last answer for a
 *   favourite. `place` is null when the place has left the catalogue.
 * @typedef {SavedPlace & {checkedAt: number, isPlaceRemoved: boolean}} Favourite
 */

/** Returns a copy of `rows`, a Map of SavedPlace by place id, with `operations` replayed. */
export function applyOperations(rows, operations) {
  const changedRows = new Map(rows);
  for (const { entity, entityId, op, body } of operations) {
    if (entity !== FAVOURITE_ENTITY) continue;
    if (op === 'delete') changedRows.delete(entityId);
    else changedRows.set(entityId, body);
  }
  return changedRows;
}

function applyCheck({ place, createdAt }, check) {
  if (!check || check.checkedAt < createdAt) {
    return { place, createdAt, checkedAt: createdAt, isPlaceRemoved: false };
  }
  const { checkedAt } = check;
  return { place: check.place ?? place, createdAt, checkedAt, isPlaceRemoved: !check.place };
}

/** Returns the Favourites that the traveler sees, newest first. `checks` is a Map by place id. */
export function listFavourites({ rows, operations, checks }) {
  return [...applyOperations(rows, operations)]
    .map(([placeId, row]) => applyCheck(row, checks.get(placeId)))
    .sort((first, second) => second.createdAt - first.createdAt);
}

export function isSnapshotStale({ checkedAt }, timeMs) {
  return timeMs - checkedAt > MAX_SNAPSHOT_AGE_MS;
}

/** Returns `favourites` nearest to `position` first, and those whose place is gone last. */
export function sortByDistance(favourites, position) {
  const getDistance = ({ place }) => getDistanceMeters(position, place);
  return [...favourites].sort(
    (first, second) =>
      first.isPlaceRemoved - second.isPlaceRemoved || getDistance(first) - getDistance(second),
  );
}
