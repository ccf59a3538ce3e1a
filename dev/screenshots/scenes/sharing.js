import { createAccount } from '../../../test/support/clients.js';
import {
  seedInvitation,
  seedJoinRequest,
  seedMember,
  seedShareLink,
} from '../../../test/support/sharing.js';
import { seedTrip } from '../../../test/support/trips.js';
import { createCycleTour } from '../../seed/seedSharing.js';

const TRIP_TITLE = new RegExp(createCycleTour().title);
let accountCount = 0;

function createNamedAccount(name, options) {
  accountCount += 1;
  const email = `${name.toLowerCase()}${accountCount}@example.com`;
  return createAccount({ email, displayName: name, ...options });
}

/** Each scene has accounts and a trip of its own, so that none depends on another. */
async function seedTour({ hasLink = true } = {}) {
  const owner = await createNamedAccount('Owner');
  const { tripId } = await seedTrip(owner, createCycleTour());
  const link = hasLink && (await seedShareLink(owner, tripId, { includesCosts: true }));
  return { owner, tripId, token: link.shareToken };
}

async function seedGroupTour() {
  const tour = await seedTour();
  const editor = await createNamedAccount('Cyclist');
  await seedMember(tour.tripId, editor, 'editor');
  await seedInvitation(tour.tripId, 'invitee@example.com');
  return { ...tour, editor };
}

async function openTrips(preview, account) {
  await preview.signIn(account);
  await preview.openTab('Trips');
}

async function openShareScreen(preview, { owner }, network = 'online') {
  await openTrips(preview, owner);
  await preview.press(TRIP_TITLE);
  await preview.waitForText('Bakery');
  await preview.setNetwork(network);
  await preview.press('Share');
}

async function submitInvitation(preview, email) {
  await openShareScreen(preview, await seedGroupTour());
  await preview.press('Invite by email');
  await preview.typeText('Email', email);
  await preview.press('Send invitation');
}

async function openLink({ page }, token) {
  await page.goto(new URL(`/t/${token}`, page.url()).href);
}

async function openJoinRequest(preview) {
  const tour = await seedGroupTour();
  const visitor = await createNamedAccount('Visitor');
  await seedJoinRequest(tour.tripId, { ...visitor, isEmailVerified: false }, tour.owner.uid);
  await openTrips(preview, tour.owner);
  await preview.press(/asks to join/);
  await preview.waitForText('Approve');
}

const STEPS_BY_SCENE = {
  async 'share-new'(preview) {
    await openShareScreen(preview, await seedTour({ hasLink: false }));
    await preview.waitForText('Create link');
  },
  async 'share-people'(preview) {
    await openShareScreen(preview, await seedGroupTour());
    await preview.waitForText('Revoke link');
  },
  async 'share-loading'(preview) {
    await openShareScreen(preview, await seedTour(), 'stalled');
  },
  async 'share-offline'(preview) {
    await openShareScreen(preview, await seedTour(), 'offline');
    await preview.waitForText('Needs connection');
  },
  async 'share-error'(preview) {
    await openShareScreen(preview, await seedTour(), 'unreachable');
    await preview.waitForText('Retry');
  },
  'share-join-request': openJoinRequest,
  async 'share-approve'(preview) {
    await openJoinRequest(preview);
    await preview.press('Approve');
  },
  async 'share-invitee-menu'(preview) {
    await openShareScreen(preview, await seedGroupTour());
    await preview.pressText('invitee@example.com');
  },
  async 'share-mail-failed'(preview) {
    await submitInvitation(preview, 'bounce.with.a.rather.long.address@example.com');
    await preview.scrollToText('Email not sent');
  },
  async 'share-as-member'(preview) {
    await openTrips(preview, (await seedGroupTour()).editor);
    await preview.press(TRIP_TITLE);
    await preview.press('People');
  },
  async 'invite-error'(preview) {
    await submitInvitation(preview, 'friend@');
  },
  async 'invitations-open'(preview) {
    const { owner, tripId } = await seedTour();
    await seedJoinRequest(tripId, await createNamedAccount('Visitor'), owner.uid);
    const otherTrip = await seedTrip(await createNamedAccount('Friend'), { title: 'Coast by van' });
    await seedInvitation(otherTrip.tripId, owner.email, 'editor');
    await openTrips(preview, owner);
    await preview.waitForText('Accept');
  },
  async 'invitations-unverified'(preview) {
    await openTrips(preview, await createNamedAccount('Invitee', { isEmailVerified: false }));
    await preview.waitForText('Confirm your email address');
  },
  async 'link-guest'(preview) {
    await openLink(preview, (await seedTour()).token);
    await preview.waitForText('Request to join');
  },
  async 'link-requested'(preview) {
    await openTrips(preview, await createNamedAccount('Visitor'));
    await openLink(preview, (await seedTour()).token);
    await preview.press('Request to join');
    await preview.waitForText(/Request sent/);
  },
  async 'link-member'(preview) {
    const { owner, token } = await seedTour();
    await openTrips(preview, owner);
    await openLink(preview, token);
    await preview.waitForText('Open in my trips');
  },
  async 'link-invalid'(preview) {
    await openLink(preview, 'revoked');
    await preview.waitForText('Link no longer valid');
  },
  async 'link-loading'(preview) {
    await preview.setNetwork('stalled');
    await openLink(preview, 'any');
    await preview.page.getByRole('progressbar').first().waitFor();
  },
};

export const SCENES = [
  ...Object.entries(STEPS_BY_SCENE).map(([name, prepare]) => ({ name, prepare })),
  {
    name: 'link-offline',
    path: '/t/any',
    device: { isConnected: false },
    prepare: (preview) => preview.waitForText('Needs connection'),
  },
];
