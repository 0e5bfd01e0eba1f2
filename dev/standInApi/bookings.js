import {
  ANSWERS_SAMPLED,
  typicalAnswerMinutes,
} from '@ongi/rules/bookings/answerTime';
import {
  messageSchema,
  requestSchema,
  seenSchema,
  travelerCancelSchema,
} from '@ongi/rules/bookings/schemas';
import {checkMessage} from '@ongi/rules/bookings/visit';
import {parseInput} from '@ongi/rules/fields';
import {answeredAt, forTraveler, historyOf} from './bookingViews.js';
import {
  addEvent,
  bookingsOf,
  changeBooking,
  requestBooking,
  writeOnce,
} from './bookingWrites.js';
import {call, contested, findIn, fits, newestFirst, pageOf} from './calls.js';
import {placeDetail, publishedPlace} from './places.js';

const findOwn = (context, id) => findIn(bookingsOf(context), id);

const withHistory = (data, booking) => ({
  ...forTraveler(data, booking),
  ...historyOf(data, booking),
});

const countUnseen = context => ({
  count: bookingsOf(context).filter(({unseen}) => unseen).length,
});

export const bookings = {
  request: call('traveler', (context, {retryKey, ...fields}) => {
    const request = parseInput(requestSchema, fields);
    const booking = writeOnce(context, retryKey, request, () =>
      requestBooking(context, request),
    );
    return forTraveler(context.data, booking);
  }),

  list: call('signedIn', (context, {status, history, ...page} = {}) =>
    pageOf(
      newestFirst(bookingsOf(context)).filter(each => fits(each, {status})),
      page,
      booking => (history ? withHistory : forTraveler)(context.data, booking),
    ),
  ),

  get: call('signedIn', (context, id) =>
    withHistory(context.data, findOwn(context, id)),
  ),

  getPlace: call('signedIn', (context, id) => {
    const {data} = context;
    const {placeId, programId} = findOwn(context, id);
    return placeDetail(data, findIn(data.places, placeId), programId);
  }),

  cancel: contested('signedIn', (context, {id, retryKey, ...fields}) => {
    const input = parseInput(travelerCancelSchema, fields);
    const booking = findOwn(context, id);
    const change = {action: 'travelerCancel', input};
    writeOnce(context, retryKey, [id, change], () =>
      changeBooking(context, booking, change),
    );
    return forTraveler(context.data, booking);
  }),

  sendMessage: contested('signedIn', (context, {id, retryKey, ...fields}) => {
    const {message} = parseInput(messageSchema, fields);
    const booking = findOwn(context, id);
    const event = {kind: 'message', side: 'traveler', message};
    writeOnce(context, retryKey, [id, event], () => {
      checkMessage(booking, context.now);
      return addEvent(context, booking, event);
    });
    return withHistory(context.data, booking);
  }),

  countUnseen: call('signedIn', countUnseen),

  markSeen: call('signedIn', (context, {id, ...fields}) => {
    const {status} = parseInput(seenSchema, fields);
    const booking = findOwn(context, id);
    booking.unseen &&= booking.status !== status;
    return countUnseen(context);
  }),

  getAnswerTime: call('anyone', ({data}, placeId) => {
    const answered = data.bookings
      .filter(booking => booking.placeId === placeId && answeredAt(booking))
      .slice(-ANSWERS_SAMPLED)
      .map(booking => ({...booking, answeredAt: answeredAt(booking)}));
    const place = publishedPlace(data, placeId);
    return {typicalMinutes: typicalAnswerMinutes(place, answered)};
  }),
};
