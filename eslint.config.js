import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/test/**'];

const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-compass-heading',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-zip-archive',
].map(name => ({ name, message: 'Reach it through its adapter in app/src/device.' }));

const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>: Metro would bundle every icon.',
};

const noImportsFrom = (...workspaces) => ({
  regex: `^(@radblatt/|(\\.\\./)+)(${workspaces.join('|')})/`,
  message: 'The app and the server share code only through packages/, and never use dev/.',
});
const NO_NODE = { regex: '^node:', message: 'This code also runs on a phone.' };

// What React Native provides beyond the language. Anything else, such as TextDecoder,
// structuredClone, crypto or Buffer, is undefined on a phone although Jest has it.
const PHONE_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'TextEncoder',
    'atob',
    'btoa',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map(name => [name, 'readonly']),
);

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map(entry => ({ ...entry, message: 'React Native on Hermes does not have it.' }));

const COLOUR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Colours belong in app/src/theme.',
};

export default [
  { ignores: ['app/android', 'app/ios', '.dev', 'storage', '**/test-results', '**/coverage'] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '**/*.cjs', '{.ci,bench,dev,e2e,server}/**/*.js', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['{dev,e2e}/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['app/**/*.test.js', 'app/**/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{app,dev}/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['app/index.js', 'app/src/**/*.js', 'packages/**/*.js'],
    ignores: TESTS,
    languageOptions: { globals: PHONE_GLOBALS },
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        {
          paths: [...PHONE_ONLY_LIBRARIES, ICON_BARREL],
          patterns: [noImportsFrom('app', 'server', 'dev'), NO_NODE],
        },
      ],
    },
  },
  {
    files: ['app/src/device/phoneLibraries.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [noImportsFrom('server', 'dev')] }] },
  },
  {
    files: ['app/src/**/*.js'],
    ignores: [...TESTS, 'app/src/theme/**'],
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': ['error', COLOUR_LITERAL],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', '.*[lL]abel', 'title', 'subtitle', 'message', 'placeholder'],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
  {
    files: ['server/**/*.js'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [noImportsFrom('app', 'dev')] }] },
  },
];
