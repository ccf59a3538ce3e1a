rules_version = '2';

// Clients write only their own profile and favourites. Every other write goes through a function.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isModerator() {
      return request.auth != null && request.auth.token.get('moderator', false) == true;
    }

    function hasQueryLimit(maxDocumentCount) {
      return request.query.limit != null && request.query.limit <= maxDocumentCount;
    }

    function getTrip(tripId) {
      return get(/databases/$(database)/documents/trips/$(tripId)).data;
    }

    // memberIds holds the owner and the accepted members.
    function isTripMember(trip) {
      return request.auth != null && request.auth.uid in trip.memberIds;
    }

    match /places/{placeId} {
      allow get: if true;
      allow list: if hasQueryLimit(100);
    }

    match /placeTiles/{pageId} {
      allow get: if true;
      allow list: if hasQueryLimit(100);
    }

    match /users/{uid} {
      allow get: if isUser(uid);
    }

    match /trips/{tripId} {
      allow read: if isTripMember(resource.data);

      match /stops/{stopId} {
        allow read: if isTripMember(getTrip(tripId));
      }

      match /members/{memberId} {
        allow read: if isUser(resource.data.userId) || isUser(getTrip(tripId).ownerId);
      }
    }

    match /shareLinks/{tripId} {
      allow get: if isUser(getTrip(tripId).ownerId);
    }

    match /suggestions/{suggestionId} {
      allow read: if isUser(resource.data.userId) || isModerator();
    }
  }
}
