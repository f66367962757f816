const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/support/$1' },
};

/** Everything that touches React Native runs twice, once on each phone's preset. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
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
