import { parseArgs } from 'node:util';
import { emailSchema } from '../functions/domain/account.js';

function parseOptions(usage) {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, email: { type: 'string' } },
  });
  if (!values.project || !values.email) throw new Error(usage);
  const email = emailSchema.safeParse(values.email);
  if (!email.success) throw new Error(`--email must be an email address, got ${values.email}`);
  return { projectId: values.project, email: email.data };
}

/**
 * Runs `execute(email)` against the project of `--project`, with Application Default Credentials,
 * and prints the sentence that it returns.
 */
export async function runAccountCommand({ scriptName, description, execute }) {
  const usage = `Usage: npm run ${scriptName} -- --project <project id> --email <address>`;
  try {
    const { projectId, email } = parseOptions(`${usage}\n\n${description}`);
    process.env.GOOGLE_CLOUD_PROJECT = projectId;
    console.log(await execute(email));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
