import { createGuestClient, createTravelerClient } from './clients.js';

export const PERMISSION_DENIED = { code: 'permission-denied' };

/** `[description, createClient]` for each kind of caller who owns none of a test's documents. */
export const NON_OWNER_CLIENTS = [
  ['a guest', createGuestClient],
  ['another traveler', createTravelerClient],
  ['a moderator', () => createTravelerClient({ isModerator: true })],
];
