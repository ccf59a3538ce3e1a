import { waitFor } from '@testing-library/react-native';
import { findAuthUser, getAdminAuth } from '../../functions/accounts/adminAuth.js';
import { deleteAccountData } from '../../functions/accounts/deleteAccount.js';
import { grantModeratorRole } from '../../functions/accounts/grantModerator.js';
import { listStorageKeys, readProfile, seedFavourites, submitSignIn } from '../support/accounts.js';
import { seedPlaces } from '../support/catalogue.js';
import { createAccount } from '../support/clients.js';
import { createPlace } from '../support/createPlace.js';
import { launchApp } from '../support/launchApp.js';
import { expectPins } from '../support/mapQueries.js';
import { editStopNote, launchOnTrip } from '../support/sync/tripActions.js';
import { readStoredTrip, seedTrip } from '../support/trips.js';

const GUEST_TITLE = 'Take your places with you';

/** Launches the app on an account whose favourite has reached the device, and opens Profile. */
async function launchWithFavourite() {
  const account = await createAccount({ displayName: 'First Traveler' });
  await seedFavourites(account, [createPlace({ name: 'Harbour toilets' })]);
  const app = await launchApp({ account });
  await app.openTab('Favourites');
  await app.findByText('Harbour toilets');
  await app.openTab('Profile');
  return { account, app };
}

async function changeUnitsOffline(app) {
  await app.setNetwork('offline');
  await app.pressByRole('radio', 'Miles');
  await app.findByText('Changes waiting to sync');
}

test.each(['offline', 'stalled'])(
  'the session and favourites are there after a restart with the network %s',
  async (network) => {
    const { app } = await launchWithFavourite();

    const restartedApp = await app.restartApp({ network });

    await restartedApp.openTab('Favourites');
    expect(await restartedApp.findByText('Harbour toilets')).toBeTruthy();
    await restartedApp.openTab('Profile');
    expect(restartedApp.getByText('First Traveler')).toBeTruthy();
  },
);

test('a granted role shows without signing out', async () => {
  const { account, app } = await launchWithFavourite();
  expect(app.queryByText('Review queue')).not.toBeOnTheScreen();

  await grantModeratorRole(account.email);

  expect(await app.findByText('Review queue')).toBeTruthy();
});

describe('signing out', () => {
  test('leaves nothing of the account in storage', async () => {
    const { account, app } = await launchWithFavourite();
    await seedTrip(account, { title: 'Lake weekend' });
    await app.openTab('Trips');
    await app.findByText('Lake weekend');
    await app.openTab('Profile');
    const { storage } = app.adapters;

    await app.pressButton('Sign out');

    await app.findByText(GUEST_TITLE);
    const storedText = JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
    expect(storedText).not.toContain(account.uid);
    expect(storedText).not.toContain(account.email);
  });

  test('shows the next account nothing of the previous one', async () => {
    const { app } = await launchWithFavourite();
    await changeUnitsOffline(app);
    await app.pressButton('Sign out');
    await app.answerDialog('Sign out');
    await app.setNetwork('online');

    await app.pressButton('Sign in');
    await submitSignIn(app, await createAccount({ displayName: 'Second Traveler' }));

    await app.findByText('Second Traveler');
    expect(app.getByRole('radio', { name: 'Kilometres' })).toBeChecked();
    await app.openTab('Favourites');
    expect(await app.findByText('Save places from the map')).toBeTruthy();
  });

  test('with a queued trip edit warns first, and cancelling keeps the edit', async () => {
    const account = await createAccount();
    const { tripId } = await seedTrip(account, { stops: [{ name: 'Harbour' }] });
    const app = await launchOnTrip(account);
    await app.setNetwork('offline');
    await editStopNote(app, 'Harbour', 'Gate code 12');
    await app.findByRole('button', { name: '1 pending' });
    await app.pressButton('Back');
    await app.openTab('Profile');

    await app.pressButton('Sign out');
    const dialog = await app.answerDialog('Cancel');

    expect(dialog.message).toMatch(/^1 change has not synced/);
    await app.setNetwork('online');
    await waitFor(async () =>
      expect((await readStoredTrip(tripId)).stops[0].note).toBe('Gate code 12'),
    );
  });
});

describe('a session that Auth ends', () => {
  async function restartWithDisabledAccount(app, { uid }) {
    await getAdminAuth().updateUser(uid, { disabled: true });
    const restartedApp = await app.restartApp({ network: 'online' });
    await restartedApp.openTab('Profile');
    await restartedApp.findByText(/You have been signed out/);
    return restartedApp;
  }

  test('removes the data of the account', async () => {
    const { account, app } = await launchWithFavourite();

    const restartedApp = await restartWithDisabledAccount(app, account);

    expect(await listStorageKeys(restartedApp, account)).toEqual([]);
  });

  test('keeps unsynced changes for the next sign-in', async () => {
    const { account, app } = await launchWithFavourite();
    await changeUnitsOffline(app);
    const restartedApp = await restartWithDisabledAccount(app, account);
    await getAdminAuth().updateUser(account.uid, { disabled: false });

    await restartedApp.pressButton('Sign in');
    await submitSignIn(restartedApp, account);

    await waitFor(async () => expect((await readProfile(account)).units).toBe('mi'));
  });
});

describe('deleting the account', () => {
  async function submitDeletion(app, password) {
    await app.pressButton('Delete account');
    await app.typeText('Password', password);
    await app.pressButton('Delete my account');
  }

  test('with a wrong password deletes nothing', async () => {
    const { account, app } = await launchWithFavourite();

    await submitDeletion(app, 'not the password');

    expect(await app.findByText('That password is not correct.')).toBeTruthy();
    expect(await readProfile(account)).toBeDefined();
  });

  test('removes it from the server and the device', async () => {
    const { account, app } = await launchWithFavourite();

    await submitDeletion(app, account.password);

    await app.findByText('This account has been deleted.');
    expect(await app.findByText(GUEST_TITLE)).toBeTruthy();
    expect(await findAuthUser({ uid: account.uid })).toBeNull();
    expect(await listStorageKeys(app, account)).toEqual([]);
  });

  test('elsewhere clears this device too', async () => {
    const { account, app } = await launchWithFavourite();

    await deleteAccountData(account.uid);

    await app.findByText(GUEST_TITLE);
    expect(await listStorageKeys(app, account)).toEqual([]);
  });

  test('elsewhere clears the viewed areas of this device', async () => {
    const account = await createAccount();
    const [place] = await seedPlaces([
      createPlace({ lat: -48.5, lon: 69.5, name: 'Base toilets' }),
    ]);
    const app = await launchApp({ account, position: place, permission: 'granted' });
    await expectPins(app, ['Base toilets']);
    await app.openTab('Profile');
    await app.findByRole('button', { name: 'Clear' });

    await deleteAccountData(account.uid);

    await app.findByText(GUEST_TITLE);
    const { storage } = app.adapters;
    await waitFor(async () => {
      const storedText = JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
      expect(storedText).not.toMatch(/Base toilets|-48\.5/);
    });
  });

  test('is completed by a sign-in after it was interrupted', async () => {
    const account = await createAccount();
    jest.spyOn(getAdminAuth(), 'deleteUser').mockRejectedValueOnce(new Error('interrupted'));
    await expect(deleteAccountData(account.uid)).rejects.toThrow('interrupted');
    const app = await launchApp();
    await app.openTab('Profile');
    await app.pressButton('Sign in');

    await submitSignIn(app, account);

    await app.findByText('This account has been deleted.');
    expect(await findAuthUser({ uid: account.uid })).toBeNull();
  });
});
