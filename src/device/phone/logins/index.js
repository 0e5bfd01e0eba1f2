import {createAppleLogin} from './apple.js';
import {createKakaoLogin} from './kakao.js';
import {createNaverLogin} from './naver.js';

/** A provider is left out when its keys are missing from `settings`. */
export function createLogins(settings) {
  const logins = {
    apple: createAppleLogin(settings),
    kakao: createKakaoLogin(settings),
    naver: createNaverLogin(settings),
  };
  return Object.fromEntries(
    Object.entries(logins).filter(([, logIn]) => logIn),
  );
}
