// npm test [-- <jest arguments>]: runs Jest against emulators of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../backend/projectRoot.js';
import { runCommand } from '../backend/runCommand.js';
import { startBackend } from '../backend/startBackend.js';

await runCommand(async (addCleanup) => {
  const logStream = createWriteStream(path.join(PROJECT_ROOT, 'test-backend.log'));
  await startBackend({
    projectId: 'demo-wayside-test',
    onLine: (line) => logStream.write(`${line}\n`),
    addCleanup,
  });

  const jestPath = path.join(PROJECT_ROOT, 'node_modules/jest/bin/jest.js');
  const jest = spawn(process.execPath, [jestPath, ...process.argv.slice(2)], { stdio: 'inherit' });
  addCleanup(() => jest.kill());
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
});
