const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

/** React Native and Reanimated each bring a resolver, and Jest takes only one. */
module.exports = (path, options) => {
  const { defaultResolver } = options;
  const inner = (innerPath, innerOptions) =>
    reactNative(innerPath, { ...innerOptions, defaultResolver });
  return reanimated(path, { ...options, defaultResolver: inner });
};
