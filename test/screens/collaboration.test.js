import { waitFor } from '@testing-library/react-native';
import { createAccount } from '../support/clients.js';
import { createLinkedTrip, seedMember } from '../support/sharing.js';
import { openTrip, readDeviceStorage } from '../support/sharingActions.js';
import { readStoredTrip } from '../support/trips.js';

const TRIP = { stops: [{ name: 'Harbour' }, { name: 'Castle' }] };

/** Adds an editor to `trip` and opens it on their device. */
async function openAsEditor({ owner, tripId }) {
  const editor = await createAccount();
  await seedMember(tripId, editor, 'editor');
  const app = await openTrip(editor);
  await app.findByText('Harbour');
  const updateEditor = (change) =>
    owner.callFunction('updateMembership', { tripId, memberId: editor.uid, ...change });
  return { app, updateEditor };
}

/** Has a new editor change one field of the first stop without a connection. */
async function editOffline(trip, label, text) {
  const { app, updateEditor } = await openAsEditor(trip);
  await app.setNetwork('offline');
  await app.pressText('Harbour');
  await app.pressButton('Edit');
  await app.typeText(label, text);
  await app.pressButton('Save');
  await app.findByRole('button', { name: 'Navigate' });
  await app.pressButton('Back');
  return { app, updateEditor };
}

test('two editors who change one stop at once converge on both changes', async () => {
  const trip = await createLinkedTrip(TRIP);
  const apps = [
    await editOffline(trip, /^Note/, 'Ferry at nine'),
    await editOffline(trip, 'Name', 'Old harbour'),
  ].map(({ app }) => app);

  for (const app of apps) await app.setNetwork('online');

  for (const app of apps) {
    for (const text of ['Old harbour', 'Ferry at nine', 'Synced']) {
      expect(await app.findAllByText(text)).toHaveLength(1);
    }
  }
  const { stops } = await readStoredTrip(trip.tripId);
  expect(stops[0]).toMatchObject({ name: 'Old harbour', note: 'Ferry at nine' });
});

test('a demotion makes an open trip read-only', async () => {
  const { app, updateEditor } = await openAsEditor(await createLinkedTrip(TRIP));
  await app.findByRole('button', { name: 'Add stop' });

  await updateEditor({ action: 'setRole', role: 'viewer' });

  expect(await app.findByText('Viewer')).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Add stop' })).not.toBeOnTheScreen();
});

test('a removal closes an open trip and clears its local copy', async () => {
  const { app, updateEditor } = await openAsEditor(await createLinkedTrip(TRIP));
  await waitFor(async () => expect(await readDeviceStorage(app)).toContain('Castle'));

  await updateEditor({ action: 'removeMember' });

  expect(await app.findByText('This trip is no longer available')).toBeOnTheScreen();
  await waitFor(async () => expect(await readDeviceStorage(app)).not.toContain('Castle'));
});

test.each([
  ['removal', { action: 'removeMember' }, 'You are no longer a member of this trip.'],
  [
    'demotion',
    { action: 'setRole', role: 'viewer' },
    'You can view this trip but no longer edit it.',
  ],
])('a queued edit stays readable after a %s', async (_description, change, expectedReason) => {
  const trip = await createLinkedTrip(TRIP);
  const { app, updateEditor } = await editOffline(trip, /^Note/, 'Written without signal');

  await updateEditor(change);
  await app.setNetwork('online');
  await app.pressButton(/Review|Conflict/);

  expect(await app.findByText(expectedReason)).toBeOnTheScreen();
  expect(app.getByText(/Written without signal/)).toBeOnTheScreen();
  expect((await readStoredTrip(trip.tripId)).stops[0].note).toBe('');
});
