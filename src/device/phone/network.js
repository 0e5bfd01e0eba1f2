import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';

// On Android, "reachable" is the system's verdict on reaching Google, which some
// visitors' SIMs never can. Either value is null until it is known.
const isOnline = ({isConnected, isInternetReachable}) =>
  Platform.select({android: isConnected, ios: isInternetReachable}) !== false;

export function createNetwork(serverUrl) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    // Any answer of our server counts, and none of a Wi-Fi sign-in page.
    reachabilityTest: async reply => reply.headers.has('ongi-time'),
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}
