const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Adds the global `setTimeZone(ianaName)`. A test sees only a copy of
 * `process.env`, so it cannot change `TZ` itself.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = ianaName => {
      process.env.TZ = ianaName;
    };
  }
};
