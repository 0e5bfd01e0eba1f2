// iPhones get their pushes straight from APNs, and Android from Firebase.
const iosOnly = {platforms: {android: null}};
const androidOnly = {platforms: {ios: null}};

// Codegen reads the named export, and autolinking the default one.
export const dependencies = {
  '@react-native-community/push-notification-ios': iosOnly,
  '@react-native-firebase/app': androidOnly,
  '@react-native-firebase/messaging': androidOnly,
};

export default {dependencies};
