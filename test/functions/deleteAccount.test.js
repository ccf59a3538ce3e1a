import { randomUUID } from 'node:crypto';
import { collection, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { findAuthUser, getAdminAuth } from '../../functions/accounts/adminAuth.js';
import { deleteAccountData, handleRequest } from '../../functions/accounts/deleteAccount.js';
import { getDatabase } from '../../functions/common/admin.js';
import { DEFAULT_SETTINGS } from '../../functions/domain/account.js';
import { encodeFavourite, getFavouriteId } from '../../functions/domain/favourite.js';
import { readFavouritePlaceIds, readProfile, seedFavourites } from '../support/accounts.js';
import { createAccount, createGuestClient, createTravelerClient } from '../support/clients.js';
import { createPlace } from '../support/createPlace.js';
import { readMembers, seedInvitation, seedMember, seedShareLink } from '../support/sharing.js';
import { approveSuggestion, getSuggestion, submitNewPlace } from '../support/suggestions.js';
import {
  createSyncRequest,
  createTripBody,
  readStoredTrip,
  seedTrip,
  writeTripOperations,
} from '../support/trips.js';

const PERMISSION_DENIED = { code: 'permission-denied' };
const PROFILE_FIELDS = { displayName: 'Returning Traveler', ...DEFAULT_SETTINGS };
const SUGGESTED_POINT = { lat: -46.41, lon: 168.35 };
const TRIP_SUBCOLLECTION_IDS = ['stops', 'members', 'devices'];

/** Returns the path of every document whose path or data contains one of `texts`. */
async function findDocumentPaths(texts) {
  const database = getDatabase();
  const queries = [
    ...(await database.listCollections()),
    ...TRIP_SUBCOLLECTION_IDS.map((collectionId) => database.collectionGroup(collectionId)),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const content = document.ref.path + JSON.stringify(document.data());
      return texts.some((text) => content.includes(text));
    })
    .map(({ ref }) => ref.path);
}

/** Returns a client whose account has left data in every collection that can name a user. */
async function createActiveTraveler() {
  const traveler = await createTravelerClient({ displayName: randomUUID(), isModerator: true });
  const friend = await createTravelerClient();
  await seedFavourites(traveler, [createPlace(), createPlace()]);

  const ownedTrip = await seedTrip(traveler, { stops: [{}, {}] });
  await seedShareLink(traveler, ownedTrip.tripId);
  await seedMember(ownedTrip.tripId, friend, 'editor');
  await seedInvitation(ownedTrip.tripId, 'invitee@example.com');
  const deletedTrip = await seedTrip(traveler);
  await writeTripOperations(traveler, deletedTrip.tripId, [
    { entityId: deletedTrip.tripId, op: 'delete' },
  ]);

  const joinedTrip = await seedTrip(friend, { stops: [{}] });
  await seedMember(joinedTrip.tripId, traveler, 'editor');
  await writeTripOperations(traveler, joinedTrip.tripId, [
    { entityId: joinedTrip.stopIds[0], body: { note: 'Edited by a member' } },
  ]);
  await seedInvitation((await seedTrip(friend)).tripId, traveler.email);
  const { shareToken } = await seedShareLink(friend, (await seedTrip(friend)).tripId);
  await traveler.callFunction('updateMembership', { action: 'requestToJoin', token: shareToken });

  const suggestionId = await submitNewPlace(traveler, SUGGESTED_POINT, { comment: traveler.email });
  await approveSuggestion(traveler, await submitNewPlace(friend, SUGGESTED_POINT));
  const identifiers = [traveler.uid, traveler.email, traveler.displayName, ownedTrip.tripId];
  return { traveler, friend, ownedTrip, joinedTrip, suggestionId, identifiers };
}

afterEach(() => jest.restoreAllMocks());

