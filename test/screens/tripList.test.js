import { within } from '@testing-library/react-native';
import { submitSignIn } from '../support/accounts.js';
import { createAccount } from '../support/clients.js';
import { FRIDAY, SATURDAY, TRIP_TEST_TIME_MS } from '../support/itinerary.js';
import { launchApp } from '../support/launchApp.js';
import { seedTrip, setTripRole } from '../support/trips.js';

test('a guest who starts a trip signs in and lands in the trip form', async () => {
  const app = await launchApp();
  await app.openTab('Trips');

  await app.pressButton('New trip');
  await submitSignIn(app, await createAccount());

  expect(await app.findByRole('button', { name: 'Create trip' })).toBeTruthy();
});

test('owned and shared trips are listed with their dates, totals and role', async () => {
  const [account, friend] = await Promise.all([createAccount(), createAccount()]);
  const stops = [{ estCost: 62 }, { estCost: 30.5 }];
  await seedTrip(account, { title: 'Van weekend', startDate: FRIDAY, endDate: SATURDAY, stops });
  const { tripId } = await seedTrip(friend, { title: 'City break', startDate: '2026-10-03' });
  await setTripRole(tripId, account, 'viewer');
  const app = await launchApp({ account, timeMs: TRIP_TEST_TIME_MS });

  await app.openTab('Trips');

  const upcomingCard = within(await app.findByRole('button', { name: /Van weekend/ }));
  expect(upcomingCard.getByText(/^14.+15 May · 2 stops · €92\.50$/)).toBeTruthy();
  expect(upcomingCard.getByText('Owner')).toBeTruthy();
  const pastCard = within(await app.findByRole('button', { name: /City break/ }));
  expect(pastCard.getByText('Viewer')).toBeTruthy();
  expect(app.getAllByText(/^(Upcoming|Past)$/).map(({ children }) => children[0])).toEqual([
    'Upcoming',
    'Past',
  ]);
});

test('a trip created offline is listed as pending under the offline banner', async () => {
  const app = await launchApp({ account: await createAccount() });
  await app.openTab('Trips');
  await app.findByText('Plan your first trip');
  await app.setNetwork('offline');

  await app.pressButton('New trip');
  await app.typeText('Title', 'Coast road');
  await app.pressButton('Create trip');
  await app.findByText('No stops yet');
  await app.pressButton('Back');

  const card = within(await app.findByRole('button', { name: /Coast road/ }));
  expect(card.getByText('1 pending')).toBeTruthy();
  expect(app.getByText('Changes sync when you reconnect.')).toBeTruthy();
});

test('the list recovers from a failed read of the stored trips', async () => {
  const account = await createAccount();
  await seedTrip(account, { title: 'Van weekend' });
  const app = await launchApp({ account });
  await app.openTab('Trips');
  await app.findByText('Van weekend');
  const { storage } = app.adapters;
  const { multiGet } = storage;
  const failures = [new Error('database is locked')];
  jest.spyOn(storage, 'multiGet').mockImplementation((keys) => {
    const isFailing = failures.length > 0 && keys.some((key) => key.includes(':trips:'));
    return isFailing ? Promise.reject(failures.pop()) : multiGet(keys);
  });

  const restartedApp = await app.restartApp();

  await restartedApp.openTab('Trips');
  expect(await restartedApp.findByText('Van weekend')).toBeTruthy();
  expect(failures).toEqual([]);
});
