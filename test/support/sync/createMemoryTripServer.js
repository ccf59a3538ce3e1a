import {
  processSyncRequest,
  syncRequestSchema,
} from '../../../functions/trips/processSyncRequest.js';

function cloneAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}

function createRepository(record) {
  return {
    readRows: async ({ deviceKey, stopIds }) => ({
      trip: record.trip,
      device: record.devices.get(deviceKey),
      stops: stopIds.map((stopId) => record.stops.get(stopId)).filter(Boolean),
    }),
    readStopsAfter: async (version) =>
      [...record.stops.values()].filter((stop) => stop.version > version),
    writeRows({ trip, stops, deviceKey, device }) {
      record.trip = trip;
      record.devices.set(deviceKey, device);
      for (const stop of stops) record.stops.set(stop.id, stop);
    },
  };
}

/** Runs the real `syncTrip` logic over documents in memory instead of Firestore. */
export function createMemoryTripServer() {
  const records = new Map();

  /** Returns `{ trip, stops, devices }`; the last two are Maps. */
  function getRecord(tripId) {
    if (!records.has(tripId)) records.set(tripId, { stops: new Map(), devices: new Map() });
    return records.get(tripId);
  }

  async function handleRequest(data, userId) {
    const request = syncRequestSchema.parse(cloneAsJson(data));
    const repository = createRepository(getRecord(request.tripId));
    const caller = { uid: userId, displayName: userId };
    return cloneAsJson(await processSyncRequest(repository, request, caller));
  }

  /** Returns what the trip list's query gives `userId`. */
  function listTrips(userId) {
    const trips = [...records.values()].map(({ trip }) => trip);
    return cloneAsJson(trips.filter((trip) => trip?.memberIds.includes(userId)));
  }

  /** A null `role` removes the member. */
  function setRole(tripId, userId, role) {
    const record = getRecord(tripId);
    const { [userId]: previousRole, ...otherRoles } = record.trip.memberRoles;
    const memberRoles = role ? { ...otherRoles, [userId]: role } : otherRoles;
    record.trip = { ...record.trip, memberRoles, memberIds: Object.keys(memberRoles) };
  }

  return { getRecord, handleRequest, listTrips, setRole };
}
