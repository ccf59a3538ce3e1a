import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createGuestClient, createTravelerClient } from '../support/clients.js';
import { PERMISSION_DENIED } from '../support/rules.js';
import { createSuggestion, seedSuggestions } from '../support/suggestions.js';

const clients = {};
let suggestionId;

function getReference(role, documentId = suggestionId) {
  return doc(clients[role].firestore, 'suggestions', documentId);
}

function runQuery(role, constraint) {
  return getDocs(query(collection(clients[role].firestore, 'suggestions'), constraint));
}

beforeAll(async () => {
  clients.guest = createGuestClient();
  clients.author = await createTravelerClient();
  clients.stranger = await createTravelerClient();
  clients.moderator = await createTravelerClient({ isModerator: true });
  [suggestionId] = await seedSuggestions([{ userId: clients.author.uid }]);
});

describe.each(['author', 'moderator'])('the %s', (role) => {
  test('can read the suggestion', async () => {
    expect((await getDoc(getReference(role))).get('status')).toBe('pending');
  });

  test("can list the author's suggestions", async () => {
    expect((await runQuery(role, where('userId', '==', clients.author.uid))).size).toBe(1);
  });
});

describe.each(['guest', 'stranger'])('a %s', (role) => {
  test('cannot read the suggestion', async () => {
    await expect(getDoc(getReference(role))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test("cannot list the author's suggestions", async () => {
    const result = runQuery(role, where('userId', '==', clients.author.uid));

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot list anonymized suggestions', async () => {
    const result = runQuery(role, where('userId', '==', null));

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot list the review queue', async () => {
    const result = runQuery(role, where('status', '==', 'pending'));

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each(['guest', 'stranger', 'author', 'moderator'])('the client of the %s', (role) => {
  test('cannot approve the suggestion', async () => {
    const result = updateDoc(getReference(role), { status: 'approved' });

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot queue its export', async () => {
    const result = updateDoc(getReference(role), { osmExport: 'queued' });

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot delete it', async () => {
    await expect(deleteDoc(getReference(role))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot create a suggestion without the function', async () => {
    const suggestion = createSuggestion({ userId: clients[role].uid ?? null });

    const result = setDoc(getReference(role, `created-by-${role}`), suggestion);

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
