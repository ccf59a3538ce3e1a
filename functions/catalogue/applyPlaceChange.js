import { getDatabase } from '../common/admin.js';
import { getCellGeohash } from '../domain/cells.js';
import { parsePlaceDocument, PLACE_DEFAULTS } from '../domain/place.js';
import { compilePlace } from './compilePlace.js';
import { createPlaceDocument } from './documents.js';
import { applyOverride, mergeOverrideFields } from './placeOverrides.js';
import { readCell, writeTile } from './tileWriter.js';

function createBlankPlace(id, { category }) {
  return { ...PLACE_DEFAULTS, id, category, categories: [category], updatedAt: 0 };
}

async function readCells(transaction, places) {
  const cells = [];
  // Sorted, so that two moves between the same cells take their locks in the same order.
  for (const geohash of [...new Set(places.map(getCellGeohash))].sort()) {
    cells.push(await readCell(transaction, geohash));
  }
  return cells;
}

function replacePlaceInCell(cell, placeId, place) {
  const places = cell.places.filter(({ id }) => id !== placeId);
  if (place && getCellGeohash(place) === cell.geohash) places.push(place);
  return { ...cell, places };
}

/**
 * Applies an approved change to the override, the place, its schedule, its search keys and its
 * tiles. It reads and then writes, so call it after the caller's reads and before its writes.
 * Applying a change twice has the effect of applying it once.
 *
 * @param {'create'|'update'|'remove'} change.kind `create` needs `category`, `lat` and `lon`.
 * @param {object} [change.fields] A partial `Place`; null removes a value. `facilities` is merged.
 * @returns {Promise<{previousPlace: ?Place, place: ?Place}>} Both are null, and nothing is written,
 *   when the place to update or remove does not exist.
 */
export async function applyPlaceChange(transaction, { placeId, kind, fields = {} }) {
  const placeReference = getDatabase().doc(`places/${placeId}`);
  const overrideReference = getDatabase().doc(`placeOverrides/${placeId}`);
  const snapshots = await transaction.getAll(placeReference, overrideReference);
  const [storedDocument, storedOverride] = snapshots.map((snapshot) => snapshot.data());
  if (!storedDocument && kind !== 'create') return { previousPlace: null, place: null };

  const previousPlace = storedDocument ? parsePlaceDocument(storedDocument) : null;
  const change = { fields, isRemoved: kind === 'remove', approvedAt: Date.now() };
  const changedPlace = applyOverride(previousPlace ?? createBlankPlace(placeId, fields), change);
  const place = changedPlace && compilePlace(changedPlace, change.approvedAt);
  const cells = await readCells(transaction, [previousPlace, place].filter(Boolean));

  transaction.set(overrideReference, {
    ...change,
    fields: mergeOverrideFields(storedOverride?.fields, fields),
  });
  if (place) transaction.set(placeReference, createPlaceDocument(place, storedDocument));
  else transaction.delete(placeReference);
  for (const cell of cells) writeTile(transaction, replacePlaceInCell(cell, placeId, place));
  return { previousPlace, place };
}
