import NaverLogin from '@react-native-seoul/naver-login';
import app from '../../../../app.json';

// Info.plist and AppDelegate.swift name it too.
const URL_SCHEME = 'onginaver';

async function logIn() {
  // The SDK would otherwise answer with the last person's token.
  await NaverLogin.logout();
  const {successResponse, failureResponse} = await NaverLogin.login();
  if (successResponse) {
    return {refreshToken: successResponse.refreshToken};
  }
  if (failureResponse.isCancel) {
    return null;
  }
  throw new Error(failureResponse.message);
}

export function createNaverLogin({naverClientId, naverClientSecret}) {
  if (!naverClientId || !naverClientSecret) {
    return null;
  }
  NaverLogin.initialize({
    appName: app.displayName,
    consumerKey: naverClientId,
    consumerSecret: naverClientSecret,
    serviceUrlSchemeIOS: URL_SCHEME,
  });
  return logIn;
}
