import { createHash } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { getDatabase } from './admin.js';
import { createRefusal } from './errors.js';

/**
 * Counts one request by `subject` (a user id or an IP address) in a fixed window, and throws past
 * `maxCount`. The counter's id is a hash, and a TTL policy on `expiresAt` deletes it.
 */
export async function consumeRateLimit({ action, subject, maxCount, windowMs }) {
  const database = getDatabase();
  const counterId = createHash('sha256').update(`${action}:${subject}`).digest('hex');
  const counterReference = database.doc(`rateLimits/${counterId}`);

  await database.runTransaction(async (transaction) => {
    const stored = (await transaction.get(counterReference)).data();
    const counter =
      stored?.expiresAt.toMillis() > Date.now()
        ? stored
        : { count: 0, expiresAt: Timestamp.fromMillis(Date.now() + windowMs) };
    if (counter.count >= maxCount) {
      const message = `${action} allows ${maxCount} requests per ${windowMs} ms`;
      throw createRefusal('resource-exhausted', 'rate-limited', message);
    }
    transaction.set(counterReference, { ...counter, count: counter.count + 1 });
  });
}
