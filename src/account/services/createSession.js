import { getIdToken, getIdTokenResult, onIdTokenChanged, reload, signOut } from 'firebase/auth';
import isEqual from 'lodash.isequal';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { logUnlessOffline } from './accountErrors.js';
import { readStoredValue, writeCachedValue } from './storedValue.js';

const SESSION_KEY = 'session';

function createSessionUser({ uid, email, displayName, emailVerified }) {
  return {
    uid,
    email,
    displayName: displayName ?? '',
    isEmailVerified: emailVerified,
    isModerator: false,
  };
}

/**
 * Holds `sessionStore`: `{ status: 'loading'|'guest'|'signedIn', user, endReason }`. `user` is
 * `{ uid, email, displayName, isEmailVerified, isModerator }` or null. `endReason` is 'revoked'
 * after Auth ended the session, 'deleted' after the account's deletion, and otherwise null.
 *
 * Firebase reloads a persisted user over the network before it reports it, which takes up to 60 s
 * when the server stalls. So the store starts from its own stored copy, and Auth then corrects it.
 */
export function createSession({ adapters, operationQueue }) {
  const { backend, storage } = adapters;
  const { auth } = backend;
  const sessionStore = createStore(() => ({ status: 'loading', user: null, endReason: null }));
  // Auth's events wait for a running sign-in or sign-out, so no intermediate state is published.
  const runExclusively = pLimit(1);

  const getUser = () => sessionStore.getState().user;

  async function setUser(user, endReason = null) {
    const state = { status: user ? 'signedIn' : 'guest', user, endReason };
    if (isEqual(state, sessionStore.getState())) return;
    const queueSwitch = user?.uid !== getUser()?.uid && operationQueue.setUser(user?.uid ?? null);
    const cacheWrite = writeCachedValue(storage, SESSION_KEY, user);
    sessionStore.setState(state);
    await Promise.all([queueSwitch, cacheWrite]);
  }

  /** Changes fields of the session's user, unless the session of `uid` has ended. */
  async function updateUser(uid, fields) {
    if (getUser()?.uid === uid) await setUser({ ...getUser(), ...fields });
  }

  async function loadClaims(authUser) {
    const { claims } = await getIdTokenResult(authUser);
    await updateUser(authUser.uid, {
      isEmailVerified: claims.email_verified === true,
      isModerator: claims.moderator === true,
    });
  }

  /** Fetches a new ID token, which carries a verification or a role granted since the last one. */
  async function refreshClaims() {
    await auth.authStateReady();
    const authUser = auth.currentUser;
    if (!authUser) return;
    await reload(authUser);
    await getIdToken(authUser, true);
    await loadClaims(authUser);
  }

  async function removeUserData(uid) {
    await operationQueue.setUser(null);
    try {
      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => key.startsWith(`user:${uid}:`)));
    } catch (error) {
      // The sign-out goes ahead: no other account reads keys under this prefix.
      console.warn(`cannot remove the storage keys of user ${uid}`, error);
    }
  }

  /** Unsynced changes stay on the device, and sync when the same account signs in again. */
  async function revokeSession(uid) {
    const { userQueue, operations } = operationQueue.store.getState();
    if (userQueue && operations.length === 0) await removeUserData(uid);
    await setUser(null, 'revoked');
  }

  async function applyAuthState() {
    const authUser = auth.currentUser;
    if (!authUser) {
      if (getUser()) await revokeSession(getUser().uid);
      return;
    }
    if (authUser.uid !== getUser()?.uid) await setUser(createSessionUser(authUser));
    // Offline, an expired token cannot be renewed, and the stored claims stay in effect.
    loadClaims(authUser).catch(logUnlessOffline);
  }

  /** Publishes the signed-in Auth user. Call it inside `runExclusively`. */
  function beginSession({ displayName }) {
    return setUser({ ...createSessionUser(auth.currentUser), displayName });
  }

  /** Signs out and removes the account's data from the device. Call it inside `runExclusively`. */
  async function endSession(endReason) {
    await auth.authStateReady();
    // An unreadable queue may hold edits of which the traveler could not be warned.
    const { loadError } = operationQueue.store.getState();
    if (getUser() && !loadError) await removeUserData(getUser().uid);
    await signOut(auth);
    await setUser(null, endReason);
  }

  async function restoreSession() {
    const storedUser = await readStoredValue(storage, SESSION_KEY);
    await setUser(storedUser ?? (auth.currentUser && createSessionUser(auth.currentUser)));
  }

  function startSession() {
    runExclusively(restoreSession);
    return onIdTokenChanged(auth, () => runExclusively(applyAuthState));
  }

  return {
    sessionStore,
    getUser,
    updateUser,
    refreshClaims,
    runExclusively,
    beginSession,
    endSession,
    start: startSession,
  };
}
