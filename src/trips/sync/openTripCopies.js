import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} TripCopy The server's rows of one trip, without this device's pending edits.
 * @property {object} trip
 * @property {Object<string, object>} stops By id, deleted ones included.
 */

// Each row has its own key: one edit writes one stop, and no value nears Android's 2 MB limit.
const KEY_PREFIX = 'trips:';

function getTripKey(tripId) {
  return `${KEY_PREFIX}${tripId}`;
}

function getStopKey(tripId, stopId) {
  return `${getTripKey(tripId)}:${stopId}`;
}

function assembleCopies(records) {
  const rows = records.map(([key, row]) => {
    const [tripId, stopId] = key.slice(KEY_PREFIX.length).split(':');
    return { key, tripId, stopId, row };
  });
  const copies = {};
  for (const { tripId, stopId, row } of rows) {
    if (!stopId && row) copies[tripId] = { trip: row, stops: {} };
  }
  for (const { tripId, stopId, row } of rows) {
    if (!stopId || !copies[tripId]) continue;
    if (row) copies[tripId].stops[stopId] = row;
    // Version 0 makes the next sync fetch every stop, the unreadable one included.
    else copies[tripId].trip.version = 0;
  }
  const orphanKeys = rows.filter(({ tripId }) => !copies[tripId]).map(({ key }) => key);
  return { copies, orphanKeys };
}

/** Loads the user's local copies. `store` holds `{ copies }` by trip id, as they are on disk. */
export async function openTripCopies(userStorage) {
  const loaded = assembleCopies(await userStorage.readRecords(KEY_PREFIX));
  await userStorage.removeRecords(loaded.orphanKeys);
  const store = createStore(() => ({ copies: loaded.copies }));

  function getCopy(tripId) {
    return store.getState().copies[tripId] ?? null;
  }

  /** Stores `trip` and the stops that changed since the version of the local copy. */
  async function saveChanges(trip, changedStops) {
    await userStorage.writeRecords(
      changedStops.map((stop) => [getStopKey(trip.id, stop.id), stop]),
    );
    // The trip's version claims that the stops are complete, so it is written after them.
    await userStorage.writeRecords([[getTripKey(trip.id), trip]]);
    const stops = { ...getCopy(trip.id)?.stops };
    for (const stop of changedStops) stops[stop.id] = stop;
    store.setState(({ copies }) => ({ copies: { ...copies, [trip.id]: { trip, stops } } }));
  }

  async function removeCopy(tripId) {
    const copy = getCopy(tripId);
    if (!copy) return;
    await userStorage.removeRecords([getTripKey(tripId)]);
    store.setState(({ copies: { [tripId]: removed, ...copies } }) => ({ copies }));
    await userStorage.removeRecords(Object.keys(copy.stops).map((id) => getStopKey(tripId, id)));
  }

  return { store, getCopy, saveChanges, removeCopy };
}
