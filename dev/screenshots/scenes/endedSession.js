import { FILE_WITH_INVALID_WAYPOINT } from '../../../test/support/sync/createGpxFile.js';
import { openOwnTrip } from './tripStates.js';

const TRIP = { title: 'Summer on the coast' };
const DEVICE = { permission: 'granted', pickedFile: FILE_WITH_INVALID_WAYPOINT };
const TAB_NAMES = ['Map', 'Profile'];

// The controls that lead from an open trip to the screen on which the session ends.
const CONTROL_NAMES_BY_SCENE = {
  'stop-form': ['Add stop'],
  'trip-form': ['More actions', 'Edit trip', 'Start date', 'Done'],
  gpx: ['More actions', 'Import GPX', 'Choose a file'],
  sync: ['Synced'],
  share: ['Share'],
  invite: ['Share', 'Invite by email'],
  'add-to-trip': ['Back', 'Map', /^Market Hall toilets,/, 'Add to trip'],
  'profile-name': ['Back', 'Profile', 'Change name'],
  suggest: ['Back', 'Profile', 'Suggest a place', 'Toilet'],
};

export const SCENES = Object.entries(CONTROL_NAMES_BY_SCENE).map(([name, controlNames]) => ({
  name: `${name}-signed-out`,
  device: DEVICE,
  async prepare(preview) {
    await openOwnTrip(preview, TRIP);
    for (const controlName of controlNames) {
      await (TAB_NAMES.includes(controlName)
        ? preview.openTab(controlName)
        : preview.press(controlName));
    }
    await preview.signOut();
    await preview.waitForText('You have been signed out');
  },
}));
