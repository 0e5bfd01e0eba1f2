import {
  PREFERENCES,
  STATUSES,
  VISIT_MESSAGES,
} from '@ongi/rules/bookings/vocabulary';
import {z} from '@ongi/rules/fields';
import {
  count,
  date,
  flag,
  id,
  instant,
  named,
  only,
  optionalText,
  shape,
  slot,
  text,
  time,
} from './common.js';
import {placeSummary} from './places.js';

const side = z.enum(['traveler', 'provider']).nullable();
const message = z.enum(VISIT_MESSAGES).nullable();

export const booking = named(
  'Booking',
  shape({
    id,
    code: text.describe('What the guest reads out at the desk'),
    travelerId: id.nullable().describe('Null once the account is deleted'),
    placeId: id,
    programId: id,
    replacesId: id
      .nullable()
      .describe('The booking whose time it would change'),
    options: z.array(shape({date, slots: z.array(time)})),
    partySize: count,
    note: optionalText,
    preferences: z.array(z.enum(PREFERENCES)),
    status: z.enum(STATUSES),
    confirmedStart: instant.nullable(),
    declineReason: optionalText,
    suggestedTimes: z.array(slot),
    cancelReason: optionalText,
    canceledBy: side.describe(
      'Null on a canceled booking means that it lapsed',
    ),
    programTitle: text,
    programTitleKo: optionalText,
    priceKrw: count.nullable(),
    durationMin: count.nullable(),
    refundPolicy: optionalText,
    unseen: flag.describe('It has changed since the traveler opened it'),
    createdAt: instant,
    updatedAt: instant,
    place: placeSummary,
  }),
  'Its title, price, duration and policy are as they stood at the request',
);

export const bookingEvent = named(
  'BookingEvent',
  shape({
    kind: z.enum([
      'requested',
      'confirmed',
      'declined',
      'canceled',
      'completed',
      'lapsed',
      'replaced',
      'withdrawn',
      'message',
    ]),
    side,
    message,
    at: instant,
  }),
);

export const historyOf = event => ({
  history: z.array(event),
  change: only(booking, 'id', 'status').nullable(),
  original: only(booking, 'id', 'status', 'confirmedStart').nullable(),
});

export const deskBooking = named(
  'DeskBooking',
  booking.extend({
    traveler: shape({
      displayName: text,
      country: optionalText,
      phone: optionalText,
    }).nullable(),
    replacesStart: instant.nullable(),
    lastMessage: message,
  }),
);
