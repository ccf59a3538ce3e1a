import { waitFor } from '@testing-library/react-native';
import { createAccount } from '../support/clients.js';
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
