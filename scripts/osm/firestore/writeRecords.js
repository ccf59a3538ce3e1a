// `run` is { extractId, startedAt }; a record comes from convertFeature.js.
import { compilePlace } from '../../../functions/catalogue/compilePlace.js';
import {
  createLocalityDocument,
  createPlaceDocument,
} from '../../../functions/catalogue/documents.js';
import { applyOverride } from '../../../functions/catalogue/placeOverrides.js';
import { getDatabase } from '../../../functions/common/admin.js';
import { markTilesStale } from './staleTiles.js';

function listReferences(collectionName, records) {
  return records.map(({ entity }) => getDatabase().collection(collectionName).doc(entity.id));
}

function readImportFields(transaction, references) {
  return transaction.getAll(...references, { fieldMask: ['importTimes', 'lat', 'lon'] });
}

/** Returns the server fields of a record, with this import added to those that contain it. */
function getServerFields({ alternateNames, address }, snapshot, { extractId, startedAt }) {
  const storedTimes = snapshot.get('importTimes') ?? {};
  // A slower, older import of the extract must not make a newer one remove the document.
  const importTime = Math.max(storedTimes[extractId] ?? 0, startedAt);
  return { alternateNames, address, importTimes: { ...storedTimes, [extractId]: importTime } };
}

function getCorrectedPlace(place, override, nowMs) {
  if (!override) return place;
  const correctedPlace = applyOverride(place, override);
  return correctedPlace && compilePlace(correctedPlace, nowMs);
}

/** Writes places with their overrides applied. The transaction excludes a concurrent approval. */
export function writePlaces(records, run) {
  return getDatabase().runTransaction(async (transaction) => {
    const snapshots = await readImportFields(transaction, listReferences('places', records));
    const overrides = await transaction.getAll(...listReferences('placeOverrides', records));
    const points = snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data());
    records.forEach((record, index) => {
      const snapshot = snapshots[index];
      const place = getCorrectedPlace(record.entity, overrides[index].data(), run.startedAt);
      if (!place) {
        transaction.delete(snapshot.ref);
        return;
      }
      const serverFields = getServerFields(record, snapshot, run);
      transaction.set(snapshot.ref, createPlaceDocument(place, serverFields));
      points.push(place);
    });
    markTilesStale(transaction, run.extractId, points);
  });
}

export function writeLocalities(records, run) {
  return getDatabase().runTransaction(async (transaction) => {
    const snapshots = await readImportFields(transaction, listReferences('localities', records));
    records.forEach((record, index) => {
      const serverFields = getServerFields(record, snapshots[index], run);
      transaction.set(snapshots[index].ref, createLocalityDocument(record.entity, serverFields));
    });
  });
}
