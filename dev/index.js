// The browser preview: the same <App> as on the phone, with stand-ins for the native adapters.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { View } from 'react-native';
import { useStore } from 'zustand';
import App from '../src/App.js';
import { createBackend } from '../src/adapters/createBackend.js';
import { readConfig } from '../src/adapters/readConfig.js';
import { createSimulatedDevice } from './createSimulatedDevice.js';
import SimulatedDialog from './preview/SimulatedDialog.js';
import { connectBrowser, readIsRtl } from './preview/connectBrowser.js';
import { leafletMap } from './preview/leafletMap.js';
import { simulateFontScale } from './preview/simulateFontScale.js';
import './preview/preview.css';

// The screenshot command sets this before the page loads.
const { scriptedDeviceState } = window;
const { firebaseConfig, emulators, publicBaseUrl } = readConfig();

const device = createSimulatedDevice({
  publicBaseUrl,
  position: JSON.parse(process.env.EXPO_PUBLIC_SIMULATED_POSITION),
  isRtl: readIsRtl(),
  ...scriptedDeviceState,
});
const backend = createBackend({
  firebaseConfig,
  emulators,
  authPersistence: browserLocalPersistence,
});

if (scriptedDeviceState) {
  window.simulatedDevice = device;
  window.simulatedText = simulateFontScale();
  window.signIn = async ({ email, password }) => {
    await signInWithEmailAndPassword(backend.auth, email, password);
  };
  window.signOut = () => signOut(backend.auth);
} else {
  connectBrowser(device);
}

const adapters = { ...device.adapters, backend, storage: AsyncStorage, map: leafletMap };

registerRootComponent(function Preview() {
  const isRtl = useStore(device.store, (state) => state.isRtl);
  const dialog = useStore(device.store, (state) => state.dialog);
  document.dir = isRtl ? 'rtl' : 'ltr';
  return (
    <View dir={document.dir} style={{ flex: 1 }}>
      <App adapters={adapters} />
      {dialog && <SimulatedDialog dialog={dialog} onAnswer={device.answerDialog} />}
    </View>
  );
});
