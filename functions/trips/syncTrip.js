import { getDatabase } from '../common/admin.js';
import { createTripRepository } from './createTripRepository.js';
import { deleteTripContents } from './deleteTripData.js';
import { processSyncRequest } from './processSyncRequest.js';

export { syncRequestSchema as requestSchema } from './processSyncRequest.js';

export async function handleRequest(request, { uid, profile }) {
  const { tripId, operations } = request;
  const caller = { uid, displayName: profile.displayName };
  const response = await getDatabase().runTransaction(
    (transaction) => processSyncRequest(createTripRepository(transaction, tripId), request, caller),
    { readOnly: operations.length === 0 },
  );
  // If this fails, the device repeats its request and arrives here again.
  if (response.trip.deletedAt) await deleteTripContents(tripId);
  return response;
}
