// Storage holds one index and one value per page. A page is far below the 2 MB that Android can
// read, and its key contains the cell's version, so an interrupted write never mixes two versions.
import {
  createCacheRecord,
  getExpiryTime,
  isCacheRecord,
  selectRetainedRecords,
} from './cacheRecords.js';
import { createCell } from './cell.js';

const FORMAT_VERSION = 1;
const INDEX_KEY = 'placeCache:index';
const PAGE_KEY_PREFIX = 'placeCache:page:';

function listPageKeys({ geohash, updatedAt, pageCount }) {
  return Array.from(
    { length: pageCount },
    (_, index) => `${PAGE_KEY_PREFIX}${geohash}:${updatedAt}:${index}`,
  );
}

function parseIndex(text) {
  try {
    const { formatVersion, records } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? records.filter(isCacheRecord) : [];
  } catch {
    // A missing or corrupt index is an empty cache.
    return [];
  }
}

/**
 * Keeps cells on the device. Operations run one at a time in the order of their calls, and none
 * rejects: when storage fails, the cache only holds less.
 */
export function createCellCache({ storage, clock }) {
  let records = [];
  let storedPageKeys = new Set();
  const useOrders = new Map();
  let useCount = 0;
  let queue = null;

  const listLiveRecords = () =>
    records.filter((record) => clock.getTimeMs() < getExpiryTime(record));
  const findRecord = (geohash) => listLiveRecords().find((record) => record.geohash === geohash);

  async function openIndex() {
    const [indexText, keys] = await Promise.all([storage.getItem(INDEX_KEY), storage.getAllKeys()]);
    records = parseIndex(indexText);
    storedPageKeys = new Set(keys.filter((key) => key.startsWith(PAGE_KEY_PREFIX)));
    useCount = Math.max(0, ...records.map((record) => record.useOrder));
  }

  function enqueueOperation(operation) {
    const logFailure = (error) => console.warn('Place cache operation failed', error);
    queue = (queue ?? openIndex().catch(logFailure)).then(operation).catch(logFailure);
    return queue;
  }

  // Removal comes first, so that storage never holds more than the limits.
  async function saveRecords(nextRecords, pagesByKey = new Map()) {
    const nextKeys = new Set(nextRecords.flatMap(listPageKeys));
    const obsoleteKeys = [...storedPageKeys].filter((key) => !nextKeys.has(key));
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
    obsoleteKeys.forEach((key) => storedPageKeys.delete(key));

    const newPages = [...pagesByKey].filter(
      ([key]) => nextKeys.has(key) && !storedPageKeys.has(key),
    );
    const indexText = JSON.stringify({ formatVersion: FORMAT_VERSION, records: nextRecords });
    await storage.multiSet([...newPages, [INDEX_KEY, indexText]]);
    newPages.forEach(([key]) => storedPageKeys.add(key));
    records = nextRecords;
  }

  async function readCell(record) {
    try {
      const values = record.pageCount > 0 ? await storage.multiGet(listPageKeys(record)) : [];
      return createCell({ ...record, pages: values.map(([, page]) => page) });
    } catch {
      await saveRecords(listLiveRecords().filter((other) => other !== record));
      return null;
    }
  }

  function writeCells(cells, isPinned) {
    const recordsByGeohash = new Map(listLiveRecords().map((record) => [record.geohash, record]));
    const pagesByKey = new Map();
    for (const cell of cells) {
      const previous = recordsByGeohash.get(cell.geohash) ?? { isPinned: false, useOrder: 0 };
      const record = {
        ...previous,
        ...createCacheRecord(cell),
        isPinned: isPinned || previous.isPinned,
      };
      recordsByGeohash.set(cell.geohash, record);
      listPageKeys(record).forEach((key, index) => pagesByKey.set(key, cell.pages[index]));
    }
    const candidates = [...recordsByGeohash.values()].map((record) => ({
      ...record,
      useOrder: useOrders.get(record.geohash) ?? record.useOrder,
    }));
    return saveRecords(selectRetainedRecords(candidates), pagesByKey);
  }

  return {
    /** Marks `geohashes` as the most recently used; the first of them is evicted last. */
    markUsed: (geohashes) =>
      enqueueOperation(() => {
        useCount += geohashes.length;
        geohashes.forEach((geohash, index) => useOrders.set(geohash, useCount - index));
      }),
    /** Resolves to the stored `Cell`, if there is one. A corrupt cell is dropped. */
    readCell: (geohash) =>
      enqueueOperation(() => {
        const record = findRecord(geohash);
        return record && readCell(record);
      }),
    writeCells: (cells, { isPinned = false } = {}) =>
      enqueueOperation(() => writeCells(cells, isPinned)),
    invalidateCell: (geohash) =>
      enqueueOperation(() =>
        saveRecords(
          listLiveRecords().map((record) =>
            record.geohash === geohash ? { ...record, isInvalidated: true } : record,
          ),
        ),
      ),
    listRecords: () => enqueueOperation(listLiveRecords),
    clear: () => enqueueOperation(() => saveRecords([])),
  };
}
