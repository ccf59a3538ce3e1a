import isEqual from 'lodash.isequal';
import { getDatabase } from '../common/admin.js';
import { parsePlaceDocument } from '../domain/place.js';
import { encodeTilePages } from '../domain/tiles.js';
import { getPrefixRange, restrictToRange } from './geohashRanges.js';

function getPageReference(geohash, pageIndex) {
  return getDatabase().doc(`placeTiles/${geohash}_${pageIndex}`);
}

/**
 * Reads the places and pages of a cell for `writeTile`. The first page is read first, even when it
 * is missing: its lock serialises the transactions that rebuild this cell.
 */
export async function readCell(transaction, geohash) {
  const firstPage = (await transaction.get(getPageReference(geohash, 0))).data();
  const pageReferences = Array.from({ length: firstPage?.pageCount ?? 1 }, (_, pageIndex) =>
    getPageReference(geohash, pageIndex),
  );
  const pageSnapshots = await transaction.getAll(...pageReferences);
  const { docs } = await transaction.get(
    restrictToRange(getDatabase().collection('places'), getPrefixRange(geohash)),
  );
  return {
    geohash,
    places: docs.map((snapshot) => parsePlaceDocument(snapshot.data())),
    storedPageTexts: pageSnapshots.map((snapshot) => snapshot.get('data')),
    storedUpdatedAt: firstPage?.updatedAt ?? 0,
  };
}

/** Replaces the pages of a cell. Unchanged pages keep `updatedAt`, so devices keep their copy. */
export function writeTile(transaction, { geohash, places, storedPageTexts, storedUpdatedAt }) {
  const pageTexts = encodeTilePages(places);
  if (isEqual(pageTexts, storedPageTexts)) return;

  const pageCount = pageTexts.length;
  const updatedAt = Math.max(Date.now(), storedUpdatedAt + 1);
  pageTexts.forEach((data, pageIndex) => {
    const page = { geohash, pageIndex, pageCount, updatedAt, data };
    transaction.set(getPageReference(geohash, pageIndex), page);
  });
  for (let pageIndex = pageCount; pageIndex < storedPageTexts.length; pageIndex += 1) {
    transaction.delete(getPageReference(geohash, pageIndex));
  }
}

/** Rebuilds the pages of the cell `geohash` from `places`, atomically. */
export function rebuildTile(geohash) {
  return getDatabase().runTransaction(async (transaction) => {
    writeTile(transaction, await readCell(transaction, geohash));
  });
}
