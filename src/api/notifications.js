import {path} from './client.js';

export const notificationCalls = ({signedIn}) => ({
  registerPushToken: device => signedIn.put('/me/push-token', device),
  getCalendarFile: bookingId =>
    signedIn.download(path`/bookings/${bookingId}/calendar`, undefined, {
      name: 'ongi-visit.ics',
      type: 'text/calendar',
    }),
});
