import { addDays, getLocalDate } from '../../src/trips/services/calendarDates.js';
import { seedMember } from '../../test/support/sharing.js';
import { seedTrip } from '../../test/support/trips.js';
import { toPoint } from '../sampleTown/layout.js';
import { TEST_ACCOUNTS } from './accounts.js';

const LONG_TRIP_STOP_COUNT = 500;
const STOPS_PER_DAY = 10;

/**
 * Returns the fields of a trip that starts `startOffset` days from today. A stop is
 * `[dayIndex, name, metres east, metres north, note, estCost]` around the sample town.
 */
function createTrip({ startOffset, dayCount, stops, ...fields }) {
  const startDate = addDays(getLocalDate(Date.now()), startOffset);
  return {
    ...fields,
    startDate,
    endDate: addDays(startDate, dayCount - 1),
    stops: stops.map(([dayIndex, name, east, north, note = '', estCost = null]) => ({
      name,
      ...toPoint({ east, north }),
      date: addDays(startDate, dayIndex),
      note,
      estCost,
    })),
  };
}

const VAN_WEEKEND = {
  title: 'Alpine van weekend',
  startOffset: 12,
  dayCount: 3,
  stops: [
    [0, 'Oberau', 2600, 8200, 'Pick up the van'],
    [0, 'Fuel in Lindenfurt', 500, 1300, 'Diesel and fresh water', 62],
    [0, 'Seebrück lido', -7400, -3100, 'Swim, then lunch on the pier', 30.5],
    [1, 'Camping Tannwies', 3900, -7600, 'Arrive before 20:00', 34],
    [1, 'Hochmoos boardwalk', 14_500, -5200, 'Best in the evening light'],
  ],
};

const RIVER_WALK = {
  title: 'River trail on foot',
  startOffset: 60,
  dayCount: 4,
  notes:
    'About 8 km a day with full packs. The huts take cash only, and the ford after the old mill is closed after heavy rain, so ask at the tourist office before setting out. Bring a water filter.',
  stops: [
    [0, 'Old mill', -2600, 9000, 'Bus 12 stops at the gate', 7.2],
    [1, 'Forest hut', -900, 4200, 'Two bunks booked', 48],
    [2, 'Lindenfurt bridge', -450, 100, 'Restock at the market', 25],
    [3, 'Tannwies station', 3800, -7400, 'Last train at 19:40', 18.6],
  ],
};

const TOWN_BREAK = {
  title: 'Lindenfurt with kids',
  startOffset: -95,
  dayCount: 2,
  stops: [
    [0, 'Toy museum', -700, -500, 'Lockers for the buggy'],
    [0, 'Market hall', -100, 500],
    [1, 'Park playground', 420, 330, 'Changing table by the café'],
    [1, 'Miniature railway', 950, -480],
  ],
};

/** A winding route, for trying the timeline and the map at scale. */
function createLongTour() {
  const stops = Array.from({ length: LONG_TRIP_STOP_COUNT }, (_item, index) => {
    const east = -16_000 + index * 64 + 1500 * Math.sin(index / 17);
    const north = 5200 * Math.sin(index / 48) + 700 * Math.sin(index / 7);
    return [Math.floor(index / STOPS_PER_DAY), `Checkpoint ${index + 1}`, east, north];
  });
  const dayCount = LONG_TRIP_STOP_COUNT / STOPS_PER_DAY;
  return { title: 'The 500-checkpoint challenge', startOffset: 120, dayCount, stops };
}

/** The traveler owns, edits and views one trip each. The friend also owns a very long one. */
export async function seedTrips() {
  const { traveler, friend } = TEST_ACCOUNTS;
  const sharedTrips = [
    { trip: VAN_WEEKEND, owner: traveler, member: friend, role: 'editor' },
    { trip: RIVER_WALK, owner: friend, member: traveler, role: 'editor' },
    { trip: TOWN_BREAK, owner: friend, member: traveler, role: 'viewer' },
  ];
  for (const { trip, owner, member, role } of sharedTrips) {
    const { tripId } = await seedTrip(owner, createTrip(trip));
    await seedMember(tripId, member, role);
  }
  await seedTrip(friend, createTrip(createLongTour()));
}