describe('after a deletion', () => {
  let fixture;
  let pathsBefore;
  let subcollectionIds;

  beforeAll(async () => {
    fixture = await createActiveTraveler();
    pathsBefore = await findDocumentPaths(fixture.identifiers);
    const trip = getDatabase().doc(`trips/${fixture.ownedTrip.tripId}`);
    subcollectionIds = (await trip.listCollections()).map(({ id }) => id);
    await fixture.traveler.callFunction('deleteAccount');
  });

  test('the search for identifiers covers every kind of document that held one', () => {
    const collectionIds = new Set(pathsBefore.map((path) => path.split('/').at(-2)));

    expect(new Set(subcollectionIds)).toEqual(new Set(TRIP_SUBCOLLECTION_IDS));
    expect([...collectionIds]).toEqual(
      expect.arrayContaining(['users', 'favourites', 'trips', 'shareLinks', 'suggestions']),
    );
  });

  test("no document holds the user's id, address, name or owned trip", async () => {
    expect(await findDocumentPaths(fixture.identifiers)).toEqual([]);
  });

  test('Auth has no record of the user', async () => {
    expect(await findAuthUser({ email: fixture.traveler.email })).toBeNull();
  });

  test("another traveler's trip keeps the user's edit", async () => {
    const trip = await readStoredTrip(fixture.joinedTrip.tripId);

    expect(trip.memberIds).toEqual([fixture.friend.uid]);
    expect(trip.stops[0].note).toBe('Edited by a member');
  });

  test('the suggestion remains, without its author', async () => {
    const suggestion = await getSuggestion(fixture.suggestionId);

    expect(suggestion).toMatchObject({ userId: null, comment: '' });
  });

  describe('the token that was issued before it', () => {
    test('cannot recreate the profile through the function', async () => {
      const result = fixture.traveler.callFunction('ensureProfile', PROFILE_FIELDS);

      await expect(result).rejects.toMatchObject({ details: { reason: 'account-deleted' } });
    });

    test.each([
      ['setDoc', setDoc],
      ['updateDoc', updateDoc],
    ])('cannot recreate the profile with %s', async (_name, writeDocument) => {
      const { firestore, uid } = fixture.traveler;

      const result = writeDocument(doc(firestore, 'users', uid), PROFILE_FIELDS);

      await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
    });

    test('cannot save a favourite', async () => {
      const { firestore, uid } = fixture.traveler;
      const place = createPlace();

      const result = setDoc(
        doc(firestore, 'favourites', getFavouriteId(uid, place.id)),
        encodeFavourite(uid, { place, createdAt: Date.now() }),
      );

      await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
    });

    test('cannot create a trip', async () => {
      const tripId = randomUUID();
      const request = createSyncRequest(tripId, [{ entityId: tripId, body: createTripBody() }]);

      await expect(fixture.traveler.callFunction('syncTrip', request)).rejects.toMatchObject({
        details: { reason: 'account-missing' },
      });
    });

    test('no longer has the access of a moderator', async () => {
      const result = getDocs(collection(fixture.traveler.firestore, 'suggestions'));

      await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
    });

    test('can repeat the deletion', async () => {
      await expect(fixture.traveler.callFunction('deleteAccount')).resolves.toBeNull();
    });
  });
});

test('a guest cannot call deleteAccount', async () => {
  await expect(createGuestClient().callFunction('deleteAccount')).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('an invitation outlives an account that never verified its address', async () => {
  const { uid, email } = await createAccount({ isEmailVerified: false });
  const { tripId } = await seedTrip(await createAccount());
  await seedInvitation(tripId, email);

  await deleteAccountData(uid);

  expect(await readMembers(tripId)).toMatchObject([{ inviteEmail: email, userId: null }]);
});

test('a sign-in older than five minutes deletes nothing', async () => {
  const account = await createAccount();

  const result = handleRequest({}, { ...account, authTimeSeconds: Date.now() / 1000 - 310 });

  await expect(result).rejects.toMatchObject({ code: 'failed-precondition' });
  expect(await readProfile(account)).toBeDefined();
});

test.each([
  ['the trips', getDatabase, 'recursiveDelete'],
  ['the Auth record', getAdminAuth, 'deleteUser'],
])('a run that failed at %s is completed by a rerun', async (_step, getClient, methodName) => {
  const { traveler, identifiers } = await createActiveTraveler();
  jest.spyOn(getClient(), methodName).mockRejectedValueOnce(new Error('interrupted'));
  await expect(deleteAccountData(traveler.uid)).rejects.toThrow('interrupted');

  await handleRequest({}, { uid: traveler.uid, authTimeSeconds: 0 });

  expect(await findDocumentPaths(identifiers)).toEqual([]);
  expect(await findAuthUser({ uid: traveler.uid })).toBeNull();
});

test('a run completes although another one deletes its trips meanwhile', async () => {
  const account = await createAccount();
  await seedTrip(account);
  await seedTrip(account);
  jest
    .spyOn(getDatabase(), 'recursiveDelete')
    .mockImplementationOnce(() => deleteAccountData(account.uid));

  await deleteAccountData(account.uid);

  expect(await findDocumentPaths([account.uid])).toEqual([]);
});

test('the profile cannot be recreated while a deletion is incomplete', async () => {
  const traveler = await createTravelerClient();
  jest.spyOn(getAdminAuth(), 'deleteUser').mockRejectedValueOnce(new Error('interrupted'));
  await expect(deleteAccountData(traveler.uid)).rejects.toThrow('interrupted');

  const result = traveler.callFunction('ensureProfile', PROFILE_FIELDS);

  await expect(result).rejects.toMatchObject({ details: { reason: 'deletion-started' } });
});

test('an account with 2,000 favourites and 1,000 stops is deleted', async () => {
  const traveler = await createTravelerClient();
  await seedFavourites(
    traveler,
    Array.from({ length: 2000 }, () => ({ id: randomUUID() })),
  );
  const { tripId } = await seedTrip(traveler, { stops: Array(1000).fill({}) });

  await traveler.callFunction('deleteAccount', {}, { timeoutMs: 100_000 });

  expect(await readFavouritePlaceIds(traveler)).toEqual([]);
  expect(await readStoredTrip(tripId)).toEqual({ stops: [] });
});
