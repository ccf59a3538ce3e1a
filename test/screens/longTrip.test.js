import { waitFor } from '@testing-library/react-native';
import { getCellGeohash } from '../../functions/domain/cells.js';
import { MAX_STOP_COUNT } from '../../functions/domain/trip.js';
import StopCardContent from '../../src/trips/components/StopCardContent.js';
import { openSeededTrip } from '../support/itinerary.js';
import { writeTripOperations } from '../support/trips.js';

// The real component, wrapped so that its renders are recorded.
jest.mock('../../src/trips/components/StopCardContent.js', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/trips/components/StopCardContent.js').default),
}));

/** Returns stops that are about 11 km apart, so that each lies in a cell of its own. */
function createStops(stopCount) {
  return Array.from({ length: stopCount }, (_item, index) => ({
    lat: -55 + index * 0.1,
    lon: -140,
    estCost: 1,
  }));
}

async function openLongTrip(stops) {
  const session = await openSeededTrip({ stops });
  await session.app.findByLabelText(/^3, Stop 3, .*Over 2 km$/);
  return session;
}

test('one edit in a 500-stop trip re-renders one row', async () => {
  const { app, owner, tripId, stopIds } = await openLongTrip(createStops(500));
  StopCardContent.mockClear();

  await writeTripOperations(owner, tripId, [{ entityId: stopIds[2], body: { estCost: 8 } }]);

  await app.findByText('€507.00');
  expect(StopCardContent.mock.calls.map(([{ stop }]) => stop.name)).toEqual(['Stop 3']);
});

test('a 500-stop trip loads places only around the stops in view', async () => {
  const stops = createStops(500);
  const { app } = await openLongTrip(stops);

  const cacheIndex = await waitFor(async () => {
    const index = await app.adapters.storage.getItem('placeCache:index');
    expect(index).toContain(getCellGeohash(stops[0]));
    return index;
  });

  expect(stops.slice(20).filter((stop) => cacheIndex.includes(getCellGeohash(stop)))).toEqual([]);
});

test('a full trip says so instead of opening the Stop editor', async () => {
  const { app } = await openLongTrip(createStops(MAX_STOP_COUNT));

  await app.pressButton('Add stop');

  expect(await app.findByText('A trip can hold up to 1,000 stops.')).toBeTruthy();
  expect(app.queryByText('New stop')).toBeNull();
});
