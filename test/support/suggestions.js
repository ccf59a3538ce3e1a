import { randomUUID } from 'node:crypto';
import { getDatabase } from '../../functions/common/admin.js';
import { INITIAL_REVIEW_STATE } from '../../functions/suggestions/suggestionDocuments.js';

async function submitSuggestion(client, request) {
  const suggestionId = request.suggestionId ?? randomUUID();
  await client.callFunction('submitSuggestion', { ...request, suggestionId });
  return suggestionId;
}

/** Submits a new toilet, unless `payload` names another category. Returns the suggestion's id. */
export function submitNewPlace(client, payload, request) {
  return submitSuggestion(client, {
    kind: 'new',
    payload: { category: 'toilet', ...payload },
    ...request,
  });
}

export function submitCorrection(client, placeId, payload) {
  return submitSuggestion(client, { kind: 'correction', placeId, payload });
}

export function submitRemoval(client, placeId) {
  return submitSuggestion(client, { kind: 'correction', placeId, payload: {}, isRemoval: true });
}

export function approveSuggestion(client, suggestionId, request) {
  const decision = { suggestionId, revision: 1, status: 'approved' };
  return client.callFunction('reviewSuggestion', { ...decision, ...request });
}

export function rejectSuggestion(client, suggestionId, reviewerNote) {
  const decision = { suggestionId, revision: 1, status: 'rejected', reviewerNote };
  return client.callFunction('reviewSuggestion', decision);
}

export async function getSuggestion(suggestionId) {
  return (await getDatabase().doc(`suggestions/${suggestionId}`).get()).data();
}

export async function listSuggestions(uid) {
  const snapshot = await getDatabase().collection('suggestions').where('userId', '==', uid).get();
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

/** Returns the data of a pending suggestion for a new toilet. */
export function createSuggestion(overrides) {
  return {
    userId: null,
    kind: 'new',
    placeId: null,
    place: null,
    payload: { category: 'toilet', lat: -30.5, lon: 21.5 },
    isRemoval: false,
    comment: '',
    ...INITIAL_REVIEW_STATE,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Stores one suggestion for each element of `overridesList`, and returns their ids. */
export async function seedSuggestions(overridesList) {
  const batch = getDatabase().batch();
  const suggestionIds = overridesList.map((overrides) => {
    const suggestionId = randomUUID();
    batch.create(getDatabase().doc(`suggestions/${suggestionId}`), createSuggestion(overrides));
    return suggestionId;
  });
  await batch.commit();
  return suggestionIds;
}

/** The queue is oldest first and shared by all test files, so this backdates the suggestion. */
export function moveToQueueFront(suggestionId) {
  return getDatabase().doc(`suggestions/${suggestionId}`).update({ createdAt: -Date.now() });
}
