import {keyboard} from '../../../src/device/phone/keyboard.js';
import {memoryStorage} from '../../support/memoryStorage.js';

const neverFires = () => () => {};
const giving = value => jest.fn(async () => value);

/** A phone whose owner cancels every picker and login, and refuses every permission. */
export const createTestDevice = () => ({
  storage: memoryStorage(),
  network: {subscribe: neverFires},
  push: {
    requestPermission: giving(false),
    getToken: giving(null),
    onTokenChange: neverFires,
    onOpen: jest.fn(neverFires),
    clear: giving(),
  },
  logins: {apple: giving(null), kakao: giving(null), naver: giving(null)},
  photos: {pick: giving({denied: true, photos: []})},
  files: {pickSheet: giving(null), save: giving()},
  location: {current: giving(null)},
  share: giving('canceled'),
  copy: giving(),
  openSettings: giving(),
  warnBeforeClosing: null,
  keyboard,
});
