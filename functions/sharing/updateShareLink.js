import { z } from 'zod';
import { getDatabase } from '../common/admin.js';
import { DEFAULT_SHARE_LINK } from '../domain/sharing.js';
import { idSchema } from '../domain/trip.js';
import { getPublicUrl } from './params.js';
import { createShareToken } from './shareLinks.js';
import { getTripReference, readOwnedTrip } from './tripAccess.js';

export const requestSchema = z.strictObject({
  tripId: idSchema,
  isEnabled: z.boolean().optional(),
  includesCosts: z.boolean().optional(),
});

/**
 * Creates or revokes a trip's link, or sets whether it includes costs. An omitted field keeps its
 * value. Enabling an enabled link keeps its token, so a retry does not break a link already sent.
 */
export function handleRequest({ tripId, isEnabled, includesCosts }, caller) {
  const database = getDatabase();
  const linkReference = database.doc(`shareLinks/${tripId}`);

  return database.runTransaction(async (transaction) => {
    await readOwnedTrip(transaction, getTripReference(tripId), caller);
    const stored = (await transaction.get(linkReference)).data() ?? DEFAULT_SHARE_LINK;

    const hasToken = isEnabled ?? stored.shareToken !== null;
    const shareToken = hasToken ? (stored.shareToken ?? createShareToken()) : null;
    const link = {
      shareToken,
      url: shareToken && getPublicUrl(`/t/${shareToken}`),
      includesCosts: includesCosts ?? stored.includesCosts,
    };
    transaction.set(linkReference, link);
    return link;
  });
}
