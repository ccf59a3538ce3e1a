import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { Share } from 'react-native';
import { appState } from './appState.js';
import { appearance } from './appearance.js';
import { createBackend } from './createBackend.js';
import { createErrorSource } from './createErrorSource.js';
import { createLinking } from './createLinking.js';
import { device } from './device.js';
import { dialogs } from './dialogs.js';
import { files } from './files.js';
import { location } from './location.js';
import { googleMap } from './map/googleMap.js';
import { network } from './network.js';

/** Returns the adapters of the phone for the result of `readConfig`. */
export function createPhoneAdapters({ firebaseConfig, emulators, publicBaseUrl }) {
  const authPersistence = getReactNativePersistence(AsyncStorage);
  return {
    appearance,
    appState,
    backend: createBackend({ firebaseConfig, emulators, authPersistence }),
    clipboard: { copyText: (text) => setStringAsync(text) },
    clock: { getTimeMs: () => Date.now() },
    device,
    dialogs,
    errors: createErrorSource(),
    files,
    haptics: {
      playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    },
    linking: createLinking(publicBaseUrl),
    location,
    map: googleMap,
    network,
    share: { shareText: (text) => Share.share({ message: text }) },
    splash: { hide: () => SplashScreen.hide() },
    storage: AsyncStorage,
  };
}
