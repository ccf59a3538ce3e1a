import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';
import { editableProfileSchema } from '../domain/account.js';
import { findAuthUser } from './adminAuth.js';

async function getLiveAuthUser(uid) {
  const authUser = await findAuthUser({ uid });
  if (!authUser) {
    throw createRefusal('permission-denied', 'account-deleted', `Auth has no user ${uid}`);
  }
  if (authUser.customClaims?.deleting) {
    throw createRefusal('failed-precondition', 'deletion-started', `user ${uid} is being deleted`);
  }
  return authUser;
}

/**
 * Creates `users/{uid}` unless it exists, and returns its `{ displayName }`. Auth is read after
 * the document: deletion sets the `deleting` claim before it removes the document, so a concurrent
 * call cannot recreate it.
 */
export function ensureProfile(uid, editableFields) {
  const database = getDatabase();
  const profileReference = database.doc(`users/${uid}`);

  return database.runTransaction(async (transaction) => {
    const profile = await transaction.get(profileReference);
    if (profile.exists) return { displayName: profile.get('displayName') };

    const authUser = await getLiveAuthUser(uid);
    transaction.create(profileReference, {
      ...editableFields,
      email: authUser.email,
      role: authUser.customClaims?.moderator ? 'moderator' : 'traveler',
      createdAt: Date.now(),
    });
    return { displayName: editableFields.displayName };
  });
}

export const requestSchema = editableProfileSchema;

export function handleRequest(editableFields, caller) {
  return ensureProfile(caller.uid, editableFields);
}
