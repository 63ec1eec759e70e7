const resolveReactNativeModule = require("@react-native/jest-preset/jest/resolver");
const resolveWorkletsModule = require("react-native-worklets/jest/resolver");

/** Jest takes one resolver, and both React Native and Worklets need theirs. */
module.exports = (request, options) =>
  resolveWorkletsModule(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNativeModule(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
