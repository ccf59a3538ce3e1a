import isEqual from 'lodash.isequal';
import {
  CONFLICT_REASONS,
  isRestoreOperation,
  MAX_BATCH_OPERATION_COUNT,
} from '../../../functions/domain/tripOperations.js';

const REQUEST_TIMEOUT_MS = 30_000;
// Small enough to get through a weak signal within the timeout.
const MAX_BATCH_CHARACTER_COUNT = 100_000;
const ACCESS_LOSS_REASONS = [CONFLICT_REASONS.tripDeleted, CONFLICT_REASONS.notAMember];

function takeBatch(operations) {
  let characterCount = 0;
  return operations.slice(0, MAX_BATCH_OPERATION_COUNT).filter((operation) => {
    characterCount += JSON.stringify(operation.body).length;
    return characterCount <= MAX_BATCH_CHARACTER_COUNT;
  });
}

function createRequestOperation(operation, knownVersion) {
  const { sequenceNumber, entity, entityId, op, body } = operation;
  // A field edit is rebased onto the newest known rows, so the last write wins. A delete keeps the
  // version that the traveler saw, so it never removes an edit that they have not seen.
  const baseVersion = op === 'upsert' ? knownVersion : operation.baseVersion;
  return { sequenceNumber, entity, entityId, op, body, baseVersion };
}

function isTripDeletion({ entity, op }) {
  return entity === 'trip' && op === 'delete';
}

/** Returns true when `later`, once applied, decides what the refused delete `earlier` asked. */
function supersedesDelete(later, earlier) {
  return (
    earlier.conflictReason === CONFLICT_REASONS.editedElsewhere &&
    earlier.entityId === later.entityId &&
    earlier.sequenceNumber < later.sequenceNumber &&
    (later.op === 'delete' || isRestoreOperation(later))
  );
}

/**
 * Returns the client side of the sync protocol for one user. The caller runs one `flush` at a
 * time. Rows reach the local copies only through `syncTrip` responses, so they arrive in order.
 */
export function createSyncEngine({ userQueue, tripCopies, callFunction }) {
  // By trip id: the trip as last listed, or null when only the server can tell whether it changed.
  const tripsToCheck = new Map();

  function getOperations(tripId) {
    return userQueue.store.getState().operations.filter((item) => item.tripId === tripId);
  }

  function getPendingOperations(tripId) {
    return getOperations(tripId).filter(({ conflictReason }) => !conflictReason);
  }

  function isCopyCurrent(tripId, listedTrip) {
    const trip = tripCopies.getCopy(tripId)?.trip;
    if (!trip || !listedTrip) return false;
    return listedTrip.version < trip.version || isEqual(listedTrip, trip);
  }

  async function settleOperations(tripId, batch, outcomes) {
    const settled = outcomes.map(({ conflictReason }, index) => ({
      ...batch[index],
      conflictReason,
    }));
    const applied = settled.filter(({ conflictReason }) => !conflictReason);
    await userQueue.update(settled.filter(({ conflictReason }) => conflictReason));
    const superseded = getOperations(tripId).filter(
      (earlier) =>
        earlier.conflictReason && applied.some((item) => supersedesDelete(item, earlier)),
    );
    await userQueue.remove([...superseded, ...applied]);
  }

  async function handleAccessLoss(tripId, conflictReason) {
    const operations = getOperations(tripId);
    await tripCopies.removeCopy(tripId);
    if (getPendingOperations(tripId).some(isTripDeletion)) {
      await userQueue.remove(operations);
    } else {
      await userQueue.update(operations.map((operation) => ({ ...operation, conflictReason })));
    }
  }

  async function sendBatch(tripId) {
    const batch = takeBatch(getPendingOperations(tripId));
    const knownVersion = tripCopies.getCopy(tripId)?.trip.version ?? 0;
    const request = {
      tripId,
      deviceId: userQueue.deviceId,
      knownVersion,
      operations: batch.map((operation) => createRequestOperation(operation, knownVersion)),
    };
    try {
      const response = await callFunction('syncTrip', request, { timeoutMs: REQUEST_TIMEOUT_MS });
      if (response.trip.deletedAt) {
        await handleAccessLoss(tripId, CONFLICT_REASONS.tripDeleted);
        return;
      }
      await tripCopies.saveChanges(response.trip, response.stops);
      await settleOperations(tripId, batch, response.outcomes);
    } catch (error) {
      if (!ACCESS_LOSS_REASONS.includes(error.details?.reason)) throw error;
      await handleAccessLoss(tripId, error.details.reason);
    }
  }

  async function syncTrip(tripId) {
    const listedTrip = tripsToCheck.get(tripId);
    let isOutdated = tripsToCheck.delete(tripId) && !isCopyCurrent(tripId, listedTrip);
    try {
      while (isOutdated || getPendingOperations(tripId).length > 0) {
        await sendBatch(tripId);
        isOutdated = false;
      }
    } catch (error) {
      if (isOutdated) requestCheck(tripId);
      throw error;
    }
  }

  /** Makes the next flush ask the server about `tripId`. */
  function requestCheck(tripId) {
    tripsToCheck.set(tripId, null);
  }

  /** Takes the user's trip documents as the server lists them; the next flush catches up. */
  function setListedTrips(listedTrips) {
    Object.keys(tripCopies.store.getState().copies).forEach(requestCheck);
    for (const trip of listedTrips) tripsToCheck.set(trip.id, trip);
  }

  /** Sends pending operations and fetches remote changes. A failing trip blocks no other. */
  async function syncAllTrips() {
    const { operations } = userQueue.store.getState();
    const queuedTripIds = operations.map(({ tripId }) => tripId).filter(Boolean);
    const tripIds = new Set([...queuedTripIds, ...tripsToCheck.keys()]);
    const results = await Promise.allSettled([...tripIds].map(syncTrip));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  function isTripSynced(tripId) {
    return tripsToCheck.get(tripId) !== null && getPendingOperations(tripId).length === 0;
  }

  return { flush: syncAllTrips, requestCheck, setListedTrips, isTripSynced };
}
