import { execFile } from 'node:child_process';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const PROPERTIES_MEMBER = ',"properties":';

async function runOsmium(commandArguments, signal) {
  try {
    const { stdout } = await promisify(execFile)('osmium', commandArguments, { signal });
    return stdout;
  } catch (cause) {
    const reason =
      cause.code === 'ENOENT' ? 'osmium (osmium-tool) is not on PATH' : cause.stderr?.trim();
    throw new Error(reason || cause.message, { cause });
  }
}

/**
 * Reads the whole file, and throws when it is missing, truncated or not OpenStreetMap data.
 * Returns its `bounds`, whether it `isSorted`, and `createdAt` for objects without a timestamp.
 */
export async function inspectOsmFile(filePath, signal) {
  try {
    const { mtimeMs } = await stat(filePath);
    const infoArguments = ['fileinfo', '--extended', '--json', '--no-crc', path.resolve(filePath)];
    const { header, data } = JSON.parse(await runOsmium(infoArguments, signal));
    if (header.with_history) throw new Error('it is a history or change file');
    if (data.count.nodes === 0) throw new Error('it contains no nodes');
    const [west, south, east, north] = data.bbox;
    return {
      bounds: { south, west, north, east },
      isSorted: data.objects_ordered,
      createdAt: Date.parse(header.option.timestamp) || Math.floor(mtimeMs / 1000) * 1000,
    };
  } catch (cause) {
    throw new Error(`cannot read ${filePath} as OpenStreetMap data: ${cause.message}`, { cause });
  }
}

/** osmium's filters are case-sensitive and do not split lists, so every list passes. */
function formatFilterExpressions(tagFilters) {
  return [...new Set(tagFilters.map(({ key }) => key))].flatMap((key) => {
    const values = tagFilters.flatMap((filter) => (filter.key === key ? filter.values : []));
    const spellings = values.flatMap((value) => [value, value.toUpperCase()]);
    return [`${key}=${spellings.join(',')}`, `${key}=*;*`];
  });
}

/**
 * Writes the nodes, closed ways and multipolygons that may have one of `tagFilters`
 * (`{ key, values }`) to a file in `temporaryDirectory`, one a line, and returns its path.
 */
export async function exportFeatures({
  filePath,
  isSorted,
  tagFilters,
  temporaryDirectory,
  signal,
}) {
  const getTemporaryPath = (fileName) => path.join(temporaryDirectory, fileName);
  const sortedPath = isSorted ? path.resolve(filePath) : getTemporaryPath('sorted.osm.pbf');
  const filteredPath = getTemporaryPath('filtered.osm.pbf');
  const featuresPath = getTemporaryPath('features.geojsonseq');

  if (!isSorted) await runOsmium(['sort', '--output', sortedPath, path.resolve(filePath)], signal);
  const expressions = formatFilterExpressions(tagFilters);
  await runOsmium(['tags-filter', '--output', filteredPath, sortedPath, ...expressions], signal);
  const exportOptions = [
    '--format-option=print_record_separator=false',
    // Without this restriction a closed way appears twice, as a line and as a polygon.
    '--geometry-types=point,polygon',
    '--attributes=type,id,timestamp',
    `--index-type=sparse_file_array,${getTemporaryPath('node-locations')}`,
  ];
  await runOsmium(['export', ...exportOptions, '--output', featuresPath, filteredPath], signal);
  return featuresPath;
}

/**
 * Returns `{ osmId, editedAt, tags, parseGeometry }` for a line of the file from `exportFeatures`.
 * The geometry is parsed on demand, because the tags rule out most polygons.
 */
export function parseFeature(line) {
  const propertiesIndex = line.indexOf(PROPERTIES_MEMBER);
  const parseGeometry = () => JSON.parse(`${line.slice(0, propertiesIndex)}}`).geometry;
  // The attributes stay among the tags: no rule reads them, and a copy costs more than the parse.
  const tags = JSON.parse(line.slice(propertiesIndex + PROPERTIES_MEMBER.length, -1));
  const { '@type': type, '@id': id, '@timestamp': timestampSeconds } = tags;
  // A file without metadata has the timestamp 0 or 1.
  const editedAt = timestampSeconds > 1 ? timestampSeconds * 1000 : null;
  return { osmId: `${type}/${id}`, editedAt, tags, parseGeometry };
}
