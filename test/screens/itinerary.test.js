import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { MAX_TITLE_LENGTH } from '../../functions/domain/trip.js';
import {
  chooseTripAction,
  expectStoredTrip,
  FRIDAY,
  openSeededTrip,
  SATURDAY,
} from '../support/itinerary.js';
import { setTripRole } from '../support/trips.js';

// Rows: Friday, Stop 1, Stop 2, Saturday, Stop 3.
const WEEKEND = {
  startDate: FRIDAY,
  endDate: SATURDAY,
  stops: [
    { date: FRIDAY, estCost: 62 },
    { date: FRIDAY, estCost: 30.5 },
    { date: SATURDAY, estCost: 34, note: 'Arrive before eight' },
  ],
};

function findStopRow(app, name) {
  return app.findByRole('button', { name: new RegExp(`^\\d+, ${name},`) });
}

/** Ends a drag as the list's native gesture would. */
function dropRow(app, from, to) {
  const { data: rows, onDragEnd } = app.UNSAFE_getByType(DraggableFlatList).props;
  const data = rows.toSpliced(from, 1).toSpliced(to, 0, rows[from]);
  return act(() => onDragEnd({ from, to, data }));
}

test('the timeline has days with their costs, and straight-line distances', async () => {
  const { app } = await openSeededTrip(WEEKEND);

  expect(await app.findByText(/^Fri,? 14 May$/)).toBeTruthy();
  expect(app.getByText('€92.50')).toBeTruthy();
  expect(app.getByText('€126.50')).toBeTruthy();
  expect(app.getAllByText('110 m')).toHaveLength(2);
  expect(app.getByText('220 m')).toBeTruthy();
});

test('a stop dropped under another day gets that date', async () => {
  const { app, tripId } = await openSeededTrip(WEEKEND);

  await dropRow(app, 1, 3);

  await expectStoredTrip(tripId, {
    stops: [{ name: 'Stop 2' }, { name: 'Stop 1', date: SATURDAY }, { name: 'Stop 3' }],
  });
});

test('a screen reader can move a stop', async () => {
  const { app, tripId } = await openSeededTrip(WEEKEND);
  const row = await findStopRow(app, 'Stop 2');

  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );

  await expectStoredTrip(tripId, {
    stops: [{ name: 'Stop 2', date: FRIDAY }, { name: 'Stop 1' }, {}],
  });
});

test("a screen reader hears a moved stop's new number and day", async () => {
  const { app } = await openSeededTrip(WEEKEND);
  const row = await findStopRow(app, 'Stop 2');

  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^1, Stop 2, Friday,? 14 May 2027$/),
  );
});

test('a day without stops offers to add one on that date', async () => {
  const { app } = await openSeededTrip({ ...WEEKEND, endDate: '2027-05-16' });

  await app.pressButton(/^Add a stop on Sun/);

  expect(await app.findByRole('button', { name: 'Date' })).toHaveTextContent(/Sun,? 16 May/);
});

test('Undo restores a deleted stop at its index', async () => {
  const { app, tripId } = await openSeededTrip(WEEKEND);
  await app.pressText('Stop 2');
  await app.pressButton('Delete stop');
  await expectStoredTrip(tripId, { stops: [{ name: 'Stop 1' }, { name: 'Stop 3' }] });

  await app.pressButton('Undo');

  await expectStoredTrip(tripId, { stops: [{}, { name: 'Stop 2', estCost: 30.5 }, {}] });
});

test('a viewer can read a stop, but not add, move, edit or delete one', async () => {
  const { app } = await openSeededTrip(WEEKEND, { role: 'viewer' });
  expect(await findStopRow(app, 'Stop 2')).toHaveProp('accessibilityActions', []);
  expect(app.queryByRole('button', { name: 'Add stop' })).toBeNull();

  await app.pressText('Stop 2');
  await app.pressButton('Next stop');

  expect(await app.findByText('Arrive before eight')).toBeTruthy();
  expect(app.queryByRole('button', { name: /^(Edit|Delete stop)$/ })).toBeNull();
});

test('an editor cannot share or delete the trip', async () => {
  const { app } = await openSeededTrip(WEEKEND, { role: 'editor' });

  await app.pressButton('More actions');

  expect(await app.findByRole('button', { name: 'People' })).toBeTruthy();
  expect(app.queryByRole('button', { name: /^(Share|Edit trip|Delete trip)$/ })).toBeNull();
});

test("a viewer's duplicate is their own, and its title fits the limit", async () => {
  const title = 'x'.repeat(MAX_TITLE_LENGTH);
  const { app } = await openSeededTrip({ ...WEEKEND, title }, { role: 'viewer' });

  await chooseTripAction(app, 'Duplicate trip');

  expect(await app.findByText(`${title.slice(7)} (copy)`)).toBeTruthy();
  expect(app.getByText('€126.50')).toBeTruthy();
  expect(app.getByRole('button', { name: 'Share' })).toBeTruthy();
});

test('a trip is deleted after a confirmation', async () => {
  const { app, tripId } = await openSeededTrip(WEEKEND);

  await chooseTripAction(app, 'Delete trip');
  await app.answerDialog('Delete');

  expect(await app.findByText('Plan your first trip')).toBeTruthy();
  await expectStoredTrip(tripId, { deletedAt: expect.any(Number) });
});

test('Export GPX hands the stops to the share sheet', async () => {
  const { app } = await openSeededTrip(WEEKEND);

  await chooseTripAction(app, 'Export GPX');

  await waitFor(() => expect(app.getDeviceState().sharedFiles).toHaveLength(1));
  expect(app.getDeviceState().sharedFiles[0].text).toContain('<name>Stop 3</name>');
});

test('a member who is removed while the trip is open is told so', async () => {
  const { app, account, tripId } = await openSeededTrip(WEEKEND, { role: 'editor' });

  await setTripRole(tripId, account, null);

  expect(await app.findByText('This trip is no longer available')).toBeTruthy();
});
