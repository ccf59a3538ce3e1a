import { randomBytes } from 'node:crypto';
import { getDatabase } from '../common/admin.js';
import { createRefusal } from '../common/errors.js';
import { getLiveTrip, getTripReference } from './tripAccess.js';

// 144 bits. Hexadecimal, because chat apps cut a trailing "-" or "_" off a link.
const TOKEN_BYTE_COUNT = 18;
const TOKEN_PATTERN = new RegExp(`^[0-9a-f]{${TOKEN_BYTE_COUNT * 2}}$`);

export function createShareToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

/**
 * Returns `{ tripReference, trip, includesCosts }`, or null when `token` is malformed, unknown,
 * revoked or replaced, or its trip is deleted.
 */
export async function findLinkedTrip(token) {
  if (!TOKEN_PATTERN.test(token)) return null;
  const query = getDatabase().collection('shareLinks').where('shareToken', '==', token).limit(1);
  const [link] = (await query.get()).docs;
  if (!link) return null;

  const tripReference = getTripReference(link.id);
  const trip = getLiveTrip(await tripReference.get());
  return trip && { tripReference, trip, includesCosts: link.get('includesCosts') };
}

/** Returns the result of `findLinkedTrip`, and refuses every invalid token alike. */
export async function requireLinkedTrip(token) {
  const linkedTrip = await findLinkedTrip(token);
  if (!linkedTrip) throw createRefusal('not-found', 'link-invalid', 'token matches no share link');
  return linkedTrip;
}
