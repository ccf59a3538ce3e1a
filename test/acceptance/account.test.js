import { waitFor } from '@testing-library/react-native';
import { readFavouritePlaceIds, submitSignIn } from '../support/accounts.js';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createAccount } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';

const TAB_ROLE = /^(button|tab)$/;

test('check 2: a guest who taps Save signs in and finds the place in Favourites', async () => {
  const position = { lat: -45.87, lon: 170.5 };
  const account = await createAccount();
  // The iOS and Android runs share the catalogue, so each has a place of its own.
  const name = `Toilets ${account.uid}`;
  const [place] = await seedPlaces([createPlace({ name, ...position })]);
  const app = await launchApp({ permission: 'granted', position });
  await app.pressButton(new RegExp(`^${name},`));

  await app.pressButton('Save');
  await submitSignIn(app, account);

  await app.findByRole('button', { name: 'Saved' });
  await app.openTab('Favourites');
  expect(await app.findByText('Nearest first')).toBeTruthy();
  expect(app.getByText(name)).toBeTruthy();
  await waitFor(async () => expect(await readFavouritePlaceIds(account)).toEqual([place.id]));
});

test('check 12: switching to German translates tab labels and category names', async () => {
  const app = await launchApp();
  await app.openTab('Profile');
  await app.pressButton(/^Language/);

  await app.pressByRole('radio', 'Deutsch');

  for (const name of ['Karte', 'Favoriten', 'Reisen', 'Profil']) {
    expect(await app.findByRole(TAB_ROLE, { name })).toBeTruthy();
  }
  await app.openTab('Karte');
  expect(await app.findByRole('button', { name: 'Toiletten' })).toBeTruthy();
});
