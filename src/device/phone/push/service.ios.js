// APNs. The system shows its pushes, in the foreground too (AppDelegate.swift).
import PushNotificationIOS from '@react-native-community/push-notification-ios';

export function createService({onNewToken}) {
  const waiting = [];
  PushNotificationIOS.addEventListener('register', token => {
    if (waiting.length === 0) {
      onNewToken(token);
    }
    waiting.splice(0).forEach(({resolve}) => resolve(token));
  });
  PushNotificationIOS.addEventListener('registrationError', ({message}) =>
    waiting.splice(0).forEach(({reject}) => reject(new Error(message))),
  );

  return {
    getToken: () =>
      new Promise((resolve, reject) => {
        waiting.push({resolve, reject});
        // The library's only way to register. Once allowed, it does not prompt.
        PushNotificationIOS.requestPermissions().catch(reject);
      }),
    // Here Notifee reports the tap that started the app like any other.
    launchTap: async () => undefined,
  };
}
