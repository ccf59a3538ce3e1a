import { randomUUID } from 'node:crypto';
import { seedAccount } from '../seed/seedAccounts.js';

/** Signs `preview` in to a new account, for a scene that changes data or needs none. */
export async function signInNewAccount(preview, { displayName = 'New Traveler', ...options } = {}) {
  const email = `traveler.${randomUUID().slice(0, 4)}@example.com`;
  const account = await seedAccount({ email, password: randomUUID(), displayName }, options);
  await preview.signIn(account);
  return account;
}
