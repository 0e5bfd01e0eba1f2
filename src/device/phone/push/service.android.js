// FCM. The system shows its pushes in the background, and we in the foreground.
import {getApps} from '@react-native-firebase/app';
import {
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import {notifications} from './notifications.js';

/** Gives null in a build that was made without google-services.json. */
export function createService({onNewToken, onTap}) {
  if (getApps().length === 0) {
    return null;
  }
  const messaging = getMessaging();
  onTokenRefresh(messaging, onNewToken);
  onNotificationOpenedApp(messaging, ({data}) => onTap(data));
  onMessage(messaging, ({notification, data}) =>
    notifications.showOnAndroid({...notification, data}),
  );
  // Nothing is left to do there, but the library warns without a handler.
  setBackgroundMessageHandler(messaging, async () => {});

  return {
    getToken: () => getToken(messaging),
    launchTap: async () =>
      (await getInitialNotification(messaging))?.data ??
      notifications.launchTap(),
  };
}
