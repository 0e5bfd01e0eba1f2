// The only file that imports Notifee, so that a successor can take its place here.
import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {palette} from '../../../theme.js';

// MainApplication.kt makes the channel, and the server names it in each push.
const CHANNEL = 'bookings';

const allows = ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// On Android, Notifee reads every text as HTML.
const asHtml = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

export const notifications = {
  requestPermission: async () => allows(await notifee.requestPermission()),
  areAllowed: async () => allows(await notifee.getNotificationSettings()),
  clear: () => notifee.cancelDisplayedNotifications(),

  showOnAndroid: ({title, body, data}) =>
    notifee.displayNotification({
      // A booking's newer message replaces its older one.
      id: data.bookingId,
      title: asHtml(title),
      body: asHtml(body),
      data,
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        color: palette.brand,
        style: {type: AndroidStyle.BIGTEXT, text: asHtml(body)},
        pressAction: {id: 'default'},
      },
    }),

  /** Lasts as long as the app: Notifee cannot drop a background listener. */
  onTap(listener) {
    async function onEvent({type, detail}) {
      if (type === EventType.PRESS) {
        listener(detail.notification.data);
      }
    }
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
  },

  launchTap: async () =>
    (await notifee.getInitialNotification())?.notification.data,
};
