import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from './projectRoot.js';
import { startProcess } from './startProcess.js';

function formatDotenv(values) {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${JSON.stringify(String(value))}\n`)
    .join('');
}

async function createEmulatorConfig(host, ports) {
  const config = JSON.parse(await readFile(path.join(PROJECT_ROOT, 'firebase.json'), 'utf8'));
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { host: '127.0.0.1', port: ports.hub },
    logging: { host: '127.0.0.1', port: ports.logging },
    eventarc: { host: '127.0.0.1', port: ports.eventarc },
    tasks: { host: '127.0.0.1', port: ports.tasks },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  return JSON.stringify({ ...config, emulators });
}

/** Starts the Auth, Firestore and Functions emulators with a configuration of their own. */
export async function startEmulators({
  projectId,
  host,
  ports,
  functionParams,
  functionSecrets,
  onLine,
  addCleanup,
}) {
  const configPath = path.join(PROJECT_ROOT, `firebase.${projectId}.json`);
  const paramsPath = path.join(PROJECT_ROOT, 'functions', `.env.${projectId}`);
  // The CLI finds other instances through a locator file in the temporary directory.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'wayside-emulators-'));
  addCleanup(async () => {
    for (const generatedPath of [configPath, paramsPath, temporaryDirectory]) {
      await rm(generatedPath, { recursive: true, force: true });
    }
  });
  await writeFile(configPath, await createEmulatorConfig(host, ports));
  await writeFile(paramsPath, formatDotenv(functionParams));
  await writeFile(
    path.join(PROJECT_ROOT, 'functions/.secret.local'),
    formatDotenv(functionSecrets),
  );

  const options = ['--only', 'auth,firestore,functions', '--project', projectId];
  await startProcess('firebase', ['emulators:start', ...options, '--config', configPath], {
    cwd: PROJECT_ROOT,
    env: {
      TMPDIR: temporaryDirectory,
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyPattern: /All emulators ready/,
    onLine: (line) => {
      if (line.includes('Failed to load function definition')) console.error(line);
      onLine?.(line);
    },
    addCleanup,
  });
}
