import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {files} from './files.js';
import {keyboard} from './keyboard.js';
import {location} from './location.js';
import {createLogins} from './logins/index.js';
import {createNetwork} from './network.js';
import {photos} from './photos.js';
import {createPush} from './push/index.js';
import {secrets} from './secrets.js';
import {copy, share} from './sharing.js';

/** `settings` has the shape of phone.settings.json. */
export const createPhoneDevice = settings => ({
  storage: AsyncStorage,
  secrets,
  network: createNetwork(settings.serverUrl),
  push: createPush(),
  logins: createLogins(settings),
  photos,
  files,
  location,
  share,
  copy,
  openSettings: () => Linking.openSettings(),
  warnBeforeClosing: null,
  keyboard,
});
