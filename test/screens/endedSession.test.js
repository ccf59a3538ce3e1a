// Auth ends the session while a screen that needs it is open.
import { act, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { submitSignIn } from '../support/accounts.js';
import { createAccount } from '../support/clients.js';
import {
  chooseTripAction,
  expectStoredTrip,
  openNewTripForm,
  openSeededTrip,
} from '../support/itinerary.js';
import { launchApp } from '../support/launchApp.js';
import { listSuggestions } from '../support/suggestions.js';
import { FILE_WITH_INVALID_WAYPOINT } from '../support/sync/createGpxFile.js';
import { launchOnTrip } from '../support/sync/tripActions.js';
import { seedTrip } from '../support/trips.js';

/** Ends the session while the app is open, as the SDK does when it cannot renew the token. */
function endAuthSession(app) {
  return act(() => signOut(app.adapters.backend.auth));
}

async function signInAgain(app, account) {
  await endAuthSession(app);
  await app.pressButton('Sign in');
  await submitSignIn(app, account);
}

test('an open trip offers sign-in and then shows again', async () => {
  const account = await createAccount();
  await seedTrip(account, { stops: [{ name: 'Harbour' }] });
  const app = await launchOnTrip(account);

  await signInAgain(app, account);

  expect(await app.findByText('Harbour')).toBeTruthy();
});

test('a trip is loading, not offline, while the next session fetches it', async () => {
  const account = await createAccount();
  await seedTrip(account);
  const app = await launchOnTrip(account);
  await endAuthSession(app);
  const { backend } = app.adapters;
  const callFunction = jest.spyOn(backend, 'callFunction').mockReturnValue(new Promise(() => {}));

  await act(() => signInWithEmailAndPassword(backend.auth, account.email, account.password));

  await waitFor(() => expect(callFunction.mock.calls.flat()).toContain('syncTrip'));
  expect(await app.findByRole('progressbar')).toBeTruthy();
});

test.each(['Share', 'Synced'])('the screen behind %s reports the sign-out', async (buttonName) => {
  const account = await createAccount();
  await seedTrip(account);
  const app = await launchOnTrip(account);
  await app.pressButton(buttonName);

  await endAuthSession(app);

  expect(await app.findByText(/You have been signed out/)).toBeTruthy();
});

test('the stop form saves its note after sign-in', async () => {
  const { app, account, tripId } = await openSeededTrip({ stops: [{}] });
  await app.pressText('Stop 1');
  await app.pressButton('Edit');
  await app.typeText('Note', 'Gate code 12');

  await signInAgain(app, account);
  await app.findByRole('button', { name: 'Save', busy: false });
  await app.pressButton('Save');

  await expectStoredTrip(tripId, { stops: [{ note: 'Gate code 12' }] });
});

test('the trip form creates its trip after sign-in', async () => {
  const { app, account } = await openNewTripForm();
  await app.typeText('Title', 'Coast road');

  await signInAgain(app, account);
  await app.pressButton('Create trip');

  await app.findByText('No stops yet');
  expect(app.getAllByText('Coast road')).not.toHaveLength(0);
});

test("the trip form saves an existing trip's title after sign-in", async () => {
  const { app, account, tripId } = await openSeededTrip({});
  await chooseTripAction(app, 'Edit trip');
  await app.typeText('Title', 'Coast road');

  await signInAgain(app, account);
  await app.findByRole('button', { name: 'Save', busy: false });
  await app.pressButton('Save');

  await expectStoredTrip(tripId, { title: 'Coast road' });
});

test('the import form still names its destination', async () => {
  const { app } = await openSeededTrip({}, { pickedFile: FILE_WITH_INVALID_WAYPOINT });
  await chooseTripAction(app, 'Import GPX');
  await app.pressButton('Choose a file');

  await endAuthSession(app);

  await app.findByText('You have been signed out');
  expect(app.getByRole('button', { name: 'Import into' })).toHaveTextContent(/Lake weekend/);
});

test('the suggestion form sends its input after sign-in', async () => {
  const account = await createAccount();
  const app = await launchApp({
    account,
    position: { lat: -49.5, lon: 70.5 },
    permission: 'granted',
  });
  await app.openTab('Profile');
  await app.pressButton('Suggest a place');
  await app.pressByRole('radio', 'Toilet');
  await app.typeText('Name', 'Jetty WC');

  await signInAgain(app, account);
  await app.pressButton('Send suggestion');

  await app.findByText('Pending');
  expect(await listSuggestions(account.uid)).toMatchObject([{ payload: { name: 'Jetty WC' } }]);
});
