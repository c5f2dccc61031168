const iosPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const roots = ['src', 'modules', 'dev', 'test'].map((directory) => `<rootDir>/${directory}`);

// Redux Toolkit's dependencies resolve to ES modules under the react-native export condition.
// The bottom sheet's worklets need the Babel plugin.
const transformIgnorePatterns = iosPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@gorhom|immer|react-redux|'),
);

/** `*.test.tsx` files render screens and run once per phone platform. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro takes this entry point on phones; Jest ignores the package's `react-native` field.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
  };
}

module.exports = {
  // With a cold cache, the first screen test also compiles the whole app.
  testTimeout: 240_000,
  // Each screen suite leaves its copy of the app in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native-renderer/'],
      moduleNameMapper,
      // Lookups of globals in Jest's sandbox are slow enough to dominate per-sample loops.
      sandboxInjectedGlobals: ['Math', 'Float32Array'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
