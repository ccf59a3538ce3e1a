import { findAuthUser } from '../functions/accounts/adminAuth.js';
import { deleteAccountData } from '../functions/accounts/deleteAccount.js';
import { runAccountCommand } from './runAccountCommand.js';

await runAccountCommand({
  scriptName: 'delete:account',
  description: 'Deletes an account and its data, as the app does. This cannot be undone.',
  async execute(email) {
    const authUser = await findAuthUser({ email });
    if (!authUser) throw new Error(`no account has the email ${email}`);
    await deleteAccountData(authUser.uid);
    return `The account of ${email} is deleted.`;
  },
});
