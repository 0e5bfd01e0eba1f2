import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.ongi.session';

export const secrets = {
  async read() {
    // A Keystore can lose its key, and that must not bar signing in again.
    const entry = await getGenericPassword({service}).catch(() => false);
    return entry ? entry.password : null;
  },
  write: token =>
    setGenericPassword('refreshToken', token, {
      service,
      // A backup cannot carry it to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  clear: () => resetGenericPassword({service}),
};
