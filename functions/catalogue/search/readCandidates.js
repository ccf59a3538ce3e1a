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
  return docs.map((snapshot) => snapshot.data());
}

/**
 * Reads a limited number of matches from anywhere. When the limit cuts them off, it also reads a
 * few from each circle around `origin`, so a name with a million matches yields the near ones.
 */
async function readTowardsOrigin({ query, worldwideQuery = query, origin, radiiMeters }) {
  const worldwideDocuments = await readDocuments(worldwideQuery, WORLDWIDE_LIMIT);
  if (!origin || worldwideDocuments.length < WORLDWIDE_LIMIT) return worldwideDocuments;
  const nearDocumentLists = await Promise.all(
    radiiMeters
      .flatMap((radiusMeters) => listCoveringRanges(origin, radiusMeters, MAX_RANGE_COUNT))
      .map((range) => readDocuments(restrictToRange(query, range), RANGE_LIMIT)),
  );
  return [...worldwideDocuments, ...nearDocumentLists.flat()];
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
