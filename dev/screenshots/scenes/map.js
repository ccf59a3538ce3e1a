import { getDatabase } from '../../../functions/common/admin.js';
import { getCellGeohash } from '../../../functions/domain/cells.js';
import { createPlace, seedPlaces } from '../../../test/support/catalogue.js';
import { toPoint } from '../../sampleTown/layout.js';
import { TEST_ACCOUNTS } from '../../seed/accounts.js';

const TUESDAY_AFTERNOON_MS = Date.parse('2027-01-12T17:35:00+01:00');
const IN_TOWN = { permission: 'granted', timeMs: TUESDAY_AFTERNOON_MS };
const IN_WILDERNESS = { ...IN_TOWN, position: toPoint({ east: -19_000, north: 14_000 }) };
const ROADSIDE = toPoint({ east: -19_000, north: -14_000 });
const UNREADABLE_CELL = toPoint({ east: 19_000, north: 19_000 });
const COUNT_PATTERN = / in view$/;

async function chooseChip(preview, label) {
  await preview.waitForText(COUNT_PATTERN);
  await preview.press(label);
}

async function openFilters(preview, conditionLabels) {
  await chooseChip(preview, 'Toilets');
  await preview.press(/^Filters/);
  for (const label of conditionLabels) await preview.press(label);
}

async function searchTown(preview) {
  await preview.press('Search a town or place');
  await preview.typeText(/^Search/, 'Lindenfurt');
  await preview.press(/^Lindenfurt Town/);
  await preview.waitForText(COUNT_PATTERN);
}

/** Asks for the position only after the network is set, so that nothing has loaded before. */
async function goNearMe(preview, network) {
  await preview.waitForText('Show places near me');
  await preview.setNetwork(network);
  await preview.press('Near me');
}

export const SCENES = [
  { name: 'map-first-launch', prepare: (preview) => preview.waitForText('Zoom in to see places') },
  {
    name: 'map-all-places',
    device: IN_TOWN,
    prepare: (preview) => preview.waitForText(COUNT_PATTERN),
  },
  { name: 'map-toilets', device: IN_TOWN, prepare: (preview) => chooseChip(preview, 'Toilets') },
  {
    name: 'map-list-expanded',
    device: IN_TOWN,
    async prepare(preview) {
      await chooseChip(preview, 'Toilets');
      await preview.press('Expand');
    },
  },
  {
    name: 'map-list-distant',
    device: IN_TOWN,
    async prepare(preview) {
      await chooseChip(preview, 'Campsites');
      await preview.waitForText('Camping Seebrück');
    },
  },
  {
    name: 'map-pin-sheet',
    device: IN_TOWN,
    async prepare(preview) {
      await preview.press(/^Market Hall toilets,/);
      await preview.waitForText('Navigate');
    },
  },
  {
    name: 'map-favourite',
    account: TEST_ACCOUNTS.moderator,
    device: IN_TOWN,
    async prepare(preview) {
      await chooseChip(preview, 'Toilets');
      await preview.press(/^Market Hall toilets,/);
      await preview.press('Save');
      await preview.press('Close');
    },
  },
  {
    name: 'map-shared-pin',
    device: { position: ROADSIDE },
    async prepare(preview) {
      await seedPlaces(
        ['toilet', 'water', 'atm'].map((category) => createPlace({ ...ROADSIDE, category })),
      );
      await preview.press('Near me');
      await preview.page.getByTestId('cluster-toilet').click();
    },
  },
  {
    name: 'map-load-failed',
    device: { position: UNREADABLE_CELL },
    async prepare(preview) {
      const geohash = getCellGeohash(UNREADABLE_CELL);
      const page = { geohash, pageIndex: 0, pageCount: 1, updatedAt: 1, data: '{}' };
      await getDatabase().doc(`placeTiles/${geohash}_0`).set(page);
      await preview.press('Near me');
      await preview.waitForText(/^Places did not load/);
    },
  },
  {
    name: 'map-filters',
    device: IN_TOWN,
    prepare: (preview) => openFilters(preview, ['Open now', 'Free only']),
  },
  {
    name: 'map-filtered',
    device: IN_TOWN,
    async prepare(preview) {
      await openFilters(preview, ['Open now', 'Free only']);
      await preview.press(/^Show \d+ places?$/);
    },
  },
  {
    name: 'map-no-match',
    device: IN_TOWN,
    async prepare(preview) {
      await openFilters(preview, ['Changing table', 'Dump station']);
      await preview.press('Apply filters');
      await preview.waitForText(/^No matches within/);
    },
  },
  {
    name: 'map-unmapped',
    device: IN_WILDERNESS,
    prepare: (preview) => preview.waitForText(/^Few places mapped here/),
  },
  {
    name: 'map-loading',
    async prepare(preview) {
      await goNearMe(preview, 'stalled');
      await preview.waitForText('Loading places');
    },
  },
  {
    name: 'map-offline',
    device: IN_TOWN,
    async prepare(preview) {
      await chooseChip(preview, 'Toilets');
      await preview.setNetwork('offline');
    },
  },
  { name: 'map-offline-unsaved', prepare: (preview) => goNearMe(preview, 'offline') },
  {
    name: 'map-location-denied',
    device: { ...IN_TOWN, permission: 'denied' },
    prepare: searchTown,
  },
  {
    name: 'map-location-blocked',
    device: { permission: 'blocked' },
    prepare: (preview) => preview.waitForText(/^Allow location/),
  },
  {
    name: 'map-location-off',
    device: { ...IN_TOWN, hasLocationServices: false },
    prepare: (preview) => preview.waitForText(/^Location is switched off/),
  },
  {
    name: 'map-location-timeout',
    device: { ...IN_TOWN, position: null },
    prepare: (preview) => preview.waitForText('Your location could not be found.'),
  },
];
