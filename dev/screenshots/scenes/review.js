import { randomUUID } from 'node:crypto';
import { getDatabase } from '../../../functions/common/admin.js';
import { summarizePlace } from '../../../functions/suggestions/suggestionDocuments.js';
import { createPlace, seedPlaces } from '../../../test/support/catalogue.js';
import { seedSuggestions } from '../../../test/support/suggestions.js';
import { toPoint } from '../../sampleTown/layout.js';
import { TEST_ACCOUNTS } from '../../seed/accounts.js';
import { openFromProfile } from './suggestions.js';

const { moderator } = TEST_ACCOUNTS;
const PARK = toPoint({ east: 420, north: 330 });
const CORRECTION_OF_MISSING_PLACE = {
  kind: 'correction',
  placeId: randomUUID(),
  place: { osmId: null, name: 'Park kiosk toilets', category: 'toilet', ...PARK },
  payload: { fee: 'no' },
};
// The export starts on an update, so a suggestion that is created as queued stays queued.
const QUEUED_EXPORT = {
  payload: { category: 'water', name: 'Park fountain', ...PARK },
  status: 'approved',
  reviewerId: moderator.uid,
  reviewedAt: Date.now(),
  osmExport: 'queued',
};

/** Stores a suggestion for one scene. It is deleted when that scene's page closes. */
async function seedSceneSuggestion({ page }, overrides) {
  const [suggestionId] = await seedSuggestions([overrides]);
  page.once('close', () => getDatabase().doc(`suggestions/${suggestionId}`).delete());
}

async function openReview(preview, placeName, listName) {
  await openFromProfile(preview, 'Review queue');
  if (listName) await preview.press(listName);
  await preview.pressText(placeName);
  await preview.page.getByRole('heading', { name: 'Suggestion', exact: true }).waitFor();
}

const REVIEW_SCENES = [
  {
    name: 'review-queue',
    async prepare(preview) {
      await openFromProfile(preview, 'Review queue');
      await preview.waitForText('Bus station WC');
    },
  },
  {
    name: 'review-queue-offline',
    async prepare(preview) {
      await openFromProfile(preview, 'Review queue');
      await preview.press('Approved');
      await preview.waitForText('Orchard tap');
      await preview.setNetwork('offline');
    },
  },
  {
    name: 'review-add-moderator',
    async prepare(preview) {
      await openFromProfile(preview, 'Review queue');
      await preview.press('Add a moderator');
    },
  },
  ...[
    ['review-correction', 'Market Hall toilets', 'Suggested'],
    ['review-new', 'Bus station WC', 'Already on the map nearby'],
    ['review-removal', 'Camping Seebrück', 'Approve'],
    ['review-export-failed', 'Vineyard stopover', 'Retry', 'Export failed'],
    ['review-export-sent', 'Orchard tap', 'View the OpenStreetMap note', 'Approved'],
  ].map(([name, placeName, expectedText, listName]) => ({
    name,
    async prepare(preview) {
      await openReview(preview, placeName, listName);
      await preview.waitForText(expectedText);
    },
  })),
  {
    name: 'review-approve',
    async prepare(preview) {
      await openReview(preview, 'Market Hall toilets');
      await preview.press('Approve');
      await preview.press('Send to OpenStreetMap');
    },
  },
  {
    name: 'review-reject',
    async prepare(preview) {
      await openReview(preview, 'Bus station WC');
      await preview.press('Reject');
      await preview.press('Reject suggestion');
    },
  },
  {
    name: 'review-place-missing',
    async prepare(preview) {
      await seedSceneSuggestion(preview, CORRECTION_OF_MISSING_PLACE);
      await openReview(preview, CORRECTION_OF_MISSING_PLACE.place.name);
      await preview.waitForText('This place is no longer on the map.');
    },
  },
  {
    name: 'review-correction-removes-place',
    async prepare(preview) {
      const [place] = await seedPlaces([
        createPlace({ ...PARK, category: 'water', name: 'Park tap' }),
      ]);
      const correction = { kind: 'correction', placeId: place.id, payload: { potability: 'no' } };
      await seedSceneSuggestion(preview, { ...correction, place: summarizePlace(place) });
      await openReview(preview, place.name);
      await preview.waitForText(/^Approving removes/);
    },
  },
  {
    name: 'review-export-queued',
    async prepare(preview) {
      await seedSceneSuggestion(preview, QUEUED_EXPORT);
      await openReview(preview, QUEUED_EXPORT.payload.name, 'Approved');
      await preview.waitForText('Export queued');
    },
  },
  {
    name: 'review-not-moderator',
    async prepare(preview) {
      await openFromProfile(preview, 'Review queue');
      await preview.signOut();
      await preview.waitForText('Only moderators can do this.');
    },
  },
  // Retrying empties the list of failed exports, so this scene comes last.
  {
    name: 'review-queue-empty',
    async prepare(preview) {
      await openReview(preview, 'Vineyard stopover', 'Export failed');
      await preview.press('Retry');
      await preview.waitForText('View the OpenStreetMap note');
      await preview.press('Back');
      await preview.waitForText('Nothing here');
    },
  },
];

export const SCENES = REVIEW_SCENES.map((scene) => ({ account: moderator, ...scene }));
