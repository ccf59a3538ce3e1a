import { randomUUID } from 'node:crypto';
import { doc, getDoc } from 'firebase/firestore';
import { MAX_MEMBER_COUNT } from '../../functions/domain/sharing.js';
import { createTravelerClient } from '../support/clients.js';
import {
  createLinkedTrip,
  readMail,
  readMembers,
  seedInvitation,
  seedMember,
} from '../support/sharing.js';
import { readStoredTrip, writeTripOperations } from '../support/trips.js';

const createAddress = (prefix = 'friend') => `${prefix}-${randomUUID()}@example.com`;
const createRefusal = (reason) => ({ details: { reason } });

function inviteMember({ owner, tripId }, email, role = 'viewer') {
  return owner.callFunction('inviteMember', { tripId, email, role });
}

async function listInvitations(client) {
  return (await client.callFunction('listInvitations')).invitations;
}

test('a join request from an unverified account does not block inviting its address', async () => {
  const trip = await createLinkedTrip();
  const visitor = await createTravelerClient({ isEmailVerified: false });
  await visitor.callFunction('updateMembership', { action: 'requestToJoin', token: trip.token });

  await expect(inviteMember(trip, visitor.email)).resolves.toEqual({ mailStatus: 'sent' });
});

describe('the invitation mail', () => {
  test('names the inviter, the trip and the role, as HTML and as text', async () => {
    const trip = await createLinkedTrip({ startDate: '2027-05-14', endDate: '2027-05-16' });
    const email = createAddress();

    await inviteMember(trip, email, 'editor');

    const [mail] = await readMail(email);
    expect(mail.subject).toBe('Trip Owner invited you to “Lake weekend”');
    for (const body of [mail.html, mail.text]) {
      expect(body).toContain('Lake weekend');
      expect(body).toMatch(/May 14\s–\s16, 2027/);
      expect(body).toContain('As an editor');
      expect(body).toContain(`${process.env.PUBLIC_BASE_URL}/invitation`);
    }
  });

  test('does not contain the share token', async () => {
    const trip = await createLinkedTrip();
    const email = createAddress();

    await inviteMember(trip, email);

    const [mail] = await readMail(email);
    expect(mail.html + mail.text).not.toContain(trip.token);
  });

  test('keeps markup, line breaks and placeholders in a title as text', async () => {
    const trip = await createLinkedTrip({ title: '<b>Tour</b> $t(mail.footer)\r\nX-Extra: 1' });
    const email = createAddress();

    await inviteMember(trip, email);

    const [mail] = await readMail(email);
    expect(mail.html).toContain('&lt;b&gt;Tour&lt;/b&gt;');
    expect(mail.subject).toContain('<b>Tour</b> $t(mail.footer)');
    expect(mail.headerNames).not.toContain('x-extra');
  });

  test('a failure is reported and the invitation stays', async () => {
    const trip = await createLinkedTrip();

    const result = await inviteMember(trip, createAddress('bounce'));

    expect(result).toEqual({ mailStatus: 'failed' });
    expect(await readMembers(trip.tripId)).toMatchObject([{ status: 'invited', ...result }]);
  });

  test('resending delivers it without a second invitation', async () => {
    const trip = await createLinkedTrip();
    const email = createAddress('bounce');
    await inviteMember(trip, email);

    await inviteMember(trip, email);

    expect(await readMail(email)).toHaveLength(1);
    expect(await readMembers(trip.tripId)).toMatchObject([{ mailStatus: 'sent' }]);
  });
});

