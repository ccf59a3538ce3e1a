// Expo otherwise replaces fetch with a native module, which Firebase cannot use under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_PACKAGES = [
  '@exodus/bytes',
  '@hookform/resolvers',
  '@rapideditor/country-coder',
  'accepts',
  'any-ascii',
  'encoding-sniffer',
  'get-port',
  'kdbush',
  'negotiator',
  'p-limit',
  'p-timeout',
  'suncalc',
  'uuid',
  'supercluster',
  'yocto-queue',
];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'standard-navigation',
  'react-freeze',
  'use-latest-callback',
  'nanoid',
];
const EMULATOR_SETUP = '<rootDir>/test/support/jest/setUpEmulatorTests.js';

function getIgnorePatterns(transformedPackages) {
  return [`/node_modules/(?!${transformedPackages.join('|')})`];
}

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: getIgnorePatterns(ESM_PACKAGES),
};

function createNativeProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: '<rootDir>/test/support/jest/resolver.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [EMULATOR_SETUP, '<rootDir>/test/support/jest/setUpNativeTests.js'],
    transformIgnorePatterns: getIgnorePatterns([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

export default {
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/(src|functions|scripts|dev|bench)/**/*.test.js'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/(rules|functions)/**/*.test.js'],
      setupFilesAfterEnv: [EMULATOR_SETUP],
    },
    createNativeProject('ios', ['acceptance', 'screens']),
    createNativeProject('android', ['acceptance']),
  ],
};
