import { compilePlace } from '../../../functions/catalogue/compilePlace.js';
import { getDatabase } from '../../../functions/common/admin.js';
import { readPages } from './readPages.js';
import { markTilesStale } from './staleTiles.js';

// An extract's bounds end at its outermost node, and a suggested place can lie just beyond it.
const MARGIN_DEGREES = 0.05;

function recompileSchedules(references, { extractId, startedAt }) {
  return getDatabase().runTransaction(async (transaction) => {
    const changedPlaces = [];
    const snapshots = await transaction.getAll(...references);
    for (const snapshot of snapshots.filter(({ exists }) => exists)) {
      const place = compilePlace(snapshot.data(), startedAt);
      if (place.schedule === snapshot.get('schedule')) continue;
      transaction.update(snapshot.ref, { schedule: place.schedule });
      changedPlaces.push(place);
    }
    markTilesStale(transaction, extractId, changedPlaces);
  });
}

/** Renews the schedules of the suggested places in `bounds`, which no extract contains. */
export async function recompileSuggestedPlaces({ south, west, north, east }, run) {
  const query = getDatabase()
    .collection('places')
    .where('source', '==', 'community')
    .where('lat', '>=', south - MARGIN_DEGREES)
    .where('lat', '<=', north + MARGIN_DEGREES)
    .orderBy('lat');
  const isInArea = (lon) => lon >= west - MARGIN_DEGREES && lon <= east + MARGIN_DEGREES;
  for await (const snapshots of readPages(query)) {
    const references = snapshots
      .filter((snapshot) => snapshot.get('openingHours') && isInArea(snapshot.get('lon')))
      .map((snapshot) => snapshot.ref);
    if (references.length > 0) await recompileSchedules(references, run);
  }
}
