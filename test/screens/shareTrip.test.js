import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { getAdminAuth } from '../../functions/accounts/adminAuth.js';
import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';
import {
  createLinkedTrip,
  readMail,
  readMembers,
  seedInvitation,
  seedJoinRequest,
  seedMember,
} from '../support/sharing.js';
import { openTrip } from '../support/sharingActions.js';
import { readStoredTrip } from '../support/trips.js';

async function openShareScreen(owner) {
  const app = await openTrip(owner);
  await app.pressButton('Share');
  return app;
}

async function submitInvitation(app, email) {
  await app.pressButton('Invite by email');
  await app.typeText('Email', email);
  await app.pressButton('Send invitation');
}

test('the link goes to the share sheet with the title', async () => {
  const { owner, url } = await createLinkedTrip();
  const app = await openShareScreen(owner);

  await app.pressButton('Share link');

  expect(app.getDeviceState().sharedTexts).toEqual([`Lake weekend\n${url}`]);
});

test('the switch shows costs to link readers', async () => {
  const { owner, token } = await createLinkedTrip({ stops: [{ estCost: 12 }] });
  const app = await openShareScreen(owner);

  await app.pressByRole('switch', 'Include costs');

  await app.findByRole('switch', { name: 'Include costs', checked: true });
  expect((await owner.callFunction('getSharedTrip', { token })).trip.stops[0].estCost).toBe(12);
});

test('a trip made offline needs a connection, then syncs before it is shared', async () => {
  const owner = await createAccount();
  const app = await launchApp({ account: owner });
  await app.openTab(/Trips/);
  await app.findByText('Plan your first trip');
  await app.setNetwork('offline');
  await app.pressButton('New trip');
  await app.typeText('Title', 'Made offline');
  await app.pressButton('Create trip');
  await app.pressButton('Share');
  expect(await app.findByText('Needs connection')).toBeOnTheScreen();

  await app.setNetwork('online');
  await app.pressButton('Create link');
  await app.pressButton('Copy link');

  const response = await fetch(app.getDeviceState().copiedTexts[0]);
  expect(await response.text()).toContain('Made offline');
});

test('inviting needs a connection', async () => {
  const app = await openShareScreen((await createLinkedTrip()).owner);
  await app.pressButton('Invite by email');

  await app.setNetwork('offline');

  expect(await app.findByText('Needs connection')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
});

test('an incomplete address is explained beside its field', async () => {
  const app = await openShareScreen((await createLinkedTrip()).owner);

  await submitInvitation(app, 'friend@');

  expect(await app.findByText('Enter a valid email address.')).toBeOnTheScreen();
});

test('a refused invitation keeps the address and says why', async () => {
  const { owner } = await createLinkedTrip();
  const app = await openShareScreen(owner);

  await submitInvitation(app, owner.email);

  expect(await app.findByText('That is your own address.')).toBeOnTheScreen();
  expect(app.getByDisplayValue(owner.email)).toBeOnTheScreen();
});

test('a mail that failed is marked and can be resent', async () => {
  const email = `bounce-${randomUUID()}@example.com`;
  const app = await openShareScreen((await createLinkedTrip()).owner);
  await submitInvitation(app, email);

  await app.pressText('Email not sent');
  await app.pressButton('Resend invitation');

  expect(await app.findByText(`Invitation sent to ${email}`)).toBeOnTheScreen();
  expect(await readMail(email)).toHaveLength(1);
});

test('the owner finds a join request in Trips and approves it with a role', async () => {
  const { owner, tripId } = await createLinkedTrip();
  const visitor = await createAccount({ displayName: 'Visitor' });
  await seedJoinRequest(tripId, visitor, owner.uid);
  const app = await launchApp({ account: owner });
  await app.openTab(/Trips/);

  await app.pressText('Visitor asks to join');
  await app.pressButton('Approve');
  await app.pressButton('Make editor');

  expect(await app.findByText('Editor')).toBeOnTheScreen();
  expect((await readStoredTrip(tripId)).memberRoles[visitor.uid]).toBe('editor');
});

test('the owner sees a member and removes them', async () => {
  const { owner, tripId } = await createLinkedTrip();
  await seedMember(tripId, await createAccount({ displayName: 'Member' }), 'viewer');
  const app = await openShareScreen(owner);

  await app.pressText('Member');
  await app.pressButton('Remove');
  await app.answerDialog('Remove');

  await waitFor(() => expect(app.queryByText('Member')).not.toBeOnTheScreen());
  expect(await readMembers(tripId)).toEqual([]);
});

test('an editor sees the people but no link, and can leave', async () => {
  const { tripId } = await createLinkedTrip();
  const editor = await createAccount();
  await seedMember(tripId, editor, 'editor');
  const app = await openTrip(editor);
  await app.pressButton('People');
  expect(await app.findByText('Trip Owner')).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: /link|Invite/ })).not.toBeOnTheScreen();

  await app.pressButton('Leave trip');
  await app.answerDialog('Leave trip');

  expect(await app.findByText('Plan your first trip')).toBeOnTheScreen();
});

test('a declined invitation leaves the Trips tab', async () => {
  const { tripId } = await createLinkedTrip();
  const invitee = await createAccount();
  await seedInvitation(tripId, invitee.email);
  const app = await launchApp({ account: invitee, initialUrl: 'wayside://trips' });
  await app.findByText('Trip Owner invited you as a viewer');

  await app.pressButton('Decline');

  await waitFor(() => expect(app.queryByText('Lake weekend')).not.toBeOnTheScreen());
});

test('an invitation appears once the address is confirmed', async () => {
  const { tripId } = await createLinkedTrip();
  const invitee = await createAccount({ isEmailVerified: false });
  await seedInvitation(tripId, invitee.email);
  const app = await launchApp({ account: invitee, initialUrl: 'wayside://trips' });
  await app.findByText('Confirm your email address');
  expect(app.queryByText('Lake weekend')).not.toBeOnTheScreen();

  await getAdminAuth().updateUser(invitee.uid, { emailVerified: true });
  await app.pressButton('I have confirmed');

  expect(await app.findByText('Lake weekend')).toBeOnTheScreen();
});
