import { SAMPLE_TOWN_CENTER } from '../../sampleTown/layout.js';
import { TEST_ACCOUNTS } from '../../seed/accounts.js';

const { traveler, friend, moderator } = TEST_ACCOUNTS;
const VAN_WEEKEND = 'Alpine van weekend';
const LONG_PRESS_MS = 1500;
const LOCATED_DEVICE = { permission: 'granted', position: SAMPLE_TOWN_CENTER };

async function openTrip(preview, title = VAN_WEEKEND) {
  await preview.openTab('Trips');
  await preview.pressText(title);
  await preview.waitForText('straight line');
}

function waitForAmenities({ page }) {
  return page
    .getByText(/^\d+\sm$/)
    .filter({ visible: true })
    .first()
    .waitFor();
}

async function openStop(preview, name, tripTitle) {
  await openTrip(preview, tripTitle);
  await preview.pressText(name);
  await waitForAmenities(preview);
}

async function openNewStop(preview) {
  await openTrip(preview);
  await preview.press('Add stop');
}

async function openMenuAction(preview, label, tripTitle) {
  await openTrip(preview, tripTitle);
  await preview.press('More actions');
  await preview.press(label);
}

/** Lifts the stop `name` and holds it over the stop `targetName`. */
async function dragStop({ page }, name, targetName) {
  const [from, to] = await Promise.all(
    [name, targetName].map((text) => page.getByText(text, { exact: true }).boundingBox()),
  );
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(to.x, to.y, { steps: 60 });
}

async function openAddToTrip(preview) {
  await openStop(preview, 'Fuel in Lindenfurt');
  await preview.pressText('Nearest toilet');
  await preview.press('Add to trip');
}

const LIST_SCENES = {
  'trips-list': async (preview) => {
    await preview.openTab('Trips');
    await preview.waitForText(VAN_WEEKEND);
    await preview.waitForText('River trail on foot');
    await preview.waitForText('Lindenfurt with kids');
  },
  'trips-list-offline': async (preview) => {
    await openStop(preview, 'Oberau');
    await preview.setNetwork('offline');
    await preview.press('Delete stop');
    await preview.press('Undo');
    await preview.press('Back');
  },
};

const TRIP_SCENES = {
  trip: async (preview) => {
    await openTrip(preview);
    await waitForAmenities(preview);
  },
  'trip-scrolled': async (preview) => {
    await openTrip(preview);
    await waitForAmenities(preview);
    await preview.scrollToText('Hochmoos boardwalk');
    await preview.page.getByText('…', { exact: true }).last().waitFor({ state: 'detached' });
  },
  'trip-drag': async (preview) => {
    await TRIP_SCENES['trip-scrolled'](preview);
    await preview.setNetwork('offline');
    await dragStop(preview, 'Fuel in Lindenfurt', 'Camping Tannwies');
  },
  'trip-dropped': async (preview) => {
    await TRIP_SCENES['trip-drag'](preview);
    await preview.page.mouse.up();
    await preview.waitForText('1 pending');
  },
  'trip-editor-role': (preview) => openTrip(preview, 'River trail on foot'),
  'trip-viewer-role': (preview) => openTrip(preview, 'Lindenfurt with kids'),
  'trip-menu': async (preview) => {
    await openTrip(preview);
    await preview.press('More actions');
  },
  'trip-saved-offline': async (preview) => {
    await openTrip(preview);
    await preview.press('Save for offline');
    await preview.waitForText(/^Nearby places saved/);
  },
  'trip-saving-offline': async (preview) => {
    await preview.openTab('Trips');
    await preview.waitForText(VAN_WEEKEND);
    await preview.setNetwork('stalled');
    await preview.pressText(VAN_WEEKEND);
    await preview.press('Save for offline');
  },
  'trip-offline': async (preview) => {
    await preview.openTab('Trips');
    await preview.waitForText(VAN_WEEKEND);
    await preview.setNetwork('offline');
    await preview.pressText(VAN_WEEKEND);
    await preview.press('Save for offline');
  },
  'trip-undo': async (preview) => {
    await openStop(preview, 'Oberau');
    await preview.setNetwork('offline');
    await preview.press('Delete stop');
  },
  'trip-route-map': async (preview) => {
    await openTrip(preview);
    await preview.press('Open the route map');
    await waitForAmenities(preview);
  },
  stop: (preview) => openStop(preview, 'Fuel in Lindenfurt'),
  'stop-viewer-role': (preview) => openStop(preview, 'Toy museum', 'Lindenfurt with kids'),
};

