import { randomUUID } from 'node:crypto';
import { getDatabase } from '../../functions/common/admin.js';
import { handleRequest as updateMembership } from '../../functions/sharing/updateMembership.js';
import { createGuestClient, createTravelerClient } from './clients.js';
import { seedInvitation, seedJoinRequest, seedMember, seedShareLink } from './sharing.js';
import { seedTrip } from './trips.js';

export const ROLES = [
  'guest',
  'stranger',
  // Signed in, has opened the link and asked to join.
  'linkReader',
  'unverifiedInvitee',
  'verifiedInvitee',
  'viewer',
  'editor',
  'removedMember',
  'owner',
  'moderator',
];

function createClient(role) {
  if (role === 'guest') return createGuestClient();
  return createTravelerClient({
    isEmailVerified: role !== 'unverifiedInvitee',
    isModerator: role === 'moderator',
  });
}

/** Returns a new client for each of `ROLES`, by role. */
export async function createRoleClients() {
  const entries = ROLES.map(async (role) => [role, await createClient(role)]);
  return Object.fromEntries(await Promise.all(entries));
}

async function seedFavourite({ uid }) {
  const placeId = randomUUID();
  const favourite = { userId: uid, placeId, placeJson: '{}', createdAt: Date.now() };
  await getDatabase().doc(`favourites/${uid}_${placeId}`).set(favourite);
  return `${uid}_${placeId}`;
}

/** Seeds a linked trip on which each of `clients` has its role, and a favourite of the owner. */
export async function seedAccessScenario(clients) {
  const { owner, removedMember } = clients;
  const { tripId, stopIds } = await seedTrip(owner, { stops: [{}] });
  const { shareToken } = await seedShareLink(owner, tripId);
  await seedJoinRequest(tripId, clients.linkReader, owner.uid);
  await seedInvitation(tripId, clients.unverifiedInvitee.email);
  const invitationId = await seedInvitation(tripId, clients.verifiedInvitee.email);
  await seedMember(tripId, clients.viewer, 'viewer');
  await seedMember(tripId, clients.editor, 'editor');
  await seedMember(tripId, removedMember, 'editor');
  await updateMembership({ action: 'removeMember', tripId, memberId: removedMember.uid }, owner);

  const favouriteId = await seedFavourite(owner);
  return { ...clients, tripId, stopId: stopIds[0], token: shareToken, invitationId, favouriteId };
}
