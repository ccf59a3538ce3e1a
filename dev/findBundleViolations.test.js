import { findBundleViolations } from './findBundleViolations.js';
import { TEST_ACCOUNTS } from './seed/accounts.js';

const EMPTY_BYTECODE = Buffer.alloc(0);

test("the app's own modules are allowed", () => {
  const sources = ['/index.js', '/src/App.js', '/functions/domain/trip.js'];

  expect(findBundleViolations({ sources, bytecode: EMPTY_BYTECODE })).toEqual([]);
});

test.each([
  '/dev/createSimulatedDevice.js',
  '/functions/trips/syncTrip.js',
  '/node_modules/leaflet/dist/leaflet-src.js',
  '/node_modules/opening_hours/build/opening_hours.js',
  '/node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json',
])('%s is a violation', (source) => {
  expect(findBundleViolations({ sources: [source], bytecode: EMPTY_BYTECODE })).toEqual([
    expect.stringContaining(source),
  ]);
});

test('a test password in the bytecode is a violation', () => {
  const bytecode = Buffer.from(`before${TEST_ACCOUNTS.traveler.password}after`);

  expect(findBundleViolations({ sources: [], bytecode })).toHaveLength(1);
});
