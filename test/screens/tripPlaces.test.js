import { act, fireEvent } from '@testing-library/react-native';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount } from '../support/clients.js';
import { addStop, expectStoredTrip, openSeededTrip } from '../support/itinerary.js';
import { launchApp } from '../support/launchApp.js';
import { seedTrip } from '../support/trips.js';

const HARBOUR = { name: 'Harbour', lat: -42.45, lon: 171.2 };
const PASS = { name: 'Pass', lat: -42.9, lon: 171.55 };
const TOILET = createPlace({ name: 'Wharf toilets', lat: HARBOUR.lat + 0.0008, lon: HARBOUR.lon });
const TAP = createPlace({ category: 'water', lat: HARBOUR.lat - 0.0036, lon: HARBOUR.lon });

beforeAll(() => seedPlaces([TOILET, TAP]));

async function openAddToTrip(account) {
  const app = await launchApp({ account, permission: 'granted', position: HARBOUR });
  await app.pressButton(/^Wharf toilets,/);
  await app.pressButton('Add to trip');
  return app;
}

test('a stop shows how far the nearest toilet and water are', async () => {
  const { app } = await openSeededTrip({ stops: [HARBOUR, PASS] });

  expect(
    await app.findByLabelText('1, Harbour, Nearest toilet, 90 m, Nearest water, 400 m'),
  ).toBeTruthy();
  expect(await app.findByLabelText(/^2, Pass, Nearest toilet, Over 2 km/)).toBeTruthy();
});

test('Nearby opens the filterable map around the stop', async () => {
  const { app } = await openSeededTrip({ stops: [HARBOUR] });
  await app.pressText('Harbour');

  await app.pressButton('Nearby');

  expect(await app.findByRole('button', { name: /^Wharf toilets,/ })).toBeTruthy();
  expect(app.getByRole('button', { name: /^Filters/ })).toBeTruthy();
});

test('places saved for offline are there after a restart without signal, with their expiry', async () => {
  const distantStops = Array.from({ length: 12 }, () => PASS);
  const { app } = await openSeededTrip({ stops: [...distantStops, HARBOUR] });
  await app.pressButton('Save for offline');
  await app.findByText('Nearby places saved until 8 May');

  const offlineApp = await app.restartApp({ network: 'offline' });
  await offlineApp.openTab('Trips');
  await offlineApp.pressText('Lake weekend');

  expect(await offlineApp.findByText('Nearby places saved until 8 May')).toBeTruthy();
  await offlineApp.pressButton('Open the route map');
  const marker = await offlineApp.findByLabelText('Harbour');
  await act(async () => fireEvent.press(marker));
  expect(await offlineApp.findByText('90 m')).toBeTruthy();
});

test('offline, a stop whose area was never loaded says Unknown, and saving needs a connection', async () => {
  const { app } = await openSeededTrip({});
  await app.setNetwork('offline');
  await addStop(app, { name: 'Pass', coordinates: '-42.9, 171.55' });

  await app.pressButton('Save for offline');

  expect(await app.findByText(/^Needs connection/)).toBeTruthy();
  expect(await app.findByLabelText(/^1, Pass, Nearest toilet, Unknown/)).toBeTruthy();
});

test('Add to trip appends the place, and Undo removes it', async () => {
  const account = await createAccount();
  const { tripId } = await seedTrip(account, { title: 'West coast', stops: [PASS] });
  const app = await openAddToTrip(account);

  await app.pressText('West coast');

  await expectStoredTrip(tripId, { stops: [PASS, { name: 'Wharf toilets', placeId: TOILET.id }] });
  await app.pressButton('Undo');
  await expectStoredTrip(tripId, { stops: [PASS] });
});

test('Add to trip can start a trip with the place', async () => {
  const app = await openAddToTrip(await createAccount());

  await app.pressButton('New trip');
  await app.typeText('Title', 'West coast');
  await app.pressButton('Create trip');

  expect(await app.findByRole('button', { name: /^1, Wharf toilets,/ })).toBeTruthy();
});
