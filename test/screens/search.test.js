import { waitFor } from '@testing-library/react-native';
import { createPlace, seedLocalities, seedPlaces } from '../support/catalogue.js';
import { launchApp } from '../support/launchApp.js';

const FIELD_LABEL = 'Search a town or place';
const TOWN = { name: 'Żółwinów', lat: 51.1, lon: 21.4 };

beforeAll(async () => {
  await seedLocalities([TOWN]);
  await seedPlaces([
    createPlace({ category: 'cafe', name: 'Kawiarnia Pod Jeżem', lat: 51.101, lon: 21.401 }),
  ]);
});

async function searchFor(app, query) {
  await app.pressButton(FIELD_LABEL);
  await app.typeText(FIELD_LABEL, query);
}

async function expectLastSearch(app, point) {
  await waitFor(async () => {
    const stored = JSON.parse(await app.adapters.storage.getItem('searchHistory'));
    expect(stored?.value[0]).toMatchObject(point);
  });
}

test('a town typed without its diacritics recentres the map', async () => {
  const app = await launchApp();
  await searchFor(app, 'zolwinow');

  await app.pressText(TOWN.name);

  expect(await app.findByText('Kawiarnia Pod Jeżem')).toBeTruthy();
  expect(app.queryByRole('searchbox')).toBeNull();
});

test('a chosen place opens its sheet on the map', async () => {
  const app = await launchApp();
  await searchFor(app, 'pod jezem');

  await app.pressText('Kawiarnia Pod Jeżem');

  expect(await app.findByRole('heading', { name: 'Kawiarnia Pod Jeżem' })).toBeTruthy();
});

test('a query that finds nothing shows "No matches"', async () => {
  const app = await launchApp();

  await searchFor(app, 'qzxqzx');

  expect(await app.findByText('No matches')).toBeTruthy();
});

test('coordinates with decimal commas work offline', async () => {
  const app = await launchApp({ network: 'offline' });
  await searchFor(app, '46,5 7,25');

  await app.pressText('46.5, 7.25');

  await expectLastSearch(app, { lat: 46.5, lon: 7.25 });
});

test('a category word selects that chip on the map', async () => {
  const app = await launchApp();
  await searchFor(app, 'restroom');

  await app.pressButton('Toilets');

  expect(await app.findByRole('button', { name: 'Toilets', selected: true })).toBeTruthy();
});

test('a recent search is offered offline after a restart', async () => {
  const app = await launchApp();
  await searchFor(app, 'zolwinow');
  await app.pressText(TOWN.name);
  await expectLastSearch(app, { name: TOWN.name });

  const restartedApp = await app.restartApp({ network: 'offline' });
  await searchFor(restartedApp, 'zolw');

  expect(await restartedApp.findByText(TOWN.name)).toBeTruthy();
});

test('an unreachable server gives Retry and not "No matches"', async () => {
  const app = await launchApp({ network: 'unreachable' });
  await searchFor(app, 'zolwinow');
  await app.findByText('That did not load');

  await app.setNetwork('online');
  await app.pressButton('Retry');

  expect(await app.findByText(TOWN.name)).toBeTruthy();
});

test('an over-long query is explained', async () => {
  const app = await launchApp();

  await searchFor(app, 'word '.repeat(30));

  expect(await app.findByText(/too long to search/)).toBeTruthy();
});
