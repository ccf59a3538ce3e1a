import { randomUUID } from 'node:crypto';
import { compilePlace } from '../../functions/catalogue/compilePlace.js';
import {
  createLocalityDocument,
  createPlaceDocument,
} from '../../functions/catalogue/documents.js';
import { rebuildTile } from '../../functions/catalogue/tileWriter.js';
import { getDatabase } from '../../functions/common/admin.js';
import { getCellGeohash } from '../../functions/domain/cells.js';
import { decodeTilePage } from '../../functions/domain/tiles.js';
import { importOsm } from '../../scripts/osm/importOsm.js';
import { formatOsmXml, runWithTemporaryFile } from './osmFile.js';

export { createPlace } from './createPlace.js';

const BATCH_SIZE = 500;

async function writeDocuments(collectionName, documents) {
  const collection = getDatabase().collection(collectionName);
  for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
    const batch = getDatabase().batch();
    for (const document of documents.slice(offset, offset + BATCH_SIZE)) {
      batch.set(collection.doc(document.id), document);
    }
    await batch.commit();
  }
}

/** Stores `places` and rebuilds their tiles. Returns them with `timeZone` and `schedule`. */
export async function seedPlaces(places, { nowMs = Date.now() } = {}) {
  const compiledPlaces = places.map((place) => compilePlace(place, nowMs));
  await writeDocuments(
    'places',
    compiledPlaces.map((place) => createPlaceDocument(place)),
  );
  for (const geohash of new Set(places.map(getCellGeohash))) await rebuildTile(geohash);
  return compiledPlaces;
}

/** Stores towns for search; each needs `name`, `lat` and `lon`. Returns the complete localities. */
export async function seedLocalities(partialLocalities) {
  const defaults = { localizedNames: {}, kind: 'town', population: 10_000, countryCode: null };
  const localities = partialLocalities.map((fields) => ({
    id: randomUUID(),
    ...defaults,
    ...fields,
  }));
  await writeDocuments(
    'localities',
    localities.map((locality) => createLocalityDocument(locality)),
  );
  return localities;
}

/** Runs a complete import of `nodes` (`{ id, lat, lon, tags }`) with the options of `importOsm`. */
export function importOsmNodes(nodes, options) {
  return runWithTemporaryFile(`${randomUUID()}.osm`, formatOsmXml({ nodes }), (filePath) =>
    importOsm({ filePath, ...options }),
  );
}

/** Returns the page documents of the cell that contains `point`, in page order. */
export async function readTilePages(point) {
  const query = getDatabase()
    .collection('placeTiles')
    .where('geohash', '==', getCellGeohash(point));
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data()).sort((a, b) => a.pageIndex - b.pageIndex);
}

/** Returns the places on the tile of the cell that contains `point`. */
export async function readTilePlaces(point) {
  return (await readTilePages(point)).flatMap((page) => decodeTilePage(page.data));
}
