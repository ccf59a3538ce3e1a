import { randomUUID } from 'node:crypto';
import { TEST_ACCOUNTS } from '../../seed/accounts.js';
import { findSamplePlaces, seedFavourite } from '../../seed/seedAccounts.js';
import { signInNewAccount } from '../signInNewAccount.js';

const { traveler } = TEST_ACCOUNTS;
const LOCATED_DEVICE = { permission: 'granted' };
const LONG_NAME = 'Öffentliche Toilettenanlage am Hauptbahnhof, Ausgang Bahnhofsvorplatz Nord';

async function openList(preview) {
  await preview.openTab('Favourites');
  await preview.waitForText(/^(Nearest|Newest) first$/);
}

/** Drags the second row towards the start edge, and leaves the pointer down. */
async function startSwipe(preview) {
  const account = await signInNewAccount(preview);
  for (const place of await findSamplePlaces()) await seedFavourite(account, place);
  await openList(preview);
  const { mouse } = preview.page;
  const row = preview.page.getByTestId(/^favourite-/).nth(5);
  await row.waitFor();
  await mouse.move(330, 290);
  await mouse.down();
  await mouse.move(200, 290, { steps: 10 });
}

export const SCENES = [
  { name: 'favourites-guest', prepare: (preview) => preview.openTab('Favourites') },
  {
    name: 'favourites-empty',
    async prepare(preview) {
      await signInNewAccount(preview);
      await preview.openTab('Favourites');
      await preview.waitForText('Save places from the map');
    },
  },
  { name: 'favourites-list', account: traveler, device: LOCATED_DEVICE, prepare: openList },
  {
    name: 'favourites-offline-without-position',
    account: traveler,
    device: { permission: 'denied' },
    async prepare(preview) {
      await openList(preview);
      await preview.setNetwork('offline');
    },
  },
  {
    name: 'favourites-removed-place-and-long-name',
    device: LOCATED_DEVICE,
    async prepare(preview) {
      const account = await signInNewAccount(preview);
      const [firstPlace, secondPlace] = await findSamplePlaces();
      await seedFavourite(account, { ...firstPlace, name: LONG_NAME });
      await seedFavourite(account, { ...secondPlace, id: randomUUID() }, 0);
      await openList(preview);
      await preview.waitForText('No longer on the map');
    },
  },
  { name: 'favourites-swipe', device: LOCATED_DEVICE, prepare: startSwipe },
  {
    name: 'favourites-undo',
    device: LOCATED_DEVICE,
    async prepare(preview) {
      await startSwipe(preview);
      await preview.page.mouse.up();
      await preview.waitForText('Removed from favourites');
    },
  },
  ...[
    ['favourites-loading', () => {}],
    ['favourites-error', (route) => route.abort()],
  ].map(([name, handleRequest]) => ({
    name,
    async prepare(preview) {
      await preview.page.route(/google\.firestore/, handleRequest);
      await signInNewAccount(preview);
      await preview.openTab('Favourites');
    },
  })),
];
