import { act, fireEvent, waitFor } from '@testing-library/react-native';

const METERS_PER_DEGREE_LAT = 111_195;

/** Returns the point that is `northMeters` north of `origin`. */
export function getPointNorthOf(origin, northMeters) {
  return { lat: origin.lat + northMeters / METERS_PER_DEGREE_LAT, lon: origin.lon };
}

/** Returns the sorted labels of the pins and clusters on the map. */
function listPinLabels(app) {
  return app
    .queryAllByTestId(/^(pin|cluster)-/)
    .map((pin) => pin.props.accessibilityLabel)
    .sort();
}

/** Returns the titles of the nearest list, top to bottom. */
function listRowTitles(app) {
  return app
    .queryAllByTestId('place-row')
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export function expectPins(app, labels) {
  return waitFor(() => expect(listPinLabels(app)).toEqual([...labels].sort()));
}

export function expectRows(app, titles) {
  return waitFor(() => expect(listRowTitles(app)).toEqual(titles));
}

export async function pressPin(app, label) {
  const pin = await waitFor(() => {
    const pins = app.getAllByTestId(/^(pin|cluster)-/);
    expect(listPinLabels(app)).toContain(label);
    return pins.find(({ props }) => props.accessibilityLabel === label);
  });
  await act(async () => fireEvent.press(pin));
}

/** Switches the conditions named `labels` on the Filters screen and applies them. */
export async function applyConditions(app, labels) {
  await app.pressButton(/^Filters/);
  for (const label of labels) await app.pressByRole('switch', label);
  await app.pressButton(/^(Show \d+ places?|Apply filters)$/);
}
