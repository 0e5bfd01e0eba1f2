import AsyncStorage from '@react-native-async-storage/async-storage';
import {Fragment} from 'react';
import {ScrollView, View} from 'react-native';
import {warnBeforeClosing} from './closing.js';
import {files} from './files.js';
import {location} from './location.js';
import {network} from './network.js';
import {photos} from './photos.js';
import {copy, share} from './sharing.js';

export const browserDevice = {
  storage: AsyncStorage,
  secrets: null,
  network,
  push: null,
  logins: {},
  photos,
  files,
  location,
  share,
  copy,
  openSettings: null,
  warnBeforeClosing,
  // A browser moves the page clear of the keyboard by itself.
  keyboard: {
    Provider: Fragment,
    ScrollView,
    StickyView: View,
    AvoidingView: View,
  },
};
