import { createStore } from 'zustand/vanilla';
import { createAccountService } from './services/createAccountService.js';
import { createSession } from './services/createSession.js';
import { createSettings } from './services/createSettings.js';
import { startProfileListener } from './services/startProfileListener.js';

export function createAccountServices({ adapters, operationQueue, startOperationSender }) {
  const session = createSession({ adapters, operationQueue });
  const settings = createSettings({ adapters, session, operationQueue, startOperationSender });
  const { settingsStore, updateSettings } = settings;
  const accountService = createAccountService({ adapters, session, settingsStore });
  // What a guest was doing when sent to sign-in. Route parameters cannot hold a function.
  const deferredActionStore = createStore(() => ({ action: null }));

  function startAccountServices() {
    const stopFunctions = [
      session.start(),
      settings.start(),
      operationQueue.followUser((userQueue) =>
        startProfileListener({ adapters, userQueue, session, settings, accountService }),
      ),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    sessionStore: session.sessionStore,
    settingsStore,
    updateSettings,
    accountService,
    deferredActionStore,
    start: startAccountServices,
  };
}
