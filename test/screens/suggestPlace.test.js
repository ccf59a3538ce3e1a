import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount, createTravelerClient } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';
import { expectPins, pressPin } from '../support/mapQueries.js';
import {
  approveSuggestion,
  listSuggestions,
  seedSuggestions,
  submitRemoval,
} from '../support/suggestions.js';

let pointCount = 0;

function allocatePoint() {
  pointCount += 1;
  return { lat: -32, lon: 20 + pointCount / 8 };
}

async function launchAt(position, account) {
  return launchApp({ account, position, permission: 'granted' });
}

async function openNewToiletForm(position = allocatePoint()) {
  const account = await createAccount();
  const app = await launchAt(position, account);
  await app.openTab('Profile');
  await app.pressButton('Suggest a place');
  await app.pressByRole('radio', 'Toilet');
  return { app, account };
}

async function openPlace(overrides) {
  const [place] = await seedPlaces([
    createPlace({ ...allocatePoint(), name: 'Dam WC', ...overrides }),
  ]);
  const account = await createAccount();
  const app = await launchAt(place, account);
  await pressPin(app, 'Dam WC');
  return { app, account, place };
}

async function chooseOption(app, groupLabel, optionName) {
  const group = (await app.findAllByLabelText(groupLabel)).at(-1);
  fireEvent.press(within(group).getByRole('radio', { name: optionName }));
}

async function sendSuggestion(app, account) {
  await app.pressButton('Send suggestion');
  await app.findByText('Pending');
  return listSuggestions(account.uid);
}

describe('a new place', () => {
  test('is sent with the hours of the day-and-time editor', async () => {
    const { app, account } = await openNewToiletForm();

    await app.pressByRole('radio', 'Set hours');
    await app.pressByRole('checkbox', 'Saturday');
    await app.typeText('Opens', '830');
    await app.typeText('Closes', '18');
    await app.pressByRole('switch', 'Closed on public holidays');

    expect(await sendSuggestion(app, account)).toMatchObject([
      { payload: { openingHours: 'Mo-Sa 08:30-18:00; PH off' } },
    ]);
  });

  test('is not sent with a missing time', async () => {
    const { app, account } = await openNewToiletForm();
    await app.pressByRole('radio', 'Set hours');
    await app.typeText('Opens', '8');

    await app.pressButton('Send suggestion');

    expect(await app.findByText('Enter a time such as 08:30.')).toBeOnTheScreen();
    expect(await listSuggestions(account.uid)).toEqual([]);
  });

  test('keeps its input after a failed send, and the retry creates one suggestion', async () => {
    const { app, account } = await openNewToiletForm();
    await app.typeText('Name', 'Pass WC');
    await app.setNetwork('unreachable');
    await app.pressButton('Send suggestion');
    await app.findByText(/cannot be reached/);

    await app.setNetwork('offline');
    await app.setNetwork('online');

    expect(await sendSuggestion(app, account)).toMatchObject([{ payload: { name: 'Pass WC' } }]);
  });

  test('shows "Limit reached" as the 21st pending suggestion', async () => {
    const { app, account } = await openNewToiletForm();
    await seedSuggestions(Array(20).fill({ userId: account.uid }));

    await app.pressButton('Send suggestion');

    expect(await app.findByText('Limit reached')).toBeOnTheScreen();
  });

  test('asks before typed input is discarded', async () => {
    const { app } = await openNewToiletForm();
    await app.typeText('Name', 'Pass WC');

    await app.pressButton('Back');
    await app.answerDialog('Keep editing');

    expect(app.getByDisplayValue('Pass WC')).toBeOnTheScreen();
  });
});

