import { getTripTotals, groupStopsByDay, isStopDateOutOfRange } from './itinerary.js';

const METERS_PER_DEGREE = 111_195;

function createStops(fieldsOfStops) {
  return fieldsOfStops.map((fields, index) => ({
    lat: index,
    lon: 0,
    date: null,
    estCost: null,
    ...fields,
  }));
}

test('totals count the stops and add up legs and costs', () => {
  const stops = createStops([{ estCost: 10 }, { estCost: 20.5 }, {}]);

  expect(getTripTotals(stops)).toEqual({
    stopCount: 3,
    distanceMeters: expect.closeTo(2 * METERS_PER_DEGREE, 0),
    totalCost: 30.5,
  });
});

test('a trip without stops has no distance and no cost', () => {
  expect(getTripTotals([])).toEqual({ stopCount: 0, distanceMeters: 0, totalCost: null });
});

test('days follow the order of the stops, not of the calendar', () => {
  const dates = ['2027-05-15', '2027-05-15', null, '2027-05-14', '2027-05-15'];

  const days = groupStopsByDay(createStops(dates.map((date) => ({ date }))));

  expect(days.map(({ date, entries }) => [date, entries.map(({ number }) => number)])).toEqual([
    ['2027-05-15', [1, 2]],
    [null, [3]],
    ['2027-05-14', [4]],
    ['2027-05-15', [5]],
  ]);
});

test('each day has the cost of its own stops', () => {
  const stops = createStops([
    { date: '2027-05-14', estCost: 62 },
    { date: '2027-05-14', estCost: 30.5 },
    { date: '2027-05-15' },
  ]);

  expect(groupStopsByDay(stops).map(({ totalCost }) => totalCost)).toEqual([92.5, null]);
});

test("a day's last stop has the distance to the next day's first", () => {
  const days = groupStopsByDay(createStops([{ date: '2027-05-14' }, { date: '2027-05-15' }]));

  expect(days.map(({ entries }) => entries[0].distanceToNextMeters)).toEqual([
    expect.closeTo(METERS_PER_DEGREE, 0),
    null,
  ]);
});

test.each([
  ['2027-05-13', '2027-05-16', true],
  ['2027-05-14', '2027-05-16', false],
  ['2027-05-16', '2027-05-16', false],
  ['2027-05-17', '2027-05-16', true],
  [null, '2027-05-16', false],
  ['2027-05-13', null, false],
])('stop date %s in a trip from 14 May to %s is out of range: %s', (date, endDate, expected) => {
  expect(isStopDateOutOfRange(date, { startDate: '2027-05-14', endDate })).toBe(expected);
});
