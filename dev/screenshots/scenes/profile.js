import { getAdminAuth } from '../../../functions/accounts/adminAuth.js';
import { TEST_ACCOUNTS } from '../../seed/accounts.js';
import { signInNewAccount } from '../signInNewAccount.js';

const { traveler, moderator } = TEST_ACCOUNTS;
const LONG_NAME = 'A Traveler With A Very Long Double-Barrelled Name';

/** Returns the steps that open Profile and then press each of `controlNames`. */
function createSteps(...controlNames) {
  return async (preview) => {
    await preview.openTab('Profile');
    for (const name of controlNames) await preview.press(name);
  };
}

async function changeUnitsOffline(preview) {
  await signInNewAccount(preview);
  await preview.openTab('Profile');
  await preview.setNetwork('offline');
  await preview.press('Miles');
  await preview.scrollToText('Changes waiting to sync');
}

export const SCENES = [
  { name: 'profile-guest', prepare: createSteps() },
  { name: 'profile-moderator', account: moderator, prepare: createSteps() },
  {
    name: 'profile-unverified-long-name',
    async prepare(preview) {
      await signInNewAccount(preview, { displayName: LONG_NAME, isEmailVerified: false });
      await preview.openTab('Profile');
    },
  },
  {
    name: 'profile-revoked',
    async prepare(preview) {
      const { uid } = await signInNewAccount(preview, { isEmailVerified: false });
      await preview.openTab('Profile');
      await getAdminAuth().updateUser(uid, { disabled: true });
      await preview.page.reload();
      await preview.openTab('Profile');
      await preview.waitForText(/You have been signed out/);
    },
  },
  {
    name: 'profile-data',
    account: traveler,
    device: { permission: 'granted' },
    async prepare(preview) {
      await preview.waitForText(/\d+\sm$/);
      await preview.openTab('Profile');
      await preview.scrollToText('Clear');
    },
  },
  { name: 'profile-unsynced', prepare: changeUnitsOffline },
  {
    name: 'profile-sign-out-warning',
    async prepare(preview) {
      await changeUnitsOffline(preview);
      await preview.press('Sign out');
    },
  },
  {
    name: 'crash-notice',
    async prepare(preview) {
      await preview.openTab('Profile');
      await preview.page.evaluate(() =>
        Object.defineProperty(window.simulatedDevice.adapters.device, 'appVersion', {
          get() {
            throw new Error('simulated render error');
          },
        }),
      );
      await preview.press('About Wayside');
      await preview.waitForText('Restart');
    },
  },
  { name: 'profile-name', account: traveler, prepare: createSteps('Change name') },
  { name: 'profile-language', prepare: createSteps(/^Language/) },
  { name: 'profile-about', prepare: createSteps('About Wayside') },
  { name: 'profile-privacy', prepare: createSteps('About Wayside', 'What Wayside collects') },
  { name: 'profile-licences', prepare: createSteps('About Wayside', 'Open-source licences') },
];
