import { parseArgs } from 'node:util';
import { grantModeratorRole } from '../functions/accounts/grantModerator.js';
import { emailSchema } from '../functions/domain/account.js';

const USAGE = `Usage: npm run grant:moderator -- --project <project id> --email <address>

Makes an existing account with a verified address a moderator.
Authenticates with Application Default Credentials.`;

function parseOptions() {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, email: { type: 'string' } },
  });
  if (!values.project || !values.email) throw new Error(USAGE);
  const email = emailSchema.safeParse(values.email);
  if (!email.success) throw new Error(`--email must be an email address, got ${values.email}`);
  return { projectId: values.project, email: email.data };
}

try {
  const { projectId, email } = parseOptions();
  process.env.GOOGLE_CLOUD_PROJECT = projectId;
  const { displayName } = await grantModeratorRole(email);
  console.log(`${displayName} <${email}> is a moderator of ${projectId}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
