import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';

const PHONE_ONLY_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-keychain',
  'react-native-passkey',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-skeleton-placeholder',
].map(name => ({ name, message: 'Use the adapter in the services object.' }));

const INDEX_IMPORTS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  message: 'Import one file: the index adds the whole library to the bundle.',
}));

const DEV_IMPORTS = [{ group: ['**/dev/**'], message: 'Product code must not import dev/.' }];
const MISSING_ON_HERMES = 'Hermes does not implement it.';
const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**', 'jest.setup.js'];

export default [
  { ignores: ['android/', 'build/', 'ios/', 'server/', 'vendor/', 'src/api/schema.d.ts'] },
  // The parser fails on Flow interfaces. Codegen validates these files.
  { ignores: ['src/native/specs/'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'URL', 'URLSearchParams'].map(name => ({
          name,
          message: MISSING_ON_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromAsync',
          'toBase64',
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'Segmenter',
        ].map(property => ({ property, message: MISSING_ON_HERMES })),
      ],
      'no-restricted-imports': [
        'error',
        { paths: [...INDEX_IMPORTS, ...PHONE_ONLY_LIBRARIES], patterns: DEV_IMPORTS },
      ],
    },
  },
  {
    files: ['src/native/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: INDEX_IMPORTS, patterns: DEV_IMPORTS }] },
  },
  {
    files: ['web/src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: DEV_IMPORTS }] },
  },
  {
    files: ['web/**/*.{js,jsx}', 'dev/**/*.js', 'e2e/**/*.mjs'],
    languageOptions: { globals: globals.browser },
    rules: { 'react-native/no-inline-styles': 'off' },
  },
  {
    files: ['**/*.mjs', '*.config.js', 'benchmarks/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
];
