import { doc, getDoc } from 'firebase/firestore';
import { removeUserSharing } from '../../functions/sharing/removeUserSharing.js';
import { createTravelerClient } from '../support/clients.js';
import { createLinkedTrip, readMembers, seedInvitation, seedMember } from '../support/sharing.js';
import { createSyncRequest, readStoredTrip } from '../support/trips.js';

const createRefusal = (reason) => ({ details: { reason } });

function updateMembership(client, action, data) {
  return client.callFunction('updateMembership', { action, ...data });
}

async function createTripWithMember(role) {
  const trip = await createLinkedTrip({ stops: [{ note: 'Original' }] });
  const member = await createTravelerClient();
  await seedMember(trip.tripId, member, role);
  return { ...trip, member, memberId: member.uid };
}

async function createTripWithRequest() {
  const trip = await createLinkedTrip();
  const visitor = await createTravelerClient({ displayName: 'Visitor' });
  await updateMembership(visitor, 'requestToJoin', { token: trip.token });
  return { ...trip, visitor, memberId: visitor.uid };
}

describe('a join request', () => {
  test("appears in the owner's list", async () => {
    const { owner, tripId, visitor } = await createTripWithRequest();

    expect((await owner.callFunction('listInvitations')).joinRequests).toEqual([
      { tripId, title: 'Lake weekend', userId: visitor.uid, displayName: 'Visitor' },
    ]);
  });

  test('gives the role that the owner approves', async () => {
    const { owner, tripId, memberId } = await createTripWithRequest();

    await updateMembership(owner, 'setRole', { tripId, memberId, role: 'editor' });

    expect((await readStoredTrip(tripId)).memberRoles[memberId]).toBe('editor');
    expect((await owner.callFunction('listInvitations')).joinRequests).toEqual([]);
  });

  test('gives nothing when the owner declines', async () => {
    const { owner, tripId, memberId } = await createTripWithRequest();

    await updateMembership(owner, 'removeMember', { tripId, memberId });

    expect(await readMembers(tripId)).toEqual([]);
    expect((await readStoredTrip(tripId)).memberIds).toEqual([owner.uid]);
  });

  test('from a member changes nothing', async () => {
    const { tripId, token, member } = await createTripWithMember('editor');

    await updateMembership(member, 'requestToJoin', { token });

    expect(await readMembers(tripId)).toMatchObject([{ status: 'accepted', role: 'editor' }]);
  });

  test('needs a valid link', async () => {
    const { owner, tripId, token } = await createLinkedTrip();
    await owner.callFunction('updateShareLink', { tripId, isEnabled: false });

    const result = updateMembership(await createTravelerClient(), 'requestToJoin', { token });

    await expect(result).rejects.toMatchObject(createRefusal('link-invalid'));
  });

  test('is refused after ten in a day', async () => {
    const { token, visitor } = await createTripWithRequest();
    const requestToJoin = () => updateMembership(visitor, 'requestToJoin', { token });
    for (let index = 1; index < 10; index += 1) await requestToJoin();

    await expect(requestToJoin()).rejects.toMatchObject(createRefusal('rate-limited'));
  });
});

describe('a member', () => {
  test('loses access when the owner removes them', async () => {
    const { owner, tripId, member, memberId } = await createTripWithMember('editor');

    await updateMembership(owner, 'removeMember', { tripId, memberId });

    await expect(getDoc(doc(member.firestore, 'trips', tripId))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('cannot write after a demotion', async () => {
    const { owner, tripId, stopIds, member, memberId } = await createTripWithMember('editor');
    await updateMembership(owner, 'setRole', { tripId, memberId, role: 'viewer' });

    const edit = { entityId: stopIds[0], body: { note: 'Changed' } };
    await member.callFunction('syncTrip', createSyncRequest(tripId, [edit]));

    expect((await readStoredTrip(tripId)).stops[0].note).toBe('Original');
  });

  test('leaves no trace on the trip after leaving', async () => {
    const { tripId, member } = await createTripWithMember('viewer');

    await updateMembership(member, 'leaveTrip', { tripId });

    expect(JSON.stringify(await readStoredTrip(tripId))).not.toContain(member.uid);
    expect(await readMembers(tripId)).toEqual([]);
  });
});

test.each([
  ['removeMember', {}],
  ['setRole', { role: 'viewer' }],
])('%s does not apply to the owner', async (action, data) => {
  const { owner, tripId } = await createLinkedTrip();

  const result = updateMembership(owner, action, { tripId, memberId: owner.uid, ...data });

  await expect(result).rejects.toMatchObject(createRefusal('member-missing'));
});

test("removeUserSharing removes one user's memberships, requests and invitations", async () => {
  const { tripId: joinedTripId, member } = await createTripWithMember('editor');
  const requestedTrip = await createLinkedTrip();
  await updateMembership(member, 'requestToJoin', { token: requestedTrip.token });
  await seedInvitation(requestedTrip.tripId, member.email);
  await seedInvitation(requestedTrip.tripId, 'other@example.com');

  await removeUserSharing(member);

  expect(JSON.stringify(await readStoredTrip(joinedTripId))).not.toContain(member.uid);
  expect(await readMembers(joinedTripId)).toEqual([]);
  expect(await readMembers(requestedTrip.tripId)).toMatchObject([
    { inviteEmail: 'other@example.com' },
  ]);
});
