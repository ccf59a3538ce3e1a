import { groupTrips } from './groupTrips.js';

const TODAY = '2027-05-15';

function createTrip(startDate, endDate, createdAt = 0) {
  return { startDate, endDate, createdAt };
}

test.each([
  ['2027-05-16', '2027-05-20', 'upcoming'],
  ['2027-05-15', '2027-05-20', 'current'],
  ['2027-05-10', '2027-05-15', 'current'],
  ['2027-05-10', '2027-05-14', 'past'],
  ['2027-05-14', null, 'past'],
  [null, '2027-05-16', 'upcoming'],
  [null, null, 'undated'],
])('on 15 May a trip from %s to %s is %s', (startDate, endDate, expectedGroup) => {
  const groups = groupTrips([createTrip(startDate, endDate)], TODAY);

  expect(groups.map(({ key }) => key)).toEqual([expectedGroup]);
});

test('the next trip leads the upcoming ones, and the latest the past ones', () => {
  const dates = ['2026-01-01', '2027-09-01', '2027-01-01', '2027-06-01'];

  const groups = groupTrips(
    dates.map((date) => createTrip(date, date)),
    TODAY,
  );

  expect(groups.map(({ data }) => data.map(({ startDate }) => startDate))).toEqual([
    ['2027-06-01', '2027-09-01'],
    ['2027-01-01', '2026-01-01'],
  ]);
});

test('undated trips are listed newest first', () => {
  const [{ data }] = groupTrips([createTrip(null, null, 1), createTrip(null, null, 2)], TODAY);

  expect(data.map(({ createdAt }) => createdAt)).toEqual([2, 1]);
});
