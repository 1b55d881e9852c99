const reactNative = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const globals = require('globals');

const app = ['./index.js', './App.tsx', './src'];
const tooling = ['./dev', './test', './bench'];

// Imports run one way: `target` may not import `from`.
const zones = [
  {target: app, from: [...tooling, './server']},
  {target: './server', from: [...tooling, './src']},
  {target: './contract', from: [...tooling, './src', './server']},
  {
    target: './server/src/platform',
    from: './server/src',
    except: ['./platform'],
  },
  {
    target: ['./src/components', './src/store'],
    from: ['./src/screens', './src/tabs'],
  },
  {target: './src/store', from: './src/components'},
  {target: './src/api', from: './src', except: ['./api', './device/Device.ts']},
];

module.exports = [
  {ignores: ['android', 'ios', '**/dist', '**/build']},
  ...reactNative,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', {zones}],
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['test/**'],
    languageOptions: {globals: globals.node},
    // Vitest's `expect` takes a message.
    rules: {'jest/valid-expect': ['error', {maxArgs: 2}]},
  },
  {files: ['test/app/**'], languageOptions: {globals: globals.jest}},
];
