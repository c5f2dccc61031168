const { projects, testTimeout } = require('../../jest.config');

const nodeProject = projects.find((project) => project.displayName === 'node');

// These tests are separate from `npm test`, because their addon needs a C++ compiler.
module.exports = {
  ...nodeProject,
  displayName: 'native-renderer',
  rootDir: '../..',
  roots: ['<rootDir>/test/native-renderer'],
  testPathIgnorePatterns: [],
  testTimeout,
};
