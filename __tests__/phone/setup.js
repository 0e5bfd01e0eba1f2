// Both need their native side as soon as they are imported.
jest.mock('expo-image', () => ({Image: require('react-native').Image}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
