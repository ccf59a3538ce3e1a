import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createUserWithEmailAndPassword, getIdTokenResult } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { findAuthUser } from '../../functions/accounts/adminAuth.js';
import { copyDisplayName } from '../../functions/accounts/copyDisplayName.js';
import { handleRequest as reportError } from '../../functions/accounts/reportError.js';
import { DEFAULT_SETTINGS } from '../../functions/domain/account.js';
import { createErrorReport } from '../../functions/domain/errorReport.js';
import { readProfile } from '../support/accounts.js';
import { createAccount, createGuestClient, createTravelerClient } from '../support/clients.js';
import { readMembers, seedMember } from '../support/sharing.js';
import { readStoredTrip, seedTrip } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

jest.mock('firebase-functions/logger');

const PROFILE_FIELDS = { displayName: 'New Traveler', ...DEFAULT_SETTINGS, units: 'mi' };

async function createClientWithoutProfile() {
  const client = createGuestClient();
  const email = `${randomUUID()}@example.com`;
  const { user } = await createUserWithEmailAndPassword(client.auth, email, randomUUID());
  return { ...client, uid: user.uid, email };
}

function runScript(scriptPath, email) {
  const options = ['--project', process.env.GCLOUD_PROJECT, '--email', email];
  return promisify(execFile)(process.execPath, [scriptPath, ...options], { env: process.env });
}

describe('ensureProfile', () => {
  test("creates a traveler's profile with the address from Auth", async () => {
    const client = await createClientWithoutProfile();

    await client.callFunction('ensureProfile', PROFILE_FIELDS);

    expect(await readProfile(client)).toEqual({
      ...PROFILE_FIELDS,
      email: client.email,
      role: 'traveler',
      createdAt: expect.any(Number),
    });
  });

  test('leaves an existing profile unchanged', async () => {
    const client = await createTravelerClient({ displayName: 'First Name' });
    const profile = await readProfile(client);

    const result = await client.callFunction('ensureProfile', PROFILE_FIELDS);

    expect(result).toEqual({ displayName: 'First Name' });
    expect(await readProfile(client)).toEqual(profile);
  });

  test.each([{ role: 'moderator' }, { displayName: ' ' }, { locale: 'xx' }])(
    'refuses %j',
    async (fields) => {
      const client = await createClientWithoutProfile();

      const result = client.callFunction('ensureProfile', { ...PROFILE_FIELDS, ...fields });

      await expect(result).rejects.toMatchObject({ code: 'functions/invalid-argument' });
    },
  );

  test('refuses a guest', async () => {
    const result = createGuestClient().callFunction('ensureProfile', PROFILE_FIELDS);

    await expect(result).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

describe('grantModerator', () => {
  let moderator;

  beforeAll(async () => {
    moderator = await createTravelerClient({ isModerator: true });
  });

  test('gives the claim and the role to the account with the address', async () => {
    const traveler = await createTravelerClient();

    await moderator.callFunction('grantModerator', { email: ` ${traveler.email.toUpperCase()}` });

    const { claims } = await getIdTokenResult(traveler.auth.currentUser, true);
    expect(claims.moderator).toBe(true);
    expect((await readProfile(traveler)).role).toBe('moderator');
  });

  test('refuses a traveler who names themselves', async () => {
    const traveler = await createTravelerClient();

    const result = traveler.callFunction('grantModerator', { email: traveler.email });

    await expect(result).rejects.toMatchObject({ details: { reason: 'moderator-required' } });
  });

  test('refuses a guest', async () => {
    const result = createGuestClient().callFunction('grantModerator', { email: moderator.email });

    await expect(result).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  test('refuses an address without an account', async () => {
    const result = moderator.callFunction('grantModerator', { email: 'nobody@example.com' });

    await expect(result).rejects.toMatchObject({ details: { reason: 'account-not-found' } });
  });

  test('refuses an unverified address', async () => {
    const { email } = await createAccount({ isEmailVerified: false });

    const result = moderator.callFunction('grantModerator', { email });

    await expect(result).rejects.toMatchObject({ details: { reason: 'account-unverified' } });
  });
});

describe('the operator scripts', () => {
  test('grantModerator.js creates a moderator', async () => {
    const { uid, email } = await createAccount();

    await runScript('scripts/grantModerator.js', email);

    expect((await findAuthUser({ uid })).customClaims).toEqual({ moderator: true });
  });

  test('deleteAccount.js deletes an account', async () => {
    const account = await createAccount();

    await runScript('scripts/deleteAccount.js', account.email);

    expect(await findAuthUser({ uid: account.uid })).toBeNull();
    expect(await readProfile(account)).toBeUndefined();
  });

  test('an unknown address ends with status 1 and the cause', async () => {
    await expect(
      runScript('scripts/grantModerator.js', 'nobody@example.com'),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('no account has the email nobody@example.com'),
    });
  });
});

describe('a changed display name', () => {
  test('reaches the trips and member lists of other travelers', async () => {
    const member = await createTravelerClient();
    const { tripId } = await seedTrip(await createAccount());
    await seedMember(tripId, member, 'editor');

    await updateDoc(doc(member.firestore, 'users', member.uid), { displayName: 'Renamed' });

    await waitUntil(async () => expect((await readMembers(tripId))[0].displayName).toBe('Renamed'));
    expect((await readStoredTrip(tripId)).memberNames[member.uid]).toBe('Renamed');
  });

  test("leaves the other members' names unchanged", async () => {
    const owner = await createAccount({ displayName: 'Owner' });
    const member = await createAccount({ displayName: 'Member' });
    const { tripId } = await seedTrip(owner);
    await seedMember(tripId, { ...member, displayName: 'Old Name' }, 'viewer');

    await copyDisplayName(member.uid);

    const { memberNames } = await readStoredTrip(tripId);
    expect(memberNames).toEqual({ [owner.uid]: 'Owner', [member.uid]: 'Member' });
  });
});

describe('reportError', () => {
  const report = createErrorReport(new Error('failed'), { appVersion: '1.0.0', platform: 'ios' });

  test("accepts a guest's report", async () => {
    await expect(createGuestClient().callFunction('reportError', report)).resolves.toBeNull();
  });

  test("logs the report without the caller's id or IP address", async () => {
    await reportError(report, { uid: randomUUID(), ipAddress: '192.0.2.1' });

    const { warn } = jest.requireMock('firebase-functions/logger');
    expect(warn).toHaveBeenLastCalledWith('uncaught app error', { report });
  });

  test.each([
    ['invalid-request', { message: 'free text' }],
    ['invalid-request', { frames: ['guest@example.com'] }],
    ['request-too-large', { frames: ['x'.repeat(5000)] }],
  ])('refuses with %s (case %#)', async (reason, fields) => {
    const result = createGuestClient().callFunction('reportError', { ...report, ...fields });

    await expect(result).rejects.toMatchObject({ details: { reason } });
  });

  test('refuses the 31st report of an hour', async () => {
    const caller = { uid: randomUUID() };
    for (let count = 0; count < 30; count += 1) await reportError(report, caller);

    await expect(reportError(report, caller)).rejects.toMatchObject({
      details: { reason: 'rate-limited' },
    });
  });
});
