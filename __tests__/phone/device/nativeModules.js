// Stands in for the libraries' native halves, so that their own JavaScript runs.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

// These are too entangled with their native halves to run without them.
jest.mock('react-native-compressor', () => ({Image: {compress: jest.fn()}}));
jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn(() => [])}));
jest.mock('@react-native-firebase/messaging', () => ({
  getInitialNotification: jest.fn(async () => null),
  getMessaging: jest.fn(),
  getToken: jest.fn(),
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));

const withMethods = (...names) =>
  Object.fromEntries(
    ['addListener', 'removeListeners', ...names].map(name => [name, jest.fn()]),
  );

const onlyOnIos = {
  RNAppleAuthModule: {...withMethods('performRequest'), isSupported: true},
  RNCPushNotificationIOS: withMethods('requestPermissions'),
};

const onlyOnAndroid = {
  RNAppleAuthModuleAndroid: {
    ...withMethods('configure', 'signIn'),
    E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
  },
  PermissionsAndroid: withMethods('checkPermission', 'requestPermission'),
};

export const native = Object.assign(NativeModules, {
  ...Platform.select({ios: onlyOnIos, android: onlyOnAndroid}),
  ImagePicker: withMethods('launchImageLibrary'),
  NotifeeApiModule: withMethods(
    'requestPermission',
    'getNotificationSettings',
    'getInitialNotification',
    'displayNotification',
    'cancelDisplayedNotifications',
  ),
  RNCClipboard: withMethods('setString'),
  RNCGeolocation: withMethods('setConfiguration', 'getCurrentPosition'),
  RNCKakaoCore: withMethods('initializeKakaoSDK'),
  RNCKakaoUser: withMethods('login', 'isKakaoTalkLoginAvailable'),
  RNCNetInfo: withMethods('configure', 'getCurrentState'),
  RNDocumentPicker: withMethods('pick'),
  RNKeychainManager: withMethods(
    'getGenericPasswordForOptions',
    'setGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
  ),
  RNNaverLogin: withMethods('initialize', 'login', 'logout'),
  RNShare: {...withMethods('open', 'isBase64File'), getConstants: () => ({})},
});

export const emitFromNative = (name, body) =>
  DeviceEventEmitter.emit(name, body);

export const nativeError = (code, message = code) =>
  Object.assign(new Error(message), {code});

/** Declares tests that only one platform has. */
export const on = (platform, declare) => Platform.OS === platform && declare();
