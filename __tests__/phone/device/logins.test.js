import {Platform} from 'react-native';
import {createLogins} from '../../../src/device/phone/logins/index.js';
import {native, nativeError, on} from './nativeModules.js';

const KEYS = {
  kakaoNativeAppKey: 'kakao-key',
  naverClientId: 'naver-id',
  naverClientSecret: 'naver-secret',
  appleServicesId: 'app.ongi.android',
  appleRedirectUri: 'https://ongi.test/auth/apple/return',
};
const logins = createLogins(KEYS);

beforeEach(() => jest.clearAllMocks());

test('a build without keys starts no SDK, and only an iPhone keeps Apple', () => {
  expect(Object.keys(createLogins({naverClientId: 'half a pair'}))).toEqual(
    Platform.select({ios: ['apple'], android: []}),
  );
  expect(native.RNCKakaoCore.initializeKakaoSDK).not.toHaveBeenCalled();
  expect(native.RNNaverLogin.initialize).not.toHaveBeenCalled();
});

test('a build with keys hands them to each SDK', () => {
  expect(Object.keys(createLogins(KEYS))).toEqual(['apple', 'kakao', 'naver']);
  expect(native.RNCKakaoCore.initializeKakaoSDK).toHaveBeenCalledWith(
    'kakao-key',
  );
  expect(native.RNNaverLogin.initialize.mock.lastCall).toEqual(
    Platform.select({
      ios: ['onginaver', 'naver-id', 'naver-secret', 'Ongi', false],
      android: ['naver-id', 'naver-secret', 'Ongi'],
    }),
  );
});

describe('Kakao', () => {
  const {login, isKakaoTalkLoginAvailable} = native.RNCKakaoUser;
  const tokens = {accessToken: 'access', refreshToken: 'refresh', scopes: []};
  const usedWebPage = () => login.mock.calls.map(call => call[2]);
  beforeEach(() => isKakaoTalkLoginAvailable.mockResolvedValue(true));

  test('gives the access token alone', async () => {
    login.mockResolvedValueOnce(tokens);
    expect(await logins.kakao()).toEqual({accessToken: 'access'});
  });

  test.each(['Cancelled', 'AccessDenied'])('gives null on %s', async code => {
    login.mockRejectedValueOnce(nativeError(code));
    expect(await logins.kakao()).toBeNull();
    expect(usedWebPage()).toEqual([false]);
  });

  test('turns to the web page when nobody is signed in to KakaoTalk', async () => {
    login
      .mockRejectedValueOnce(nativeError('Unknown'))
      .mockResolvedValueOnce(tokens);
    expect(await logins.kakao()).toEqual({accessToken: 'access'});
    expect(usedWebPage()).toEqual([false, true]);
  });

  test('throws when the web page refuses', async () => {
    isKakaoTalkLoginAvailable.mockResolvedValue(false);
    login.mockRejectedValueOnce(nativeError('Misconfigured'));
    await expect(logins.kakao()).rejects.toThrow('Misconfigured');
    expect(usedWebPage()).toEqual([true]);
  });
});

describe('Naver', () => {
  const {login, logout} = native.RNNaverLogin;
  const failure = (message, isCancel) => ({
    isSuccess: false,
    failureResponse: {message, isCancel},
  });

  test('forgets the last person, then gives the refresh token', async () => {
    login.mockResolvedValueOnce({
      isSuccess: true,
      successResponse: {accessToken: 'access', refreshToken: 'refresh'},
    });
    expect(await logins.naver()).toEqual({refreshToken: 'refresh'});
    expect(logout.mock.invocationCallOrder[0]).toBeLessThan(
      login.mock.invocationCallOrder[0],
    );
  });

  test('gives null on cancel', async () => {
    login.mockResolvedValueOnce(failure('CANCELBYUSER', true));
    expect(await logins.naver()).toBeNull();
  });

  test('throws on a refusal, which the library resolves with', async () => {
    login.mockResolvedValueOnce(failure('UNAUTHORIZEDCLIENT', false));
    await expect(logins.naver()).rejects.toThrow('UNAUTHORIZEDCLIENT');
  });
});

describe('Apple', () => {
  const proof = {identityToken: 'jwt', authorizationCode: 'code', nonce: 'raw'};
  const apple = Platform.select({
    ios: {
      signIn: native.RNAppleAuthModule?.performRequest,
      later: {...proof, fullName: {givenName: null, familyName: null}},
      name: {fullName: {givenName: 'Lena', familyName: 'Fischer'}},
      cancel: nativeError('1001'),
      refusal: nativeError('1004'),
    },
    android: {
      signIn: native.RNAppleAuthModuleAndroid?.signIn,
      later: {id_token: 'jwt', code: 'code', nonce: 'raw', state: 'state'},
      name: {user: {name: {firstName: 'Lena', lastName: 'Fischer'}}},
      cancel: nativeError('EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR'),
      refusal: nativeError('E_SIGNIN_FAILED_ERROR'),
    },
  });

  test('gives the name on the first sign-in, and none later', async () => {
    apple.signIn
      .mockResolvedValueOnce({...apple.later, ...apple.name})
      .mockResolvedValueOnce(apple.later);
    expect(await logins.apple()).toEqual({
      ...proof,
      displayName: 'Lena Fischer',
    });
    expect(await logins.apple()).toEqual(proof);
  });

  test('gives null on cancel, and throws on a refusal', async () => {
    apple.signIn
      .mockRejectedValueOnce(apple.cancel)
      .mockRejectedValueOnce(apple.refusal);
    expect(await logins.apple()).toBeNull();
    await expect(logins.apple()).rejects.toBe(apple.refusal);
  });

  on('android', () =>
    test('is configured anew for each sign-in, so no nonce repeats', async () => {
      apple.signIn.mockResolvedValue(apple.later);
      await logins.apple();
      await logins.apple();
      const service = {
        clientId: KEYS.appleServicesId,
        redirectUri: KEYS.appleRedirectUri,
      };
      expect(native.RNAppleAuthModuleAndroid.configure.mock.calls).toEqual([
        [service],
        [service],
      ]);
    }),
  );
});
