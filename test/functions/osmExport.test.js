import { logger } from 'firebase-functions/logger';
import { createOsmApiFake } from '../../dev/osmApi/createOsmApiFake.js';
import { getDatabase } from '../../functions/common/admin.js';
import { createOsmApi } from '../../functions/suggestions/osm/createOsmApi.js';
import {
  POST_LEASE_MS,
  exportSuggestion,
} from '../../functions/suggestions/osm/exportSuggestion.js';
import { createTravelerClient } from '../support/clients.js';
import {
  approveSuggestion,
  createSuggestion,
  getSuggestion,
  seedSuggestions,
  submitNewPlace,
} from '../support/suggestions.js';
import { addTeardown } from '../support/teardown.js';
import { waitUntil } from '../support/waitUntil.js';

/** The document lies outside `suggestions`, where the emulator's trigger would export it too. */
async function createExport(apiOptions) {
  const fake = await createOsmApiFake();
  addTeardown(fake.close);
  const { url, accessToken } = fake;
  const osmApi = createOsmApi({
    apiUrl: url,
    websiteUrl: url,
    accessToken,
    timeoutMs: 3000,
    ...apiOptions,
  });
  const reference = await getDatabase()
    .collection('untriggeredSuggestions')
    .add(createSuggestion({ status: 'approved', osmExport: 'queued' }));

  async function deliverTrigger(timeMs) {
    await exportSuggestion(reference, osmApi, timeMs);
    return (await reference.get()).data();
  }
  async function retryExport(timeMs) {
    await reference.update({ osmExport: 'queued' });
    return deliverTrigger(timeMs);
  }
  return { fake, deliverTrigger, retryExport };
}

describe('through the functions', () => {
  let moderator;

  beforeAll(async () => {
    moderator = await createTravelerClient({ isModerator: true });
  });

  function waitUntilSent(suggestionId) {
    return waitUntil(async () => {
      const suggestion = await getSuggestion(suggestionId);
      expect(suggestion.osmExport).toBe('sent');
      return suggestion;
    });
  }

  test('an approval marked for export becomes a note with a link', async () => {
    const payload = { lat: -30.2, lon: 21.2, name: 'Quarry WC' };
    const suggestionId = await submitNewPlace(await createTravelerClient(), payload);

    await approveSuggestion(moderator, suggestionId, { shouldExport: true });

    const { osmNoteUrl } = await waitUntilSent(suggestionId);
    expect(new URL(osmNoteUrl).hostname).toBe('127.0.0.1');
    expect(await (await fetch(osmNoteUrl)).text()).toContain('name=Quarry WC');
  });

  test.each(['none', 'failed'])('an approval in state %s can be queued', async (osmExport) => {
    const [suggestionId] = await seedSuggestions([{ status: 'approved', osmExport }]);

    await moderator.callFunction('queueOsmExport', { suggestionId });

    expect(await waitUntilSent(suggestionId)).toMatchObject({ osmExportError: null });
  });

  test.each(['pending', 'rejected'])('a %s suggestion cannot be queued', async (status) => {
    const [suggestionId] = await seedSuggestions([{ status }]);

    const result = moderator.callFunction('queueOsmExport', { suggestionId });

    await expect(result).rejects.toMatchObject({ code: 'functions/failed-precondition' });
  });

  test('a traveler cannot queue an export', async () => {
    const traveler = await createTravelerClient();
    const [suggestionId] = await seedSuggestions([{ status: 'approved', userId: traveler.uid }]);

    const result = traveler.callFunction('queueOsmExport', { suggestionId });

    await expect(result).rejects.toMatchObject({ details: { reason: 'moderator-required' } });
  });
});

describe('against a faulty API', () => {
  beforeAll(() => {
    jest.spyOn(logger, 'warn').mockImplementation(() => {});
  });

  test('the note has an author, and the request names the app and its version', async () => {
    const { fake, deliverTrigger } = await createExport();

    await deliverTrigger();

    expect(fake.notes).toMatchObject([
      { isAnonymous: false, userAgent: expect.stringMatching(/^Wayside\/\d+\.\d+\.\d+$/) },
    ]);
  });

  test('two concurrent deliveries make one note', async () => {
    const { fake, deliverTrigger } = await createExport();

    await Promise.all([deliverTrigger(), deliverTrigger()]);

    expect(await deliverTrigger()).toMatchObject({ osmExport: 'sent', osmExportError: null });
    expect(fake.notes).toHaveLength(1);
  });

  test.each([
    [400, 'rejected'],
    [403, 'unauthorized'],
    [503, 'unavailable'],
    [504, 'unconfirmed'],
  ])('status %i fails the export as %s', async (status, osmExportError) => {
    const { fake, deliverTrigger } = await createExport();
    fake.failNextPost({ status });

    expect(await deliverTrigger()).toMatchObject({ osmExport: 'failed', osmExportError });
  });

  test('a retry after maintenance sends the note', async () => {
    const { fake, deliverTrigger, retryExport } = await createExport();
    fake.failNextPost({ status: 503 });
    await deliverTrigger();

    expect(await retryExport()).toMatchObject({ osmNoteUrl: `${fake.url}/note/1` });
  });

  test('a retry after a timeout finds the note, even a closed one, and makes no second', async () => {
    const { fake, deliverTrigger, retryExport } = await createExport();
    fake.failNextPost({ isResponseLost: true });
    expect(await deliverTrigger()).toMatchObject({ osmExportError: 'unconfirmed' });
    fake.notes[0].status = 'closed';

    const suggestion = await retryExport(Date.now() + POST_LEASE_MS);

    expect(suggestion).toMatchObject({ osmExport: 'sent', osmNoteUrl: `${fake.url}/note/1` });
    expect(fake.notes).toHaveLength(1);
  });

  test('a retry posts nothing while the server may still apply the first request', async () => {
    const { fake, deliverTrigger, retryExport } = await createExport();
    fake.failNextPost({ status: 504 });
    await deliverTrigger();

    expect(await retryExport()).toMatchObject({ osmExportError: 'unconfirmed' });
    expect(fake.notes).toEqual([]);
  });

  test('a retry posts again once the first request can no longer succeed', async () => {
    const { fake, deliverTrigger, retryExport } = await createExport();
    fake.failNextPost({ status: 504 });
    await deliverTrigger();

    expect(await retryExport(Date.now() + POST_LEASE_MS)).toMatchObject({ osmExport: 'sent' });
  });

  test('an invalid token fails the export before an anonymous note is made', async () => {
    const { fake, deliverTrigger } = await createExport({ accessToken: 'revoked' });

    expect(await deliverTrigger()).toMatchObject({ osmExportError: 'unauthorized' });
    expect(fake.notes).toEqual([]);
  });

  test('a token revoked during the export is reported', async () => {
    const { fake, deliverTrigger } = await createExport();
    fake.failNextPost({ isTokenRevoked: true });

    expect(await deliverTrigger()).toMatchObject({ osmExportError: 'unauthorized' });
  });

  test('an unreachable API fails the export as unavailable', async () => {
    const { fake, deliverTrigger } = await createExport();
    fake.close();

    expect(await deliverTrigger()).toMatchObject({ osmExportError: 'unavailable' });
  });
});
