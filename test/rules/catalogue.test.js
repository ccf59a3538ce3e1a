import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
} from 'firebase/firestore';
import { createGuestClient } from '../support/clients.js';
import { NON_OWNER_CLIENTS, PERMISSION_DENIED } from '../support/rules.js';

describe.each(['places', 'placeTiles'])('%s', (collectionName) => {
  test('a guest can run a limited query', async () => {
    const { firestore } = createGuestClient();

    const result = getDocs(query(collection(firestore, collectionName), limit(1)));

    await expect(result).resolves.toHaveProperty('metadata.fromCache', false);
  });

  test('a query without a limit is denied', async () => {
    const { firestore } = createGuestClient();

    await expect(getDocs(collection(firestore, collectionName))).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  test('a query for more than 100 documents is denied', async () => {
    const { firestore } = createGuestClient();

    const result = getDocs(query(collection(firestore, collectionName), limit(101)));

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(NON_OWNER_CLIENTS)('%s cannot write', async (_role, createClient) => {
    const reference = doc((await createClient()).firestore, collectionName, 'any');

    await expect(setDoc(reference, { name: 'Changed' })).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(deleteDoc(reference)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each(['localities', 'placeOverrides', 'staleTiles', 'rateLimits'])(
  '%s',
  (collectionName) => {
    test.each(NON_OWNER_CLIENTS)('%s has no access', async (_role, createClient) => {
      const reference = doc((await createClient()).firestore, collectionName, 'any');

      await expect(getDoc(reference)).rejects.toMatchObject(PERMISSION_DENIED);
      await expect(setDoc(reference, { name: 'Changed' })).rejects.toMatchObject(PERMISSION_DENIED);
    });
  },
);
