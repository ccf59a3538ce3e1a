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
 * Creates `users/{uid}` unless it exists. Auth is read after the document: deletion sets the
 * `deleting` claim before it removes the document, so a concurrent call cannot recreate it.
 */
export async function createProfile(uid, editableFields) {
  const database = getDatabase();
  const profileReference = database.doc(`users/${uid}`);

  await database.runTransaction(async (transaction) => {
    if ((await transaction.get(profileReference)).exists) return;
    const authUser = await getLiveAuthUser(uid);
    transaction.create(profileReference, {
      ...editableFields,
      email: authUser.email,
      role: authUser.customClaims?.moderator ? 'moderator' : 'traveler',
      createdAt: Date.now(),
    });
  });
}

export const requestSchema = editableProfileSchema;

export async function handleRequest(editableFields, caller) {
  await createProfile(caller.uid, editableFields);
}
