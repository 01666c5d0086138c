const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // jest-expo replaces `fetch` with a stub that sends no request. setUpFetch.js restores it.
    this.global.nodeFetch = this.global.fetch;
    // An app leaves timers of several minutes, such as react-query's, that would keep Jest running.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
  }
};
