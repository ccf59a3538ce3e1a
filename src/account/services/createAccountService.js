import {
  EmailAuthProvider,
  createUserWithEmailAndPassword,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { MAX_DISPLAY_NAME_LENGTH, pickSettings } from '../../../functions/domain/account.js';
import { resolveLocale } from '../../../functions/domain/locales.js';
import {
  addRefusalReasons,
  createAccountError,
  getRefusalReason,
  logUnlessOffline,
} from './accountErrors.js';

const DELETION_TIMEOUT_MS = 60_000;

function getDefaultDisplayName(email) {
  return email.split('@')[0].slice(0, MAX_DISPLAY_NAME_LENGTH);
}

/** A repeated sign-up whose first attempt created the Auth user continues with that user. */
async function createAuthUser(auth, { email, password }) {
  try {
    await createUserWithEmailAndPassword(auth, email, password);
  } catch (error) {
    if (getRefusalReason(error) !== 'email-in-use') throw error;
    await signInWithEmailAndPassword(auth, email, password).catch(() => Promise.reject(error));
  }
}

/** The account's requests to the server. Each rejects with an error for `getErrorMessage`. */
export function createAccountService({ adapters, session, settingsStore }) {
  const { backend } = adapters;
  const { auth } = backend;
  const { runExclusively } = session;

  const requestDeletion = () =>
    backend.callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });

  function applyEmailLanguage() {
    const deviceLocale = resolveLocale(adapters.device.getLocale().languageTag);
    auth.languageCode = settingsStore.getState().locale ?? deviceLocale;
  }

  /** A new profile takes over the device's settings. An interrupted deletion is completed. */
  async function ensureProfile(displayName = getDefaultDisplayName(auth.currentUser.email)) {
    try {
      const settings = pickSettings(settingsStore.getState());
      return await backend.callFunction('ensureProfile', { displayName, ...settings });
    } catch (error) {
      if (getRefusalReason(error) !== 'deletion-started') throw error;
      await requestDeletion();
      throw createAccountError('account-deleted', error);
    }
  }

  /** The server refuses writes without a profile, so a failure here leaves the traveler a guest. */
  async function beginSessionWithProfile(displayName) {
    try {
      await session.beginSession(await ensureProfile(displayName));
    } catch (error) {
      await signOut(auth);
      throw error;
    }
  }

  function signIn({ email, password }) {
    return runExclusively(async () => {
      await signInWithEmailAndPassword(auth, email, password);
      await beginSessionWithProfile();
    });
  }

  async function sendVerificationEmail() {
    await auth.authStateReady();
    applyEmailLanguage();
    await sendEmailVerification(auth.currentUser);
  }

  function signUp({ displayName, ...credentials }) {
    return runExclusively(async () => {
      await createAuthUser(auth, credentials);
      await beginSessionWithProfile(displayName);
      if (!auth.currentUser.emailVerified) sendVerificationEmail().catch(logUnlessOffline);
    });
  }

  /** Resolves for an unknown address too, so the form does not reveal who has an account. */
  async function sendPasswordReset(email) {
    applyEmailLanguage();
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      if (error.code !== 'auth/user-not-found') throw error;
    }
  }

  async function confirmPassword(password) {
    await auth.authStateReady();
    const credential = EmailAuthProvider.credential(session.getUser().email, password);
    try {
      await reauthenticateWithCredential(auth.currentUser, credential);
    } catch (error) {
      const isWrongPassword = getRefusalReason(error) === 'invalid-credentials';
      throw isWrongPassword ? createAccountError('wrong-password', error) : error;
    }
  }

  function deleteAccount(password) {
    return runExclusively(async () => {
      await confirmPassword(password);
      await requestDeletion();
      await session.endSession('deleted');
    });
  }

  /** Runs when `users/{uid}` is absent: creates it, or clears the device of a deleted account. */
  function resolveMissingProfile(uid) {
    return runExclusively(async () => {
      if (auth.currentUser?.uid !== uid) return;
      try {
        await ensureProfile();
      } catch (error) {
        if (getRefusalReason(error) !== 'account-deleted') throw error;
        await session.endSession('deleted');
      }
    });
  }

  return {
    signIn: addRefusalReasons(signIn),
    signUp: addRefusalReasons(signUp),
    signOut: () => runExclusively(session.endSession),
    sendPasswordReset: addRefusalReasons(sendPasswordReset),
    sendVerificationEmail: addRefusalReasons(sendVerificationEmail),
    refreshClaims: addRefusalReasons(session.refreshClaims),
    deleteAccount: addRefusalReasons(deleteAccount),
    resolveMissingProfile,
  };
}
