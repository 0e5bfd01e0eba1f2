// These publish ES modules, JSX or TypeScript, which Babel has to read first.
const UNCOMPILED = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@invertase',
  '@mj-studio',
  '@notifee',
  '@reduxjs',
  '@standard-schema',
  'expo[^/]*',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
];

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist|android|ios)/'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {'\\.jsx$': 'babel-jest'},
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/__tests__/phone/setup.js',
    '<rootDir>/__tests__/phone/device/nativeModules.js',
  ],
});

export default {
  projects: ['ios', 'android'].map(projectFor),
  // With a cold cache, a test waits while Babel reads the screens it opens.
  testTimeout: 120_000,
};
