import {z} from '@ongi/rules/fields';
import {booking, bookingEvent, historyOf} from '../shapes/bookings.js';
import {count, named, notJson, pageOf, shape} from '../shapes/common.js';
import {placeDetail} from '../shapes/places.js';

const withHistory = named(
  'BookingWithHistory',
  booking.extend(historyOf(bookingEvent)),
);

export const bookingReplies = {
  'POST /bookings': {201: booking},
  'GET /bookings': {200: pageOf(z.union([booking, withHistory]))},
  'GET /bookings/unseen': {200: shape({count})},
  'GET /bookings/:id': {200: withHistory},
  'GET /bookings/:id/place': {200: placeDetail},
  'GET /bookings/:id/calendar': {200: notJson('text/calendar')},
  'POST /bookings/:id/cancel': {200: booking},
  'POST /bookings/:id/messages': {201: withHistory},
  'POST /bookings/:id/seen': {200: shape({count})},
};
