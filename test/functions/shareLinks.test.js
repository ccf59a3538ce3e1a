import { doc, getDoc } from 'firebase/firestore';
import { createGuestClient, createTravelerClient } from '../support/clients.js';
import { createLinkedTrip, seedInvitation, seedMember } from '../support/sharing.js';
import { readStoredTrip, seedTrip, writeTripOperations } from '../support/trips.js';

const guest = createGuestClient();

function getSharedTrip(token, client = guest) {
  return client.callFunction('getSharedTrip', { token });
}

describe('updateShareLink', () => {
  test('a new link ends in a 144-bit token and hides costs', async () => {
    const owner = await createTravelerClient();
    const { tripId } = await seedTrip(owner);

    await owner.callFunction('updateShareLink', { tripId, isEnabled: true });

    const link = (await getDoc(doc(owner.firestore, 'shareLinks', tripId))).data();
    expect(link).toEqual({
      shareToken: expect.stringMatching(/^[0-9a-f]{36}$/),
      url: `${process.env.PUBLIC_BASE_URL}/t/${link.shareToken}`,
      includesCosts: false,
    });
  });

  test('a repeated request keeps the token', async () => {
    const { owner, tripId, token } = await createLinkedTrip();

    const link = await owner.callFunction('updateShareLink', { tripId, isEnabled: true });

    expect(link.shareToken).toBe(token);
  });

  test('the cost switch does not restore a revoked link', async () => {
    const { owner, tripId } = await createLinkedTrip();
    await owner.callFunction('updateShareLink', { tripId, isEnabled: false });

    const link = await owner.callFunction('updateShareLink', { tripId, includesCosts: true });

    expect(link).toEqual({ shareToken: null, url: null, includesCosts: true });
  });

  test('the token stays off the trip document', async () => {
    const { tripId, token } = await createLinkedTrip();

    expect(JSON.stringify(await readStoredTrip(tripId))).not.toContain(token);
  });

  test.each(['viewer', 'editor'])('a member with role %s cannot create a link', async (role) => {
    const member = await createTravelerClient();
    const { tripId } = await seedTrip(await createTravelerClient());
    await seedMember(tripId, member, role);

    const result = member.callFunction('updateShareLink', { tripId, isEnabled: true });

    await expect(result).rejects.toMatchObject({ details: { reason: 'owner-required' } });
  });
});

describe('getSharedTrip', () => {
  test('a guest gets no address, user id, deleted stop or hidden cost', async () => {
    const { owner, tripId, stopIds, token } = await createLinkedTrip({
      notes: 'Bring towels',
      stops: [{ name: 'Harbour', note: 'Ferry', estCost: 12.5 }, { name: 'Deleted stop' }],
    });
    await seedInvitation(tripId, 'guest@example.com');
    await writeTripOperations(owner, tripId, [{ entityId: stopIds[1], op: 'delete' }]);

    expect(await getSharedTrip(token)).toEqual({
      memberStatus: 'none',
      tripId: null,
      trip: {
        title: 'Lake weekend',
        notes: 'Bring towels',
        startDate: null,
        endDate: null,
        currency: 'EUR',
        stops: [
          {
            placeId: null,
            name: 'Harbour',
            lat: 47.6,
            lon: 9.9,
            date: null,
            note: 'Ferry',
            estCost: null,
          },
        ],
      },
    });
  });

  test('costs appear once the owner includes them', async () => {
    const { owner, tripId, token } = await createLinkedTrip({ stops: [{ estCost: 12.5 }] });

    await owner.callFunction('updateShareLink', { tripId, includesCosts: true });

    expect((await getSharedTrip(token)).trip.stops[0].estCost).toBe(12.5);
  });

  test('stops come in itinerary order', async () => {
    const { token } = await createLinkedTrip({
      stops: [3, 1, 2].map((position) => ({ name: `Position ${position}`, position })),
    });

    const { stops } = (await getSharedTrip(token)).trip;

    expect(stops.map(({ name }) => name)).toEqual(['Position 1', 'Position 2', 'Position 3']);
  });

  test('a member learns the id of the trip', async () => {
    const { owner, tripId, token } = await createLinkedTrip();

    expect(await getSharedTrip(token, owner)).toMatchObject({ memberStatus: 'accepted', tripId });
  });

  test.each([
    [true, 'invited'],
    [false, 'none'],
  ])('an invitee with isEmailVerified %s has status %s', async (isEmailVerified, memberStatus) => {
    const { tripId, token } = await createLinkedTrip();
    const invitee = await createTravelerClient({ isEmailVerified });
    await seedInvitation(tripId, invitee.email);

    expect(await getSharedTrip(token, invitee)).toMatchObject({ memberStatus });
  });
});

describe('an invalid link', () => {
  const setLinkEnabled = ({ owner, tripId }, isEnabled) =>
    owner.callFunction('updateShareLink', { tripId, isEnabled });
  const INVALID_TOKEN_FACTORIES = {
    async revoked(linkedTrip) {
      await setLinkEnabled(linkedTrip, false);
      return linkedTrip.token;
    },
    async replaced(linkedTrip) {
      await setLinkEnabled(linkedTrip, false);
      await setLinkEnabled(linkedTrip, true);
      return linkedTrip.token;
    },
    async deleted({ owner, tripId, token }) {
      await writeTripOperations(owner, tripId, [{ entityId: tripId, op: 'delete' }]);
      return token;
    },
    unknown: () => '0'.repeat(36),
    truncated: ({ token }) => token.slice(0, -1),
    malformed: () => 'not/a token',
    empty: () => '',
  };

  async function fetchResponse(path) {
    const response = await fetch(process.env.PUBLIC_BASE_URL + path);
    return { status: response.status, body: await response.text() };
  }

  test.each(Object.keys(INVALID_TOKEN_FACTORIES))(
    '%s: every reader gets one answer',
    async (kind) => {
      const token = await INVALID_TOKEN_FACTORIES[kind](await createLinkedTrip());
      const expectedResponse = await fetchResponse(`/t/${'f'.repeat(36)}`);

      await expect(getSharedTrip(token)).rejects.toMatchObject({
        code: 'functions/not-found',
        details: { reason: 'link-invalid' },
      });
      expect(expectedResponse).toEqual({
        status: 404,
        body: expect.stringContaining('Link no longer valid'),
      });
      expect(await fetchResponse(`/t/${token}`)).toEqual(expectedResponse);
      expect(await fetchResponse(`/gpx/${token}`)).toEqual(expectedResponse);
    },
  );
});
