import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Returns the Admin SDK app, which takes its project and credentials from the environment. */
export function getAdminApp() {
  return getApps()[0] ?? initializeApp();
}

export function getDatabase() {
  return getFirestore(getAdminApp());
}
