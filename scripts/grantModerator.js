import { grantModeratorRole } from '../functions/accounts/grantModerator.js';
import { runAccountCommand } from './runAccountCommand.js';

await runAccountCommand({
  scriptName: 'grant:moderator',
  description: 'Makes an existing account with a verified address a moderator.',
  async execute(email) {
    const { displayName } = await grantModeratorRole(email);
    return `${displayName} <${email}> is a moderator.`;
  },
});
