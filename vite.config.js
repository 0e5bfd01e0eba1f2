import {join} from 'node:path';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import {compression} from 'vite-plugin-compression2';
import {iconSubset} from './tools/iconSubset.js';
import {latinSubset} from './tools/latinSubset.js';

// React Native libraries ship JSX in .js files, and browser twins as .web.js.
const extensions = [
  '.web.js',
  '.web.jsx',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = {'.js': 'jsx'};

// This file of expo-modules-core is published with its type imports left in.
const expoLeftoverTypes = {
  name: 'expo-leftover-types',
  enforce: 'pre',
  transform: {
    filter: {id: /expo-modules-core\/build\/ts-declarations\/global\.js$/},
    handler: code => ({code, moduleType: 'ts'}),
  },
};

// These files of Expo's call eval, on paths that a browser never takes. They get
// a chunk of their own, as no name can be shortened in a chunk that holds an eval.
const EXPO_EVALS = /node_modules\/expo.*\/(uuid\.web|fetchThenEvalJs)\.js$/;

// Without this, the carousel's animations silently never run.
const worklets = () =>
  babel({
    include:
      /node_modules\/react-native-(reanimated|worklets|gesture-handler).*\.[jt]sx?$/,
    exclude: [],
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    parserOpts: {plugins: ['jsx']},
  });

export default {
  base: '/app/',
  publicDir: false,
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  plugins: [
    expoLeftoverTypes,
    iconSubset(join(import.meta.dirname, 'src')),
    latinSubset(),
    react(),
    worklets(),
    {
      ...compression(),
      apply: ({root}, {command}) => command === 'build' && !root,
    },
  ],
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [expoLeftoverTypes, worklets()],
    },
  },
  build: {
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      moduleTypes,
      // The icon library tries this optional loader, but we add its font ourselves.
      external: ['expo-font'],
      output: {
        codeSplitting: {groups: [{name: 'expo-evals', test: EXPO_EVALS}]},
      },
      checks: {bundlerTimings: false},
      onLog(level, log, print) {
        if (!(log.code === 'EVAL' && EXPO_EVALS.test(log.id))) {
          print(level, log);
        }
      },
    },
  },
};
