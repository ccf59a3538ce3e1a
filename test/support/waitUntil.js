import { setTimeout as sleep } from 'node:timers/promises';

/** Retries `assertion` until it stops throwing, and returns its result. */
export async function waitUntil(assertion, { timeoutMs = 30_000, intervalMs = 100 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(intervalMs);
    }
  }
}
