import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createAccount, createTravelerClient } from '../support/clients.js';
import { NON_OWNER_CLIENTS, PERMISSION_DENIED } from '../support/rules.js';

describe('the owner of a profile', () => {
  let owner;
  let profile;

  beforeAll(async () => {
    owner = await createTravelerClient();
    profile = doc(owner.firestore, 'users', owner.uid);
  });

  test('can read it', async () => {
    expect((await getDoc(profile)).get('email')).toBe(owner.email);
  });

  test.each([
    { displayName: 'New Name' },
    { displayName: '山'.repeat(50) },
    { locale: 'de' },
    { locale: null },
    { units: 'mi' },
    { units: null },
    { theme: 'dark' },
    { diagnosticsOptIn: false },
  ])('can set %j', async (fields) => {
    await updateDoc(profile, fields);

    expect((await getDoc(profile)).data()).toMatchObject(fields);
  });

  test.each([
    { role: 'moderator' },
    { role: 'moderator', theme: 'light' },
    { isPremium: true },
    { email: 'other@example.com' },
    { createdAt: 0 },
    { displayName: ' ' },
    { displayName: 'x'.repeat(51) },
    { displayName: 7 },
    { locale: 'german' },
    { locale: 7 },
    { units: 'm' },
    { theme: null },
    { diagnosticsOptIn: 'yes' },
  ])('cannot set %j', async (fields) => {
    await expect(updateDoc(profile, fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(['role', 'theme'])('cannot remove the field %s', async (fieldName) => {
    const result = updateDoc(profile, { [fieldName]: deleteField() });

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot replace it with one that has the moderator role', async () => {
    const result = setDoc(profile, { ...(await getDoc(profile)).data(), role: 'moderator' });

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot delete it', async () => {
    await expect(deleteDoc(profile)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each(NON_OWNER_CLIENTS)('%s', (_role, createClient) => {
  let firestore;
  let profile;

  beforeAll(async () => {
    ({ firestore } = await createClient());
    profile = doc(firestore, 'users', (await createAccount()).uid);
  });

  test('cannot read a profile', async () => {
    await expect(getDoc(profile)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot list profiles', async () => {
    await expect(getDocs(collection(firestore, 'users'))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each([{ theme: 'dark' }, { role: 'moderator' }])('cannot set %j', async (fields) => {
    await expect(updateDoc(profile, fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot delete a profile', async () => {
    await expect(deleteDoc(profile)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
