import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const RETAINED_LINE_COUNT = 40;

/**
 * Starts a server process and resolves once a line of its output matches
 * `readyPattern`. The process has its own group, so that Ctrl-C reaches it only through its cleanup.
 */
export function startProcess(
  command,
  commandArguments,
  { cwd, env, readyPattern, onLine, addCleanup },
) {
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitPromise = once(child, 'exit');
  addCleanup(async () => {
    child.kill('SIGINT');
    await exitPromise;
  });

  return new Promise((resolve, reject) => {
    let recentLines = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        recentLines = [...recentLines, line].slice(-RETAINED_LINE_COUNT);
        onLine?.(line);
        if (readyPattern.test(line)) resolve();
      });
    }
    exitPromise.then(([exitCode]) => {
      reject(new Error(`${command} exited with code ${exitCode}:\n${recentLines.join('\n')}`));
    }, reject);
  });
}
