import { z } from 'zod';
import { getDatabase } from '../../common/admin.js';
import { filtersSchema, matchOpenStatus, matchTraits, VERDICT } from '../../domain/filters.js';
import { getOpenStatus } from '../../domain/openState.js';
import { parsePlaceDocument } from '../../domain/place.js';
import { pointSchema } from '../../domain/pointSchema.js';
import { restrictToRange } from '../geohashRanges.js';
import { searchRings } from './searchRings.js';

const MAX_PLACE_COUNT = 20;
const MAX_READ_COUNT = 1500;
const MAX_INSTANT_MS = Date.UTC(2200, 0, 1);

export const requestSchema = z.object({
  origin: pointSchema,
  filters: filtersSchema.refine(({ categories }) => categories.length > 0, {
    message: 'categories must not be empty',
  }),
  // The device's clock, so that "open now" agrees with the open state that it displays.
  nowMs: z.number().min(0).max(MAX_INSTANT_MS).optional(),
});

function matchesFilters(place, filters, instant) {
  if (matchTraits(place, filters).verdict !== VERDICT.match) return false;
  if (!filters.conditions.includes('open_now')) return true;
  return matchOpenStatus(getOpenStatus(place, instant)) === VERDICT.match;
}

/** Returns `{ places, radiusMeters }` as `searchRings` defines them. */
export function handleRequest({ origin, filters, nowMs = Date.now() }) {
  const categoryQuery = getDatabase()
    .collection('places')
    .where('categories', 'array-contains-any', filters.categories);

  async function readPage({ range, cursor, limit }) {
    const rangeQuery = restrictToRange(categoryQuery, range).limit(limit);
    const { docs } = await (cursor ? rangeQuery.startAfter(cursor) : rangeQuery).get();
    const places = docs.map((snapshot) => parsePlaceDocument(snapshot.data()));
    return { places, cursor: docs.at(-1) };
  }

  return searchRings({
    origin,
    isMatch: (place) => matchesFilters(place, filters, new Date(nowMs)),
    maxPlaceCount: MAX_PLACE_COUNT,
    maxReadCount: MAX_READ_COUNT,
    readPage,
  });
}
