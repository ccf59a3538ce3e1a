const FORMAT_VERSION = 1;

export function getUserKeyPrefix(uid) {
  return `user:${uid}:`;
}

/** Returns the value at `key`, or null when it is absent, unreadable or of another format. */
export async function readStoredValue(storage, key) {
  try {
    const stored = JSON.parse(await storage.getItem(key));
    return stored?.version === FORMAT_VERSION ? stored.value : null;
  } catch (error) {
    console.warn(`cannot read storage key ${key}`, error);
    return null;
  }
}

export function writeStoredValue(storage, key, value) {
  return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}

/** Writes a copy of data that Firebase holds, so a failure loses nothing and does not reject. */
export async function writeCachedValue(storage, key, value) {
  try {
    await writeStoredValue(storage, key, value);
  } catch (error) {
    console.warn(`cannot write storage key ${key}`, error);
  }
}
