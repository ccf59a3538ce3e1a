import { waitFor } from '@testing-library/react-native';
import { createAccount } from './clients.js';
import { launchApp } from './launchApp.js';
import { readStoredTrip, seedTrip, setTripRole } from './trips.js';

/** The simulated clock of the trip tests: 1 May 2027. */
export const TRIP_TEST_TIME_MS = Date.UTC(2027, 4, 1, 12);
export const [FRIDAY, SATURDAY] = ['2027-05-14', '2027-05-15'];

/** Launches the app for a new account without trips, and opens the trip form. */
export async function openNewTripForm(deviceState) {
  const account = await createAccount();
  const app = await launchApp({ account, timeMs: TRIP_TEST_TIME_MS, ...deviceState });
  await app.openTab('Trips');
  await app.pressButton('New trip');
  return { app, account };
}

/** Seeds `trip` (see `seedTrip`) and opens it on the phone of an account that has `role`. */
export async function openSeededTrip(trip, { role = 'owner', ...deviceState } = {}) {
  const owner = await createAccount();
  const { tripId, stopIds } = await seedTrip(owner, { title: 'Lake weekend', ...trip });
  const account = role === 'owner' ? owner : await createAccount();
  if (account !== owner) await setTripRole(tripId, account, role);
  const app = await launchApp({ account, timeMs: TRIP_TEST_TIME_MS, ...deviceState });
  await app.openTab('Trips');
  await app.pressText(trip.title ?? 'Lake weekend');
  await app.findByRole('button', { name: 'More actions' });
  return { app, owner, account, tripId, stopIds };
}

export async function chooseTripAction(app, label) {
  await app.pressButton('More actions');
  await app.pressButton(label);
}

/** Presses the calendar's button for `day`, such as '14 May 2027'. */
export function pressDay(app, day) {
  return app.pressButton(new RegExp(`^\\w+,? ${day}$`));
}

export async function addStop(app, { name, coordinates = '47.6, 9.9', cost = '' }) {
  await app.pressButton('Add stop');
  await app.typeText('Coordinates', coordinates);
  await app.typeText('Name', name);
  await app.typeText('Estimated cost', cost);
  await app.pressButton('Save');
  await app.findByRole('button', { name: new RegExp(`^\\d+, ${name},`) });
}

/** Waits until the server's trip, with its ordered `stops`, matches `expectedFields`. */
export function expectStoredTrip(tripId, expectedFields) {
  return waitFor(async () => expect(await readStoredTrip(tripId)).toMatchObject(expectedFields));
}
