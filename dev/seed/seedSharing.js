import { seedInvitation, seedShareLink } from '../../test/support/sharing.js';
import { seedTrip } from '../../test/support/trips.js';
import { toPoint } from '../sampleTown/layout.js';
import { TEST_ACCOUNTS } from './accounts.js';

const DAY_MS = 86_400_000;

function getDate(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the fields and stops of a two-day trip around the sample town. */
export function createCycleTour() {
  const [startDate, endDate] = [getDate(45), getDate(46)];
  const stops = [
    ['Bike hire', 300, -200, startDate, 'Two touring bikes with panniers', 56],
    ['Bakery', -2400, 1500, startDate, 'Fill the bottles here', 9.5],
    ['Lakeside campsite', -8200, -2600, startDate, 'Arrive before 20:00', 24],
    ['Viewpoint', -5200, -5600, endDate, '', null],
    ['Picnic by the river', -900, -3800, endDate, 'Toilets by the bridge', null],
  ].map(([name, east, north, date, note, estCost]) => ({
    name,
    ...toPoint({ east, north }),
    date,
    note,
    estCost,
  }));
  const notes = 'Mostly flat, and on gravel after the lake.';
  return { title: 'Round the lake by bike', startDate, endDate, notes, stops };
}

/** Gives the friend a trip with a link, and the traveler an invitation to it. */
export async function seedSharing() {
  const { friend, traveler } = TEST_ACCOUNTS;
  const { tripId } = await seedTrip(friend, createCycleTour());
  await seedInvitation(tripId, traveler.email, 'editor');
  const { url } = await seedShareLink(friend, tripId, { includesCosts: true });
  console.log(`Sample share link: ${url}`);
}
