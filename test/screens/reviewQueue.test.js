import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount, createTravelerClient } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';
import {
  getSuggestion,
  moveToQueueFront,
  rejectSuggestion,
  seedSuggestions,
  submitCorrection,
  submitNewPlace,
} from '../support/suggestions.js';

const POINT = { lat: -32.5, lon: 23 };
let author;

beforeAll(async () => {
  author = await createTravelerClient();
});

async function openQueue() {
  const app = await launchApp({ account: await createAccount({ isModerator: true }) });
  await app.openTab('Profile');
  await app.pressButton('Review queue');
  return app;
}

async function openReview(suggestionId, placeName) {
  await moveToQueueFront(suggestionId);
  const app = await openQueue();
  await app.pressText(placeName);
  await app.findByRole('button', { name: 'Reject' });
  return app;
}

test('a correction shows the current and the suggested value and both positions', async () => {
  const [place] = await seedPlaces([createPlace({ ...POINT, name: 'Kloof WC', fee: 'yes' })]);
  const payload = { fee: 'no', lat: POINT.lat + 0.0009, lon: POINT.lon };

  const app = await openReview(await submitCorrection(author, place.id, payload), 'Kloof WC');

  expect(app.getByLabelText('Fee, from Paid to Free')).toBeOnTheScreen();
  expect(app.getByText('Moved by 100 m')).toBeOnTheScreen();
  const markers = ['current-position', 'suggested-position'].map((id) => app.getByTestId(id));
  expect(markers.map(({ props }) => props.coordinate.latitude)).toEqual([POINT.lat, payload.lat]);
});

test('a correction that leaves no category warns that approval removes the place', async () => {
  const [place] = await seedPlaces([createPlace({ ...POINT, name: 'Dry tap', category: 'water' })]);

  const app = await openReview(
    await submitCorrection(author, place.id, { potability: 'no' }),
    'Dry tap',
  );

  expect(app.getByText(/^Approving removes this place/)).toBeOnTheScreen();
});

test('a rejection needs a note, and stores it', async () => {
  const suggestionId = await submitNewPlace(author, { ...POINT, name: 'Farm WC' });
  const app = await openReview(suggestionId, 'Farm WC');
  await app.pressButton('Reject');
  await app.pressButton('Reject suggestion');
  await app.findByText('Tell the traveler why.');

  await app.typeText('Note to the traveler', 'On private land.');
  await app.pressButton('Reject suggestion');

  await app.findByRole('button', { name: 'Add a moderator' });
  expect(await getSuggestion(suggestionId)).toMatchObject({
    status: 'rejected',
    reviewerNote: 'On private land.',
  });
});

test("another moderator's decision replaces the buttons", async () => {
  const suggestionId = await submitNewPlace(author, { ...POINT, name: 'Bridge WC' });
  const app = await openReview(suggestionId, 'Bridge WC');

  await rejectSuggestion(await createTravelerClient({ isModerator: true }), suggestionId, 'No');

  expect(await app.findByText(/^Another moderator reviewed/)).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a failed export shows its reason, and Retry leads to the note', async () => {
  await seedSuggestions([
    {
      payload: { category: 'toilet', ...POINT, name: 'Summit WC' },
      status: 'approved',
      reviewedAt: Date.now(),
      osmExport: 'failed',
      osmExportError: 'unavailable',
    },
  ]);
  const app = await openQueue();
  await app.pressByRole('radio', 'Export failed');
  await app.pressText('Summit WC');
  await app.findByText('OpenStreetMap could not be reached.');

  await app.pressButton('Retry');
  await app.pressByRole('link', 'View the OpenStreetMap note');

  expect(app.getDeviceState().openedUrls).toEqual([expect.stringMatching(/\/note\/\d+$/)]);
});

test('a moderator adds another by email address', async () => {
  const colleague = await createAccount({ displayName: 'Test Colleague' });
  const app = await openQueue();

  await app.pressButton('Add a moderator');
  await app.typeText('Email', colleague.email);
  await app.pressButton('Add');

  expect(await app.findByText('Test Colleague is now a moderator.')).toBeOnTheScreen();
});
