import reactNative from '@react-native/eslint-config/flat';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**'];

const forbidImports = (files, patterns, paths = []) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
});

const outsideApp = ['node:*', '**/server/**', '**/dev/**'];
const nativeAlert = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Alert does nothing in browsers. Use Dialog.',
};

const missingOnHermes = 'Hermes does not have this.';

export default [
  { ignores: ['dist', '.cache', 'app/android', 'app/ios'] },
  ...tseslint.configs.recommended.map(config => ({
    ...config,
    ignores: ['app/**'],
  })),
  ...reactNative.map(config => ({ ...config, basePath: 'app' })),
  {
    files: ['app/**/*.js'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    files: ['app/**/*.tsx'],
    rules: {
      'react/no-unstable-nested-components': [
        'error',
        { propNamePattern: '{render*,layout}' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      'no-void': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  forbidImports(
    ['core/src/**'],
    ['node:*', 'react*', '**/server/**', '**/app/**', '**/dev/**'],
  ),
  forbidImports(['server/src/**'], ['react*', '**/app/**', '**/dev/**']),
  forbidImports(
    ['server/src/features/**'],
    ['react*', '**/app/**', '**/dev/**', '**/db/internals'],
    [
      {
        name: 'kysely',
        importNames: ['sql'],
        message: 'Raw SQL escapes the agency boundary. Keep it in db/.',
      },
    ],
  ),
  forbidImports(['app/src/**'], outsideApp, [nativeAlert]),
  forbidImports(
    [
      'app/src/{api,components,context,format,hooks,i18n,redux,services,theme}/**',
    ],
    [...outsideApp, '**/screens/**'],
    [nativeAlert],
  ),
  {
    files: ['core/src/**', 'app/src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto', 'TextDecoder'].map(name => ({
          name,
          message: missingOnHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'Segmenter',
          'RelativeTimeFormat',
          'ListFormat',
          'DisplayNames',
        ].map(property => ({
          object: 'Intl',
          property,
          message: missingOnHermes,
        })),
      ],
    },
  },
];
