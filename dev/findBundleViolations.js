import { TEST_ACCOUNTS } from './seed/accounts.js';

const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/?(dev|test|bench|scripts)\//,
  /^\/?functions\/(?!domain\/)/,
  /node_modules\/(leaflet|opening_hours|react-native-web|firebase-admin)\//,
  /glyphmaps\/(?!(Ionicons|MaterialCommunityIcons)\.json)/,
];
const TEST_LOGIN_STRINGS = new Set(
  Object.values(TEST_ACCOUNTS).flatMap(({ email, password }) => [email, password]),
);

/**
 * Returns a sentence for each thing that a production bundle must not contain.
 * `sources` are the paths in its source map, and `bytecode` is a Buffer.
 */
export function findBundleViolations({ sources, bytecode }) {
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  const loginStrings = [...TEST_LOGIN_STRINGS].filter((value) => bytecode.includes(value));
  return [
    ...forbiddenSources.map((source) => `the bundle contains the module ${source}`),
    ...loginStrings.map((value) => `the bundle contains the test login value ${value}`),
  ];
}
