import {
  createGpxFile,
  FILE_WITH_INVALID_WAYPOINT,
} from '../../../test/support/sync/createGpxFile.js';
import { TEST_ACCOUNTS } from '../../seed/accounts.js';

const TRACK_POINTS = '<trkpt lat="47.6" lon="9.9"/><trkpt lat="47.7" lon="10.1"/>';

async function openImport(preview) {
  await preview.openTab('Trips');
  await preview.waitForText('Alpine van weekend');
  await preview.press('Import GPX');
}

function createFileScene(name, pickedFile, finishScene) {
  return {
    name,
    account: TEST_ACCOUNTS.traveler,
    device: { pickedFile },
    async prepare(preview) {
      await openImport(preview);
      await preview.press('Choose a file');
      await preview.waitForText('Choose another file');
      await finishScene?.(preview);
    },
  };
}

export const SCENES = [
  { name: 'gpx-intro', account: TEST_ACCOUNTS.traveler, prepare: openImport },
  {
    name: 'gpx-reading',
    account: TEST_ACCOUNTS.traveler,
    async prepare(preview) {
      await openImport(preview);
      await preview.page.evaluate(() => {
        const file = { name: 'Tour.gpx', byteCount: 1, readBytes: () => new Promise(() => {}) };
        window.simulatedDevice.adapters.files.pickFile = async () => file;
      });
      await preview.press('Choose a file');
    },
  },
  createFileScene('gpx-preview', FILE_WITH_INVALID_WAYPOINT),
  createFileScene('gpx-destination', FILE_WITH_INVALID_WAYPOINT, (preview) =>
    preview.press('Import into'),
  ),
  createFileScene(
    'gpx-track-only',
    createGpxFile(`<trk><trkseg>${TRACK_POINTS}</trkseg></trk>`, 'Morning ride.gpx'),
  ),
  createFileScene('gpx-all-skipped', createGpxFile('<wpt lat="47,6" lon="9,9"/><wpt/>')),
  createFileScene('gpx-malformed', createGpxFile('<wpt><name>Fish & Chips</name></wpt>')),
];
