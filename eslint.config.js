const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.ts', 'dev/testing/**/*.{ts,tsx}'];

const DEV_IMPORTS = {
  regex: '(^|/)dev/|^react-native-web|^react-dom',
  message: 'src/ must not import preview or test code.',
};

const DEVICE_IMPORTS = {
  regex:
    '/services/native|^@notifee/|^@react-native-(async-storage|clipboard|community|documents)/|' +
    '^react-native-(background-fetch|file-access|haptic-feedback|keychain|localize|sensors|share|sound|track-player|view-shot)$',
  message: 'Only src/services/native/ imports device libraries. Use the service interface.',
};

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

/** Forbids `directory` from importing the layers above it. */
function restrictLayer(directory, forbiddenLayers, extraPatterns = []) {
  const layerImports = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    message: 'Imports point one way: screens → tasks → store → domain and service interfaces.',
  };
  const patterns = [DEV_IMPORTS, layerImports, ...extraPatterns];
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const HERMES_MESSAGE = 'Missing or unreliable in Hermes.';
const HERMES_GAPS = [
  {object: 'Intl', property: 'DateTimeFormat'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {property: 'formatToParts'},
  {property: 'toReversed'},
  {property: 'toSorted'},
  {property: 'toSpliced'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));

module.exports = defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    'server/',
    'build/',
    'coverage/',
    'vendor/',
    '**/*.generated.*',
  ]),
  js.configs.recommended,
  {rules: {curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error'}},
  {
    files: ['**/*.js'],
    languageOptions: {globals: globals.node, parserOptions: {ecmaFeatures: {jsx: true}}},
  },
  {files: TEST_FILES, extends: [typescript.configs.recommended]},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: __dirname}},
    plugins: {'react-hooks': reactHooks},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-empty-function': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      // Bundled data is required on first use, so it is not evaluated at start.
      '@typescript-eslint/no-require-imports': ['error', {allow: ['\\.json$']}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS, DEVICE_IMPORTS]}],
      'no-restricted-properties': ['error', ...HERMES_GAPS],
    },
  },
  restrictLayer('components', ['screens'], [DEVICE_IMPORTS]),
  restrictLayer('hooks', ['screens'], [DEVICE_IMPORTS]),
  restrictLayer('tasks', UI_LAYERS, [DEVICE_IMPORTS]),
  restrictLayer('store', [...UI_LAYERS, 'tasks'], [DEVICE_IMPORTS]),
  restrictLayer('services', [...UI_LAYERS, 'tasks', 'store'], [DEVICE_IMPORTS]),
  restrictLayer('services/native', [...UI_LAYERS, 'tasks', 'store']),
  restrictLayer(
    'domain',
    [...UI_LAYERS, 'tasks', 'store', 'services', 'i18n'],
    [DEVICE_IMPORTS, {regex: '^react', message: 'src/domain/ must not depend on React.'}],
  ),
);
