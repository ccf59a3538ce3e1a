/** Returns the app's configuration from `EXPO_PUBLIC_*`, or throws an error that names what is missing. */
export function readConfig() {
  // Expo inlines only variables that are written out in full.
  const requiredValues = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_BASE_URL: process.env.EXPO_PUBLIC_BASE_URL,
  };
  const missingNames = Object.keys(requiredValues).filter((name) => !requiredValues[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  const emulatorsJson = process.env.EXPO_PUBLIC_FIREBASE_EMULATORS;
  return {
    firebaseConfig: {
      apiKey: requiredValues.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: requiredValues.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: requiredValues.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    publicBaseUrl: requiredValues.EXPO_PUBLIC_BASE_URL,
    emulators: emulatorsJson ? JSON.parse(emulatorsJson) : undefined,
  };
}
