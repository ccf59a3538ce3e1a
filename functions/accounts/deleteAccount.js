import { z } from 'zod';
import { getDatabase } from '../common/admin.js';
import { drainQuery } from '../common/drainQuery.js';
import { createRefusal } from '../common/errors.js';
import { removeUserSharing } from '../sharing/removeUserSharing.js';
import { anonymizeSuggestions } from '../suggestions/anonymizeSuggestions.js';
import { deleteOwnedTrips } from '../trips/deleteTripData.js';
import { addCustomClaims, findAuthUser, getAdminAuth } from './adminAuth.js';

const MAX_SIGN_IN_AGE_SECONDS = 300;

function deleteFavourites(uid) {
  const query = getDatabase().collection('favourites').where('userId', '==', uid);
  return drainQuery(query, (batch, reference) => batch.delete(reference));
}

// Each signed-in device of the account calls the function, so another run may have finished.
function ignoreMissingUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

/**
 * Deletes the account `uid` and its data. Every step is idempotent. The profile goes first, which
 * blocks the user's writes; the Auth record goes last, so an interrupted run can be repeated.
 */
export async function deleteAccountData(uid) {
  const authUser = await findAuthUser({ uid });
  if (authUser) await addCustomClaims(authUser, { deleting: true }).catch(ignoreMissingUser);
  await getDatabase().doc(`users/${uid}`).delete();

  await deleteFavourites(uid);
  await deleteOwnedTrips(uid);
  // Sign-up accepts any address, so invitations to an unverified one may be another person's.
  await removeUserSharing({ uid, email: authUser?.emailVerified ? authUser.email : null });
  await anonymizeSuggestions(uid);
  await getAdminAuth().deleteUser(uid).catch(ignoreMissingUser);
}

export const requestSchema = z.strictObject({});

export async function handleRequest(_data, { uid, authTimeSeconds }) {
  const signInAgeSeconds = Math.floor(Date.now() / 1000) - authTimeSeconds;
  // Without a profile the deletion has already been authorised, and any session may complete it.
  const hasProfile = (await getDatabase().doc(`users/${uid}`).get()).exists;
  if (hasProfile && signInAgeSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    const message = `auth_time must be at most ${MAX_SIGN_IN_AGE_SECONDS} s old, got ${signInAgeSeconds} s`;
    throw createRefusal('failed-precondition', 'sign-in-required', message);
  }
  await deleteAccountData(uid);
}
