import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { readFavouritePlaceIds, seedFavourites } from '../support/accounts.js';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';

const POSITION = { lat: -41.3, lon: 174.78 };
const EIGHT_DAYS_MS = 8 * 24 * 3_600_000;
const EMPTY_TITLE = 'Save places from the map';

function createNamedPlace(name, fields) {
  return createPlace({ name, ...POSITION, ...fields });
}

async function openFavourites(options) {
  const app = await launchApp(options);
  await app.openTab('Favourites');
  return app;
}

async function launchWithFavourites(places, { createdAt, ...options } = {}) {
  const account = await createAccount();
  await seedFavourites(account, places, { createdAt });
  return { account, app: await openFavourites({ account, ...options }) };
}

async function swipeRow(app, name) {
  await app.findByText(name);
  await act(async () => app.UNSAFE_getByType(Swipeable).props.onSwipeableOpen('left'));
}

async function expectStoredPlaces(account, places) {
  const placeIds = places.map(({ id }) => id);
  await waitFor(async () => expect(await readFavouritePlaceIds(account)).toEqual(placeIds));
}

test('a new account has the empty state', async () => {
  const { app } = await launchWithFavourites([]);

  expect(await app.findByText(EMPTY_TITLE)).toBeTruthy();
});

test('a list that never loaded is not shown as empty offline', async () => {
  const { app } = await launchWithFavourites([createNamedPlace('Quay')], { network: 'offline' });

  await app.findByText('That did not load');
  await app.setNetwork('online');

  expect(await app.findByText('Quay')).toBeTruthy();
});

test('rows show distance and open state, nearest first', async () => {
  const places = await seedPlaces([
    createNamedPlace('Far', { lat: POSITION.lat + 0.018 }),
    createNamedPlace('Near', { lat: POSITION.lat + 0.0027, openingHours: '24/7' }),
  ]);

  const { app } = await launchWithFavourites(places, { permission: 'granted', position: POSITION });

  await app.findByText('300 m');
  const [nearRow, farRow] = app.getAllByRole('button', { name: /^(Near|Far),/ });
  expect(nearRow).toHaveTextContent(/Near.*Open 24 hours.*300 m/);
  expect(farRow).toHaveTextContent(/Far.*2 km/);
});

test('a swipe removes a favourite, and Undo restores it', async () => {
  const place = createNamedPlace('Quay');
  const { account, app } = await launchWithFavourites([place]);

  await swipeRow(app, 'Quay');
  await app.findByText(EMPTY_TITLE);
  await app.pressButton('Undo');

  expect(await app.findByText('Quay')).toBeTruthy();
  await expectStoredPlaces(account, [place]);
});

test('an accessibility action removes a favourite', async () => {
  const { account, app } = await launchWithFavourites([createNamedPlace('Quay')]);
  const row = await app.findByRole('button', { name: /^Quay/ });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });

  await expectStoredPlaces(account, []);
});

test('a removal made offline survives a restart and reaches a second device', async () => {
  const { account, app } = await launchWithFavourites([createNamedPlace('Quay')]);
  await app.findByText('Quay');
  await app.setNetwork('offline');
  await swipeRow(app, 'Quay');
  await app.findByText(EMPTY_TITLE);
  const restartedApp = await app.restartApp();
  const secondDevice = await openFavourites({ account });
  await secondDevice.findByText('Quay');

  await restartedApp.setNetwork('online');

  expect(await secondDevice.findByText(EMPTY_TITLE)).toBeTruthy();
});

test('a save does not wait for a stalled server, and syncs afterwards', async () => {
  const place = createNamedPlace('Quay');
  const { account, app } = await launchWithFavourites([place]);
  await app.pressButton(/^Quay/);
  await app.pressButton('Saved');
  await expectStoredPlaces(account, []);
  await app.setNetwork('stalled');

  await app.pressButton('Save');

  await app.findByRole('button', { name: 'Saved' });
  await app.restartApp({ network: 'online' });
  await expectStoredPlaces(account, [place]);
});

test('a snapshot older than a week is refreshed', async () => {
  const [place] = await seedPlaces([createNamedPlace('Current name')]);

  const { app } = await launchWithFavourites([{ ...place, name: 'Old name' }], {
    createdAt: Date.now() - EIGHT_DAYS_MS,
  });

  expect(await app.findByText('Current name')).toBeTruthy();
});

test('pulling to refresh finds that a place has left the catalogue', async () => {
  const { app } = await launchWithFavourites([createNamedPlace('Quay')]);
  await app.findByText('Quay');

  await act(async () => void app.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await app.findByText('No longer on the map')).toBeTruthy();
});
