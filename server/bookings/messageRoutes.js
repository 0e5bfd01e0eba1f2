import {MAX_MESSAGES_PER_HOUR} from '@ongi/rules/bookings/limits';
import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {messageSchema} from '@ongi/rules/bookings/schemas';
import {checkMessage} from '@ongi/rules/bookings/visit';
import {Refusal} from '@ongi/rules/refusals';
import {HOUR_MS} from '@ongi/rules/time';
import {sql} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {withHistory, writeWithEvents} from './history.js';
import {
  bookingColumns,
  findBooking,
  hasStatus,
  ownedBy,
  presentBooking,
} from './records.js';
import {retryHeaders, writeOnce} from './retries.js';

const MESSAGES_PER_BOOKING = {
  name: 'visit-message',
  max: MAX_MESSAGES_PER_HOUR,
  windowMs: HOUR_MS,
};

async function sendMessage({db, clock, rateLimits}, booking, message, retry) {
  const at = clock.now();
  checkMessage(booking, at);
  await rateLimits.spend(MESSAGES_PER_BOOKING, booking.id);
  // The lock keeps a message from landing after a cancellation.
  const [messaged] = await writeWithEvents(
    db,
    sql`
      select ${bookingColumns} from bookings b
      where b.id = ${booking.id} and ${hasStatus('confirmed')} for share`,
    {
      kind: 'message',
      side: 'traveler',
      message,
      at,
      retries: {[booking.id]: retry},
    },
  );
  if (!messaged) {
    throw new Refusal(bookingRefusals.alreadyUpdated);
  }
  return messaged;
}

export default async function messageRoutes(app) {
  app.post('/bookings/:id/messages', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Send the desk one of the fixed messages, on the day of a visit',
      params: idParams,
      headers: retryHeaders,
      body: messageSchema,
    },
    async handler(request, reply) {
      const {params, user, body} = request;
      const booking = await findBooking(app.db, params.id, ownedBy(user));
      const messaged = await writeOnce(app, request, retry =>
        sendMessage(app, booking, body.message, retry),
      );
      reply.code(201);
      return withHistory(app, await presentBooking(app, messaged));
    },
  });
}
