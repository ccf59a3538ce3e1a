import { randomUUID } from 'node:crypto';
import { MAX_PENDING_COUNT } from '../../functions/domain/suggestion.js';
import { anonymizeSuggestions } from '../../functions/suggestions/anonymizeSuggestions.js';
import { createPlace, seedPlaces } from '../support/catalogue.js';
import { createGuestClient, createTravelerClient } from '../support/clients.js';
import {
  getSuggestion,
  listSuggestions,
  seedSuggestions,
  submitCorrection,
  submitNewPlace,
} from '../support/suggestions.js';

const POINT = { lat: -30.1, lon: 21.1 };

async function createAuthorWithSuggestions(suggestionCount, overrides) {
  const author = await createTravelerClient();
  const suggestionIds = await seedSuggestions(
    Array(suggestionCount).fill({ userId: author.uid, ...overrides }),
  );
  return { author, suggestionIds };
}

function expectRefusal(result, reason) {
  return expect(result).rejects.toMatchObject({ details: { reason } });
}

describe('submitting', () => {
  test('creates a pending suggestion of the caller', async () => {
    const author = await createTravelerClient();

    const suggestionId = await submitNewPlace(author, POINT, { comment: 'Behind the kiosk' });

    expect(await getSuggestion(suggestionId)).toMatchObject({
      userId: author.uid,
      kind: 'new',
      payload: { category: 'toilet', ...POINT },
      comment: 'Behind the kiosk',
      status: 'pending',
      osmExport: 'none',
    });
  });

  test('a correction records which place it concerns', async () => {
    const [place] = await seedPlaces([createPlace({ ...POINT, name: 'Old Mill' })]);

    const suggestionId = await submitCorrection(await createTravelerClient(), place.id, {
      fee: 'no',
    });

    expect(await getSuggestion(suggestionId)).toMatchObject({
      placeId: place.id,
      place: { name: 'Old Mill', ...POINT },
    });
  });

  test('is refused for a guest', async () => {
    await expectRefusal(submitNewPlace(createGuestClient(), POINT), 'sign-in-required');
  });

  test('is refused for an invalid payload', async () => {
    const result = submitNewPlace(await createTravelerClient(), { lat: 200, lon: 0 });

    await expectRefusal(result, 'invalid-request');
  });

  test('is refused with a status of its own', async () => {
    const result = submitNewPlace(await createTravelerClient(), POINT, { status: 'approved' });

    await expectRefusal(result, 'invalid-request');
  });

  test('is refused for a place that is not in the catalogue', async () => {
    const result = submitCorrection(await createTravelerClient(), randomUUID(), { fee: 'no' });

    await expectRefusal(result, 'suggestion-place-missing');
  });
});

describe('a retry', () => {
  test('creates no second suggestion', async () => {
    const author = await createTravelerClient();
    const suggestionId = await submitNewPlace(author, POINT);

    await submitNewPlace(author, POINT, { suggestionId });

    expect(await listSuggestions(author.uid)).toMatchObject([{ revision: 1 }]);
  });

  test('with edits replaces the pending suggestion', async () => {
    const author = await createTravelerClient();
    const suggestionId = await submitNewPlace(author, POINT);

    await submitNewPlace(author, { ...POINT, fee: 'no' }, { suggestionId });

    expect(await listSuggestions(author.uid)).toMatchObject([
      { revision: 2, payload: { fee: 'no' } },
    ]);
  });

  test('cannot edit a reviewed suggestion', async () => {
    const { author, suggestionIds } = await createAuthorWithSuggestions(1, { status: 'approved' });

    const result = submitNewPlace(author, POINT, { suggestionId: suggestionIds[0] });

    await expectRefusal(result, 'suggestion-already-reviewed');
  });

  test("cannot edit another traveler's suggestion", async () => {
    const [suggestionId] = await seedSuggestions([{ userId: randomUUID() }]);

    const result = submitNewPlace(await createTravelerClient(), POINT, { suggestionId });

    await expect(result).rejects.toMatchObject({ code: 'functions/already-exists' });
  });

  test('of the 20th suggestion succeeds', async () => {
    const { author } = await createAuthorWithSuggestions(MAX_PENDING_COUNT - 1);
    const suggestionId = await submitNewPlace(author, POINT);

    await expect(submitNewPlace(author, POINT, { suggestionId })).resolves.toBe(suggestionId);
  });
});

describe('the limit of 20 pending suggestions', () => {
  test('refuses the 21st', async () => {
    const { author } = await createAuthorWithSuggestions(20);

    await expectRefusal(submitNewPlace(author, POINT), 'suggestion-limit-reached');
  });

  test('does not count reviewed suggestions', async () => {
    const { author } = await createAuthorWithSuggestions(20, { status: 'rejected' });

    await submitNewPlace(author, POINT);

    expect(await listSuggestions(author.uid)).toHaveLength(21);
  });

  test('holds under concurrent calls', async () => {
    const { author } = await createAuthorWithSuggestions(19);

    const results = await Promise.allSettled([1, 2, 3].map(() => submitNewPlace(author, POINT)));

    const reasons = results.map(({ reason }) => reason?.details?.reason).filter(Boolean);
    expect(reasons).toEqual(['suggestion-limit-reached', 'suggestion-limit-reached']);
    expect(await listSuggestions(author.uid)).toHaveLength(20);
  });
});

describe('anonymizing', () => {
  test("removes the author's id and the free text, and keeps the payload", async () => {
    const uid = randomUUID();
    const [suggestionId] = await seedSuggestions([
      { userId: uid, comment: 'Next to my house', reviewerNote: 'Thanks' },
    ]);

    await anonymizeSuggestions(uid);

    expect(await getSuggestion(suggestionId)).toMatchObject({
      userId: null,
      comment: '',
      reviewerNote: null,
      payload: { category: 'toilet' },
    });
  });

  test("removes the reviewer's id and leaves the author's", async () => {
    const [userId, reviewerId] = [randomUUID(), randomUUID()];
    const [suggestionId] = await seedSuggestions([{ userId, reviewerId, status: 'rejected' }]);

    await anonymizeSuggestions(reviewerId);

    expect(await getSuggestion(suggestionId)).toMatchObject({ userId, reviewerId: null });
  });
});
