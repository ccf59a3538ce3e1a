import { createMemoryTripServer } from '../../../test/support/sync/createMemoryTripServer.js';
import { openSyncDevice } from '../../../test/support/sync/openSyncDevice.js';

function createStop(name) {
  return { name, lat: 47, lon: 9 };
}

async function createSyncedTrip(stopNames = ['A', 'B', 'C']) {
  const server = createMemoryTripServer();
  const device = await openSyncDevice({ server, userId: 'owner' });
  const tripId = await device.createTrip(
    { title: 'Tour', currency: 'EUR' },
    stopNames.map(createStop),
  );
  await device.syncTrips();
  const stopIds = device.getTrip(tripId).stops.map(({ id }) => id);
  const getStopNames = (id = tripId) => device.getTrip(id).stops.map(({ name }) => name);
  return { server, device, tripId, stopIds, getStopNames };
}

test('an edit queues only the fields that changed', async () => {
  const { device, tripId, stopIds } = await createSyncedTrip();

  await device.updateStop(tripId, stopIds[0], { name: 'A', note: 'Changed' });

  expect(device.getOperations().map(({ body }) => body)).toEqual([{ note: 'Changed' }]);
});

test('an edit that changes nothing queues nothing', async () => {
  const { device, tripId } = await createSyncedTrip();

  await device.updateTrip(tripId, { title: ' Tour ' });

  expect(device.getOperations()).toEqual([]);
});

test('a move to another day is one operation', async () => {
  const { device, tripId, stopIds, getStopNames } = await createSyncedTrip();

  await device.moveStop(tripId, stopIds[0], 1, { date: '2027-05-15' });

  expect(getStopNames()).toEqual(['B', 'A', 'C']);
  expect(device.getOperations()).toMatchObject([{ body: { date: '2027-05-15' } }]);
});

test('insertions keep their order after a gap is used up', async () => {
  const { device, tripId, getStopNames } = await createSyncedTrip(['First', 'Last']);
  const names = Array.from({ length: 40 }, (_, index) => `Inserted ${index}`);

  for (const name of names) await device.addStop(tripId, createStop(name), { index: 1 });

  expect(getStopNames()).toEqual(['First', ...names.reverse(), 'Last']);
});

test('a stop fits between two that two devices gave the same position', async () => {
  const { server, device, tripId, getStopNames } = await createSyncedTrip([]);
  const tablet = await openSyncDevice({ server, userId: 'owner' });
  await tablet.syncTrips();
  await tablet.addStop(tripId, createStop('Tied'));
  await device.addStop(tripId, createStop('Tied'));
  await tablet.syncTrips();
  await device.syncTrips();

  await device.addStop(tripId, createStop('Between'), { index: 1 });

  expect(getStopNames()).toEqual(['Tied', 'Between', 'Tied']);
});

test('a restored stop returns to its index', async () => {
  const { device, tripId, stopIds, getStopNames } = await createSyncedTrip();
  await device.deleteStop(tripId, stopIds[1]);
  await device.syncTrips();

  await device.restoreStop(tripId, stopIds[1]);

  expect(getStopNames()).toEqual(['A', 'B', 'C']);
});

test('a duplicate has the same stops and its own title', async () => {
  const { device, tripId, getStopNames } = await createSyncedTrip();

  const copyId = await device.duplicateTrip(tripId, { title: 'Copy' });

  expect(device.getTrip(copyId).title).toBe('Copy');
  expect(getStopNames(copyId)).toEqual(['A', 'B', 'C']);
});

test('one invalid stop rejects the whole addition', async () => {
  const { device, tripId } = await createSyncedTrip();

  const result = device.addStops(tripId, [createStop('D'), { ...createStop('E'), lat: 200 }]);

  await expect(result).rejects.toThrow('lat');
  expect(device.getOperations()).toEqual([]);
});

test('an addition beyond 1,000 stops is refused', async () => {
  const { device, tripId } = await createSyncedTrip();

  const result = device.addStops(tripId, Array(998).fill(createStop('D')));

  await expect(result).rejects.toMatchObject({ details: { reason: 'stop-limit' } });
});

test('a viewer cannot queue an edit', async () => {
  const { server, tripId, stopIds } = await createSyncedTrip();
  server.setRole(tripId, 'viewer', 'viewer');
  const viewer = await openSyncDevice({ server, userId: 'viewer' });
  await viewer.syncTrips();

  const result = viewer.updateStop(tripId, stopIds[0], { note: 'Changed' });

  await expect(result).rejects.toMatchObject({ details: { reason: 'read-only' } });
});
