import { act, waitFor } from '@testing-library/react-native';
import { readProfile, submitSignIn } from '../support/accounts.js';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';

const US_LOCALE = { languageTag: 'en-US', regionCode: 'US', measurementSystem: 'us' };

async function openProfile(options) {
  const app = await launchApp(options);
  await app.openTab('Profile');
  return app;
}

test('distances default to the units of the device', async () => {
  const app = await openProfile({ locale: US_LOCALE });

  expect(app.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

test("a guest's settings survive a restart", async () => {
  const app = await openProfile();
  await app.pressByRole('radio', 'Dark');
  await app.findByRole('radio', { name: 'Dark', checked: true });

  const restartedApp = await app.restartApp();

  await restartedApp.openTab('Profile');
  expect(restartedApp.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a setting changed offline follows the account to a second device', async () => {
  const account = await createAccount();
  const app = await openProfile({ account, network: 'offline' });
  await app.pressByRole('radio', 'Miles');
  await app.findByRole('radio', { name: 'Miles', checked: true });
  const secondDevice = await openProfile({ account });

  await app.setNetwork('online');

  expect(await secondDevice.findByRole('radio', { name: 'Miles', checked: true })).toBeTruthy();
});

test('a changed name is shown and stored', async () => {
  const account = await createAccount();
  const app = await openProfile({ account });

  await app.pressButton('Change name');
  await app.typeText('Name', '  Renamed Traveler ');
  await app.pressButton('Save');

  expect(await app.findByText('Renamed Traveler')).toBeTruthy();
  await waitFor(async () =>
    expect((await readProfile(account)).displayName).toBe('Renamed Traveler'),
  );
});

test('Clear empties the place cache after a confirmation', async () => {
  const position = { lat: -43.53, lon: 172.63 };
  await seedPlaces([createPlace({ name: 'Square toilets', ...position })]);
  const app = await launchApp({ permission: 'granted', position });
  await app.findAllByText('Square toilets');
  await app.openTab('Profile');
  await app.findByText('1 place · 0.1 MB');

  await app.pressButton('Clear');
  await app.answerDialog('Clear');

  expect(await app.findByText('Areas you view are kept for 7 days.')).toBeTruthy();
});

test('the diagnostics switch stops error reports', async () => {
  const app = await openProfile();
  const callFunction = jest.spyOn(app.adapters.backend, 'callFunction');
  const listReports = () => callFunction.mock.calls.filter(([name]) => name === 'reportError');
  await act(async () => app.adapters.errors.report(new TypeError('first')));

  await app.pressByRole('switch', 'Send error reports');
  await app.findByRole('switch', { checked: false });
  await act(async () => app.adapters.errors.report(new RangeError('second')));

  expect(listReports()).toMatchObject([['reportError', { name: 'TypeError' }]]);
});

test('About links to the OpenStreetMap copyright page', async () => {
  const app = await openProfile();
  await app.pressButton('About Wayside');

  await app.pressByRole('link', /OpenStreetMap contributors/);

  expect(app.getDeviceState().openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});

test('an action that a guest abandoned at sign-in does not run at a later sign-in', async () => {
  const app = await openProfile();
  await app.pressButton('Suggest a place');
  await app.pressButton('Back');

  await app.pressButton('Sign in');
  await submitSignIn(app, await createAccount());

  expect(await app.findByRole('button', { name: 'Sign out' })).toBeTruthy();
});
