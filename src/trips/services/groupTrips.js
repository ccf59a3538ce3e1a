const GROUP_NAMES = ['current', 'upcoming', 'undated', 'past'];

function getFirstDate(trip) {
  return trip.startDate ?? trip.endDate;
}

function getLastDate(trip) {
  return trip.endDate ?? trip.startDate;
}

function getGroupName(trip, today) {
  if (!getFirstDate(trip)) return 'undated';
  if (getLastDate(trip) < today) return 'past';
  return getFirstDate(trip) > today ? 'upcoming' : 'current';
}

/** Orders the trips of one group by their distance from `today`, then newest first. */
function compareTrips(first, second, today) {
  const [firstDistance, secondDistance] = [first, second].map((trip) =>
    Math.abs(Date.parse(getFirstDate(trip) ?? today) - Date.parse(today)),
  );
  return firstDistance - secondDistance || second.createdAt - first.createdAt;
}

/** Returns the non-empty SectionList sections `[{ key, data }]`; `key` is one of GROUP_NAMES. */
export function groupTrips(trips, today) {
  return GROUP_NAMES.map((key) => ({
    key,
    data: trips
      .filter((trip) => getGroupName(trip, today) === key)
      .sort((first, second) => compareTrips(first, second, today)),
  })).filter(({ data }) => data.length > 0);
}
