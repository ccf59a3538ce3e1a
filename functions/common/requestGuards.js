import { z } from 'zod';
import { getDatabase } from './admin.js';
import { createRefusal } from './errors.js';

function getCaller({ auth, rawRequest }) {
  const token = auth?.token ?? {};
  return {
    uid: auth?.uid ?? null,
    email: token.email?.toLowerCase() ?? null,
    isEmailVerified: token.email_verified === true,
    isModerator: token.moderator === true,
    authTimeSeconds: token.auth_time ?? null,
    // Google's front end appends the peer address; earlier entries come from the client.
    ipAddress: rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? 'unknown',
  };
}

/** Returns the caller, with `profile` for the `account` and `moderator` levels, or throws. */
export async function authorizeCaller(request, access) {
  const caller = getCaller(request);
  if (access === 'anyone') return caller;
  if (!caller.uid) {
    throw createRefusal('unauthenticated', 'sign-in-required', 'request has no ID token');
  }
  if (access === 'signedIn') return caller;

  const profile = (await getDatabase().doc(`users/${caller.uid}`).get()).data();
  if (!profile) {
    throw createRefusal('permission-denied', 'account-missing', `users/${caller.uid} is missing`);
  }
  if (access === 'moderator' && !caller.isModerator) {
    throw createRefusal('permission-denied', 'moderator-required', 'moderator claim is missing');
  }
  return { ...caller, profile };
}

export function parseRequest({ data, rawRequest }, requestSchema, maxByteCount) {
  const byteCount = rawRequest.rawBody.length;
  if (byteCount > maxByteCount) {
    const message = `request must be at most ${maxByteCount} bytes, got ${byteCount}`;
    throw createRefusal('invalid-argument', 'request-too-large', message);
  }
  const result = requestSchema.safeParse(data ?? {});
  if (!result.success) {
    throw createRefusal('invalid-argument', 'invalid-request', z.prettifyError(result.error));
  }
  return result.data;
}
