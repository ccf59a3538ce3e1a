import { randomUUID } from 'node:crypto';
import { act, render, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { createSimulatedDevice } from '../../dev/createSimulatedDevice.js';
import App from '../../src/App.js';
import { googleMap } from '../../src/adapters/map/googleMap.js';
import { closeClient, getEmulatorPorts, openClient } from './clients.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { createStoragePersistence } from './createStoragePersistence.js';
import { createUserActions } from './createUserActions.js';
import { simulateNativeMap } from './simulateNativeMap.js';
import { startNetworkProxy } from './startNetworkProxy.js';
import { addTeardown } from './teardown.js';

export const PUBLIC_BASE_URL = 'https://trips.example.com';

simulateNativeMap();

/**
 * Renders the whole app on a simulated phone against the emulators. Each call is another device.
 * Returns the Testing Library queries, the actions of `createUserActions`, and the controls below.
 * Testing Library delivers presses only to the device that was launched last.
 *
 * @param {object} [options] Also takes the state of `createSimulatedDevice`: position, timeMs, …
 * @param {{email, password}} [options.account] Signs in before the app starts.
 * @param {'online'|'offline'|'unreachable'|'stalled'} [options.network] Only 'offline' is reported
 *   to the app as a lost connection.
 */
export async function launchApp({
  account,
  network = 'online',
  storage = createMemoryStorage(),
  appName = randomUUID(),
  ...deviceState
} = {}) {
  const getProxyMode = (mode) => (mode === 'offline' ? 'unreachable' : mode);
  const proxy = await startNetworkProxy(
    getEmulatorPorts(),
    account ? 'online' : getProxyMode(network),
  );
  const backend = openClient({
    ports: proxy.ports,
    authPersistence: createStoragePersistence(storage),
    appName,
  });
  const device = createSimulatedDevice({ publicBaseUrl: PUBLIC_BASE_URL, ...deviceState });
  let currentNetwork;

  function applyNetwork(mode) {
    currentNetwork = mode;
    proxy.setMode(getProxyMode(mode));
    device.store.setState({ isConnected: mode !== 'offline' });
  }

  if (account) await signInWithEmailAndPassword(backend.auth, account.email, account.password);
  applyNetwork(network);
  const adapters = { ...device.adapters, backend, storage, map: googleMap };
  const view = render(<App adapters={adapters} />);

  let isClosed = false;
  async function closeApp() {
    if (isClosed) return;
    isClosed = true;
    view.unmount();
    await closeClient(backend);
    proxy.stopProxy();
  }
  addTeardown(closeApp);
  await waitFor(() => view.getAllByRole(/^(button|tab)$/));

  return {
    ...view,
    ...createUserActions(view),
    adapters,
    getDeviceState: device.store.getState,
    setDeviceState: (state) => act(async () => device.store.setState(state)),
    setNetwork: (mode) => act(async () => applyNetwork(mode)),
    setIsActive: (isActive) => act(async () => device.setIsActive(isActive)),
    openLink: (url) => act(async () => device.openLink(url)),

    /** Waits for the system dialog, presses its button `label`, and returns the dialog. */
    async answerDialog(label) {
      await waitFor(() => expect(device.store.getState().dialog).not.toBeNull());
      const { dialog } = device.store.getState();
      expect([dialog.confirmLabel, dialog.cancelLabel]).toContain(label);
      await act(async () => device.answerDialog(label === dialog.confirmLabel));
      return dialog;
    },

    /** Ends the app and launches it again on the same storage, session and network. */
    async restartApp(options) {
      await closeApp();
      const { timeMs, permission, position } = device.store.getState();
      return launchApp({
        ...deviceState,
        timeMs,
        permission,
        position,
        storage,
        appName,
        network: currentNetwork,
        ...options,
      });
    },
  };
}
