import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CATEGORIES } from '../../functions/domain/categories.js';
import { convertInParallel } from './convertInParallel.js';
import { createFileWriter } from './createFileWriter.js';
import { exportFeatures, inspectOsmFile } from './osmium.js';
import { FACILITY_TAGS } from './tags/facilities.js';
import { LOCALITY_TAG } from './tags/getLocalityFields.js';
import { KIND_TAGS } from './tags/kinds.js';

const IMPORTED_TAGS = [...KIND_TAGS, ...FACILITY_TAGS, LOCALITY_TAG];

/** `berlin.osm.pbf`, `berlin-latest.osm.pbf` and `berlin-260301.osm.pbf` all give `berlin`. */
export function getExtractId(filePath) {
  return path
    .basename(filePath)
    .replace(/(\.(osm|pbf|o5m|opl|xml|gz|bz2))+$/, '')
    .replace(/-(latest|\d{6}|\d{8})$/, '');
}

async function createWriter({ outputPath, ...firestoreOptions }) {
  if (outputPath) return createFileWriter(outputPath);
  // Loading the Admin SDK takes a second that an import to a file does not need.
  const { createFirestoreWriter } = await import('./firestore/createFirestoreWriter.js');
  return createFirestoreWriter(firestoreOptions);
}

async function writeChunks(chunks, writer, { signal, onProgress }) {
  const categoryCounts = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));
  const counts = { placeCount: 0, localityCount: 0, categoryCounts };
  for await (const { placeRecords, localityRecords, completedFraction } of chunks) {
    for (const record of placeRecords) {
      for (const category of record.entity.categories) categoryCounts[category] += 1;
      await writer.addPlace(record);
    }
    for (const record of localityRecords) await writer.addLocality(record);
    counts.placeCount += placeRecords.length;
    counts.localityCount += localityRecords.length;
    onProgress('places', completedFraction);
    signal?.throwIfAborted();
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

    const run = { extractId, startedAt: Date.now() };
    writer = await createWriter({ outputPath, run, bounds, allowsMassRemoval, signal, onProgress });
    const chunks = convertInParallel(featuresPath, { ...run, defaultEditedAt: createdAt });
    const counts = await writeChunks(chunks, writer, { signal, onProgress });
    return { ...counts, ...(await writer.commitImport(counts)) };
  } finally {
    await writer?.closeWriter();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