const FORM_SCENES = {
  'trip-form-error': async (preview) => {
    await preview.openTab('Trips');
    await preview.waitForText(VAN_WEEKEND);
    await preview.press('New trip');
    await preview.press('Create trip');
  },
  'trip-form-calendar': async (preview) => {
    await openMenuAction(preview, 'Edit trip');
    await preview.press('Start date');
  },
  'trip-form-date-error': async (preview) => {
    await openMenuAction(preview, 'Edit trip');
    await preview.press('End date');
    await preview.press('Previous month');
    await preview.press(/^\w+,? 10 /);
    await preview.press('Done');
    await preview.press('Save');
    await preview.waitForText(/^The end date must/);
  },
  'trip-form-currency': async (preview) => {
    await openMenuAction(preview, 'Edit trip');
    await preview.press('Currency');
  },
  'trip-form-read-only': (preview) =>
    openMenuAction(preview, 'Trip details', 'River trail on foot'),
  'stop-form-errors': async (preview) => {
    await openNewStop(preview);
    await preview.typeText('Estimated cost', '1,2,3');
    await preview.press('Save');
  },
  'stop-form-search': async (preview) => {
    await openNewStop(preview);
    await preview.press('Search');
    await preview.page.getByRole('searchbox').fill('Market Hall');
    await preview.waitForText('Market Hall toilets');
  },
  'stop-form-place': async (preview) => {
    await FORM_SCENES['stop-form-search'](preview);
    await preview.pressText('Market Hall toilets');
  },
  'stop-form-pin': async (preview) => {
    await openNewStop(preview);
    await preview.press('My position');
    await preview.press('Move the pin');
  },
  'stop-form-date-warning': async (preview) => {
    await openStop(preview, 'Fuel in Lindenfurt');
    await preview.press('Edit');
    await preview.press('Date');
    await preview.press('Next month');
    await preview.pressText('28');
  },
  'add-to-trip': openAddToTrip,
};

const TRAVELER_SCENES = Object.entries({ ...LIST_SCENES, ...TRIP_SCENES, ...FORM_SCENES }).map(
  ([name, prepare]) => ({ name, account: traveler, device: LOCATED_DEVICE, prepare }),
);

export const SCENES = [
  { name: 'trips-guest', prepare: (preview) => preview.openTab('Trips') },
  {
    name: 'trips-empty',
    account: moderator,
    async prepare(preview) {
      await preview.openTab('Trips');
      await preview.waitForText('Plan your first trip');
    },
  },
  {
    name: 'trips-loading',
    async prepare(preview) {
      await preview.page.route(/google\.firestore|syncTrip/, () => {});
      await preview.signIn(traveler);
      await preview.openTab('Trips');
    },
  },
  ...TRAVELER_SCENES,
  {
    name: 'trip-500-stops',
    account: friend,
    prepare: (preview) => openTrip(preview, 'The 500-checkpoint challenge'),
  },
  {
    name: 'add-to-trip-empty',
    account: moderator,
    device: LOCATED_DEVICE,
    async prepare(preview) {
      await preview.page
        .getByRole('button', { name: /, \d+\sm/ })
        .first()
        .click();
      await preview.press('Add to trip');
      await preview.waitForText('Start a trip with this place as its first stop.');
    },
  },
];
