import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';
import { openTrip } from '../support/sharingActions.js';
import { seedTrip } from '../support/trips.js';

test('check 8: an invited viewer sees every field read-only', async () => {
  const [owner, friend] = await Promise.all([createAccount(), createAccount()]);
  await seedTrip(owner, { notes: 'Bring towels', stops: [{ name: 'Harbour', note: 'Ferry' }] });
  const ownerApp = await openTrip(owner);
  await ownerApp.pressButton('Share');
  await ownerApp.pressButton('Invite by email');
  await ownerApp.typeText('Email', friend.email);
  await ownerApp.pressByRole('radio', /Viewer/);
  await ownerApp.pressButton('Send invitation');
  await ownerApp.findByText(`Invitation sent to ${friend.email}`);

  const app = await launchApp({ account: friend });
  await app.openTab(/Trips/);
  await app.pressButton('Accept');
  await app.pressButton(/Lake weekend/);

  expect(await app.findByText('Harbour')).toBeOnTheScreen();
  expect(app.getByText('Viewer')).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: /^(Add stop|Share)$/ })).not.toBeOnTheScreen();

  await app.pressText('Harbour');
  await app.findByRole('button', { name: 'Navigate' });
  expect(app.queryByRole('button', { name: /^(Edit|Delete stop)/ })).not.toBeOnTheScreen();

  await app.pressButton('Back');
  await app.pressButton('More actions');
  expect(app.queryByRole('button', { name: /^(Edit|Delete) trip$/ })).not.toBeOnTheScreen();
  await app.pressButton('Trip details');
  expect(await app.findByLabelText('Title')).toHaveProp('readOnly', true);
  expect(app.getByLabelText('Notes')).toHaveProp('readOnly', true);
  expect(app.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('check 9: a revoked link shows "Link no longer valid"', async () => {
  const owner = await createAccount();
  await seedTrip(owner, { stops: [{ name: 'Harbour' }] });
  const ownerApp = await openTrip(owner);
  await ownerApp.pressButton('Share');
  await ownerApp.pressButton('Create link');
  await ownerApp.pressButton('Copy link');
  const [url] = ownerApp.getDeviceState().copiedTexts;
  expect(await (await fetch(url)).text()).toContain('Harbour');

  await ownerApp.pressButton('Revoke link');
  await ownerApp.answerDialog('Revoke link');
  await ownerApp.findByText('Create link');
  const guestApp = await launchApp({ publicBaseUrl: process.env.PUBLIC_BASE_URL, initialUrl: url });

  expect(await guestApp.findByText('Link no longer valid')).toBeOnTheScreen();
  expect(await (await fetch(url)).text()).toContain('Link no longer valid');
});
