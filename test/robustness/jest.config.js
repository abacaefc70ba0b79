const path = require('node:path');

const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'robustness',
  rootDir: path.resolve(__dirname, '../..'),
  testMatch: ['<rootDir>/test/robustness/*.check.ts'],
  // The checks share build directories.
  maxWorkers: 1,
  // ROBUSTNESS_SECONDS decides how long a check takes.
  testTimeout: 24 * 60 * 60 * 1000,
  verbose: true,
};