describe('inviteMember refuses', () => {
  test("the owner's own address", async () => {
    const trip = await createLinkedTrip();

    const result = inviteMember(trip, trip.owner.email.toUpperCase());

    await expect(result).rejects.toMatchObject(createRefusal('invite-self'));
  });

  test('an existing member', async () => {
    const trip = await createLinkedTrip();
    const member = await createTravelerClient();
    await seedMember(trip.tripId, member, 'viewer');

    const result = inviteMember(trip, member.email);

    await expect(result).rejects.toMatchObject(createRefusal('already-member'));
  });

  test('someone who has asked to join', async () => {
    const trip = await createLinkedTrip();
    const visitor = await createTravelerClient();
    await visitor.callFunction('updateMembership', { action: 'requestToJoin', token: trip.token });

    const result = inviteMember(trip, visitor.email);

    await expect(result).rejects.toMatchObject(createRefusal('already-requested'));
  });

  test.each([
    ['two addresses', 'one@example.com, two@example.com', 'viewer'],
    ['the owner role', 'one@example.com', 'owner'],
  ])('%s', async (_description, email, role) => {
    const result = inviteMember(await createLinkedTrip(), email, role);

    await expect(result).rejects.toMatchObject(createRefusal('invalid-request'));
  });

  test('a sixth mail to one address in a day', async () => {
    const trip = await createLinkedTrip();
    const email = createAddress();
    for (let index = 0; index < 5; index += 1) await inviteMember(trip, email);

    await expect(inviteMember(trip, email)).rejects.toMatchObject(createRefusal('rate-limited'));
    expect(await readMail(email)).toHaveLength(5);
  });

  test('a 51st mail from one account in a day', async () => {
    const trip = await createLinkedTrip();
    for (const email of Array.from({ length: 10 }, () => createAddress())) {
      for (let index = 0; index < 5; index += 1) await inviteMember(trip, email);
    }

    const result = inviteMember(trip, createAddress());

    await expect(result).rejects.toMatchObject(createRefusal('rate-limited'));
  });

  test('one more person than a trip holds', async () => {
    const trip = await createLinkedTrip();
    await Promise.all(
      Array.from({ length: MAX_MEMBER_COUNT }, () => seedInvitation(trip.tripId, createAddress())),
    );

    const result = inviteMember(trip, createAddress());

    await expect(result).rejects.toMatchObject(createRefusal('member-limit'));
  });
});

describe('an invitation', () => {
  async function createInvitee(role) {
    const trip = await createLinkedTrip();
    const invitee = await createTravelerClient({ displayName: 'Invitee' });
    const memberId = await seedInvitation(trip.tripId, invitee.email, role);
    const answerInvitation = (action) =>
      invitee.callFunction('updateMembership', { action, tripId: trip.tripId });
    return { ...trip, invitee, memberId, answerInvitation };
  }

  test('waits for an account, whatever the case and spacing of the address', async () => {
    const trip = await createLinkedTrip();
    const email = createAddress();
    await inviteMember(trip, `  ${email.toUpperCase()} `, 'editor');

    const invitee = await createTravelerClient({ email });

    expect(await listInvitations(invitee)).toEqual([
      { tripId: trip.tripId, title: 'Lake weekend', inviterName: 'Trip Owner', role: 'editor' },
    ]);
  });

  test('is hidden from an unverified address', async () => {
    const { tripId } = await createLinkedTrip();
    const invitee = await createTravelerClient({ isEmailVerified: false });
    await seedInvitation(tripId, invitee.email);

    expect(await listInvitations(invitee)).toEqual([]);
  });

  test('gives its role when accepted', async () => {
    const { tripId, invitee, answerInvitation } = await createInvitee('editor');

    await answerInvitation('acceptInvitation');

    const trip = (await getDoc(doc(invitee.firestore, 'trips', tripId))).data();
    expect(trip.memberRoles[invitee.uid]).toBe('editor');
    expect(trip.memberNames[invitee.uid]).toBe('Invitee');
    expect(await readMembers(tripId)).toMatchObject([{ id: invitee.uid, status: 'accepted' }]);
  });

  test('gives the role that the owner chose last', async () => {
    const { owner, tripId, invitee, memberId, answerInvitation } = await createInvitee('editor');
    await owner.callFunction('updateMembership', {
      action: 'setRole',
      tripId,
      memberId,
      role: 'viewer',
    });

    await answerInvitation('acceptInvitation');

    expect((await readStoredTrip(tripId)).memberRoles[invitee.uid]).toBe('viewer');
  });

  test('is deleted when declined', async () => {
    const { tripId, answerInvitation } = await createInvitee();

    await answerInvitation('declineInvitation');

    expect(await readMembers(tripId)).toEqual([]);
  });

  test('cannot be accepted after the owner cancels it', async () => {
    const { owner, tripId, memberId, answerInvitation } = await createInvitee();
    await owner.callFunction('updateMembership', { action: 'removeMember', tripId, memberId });

    const result = answerInvitation('acceptInvitation');

    await expect(result).rejects.toMatchObject(createRefusal('invitation-missing'));
  });

  test('disappears with its trip', async () => {
    const { owner, tripId, invitee } = await createInvitee();

    await writeTripOperations(owner, tripId, [{ entityId: tripId, op: 'delete' }]);

    expect(await listInvitations(invitee)).toEqual([]);
  });
});
