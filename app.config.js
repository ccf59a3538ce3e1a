import { readFileSync } from 'node:fs';
import { withAsyncStorageSize, withoutDeviceTransfer } from './app.plugins.cjs';
import { LOCALES } from './functions/domain/locales.js';
import { readConfig } from './src/adapters/readConfig.js';
import { DARK_COLORS, LIGHT_COLORS } from './src/ui/theme/tokens.js';

const APP_ID = 'app.wayside.mobile';
const MAP_APP_SCHEMES = ['comgooglemaps', 'waze', 'om', 'osmandmaps'];
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];
const MAPS_KEY_NAMES = { android: 'GOOGLE_MAPS_ANDROID_API_KEY', ios: 'GOOGLE_MAPS_IOS_API_KEY' };

/** Stops a store build that would otherwise succeed and then fail on the phone. */
function assertBuildEnvironment({ EAS_BUILD_PLATFORM: platform, EAS_BUILD_PROFILE: profile }) {
  if (!platform) return;
  if (!process.env[MAPS_KEY_NAMES[platform]])
    throw new Error(`${MAPS_KEY_NAMES[platform]} is not set`);
  if (profile !== 'development') readConfig();
}

export default function createAppConfig({ projectRoot }) {
  assertBuildEnvironment(process.env);
  const baseUrl = process.env.EXPO_PUBLIC_BASE_URL;
  const linkHosts = baseUrl?.startsWith('https://') ? [new URL(baseUrl).host] : [];

  function readLocationPrompt(locale) {
    const filePath = `${projectRoot}/src/i18n/locales/${locale}.json`;
    return JSON.parse(readFileSync(filePath, 'utf8')).permissions.location;
  }

  const config = {
    name: 'Wayside',
    slug: 'wayside',
    version: '1.0.1',
    scheme: 'wayside',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      LOCALES.map((locale) => [
        locale,
        { ios: { NSLocationWhenInUseUsageDescription: readLocationPrompt(locale) } },
      ]),
    ),
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: APP_ID,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { LSApplicationQueriesSchemes: MAP_APP_SCHEMES, CFBundleLocalizations: LOCALES },
    },
    android: {
      package: APP_ID,
      // A restored backup would give two phones one device id, and the server would skip edits.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: LIGHT_COLORS.primary,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/t/' }],
      })),
    },
    plugins: [
      'expo-asset',
      'expo-font',
      // Its supportsRTL option would overwrite the chosen language's direction at each iOS launch.
      'expo-localization',
      [
        'expo-location',
        {
          locationWhenInUsePermission: readLocationPrompt('en'),
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 200,
          backgroundColor: LIGHT_COLORS.background,
          dark: { backgroundColor: DARK_COLORS.background },
        },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env[MAPS_KEY_NAMES.android],
          iosGoogleMapsApiKey: process.env[MAPS_KEY_NAMES.ios],
        },
      ],
    ],
  };
  return withoutDeviceTransfer(withAsyncStorageSize(config));
}
