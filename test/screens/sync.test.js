import { waitFor } from '@testing-library/react-native';
import StopCardContent from '../../src/trips/components/StopCardContent.js';
import { createAccount } from '../support/clients.js';
import { editStopNote, launchOnTrip, openTrip } from '../support/sync/tripActions.js';
import { readStoredTrip, seedTrip, setTripRole, writeTripOperations } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

// The real component, wrapped so that its renders can be counted.
jest.mock('../../src/trips/components/StopCardContent.js', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/trips/components/StopCardContent.js').default),
}));

async function launchAsEditor({ stops = [{ name: 'Harbour' }] } = {}) {
  const [owner, editor] = await Promise.all([createAccount(), createAccount()]);
  const { tripId, stopIds } = await seedTrip(owner, { stops });
  await setTripRole(tripId, editor, 'editor');
  const app = await launchOnTrip(editor);
  const writeFirstStop = (operation) =>
    writeTripOperations(owner, tripId, [{ entityId: stopIds[0], ...operation }]);
  return { app, editor, tripId, stopId: stopIds[0], writeFirstStop };
}

async function launchWithOfflineEdit(network = 'offline') {
  const context = await launchAsEditor();
  await context.app.setNetwork(network);
  await editStopNote(context.app, 'Harbour', 'Gate code 12');
  return context;
}

async function expectStoredStops(tripId, expectedStops) {
  await waitUntil(async () =>
    expect((await readStoredTrip(tripId)).stops).toMatchObject(expectedStops),
  );
}

test('the badge opens the pending change, without waiting for a silent server', async () => {
  const { app } = await launchWithOfflineEdit('stalled');

  await app.pressButton('1 pending');

  expect(await app.findByText('Waiting to sync')).toBeTruthy();
  expect(app.getByText('Gate code 12')).toBeTruthy();
});

test('an unreachable server shows as offline and keeps the trip', async () => {
  const { app } = await launchWithOfflineEdit('unreachable');

  expect(await app.findByText('Offline')).toBeTruthy();
  expect(app.getByText('Gate code 12')).toBeTruthy();
});

test('an edit survives an offline restart and syncs afterwards', async () => {
  const { app, tripId } = await launchWithOfflineEdit();

  const restartedApp = await app.restartApp();
  await openTrip(restartedApp);
  expect(restartedApp.getByText('Gate code 12')).toBeTruthy();
  await restartedApp.setNetwork('online');

  await expectStoredStops(tripId, [{ note: 'Gate code 12' }]);
});

test('an edit of a stop that was deleted meanwhile can restore it', async () => {
  const { app, tripId, writeFirstStop } = await launchWithOfflineEdit();
  await writeFirstStop({ op: 'delete' });
  await app.setNetwork('online');

  await app.pressButton('Conflict');
  await app.pressButton('Restore stop');

  await expectStoredStops(tripId, [{ name: 'Harbour', note: 'Gate code 12' }]);
});

test('a delete of a stop that was edited meanwhile shows that edit and can keep it', async () => {
  const { app, tripId, writeFirstStop } = await launchAsEditor();
  await app.setNetwork('offline');
  await app.pressText('Harbour');
  await app.pressButton('Delete stop');
  await writeFirstStop({ body: { note: 'Booked and paid' } });
  await app.setNetwork('online');

  await app.pressButton('Conflict');
  expect(await app.findByText('Booked and paid')).toBeTruthy();
  await app.pressButton('Keep');

  expect(await app.findByText('Everything is synced')).toBeTruthy();
  await expectStoredStops(tripId, [{ note: 'Booked and paid' }]);
});

test('a demotion makes the open trip read-only', async () => {
  const { app, editor, tripId } = await launchAsEditor();

  await setTripRole(tripId, editor, 'viewer');

  expect(await app.findByText('Viewer')).toBeTruthy();
  expect(app.queryByRole('button', { name: 'Add stop' })).toBeNull();
});

test('a removal closes the open trip and clears its local copy', async () => {
  const { app, editor, tripId } = await launchAsEditor();

  await setTripRole(tripId, editor, null);

  expect(await app.findByText('This trip is no longer available')).toBeTruthy();
  await waitFor(async () =>
    expect((await app.adapters.storage.getAllKeys()).join()).not.toContain(tripId),
  );
});

test('a removed member can copy the text of a queued edit', async () => {
  const { app, editor, tripId } = await launchWithOfflineEdit();
  await setTripRole(tripId, editor, null);
  await app.setNetwork('online');

  await app.pressButton('Review');
  await app.pressButton('Copy text');

  expect(app.getByText('You are no longer a member of this trip.')).toBeTruthy();
  expect(app.getDeviceState().copiedTexts).toEqual(['Harbour\nNote: Gate code 12']);
});

test('one edit in a 500-stop trip re-renders one row', async () => {
  const { app, stopId, writeFirstStop } = await launchAsEditor({ stops: Array(500).fill({}) });
  // The first edit outlasts the rows' initial lookups of nearby places.
  await writeFirstStop({ body: { note: 'First' } });
  await app.findByText('First');
  StopCardContent.mockClear();

  await writeFirstStop({ body: { note: 'Second' } });
  await app.findByText('Second');

  expect(StopCardContent.mock.calls.map(([{ stop }]) => stop.id)).toEqual([stopId]);
});
