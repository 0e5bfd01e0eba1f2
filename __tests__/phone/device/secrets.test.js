import {secrets} from '../../../src/device/phone/secrets.js';
import {native, nativeError} from './nativeModules.js';

const {
  getGenericPasswordForOptions: get,
  setGenericPasswordForOptions: set,
  resetGenericPasswordForOptions: reset,
} = native.RNKeychainManager;

test('keeps a token on this phone alone, until it is cleared', async () => {
  const entries = new Map();
  get.mockImplementation(async ({service}) => entries.get(service) ?? false);
  reset.mockImplementation(async ({service}) => entries.delete(service));
  set.mockImplementation(async ({service}, username, password) =>
    entries.set(service, {service, username, password}),
  );

  expect(await secrets.read()).toBeNull();
  await secrets.write('token');
  expect(await secrets.read()).toBe('token');
  expect(set.mock.lastCall[0].accessible).toMatch(/ThisDeviceOnly$/);
  await secrets.clear();
  expect(await secrets.read()).toBeNull();
});

test('a token that cannot be decrypted counts as none', async () => {
  get.mockRejectedValueOnce(nativeError('E_STORAGE_ACCESS_ERROR'));
  expect(await secrets.read()).toBeNull();
});

test('a token that cannot be kept is a failure', async () => {
  set.mockRejectedValueOnce(nativeError('E_STORAGE_ACCESS_ERROR'));
  await expect(secrets.write('token')).rejects.toThrow('E_STORAGE');
});
