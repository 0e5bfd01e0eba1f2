import {SettingsError} from '../../settings.js';
import {createApns} from './apns.js';
import {createFcm} from './fcm.js';

const APNS_SETTINGS = ['APNS_PRIVATE_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID'];

/** The push services that are set up, by the platform that each reaches. */
export function openPushServices(app) {
  const services = {};
  const missing = APNS_SETTINGS.filter(name => !app.settings[name]);
  if (missing.length === 0) {
    services.ios = createApns(app);
  } else if (missing.length < APNS_SETTINGS.length) {
    throw new SettingsError(`Set ${missing.join(' and ')} too, for APNs.`);
  }
  if (app.settings.FCM_SERVICE_ACCOUNT) {
    services.android = createFcm(app);
  }
  return services;
}
