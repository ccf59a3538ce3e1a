import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

const DEFAULT_CALL_TIMEOUT_MS = 30_000;

/**
 * Returns the Firebase clients and `callFunction(name, data, { timeoutMs })`.
 *
 * @param {{host: string, ports: {auth, firestore, functions}}} [options.emulators]
 */
export function createBackend({ firebaseConfig, authPersistence, emulators, appName }) {
  const app = initializeApp(firebaseConfig, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  // With the default LRU cache, a repeated listener first reports `fromCache`, which means offline.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const firestore = initializeFirestore(app, { localCache });
  const functions = getFunctions(app);

  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  async function callFunction(name, data, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
    const response = await httpsCallable(functions, name, { timeout: timeoutMs })(data);
    return response.data;
  }

  return { app, auth, firestore, callFunction };
}
