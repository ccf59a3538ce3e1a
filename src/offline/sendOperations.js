const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/** Returns true when `later` overwrites everything that `earlier` writes. */
function isSupersededBy(earlier, later) {
  if (earlier.entityId !== later.entityId) return false;
  return later.op === 'delete' || Object.keys(earlier.body).every((field) => field in later.body);
}

/**
 * Sends the queued operations of `entity` one at a time, oldest first, through the idempotent
 * `sendOperation(operation, userId)`. Rejects at the first failure that is not a refusal.
 *
 * A refused operation is skipped and stays queued for the next call, because the rules also refuse
 * a valid write while the session is ending or the profile is missing. It leaves the queue with a
 * later operation that supersedes it, so it cannot overwrite that one.
 */
export async function sendOperations({ userQueue, entity, sendOperation }) {
  const refusedOperations = [];
  const findNextOperation = () =>
    userQueue.store
      .getState()
      .operations.find((queued) => queued.entity === entity && !refusedOperations.includes(queued));

  for (let operation = findNextOperation(); operation; operation = findNextOperation()) {
    try {
      await sendOperation(operation, userQueue.userId);
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
      refusedOperations.push(operation);
      continue;
    }
    const superseded = refusedOperations.filter((refused) => isSupersededBy(refused, operation));
    await userQueue.remove([...superseded, operation]);
  }
}
