// An entry imports this first, as libraries look for these while they load.
import 'intl-pluralrules';
import {Platform} from 'react-native';

// expo-image brings Expo's runtime, which expects these from Expo's bundler.
process.env.EXPO_OS = Platform.OS;
// Expo's fetch needs web streams, which plain Metro does not add.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
