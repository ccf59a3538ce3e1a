import { getCircleBounds, listCellsInBounds } from '../../../functions/domain/cells.js';
import { getViewBounds, isPointInBounds } from '../viewport.js';
import { MIN_SEARCH_RADIUS_METERS } from './findNearest.js';

export const MIN_PLACE_ZOOM = 12;
export const NEAR_ME_ZOOM = 15;
const MAX_WORLD_VIEW_ZOOM = 3.5;
// A closer view loads as much as this zoom shows, so that the list reaches a few hundred metres.
const MAX_LOAD_ZOOM = 15;

/** Returns true when `camera` is too far out to stand for any location. */
export function isWorldView(camera) {
  return camera.zoom <= MAX_WORLD_VIEW_ZOOM;
}

function getLoadBounds(camera, size) {
  return getViewBounds({ ...camera, zoom: Math.min(camera.zoom, MAX_LOAD_ZOOM) }, size);
}

/** Returns the geohashes to load for a view, centre first; none when it is too far out. */
export function listViewCells(camera, size) {
  if (camera.zoom < MIN_PLACE_ZOOM) return [];
  return listCellsInBounds(getLoadBounds(camera, size), camera);
}

/** Returns true when the area that a view loads holds `point` and its near surroundings. */
export function isPointCovered(point, camera, size) {
  const bounds = getLoadBounds(camera, size);
  const { south, west, north, east } = getCircleBounds(point, MIN_SEARCH_RADIUS_METERS);
  return (
    isPointInBounds({ lat: south, lon: west }, bounds) &&
    isPointInBounds({ lat: north, lon: east }, bounds)
  );
}
