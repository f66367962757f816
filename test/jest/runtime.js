/**
 * Jest's module loader, except that `jest.resetModules()` leaves the libraries loaded. A test restarts the app by
 * loading it afresh, and loading React Native with it each time would take longer than the test.
 */
const { default: Runtime } = require('jest-runtime');

/** These have stand-ins, which belong to one run of the app. */
const DEVICE = /expo-audio|expo-keep-awake|async-storage/;

const isLibrary = ([path]) => path.includes('node_modules') && !DEVICE.test(path);

module.exports = class extends Runtime {
  resetModules() {
    const kept = [this._moduleRegistry, this._mockRegistry].map((registry) => ({
      registry,
      libraries: [...registry].filter(isLibrary),
    }));
    super.resetModules();
    for (const { registry, libraries } of kept) for (const entry of libraries) registry.set(...entry);
  }
};
