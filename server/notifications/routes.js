import {choice, z} from '@ongi/rules/fields';
import {fieldProblems, found, Refusal, refusal} from '@ongi/rules/refusals';
import {idParams} from '../http/input.js';
import {CALENDAR_FILE_NAME, calendarOf} from './calendar.js';
import {registerDevice} from './devices.js';
import {findSubject} from './records.js';

const pushTokenSchema = z.object({
  token: z
    .string(fieldProblems.required)
    .regex(/^[!-~]{1,1024}$/, 'Send the token as the push service gave it'),
  platform: choice(['ios', 'android']),
});

const notConfirmed = refusal(
  409,
  'not_confirmed',
  'Only a confirmed visit can go in a calendar',
);

export default async function notificationRoutes(app) {
  app.put('/me/push-token', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Send my pushes to this device until I sign out on it',
      body: pushTokenSchema,
    },
    async handler({user, body}) {
      await registerDevice(app.db, user.sessionId, body);
      return {};
    },
  });

  app.get('/bookings/:id/calendar', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'One of my confirmed visits as a calendar file',
      params: idParams,
    },
    async handler({user, params}, reply) {
      const subject = found(
        await findSubject(app, {
          bookingId: params.id,
          userId: user.id,
          audience: 'traveler',
        }),
      );
      if (!['confirmed', 'completed'].includes(subject.booking.status)) {
        throw new Refusal(notConfirmed);
      }
      const file = await calendarOf(app, subject, 'PUBLISH');
      return reply
        .type('text/calendar; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="${CALENDAR_FILE_NAME}"`,
        )
        .send(file);
    },
  });
}
