import {createNetwork} from '../../../src/device/phone/network.js';
import {emitFromNative, native, on} from './nativeModules.js';

const WIFI = {type: 'wifi', isConnected: true};
const NONE = {type: 'none', isConnected: false};

jest.useFakeTimers();
const probe = jest.spyOn(global, 'fetch');
const listener = jest.fn();
let stop;

const answerWith = (status, headers) =>
  probe.mockResolvedValue(new Response(null, {status, headers}));

async function isOnlineOn(connection) {
  emitFromNative('netInfo.networkStatusDidChange', connection);
  await jest.advanceTimersByTimeAsync(0);
  return listener.mock.lastCall[0];
}

beforeEach(async () => {
  listener.mockClear();
  answerWith(200, {'ongi-time': '1'});
  native.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI);
  stop = createNetwork('https://ongi.test').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stop());

test('starts online, and follows the connection until stopped', async () => {
  expect(listener).not.toHaveBeenCalledWith(false);
  expect(await isOnlineOn(NONE)).toBe(false);
  expect(await isOnlineOn(WIFI)).toBe(true);
  stop();
  expect(await isOnlineOn(NONE)).toBe(true);
});

on('ios', () =>
  test('probes only our server, and takes any answer that is its own', async () => {
    answerWith(200, {server: 'Hotel Wi-Fi'});
    expect(await isOnlineOn(WIFI)).toBe(false);
    answerWith(503, {'ongi-time': '2'});
    expect(await isOnlineOn(WIFI)).toBe(true);
    expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(
      new Set(['https://ongi.test/health']),
    );
  }),
);

on('android', () =>
  test('is online on a connection that cannot reach Google', async () => {
    expect(await isOnlineOn({...WIFI, isInternetReachable: false})).toBe(true);
  }),
);
