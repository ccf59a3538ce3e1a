import { randomUUID } from 'node:crypto';
import { MAX_PENDING_COUNT } from '../../../functions/domain/suggestion.js';
import { handleRequest as submitSuggestion } from '../../../functions/suggestions/submitSuggestion.js';
import { getDatabase } from '../../../functions/common/admin.js';
import { toPoint } from '../../sampleTown/layout.js';
import { TEST_ACCOUNTS } from '../../seed/accounts.js';
import { searchFor } from './search.js';

const { traveler, moderator } = TEST_ACCOUNTS;
const NEAR_TOILET = { permission: 'granted', position: toPoint({ east: 120, north: 90 }) };
const IN_PARK = { permission: 'granted', position: toPoint({ east: 420, north: 330 }) };

export async function openFromProfile(preview, rowTitle, network) {
  await preview.openTab('Profile');
  await preview.waitForText(rowTitle);
  if (network) await preview.setNetwork(network);
  await preview.press(rowTitle);
}

async function startNewPlace(preview, categoryName) {
  await openFromProfile(preview, 'Suggest a place');
  await preview.pressText(categoryName);
}

async function startCorrection(preview, placeName, resultTitle = placeName) {
  await searchFor(preview, placeName);
  await preview.pressText(resultTitle);
  // The link lies below the fold of the half-open sheet.
  await preview.page.getByRole('button', { name: 'Suggest correction' }).dispatchEvent('click');
  await preview.waitForText('This place is gone');
}

/** Fills the moderator's pending limit while `action` runs. */
async function runAtPendingLimit(action) {
  const suggestionIds = Array.from({ length: MAX_PENDING_COUNT }, () => randomUUID());
  const payload = { category: 'atm', ...IN_PARK.position };
  for (const suggestionId of suggestionIds) {
    await submitSuggestion({ suggestionId, kind: 'new', payload, comment: '' }, moderator);
  }
  await action();
  await Promise.all(suggestionIds.map((id) => getDatabase().doc(`suggestions/${id}`).delete()));
}

const FORM_SCENES = [
  { name: 'suggest-category', prepare: (preview) => openFromProfile(preview, 'Suggest a place') },
  {
    name: 'suggest-new',
    device: NEAR_TOILET,
    async prepare(preview) {
      await startNewPlace(preview, 'Toilet');
      await preview.waitForText('Is it one of these?');
    },
  },
  {
    name: 'suggest-duplicate',
    device: NEAR_TOILET,
    async prepare(preview) {
      await startNewPlace(preview, 'Toilet');
      await preview.press('Send suggestion');
      await preview.waitForText('No, send as a new place');
    },
  },
  {
    name: 'suggest-invalid-hours',
    device: IN_PARK,
    async prepare(preview) {
      await startNewPlace(preview, 'Shower');
      await preview.press('Set hours');
      await preview.typeText('Opens', '08:00');
      await preview.press('Send suggestion');
      await preview.scrollToText('Enter a time such as 08:30.');
    },
  },
  {
    name: 'suggest-facility-offline',
    device: IN_PARK,
    async prepare(preview) {
      await startNewPlace(preview, 'Café');
      await preview.page.getByRole('radiogroup', { name: 'Toilet' }).getByText('Yes').click();
      await preview.setNetwork('offline');
      await preview.scrollToText('Comment for the moderator (optional)');
    },
  },
  {
    name: 'suggest-not-drinkable',
    device: IN_PARK,
    async prepare(preview) {
      await startNewPlace(preview, 'Drinking water');
      await preview.page
        .getByRole('radiogroup', { name: 'Drinking water' })
        .getByText('No', { exact: true })
        .click();
      await preview.press('Send suggestion');
      await preview.waitForText(/only if its water is drinkable/);
    },
  },
  {
    name: 'suggest-limit',
    account: moderator,
    device: IN_PARK,
    prepare: (preview) =>
      runAtPendingLimit(async () => {
        await startNewPlace(preview, 'Spring');
        await preview.press('Send suggestion');
        await preview.waitForText('Limit reached');
      }),
  },
  { name: 'correction', prepare: (preview) => startCorrection(preview, 'Market Hall toilets') },
  {
    name: 'correction-stored-hours',
    prepare: (preview) => startCorrection(preview, 'Camping Mühlbachwiese'),
  },
  {
    name: 'suggest-guest',
    account: null,
    device: IN_PARK,
    async prepare(preview) {
      await preview.waitForText(/ in view$/);
      await preview.page.mouse.click(60, 300, { button: 'right' });
      await preview.waitForText('Forgot your password?');
      await preview.press('Back');
      await preview.waitForText('Sign in to continue.');
    },
  },
  {
    name: 'correction-facility',
    prepare: (preview) => startCorrection(preview, 'City Library', 'Toilet in City Library'),
  },
  {
    name: 'correction-removal',
    async prepare(preview) {
      await startCorrection(preview, 'Market Hall toilets');
      await preview.press('This place is gone');
    },
  },
];

function createListScene(name, { account, network, expectedText }) {
  async function openList(preview) {
    await openFromProfile(preview, 'My suggestions', network);
    if (expectedText) await preview.waitForText(expectedText);
  }
  return { name, account, prepare: openList };
}

const LIST_SCENES = [
  createListScene('my-suggestions', { account: traveler, expectedText: 'Sent to OpenStreetMap' }),
  createListScene('my-suggestions-empty', {
    account: moderator,
    expectedText: 'Help the next traveler',
  }),
  createListScene('my-suggestions-loading', { account: moderator, network: 'stalled' }),
  createListScene('my-suggestions-error', {
    account: moderator,
    network: 'offline',
    expectedText: 'Retry',
  }),
];

export const SCENES = [
  ...FORM_SCENES.map((scene) => ({ account: traveler, ...scene })),
  ...LIST_SCENES,
];
