import { getDistanceMeters } from '../../domain/geometry.js';
import { listCoveringRanges, subtractRanges } from '../geohashRanges.js';

const RING_RADII_METERS = [500, 2500, 10_000, 35_000, 100_000];
// More ranges read fewer places outside the circle, but each is a query.
const MAX_RANGE_COUNT = 9;

/**
 * Reads all of `ranges` in parallel, sharing `maxReadCount` between them.
 * Returns `{ places, readCount }`, or null when they hold more than that allows.
 */
async function readRanges(ranges, maxReadCount, readPage) {
  const places = [];
  let readCount = 0;
  let requests = ranges.map((range) => ({ range }));
  while (requests.length > 0) {
    const limit = Math.floor((maxReadCount - readCount) / requests.length);
    if (limit === 0) return null;
    const pages = await Promise.all(requests.map((request) => readPage({ ...request, limit })));
    for (const page of pages) {
      places.push(...page.places);
      // Firestore bills one read for a query without results.
      readCount += Math.max(1, page.places.length);
    }
    requests = requests
      .map(({ range }, index) => ({ range, cursor: pages[index].cursor }))
      .filter((_, index) => pages[index].places.length === limit);
  }
  return { places, readCount };
}

function selectNearest(matches, radiusMeters, maxPlaceCount) {
  const sortedMatches = matches
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  const resultRadiusMeters = sortedMatches[maxPlaceCount - 1]?.distanceMeters ?? radiusMeters;
  return {
    places: sortedMatches
      .filter(({ distanceMeters }) => distanceMeters <= resultRadiusMeters)
      .map(({ place }) => place),
    radiusMeters: resultRadiusMeters,
  };
}

/**
 * Reads rings of growing radius until it has `maxPlaceCount` matches, has reached 100 km or would
 * exceed `maxReadCount`. Returns `{ places, radiusMeters }`: every match within `radiusMeters` of
 * `origin`, nearest first. Only a tie for the last position exceeds `maxPlaceCount`.
 *
 * @param {({range, cursor, limit}) => Promise<{places, cursor}>} options.readPage Returns up to
 *   `limit` places of a geohash range after `cursor`, and the cursor of the last one.
 */
export async function searchRings({ origin, isMatch, maxPlaceCount, maxReadCount, readPage }) {
  const matches = [];
  const completedRanges = [];
  let remainingReadCount = maxReadCount;
  let result = { places: [], radiusMeters: 0 };
  for (const radiusMeters of RING_RADII_METERS) {
    const circleRanges = listCoveringRanges(origin, radiusMeters, MAX_RANGE_COUNT);
    const ringRanges = subtractRanges(circleRanges, completedRanges);
    const ring = await readRanges(ringRanges, remainingReadCount, readPage);
    if (!ring) break;
    remainingReadCount -= ring.readCount;
    completedRanges.push(...ringRanges);
    for (const place of ring.places.filter(isMatch)) {
      matches.push({ place, distanceMeters: getDistanceMeters(origin, place) });
    }
    result = selectNearest(matches, radiusMeters, maxPlaceCount);
    if (result.places.length >= maxPlaceCount) break;
  }
  return result;
}
