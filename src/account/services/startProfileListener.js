import { doc } from 'firebase/firestore';
import { logUnlessOffline } from './accountErrors.js';
import { startServerListener } from './startServerListener.js';

/**
 * Follows the signed-in user's `users` document, and refreshes the ID token when its claims may be
 * stale: after a change of `role`, and on returning to the app with an unverified address.
 * Returns the stop function.
 */
export function startProfileListener({ adapters, userQueue, session, settings, accountService }) {
  const { backend, appState } = adapters;
  const refreshClaims = () => session.refreshClaims().catch(logUnlessOffline);

  function handleProfile(snapshot) {
    if (!snapshot.exists()) {
      accountService.resolveMissingProfile(userQueue.userId).catch(logUnlessOffline);
      return;
    }
    settings.storeProfile(userQueue, snapshot.data());
    if ((snapshot.get('role') === 'moderator') !== session.getUser().isModerator) refreshClaims();
  }

  function refreshVerification() {
    if (!session.getUser().isEmailVerified) refreshClaims();
  }

  const listener = startServerListener({
    target: doc(backend.firestore, 'users', userQueue.userId),
    appState,
    onServerSnapshot: handleProfile,
  });
  const unsubscribeAppState = appState.subscribe((isActive) => isActive && refreshVerification());
  refreshVerification();

  return () => {
    listener.stop();
    unsubscribeAppState();
  };
}
