export function getFavouriteId(userId, placeId) {
  return `${userId}_${placeId}`;
}

/**
 * Returns the fields of a `favourites` document. The snapshot of the place is one JSON string, so
 * that rules can bound its size and Firestore keeps no index entries for its fields.
 */
export function encodeFavourite(userId, { place, createdAt }) {
  return { userId, placeId: place.id, placeJson: JSON.stringify(place), createdAt };
}

export function decodeFavourite({ placeJson, createdAt }) {
  return { place: JSON.parse(placeJson), createdAt };
}
