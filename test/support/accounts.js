import { getDatabase } from '../../functions/common/admin.js';
import { encodeFavourite, getFavouriteId } from '../../functions/domain/favourite.js';

/** Returns the data of `users/{uid}`, or undefined. */
export async function readProfile({ uid }) {
  return (await getDatabase().doc(`users/${uid}`).get()).data();
}

export async function seedFavourites({ uid }, places, { createdAt = Date.now() } = {}) {
  const writer = getDatabase().bulkWriter({ throttling: false });
  for (const place of places) {
    const reference = getDatabase().doc(`favourites/${getFavouriteId(uid, place.id)}`);
    writer.set(reference, encodeFavourite(uid, { place, createdAt }));
  }
  await writer.close();
}

export async function readFavouritePlaceIds({ uid }) {
  const { docs } = await getDatabase().collection('favourites').where('userId', '==', uid).get();
  return docs.map((favourite) => favourite.get('placeId'));
}

/** Returns the links that the Auth emulator holds in place of the emails it would send. */
export async function readAuthEmails(email) {
  const { FIREBASE_AUTH_EMULATOR_HOST: host, GCLOUD_PROJECT: projectId } = process.env;
  const response = await fetch(`http://${host}/emulator/v1/projects/${projectId}/oobCodes`);
  return (await response.json()).oobCodes.filter((oobCode) => oobCode.email === email);
}

/** Fills and submits the open sign-in form of `app`. */
export async function submitSignIn(app, { email, password }) {
  await app.typeText('Email', email);
  await app.typeText('Password', password);
  await app.pressButton('Sign in');
}

export async function listStorageKeys(app, { uid }) {
  return (await app.adapters.storage.getAllKeys()).filter((key) => key.includes(uid));
}
