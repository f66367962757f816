/** The exhaustive checks of the pure code, which `npm test` only samples. */
const { projects, testTimeout } = require('./jest.config');

const pure = projects.find(({ displayName }) => displayName === 'pure');

module.exports = { ...pure, testTimeout, testMatch: ['<rootDir>/(src|test)/**/*.sweep.ts'] };
