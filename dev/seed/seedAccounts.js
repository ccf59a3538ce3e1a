import { getAdminAuth } from '../../functions/accounts/adminAuth.js';
import { ensureProfile } from '../../functions/accounts/ensureProfile.js';
import { grantModeratorRole } from '../../functions/accounts/grantModerator.js';
import { getDatabase } from '../../functions/common/admin.js';
import { DEFAULT_SETTINGS } from '../../functions/domain/account.js';
import { encodeFavourite, getFavouriteId } from '../../functions/domain/favourite.js';
import { parsePlaceDocument } from '../../functions/domain/place.js';
import { TEST_ACCOUNTS } from './accounts.js';

const FAVOURITE_CATEGORIES = ['toilet', 'spring', 'campsite', 'fuel', 'cafe', 'laundromat'];

/** Creates an Auth user and its profile, and returns `account` with its `uid`. */
export async function seedAccount(account, { isEmailVerified = true } = {}) {
  const { uid } = await getAdminAuth().createUser({ ...account, emailVerified: isEmailVerified });
  await ensureProfile(uid, { displayName: account.displayName, ...DEFAULT_SETTINGS });
  return { ...account, uid };
}

export function seedFavourite({ uid }, place, createdAt = Date.now()) {
  const reference = getDatabase().doc(`favourites/${getFavouriteId(uid, place.id)}`);
  return reference.set(encodeFavourite(uid, { place, createdAt }));
}

/** Returns one place of each of FAVOURITE_CATEGORIES that the catalogue has, named if possible. */
export async function findSamplePlaces() {
  const places = [];
  for (const category of FAVOURITE_CATEGORIES) {
    const query = getDatabase().collection('places').where('category', '==', category).limit(50);
    const candidates = (await query.get()).docs.map((place) => parsePlaceDocument(place.data()));
    places.push(candidates.find(({ name }) => name) ?? candidates[0]);
  }
  return places.filter(Boolean);
}

export async function seedAccounts() {
  for (const account of Object.values(TEST_ACCOUNTS)) await seedAccount(account);
  await grantModeratorRole(TEST_ACCOUNTS.moderator.email);
  for (const place of await findSamplePlaces()) await seedFavourite(TEST_ACCOUNTS.traveler, place);
}
