import { AccessibilityInfo } from 'react-native';
import {
  chooseTripAction,
  expectStoredTrip,
  openNewTripForm,
  openSeededTrip,
  pressDay,
} from '../support/itinerary.js';
import { launchApp } from '../support/launchApp.js';
import { setTimeZone } from '../support/setTimeZone.js';
import { writeTripOperations } from '../support/trips.js';

const MARCH_2027_MS = Date.UTC(2027, 2, 1, 20);

async function openTripForm(trip, options) {
  const session = await openSeededTrip(trip, options);
  await chooseTripAction(session.app, 'Edit trip');
  return session;
}

test('a trip needs a title', async () => {
  const { app } = await openNewTripForm();
  await app.typeText('Title', '   ');

  await app.pressButton('Create trip');

  expect(await app.findByText('Give the trip a title.')).toBeTruthy();
});

test("a screen reader hears a field's error", async () => {
  const { app } = await openNewTripForm();

  await app.pressButton('Create trip');

  expect(await app.findByText('Give the trip a title.')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Give the trip a title.',
    { queue: true },
  );
});

test("a new trip has the device's currency", async () => {
  const locale = {
    languageTag: 'en-NZ',
    languageCode: 'en',
    regionCode: 'NZ',
    currencyCode: 'NZD',
    firstWeekday: 2,
  };

  const { app } = await openNewTripForm({ locale });

  expect(await app.findByText('NZD · New Zealand dollar')).toBeTruthy();
});

test('a currency is found by its name and saved', async () => {
  const { app, tripId } = await openTripForm({});

  await app.pressButton('Currency');
  await app.typeText('Search by name or code', 'swiss');
  await app.pressByRole('radio', /CHF/);
  await app.pressButton('Save');

  await expectStoredTrip(tripId, { currency: 'CHF' });
});

test('two taps pick a date range, and an earlier second tap starts again', async () => {
  const { app, tripId } = await openTripForm({});

  await app.pressButton('Start date');
  await pressDay(app, '20 May 2027');
  await pressDay(app, '14 May 2027');
  await app.pressButton('Next month');
  await pressDay(app, '2 June 2027');
  await app.pressButton('Done');
  await app.pressButton('Save');

  await expectStoredTrip(tripId, { startDate: '2027-05-14', endDate: '2027-06-02' });
});

test('a date picked in Los Angeles is the same date in Auckland', async () => {
  setTimeZone('America/Los_Angeles');
  const { app, account, tripId } = await openTripForm({}, { timeMs: MARCH_2027_MS });
  expect(new Date('2027-03-14').getDate()).toBe(13);
  await app.pressButton('Start date');
  await pressDay(app, '14 March 2027');
  await app.pressButton('Done');
  await app.pressButton('Save');
  expect(await app.findByText('14 Mar')).toBeTruthy();
  await expectStoredTrip(tripId, { startDate: '2027-03-14' });

  setTimeZone('Pacific/Auckland');
  const secondApp = await launchApp({ account, timeMs: MARCH_2027_MS });
  await secondApp.openTab('Trips');

  expect(await secondApp.findByText(/^14 Mar ·/)).toBeTruthy();
});

test('saving the title keeps notes that another device wrote while the form was open', async () => {
  const { app, owner, tripId } = await openTripForm({});
  await app.typeText('Title', 'Coast road');
  await writeTripOperations(owner, tripId, [{ entityId: tripId, body: { notes: 'Bring chairs' } }]);
  await app.findByText('Bring chairs', { includeHiddenElements: true });

  await app.pressButton('Save');

  await expectStoredTrip(tripId, { title: 'Coast road', notes: 'Bring chairs' });
});

test("an editor sees the trip's own fields read-only", async () => {
  const { app } = await openSeededTrip({ notes: 'Bring chairs' }, { role: 'editor' });

  await chooseTripAction(app, 'Trip details');

  expect(await app.findByLabelText('Title')).toHaveProp('readOnly', true);
  expect(app.getByLabelText('Notes')).toHaveProp('readOnly', true);
  expect(app.queryByRole('button', { name: /^(Start date|End date|Currency|Save)$/ })).toBeNull();
});
