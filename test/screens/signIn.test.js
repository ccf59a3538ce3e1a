import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { applyActionCode } from 'firebase/auth';
import { findAuthUser, getAdminAuth } from '../../functions/accounts/adminAuth.js';
import { readAuthEmails, readProfile, submitSignIn } from '../support/accounts.js';
import { createAccount, createGuestClient } from '../support/clients.js';
import { launchApp } from '../support/launchApp.js';

async function openProfile(options) {
  const app = await launchApp(options);
  await app.openTab('Profile');
  return app;
}

async function openSignIn(options) {
  const app = await openProfile(options);
  await app.pressButton('Sign in');
  return app;
}

async function submitSignUp(app, { email, password = 'long enough' }) {
  await app.pressButton('Create account');
  await app.typeText('Name', 'New Traveler');
  await app.typeText('Email', email);
  await app.typeText('Password', password);
  await app.pressButton('Create account');
}

describe('signing in', () => {
  test("shows the account's name in Profile", async () => {
    const account = await createAccount({ displayName: 'Returning Traveler' });
    const app = await openSignIn();

    await submitSignIn(app, { ...account, email: ` ${account.email.toUpperCase()} ` });

    expect(await app.findByText('Returning Traveler')).toBeTruthy();
  });

  test('explains a wrong password and keeps the address', async () => {
    const account = await createAccount();
    const app = await openSignIn();

    await submitSignIn(app, { ...account, password: 'not the password' });

    expect(await app.findByText(/email and password do not match/)).toBeTruthy();
    expect(app.getByLabelText('Email')).toHaveDisplayValue(account.email);
  });

  test('explains that the server is unreachable', async () => {
    const app = await openSignIn({ network: 'unreachable' });

    await submitSignIn(app, await createAccount());

    expect(await app.findByText(/cannot be reached/)).toBeTruthy();
  });

  test('shows progress while the server has not answered', async () => {
    const app = await openSignIn({ network: 'stalled' });

    await submitSignIn(app, await createAccount());

    expect(await app.findByRole('button', { name: 'Sign in', busy: true })).toBeTruthy();
  });

  test('leaves the traveler a guest when the profile cannot be loaded', async () => {
    const app = await openSignIn();
    const networkError = Object.assign(new Error('failed'), { code: 'functions/internal' });
    app.adapters.backend.callFunction = () => Promise.reject(networkError);

    await submitSignIn(app, await createAccount());

    expect(await app.findByText(/cannot be reached/)).toBeTruthy();
    expect(app.adapters.backend.auth.currentUser).toBeNull();
  });

  test('offers a password reset for the typed address', async () => {
    const { email } = await createAccount();
    const app = await openSignIn();
    await app.typeText('Email', email);

    await app.pressButton('Forgot your password?');
    await app.pressButton('Send link');

    await app.findByText('Check your email');
    expect(await readAuthEmails(email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
  });

  test('does not reveal that an address has no account', async () => {
    const app = await openSignIn();
    await app.typeText('Email', 'nobody@example.com');

    await app.pressButton('Forgot your password?');
    await app.pressButton('Send link');

    expect(await app.findByText('Check your email')).toBeTruthy();
  });
});

describe('signing up', () => {
  test("creates a profile with the guest's settings", async () => {
    const email = `${randomUUID()}@example.com`;
    const app = await openProfile();
    await app.pressByRole('radio', 'Miles');

    await submitSignUp(app, { email });

    await app.findByText('New Traveler');
    const profile = await readProfile(await findAuthUser({ email }));
    expect(profile).toMatchObject({ displayName: 'New Traveler', units: 'mi' });
  });

  test('sends a link, and notices on return that it was opened', async () => {
    const email = `${randomUUID()}@example.com`;
    const app = await openProfile();
    await submitSignUp(app, { email });
    await app.findByText('Confirm your email address');

    await waitFor(async () => expect(await readAuthEmails(email)).toHaveLength(1));
    const [{ oobCode }] = await readAuthEmails(email);
    await applyActionCode(createGuestClient().auth, oobCode);
    await app.setIsActive(true);

    await waitFor(() =>
      expect(app.queryByText('Confirm your email address')).not.toBeOnTheScreen(),
    );
  });

  test('shows each invalid field its own error', async () => {
    const app = await openProfile();
    await app.pressButton('Create account');
    await app.typeText('Email', 'not an address');
    await app.typeText('Password', 'short');

    await app.pressButton('Create account');

    for (const name of ['Enter a name.', /valid email address/, 'Use at least 8 characters.']) {
      expect(await app.findByRole('alert', { name })).toBeTruthy();
    }
  });

  test('asks before typed input is discarded', async () => {
    const app = await openProfile();
    await app.pressButton('Create account');
    await app.typeText('Name', 'New Traveler');

    await app.pressButton('Back');
    await app.answerDialog('Keep editing');

    expect(app.getByLabelText('Name')).toHaveDisplayValue('New Traveler');
  });

  test('explains that an address already has an account', async () => {
    const { email } = await createAccount();
    const app = await openProfile();

    await submitSignUp(app, { email });

    expect(await app.findByText(/already has an account/)).toBeTruthy();
  });

  test('completes an earlier attempt that created only the Auth user', async () => {
    const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    const authUser = await getAdminAuth().createUser(credentials);
    const app = await openProfile();

    await submitSignUp(app, credentials);

    await app.findByText('New Traveler');
    expect(await readProfile(authUser)).toMatchObject({ displayName: 'New Traveler' });
  });
});

test('an unverified traveler can ask for another link', async () => {
  const account = await createAccount({ isEmailVerified: false });
  const app = await openProfile({ account });

  await app.pressButton('Send again');

  await app.findByText('We sent you a new link.');
  expect(await readAuthEmails(account.email)).toMatchObject([{ requestType: 'VERIFY_EMAIL' }]);
});
