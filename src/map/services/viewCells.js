import { getCircleBounds, listCellsInBounds } from '../../../functions/domain/cells.js';
import { getViewBounds, isPointInBounds } from '../viewport.js';

export const MIN_PLACE_ZOOM = 12;
export const NEAR_ME_ZOOM = 15;
const MAX_WORLD_VIEW_ZOOM = 3.5;
// A close view also loads its surroundings, so that the list covers a walk in every direction.
const MIN_LOAD_RADIUS_METERS = 1000;

/** Returns true when `camera` is too far out to stand for any location. */
export function isWorldView(camera) {
  return camera.zoom <= MAX_WORLD_VIEW_ZOOM;
}

function getLoadBounds(camera, size) {
  const view = getViewBounds(camera, size);
  const circle = getCircleBounds(camera, MIN_LOAD_RADIUS_METERS);
  return {
    south: Math.min(view.south, circle.south),
    west: Math.min(view.west, circle.west),
    north: Math.max(view.north, circle.north),
    east: Math.max(view.east, circle.east),
  };
}

/** Returns true when `position` is on the screen or within a walk of its centre. */
export function isPositionNearView(position, camera, size) {
  return Boolean(position) && isPointInBounds(position, getLoadBounds(camera, size));
}

/**
 * Returns the geohashes to load for a view, centre first; none when it is too far out. A nearby
 * `position` adds its own surroundings, because the nearest list starts there.
 */
export function listViewCells(camera, size, position) {
  if (camera.zoom < MIN_PLACE_ZOOM) return [];
  const geohashes = listCellsInBounds(getLoadBounds(camera, size), camera);
  if (!isPositionNearView(position, camera, size)) return geohashes;
  const surroundings = listCellsInBounds(
    getCircleBounds(position, MIN_LOAD_RADIUS_METERS),
    position,
  );
  return [...new Set([...geohashes, ...surroundings])];
}
