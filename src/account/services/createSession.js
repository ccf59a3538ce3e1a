import { getIdTokenResult, onIdTokenChanged } from 'firebase/auth';
import isEqual from 'lodash.isequal';
import { createStore } from 'zustand/vanilla';
import { readStoredValue, writeCachedValue } from './storedValue.js';

const SESSION_KEY = 'session';

/**
 * Holds `sessionStore`: `{ status: 'loading'|'guest'|'signedIn', user }`, where `user` is
 * `{ uid, email, displayName, isEmailVerified, isModerator }` or null.
 *
 * Firebase reloads a persisted user over the network before it reports it, which takes up to 60 s
 * when the server stalls. So the store starts from its own stored copy, and Auth then corrects it.
 */
export function createSession({ backend: { auth }, storage }) {
  const sessionStore = createStore(() => ({ status: 'loading', user: null }));
  let isAuthenticating = false;

  const getUser = () => sessionStore.getState().user;

  async function setUser(user) {
    const state = { status: user ? 'signedIn' : 'guest', user };
    if (isEqual(state, sessionStore.getState())) return;
    sessionStore.setState(state);
    await writeCachedValue(storage, SESSION_KEY, user);
  }

  /** Changes fields of the session's user, unless the session of `uid` has ended. */
  async function updateUser(uid, fields) {
    if (getUser()?.uid === uid) await setUser({ ...getUser(), ...fields });
  }

  async function loadClaims(authUser) {
    try {
      const { claims } = await getIdTokenResult(authUser);
      await updateUser(authUser.uid, {
        isEmailVerified: claims.email_verified === true,
        isModerator: claims.moderator === true,
      });
    } catch (error) {
      // Offline, an expired token cannot be renewed, and the stored claims stay in effect.
      if (error.code !== 'auth/network-request-failed') console.warn('cannot read claims', error);
    }
  }

  async function applyAuthUser(authUser) {
    if (!authUser) return setUser(null);
    if (authUser.uid !== getUser()?.uid) {
      const { uid, email, displayName, emailVerified: isEmailVerified } = authUser;
      await setUser({ uid, email, displayName, isEmailVerified, isModerator: false });
    }
    return loadClaims(authUser);
  }

  /** Runs `signIn`, and publishes the resulting Auth user only after all of its steps. */
  async function authenticate(signIn) {
    isAuthenticating = true;
    try {
      await signIn();
    } finally {
      isAuthenticating = false;
      await applyAuthUser(auth.currentUser);
    }
  }

  function start() {
    readStoredValue(storage, SESSION_KEY).then((storedUser) => {
      if (sessionStore.getState().status === 'loading') setUser(storedUser);
    });
    return onIdTokenChanged(auth, (authUser) => {
      if (!isAuthenticating) applyAuthUser(authUser);
    });
  }

  return { sessionStore, authenticate, updateUser, start };
}
