import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { createGuestClient, createTravelerClient } from '../support/clients.js';
import { PERMISSION_DENIED } from '../support/rules.js';
import { seedTrip, writeTripOperations } from '../support/trips.js';

const clients = {};
const paths = {};

beforeAll(async () => {
  clients.guest = createGuestClient();
  clients.stranger = await createTravelerClient();
  clients.owner = await createTravelerClient();
  const { tripId, stopIds } = await seedTrip(clients.owner, { stops: [{}] });
  paths.trip = `trips/${tripId}`;
  paths.stop = `${paths.trip}/stops/${stopIds[0]}`;
  paths.device = `${paths.trip}/devices/any`;
});

function getReference(role, target) {
  return doc(clients[role].firestore, paths[target]);
}

function listTrips({ firestore }, memberId) {
  return getDocs(
    query(collection(firestore, 'trips'), where('memberIds', 'array-contains', memberId)),
  );
}

describe.each(['guest', 'stranger'])('a %s', (role) => {
  test.each(['trip', 'stop', 'device'])('cannot read a %s', async (target) => {
    await expect(getDoc(getReference(role, target))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test("cannot list the owner's trips", async () => {
    await expect(listTrips(clients[role], clients.owner.uid)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});

describe.each(['guest', 'stranger', 'owner'])('a direct write by the %s', (role) => {
  test.each(['trip', 'stop', 'device'])('to a %s is denied', async (target) => {
    const reference = getReference(role, target);

    await expect(setDoc(reference, { version: 9 }, { merge: true })).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
    await expect(deleteDoc(reference)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('the owner', () => {
  test.each(['trip', 'stop'])('reads a %s', async (target) => {
    expect((await getDoc(getReference('owner', target))).exists()).toBe(true);
  });

  test('cannot read a device record', async () => {
    await expect(getDoc(getReference('owner', 'device'))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('lists their trips without deleted ones', async () => {
    const { tripId } = await seedTrip(clients.owner);
    await writeTripOperations(clients.owner, tripId, [{ entityId: tripId, op: 'delete' }]);

    const { docs } = await listTrips(clients.owner, clients.owner.uid);

    expect(docs.map(({ ref }) => ref.path)).toEqual([paths.trip]);
  });
});
