import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {checkTimes} from '@ongi/rules/bookings/request';
import {
  confirmSchema,
  declineSchema,
  providerCancelSchema,
} from '@ongi/rules/bookings/schemas';
import {mayAnswer} from '@ongi/rules/desk/permissions';
import {z} from '@ongi/rules/fields';
import {Refusal} from '@ongi/rules/refusals';
import {changeBooking} from '../bookings/changes.js';
import {presentBooking} from '../bookings/records.js';
import {retryHeaders, writeOnce} from '../bookings/retries.js';
import {idParams} from '../http/input.js';
import {findDeskBooking} from './records.js';

const answers = {
  confirm: {
    action: 'confirm',
    body: confirmSchema,
    summary: 'Confirm one of the requested times',
  },
  decline: {
    action: 'decline',
    body: declineSchema,
    summary: 'Decline, and optionally suggest other times',
  },
  complete: {
    action: 'complete',
    body: z.object({}),
    summary: 'Mark a visit completed',
  },
  cancel: {
    action: 'providerCancel',
    body: providerCancelSchema,
    summary: 'Cancel with a reason',
  },
};

function actionOf(user, booking, action) {
  if (user.role === 'curator' && action === 'providerCancel') {
    return 'curatorCancel';
  }
  if (!mayAnswer(user, booking)) {
    throw new Refusal(bookingRefusals.placeHasStaff);
  }
  return action;
}

async function checkSuggestions({catalog, clock}, booking, times) {
  const place = await catalog.place(booking.placeId);
  const program = place.programs.find(({id}) => id === booking.programId);
  checkTimes({place, program, now: clock.now()}, times, 'suggestedTimes');
}

export default async function answerRoutes(app) {
  for (const [verb, {action, body, summary}] of Object.entries(answers)) {
    app.post(`/staff/bookings/:id/${verb}`, {
      config: {access: 'desk'},
      schema: {summary, params: idParams, headers: retryHeaders, body},
      async handler(request) {
        const {user, params, body: input} = request;
        const booking = await findDeskBooking(app.db, params.id, user);
        const changed = await writeOnce(app, request, async retry => {
          await checkSuggestions(app, booking, input.suggestedTimes ?? []);
          return changeBooking(app, booking, {
            action: actionOf(user, booking, action),
            input,
            actorId: user.id,
            retry,
          });
        });
        return presentBooking(app, {...booking, ...changed});
      },
    });
  }
}
