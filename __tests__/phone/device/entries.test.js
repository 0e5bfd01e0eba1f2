import {AppRegistry} from 'react-native';
import {browserDevice} from '../../../src/device/browser/index.js';

jest.mock('../../../App.jsx', () => () => null);

const register = jest.spyOn(AppRegistry, 'registerComponent');

async function propsFrom(loadEntry) {
  await loadEntry();
  const [name, getRoot] = register.mock.lastCall;
  expect(name).toBe('Ongi');
  return getRoot()().props;
}

test('the release entry starts with no keys, and hands over a whole device', async () => {
  const {device} = await propsFrom(() => import('../../../index.js'));
  expect(Object.keys(device)).toEqual(Object.keys(browserDevice));
  for (const part of Object.keys(browserDevice.keyboard)) {
    expect(device.keyboard[part]).toBeDefined();
  }
});

test('the dev entry talks to the local server, through the stand-ins', async () => {
  const {api, device} = await propsFrom(() => import('../../../dev/index.js'));
  expect(api.serverUrl).toBe('http://127.0.0.1:4100');
  expect(Object.keys(device.logins).sort()).toEqual([
    'apple',
    'kakao',
    'naver',
  ]);
  expect(device.push).not.toBeNull();
});
