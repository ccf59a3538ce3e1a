import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '../../functions/domain/account.js';
import { createSession } from './services/createSession.js';

export function createAccountServices({ adapters }) {
  const { sessionStore, start } = createSession(adapters);
  const settingsStore = createStore(() => ({ isLoaded: true, ...DEFAULT_SETTINGS }));
  return { sessionStore, settingsStore, start };
}
