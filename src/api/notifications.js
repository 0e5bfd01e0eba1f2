import {path} from './client.js';
import {listen} from './liveSocket.js';

export const notificationCalls = ({serverUrl, session, signedIn}) => ({
  listen: onEvent => listen({serverUrl, session}, onEvent),
  registerPushToken: device => signedIn.put('/me/push-token', device),
  getCalendarFile: bookingId =>
    signedIn.download(path`/bookings/${bookingId}/calendar`, undefined, {
      name: 'ongi-visit.ics',
      type: 'text/calendar',
    }),
});
