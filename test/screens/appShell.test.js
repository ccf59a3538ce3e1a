import { waitFor } from '@testing-library/react-native';
import { createAccount } from '../support/clients.js';
import { createMemoryStorage } from '../support/createMemoryStorage.js';
import { launchApp } from '../support/launchApp.js';

const ARABIC_LOCALE = { languageTag: 'ar-EG', languageCode: 'ar', regionCode: 'EG' };

test.each(['Map', 'Favourites', 'Trips', 'Profile'])('the app has a %s tab', async (name) => {
  const app = await launchApp();

  expect(app.getByRole('button', { name })).toBeTruthy();
});

test('the app starts in the language of the device', async () => {
  const app = await launchApp({ locale: { languageTag: 'de-AT', regionCode: 'AT' } });

  expect(app.getByRole('button', { name: 'Karte' })).toBeTruthy();
});

test('a right-to-left language reloads the app in that direction', async () => {
  const app = await launchApp({ locale: ARABIC_LOCALE });

  await waitFor(() => expect(app.getDeviceState().requestedDirections).toEqual(['rtl']));
});

test('the session survives a restart without a connection', async () => {
  const account = await createAccount();
  const app = await launchApp({ account });

  const restartedApp = await app.restartApp({ network: 'offline' });

  await waitFor(() =>
    expect(restartedApp.adapters.backend.auth.currentUser?.uid).toBe(account.uid),
  );
});

test.each([
  ['Trips', 'Plan your first trip'],
  ['Favourites', 'Save places from the map'],
])('%s loads on Retry after storage could not be read', async (tabName, emptyTitle) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const storage = createMemoryStorage();
  const getAllKeys = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
  const app = await launchApp({ account: await createAccount(), storage });
  await app.openTab(tabName);
  await app.findByText('That did not load');

  getAllKeys.mockRestore();
  await app.pressButton('Retry');

  expect(await app.findByText(emptyTitle)).toBeTruthy();
});

test('signing out keeps a queue that could not be read', async () => {
  const account = await createAccount();
  const storage = createMemoryStorage();
  const queueKey = `user:${account.uid}:queue:1`;
  await storage.setItem(queueKey, 'unsynced edit');
  jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
  const app = await launchApp({ account, storage });
  await app.openTab('Profile');

  await app.pressButton('Sign out');

  await app.findByRole('button', { name: 'Sign in' });
  expect(await storage.getItem(queueKey)).toBe('unsynced edit');
});
