import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { getAdminApp, getDatabase } from '../../functions/common/admin.js';
import { createBackend } from '../../src/adapters/createBackend.js';
import { addTeardown } from './teardown.js';

function getPort(variableName) {
  return Number(process.env[variableName].split(':')[1]);
}

export function getEmulatorPorts() {
  return {
    auth: getPort('FIREBASE_AUTH_EMULATOR_HOST'),
    firestore: getPort('FIRESTORE_EMULATOR_HOST'),
    functions: getPort('FUNCTIONS_EMULATOR_HOST'),
  };
}

export async function closeClient({ app, firestore }) {
  await terminate(firestore);
  await deleteApp(app);
}

/** Returns a signed-out backend adapter that the caller must close. */
export function openClient({
  ports = getEmulatorPorts(),
  authPersistence = inMemoryPersistence,
  appName = randomUUID(),
} = {}) {
  return createBackend({
    firebaseConfig: { projectId: process.env.GCLOUD_PROJECT, apiKey: 'demo-key' },
    authPersistence,
    emulators: { host: '127.0.0.1', ports },
    appName,
  });
}

/** Returns `{ auth, firestore, callFunction }` for a guest. It closes after the test file. */
export function createGuestClient() {
  const client = openClient();
  addTeardown(() => closeClient(client), { scope: 'file' });
  return client;
}

/** Creates an Auth user and its `users` document. Returns `{ uid, email, password, displayName }`. */
export async function createAccount({
  email = `${randomUUID()}@example.com`,
  displayName = 'Test Traveler',
  isEmailVerified = true,
  isModerator = false,
} = {}) {
  const password = randomUUID();
  const auth = getAuth(getAdminApp());
  const { uid } = await auth.createUser({
    email,
    password,
    displayName,
    emailVerified: isEmailVerified,
  });
  if (isModerator) await auth.setCustomUserClaims(uid, { moderator: true });
  await getDatabase()
    .doc(`users/${uid}`)
    .set({
      email,
      displayName,
      role: isModerator ? 'moderator' : 'traveler',
      locale: null,
      units: null,
      theme: 'system',
      diagnosticsOptIn: true,
      createdAt: Date.now(),
    });
  return { uid, email, password, displayName };
}

/** Returns a client that is signed in to `account`, merged with the account's fields. */
async function createSignedInClient(account) {
  const client = createGuestClient();
  await signInWithEmailAndPassword(client.auth, account.email, account.password);
  return { ...client, ...account };
}

/** Creates an account (see `createAccount`) and returns a client that is signed in to it. */
export async function createTravelerClient(accountOptions) {
  return createSignedInClient(await createAccount(accountOptions));
}
