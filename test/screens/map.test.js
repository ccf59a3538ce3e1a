import { waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { googleMap } from '../../src/adapters/map/googleMap.js';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';
import {
  applyConditions,
  expectPins,
  expectRows,
  getPointNorthOf,
  pressPin,
} from '../support/mapQueries.js';

const TOWN = { lat: 58.41, lon: 15.61 };
const STATION = { lat: 58.41, lon: 17.01 };
const WILDERNESS = { lat: 66.11, lon: 17.11 };
const ALL_PINS = ['Square toilets', 'Harbour Café', 'Old Well'];
const SPARSE_HINT = 'Few places mapped here — suggest one';
const HOUR_MS = 60 * 60 * 1000;

beforeAll(async () => {
  await seedPlaces([
    createPlace({ ...getPointNorthOf(TOWN, 100), name: 'Square toilets', fee: 'no' }),
    createPlace({
      ...getPointNorthOf(TOWN, -330),
      name: 'Harbour Café',
      category: 'cafe',
      categories: ['cafe', 'toilet'],
    }),
    createPlace({ ...getPointNorthOf(TOWN, 400), name: 'Old Well', category: 'water' }),
    createPlace({ ...getPointNorthOf(TOWN, 40_000), name: 'Lake Camping', category: 'campsite' }),
    createPlace({ ...STATION, name: 'Station toilets' }),
    createPlace({ ...STATION, name: 'Station ATM', category: 'atm' }),
    createPlace({ ...getPointNorthOf(STATION, 150), name: 'Station parking', category: 'parking' }),
    createPlace({ lat: -16.8, lon: 179.98, name: 'West toilets' }),
    createPlace({ lat: -16.8, lon: -179.98, name: 'East toilets' }),
  ]);
});

afterEach(() => jest.restoreAllMocks());

async function launchInTown(options) {
  const app = await launchApp({ position: TOWN, permission: 'granted', ...options });
  await expectPins(app, ALL_PINS);
  return app;
}

describe('pins', () => {
  test('further out than zoom 12 a hint replaces the pins', async () => {
    const app = await launchInTown();

    await app.panMap({ ...TOWN, zoom: 11.9 });

    expect(app.getByText('Zoom in to see places')).toBeOnTheScreen();
    await expectPins(app, []);
  });

  test('places on both sides of the antimeridian show', async () => {
    const app = await launchApp();

    await app.panMap({ lat: -16.8, lon: 180, zoom: 12 });

    await expectPins(app, ['West toilets', 'East toilets']);
  });

  test('a cluster zooms in, and lists the places that share one point', async () => {
    const app = await launchApp();
    await app.panMap({ ...STATION, zoom: 13 });

    await pressPin(app, '3 places, including Toilets');
    await pressPin(app, '2 places, including Toilets');
    await app.pressButton(/^Station ATM/);

    expect(app.getByRole('heading', { name: 'Station ATM' })).toBeOnTheScreen();
  });

  test('a pan or a chip does not re-render a marker that stays the same', async () => {
    const { Marker } = googleMap;
    const markerSpy = jest
      .spyOn(googleMap, 'Marker')
      .mockImplementation((props) => <Marker {...props} />);
    const app = await launchInTown();
    markerSpy.mockClear();

    await app.panMap({ ...getPointNorthOf(TOWN, 50), zoom: 15 });
    await app.pressButton('Toilets');

    expect(markerSpy.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual([
      'Toilet in Harbour Café',
    ]);
  });

  test('Android back closes the pin sheet', async () => {
    // These tests use the iOS preset, whose BackHandler ignores the event.
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((eventName, listener) =>
        DeviceEventEmitter.addListener(eventName, listener),
      );
    const app = await launchInTown();
    await pressPin(app, 'Old Well');
    expect(app.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();

    await app.pressAndroidBack();

    expect(app.queryByRole('button', { name: 'Navigate' })).not.toBeOnTheScreen();
  });

  test('a saved place is marked', async () => {
    const app = await launchInTown({ account: await createAccount() });
    await pressPin(app, 'Old Well');

    await app.pressButton('Save');
    await app.pressButton('Close');

    await expectPins(app, ['Square toilets', 'Harbour Café', 'Old Well, favourite']);
  });

  test('the hint in an unmapped area opens the suggestion form', async () => {
    const app = await launchApp({ account: await createAccount() });
    await app.panMap({ ...WILDERNESS, zoom: 14 });

    await app.pressButton(SPARSE_HINT);

    expect(await app.findByRole('heading', { name: 'Suggest a place' })).toBeOnTheScreen();
  });

  test('a long press opens the suggestion form for that point and category', async () => {
    const app = await launchInTown({ account: await createAccount() });
    await app.pressButton('Water');

    await app.longPressMap({ lat: 58.412, lon: 15.613 });

    expect((await app.findByTestId('point-picker-pin')).props.coordinate).toEqual({
      latitude: 58.412,
      longitude: 15.613,
    });
  });
});

describe('filters', () => {
  test('a host shows as its toilet under the Toilets chip', async () => {
    const app = await launchInTown();

    await app.pressButton('Toilets');

    await expectPins(app, ['Square toilets', 'Toilet in Harbour Café']);
  });

  test('the screen counts results and places hidden for unknown data', async () => {
    const app = await launchInTown();
    await app.pressButton('Filters');
    expect(app.getByRole('button', { name: 'Show 3 places' })).toBeOnTheScreen();

    await app.pressByRole('switch', 'Free only');

    expect(app.getByRole('button', { name: 'Show 1 place' })).toBeOnTheScreen();
    expect(app.getByText(/^2 places in view are hidden/)).toBeOnTheScreen();
  });

  test('no match is not reported as an unmapped area, and can be reset', async () => {
    const app = await launchInTown();
    await applyConditions(app, ['Dump station']);
    expect(app.getByText(/^No matches in view/)).toBeOnTheScreen();
    expect(app.queryByText(SPARSE_HINT)).not.toBeOnTheScreen();

    await app.pressButton('Reset filters');

    await expectPins(app, ALL_PINS);
  });

  test('the filters and their count survive a restart', async () => {
    const app = await launchInTown();
    await app.pressButton('Toilets');
    await applyConditions(app, ['Free only']);

    const restartedApp = await app.restartApp();

    await expectPins(restartedApp, ['Square toilets']);
    expect(restartedApp.getByRole('button', { name: 'Filters, 2 on' })).toBeOnTheScreen();
  });
});

describe('nearest list', () => {
  test('it reorders as the traveler moves', async () => {
    const app = await launchInTown();
    await expectRows(app, ['Square toilets', 'Harbour Café', 'Old Well']);

    await app.setDeviceState({ position: getPointNorthOf(TOWN, 500) });

    await expectRows(app, ['Old Well', 'Square toilets', 'Harbour Café']);
  });

  test('it is the same after a distant row was opened and closed', async () => {
    const app = await launchInTown();
    await app.pressButton('Campsites');
    await app.pressButton(/^Lake Camping/);

    await app.pressButton('Close');

    await expectPins(app, ['Lake Camping']);
    expect(app.queryByText('From the centre of the map')).not.toBeOnTheScreen();
  });

  test('when no match is in view, the hint opens the nearest one', async () => {
    const app = await launchInTown();
    await app.pressButton('Campsites');

    await app.pressButton('None in view — show the nearest');

    expect(app.getByRole('heading', { name: 'Lake Camping' })).toBeOnTheScreen();
  });

  test('with a category it finds a place far beyond the screen, at any zoom', async () => {
    const app = await launchInTown();
    await app.panMap({ ...TOWN, zoom: 8 });

    await app.pressButton('Campsites');

    await expectRows(app, ['Lake Camping']);
    expect(app.getByText('40 km')).toBeOnTheScreen();
    expect(app.getByText('These are the nearest within 100 km.')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('when it is blocked, the banner opens the system settings', async () => {
    const app = await launchApp({ permission: 'blocked' });

    await app.pressButton('Settings');

    expect(app.getDeviceState().openedUrls).toEqual(['app-settings:']);
  });

  test('when services are switched on again, Retry shows the traveler', async () => {
    const app = await launchApp({
      position: TOWN,
      permission: 'granted',
      hasLocationServices: false,
    });
    await app.findByText(/^Location is switched off/);
    await app.setDeviceState({ hasLocationServices: true });

    await app.pressButton('Retry');

    await expectPins(app, ALL_PINS);
    expect(app.getByTestId('location-dot')).toBeOnTheScreen();
  });

  test('when it is denied, the map opens on the last search', async () => {
    const app = await launchApp({ permission: 'denied' });
    await app.pressButton('Search a town or place');
    await app.typeText(/^Search/, '58.41, 15.61');
    await app.pressButton(/^58\.41/);
    await app.panMap({ ...WILDERNESS, zoom: 14 });

    const restartedApp = await app.restartApp();

    await expectRows(restartedApp, ['Square toilets', 'Harbour Café', 'Old Well']);
  });
});

describe('offline', () => {
  test.each(['offline', 'unreachable', 'stalled'])(
    'when the network is %s, the map reopens on cached places',
    async (network) => {
      const app = await launchInTown();

      const restartedApp = await app.restartApp({ network, timeMs: Date.now() + 2 * HOUR_MS });

      await expectPins(restartedApp, ALL_PINS);
      expect(await restartedApp.findByText('Offline')).toBeOnTheScreen();
      await pressPin(restartedApp, 'Old Well');
      expect(restartedApp.getByRole('heading', { name: 'Old Well' })).toBeOnTheScreen();
    },
  );

  test('an unreachable server is not an unmapped area, and places load when it is back', async () => {
    const app = await launchApp({ position: TOWN, permission: 'granted', network: 'unreachable' });
    await app.findByText('Offline');
    expect(app.queryByText(SPARSE_HINT)).not.toBeOnTheScreen();

    await app.setNetwork('online');

    await expectPins(app, ALL_PINS);
    await waitFor(() => expect(app.queryByText('Offline')).not.toBeOnTheScreen());
  });
});