describe('a new place next to one of its category', () => {
  async function submitNextToToilet() {
    const point = allocatePoint();
    const neighbour = createPlace({ ...point, lat: point.lat + 0.0003, name: 'Dam WC' });
    await seedPlaces([neighbour]);
    const form = await openNewToiletForm(point);
    await form.app.pressButton('Send suggestion');
    await form.app.findByText('No, send as a new place');
    return form;
  }

  test('can become a correction of that place', async () => {
    const { app, account } = await submitNextToToilet();

    await app.pressButton(/Dam WC/);

    expect(await app.findByDisplayValue('Dam WC')).toBeOnTheScreen();
    expect(await listSuggestions(account.uid)).toEqual([]);
  });

  test('can be sent nevertheless', async () => {
    const { app, account } = await submitNextToToilet();

    await app.pressButton('No, send as a new place');

    await app.findByText('Pending');
    expect(await listSuggestions(account.uid)).toMatchObject([{ kind: 'new' }]);
  });
});

describe('a correction', () => {
  test('sends only the changed field', async () => {
    const { app, account, place } = await openPlace({ fee: 'no', openingHours: 'Mo 08:00-12:00' });
    await app.pressText('Suggest correction');

    await chooseOption(app, 'Wheelchair', 'Limited');

    const [suggestion] = await sendSuggestion(app, account);
    expect(suggestion.placeId).toBe(place.id);
    expect(suggestion.payload).toEqual({ wheelchair: 'limited' });
  });

  test('can report that the place is gone', async () => {
    const { app, account } = await openPlace();
    await app.pressText('Suggest correction');

    await app.pressByRole('switch', 'This place is gone');

    expect(await sendSuggestion(app, account)).toMatchObject([{ isRemoval: true }]);
  });

  test('is not sent without a change', async () => {
    const { app } = await openPlace();
    await app.pressText('Suggest correction');

    await app.pressButton('Send suggestion');

    expect(await app.findByText(/^Change a detail/)).toBeOnTheScreen();
  });
});

test('a guest who long-presses the map signs in and continues at that point', async () => {
  const [account, point] = [await createAccount(), allocatePoint()];
  const app = await launchApp();

  await app.longPressMap(point);
  await app.typeText('Email', account.email);
  await app.typeText('Password', account.password);
  await app.pressButton('Sign in');
  await app.pressByRole('radio', 'Drinking water');

  expect(await sendSuggestion(app, account)).toMatchObject([
    { payload: { category: 'water', ...point } },
  ]);
});

test("an approved removal leaves the author's cached map without a visit to My suggestions", async () => {
  const [place] = await seedPlaces([createPlace({ ...allocatePoint(), name: 'Dam WC' })]);
  const author = await createTravelerClient();
  const suggestionId = await submitRemoval(author, place.id);
  const app = await launchAt({ lat: place.lat, lon: place.lon }, author);
  await expectPins(app, ['Dam WC']);

  await approveSuggestion(await createTravelerClient({ isModerator: true }), suggestionId);

  await expectPins(app, []);
});

describe('My suggestions', () => {
  async function openMySuggestions(overridesList, network = 'online') {
    const account = await createAccount();
    await seedSuggestions(
      overridesList.map((overrides) => ({ userId: account.uid, ...overrides })),
    );
    const app = await launchApp({ account, network });
    await app.openTab('Profile');
    await app.pressButton('My suggestions');
    return app;
  }

  test("shows a rejection with the moderator's note", async () => {
    const app = await openMySuggestions([{ status: 'rejected', reviewerNote: 'Staff only.' }]);

    expect(await app.findByText('Rejected')).toBeOnTheScreen();
    expect(app.getByText('Staff only.')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    const app = await openMySuggestions(Array(25).fill({ status: 'rejected' }));
    const getList = () => app.getByTestId('suggestion-list');
    await waitFor(() => expect(getList().props.data).toHaveLength(20));

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(25));
  });

  test('offline, offers Retry instead of claiming that there are none', async () => {
    const app = await openMySuggestions([{}], 'offline');

    expect(await app.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(app.queryByText('Help the next traveler')).toBeNull();
  });
});
