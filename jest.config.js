const shared = {
  // The whole project, so that --findRelatedTests can follow a screen's tests through App.tsx.
  modulePathIgnorePatterns: ['<rootDir>/(dist|dist-phones|\\.cache|android|ios)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/support/$1' },
  // Reading a global from inside Jest's sandbox is slow enough to double the time of a tight loop.
  sandboxInjectedGlobals: ['Math', 'Array', 'Object', 'Number', 'String', 'Map', 'Set', 'Infinity'],
};

/** Everything that touches React Native runs twice, once on each phone's preset. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  runtime: '<rootDir>/test/jest/runtime.js',
  transform: { '/node_modules/.+/lib/(module|commonjs)/.+\\.js$': '<rootDir>/test/jest/compiledLibrary.js' },
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  testMatch: ['<rootDir>/(src|test)/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/src/(lib|data|theme)/', '<rootDir>/test/commands/'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'pure',
      testMatch: ['<rootDir>/src/(lib|data|theme)/**/*.test.ts', '<rootDir>/test/commands/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
