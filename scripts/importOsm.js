// npm run import:osm -- <file> [options]: loads an OpenStreetMap extract into the catalogue.
import { parseArgs } from 'node:util';
import cliProgress from 'cli-progress';
import { getExtractId, importOsm } from './osm/importOsm.js';

const USAGE = `Usage: npm run import:osm -- <file> [options]

  --output <places.ndjson>  Write one place per line to this file instead of Firestore
  --extract-id <id>         Imports with one id replace each other (default: the file's name)
  --allow-mass-removal      Remove missing places even when they are a large part of the extract

Without --output, GOOGLE_CLOUD_PROJECT names the project. Set FIRESTORE_EMULATOR_HOST for an
emulator, or provide Application Default Credentials.`;
const STAGE_LABELS = { read: 'Reading', places: 'Places ', tiles: 'Tiles  ' };
const PERCENT = 100;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      'extract-id': { type: 'string' },
      'allow-mass-removal': { type: 'boolean' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(`expected 1 file, got ${positionals.length}\n\n${USAGE}`);
  }
  const projectId = process.env.GOOGLE_CLOUD_PROJECT ?? process.env.GCLOUD_PROJECT;
  if (!values.output && !projectId) throw new Error(`GOOGLE_CLOUD_PROJECT is not set\n\n${USAGE}`);
  return {
    filePath: positionals[0],
    outputPath: values.output,
    extractId: values['extract-id'] ?? getExtractId(positionals[0]),
    allowsMassRemoval: values['allow-mass-removal'],
    destination: values.output ?? `project ${projectId}`,
  };
}

async function importWithProgressBar(options) {
  const abortController = new AbortController();
  process.once('SIGINT', () => abortController.abort(new Error('interrupted; run it again')));
  const progressBar = new cliProgress.SingleBar({
    format: '{label} {bar} {percentage}% {duration_formatted}',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  progressBar.start(PERCENT, 0, { label: STAGE_LABELS.read });
  try {
    return await importOsm({
      ...options,
      signal: abortController.signal,
      onProgress: (stage, fraction) =>
        progressBar.update(fraction * PERCENT, { label: STAGE_LABELS[stage] }),
    });
  } catch (error) {
    // Ctrl-C also ends osmium, whose failure would otherwise be blamed on the file.
    abortController.signal.throwIfAborted();
    throw error;
  } finally {
    progressBar.stop();
  }
}

function printSummary({ categoryCounts, placeCount, localityCount, removedCount }) {
  for (const [category, count] of Object.entries(categoryCounts)) {
    console.log(`  ${category.padEnd(14)}${String(count).padStart(9)}`);
  }
  const seconds = process.uptime().toFixed(1);
  console.log(
    `${placeCount} places, ${localityCount} localities, ${removedCount} removed, in ${seconds} s`,
  );
}

try {
  const { destination, ...options } = parseOptions();
  console.log(`Importing extract "${options.extractId}" into ${destination}`);
  printSummary(await importWithProgressBar(options));
} catch (error) {
  console.error(`import:osm: ${error.message}`);
  process.exitCode = 1;
}
