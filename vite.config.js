import {join} from 'node:path';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import {compression} from 'vite-plugin-compression2';
import {iconSubset} from './tools/iconSubset.js';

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

// Without this, the carousel's animations silently never run.
const worklets = () =>
  babel({
    include:
      /node_modules\/react-native-(reanimated|worklets|gesture-handler).*\.[jt]sx?$/,
    exclude: [],
    plugins: ['react-native-worklets/plugin'],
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
    rolldownOptions: {moduleTypes},
  },
};
