import { getAuth } from 'firebase-admin/auth';
import { getAdminApp } from '../common/admin.js';

export function getAdminAuth() {
  return getAuth(getAdminApp());
}

/** Returns the Auth record that matches `{ uid }` or `{ email }`, or null. */
export async function findAuthUser(identifier) {
  const { users } = await getAdminAuth().getUsers([identifier]);
  return users[0] ?? null;
}

/** Adds `claims` to the record's custom claims, which `setCustomUserClaims` would replace. */
export function addCustomClaims(authUser, claims) {
  return getAdminAuth().setCustomUserClaims(authUser.uid, { ...authUser.customClaims, ...claims });
}
