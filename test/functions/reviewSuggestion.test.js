import { getDatabase } from '../../functions/common/admin.js';
import { getCellGeohash } from '../../functions/domain/cells.js';
import { getOpenState } from '../../functions/domain/openState.js';
import { getFacility } from '../../functions/domain/place.js';
import { decodeTilePage } from '../../functions/domain/tiles.js';
import { createPlace, importOsmNodes, seedPlaces } from '../support/catalogue.js';
import { createTravelerClient } from '../support/clients.js';
import {
  approveSuggestion,
  getSuggestion,
  rejectSuggestion,
  submitCorrection,
  submitNewPlace,
  submitRemoval,
} from '../support/suggestions.js';

let moderator;
let author;
let pointCount = 0;

/** Returns a point in a cell of its own, in the time zone of Johannesburg. */
function allocatePoint() {
  pointCount += 1;
  return { lat: -31, lon: 22 + pointCount / 8 };
}

async function seedPlace(overrides) {
  const [place] = await seedPlaces([createPlace({ ...allocatePoint(), ...overrides })]);
  return place;
}

async function getPlace(placeId) {
  return (await getDatabase().doc(`places/${placeId}`).get()).data();
}

async function getTilePlaces(point) {
  const pages = await getDatabase()
    .collection('placeTiles')
    .where('geohash', '==', getCellGeohash(point))
    .get();
  return pages.docs.flatMap((page) => decodeTilePage(page.get('data')));
}

function expectRefusal(result, reason) {
  return expect(result).rejects.toMatchObject({ details: { reason } });
}

beforeAll(async () => {
  moderator = await createTravelerClient({ isModerator: true });
  author = await createTravelerClient();
});

describe('an approved new place', () => {
  const point = allocatePoint();
  let suggestion;

  beforeAll(async () => {
    const payload = { ...point, name: 'Windpump Ablutions', openingHours: 'Mo-Fr 08:00-18:00' };
    const suggestionId = await submitNewPlace(author, payload);
    await approveSuggestion(moderator, suggestionId);
    suggestion = await getSuggestion(suggestionId);
  });

  test('records the decision and exports nothing', () => {
    expect(suggestion).toMatchObject({
      status: 'approved',
      reviewerId: moderator.uid,
      reviewedAt: expect.any(Number),
      osmExport: 'none',
    });
  });

  test('is in the catalogue with travelers as its source', async () => {
    expect(await getPlace(suggestion.placeId)).toMatchObject({ ...point, source: 'community' });
  });

  test('has a schedule in its own time zone', async () => {
    const place = await getPlace(suggestion.placeId);

    const { nextChangeAt } = getOpenState(place, new Date());

    expect([6, 16]).toContain(nextChangeAt.getUTCHours());
  });

  test('is in its tile', async () => {
    expect(await getTilePlaces(point)).toMatchObject([{ id: suggestion.placeId }]);
  });

  test('is found by search', async () => {
    const { results } = await author.callFunction('searchCatalogue', { query: 'windpump ablut' });

    expect(results).toMatchObject([{ id: suggestion.placeId }]);
  });
});

describe('an approved correction', () => {
  test('changes its fields and keeps the others', async () => {
    const place = await seedPlace({ name: 'Station WC', fee: 'yes' });

    await approveSuggestion(moderator, await submitCorrection(author, place.id, { fee: 'no' }));

    expect(await getTilePlaces(place)).toMatchObject([{ name: 'Station WC', fee: 'no' }]);
  });

  test("lists a café's toilet with the toilet's own fee", async () => {
    const place = await seedPlace({ category: 'cafe', categories: ['cafe'], hasToilet: null });
    const payload = { hasToilet: true, facilities: { toilet: { fee: 'no' } } };

    await approveSuggestion(moderator, await submitCorrection(author, place.id, payload));

    expect(getFacility(await getPlace(place.id), 'toilet')).toMatchObject({ fee: 'no' });
  });

  test('moves a place from one tile to another', async () => {
    const [place, destination] = [await seedPlace(), allocatePoint()];

    await approveSuggestion(moderator, await submitCorrection(author, place.id, destination));

    expect(await getTilePlaces(place)).toEqual([]);
    expect(await getTilePlaces(destination)).toMatchObject([{ id: place.id }]);
  });

  test('is refused, and stays pending, once the place is gone', async () => {
    const place = await seedPlace();
    const suggestionId = await submitCorrection(author, place.id, { fee: 'no' });
    await approveSuggestion(moderator, await submitRemoval(author, place.id));

    await expectRefusal(approveSuggestion(moderator, suggestionId), 'suggestion-place-missing');

    expect(await getSuggestion(suggestionId)).toMatchObject({ status: 'pending' });
  });
});

