import pLimit from 'p-limit';

const FORMAT_VERSION = 1;

function parseRecord(text) {
  try {
    const { formatVersion, value } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}

/**
 * Returns the JSON records of one user, under the key prefix `user:<userId>:`. Calls run in order.
 * After `close()` they reject, so a late response cannot leave data behind after sign-out.
 */
export function openUserStorage(storage, userId) {
  const userPrefix = `user:${userId}:`;
  const limit = pLimit(1);
  let isClosed = false;

  function runInOrder(task) {
    if (isClosed) return Promise.reject(new Error(`storage of user ${userId} is closed`));
    return limit(task);
  }

  async function getKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(userPrefix + prefix));
  }

  /** Returns `[key, value]` for each key under `prefix`. An unreadable value is null. */
  function readRecords(prefix) {
    return runInOrder(async () => {
      const entries = await storage.multiGet(await getKeys(prefix));
      return entries.map(([key, text]) => [key.slice(userPrefix.length), parseRecord(text)]);
    });
  }

  /** Writes `[key, value]` pairs. A write of several is not atomic on iOS. */
  async function writeRecords(records) {
    if (records.length === 0) return;
    const entries = records.map(([key, value]) => [
      userPrefix + key,
      JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
    ]);
    await runInOrder(() => storage.multiSet(entries));
  }

  async function removeRecords(keys) {
    if (keys.length === 0) return;
    await runInOrder(() => storage.multiRemove(keys.map((key) => userPrefix + key)));
  }

  /** Resolves when the calls already made have finished. */
  function closeStorage() {
    isClosed = true;
    return limit(() => {});
  }

  return { readRecords, writeRecords, removeRecords, close: closeStorage };
}
