const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
module.exports = resolveReactNative;
