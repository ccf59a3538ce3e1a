import { createAccount } from '../support/clients.js';
import { launchApp, PUBLIC_BASE_URL } from '../support/launchApp.js';
import { createLinkedTrip, readMembers, seedInvitation } from '../support/sharing.js';
import { readDeviceStorage } from '../support/sharingActions.js';

const TRIP = { stops: [{ name: 'Harbour', date: '2027-05-14', estCost: 12 }] };

function openSharedTrip({ token }, options) {
  return launchApp({ initialUrl: `wayside://t/${token}`, ...options });
}

test('an https link opens the running app, and a guest reaches Navigate', async () => {
  const { token } = await createLinkedTrip(TRIP);
  const app = await launchApp();

  await app.openLink(`${PUBLIC_BASE_URL}/t/${token}`);
  await app.pressText('Harbour');

  expect(await app.findByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
});

test('a guest who signs in to join returns to the trip with the request sent', async () => {
  const trip = await createLinkedTrip(TRIP);
  const visitor = await createAccount();
  const app = await openSharedTrip(trip);

  await app.pressButton('Request to join');
  await app.typeText('Email', visitor.email);
  await app.typeText('Password', visitor.password);
  await app.pressButton('Sign in');

  expect(await app.findByText(/Request sent/)).toBeOnTheScreen();
  expect(app.getByText('Harbour')).toBeOnTheScreen();
  expect(await readMembers(trip.tripId)).toMatchObject([{ id: visitor.uid, status: 'requested' }]);
});

test("a copy becomes the visitor's own trip, without hidden costs", async () => {
  const app = await openSharedTrip(await createLinkedTrip(TRIP), {
    account: await createAccount(),
  });

  await app.pressButton('Save a copy');

  expect(await app.findByText('Synced')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(app.getByText('Harbour')).toBeOnTheScreen();
  expect(app.queryByText('€12.00')).not.toBeOnTheScreen();
});

test('an invitee accepts from the link and opens the trip with their role', async () => {
  const trip = await createLinkedTrip(TRIP);
  const invitee = await createAccount();
  await seedInvitation(trip.tripId, invitee.email, 'editor');
  const app = await openSharedTrip(trip, { account: invitee });

  await app.pressButton('Accept invitation');

  expect(await app.findByText('Editor')).toBeOnTheScreen();
});

test('an open trip disappears after revocation and leaves nothing stored', async () => {
  const trip = await createLinkedTrip(TRIP);
  const app = await openSharedTrip(trip);
  await app.findByText('Harbour');

  await trip.owner.callFunction('updateShareLink', { tripId: trip.tripId, isEnabled: false });
  await app.setIsActive(true);

  expect(await app.findByText('Link no longer valid')).toBeOnTheScreen();
  expect(await readDeviceStorage(app)).not.toMatch(/Harbour|Lake weekend/);
});

test('a link opened offline loads on reconnecting', async () => {
  const app = await openSharedTrip(await createLinkedTrip(TRIP), { network: 'offline' });
  await app.findByText('Needs connection');

  await app.setNetwork('online');

  expect(await app.findByText('Harbour')).toBeOnTheScreen();
});

test('an unreachable server offers Retry instead of calling the link invalid', async () => {
  const app = await openSharedTrip(await createLinkedTrip(TRIP), { network: 'unreachable' });
  await app.findByText('That did not load');

  await app.setNetwork('online');
  await app.pressButton('Retry');

  expect(await app.findByText('Harbour')).toBeOnTheScreen();
});
