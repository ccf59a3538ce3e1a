import { randomUUID } from 'node:crypto';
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
import { encodeFavourite, getFavouriteId } from '../../functions/domain/favourite.js';
import { createTravelerClient } from '../support/clients.js';
import { NON_OWNER_CLIENTS, PERMISSION_DENIED } from '../support/rules.js';

function createFavourite(userId) {
  const fields = encodeFavourite(userId, { place: { id: randomUUID() }, createdAt: Date.now() });
  return { path: `favourites/${getFavouriteId(userId, fields.placeId)}`, fields };
}

function listFavourites(firestore, userId) {
  return getDocs(query(collection(firestore, 'favourites'), where('userId', '==', userId)));
}

let owner;

beforeAll(async () => {
  owner = await createTravelerClient();
});

describe('the owner', () => {
  test('can save and list a favourite', async () => {
    const { path, fields } = createFavourite(owner.uid);

    await setDoc(doc(owner.firestore, path), fields);

    const { docs } = await listFavourites(owner.firestore, owner.uid);
    expect(docs.map((favourite) => favourite.data())).toContainEqual(fields);
  });

  test('can repeat a save and a removal', async () => {
    const { path, fields } = createFavourite(owner.uid);
    const favourite = doc(owner.firestore, path);

    await setDoc(favourite, fields);
    await setDoc(favourite, fields);
    await deleteDoc(favourite);
    await deleteDoc(favourite);

    expect((await getDoc(favourite)).exists()).toBe(false);
  });

  test.each([
    ['an unknown field', { isPremium: true }],
    ['another userId', { userId: 'other-user' }],
    ['a placeId that differs from the document id', { placeId: randomUUID() }],
    ['an oversized snapshot', { placeJson: 'x'.repeat(50_001) }],
    ['a snapshot that is not a string', { placeJson: { id: 'place' } }],
    ['a createdAt that is not an integer', { createdAt: 'today' }],
  ])('cannot save a favourite with %s', async (_description, overrides) => {
    const { path, fields } = createFavourite(owner.uid);

    const result = setDoc(doc(owner.firestore, path), { ...fields, ...overrides });

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each(NON_OWNER_CLIENTS)('%s', (_role, createClient) => {
  let firestore;
  let saved;

  beforeAll(async () => {
    ({ firestore } = await createClient());
    saved = createFavourite(owner.uid);
    await setDoc(doc(owner.firestore, saved.path), saved.fields);
  });

  test('cannot read a favourite', async () => {
    await expect(getDoc(doc(firestore, saved.path))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test("cannot list the owner's favourites", async () => {
    await expect(listFavourites(firestore, owner.uid)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot list all favourites', async () => {
    const result = getDocs(collection(firestore, 'favourites'));

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot save a favourite for the owner', async () => {
    const { path, fields } = createFavourite(owner.uid);

    await expect(setDoc(doc(firestore, path), fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot remove a favourite', async () => {
    await expect(deleteDoc(doc(firestore, saved.path))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('is denied in the same way for a place that the owner has not saved', async () => {
    const result = deleteDoc(doc(firestore, createFavourite(owner.uid).path));

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
