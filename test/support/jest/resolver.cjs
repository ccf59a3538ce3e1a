const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

const FIREBASE_PACKAGE_PATTERN =
  /^(firebase|@firebase\/|@grpc\/|@google-cloud\/|google-|jose|uuid)/;
const SERVER_DIRECTORY_PATTERN =
  /node_modules\/(firebase|@firebase|@grpc|@google-cloud|google-|gaxios|jwks-rsa)/;

function preferReactNativeField(packageJson) {
  const entryPoint = packageJson['react-native'];
  return typeof entryPoint === 'string' ? { ...packageJson, main: entryPoint } : packageJson;
}

module.exports = function resolveModule(request, options) {
  // Tests reach the emulators through Firebase's Node builds.
  if (FIREBASE_PACKAGE_PATTERN.test(request) || SERVER_DIRECTORY_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  // The native files of react-native-worklets need a native runtime.
  const isWorkletsModule = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = options.extensions?.filter(
    (extension) => !(isWorkletsModule && extension.includes('native')),
  );
  return resolveReactNative(request, {
    ...options,
    extensions,
    packageFilter: preferReactNativeField,
  });
};
