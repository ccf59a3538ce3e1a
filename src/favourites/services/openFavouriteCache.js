import isEqual from 'lodash.isequal';

const KEY_PREFIX = 'favourites:';
const ROW_PREFIX = `${KEY_PREFIX}row:`;
const CHECK_PREFIX = `${KEY_PREFIX}check:`;
const IS_COMPLETE_KEY = `${KEY_PREFIX}isComplete`;

function selectRecords(records, prefix) {
  return new Map(
    records
      .filter(([key, value]) => key.startsWith(prefix) && value !== null)
      .map(([key, value]) => [key.slice(prefix.length), value]),
  );
}

/**
 * Loads one account's copy of its `favourites` documents and their place checks. Each is a record
 * of its own, because Android cannot read a value above 2 MB. The server holds the originals, so a
 * storage failure is only logged.
 *
 * `getState()` returns `{ rows, checks, isComplete }`; `isComplete` is true once the server has
 * sent the whole list to this device.
 */
export async function openFavouriteCache(userStorage, onChange) {
  const records = await userStorage.readRecords(KEY_PREFIX).catch(() => []);
  let state = {
    rows: selectRecords(records, ROW_PREFIX),
    checks: selectRecords(records, CHECK_PREFIX),
    isComplete: records.some(([key]) => key === IS_COMPLETE_KEY),
  };

  async function commitChange(changes, writtenRecords, removedKeys = []) {
    state = { ...state, ...changes };
    onChange();
    await Promise.all([
      userStorage.removeRecords(removedKeys),
      userStorage.writeRecords(writtenRecords),
    ]).catch(console.warn);
  }

  function replaceRows(rows, { isComplete = state.isComplete } = {}) {
    const removedIds = [...state.rows.keys()].filter((placeId) => !rows.has(placeId));
    const writtenRecords = [...rows]
      .filter(([placeId, row]) => !isEqual(row, state.rows.get(placeId)))
      .map(([placeId, row]) => [ROW_PREFIX + placeId, row]);
    if (isComplete && !state.isComplete) writtenRecords.push([IS_COMPLETE_KEY, true]);
    const checks = new Map([...state.checks].filter(([placeId]) => !removedIds.includes(placeId)));
    const removedKeys = removedIds.flatMap((id) => [ROW_PREFIX + id, CHECK_PREFIX + id]);
    return commitChange({ rows, checks, isComplete }, writtenRecords, removedKeys);
  }

  /** `entries` holds `[placeId, PlaceCheck]` pairs. */
  function addChecks(entries) {
    return commitChange(
      { checks: new Map([...state.checks, ...entries]) },
      entries.map(([placeId, check]) => [CHECK_PREFIX + placeId, check]),
    );
  }

  return { getState: () => state, replaceRows, addChecks };
}
