import { TEST_ACCOUNTS } from '../../seed/accounts.js';

const { traveler } = TEST_ACCOUNTS;

async function openForm(preview, buttonName = 'Sign in') {
  await preview.openTab('Profile');
  await preview.press(buttonName);
}

async function submitSignIn(preview, { password, network = 'online' }) {
  await openForm(preview);
  await preview.setNetwork(network);
  await preview.typeText('Email', traveler.email);
  await preview.typeText('Password', password);
  await preview.press('Sign in');
}

async function openPasswordReset(preview) {
  await openForm(preview);
  await preview.typeText('Email', traveler.email);
  await preview.press('Forgot your password?');
}

async function openDeletion(preview) {
  await preview.openTab('Profile');
  await preview.press('Delete account');
}

export const SCENES = [
  { name: 'account-sign-in', prepare: openForm },
  {
    name: 'account-sign-in-progress',
    prepare: (preview) => submitSignIn(preview, { ...traveler, network: 'stalled' }),
  },
  {
    name: 'account-sign-in-refused',
    async prepare(preview) {
      await submitSignIn(preview, { password: 'not the password' });
      await preview.waitForText(/do not match/);
    },
  },
  {
    name: 'account-sign-in-offline',
    async prepare(preview) {
      await openForm(preview);
      await preview.setNetwork('offline');
    },
  },
  { name: 'account-sign-up', prepare: (preview) => openForm(preview, 'Create account') },
  {
    name: 'account-sign-up-invalid',
    async prepare(preview) {
      await openForm(preview, 'Create account');
      await preview.typeText('Email', 'traveler@');
      await preview.typeText('Password', 'short');
      await preview.press('Create account');
      await preview.waitForText('Enter a name.');
    },
  },
  { name: 'account-reset', prepare: openPasswordReset },
  {
    name: 'account-reset-sent',
    async prepare(preview) {
      await openPasswordReset(preview);
      await preview.press('Send link');
      await preview.waitForText('Check your email');
    },
  },
  { name: 'account-delete', account: traveler, prepare: openDeletion },
  {
    name: 'account-delete-refused',
    account: traveler,
    async prepare(preview) {
      await openDeletion(preview);
      await preview.typeText('Password', 'not the password');
      await preview.press('Delete my account');
      await preview.waitForText('That password is not correct.');
    },
  },
];
