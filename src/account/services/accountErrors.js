import { isNetworkError } from '../../core/errors.js';

// With enumeration protection, which the emulator lacks, the first three are one code.
const REASONS_BY_AUTH_CODE = {
  'auth/invalid-credential': 'invalid-credentials',
  'auth/user-not-found': 'invalid-credentials',
  'auth/wrong-password': 'invalid-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-email': 'email-refused',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/weak-password': 'weak-password',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'sign-in-required',
};

/** Returns the reason for which Auth or a function refused a request, if there is one. */
export function getRefusalReason(error) {
  return error?.details?.reason ?? REASONS_BY_AUTH_CODE[error?.code];
}

/** Returns an error in the shape of a function's refusal, which `getErrorMessage` translates. */
export function createAccountError(reason, cause) {
  return Object.assign(new Error(`account request refused: ${reason}`, { cause }), {
    details: { reason },
  });
}

/** Wraps `action` so that the Auth errors it throws carry a refusal reason. */
export function addRefusalReasons(action) {
  return async (...actionArguments) => {
    try {
      return await action(...actionArguments);
    } catch (error) {
      const reason = REASONS_BY_AUTH_CODE[error.code];
      throw reason ? createAccountError(reason, error) : error;
    }
  };
}

/** Handles the failure of background work that runs again at its next trigger. */
export function logUnlessOffline(error) {
  if (!isNetworkError(error)) console.warn(error);
}
