import { createAccount } from '../../../test/support/clients.js';
import { seedTrip, writeTripOperations } from '../../../test/support/trips.js';

const EMPTY_TRIP = { title: 'Summer on the coast' };
const LONG_TEXT_TRIP = {
  title:
    'From the Baltic coast to the Black Sea along the old trade roads, with every detour we can fit in',
  currency: 'IDR',
  startDate: '2031-12-30',
  endDate: '2031-12-31',
  stops: [
    {
      name: 'Donaudampfschifffahrtsgesellschaft landing stage and riverside motorhome park',
      note: 'Ring the bell at the barrier and ask for a pitch on the river side, away from the road. The showers take coins.',
      date: '2031-12-30',
      estCost: 12_345_678.5,
    },
    { name: 'Lighthouse', date: '2032-01-04', lat: 47.9 },
  ],
};
// This far north each stop needs about ten cells, which together exceed the place cache.
const ARCTIC_TRIP = {
  title: 'Arctic crossing',
  stops: Array.from({ length: 300 }, (_, index) => ({ lat: 78, lon: index / 4 })),
};

/** Signs a new account in and opens its only trip. */
export async function openOwnTrip(preview, trip) {
  const account = await createAccount();
  const { tripId, stopIds } = await seedTrip(account, trip);
  await preview.signIn(account);
  await preview.openTab('Trips');
  await preview.pressText(trip.title);
  return { account, tripId, stopIds };
}

/** Ends the session under an open trip, which removes the trip from the device. */
async function endSession(preview) {
  const { account } = await openOwnTrip(preview, EMPTY_TRIP);
  await preview.waitForText('Synced');
  await preview.signOut();
  await preview.waitForText('You have been signed out');
  return account;
}

async function signInWithoutTrip(preview) {
  const account = await endSession(preview);
  await preview.page.route(/syncTrip/, () => {});
  await preview.signIn(account);
}

export const SCENES = [
  {
    name: 'trip-empty',
    prepare: (preview) => openOwnTrip(preview, EMPTY_TRIP),
  },
  { name: 'trip-long-text', prepare: (preview) => openOwnTrip(preview, LONG_TEXT_TRIP) },
  {
    name: 'stop-gone',
    async prepare(preview) {
      const { account, tripId, stopIds } = await openOwnTrip(preview, LONG_TEXT_TRIP);
      await preview.pressText('Lighthouse');
      await writeTripOperations(account, tripId, [{ entityId: stopIds[1], op: 'delete' }]);
      await preview.waitForText('This stop was deleted');
    },
  },
  {
    name: 'trip-gone',
    async prepare(preview) {
      const { account, tripId } = await openOwnTrip(preview, EMPTY_TRIP);
      await writeTripOperations(account, tripId, [{ entityId: tripId, op: 'delete' }]);
      await preview.waitForText('This trip is no longer available');
    },
  },
  { name: 'trip-signed-out', prepare: endSession },
  {
    name: 'trip-not-on-device',
    async prepare(preview) {
      await signInWithoutTrip(preview);
      await preview.setNetwork('offline');
      await preview.waitForText('This trip is not on this phone yet');
    },
  },
  {
    name: 'trip-loading',
    async prepare(preview) {
      await signInWithoutTrip(preview);
      await preview.page.getByRole('progressbar').filter({ visible: true }).waitFor();
    },
  },
  {
    name: 'trip-offline-too-large',
    async prepare(preview) {
      await openOwnTrip(preview, ARCTIC_TRIP);
      await preview.press('Save for offline');
      await preview.page.getByText(/do not all fit/).waitFor({ timeout: 180_000 });
    },
  },
];
