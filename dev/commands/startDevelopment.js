// npm run dev [-- --osm <file>] [-- --lan]: runs the backend, the phone's bundler and the preview.
import { accessSync, createWriteStream } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_ROOT } from '../backend/projectRoot.js';
import { runCommand } from '../backend/runCommand.js';
import { startMetro } from '../backend/startMetro.js';
import { getAppEnvironment, startPreview } from '../backend/startPreview.js';
import { TEST_ACCOUNTS } from '../seed/accounts.js';

const LOG_FILE_NAME = 'dev.log';
// Errors, and the links that the Auth emulator prints in place of sending mail.
const PRINTED_LINE_PATTERN = /\bERROR\b|Unable to resolve|SyntaxError|To (verify|reset) the/;

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

function printSummary(addresses) {
  console.log('\nWayside is running. Ctrl-C stops it.\n');
  for (const [name, address] of Object.entries(addresses))
    console.log(`  ${name.padEnd(22)}${address}`);
  console.log('\nTest logins');
  for (const { email, password } of Object.values(TEST_ACCOUNTS))
    console.log(`  ${email.padEnd(26)}${password}`);
}

await runCommand(async (addCleanup) => {
  const { values } = parseArgs({ options: { osm: { type: 'string' }, lan: { type: 'boolean' } } });
  if (values.osm) accessSync(values.osm);

  const logStream = createWriteStream(path.join(PROJECT_ROOT, LOG_FILE_NAME));
  function logLine(line) {
    logStream.write(`${line}\n`);
    if (PRINTED_LINE_PATTERN.test(line)) console.log(line);
  }

  const { backend, previewUrl } = await startPreview({
    projectId: 'demo-wayside',
    osmPath: values.osm,
    lanAddress: values.lan ? findLanAddress() : undefined,
    preferredPorts: { auth: 9099, firestore: 8080, functions: 5001 },
    preferredPreviewPort: 8082,
    onLine: logLine,
    addCleanup,
  });
  const { clientHost, ports } = backend;
  const phonePort = await startMetro({
    projectDirectory: PROJECT_ROOT,
    expoArguments: ['--dev-client', values.lan ? '--lan' : '--localhost'],
    preferredPort: 8081,
    environment: getAppEnvironment(backend, clientHost),
    onLine: logLine,
    addCleanup,
  });

  printSummary({
    'Browser preview': previewUrl,
    'Development build': `http://${clientHost}:${phonePort}`,
    ...backend.addresses,
    Emulators: `${clientHost}, Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}`,
    Log: LOG_FILE_NAME,
  });
  return new Promise(() => {});
});
