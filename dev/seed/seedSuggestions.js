import { randomUUID } from 'node:crypto';
import { getDatabase } from '../../functions/common/admin.js';
import * as reviewSuggestion from '../../functions/suggestions/reviewSuggestion.js';
import * as submitSuggestion from '../../functions/suggestions/submitSuggestion.js';
import { toPoint } from '../sampleTown/layout.js';
import { TEST_ACCOUNTS } from './accounts.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const { traveler, friend, moderator } = TEST_ACCOUNTS;

// `placeName` makes a sample a correction, which is skipped when the catalogue has no such place.
const SAMPLES = [
  {
    author: traveler,
    ageDays: 12,
    payload: {
      category: 'water',
      name: 'Orchard tap',
      ...toPoint({ east: 930, north: -450 }),
      fee: 'no',
      potability: 'yes',
    },
    decision: { status: 'approved', reviewerNote: 'Thank you, good find.', shouldExport: true },
  },
  {
    author: traveler,
    ageDays: 8,
    payload: {
      category: 'shower',
      name: 'Rowing club showers',
      ...toPoint({ east: -420, north: 640 }),
    },
    decision: {
      status: 'rejected',
      reviewerNote: 'These showers are for club members only, so we cannot list them.',
    },
  },
  {
    author: friend,
    ageDays: 6,
    payload: {
      category: 'caravan_site',
      name: 'Vineyard stopover',
      ...toPoint({ east: 1250, north: 900 }),
      fee: 'yes',
      feeAmount: '10 EUR/night',
      hasPowerSupply: true,
    },
    decision: { status: 'approved' },
    storedFields: { osmExport: 'failed', osmExportError: 'unavailable' },
  },
  {
    author: traveler,
    ageDays: 3,
    placeName: 'Market Hall toilets',
    payload: {
      ...toPoint({ east: 195, north: 150 }),
      openingHours: 'Mo-Sa 07:00-21:00; PH off',
      feeAmount: '1 EUR',
      changingTable: 'yes',
    },
    comment: 'Moved to the east entrance after the renovation. New hours are on the door.',
  },
  {
    author: friend,
    ageDays: 2,
    placeName: 'Camping Seebrück',
    payload: {},
    isRemoval: true,
    comment: 'The gate is chained and the sign has been taken down.',
  },
  {
    author: friend,
    ageDays: 1,
    payload: {
      category: 'toilet',
      name: 'Bus station WC',
      ...toPoint({ east: -60, north: -110 }),
      openingHours: '24/7',
      fee: 'no',
      wheelchair: 'yes',
    },
    comment: 'Behind the ticket machines.',
  },
];

/** Runs a callable's handler in this process, which spares the emulator a cold start. */
function callHandler({ requestSchema, handleRequest }, request, { uid }) {
  return handleRequest(requestSchema.parse(request), { uid });
}

async function findTarget(placeName) {
  if (!placeName) return { kind: 'new' };
  const query = getDatabase().collection('places').where('name', '==', placeName).limit(1);
  const [place] = (await query.get()).docs;
  return place && { kind: 'correction', placeId: place.id };
}

export async function seedSuggestions() {
  for (const { author, ageDays, placeName, decision, storedFields, ...content } of SAMPLES) {
    const target = await findTarget(placeName);
    if (!target) continue;
    const suggestionId = randomUUID();
    await callHandler(submitSuggestion, { suggestionId, ...target, ...content }, author);
    if (decision) {
      await callHandler(reviewSuggestion, { suggestionId, revision: 1, ...decision }, moderator);
    }
    await getDatabase()
      .doc(`suggestions/${suggestionId}`)
      .update({ createdAt: Date.now() - ageDays * DAY_MS, ...storedFields });
  }
}
