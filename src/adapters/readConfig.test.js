import { readConfig } from './readConfig.js';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_BASE_URL: 'https://trips.example.com',
};

afterEach(() => jest.restoreAllMocks());

test('the Firebase configuration comes from the environment', () => {
  jest.replaceProperty(process, 'env', ENVIRONMENT);

  expect(readConfig().firebaseConfig).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
  });
});

test('the error names the missing variable', () => {
  jest.replaceProperty(process, 'env', { ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_APP_ID: '' });

  expect(readConfig).toThrow('Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID.');
});
