import { launchApp } from '../launchApp.js';

/** Launches the app as `account` and opens the trip that `seedTrip` creates by default. */
export async function launchOnTrip(account, options) {
  const app = await launchApp({ account, ...options });
  await openTrip(app);
  return app;
}

export async function openTrip(app) {
  await app.openTab('Trips');
  await app.pressText('Lake weekend');
  await app.findByRole('button', { name: 'More actions' });
}

/** Edits a note from the open trip, and returns to the trip. */
export async function editStopNote(app, stopName, note) {
  await app.pressText(stopName);
  await app.pressButton('Edit');
  await app.typeText('Note', note);
  await app.pressButton('Save');
  await app.findByRole('button', { name: 'Delete stop' });
  await app.pressButton('Back');
}
