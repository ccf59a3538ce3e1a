import { HttpsError } from 'firebase-functions/https';

/**
 * Returns the error that a callable throws to refuse a request.
 * `code` is the gRPC status, `reason` a kebab-case identifier from which the app chooses a
 * translated sentence, and `message` is for developers.
 */
export function createRefusal(code, reason, message) {
  return new HttpsError(code, message, { reason });
}
