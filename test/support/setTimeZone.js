import { runInThisContext } from 'node:vm';
import { addTeardown } from './teardown.js';

/** Puts the simulated phone into the IANA `timeZone` until the test ends. */
export function setTimeZone(timeZone) {
  // A test's `process.env` is a copy, and only the worker's own reaches the date functions.
  const { env } = runInThisContext('process');
  const previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  env.TZ = timeZone;
  addTeardown(() => {
    env.TZ = previousTimeZone;
  });
}
