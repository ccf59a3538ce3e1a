import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

export function createCoreServices({ adapters }) {
  // A connected device may still not reach the server, so requests need their own timeouts.
  const connectivityStore = createStore(() => ({ isConnected: true }));
  const snackbarStore = createStore(() => ({ snackbar: null }));

  // On React Native, Firestore has no connectivity monitor and would sit out a back-off of up to
  // a minute. Disabling its network resets that back-off.
  function resetFirestoreConnection() {
    const { firestore } = adapters.backend;
    Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch(console.warn);
  }

  function updateConnectivity(isConnected) {
    if (isConnected === connectivityStore.getState().isConnected) return;
    if (isConnected) resetFirestoreConnection();
    connectivityStore.setState({ isConnected });
  }

  return {
    connectivityStore,
    snackbarStore,
    start: () => adapters.network.subscribe(updateConnectivity),
  };
}
