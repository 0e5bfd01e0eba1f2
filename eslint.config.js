import reactNative from '@react-native/eslint-config/flat';
import {importX} from 'eslint-plugin-import-x';
import globals from 'globals';

const product = [
  './src',
  './rules',
  './server',
  './App.jsx',
  './index.js',
  './index.web.js',
];
const app = (...folders) => folders.map(folder => `./src/${folder}`);

// Imports run one way: each `target` may not import `from`.
const zones = [
  {target: product, from: ['./dev', './__tests__', './bench', './tools']},
  {target: './rules', from: ['./src', './server']},
  {target: './server', from: './src'},
  {target: './src', from: './server'},
  {target: './dev', from: ['./__tests__', './bench']},
  {
    target: app('screens'),
    from: app('navigators', 'api', 'device/phone', 'device/browser'),
  },
  {
    target: app('components'),
    from: app(
      'navigators',
      'screens',
      'store',
      'api',
      'device/phone',
      'device/browser',
    ),
  },
  {target: app('store'), from: app('navigators', 'screens', 'components')},
  {
    target: app('api', 'device', 'strings'),
    from: app('navigators', 'screens', 'components', 'store'),
  },
];

export default [
  {ignores: ['dist', '.cache', 'android', 'ios']},
  // Ongi has neither Flow nor TypeScript, so ESLint's own parser reads it all.
  ...reactNative.filter(config => !config.languageOptions?.parser),
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: {
      // Hermes has it too.
      globals: {TextDecoder: 'readonly'},
      parserOptions: {ecmaVersion: 'latest', ecmaFeatures: {jsx: true}},
    },
    plugins: {'import-x': importX},
    settings: {
      'import-x/ignore': ['node_modules'],
      'import-x/extensions': ['.js', '.jsx'],
    },
    rules: {
      'import-x/named': 'error',
      'import-x/no-unresolved': [
        'error',
        {ignore: ['^(?!\\.|@ongi/)', '/service$']},
      ],
      'import-x/no-restricted-paths': ['error', {zones}],
      'import-x/order': [
        'error',
        {
          alphabetize: {order: 'asc', caseInsensitive: true},
          groups: [
            'builtin',
            ['external', 'internal'],
            'parent',
            ['sibling', 'index'],
          ],
        },
      ],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['{server,dev,bench,tools,__tests__}/**', '*.config.{js,cjs}'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['src/device/browser/**', '**/*.web.js', '{bench,__tests__}/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': ['error', {patterns: ['node:*', 'react*']}],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in src/theme.js.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z가-힣]/]',
          message: 'Words live in src/strings.',
        },
      ],
    },
  },
];
