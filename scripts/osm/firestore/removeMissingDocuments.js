// A document is missing when an earlier import of the extract contained it and this one did not.
import { FieldPath } from 'firebase-admin/firestore';
import { getDatabase } from '../../../functions/common/admin.js';
import { readPages } from './readPages.js';
import { markTilesStale } from './staleTiles.js';

// Below this count a removal is plausible for an extract of any size.
const MASS_REMOVAL_MIN_COUNT = 50;

function queryMissingDocuments(collectionName, { extractId, startedAt }) {
  const importTimePath = new FieldPath('importTimes', extractId);
  return getDatabase()
    .collection(collectionName)
    .where(importTimePath, '<', startedAt)
    .orderBy(importTimePath);
}

/**
 * Throws when the extract would lose a quarter as many places as the file holds. That happens
 * when two regions share a file name, or a PBF file is cut between two blocks and so still valid.
 */
export async function assertPlausibleRemoval(run, placeCount) {
  const { count } = (await queryMissingDocuments('places', run).count().get()).data();
  if (count < MASS_REMOVAL_MIN_COUNT || count < placeCount / 4) return;
  throw new Error(
    `${count} places of extract "${run.extractId}" are not among the ${placeCount} in this file, ` +
      'so nothing was removed. Pass --extract-id for another region, or --allow-mass-removal',
  );
}

/** Returns the data of the documents that it deleted. */
async function removeFromExtract(transaction, references, { extractId, startedAt }) {
  const deletedDocuments = [];
  const snapshots = await transaction.getAll(...references);
  for (const snapshot of snapshots.filter(({ exists }) => exists)) {
    const { [extractId]: importTime, ...importTimes } = snapshot.get('importTimes');
    // A concurrent import may have written the document since the query.
    if (importTime >= startedAt) continue;
    const extractIds = Object.keys(importTimes).sort();
    if (extractIds.length > 0) {
      transaction.update(snapshot.ref, { importTimes, extractIds });
    } else {
      transaction.delete(snapshot.ref);
      deletedDocuments.push(snapshot.data());
    }
  }
  return deletedDocuments;
}

/** Removes the extract from missing documents. Returns the number deleted for having none left. */
export async function removeMissingDocuments(collectionName, run) {
  let deletedCount = 0;
  for await (const snapshots of readPages(queryMissingDocuments(collectionName, run))) {
    const references = snapshots.map((snapshot) => snapshot.ref);
    deletedCount += await getDatabase().runTransaction(async (transaction) => {
      const deletedDocuments = await removeFromExtract(transaction, references, run);
      if (collectionName === 'places') markTilesStale(transaction, run.extractId, deletedDocuments);
      return deletedDocuments.length;
    });
  }
  return deletedCount;
}
