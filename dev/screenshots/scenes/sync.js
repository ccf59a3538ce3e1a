import { randomUUID } from 'node:crypto';
import { MAX_STOP_COUNT } from '../../../functions/domain/trip.js';
import { createAccount } from '../../../test/support/clients.js';
import {
  createStopBody,
  seedTrip,
  setTripRole,
  writeTripOperations,
} from '../../../test/support/trips.js';

const TRIP = {
  title: 'Lake weekend',
  stops: [
    { name: 'Harbour', note: 'Pick up the van' },
    { name: 'Lakeside camp', date: '2027-05-14', note: 'Arrive before 20:00', estCost: 32 },
    { name: 'Castle walk' },
  ],
};

/** Opens a trip of new accounts as its editor, so that no other scene sees the conflicts. */
async function openSharedTrip(preview) {
  const owner = await createAccount();
  const editor = await createAccount();
  const { tripId, stopIds } = await seedTrip(owner, TRIP);
  await setTripRole(tripId, editor, 'editor');
  await preview.signIn(editor);
  await preview.openTab('Trips');
  await preview.pressText(TRIP.title);
  return {
    writeStop: (index, operation) =>
      writeTripOperations(owner, tripId, [{ entityId: stopIds[index], ...operation }]),
    deleteTrip: () => writeTripOperations(owner, tripId, [{ entityId: tripId, op: 'delete' }]),
    addStopsToLimit: () =>
      writeTripOperations(
        owner,
        tripId,
        Array.from({ length: MAX_STOP_COUNT - stopIds.length }, (_, index) => ({
          entityId: randomUUID(),
          body: createStopBody({}, stopIds.length + index),
        })),
      ),
    setRole: (role) => setTripRole(tripId, editor, role),
  };
}

async function editStop(preview) {
  await preview.pressText('Lakeside camp');
  await preview.press('Edit');
  await preview.typeText('Note', 'Pitch 14 by the water. Gate code 4711, showers take coins.');
  await preview.typeText('Estimated cost', '36.50');
  await preview.press('Save');
  await preview.waitForText('Navigate');
  await preview.press('Back');
}

async function addStop(preview) {
  await preview.press('Add stop');
  await preview.press('My position');
  await preview.typeText('Name', 'Farm shop');
  await preview.typeText('Note', 'Cheese and eggs, cash only.');
  await preview.press('Save');
  await preview.waitForText('1 pending');
}

async function deleteStop(preview) {
  await preview.pressText('Castle walk');
  await preview.press('Delete stop');
  await preview.page.getByText('Undo').waitFor();
  await preview.page.getByText('Undo').waitFor({ state: 'hidden' });
}

/** Edits offline, runs `changeServer(trip)`, reconnects, and presses `controlName`. */
function createConflictScene(name, { editOffline, changeServer, controlName = 'Conflict' }) {
  return {
    name,
    async prepare(preview) {
      const trip = await openSharedTrip(preview);
      await preview.setNetwork('offline');
      await editOffline(preview);
      await changeServer(trip);
      await preview.setNetwork('online');
      await preview.press(controlName);
    },
  };
}

export const SCENES = [
  {
    name: 'sync-synced',
    async prepare(preview) {
      await openSharedTrip(preview);
      await preview.press('Synced');
    },
  },
  {
    name: 'sync-pending',
    async prepare(preview) {
      await openSharedTrip(preview);
      await preview.setNetwork('unreachable');
      await editStop(preview);
      await deleteStop(preview);
      await preview.press('2 pending');
    },
  },
  createConflictScene('sync-conflict-stop-deleted', {
    editOffline: editStop,
    changeServer: (trip) => trip.writeStop(1, { op: 'delete' }),
  }),
  createConflictScene('sync-conflict-edited-elsewhere', {
    editOffline: deleteStop,
    changeServer: (trip) =>
      trip.writeStop(2, { body: { note: 'Tour booked for 11:00', estCost: 24 } }),
  }),
  createConflictScene('sync-conflict-demoted', {
    editOffline: editStop,
    changeServer: (trip) => trip.setRole('viewer'),
  }),
  createConflictScene('sync-conflict-removed', {
    editOffline: editStop,
    changeServer: (trip) => trip.setRole(null),
    controlName: 'Review',
  }),
  createConflictScene('sync-conflict-trip-deleted', {
    editOffline: editStop,
    changeServer: (trip) => trip.deleteTrip(),
    controlName: 'Review',
  }),
  createConflictScene('sync-conflict-stop-limit', {
    editOffline: addStop,
    changeServer: (trip) => trip.addStopsToLimit(),
  }),
  createConflictScene('sync-conflict-banner', {
    editOffline: editStop,
    changeServer: (trip) => trip.deleteTrip(),
    controlName: 'Show all trips',
  }),
];
