import { Platform } from 'react-native';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { launchApp } from '../support/launchApp.js';
import {
  applyConditions,
  expectPins,
  expectRows,
  getPointNorthOf,
  pressPin,
} from '../support/mapQueries.js';

// Both platforms share one emulator, so each has a town of its own.
const TOWN = { lat: 51.31, lon: Platform.select({ ios: 9.21, android: 10.71 }) };
const SATURDAY_NOON_MS = Date.parse('2027-01-16T12:00:00+01:00');
const DISTANCE_PATTERN = /\d\s(m|km|ft|mi)\b/;

beforeAll(() =>
  seedPlaces(
    [
      createPlace({
        ...getPointNorthOf(TOWN, 200),
        name: 'Town Hall toilets',
        openingHours: 'Mo-Fr 08:00-18:00',
      }),
      createPlace({ ...getPointNorthOf(TOWN, -400), name: 'Park toilets', openingHours: '24/7' }),
      createPlace({ ...getPointNorthOf(TOWN, 600), name: 'Corner Café', category: 'cafe' }),
      createPlace({ ...getPointNorthOf(TOWN, 20_000), name: 'Distant toilets' }),
    ],
    { nowMs: SATURDAY_NOON_MS },
  ),
);

test('check 1: after "near me" and the Toilets chip, only toilet pins show', async () => {
  const app = await launchApp({ position: TOWN });
  await app.pressButton('Near me');
  await expectPins(app, ['Town Hall toilets', 'Park toilets', 'Corner Café']);

  await app.pressButton('Toilets');

  await expectPins(app, ['Town Hall toilets', 'Park toilets']);
  expect(app.getByText('200 m')).toBeOnTheScreen();
});

test('check 3: "open now" hides a Mo-Fr place on a Saturday', async () => {
  const app = await launchApp({ position: TOWN, timeMs: SATURDAY_NOON_MS });
  await app.pressButton('Near me');
  await expectPins(app, ['Town Hall toilets', 'Park toilets', 'Corner Café']);

  await applyConditions(app, ['Open now']);

  await expectPins(app, ['Park toilets']);
  await expectRows(app, ['Park toilets']);
});

test('check 11: with location denied, a banner appears and no place has a distance', async () => {
  const app = await launchApp({ position: TOWN, permission: 'denied' });
  expect(await app.findByText('Turn on location to see what is near you.')).toBeOnTheScreen();

  await app.panMap({ ...TOWN, zoom: 15 });

  await expectRows(app, ['Town Hall toilets', 'Park toilets', 'Corner Café']);
  for (const row of app.getAllByTestId('place-row'))
    expect(row).not.toHaveTextContent(DISTANCE_PATTERN);
  await pressPin(app, 'Park toilets');
  expect(await app.findByRole('heading', { name: 'Park toilets' })).toBeOnTheScreen();
  expect(app.queryByText(DISTANCE_PATTERN)).not.toBeOnTheScreen();
});
