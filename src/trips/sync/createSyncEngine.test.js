import { createMemoryTripServer } from '../../../test/support/sync/createMemoryTripServer.js';
import { openSyncDevice } from '../../../test/support/sync/openSyncDevice.js';
import { summarizeChanges } from './conflicts.js';

const TRIP_FIELDS = { title: 'Lake weekend', currency: 'EUR' };

function createStops(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Stop ${index + 1}`,
    lat: 47,
    lon: 9,
    ...fields,
  }));
}

async function createSharedTrip({ stops = createStops(2) } = {}) {
  const server = createMemoryTripServer();
  const owner = await openSyncDevice({ server, userId: 'owner' });
  const editor = await openSyncDevice({ server, userId: 'editor' });
  const tripId = await owner.createTrip(TRIP_FIELDS, stops);
  await owner.syncTrips();
  server.setRole(tripId, 'editor', 'editor');
  await syncInOrder(owner, editor);
  return { server, owner, editor, tripId, stopId: owner.getTrip(tripId).stops[0].id };
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.syncTrips();
}

function getConflictReasons(device) {
  return device.getConflicts().map(({ reason }) => reason);
}

describe('field edits', () => {
  test('edits to different fields of one stop both survive', async () => {
    const { owner, editor, tripId, stopId } = await createSharedTrip();
    await owner.updateStop(tripId, stopId, { note: 'Gate code 12' });
    await editor.updateStop(tripId, stopId, { estCost: 18 });

    await syncInOrder(owner, editor, owner);

    expect(owner.getTrip(tripId).stops[0]).toMatchObject({ note: 'Gate code 12', estCost: 18 });
  });

  test('the last write to a field wins without a conflict', async () => {
    const { owner, editor, tripId, stopId } = await createSharedTrip();
    await owner.updateStop(tripId, stopId, { note: 'First' });
    await editor.updateStop(tripId, stopId, { note: 'Second' });

    await syncInOrder(owner, editor, owner);

    expect(owner.getTrip(tripId).stops[0].note).toBe('Second');
    expect(editor.getOperations()).toEqual([]);
  });

  test('two date edits never combine into an end before the start', async () => {
    const { server, owner, tripId } = await createSharedTrip();
    const tablet = await openSyncDevice({ server, userId: 'owner' });
    await tablet.syncTrips();
    await owner.updateTrip(tripId, { startDate: '2027-06-10' });
    await tablet.updateTrip(tripId, { endDate: '2027-06-01' });

    await syncInOrder(owner, tablet);

    expect(tablet.getTrip(tripId)).toMatchObject({ startDate: null, endDate: '2027-06-01' });
  });

  test('a note edited twice offline syncs its second text after a restart', async () => {
    const { owner, editor, tripId, stopId } = await createSharedTrip();
    await owner.updateStop(tripId, stopId, { note: 'First' });
    await owner.updateStop(tripId, stopId, { note: 'Second' });

    const restarted = await owner.restartDevice();
    await syncInOrder(restarted, editor);

    expect(editor.getTrip(tripId).stops[0].note).toBe('Second');
    expect(restarted.getOperations()).toEqual([]);
  });
});

describe('a delete that meets a remote edit', () => {
  async function createConflict() {
    const context = await createSharedTrip();
    const { owner, editor, tripId, stopId } = context;
    await owner.updateStop(tripId, stopId, { note: 'Booked' });
    await editor.deleteStop(tripId, stopId);
    return context;
  }

  test('keeps the edited stop when the conflict is discarded', async () => {
    const { owner, editor, tripId } = await createConflict();
    await syncInOrder(owner, editor);

    await editor.discardConflict(editor.getConflicts()[0]);

    expect(editor.getTrip(tripId)).toMatchObject({
      hasConflict: false,
      stops: [{ note: 'Booked' }, {}],
    });
  });

  test('deletes the stop when it is reapplied', async () => {
    const { owner, editor, tripId } = await createConflict();
    await syncInOrder(owner, editor);

    await editor.reapplyConflict(editor.getConflicts()[0]);
    await syncInOrder(editor, owner);

    expect(owner.getTrip(tripId).stops).toMatchObject([{ name: 'Stop 2' }]);
  });

  test('is no conflict when it was undone', async () => {
    const { owner, editor, tripId, stopId } = await createConflict();
    await editor.restoreStop(tripId, stopId);

    await syncInOrder(owner, editor);

    expect(editor.getOperations()).toEqual([]);
  });

  test('of a whole trip asks before it removes an edited stop', async () => {
    const { owner, editor, tripId, stopId } = await createSharedTrip();
    await editor.updateStop(tripId, stopId, { note: 'Booked' });
    await owner.deleteTrip(tripId);

    await syncInOrder(editor, owner);

    expect(getConflictReasons(owner)).toEqual(['edited-elsewhere']);
    expect(owner.getTrip(tripId).stops[0].note).toBe('Booked');
  });
});

test('an edit of a deleted stop restores it with every queued field', async () => {
  const { owner, editor, tripId, stopId } = await createSharedTrip();
  await owner.deleteStop(tripId, stopId);
  await editor.updateStop(tripId, stopId, { note: 'Booked' });
  await editor.updateStop(tripId, stopId, { estCost: 18 });
  await syncInOrder(owner, editor);

  await editor.reapplyConflict(editor.getConflicts()[0]);
  await syncInOrder(editor, owner);

  expect(owner.getTrip(tripId).stops[0]).toMatchObject({ id: stopId, note: 'Booked', estCost: 18 });
});

describe('lost access', () => {
  test.each([
    ['read-only', ({ server, tripId }) => server.setRole(tripId, 'editor', 'viewer')],
    ['not-a-member', ({ server, tripId }) => server.setRole(tripId, 'editor', null)],
    ['trip-deleted', ({ owner, tripId }) => owner.deleteTrip(tripId).then(owner.syncTrips)],
  ])('keeps the queued text as a %s conflict across a restart', async (reason, revokeAccess) => {
    const context = await createSharedTrip();
    await context.editor.updateStop(context.tripId, context.stopId, { note: 'Gate code 12' });

    await revokeAccess(context);
    await context.editor.syncTrips();

    const [conflict] = (await context.editor.restartDevice()).getConflicts();
    expect(conflict.reason).toBe(reason);
    expect(summarizeChanges(conflict.operations)).toMatchObject([
      { name: 'Stop 1', fields: { note: 'Gate code 12' } },
    ]);
  });

  test("clears a removed member's local copy", async () => {
    const { server, editor, tripId } = await createSharedTrip();

    server.setRole(tripId, 'editor', null);
    await editor.syncTrips();

    expect(editor.getTrip(tripId)).toBeUndefined();
    expect(await editor.storage.getAllKeys()).toEqual([]);
  });

  test('to one trip does not block another', async () => {
    const { server, editor, tripId, stopId } = await createSharedTrip();
    await editor.updateStop(tripId, stopId, { note: 'Refused' });
    const ownTripId = await editor.createTrip(TRIP_FIELDS);

    server.setRole(tripId, 'editor', null);
    await editor.syncTrips();

    expect(server.getRecord(ownTripId).trip.title).toBe(TRIP_FIELDS.title);
  });

  test("is no conflict for the owner's own deletion", async () => {
    const { owner, tripId, stopId } = await createSharedTrip();
    await owner.updateStop(tripId, stopId, { note: 'Last edit' });
    await owner.deleteTrip(tripId);

    await owner.syncTrips();

    expect(owner.getOperations()).toEqual([]);
    expect(owner.getTrip(tripId)).toBeUndefined();
  });
});

describe('large trips', () => {
  test('one edit among 500 stops writes one stop and changes one object', async () => {
    const { owner, tripId, stopId } = await createSharedTrip({ stops: createStops(500) });
    const previousStops = owner.getTrip(tripId).stops;
    const multiSet = jest.spyOn(owner.storage, 'multiSet');

    await owner.updateStop(tripId, stopId, { note: 'Changed' });
    await owner.syncTrips();

    const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    const changedStops = owner
      .getTrip(tripId)
      .stops.filter((stop) => !previousStops.includes(stop));
    expect(writtenKeys.filter((key) => key.includes(`${tripId}:`))).toHaveLength(1);
    expect(changedStops).toMatchObject([{ id: stopId }]);
  });

  test("1,000 full stops stay far below Android's 2 MB limit for one value", async () => {
    const { editor, tripId } = await createSharedTrip({
      stops: createStops(1000, { note: '駅'.repeat(2000) }),
    });

    const entries = await editor.storage.multiGet(await editor.storage.getAllKeys());

    expect(editor.getTrip(tripId).stops).toHaveLength(1000);
    expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(10_000);
  });

  test('the second of two additions to the last free slot becomes a conflict', async () => {
    const { owner, editor, tripId } = await createSharedTrip({ stops: createStops(999) });
    await owner.addStops(tripId, createStops(1));
    await editor.addStops(tripId, createStops(1));

    await syncInOrder(owner, editor);

    expect(getConflictReasons(editor)).toEqual(['stop-limit']);
  });
});

test('an unreadable stop is fetched again', async () => {
  const { editor, tripId, stopId } = await createSharedTrip();
  await editor.storage.setItem(`user:editor:trips:${tripId}:${stopId}`, '{"formatVer');

  const restarted = await editor.restartDevice();
  await restarted.syncTrips();

  expect(restarted.getTrip(tripId).stops).toHaveLength(2);
});
