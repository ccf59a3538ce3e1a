import { createAccount } from '../support/clients.js';
import { addStop, openNewTripForm, pressDay } from '../support/itinerary.js';
import { launchApp } from '../support/launchApp.js';

test('check 4: a new account creates a trip whose stops cost 10, 20.5 and blank, totalling 30.50', async () => {
  const app = await launchApp({ account: await createAccount() });
  await app.openTab('Trips');
  expect(await app.findByText('Plan your first trip')).toBeTruthy();
  expect(app.getByRole('button', { name: 'Import GPX' })).toBeTruthy();

  await app.pressButton('New trip');
  await app.typeText('Title', 'Coast road');
  await app.pressButton('Create trip');
  await addStop(app, { name: 'Harbour', cost: '10' });
  await addStop(app, { name: 'Dunes', cost: '20.5' });
  await addStop(app, { name: 'Lighthouse' });

  expect(app.getByText('€30.50')).toBeTruthy();
});

test('check 5: an end date before the start date blocks saving with a date error', async () => {
  const { app } = await openNewTripForm();
  await app.typeText('Title', 'Coast road');
  await app.pressButton('Start date');
  await pressDay(app, '14 May 2027');
  await app.pressButton('Done');
  await app.pressButton('End date');
  await pressDay(app, '10 May 2027');
  await app.pressButton('Done');

  await app.pressButton('Create trip');

  expect(await app.findByText('The end date must be on or after the start date.')).toBeTruthy();
  await app.pressButton('Back');
  await app.answerDialog('Discard');
  expect(await app.findByText('Plan your first trip')).toBeTruthy();
});
