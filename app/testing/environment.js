// A test file's server runs in its worker, outside Jest's sandbox, so the server's code is loaded once for all files.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startTestServer = async (options) =>
      (await import('../../server/testing/server.js')).startTestServer(options);
  }
};
