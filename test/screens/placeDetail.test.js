import { waitFor } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';

const NAME = 'Quillmarket toilets';
const TUESDAY_NOON_MS = Date.parse('2027-01-12T12:00+01:00');

beforeAll(() =>
  seedPlaces([
    createPlace({
      name: NAME,
      osmId: 'node/1',
      lat: 46.5,
      lon: 7.25,
      openingHours: 'Mo-Fr 08:00-20:00',
      fee: 'yes',
      feeAmount: '0.50 EUR',
      payment: ['coins'],
      wheelchair: 'limited',
    }),
  ]),
);

afterEach(() => jest.restoreAllMocks());

async function openPlaceDetail(options) {
  const app = await launchApp({ timeMs: TUESDAY_NOON_MS, ...options });
  await app.pressButton('Search a town or place');
  await app.typeText('Search a town or place', 'quillmarket');
  await app.pressText(NAME);
  await app.pressButton('All details');
  await app.findByText('Copy coordinates');
  return app;
}

test("the screen shows the place's fields, distance and source", async () => {
  const app = await openPlaceDetail({
    permission: 'granted',
    position: { lat: 46.503, lon: 7.25 },
  });

  const expectedTexts = [
    NAME,
    'Toilet · 330 m away',
    'Open · until 20:00',
    'Mon–Fri',
    '€0.50',
    'Coins',
    'Limited',
    'OpenStreetMap · updated 3 Mar 2026',
    '© OpenStreetMap contributors',
  ];
  expect(expectedTexts.filter((text) => !app.queryByText(text))).toEqual([]);
});

test('the open state is renewed when the app returns to the foreground', async () => {
  const app = await openPlaceDetail();

  await app.setDeviceState({ timeMs: Date.parse('2027-01-12T19:35+01:00') });
  await app.setIsActive(true);

  expect(await app.findByText('Closes in 25 min')).toBeTruthy();
});

test('the open state is renewed when the minute ends', async () => {
  const app = await openPlaceDetail({ timeMs: Date.parse('2027-01-12T19:59:59+01:00') });

  await app.setDeviceState({ timeMs: Date.parse('2027-01-12T20:00+01:00') });

  expect(await app.findByText('Closed · Opens Wed 08:00')).toBeTruthy();
});

test('Navigate offers the installed apps and opens the chosen one', async () => {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, choose) => choose(options.indexOf('Waze')));
  const app = await openPlaceDetail({ urlSchemes: ['https', 'waze'] });

  await app.pressButton('Navigate');

  await waitFor(() =>
    expect(app.getDeviceState().openedUrls).toEqual([
      'https://waze.com/ul?ll=46.5,7.25&navigate=yes',
    ]),
  );
});

test('Navigate copies the coordinates when nothing opens', async () => {
  const app = await openPlaceDetail({ urlSchemes: [] });

  await app.pressButton('Navigate');

  expect(await app.findByText(/coordinates are copied/)).toBeTruthy();
  expect(app.getDeviceState().copiedTexts).toEqual(['46.5, 7.25']);
});

test('an unknown field opens the correction form', async () => {
  const app = await openPlaceDetail({ account: await createAccount() });

  await app.pressText('Unknown · Add');

  expect(await app.findByText('Change only what is wrong or missing.')).toBeTruthy();
});

test('a guest is sent to sign-in before adding to a trip', async () => {
  const app = await openPlaceDetail();

  await app.pressButton('Add to trip');

  expect(await app.findByLabelText('Password')).toBeTruthy();
});
