import { getAdminAuth } from '../../functions/accounts/adminAuth.js';
import { ensureProfile } from '../../functions/accounts/ensureProfile.js';
import { grantModeratorRole } from '../../functions/accounts/grantModerator.js';
import { DEFAULT_SETTINGS } from '../../functions/domain/account.js';
import { TEST_ACCOUNTS } from './accounts.js';

export async function seedAccounts() {
  for (const account of Object.values(TEST_ACCOUNTS)) {
    await getAdminAuth().createUser({ ...account, emailVerified: true });
    await ensureProfile(account.uid, { displayName: account.displayName, ...DEFAULT_SETTINGS });
  }
  await grantModeratorRole(TEST_ACCOUNTS.moderator.email);
}