describe('the next import', () => {
  async function importToilet() {
    const point = allocatePoint();
    const node = { id: 6_100_000 + pointCount, ...point, tags: { amenity: 'toilets', fee: 'yes' } };
    const importAgain = (tags) =>
      importOsmNodes([{ ...node, tags: { ...node.tags, ...tags } }], {
        extractId: `suggestions-${node.id}`,
      });
    await importAgain();
    const [place] = await getTilePlaces(point);
    return { place, importAgain };
  }

  test('keeps an approved correction and takes the other fields from OpenStreetMap', async () => {
    const { place, importAgain } = await importToilet();
    await approveSuggestion(moderator, await submitCorrection(author, place.id, { fee: 'no' }));

    await importAgain({ wheelchair: 'yes' });

    expect(await getTilePlaces(place)).toMatchObject([
      { fee: 'no', wheelchair: 'yes', source: 'osm_corrected' },
    ]);
  });

  test('does not bring a removed place back', async () => {
    const { place, importAgain } = await importToilet();
    await approveSuggestion(moderator, await submitRemoval(author, place.id));

    await importAgain();

    expect(await getPlace(place.id)).toBeUndefined();
    expect(await getTilePlaces(place)).toEqual([]);
  });

  test('keeps an approved new place in its area', async () => {
    const { place, importAgain } = await importToilet();
    const payload = { category: 'water', lat: place.lat + 0.0001, lon: place.lon };
    await approveSuggestion(moderator, await submitNewPlace(author, payload));

    await importAgain({ wheelchair: 'yes' });

    const categories = (await getTilePlaces(place)).map(({ category }) => category);
    expect(categories.sort()).toEqual(['toilet', 'water']);
  });
});

describe('a decision', () => {
  test('to reject stores the note and leaves the catalogue alone', async () => {
    const point = allocatePoint();
    const suggestionId = await submitNewPlace(author, point);

    await rejectSuggestion(moderator, suggestionId, 'This one is private.');

    expect(await getSuggestion(suggestionId)).toMatchObject({
      status: 'rejected',
      reviewerNote: 'This one is private.',
    });
    expect(await getTilePlaces(point)).toEqual([]);
  });

  test('is refused for the author', async () => {
    const suggestionId = await submitNewPlace(author, allocatePoint());

    await expectRefusal(approveSuggestion(author, suggestionId), 'moderator-required');
  });

  test('is refused when the author has edited what the moderator saw', async () => {
    const point = allocatePoint();
    const suggestionId = await submitNewPlace(author, point);
    await submitNewPlace(author, { ...point, name: 'Edited' }, { suggestionId });

    await expectRefusal(approveSuggestion(moderator, suggestionId), 'suggestion-changed');
  });

  test('is final', async () => {
    const suggestionId = await submitNewPlace(author, allocatePoint());
    await rejectSuggestion(moderator, suggestionId, 'Duplicate');

    await expectRefusal(approveSuggestion(moderator, suggestionId), 'suggestion-already-reviewed');
  });

  test('is made by only one of two concurrent moderators', async () => {
    const point = allocatePoint();
    const suggestionId = await submitNewPlace(author, point);
    const moderators = [moderator, await createTravelerClient({ isModerator: true })];

    const results = await Promise.allSettled(
      moderators.map((client) => approveSuggestion(client, suggestionId)),
    );

    const reasons = results.map(({ reason }) => reason?.details?.reason).filter(Boolean);
    expect(reasons).toEqual(['suggestion-already-reviewed']);
    expect(await getTilePlaces(point)).toHaveLength(1);
  });
});
