import getPort from 'get-port';
import { startOsmApiFake } from '../osmApi/startOsmApiFake.js';
import { startSharingServices } from '../sharing/startSharingServices.js';
import { assertProgramsInstalled } from './prerequisites.js';
import { startEmulators } from './startEmulators.js';

const PORT_NAMES = [
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

async function allocatePorts(preferredPorts) {
  const ports = {};
  for (const name of PORT_NAMES)
    ports[name] = await getPort({ port: preferredPorts[name], host: '127.0.0.1' });
  return ports;
}

/**
 * Starts the emulators and the local stand-ins for SMTP and the OpenStreetMap API on free ports.
 * Adds their addresses to `process.env`, where the Admin SDK and child processes read them.
 *
 * @param {string} [options.lanAddress] Makes the emulators reachable at this address of the machine.
 */
export async function startBackend({
  projectId,
  lanAddress,
  preferredPorts = {},
  onLine,
  addCleanup,
}) {
  assertProgramsInstalled(['firebase', 'java', 'osmium']);
  const ports = await allocatePorts(preferredPorts);
  const clientHost = lanAddress ?? '127.0.0.1';
  const functionsUrl = `http://${clientHost}:${ports.functions}/${projectId}/us-central1`;

  const serviceOptions = { functionsUrl, onLine, addCleanup };
  const services = [
    await startSharingServices(serviceOptions),
    await startOsmApiFake(serviceOptions),
  ];
  const mergeValues = (key) => Object.assign({}, ...services.map((service) => service[key]));

  await startEmulators({
    projectId,
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    ports,
    functionParams: mergeValues('functionParams'),
    functionSecrets: mergeValues('functionSecrets'),
    onLine,
    addCleanup,
  });

  Object.assign(process.env, mergeValues('environment'), {
    GCLOUD_PROJECT: projectId,
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FUNCTIONS_EMULATOR_HOST: `127.0.0.1:${ports.functions}`,
  });
  return { projectId, clientHost, ports, addresses: mergeValues('addresses') };
}
