const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

const TEST_FILES = ['**/*.test.js', 'test/**'];
const NODE_FILES = ['*.config.js', '**/*.config.js', '{scripts,plugins,e2e,bench}/**'];

// Outermost first. A directory may import its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store'],
  ['storage', 'notifications', 'export', 'widgets'],
  ['i18n'],
  ['domain'],
];

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: getSourcePaths(directories),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'playwright-report/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: [...getSourcePaths(LAYERS.flat()), './App.js'], from: './src/services' },
            { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo', 'expo-*', '@expo/*'] }],
    },
  },
  { files: TEST_FILES, ...jestPlugin.configs['flat/recommended'] },
  {
    files: [...NODE_FILES, ...TEST_FILES],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
