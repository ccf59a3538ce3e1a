// Pins come from a grid that is fixed to the world, so a pan changes only the pins at the edges.
// Each bucket gives at most one pin; a pin that would overlap a more important one joins it.
import { CATEGORIES } from '../../../functions/domain/categories.js';
import { createBoundedCache } from '../../../functions/domain/createBoundedCache.js';
import { getEntryKey } from '../../../functions/domain/tiles.js';
import { getWorldSize, projectLat, projectLon, unprojectLat } from '../viewport.js';

/**
 * @typedef {object} Pin
 * @property {string} key Identifies the place at which the pin stands.
 * @property {object} match That place's `Match`.
 * @property {?string} secondCategory Another category in the cluster, if it has one.
 * @property {number} count
 * @property {object[][]} matchGroups The matches that it stands for.
 */

// With the location dot and the selected place, the map holds at most 120 markers.
const MAX_PIN_COUNT = 118;
const MIN_BUCKET_SIZE = 76;
const BUCKETS_PER_VIEW = 70;
export const MIN_PIN_DISTANCE = 46;
const LEVELS_PER_ZOOM = 2;
const MAX_CACHED_BUCKET_COUNT = 5000;

// These never stand in for another category.
const FILLER_RANKS = { other: 1, parking: 2 };
const CATEGORY_RANKS = Object.fromEntries(CATEGORIES.map((category, index) => [category, index]));

function countByCategory(matches) {
  const counts = {};
  matches.forEach(({ category }) => {
    counts[category] = (counts[category] ?? 0) + 1;
  });
  return counts;
}

/** Returns the categories of `matches`, rarest first and fillers last. */
function rankCategories(matches) {
  const counts = countByCategory(matches);
  return Object.keys(counts).sort(
    (a, b) =>
      (FILLER_RANKS[a] ?? 0) - (FILLER_RANKS[b] ?? 0) ||
      counts[a] - counts[b] ||
      CATEGORY_RANKS[a] - CATEGORY_RANKS[b],
  );
}

function createBucket(placeIndex, { row, column, gridSize }) {
  const matches = placeIndex.listMatches({
    south: unprojectLat((row + 1) / gridSize),
    west: (column / gridSize) * 360 - 180,
    north: unprojectLat(row / gridSize),
    east: ((column + 1) / gridSize) * 360 - 180,
  });
  if (matches.length === 0) return null;
  const [category, secondCategory = null] = rankCategories(matches);
  const candidates = secondCategory
    ? matches.filter((match) => match.category === category)
    : matches;
  const match = candidates[candidates.length >> 1];
  return {
    // The pin's position inside the bucket, from 0 to 1.
    x: projectLon(match.lon) * gridSize - column,
    y: projectLat(match.lat) * gridSize - row,
    rank: (FILLER_RANKS[category] ?? 0) * CATEGORIES.length + CATEGORY_RANKS[category],
    pin: {
      key: getEntryKey(match.entry),
      match,
      secondCategory,
      count: matches.length,
      matchGroups: [matches],
    },
  };
}

function joinPins(pin, other) {
  const otherCategory =
    other.match.category === pin.match.category ? other.secondCategory : other.match.category;
  return {
    ...pin,
    secondCategory: pin.secondCategory ?? otherCategory,
    count: pin.count + other.count,
    matchGroups: [...pin.matchGroups, ...other.matchGroups],
  };
}

function findSpotNear(spots, { x, y }, maxDistance) {
  const maxSquare = maxDistance * maxDistance;
  for (let index = 0; index < spots.length; index += 1) {
    const xDelta = spots[index].x - x;
    const yDelta = spots[index].y - y;
    if (xDelta * xDelta + yDelta * yDelta < maxSquare) return spots[index];
  }
  return null;
}

/** `spots` are `{ x, y, rank, pin }` in bucket units. */
function joinOverlappingPins(spots, minDistance) {
  const keptSpots = [];
  spots
    .sort((a, b) => a.rank - b.rank)
    .forEach((spot) => {
      const overlapped = findSpotNear(keptSpots, spot, minDistance);
      if (overlapped) overlapped.pin = joinPins(overlapped.pin, spot.pin);
      else keptSpots.push(spot);
    });
  return keptSpots.map((spot) => spot.pin);
}

/** Returns `{ getPins(camera, size) }` for the matches of `placeIndex`. */
export function createPinGrid(placeIndex) {
  const buckets = createBoundedCache(MAX_CACHED_BUCKET_COUNT);

  function getBucket(row, unwrappedColumn, gridSize) {
    const column = (unwrappedColumn + gridSize) % gridSize;
    return buckets.getOrCompute(`${gridSize}/${row}/${column}`, () =>
      createBucket(placeIndex, { row, column, gridSize }),
    );
  }

  function getPins(camera, { width, height }) {
    const bucketSize = Math.max(MIN_BUCKET_SIZE, Math.sqrt((width * height) / BUCKETS_PER_VIEW));
    const level = Math.floor(camera.zoom * LEVELS_PER_ZOOM) / LEVELS_PER_ZOOM;
    // A whole number of buckets spans the world, so the grid continues across the antimeridian.
    const gridSize = Math.floor(getWorldSize(level) / bucketSize);
    const bucketsPerPoint = gridSize / getWorldSize(camera.zoom);
    const getRange = (center, length) =>
      [-length / 2, length / 2].map((offset) =>
        Math.floor(center * gridSize + offset * bucketsPerPoint),
      );
    const [firstRow, lastRow] = getRange(projectLat(camera.lat), height);
    const [firstColumn, lastColumn] = getRange(projectLon(camera.lon), width);

    const spots = [];
    for (let row = firstRow; row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        const bucket = getBucket(row, column, gridSize);
        if (bucket)
          spots.push({
            x: column + bucket.x,
            y: row + bucket.y,
            rank: bucket.rank,
            pin: bucket.pin,
          });
      }
    }
    return joinOverlappingPins(spots, MIN_PIN_DISTANCE / bucketSize).slice(0, MAX_PIN_COUNT);
  }

  return { getPins };
}
