import { configure } from '@testing-library/react-native';
import { Dimensions, UIManager } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import './loadDecoderAsOnPhone.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./SimulatedModal.js'));

// The iOS build links the Google Maps SDK, without which react-native-maps has no marker.
const { hasViewManagerConfig } = UIManager;
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap' || hasViewManagerConfig(name);

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// Answers from the emulators arrive at any time, so updates outside act() are normal here. So are two
// navigation containers, when a test launches two devices.
const EXPECTED_ERROR_PATTERN =
  /not wrapped in act|not configured to support act|configured linking in multiple places/;
const logError = console.error;
console.error = (message, ...details) => {
  if (!EXPECTED_ERROR_PATTERN.test(String(message))) logError(message, ...details);
};

// The bottom sheet looks up a native view, and the test renderer has none.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/find the scrollable node handle id/.test(String(message))) logWarning(message, ...details);
};
