import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CATEGORIES } from '../../functions/domain/categories.js';
import { convertToLocality, convertToPlace, IMPORTED_TAGS } from './convertFeature.js';
import { createFileWriter } from './createFileWriter.js';
import { createFirestoreWriter } from './firestore/createFirestoreWriter.js';
import { exportFeatures, inspectOsmFile, readFeatures } from './osmium.js';

/** `berlin.osm.pbf`, `berlin-latest.osm.pbf` and `berlin-260301.osm.pbf` all give `berlin`. */
export function getExtractId(filePath) {
  return path
    .basename(filePath)
    .replace(/(\.(osm|pbf|o5m|opl|xml|gz|bz2))+$/, '')
    .replace(/-(latest|\d{6}|\d{8})$/, '');
}

async function writeFeatures(features, writer, { defaultEditedAt, signal }) {
  const categoryCounts = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));
  const counts = { placeCount: 0, localityCount: 0, categoryCounts };
  for await (const feature of features) {
    signal?.throwIfAborted();
    const placeRecord = convertToPlace(feature, defaultEditedAt);
    if (placeRecord) {
      counts.placeCount += 1;
      for (const category of placeRecord.entity.categories) categoryCounts[category] += 1;
      await writer.addPlace(placeRecord);
    }
    const localityRecord = convertToLocality(feature);
    if (localityRecord) {
      counts.localityCount += 1;
      await writer.addLocality(localityRecord);
    }
  }
  return counts;
}

/**
 * Imports an OpenStreetMap file into Firestore, or into the NDJSON file `outputPath`. osmium has
 * read the whole file before the first write.
 *
 * @param {string} [options.extractId] Imports with one id replace each other.
 * @param {boolean} [options.allowsMassRemoval] Removes places even when most of the extract is gone.
 * @param {AbortSignal} [options.signal]
 * @param {(stage: 'read'|'places'|'tiles', fraction: number) => void} [options.onProgress]
 * @returns {Promise<{placeCount, localityCount, removedCount, categoryCounts}>} A place counts in
 *   each of its categories.
 */
export async function importOsm({
  filePath,
  extractId = getExtractId(filePath),
  outputPath,
  allowsMassRemoval = false,
  signal,
  onProgress = () => {},
}) {
  onProgress('read', 0);
  const { bounds, isSorted, createdAt } = await inspectOsmFile(filePath, signal);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'wayside-import-'));
  let writer;
  try {
    const source = { filePath, isSorted, tagFilters: IMPORTED_TAGS };
    const featuresPath = await exportFeatures({ ...source, temporaryDirectory, signal });
    onProgress('read', 1);

    writer = outputPath
      ? await createFileWriter(outputPath)
      : createFirestoreWriter({ extractId, bounds, allowsMassRemoval, signal, onProgress });
    const features = readFeatures(featuresPath, (fraction) => onProgress('places', fraction));
    const counts = await writeFeatures(features, writer, { defaultEditedAt: createdAt, signal });
    return { ...counts, ...(await writer.commit(counts)) };
  } finally {
    await writer?.close();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
