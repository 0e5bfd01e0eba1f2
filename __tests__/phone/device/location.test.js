import {Platform} from 'react-native';
import {location} from '../../../src/device/phone/location.js';
import {native, on} from './nativeModules.js';

const {getCurrentPosition, setConfiguration} = native.RNCGeolocation;
const {checkPermission, requestPermission} = native.PermissionsAndroid ?? {};
const SEOUL = {lat: 37.57, lng: 126.98};

const mayHavePrompted = () =>
  !setConfiguration.mock.lastCall[0].skipPermissionRequests ||
  (Platform.OS === 'android' && requestPermission.mock.calls.length > 0);

beforeEach(() => {
  jest.clearAllMocks();
  checkPermission?.mockResolvedValue(true);
  requestPermission?.mockResolvedValue('granted');
  getCurrentPosition.mockImplementation((_, found) =>
    found({coords: {latitude: SEOUL.lat, longitude: SEOUL.lng, accuracy: 900}}),
  );
});

test.each([false, true])('prompts only when told to ask: %s', async ask => {
  expect(await location.current({ask})).toEqual(SEOUL);
  expect(mayHavePrompted()).toBe(ask);
});

test.each([
  ['denied', 1],
  ['unavailable', 2],
  ['timed out', 3],
])('gives null when the position is %s', async (message, code) => {
  getCurrentPosition.mockImplementation((_, found, failed) =>
    failed({code, message}),
  );
  expect(await location.current({ask: true})).toBeNull();
});

on('android', () =>
  test('asks for the coarse location alone, and takes no for an answer', async () => {
    checkPermission.mockResolvedValue(false);
    requestPermission.mockResolvedValue('never_ask_again');
    expect(await location.current({ask: false})).toBeNull();
    expect(await location.current({ask: true})).toBeNull();
    expect(requestPermission.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
    expect(getCurrentPosition).not.toHaveBeenCalled();
  }),
);
