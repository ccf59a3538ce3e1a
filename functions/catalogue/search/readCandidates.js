import { getDatabase } from '../../common/admin.js';
import { listCoveringRanges, restrictToRange } from '../geohashRanges.js';

const WORLDWIDE_LIMIT = 20;
const RANGE_LIMIT = 10;
const MAX_RANGE_COUNT = 4;
const PLACE_RADII_METERS = [60_000, 7000, 900];
const LOCALITY_RADII_METERS = [120_000, 15_000];

function queryByKey(collectionName, searchKey) {
  return getDatabase().collection(collectionName).where('searchKeys', 'array-contains', searchKey);
}

async function readDocuments(query, limit) {
  const { docs } = await query.limit(limit).get();
  return { documents: docs.map((snapshot) => snapshot.data()), isComplete: docs.length < limit };
}

/**
 * Reads a limited number of matches from anywhere. While a read is cut off by its limit, it reads
 * again in a smaller circle around `origin`, so a name with a million matches yields the near ones.
 */
async function readTowardsOrigin({ query, worldwideQuery = query, origin, radiiMeters }) {
  let reads = [await readDocuments(worldwideQuery, WORLDWIDE_LIMIT)];
  const documents = [...reads[0].documents];
  for (const radiusMeters of origin ? radiiMeters : []) {
    if (reads.every((read) => read.isComplete)) break;
    const ranges = listCoveringRanges(origin, radiusMeters, MAX_RANGE_COUNT);
    reads = await Promise.all(
      ranges.map((range) => readDocuments(restrictToRange(query, range), RANGE_LIMIT)),
    );
    documents.push(...reads.flatMap((read) => read.documents));
  }
  return documents;
}

/** Returns at most 140 `places` documents that have `searchKey`, possibly with duplicates. */
export function readPlaceCandidates(searchKey, origin) {
  const query = queryByKey('places', searchKey);
  return readTowardsOrigin({ query, origin, radiiMeters: PLACE_RADII_METERS });
}

/** Returns at most 100 `localities` documents that have `searchKey`: the largest and the nearest. */
export function readLocalityCandidates(searchKey, origin) {
  const query = queryByKey('localities', searchKey);
  const worldwideQuery = query.orderBy('population', 'desc');
  return readTowardsOrigin({ query, worldwideQuery, origin, radiiMeters: LOCALITY_RADII_METERS });
}
