import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getDatabase } from '../../functions/common/admin.js';
import { importOsm } from '../../scripts/osm/importOsm.js';
import { startBaseMapServer } from '../preview/startBaseMapServer.js';
import { createSampleTownXml } from '../sampleTown/createSampleTownXml.js';
import { SAMPLE_TOWN_CENTER } from '../sampleTown/layout.js';
import { seedAccounts } from '../seed/seedAccounts.js';
import { seedSharing } from '../seed/seedSharing.js';
import { seedSuggestions } from '../seed/seedSuggestions.js';
import { seedTrips } from '../seed/seedTrips.js';
import { PROJECT_ROOT } from './projectRoot.js';
import { startBackend } from './startBackend.js';
import { startMetro } from './startMetro.js';

/** Returns the `EXPO_PUBLIC_*` variables with which the app reaches `backend` at `host`. */
export function getAppEnvironment({ projectId, ports }, host) {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'demo-app',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FIREBASE_EMULATORS: JSON.stringify({ host, ports }),
    EXPO_PUBLIC_BASE_URL: `http://${host}:${ports.functions}/${projectId}/us-central1/serveWebsite`,
  };
}

async function writeSampleTown(directory) {
  const filePath = path.join(directory, 'sample-town.osm');
  await writeFile(filePath, createSampleTownXml());
  return filePath;
}

/** Returns the median position of the imported toilets, which lies in a populated area. */
async function findCentralPosition() {
  const query = getDatabase()
    .collection('places')
    .where('category', '==', 'toilet')
    .select('lat', 'lon');
  const points = (await query.get()).docs.map((place) => place.data());
  const getMedian = (key) =>
    points.map((point) => point[key]).sort((a, b) => a - b)[points.length >> 1];
  return points.length > 0 ? { lat: getMedian('lat'), lon: getMedian('lon') } : SAMPLE_TOWN_CENTER;
}

/** Starts and seeds the backend, from `osmPath` or the sample town, and serves the preview. */
export async function startPreview({ osmPath, preferredPreviewPort, ...backendOptions }) {
  const { onLine, addCleanup } = backendOptions;
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'wayside-preview-'));
  addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  console.log('Starting the emulators');
  const backend = await startBackend(backendOptions);

  console.log(`Importing ${osmPath ?? 'the sample town'}`);
  const filePath = osmPath ?? (await writeSampleTown(temporaryDirectory));
  const { placeCount } = await importOsm({ filePath });
  console.log(`Imported ${placeCount} places`);
  for (const seedData of [seedAccounts, seedTrips, seedSharing, seedSuggestions]) await seedData();

  const baseMapUrl = await startBaseMapServer({
    osmPath: filePath,
    temporaryDirectory,
    addCleanup,
  });
  const position = osmPath ? await findCentralPosition() : SAMPLE_TOWN_CENTER;
  const previewPort = await startMetro({
    projectDirectory: path.join(PROJECT_ROOT, 'dev'),
    expoArguments: ['--localhost'],
    preferredPort: preferredPreviewPort,
    environment: {
      ...getAppEnvironment(backend, '127.0.0.1'),
      EXPO_PUBLIC_BASE_MAP_URL: baseMapUrl,
      EXPO_PUBLIC_SIMULATED_POSITION: JSON.stringify(position),
    },
    onLine,
    addCleanup,
  });
  return { backend, previewUrl: `http://localhost:${previewPort}` };
}
