import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {readPosition} from '../readPosition.js';

async function isAllowedOnAndroid(ask) {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const coarse = PERMISSIONS.ACCESS_COARSE_LOCATION;
  return ask
    ? (await PermissionsAndroid.request(coarse)) === RESULTS.GRANTED
    : PermissionsAndroid.check(coarse);
}

export const location = {
  async current({ask}) {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !(await isAllowedOnAndroid(ask))) {
      return null;
    }
    Geolocation.setRNConfiguration({
      // On Android the library would ask for the precise location.
      skipPermissionRequests: isAndroid || !ask,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return readPosition(Geolocation);
  },
};
