const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'ios'),
  rootDir: '../..',
  testMatch: ['**/*.perf-test.tsx'],
  testTimeout,
};
