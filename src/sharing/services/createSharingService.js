import { collection, doc, onSnapshot } from 'firebase/firestore';
import { DEFAULT_SHARE_LINK } from '../../../functions/domain/sharing.js';

// Covers the function's attempt to reach the mail server.
const INVITATION_TIMEOUT_MS = 55_000;

/**
 * Listens to `reference`. Without a connection Firestore answers from its empty cache instead of
 * failing, so a cached first answer is reported as an error. The listener recovers by itself.
 */
function subscribeToServerData(reference, onData, onError) {
  let hasServerData = false;
  function handleSnapshot(snapshot) {
    hasServerData ||= !snapshot.metadata.fromCache;
    if (hasServerData) onData(snapshot);
    else onError(Object.assign(new Error('Firestore is unreachable'), { code: 'unavailable' }));
  }
  return onSnapshot(reference, { includeMetadataChanges: true }, handleSnapshot, onError);
}

/** The sharing requests. None is queued and no result is stored, so a revocation leaves no copy. */
export function createSharingService({ firestore, callFunction }) {
  const updateMembership = (action, data) => callFunction('updateMembership', { action, ...data });

  return {
    updateShareLink: (tripId, changes) => callFunction('updateShareLink', { tripId, ...changes }),
    getSharedTrip: (token) => callFunction('getSharedTrip', { token }),
    listInvitations: () => callFunction('listInvitations', {}),
    inviteMember: (invitation) =>
      callFunction('inviteMember', invitation, { timeoutMs: INVITATION_TIMEOUT_MS }),
    requestToJoin: (token) => updateMembership('requestToJoin', { token }),
    acceptInvitation: (tripId) => updateMembership('acceptInvitation', { tripId }),
    declineInvitation: (tripId) => updateMembership('declineInvitation', { tripId }),
    leaveTrip: (tripId) => updateMembership('leaveTrip', { tripId }),
    setRole: (tripId, memberId, role) => updateMembership('setRole', { tripId, memberId, role }),
    removeMember: (tripId, memberId) => updateMembership('removeMember', { tripId, memberId }),

    subscribeToShareLink: (tripId, onLink, onError) =>
      subscribeToServerData(
        doc(firestore, 'shareLinks', tripId),
        (snapshot) => onLink(snapshot.data() ?? DEFAULT_SHARE_LINK),
        onError,
      ),

    subscribeToMembers: (tripId, onMembers, onError) =>
      subscribeToServerData(
        collection(firestore, 'trips', tripId, 'members'),
        (snapshot) =>
          onMembers(snapshot.docs.map((member) => ({ ...member.data(), id: member.id }))),
        onError,
      ),
  };
}
