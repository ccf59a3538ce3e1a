rules_version = '2';

// Clients write only their own profile and favourites. Every other write goes through a function.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isModerator() {
      return request.auth != null
        && request.auth.token.get('moderator', false) == true
        && hasProfile();
    }

    // An ID token outlives account deletion by up to an hour; the profile does not.
    function hasProfile() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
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

    // Only a function creates or deletes a profile. The limits repeat functions/domain/account.js.
    match /users/{uid} {
      function changesOnlyEditableFields() {
        return request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['displayName', 'locale', 'units', 'theme', 'diagnosticsOptIn']);
      }

      function isValidProfile(profile) {
        return isText(profile.displayName, 50)
          && profile.displayName.trim() != ''
          && (profile.locale == null || profile.locale.matches('[a-z]{2}'))
          && profile.units in [null, 'km', 'mi']
          && profile.theme in ['system', 'light', 'dark']
          && profile.diagnosticsOptIn is bool;
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnlyEditableFields()
        && isValidProfile(request.resource.data);
    }

    match /favourites/{favouriteId} {
      // Decided by the id, so that the answer does not reveal whether the document exists.
      function hasOwnId() {
        return request.auth != null
          && favouriteId.matches(request.auth.uid + '_[A-Za-z0-9-]{1,64}');
      }

      function isValidFavourite(favourite) {
        return favourite.keys().hasOnly(['userId', 'placeId', 'placeJson', 'createdAt'])
          && isUser(favourite.userId)
          && favouriteId == favourite.userId + '_' + favourite.placeId
          && isText(favourite.placeJson, 50000)
          && favourite.createdAt is int;
      }

      allow get, delete: if hasOwnId();
      allow list: if isUser(resource.data.userId);
      allow create, update: if hasOwnId()
        && isValidFavourite(request.resource.data)
        && hasProfile();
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
