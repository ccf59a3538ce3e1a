import { Platform } from 'react-native';
import { startDiagnostics } from './services/startDiagnostics.js';

export function createProfileServices({ adapters, settingsStore }) {
  return { start: () => startDiagnostics({ adapters, settingsStore, platform: Platform.OS }) };
}
