import { act, waitFor } from '@testing-library/react-native';
import { parseGpx } from '../../functions/domain/gpx/parseGpx.js';
import { createAccount } from '../support/clients.js';
import { createGpxFile, FILE_WITH_INVALID_WAYPOINT } from '../support/sync/createGpxFile.js';
import { launchOnTrip } from '../support/sync/tripActions.js';
import { readStoredTrip, seedTrip } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const STOP = { name: 'Home & <garden>', lat: 47.5, lon: 9.7, note: 'Line 1\nLine 2' };

async function launchOnTripMenu(pickedFile = null) {
  const account = await createAccount();
  const { tripId } = await seedTrip(account, { stops: [STOP] });
  const app = await launchOnTrip(account, { pickedFile });
  await app.pressButton('More actions');
  return { app, tripId };
}

async function chooseFile(app) {
  await app.pressButton('Import GPX');
  await app.pressButton('Choose a file');
}

/** Delays the next write of records, and returns the function that lets it finish. */
function pauseNextWrite({ adapters: { storage } }) {
  const { multiSet } = storage;
  let resolvePause;
  const pause = new Promise((resolve) => (resolvePause = resolve));
  jest
    .spyOn(storage, 'multiSet')
    .mockImplementationOnce((entries) => pause.then(() => multiSet(entries)));
  return () => act(async () => resolvePause());
}

test('an offline import appends to the open trip and syncs later', async () => {
  const { app, tripId } = await launchOnTripMenu(FILE_WITH_INVALID_WAYPOINT);
  await app.setNetwork('offline');
  await chooseFile(app);

  await app.pressButton('Import 3 stops');

  expect(await app.findByRole('button', { name: '3 pending' })).toBeTruthy();
  await app.setNetwork('online');
  await waitUntil(async () => {
    const { stops } = await readStoredTrip(tripId);
    expect(stops.map(({ name }) => name)).toEqual([
      STOP.name,
      'Harbour',
      'Bed & Bike',
      'Waypoint 4',
    ]);
  });
});

test('a malformed file is refused with its line', async () => {
  const { app } = await launchOnTripMenu(
    createGpxFile('<wpt lat="1" lon="2"><name>Fish & Chips</name></wpt>'),
  );

  await chooseFile(app);

  expect(await app.findByText('It is damaged at line 3. Export it again.')).toBeTruthy();
  expect(app.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('a file with only a track says so and offers its start and end', async () => {
  const points = [1, 2, 3].map((lat) => `<trkpt lat="${lat}" lon="9"/>`).join('');
  const { app } = await launchOnTripMenu(createGpxFile(`<trk><trkseg>${points}</trkseg></trk>`));

  await chooseFile(app);

  expect(await app.findByText(/^This file has only a track/)).toBeTruthy();
  expect(app.getAllByText(/^(Start|End)$/)).toHaveLength(2);
});

test('an export hands the stops to the share sheet', async () => {
  const { app } = await launchOnTripMenu();

  await app.pressButton('Export GPX');

  await waitFor(() => expect(app.getDeviceState().sharedFiles).toHaveLength(1));
  const [{ fileName, text }] = app.getDeviceState().sharedFiles;
  expect(fileName).toBe('Lake weekend.gpx');
  expect(parseGpx(Buffer.from(text)).waypoints).toEqual([STOP]);
});

test('choosing another file keeps the destination and the typed title', async () => {
  const { app } = await launchOnTripMenu(FILE_WITH_INVALID_WAYPOINT);
  await chooseFile(app);
  await app.pressButton('Import into');
  await app.pressByRole('radio', 'New trip');
  await app.typeText('Trip title', 'My tour');
  await app.setDeviceState({ pickedFile: createGpxFile('<wpt lat="1" lon="2"/>', 'Other.gpx') });

  await app.pressButton('Choose another file');

  await app.findByText('Other.gpx');
  expect(app.getByDisplayValue('My tour')).toBeTruthy();
});

test('leaving during an import stays on the screen below', async () => {
  const { app } = await launchOnTripMenu(FILE_WITH_INVALID_WAYPOINT);
  await chooseFile(app);
  const resumeWrite = pauseNextWrite(app);
  await app.pressButton('Import 3 stops');
  await app.pressButton('Back');

  await resumeWrite();

  await app.findByText(/^3 stops imported/);
  expect(app.getByRole('button', { name: 'More actions' })).toBeTruthy();
});
