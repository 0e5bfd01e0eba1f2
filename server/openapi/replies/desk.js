import {z} from '@ongi/rules/fields';
import {bookingEvent, deskBooking, historyOf} from '../shapes/bookings.js';
import {
  count,
  date,
  flag,
  named,
  only,
  optionalText,
  pageOf,
  shape,
} from '../shapes/common.js';
import {place, program, schedule} from '../shapes/places.js';

const answered = named(
  'AnsweredBooking',
  deskBooking.extend({placeHasStaff: flag}),
);

const detail = named(
  'DeskBookingDetail',
  answered.extend({
    ...historyOf(bookingEvent.extend({actorName: optionalText.optional()})),
    nearbyVisits: z.array(
      only(deskBooking, 'id', 'confirmedStart', 'durationMin', 'partySize'),
    ),
    offer: shape({place: schedule, program: only(program, 'durationMin')})
      .nullable()
      .describe('What other times can be suggested from'),
  }),
);

const availability = named(
  'Availability',
  shape({
    ...only(place, 'name', 'nameKo', 'published', 'requestsPaused').shape,
    ...schedule.shape,
    closings: z.array(shape({date, bookingCount: count})),
  }),
);

export const deskReplies = {
  'GET /staff/bookings': {200: pageOf(deskBooking)},
  'GET /staff/counts': {200: shape({new: count, upcoming: count, past: count})},
  'GET /staff/today': {200: pageOf(deskBooking)},
  'GET /staff/bookings/:id': {200: detail},
  'POST /staff/bookings/:id/confirm': {200: answered},
  'POST /staff/bookings/:id/decline': {200: answered},
  'POST /staff/bookings/:id/complete': {200: answered},
  'POST /staff/bookings/:id/cancel': {200: answered},
  'GET /staff/availability': {200: availability},
  'PUT /staff/availability': {200: availability},
  'GET /staff/closings/:date': {
    200: shape({date, bookings: z.array(deskBooking)}),
  },
  'PUT /staff/closings/:date': {200: availability},
  'DELETE /staff/closings/:date': {200: availability},
};
