import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export const keyboard = {
  Provider: KeyboardProvider,
  ScrollView: KeyboardAwareScrollView,
  StickyView: KeyboardStickyView,
  AvoidingView: KeyboardAvoidingView,
};
