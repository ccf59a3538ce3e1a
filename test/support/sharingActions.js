import { launchApp } from './launchApp.js';

/** Launches the app as `account` and opens the trip that `seedTrip` titles by default. */
export async function openTrip(account) {
  const app = await launchApp({ account });
  await app.openTab(/Trips/);
  await app.pressText('Lake weekend');
  await app.findByRole('button', { name: 'More actions' });
  return app;
}

/** Returns all that the device has stored, as one string. */
export async function readDeviceStorage({ adapters: { storage } }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}
