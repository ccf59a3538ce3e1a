import { Platform } from 'react-native';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';
import { expectPins } from '../support/mapQueries.js';
import { listSuggestions, moveToQueueFront } from '../support/suggestions.js';

// Both platforms run against one backend.
const POSITION = { lat: -32.8, lon: Platform.select({ ios: 24.2, android: 24.8 }) };
const PLACE_NAME = `Lookout tap ${Platform.OS}`;

test('check 10: an approved new place shows as approved and appears on the map', async () => {
  await seedPlaces([createPlace({ ...POSITION, lat: POSITION.lat + 0.003, name: 'Lookout WC' })]);
  const account = await createAccount();
  const traveler = await launchApp({ account, position: POSITION, permission: 'granted' });
  // The cell is cached from here on, without the new place.
  await expectPins(traveler, ['Lookout WC']);

  await traveler.openTab('Profile');
  await traveler.pressButton('Suggest a place');
  await traveler.pressByRole('radio', 'Drinking water');
  await traveler.typeText('Name', PLACE_NAME);
  await traveler.pressButton('Send suggestion');
  expect(await traveler.findByText('Pending')).toBeOnTheScreen();

  const [{ id: suggestionId }] = await listSuggestions(account.uid);
  await moveToQueueFront(suggestionId);
  const moderator = await launchApp({ account: await createAccount({ isModerator: true }) });
  await moderator.openTab('Profile');
  await moderator.pressButton('Review queue');
  await moderator.pressText(PLACE_NAME);
  await moderator.pressButton('Approve');
  await moderator.pressButton('Approve suggestion');
  // toBeOnTheScreen knows only the device that was launched last.
  expect(await traveler.findAllByText('Approved')).toHaveLength(1);

  // Presses reach only that device too, so the traveler returns to the map through a restart,
  // which keeps the cached cell.
  await expectPins(await traveler.restartApp(), ['Lookout WC', PLACE_NAME]);
});
