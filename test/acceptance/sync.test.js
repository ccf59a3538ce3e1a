import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';
import { FILE_WITH_INVALID_WAYPOINT } from '../support/sync/createGpxFile.js';
import { editStopNote, launchOnTrip } from '../support/sync/tripActions.js';
import { seedTrip } from '../support/trips.js';

test('check 6: a note edited in airplane mode syncs and appears on a second device', async () => {
  const account = await createAccount();
  await seedTrip(account, { stops: [{ name: 'Harbour' }] });
  const secondDevice = await launchOnTrip(account);
  const firstDevice = await launchOnTrip(account);

  await firstDevice.setNetwork('offline');
  await editStopNote(firstDevice, 'Harbour', 'Gate code 12');

  expect(await firstDevice.findByRole('button', { name: '1 pending' })).toBeTruthy();
  expect(secondDevice.queryByText('Gate code 12')).toBeNull();

  await firstDevice.setNetwork('online');

  expect(await firstDevice.findByRole('button', { name: 'Synced' })).toBeTruthy();
  expect(await secondDevice.findByText('Gate code 12')).toBeTruthy();
});

test('check 7: a GPX file with one invalid waypoint of four becomes a trip of three stops', async () => {
  const app = await launchApp({
    account: await createAccount(),
    pickedFile: FILE_WITH_INVALID_WAYPOINT,
  });

  await app.openTab('Trips');
  await app.pressButton('Import GPX');
  await app.pressButton('Choose a file');

  expect(await app.findByText('3 waypoints')).toBeTruthy();
  expect(app.getByText('1 skipped')).toBeTruthy();
  expect(app.getByText(/^Latitude 200 is not valid/)).toBeTruthy();

  await app.pressButton('Import 3 stops');

  expect(await app.findByRole('button', { name: 'Synced' })).toBeTruthy();
  const stopNames = app.getAllByText(/^(Harbour|Lighthouse|Bed & Bike|Waypoint \d)$/);
  expect(stopNames.map(({ props }) => props.children)).toEqual([
    'Harbour',
    'Bed & Bike',
    'Waypoint 4',
  ]);
});
