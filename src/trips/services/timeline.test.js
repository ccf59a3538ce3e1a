import {
  buildTimelineRows,
  getDropTarget,
  getIndexAfterDateChange,
  getInsertionIndex,
  listTripDates,
} from './timeline.js';

const [FRIDAY, SATURDAY, SUNDAY] = ['2027-05-14', '2027-05-15', '2027-05-16'];

/** Returns stops with the ids a, b, c and so on. */
function createStops(dates) {
  return dates.map((date, index) => ({ id: 'abcdef'[index], lat: 0, lon: 0, estCost: null, date }));
}

function describeRows(rows) {
  return rows.map((row) => (row.type === 'day' ? row.date : row.stop.id));
}

describe('buildTimelineRows', () => {
  test('stops without any date have no heading', () => {
    expect(describeRows(buildTimelineRows(createStops([null, null])))).toEqual(['a', 'b']);
  });

  test('an undated stop among dated ones has its own heading', () => {
    const rows = buildTimelineRows(createStops([FRIDAY, null]));

    expect(describeRows(rows)).toEqual([FRIDAY, 'a', null, 'b']);
  });

  test('a required date without a stop gets a heading in calendar order', () => {
    const rows = buildTimelineRows(createStops([SATURDAY]), [FRIDAY, SATURDAY, SUNDAY]);

    expect(describeRows(rows)).toEqual([FRIDAY, SATURDAY, 'a', SUNDAY]);
  });

  test('keys are unique when a date occurs twice', () => {
    const rows = buildTimelineRows(createStops([FRIDAY, SATURDAY, FRIDAY]));

    expect(new Set(rows.map(({ key }) => key)).size).toBe(6);
  });
});

describe('getDropTarget', () => {
  // Rows: FRIDAY a b SATURDAY c SUNDAY
  const rows = buildTimelineRows(createStops([FRIDAY, FRIDAY, SATURDAY]), [SUNDAY]);

  test.each([
    ['within its day keeps its date', 1, 2, { index: 1, date: FRIDAY }],
    ['under the next heading gets that date', 2, 3, { index: 1, date: SATURDAY }],
    ['above its heading gets the previous date', 4, 3, { index: 2, date: FRIDAY }],
    ['under an empty day gets that date', 1, 5, { index: 2, date: SUNDAY }],
    ['above the first heading starts the first day', 4, 0, { index: 0, date: FRIDAY }],
  ])('a stop dropped %s', (_description, fromIndex, toIndex, expectedTarget) => {
    expect(getDropTarget(rows, fromIndex, toIndex)).toEqual(expectedTarget);
  });

  test('a stop in a timeline without headings stays undated', () => {
    const undatedRows = buildTimelineRows(createStops([null, null]));

    expect(getDropTarget(undatedRows, 0, 1)).toEqual({ index: 1, date: null });
  });
});

test.each([
  ['after the stops of its day', FRIDAY, 1],
  ['before a later day', SATURDAY, 1],
  ['before trailing undated stops when its day exists', SUNDAY, 2],
  ['last when it has no date', null, 3],
])('a new stop goes %s', (_description, date, expectedIndex) => {
  expect(getInsertionIndex(createStops([FRIDAY, SUNDAY, null]), date)).toBe(expectedIndex);
});

test('a stop that gets a later date moves to the end of that day', () => {
  const stops = createStops([FRIDAY, FRIDAY, SATURDAY, SUNDAY]);

  expect(getIndexAfterDateChange(stops, 0, SATURDAY)).toBe(2);
});

test('a stop that gets a date among undated stops keeps its index', () => {
  expect(getIndexAfterDateChange(createStops([null, null, null]), 1, SUNDAY)).toBe(1);
});

test.each([
  [SUNDAY, [FRIDAY, SATURDAY, SUNDAY]],
  ['2027-08-01', []],
  [null, []],
])('the listed dates of a trip from 14 May to %s are %j', (endDate, expectedDates) => {
  expect(listTripDates({ startDate: FRIDAY, endDate })).toEqual(expectedDates);
});
