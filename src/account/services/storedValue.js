const FORMAT_VERSION = 1;

/** Returns the value at `key`, or null when it is absent, unreadable or of another format. */
export async function readStoredValue(storage, key) {
  try {
    const { formatVersion, value } = JSON.parse(await storage.getItem(key)) ?? {};
    return formatVersion === FORMAT_VERSION ? value : null;
  } catch (error) {
    console.warn(`cannot read storage key ${key}`, error);
    return null;
  }
}

export function writeStoredValue(storage, key, value) {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

/** Writes a value that the app can run without, so a failure is logged and does not reject. */
export async function writeCachedValue(storage, key, value) {
  try {
    await writeStoredValue(storage, key, value);
  } catch (error) {
    console.warn(`cannot write storage key ${key}`, error);
  }
}
