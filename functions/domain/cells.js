// A cell is a geohash-5 rectangle, about 4.9 km high. Bounds are { south, west, north, east };
// `east` is never less than `west`, so bounds across the antimeridian extend beyond ±180.
import ngeohash from 'ngeohash';
import { EARTH_RADIUS_METERS, getDistanceMeters, normalizeLongitude } from './geometry.js';

const CELL_PRECISION = 5;
const CELL_SIZE_DEGREES = 360 / 2 ** 13;
const ROW_COUNT = 180 / CELL_SIZE_DEGREES;
const COLUMN_COUNT = 360 / CELL_SIZE_DEGREES;

/** Returns the geohash of the cell that contains `point`. */
export function getCellGeohash({ lat, lon }) {
  return ngeohash.encode(lat, normalizeLongitude(lon), CELL_PRECISION);
}

export function getCellBounds(geohash) {
  const [south, west, north, east] = ngeohash.decode_bbox(geohash);
  return { south, west, north, east };
}

/** Returns the smallest bounds that contain the circle of `radiusMeters` around `center`. */
export function getCircleBounds({ lat, lon }, radiusMeters) {
  const angle = radiusMeters / EARTH_RADIUS_METERS;
  const latRadius = (angle * 180) / Math.PI;
  const lonSine = Math.sin(angle) / Math.cos((lat * Math.PI) / 180);
  const lonRadius = lonSine < 1 ? (Math.asin(lonSine) * 180) / Math.PI : 180;
  return {
    south: Math.max(-90, lat - latRadius),
    west: lon - lonRadius,
    north: Math.min(90, lat + latRadius),
    east: lon + lonRadius,
  };
}

// A geohash assigns a point on an edge to the cell south or west of it.
function getGridIndex(degreesFromOrigin) {
  return Math.ceil(degreesFromOrigin / CELL_SIZE_DEGREES) - 1;
}

/** Returns the geohashes of the cells that intersect `bounds`, nearest to `center` first. */
export function listCellsInBounds({ south, west, north, east }, center) {
  const firstRow = Math.max(0, getGridIndex(south + 90));
  const lastRow = Math.min(ROW_COUNT - 1, Math.max(firstRow, getGridIndex(north + 90)));
  const firstColumn = getGridIndex(west + 180);
  const lastColumn = Math.min(
    firstColumn + COLUMN_COUNT - 1,
    Math.floor((east + 180) / CELL_SIZE_DEGREES),
  );
  const cells = [];
  for (let row = firstRow; row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      const cellCenter = {
        lat: (row + 0.5) * CELL_SIZE_DEGREES - 90,
        lon: (column + 0.5) * CELL_SIZE_DEGREES - 180,
      };
      cells.push({
        geohash: getCellGeohash(cellCenter),
        distanceMeters: getDistanceMeters(center, cellCenter),
      });
    }
  }
  return cells.sort((a, b) => a.distanceMeters - b.distanceMeters).map((cell) => cell.geohash);
}
