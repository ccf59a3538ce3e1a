import { z } from 'zod';
import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';
import { emailSchema } from '../domain/account.js';
import { addCustomClaims, findAuthUser } from './adminAuth.js';

/**
 * Makes the account with the verified address `email` a moderator, and returns `{ displayName }`.
 * The claim is set before `role`, because the app refreshes its ID token when `role` changes.
 */
export async function grantModeratorRole(email) {
  const authUser = await findAuthUser({ email });
  const profile = authUser && (await getDatabase().doc(`users/${authUser.uid}`).get());
  if (!profile?.exists) {
    throw createRefusal('not-found', 'account-not-found', `no account has the email ${email}`);
  }
  // Sign-up accepts any address, so an unverified one does not identify its holder.
  if (!authUser.emailVerified) {
    throw createRefusal('failed-precondition', 'account-unverified', `${email} is not verified`);
  }
  await addCustomClaims(authUser, { moderator: true });
  await profile.ref.update({ role: 'moderator' });
  return { displayName: profile.get('displayName') };
}

export const requestSchema = z.strictObject({ email: emailSchema });

export function handleRequest({ email }) {
  return grantModeratorRole(email);
}
