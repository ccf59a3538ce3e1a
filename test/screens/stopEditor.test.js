import { act } from '@testing-library/react-native';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import {
  addStop,
  expectStoredTrip,
  FRIDAY,
  openSeededTrip,
  pressDay,
  SATURDAY,
} from '../support/itinerary.js';
import { writeTripOperations } from '../support/trips.js';

const WEEKEND = { startDate: FRIDAY, endDate: SATURDAY };

async function openNewStop(trip, deviceState) {
  const session = await openSeededTrip(trip, deviceState);
  await session.app.pressButton('Add stop');
  return session;
}

async function openFirstStop(trip, options) {
  const session = await openSeededTrip(trip, options);
  await session.app.pressText('Stop 1');
  await session.app.pressButton('Edit');
  return session;
}

describe('the location of a stop', () => {
  test('can be typed with decimal commas', async () => {
    const { app, tripId } = await openSeededTrip({});

    await addStop(app, { name: 'Pass', coordinates: '46,5 7,25' });

    await expectStoredTrip(tripId, { stops: [{ name: 'Pass', lat: 46.5, lon: 7.25 }] });
  });

  test('can be a search result, which names the stop and links the place', async () => {
    const point = { lat: -41.27, lon: 173.28 };
    const [place] = await seedPlaces([
      createPlace({ name: 'Quillon Bay Camp', category: 'campsite', ...point }),
    ]);
    const { app, tripId } = await openNewStop({});

    await app.pressButton('Search');
    await app.typeText('Search a town or place', 'Quillon Bay');
    await app.pressText('Quillon Bay Camp');
    await app.pressButton('Save');

    await expectStoredTrip(tripId, {
      stops: [{ name: 'Quillon Bay Camp', placeId: place.id, ...point }],
    });
  });

  test('can be a pin on the map', async () => {
    const { app, tripId } = await openNewStop({ stops: [{ lat: 46.5, lon: 7.25 }] });

    await app.pressButton('Pick on map');
    await app.pressButton('Move the pin east');
    await app.pressButton('Use this spot');
    await app.typeText('Name', 'Lay-by');
    await app.pressButton('Save');

    const expectedPoint = { lat: 46.5, lon: expect.closeTo(7.254, 3) };
    await expectStoredTrip(tripId, { stops: [{}, { name: 'Lay-by', ...expectedPoint }] });
  });

  test('is not replaced by a position that arrives after it was typed', async () => {
    const { app } = await openNewStop({});
    const position = { lat: 46.1, lon: 7.1 };
    let resolveFix;
    const fix = new Promise((resolve) => (resolveFix = resolve));
    jest.spyOn(app.adapters.location, 'getCurrentPosition').mockReturnValue(fix);
    await app.pressButton('My position');
    await app.typeText('Coordinates', '47, 8');

    await act(async () => resolveFix(position));

    expect(app.getByDisplayValue('47, 8')).toBeTruthy();
  });

  test("can be the device's position", async () => {
    const position = { lat: 46.1, lon: 7.1 };
    const { app, tripId } = await openNewStop({}, { permission: 'granted', position });

    await app.pressButton('My position');
    await app.findByDisplayValue('46.1, 7.1');
    await app.typeText('Name', 'Wild camp');
    await app.pressButton('Save');

    await expectStoredTrip(tripId, { stops: [position] });
  });

  test('stays empty, with a message, when location permission is refused', async () => {
    const { app } = await openNewStop({}, { permissionAnswer: 'denied' });

    await app.pressButton('My position');

    expect(await app.findByText('Your location is not available.')).toBeTruthy();
    expect(app.getByLabelText('Coordinates')).toHaveDisplayValue('');
  });

  test('no longer links a place once other coordinates are typed', async () => {
    const { app, tripId } = await openFirstStop({ stops: [{ placeId: createPlace().id }] });

    await app.typeText('Coordinates', '46.5, 7.25');
    await app.pressButton('Save');

    await expectStoredTrip(tripId, { stops: [{ lat: 46.5, placeId: null }] });
  });
});

test('each invalid field has its own error', async () => {
  const { app } = await openNewStop({});
  await app.typeText('Coordinates', '200, 7');
  await app.typeText('Estimated cost', '1,2,3');

  await app.pressButton('Save');

  expect(await app.findByText('Give the stop a name.')).toBeTruthy();
  expect(app.getByText(/^Type latitude and longitude/)).toBeTruthy();
  expect(app.getByText(/^Type an amount/)).toBeTruthy();
});

test('costs typed on a keypad with only a comma add up', async () => {
  const locale = {
    languageTag: 'en-DE',
    languageCode: 'en',
    regionCode: 'DE',
    currencyCode: 'EUR',
    firstWeekday: 2,
  };
  const { app, tripId } = await openSeededTrip({}, { locale });

  await addStop(app, { name: 'Toll', cost: '12,50' });
  await addStop(app, { name: 'Ferry', cost: '1.234,50' });
  await addStop(app, { name: 'Beach' });

  expect(app.getByText(/1[.,]247[.,]00/)).toBeTruthy();
  await expectStoredTrip(tripId, {
    stops: [{ estCost: 12.5 }, { estCost: 1234.5 }, { estCost: null }],
  });
});

test('a date outside the trip shows a warning and is saved', async () => {
  const { app, tripId } = await openFirstStop({ ...WEEKEND, stops: [{ date: FRIDAY }] });

  await app.pressButton('Date');
  await pressDay(app, '20 May 2027');

  expect(await app.findByText('Outside the trip dates')).toBeTruthy();
  await app.pressButton('Save');
  await expectStoredTrip(tripId, { stops: [{ date: '2027-05-20' }] });
});

test('a stop that gets a later date moves to that day', async () => {
  const { app, tripId } = await openFirstStop({
    ...WEEKEND,
    stops: [{ date: FRIDAY }, { date: FRIDAY }],
  });

  await app.pressButton('Date');
  await pressDay(app, '15 May 2027');
  await app.pressButton('Save');

  await expectStoredTrip(tripId, {
    stops: [{ name: 'Stop 2' }, { name: 'Stop 1', date: SATURDAY }],
  });
});

test("an editor's note keeps a cost that the owner entered while the form was open", async () => {
  const { app, owner, tripId, stopIds } = await openFirstStop({ stops: [{}] }, { role: 'editor' });
  await app.typeText('Note', 'Gate shuts at nine');
  await writeTripOperations(owner, tripId, [{ entityId: stopIds[0], body: { estCost: 18 } }]);
  await app.findAllByText('€18.00', { includeHiddenElements: true });

  await app.pressButton('Save');

  await expectStoredTrip(tripId, { stops: [{ note: 'Gate shuts at nine', estCost: 18 }] });
});

test('typed text stays, with the reason, when the trip is deleted while the form is open', async () => {
  const { app, owner, tripId } = await openFirstStop({ stops: [{}] });
  await app.typeText('Note', 'Gate shuts at nine');
  await writeTripOperations(owner, tripId, [{ entityId: tripId, op: 'delete' }]);
  await app.findAllByText('This trip is no longer available', { includeHiddenElements: true });

  await app.pressButton('Save');

  expect(await app.findByText('This trip has been deleted.')).toBeTruthy();
  expect(app.getByDisplayValue('Gate shuts at nine')).toBeTruthy();
});
