const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = ['screens', 'components', 'store', 'backup', 'audio', 'storage', 'song', 'jobs'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' > ')}.`,
}));

module.exports = defineConfig([
  { ignores: ['build/', 'android/', 'ios/', '**/dist/', '**/.expo/', 'dev/public/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './app', './src', './modules'],
              from: ['./dev', './test', './e2e', './bench'],
              message: 'The phone build must work without development code.',
            },
            {
              target: ['./app', `./src/{${LAYERS.join(',')}}/**`],
              from: ['./modules/**', './src/services/phone/**'],
              message: 'Only an entry point selects the implementation of a service.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'Pass a stand-in from dev/ instead of checking for the web platform.',
        },
      ],
    },
  },
  {
    ignores: ['modules/audio-device/**', 'test/native-renderer/**'],
    rules: { 'no-restricted-imports': ['error', 'react-native-audio-api'] },
  },
]);
