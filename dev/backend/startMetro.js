import path from 'node:path';
import getPort from 'get-port';
import { PROJECT_ROOT } from './projectRoot.js';
import { startProcess } from './startProcess.js';

/** Starts Expo's development server for `projectDirectory` and resolves with its port. */
export async function startMetro({
  projectDirectory,
  expoArguments,
  preferredPort,
  environment,
  onLine,
  addCleanup,
}) {
  const port = await getPort({ port: preferredPort });
  const expoPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
  await startProcess(
    process.execPath,
    [expoPath, 'start', '--port', String(port), ...expoArguments],
    {
      cwd: projectDirectory,
      env: {
        ...environment,
        BROWSER: 'none',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      readyPattern: /Waiting on /,
      onLine,
      addCleanup,
    },
  );
  return port;
}
