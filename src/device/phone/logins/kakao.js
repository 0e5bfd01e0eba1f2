import {initializeKakaoSDK} from '@react-native-kakao/core';
import {isKakaoTalkLoginAvailable, login} from '@react-native-kakao/user';

// Closing Kakao's page, and declining on it.
const CANCEL_CODES = ['Cancelled', 'AccessDenied'];

async function logIn({inKakaoTalk}) {
  try {
    const {accessToken} = await login({useKakaoAccountLogin: !inKakaoTalk});
    return {accessToken};
  } catch (error) {
    if (CANCEL_CODES.includes(error.code)) {
      return null;
    }
    // KakaoTalk can be installed with nobody signed in to it.
    if (inKakaoTalk) {
      return logIn({inKakaoTalk: false});
    }
    throw error;
  }
}

export function createKakaoLogin({kakaoNativeAppKey}) {
  if (!kakaoNativeAppKey) {
    return null;
  }
  initializeKakaoSDK(kakaoNativeAppKey);
  return async () => logIn({inKakaoTalk: await isKakaoTalkLoginAvailable()});
}
