/**
 * Returns a cache for the results of a pure function. It is emptied when it reaches maxEntryCount,
 * which bounds its memory without the bookkeeping that an LRU order adds to every hit.
 */
export function createBoundedCache(maxEntryCount) {
  const entries = new Map();
  return {
    /** Returns the value of key, calling computeValue(key) on a miss. */
    getOrCompute(key, computeValue) {
      let value = entries.get(key);
      if (value === undefined) {
        value = computeValue(key);
        if (entries.size >= maxEntryCount) entries.clear();
        entries.set(key, value);
      }
      return value;
    },
  };
}
