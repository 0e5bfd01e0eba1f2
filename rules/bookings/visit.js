import {Refusal} from '../refusals.js';
import {HOUR_MS, instantOf, koreaDate, millisOf} from '../time.js';
import {bookingRefusals} from './refusals.js';
import {bookedTimes, endOf, timesOf} from './slots.js';
import {isLive} from './states.js';

// Somebody on the way to a visit just after midnight sets out the day before.
const TRAVEL_MS = 3 * HOUR_MS;

/** A confirmed visit that is still to come, or under way. */
export const isVisitAhead = (booking, now) =>
  booking.status === 'confirmed' && millisOf(now) < endOf(booking);

export const nextVisitOf = (bookings, now) =>
  bookings
    .filter(booking => isVisitAhead(booking, now))
    .sort((a, b) => millisOf(a.confirmedStart) - millisOf(b.confirmedStart))[0];

/** The desk can be messaged on the day of a visit, until the visit ends. */
export function canMessageDesk(booking, now) {
  if (!isVisitAhead(booking, now)) {
    return false;
  }
  const start = millisOf(booking.confirmedStart);
  const opens = Math.min(instantOf(koreaDate(start)), start - TRAVEL_MS);
  return millisOf(now) >= opens;
}

export function checkMessage(booking, now) {
  if (!canMessageDesk(booking, now)) {
    throw new Refusal(bookingRefusals.notVisitDay);
  }
}

/** The starts that a booking holds or hopes for. */
const liveStartsOf = booking =>
  isLive(booking) ? bookedTimes(booking).map(({start}) => start) : [];

/** The booking, if any, that already holds or hopes for a program at a time. */
export const bookingFor = (bookings, programId, {date, slot}) =>
  bookings.find(
    booking =>
      booking.programId === programId &&
      liveStartsOf(booking).includes(instantOf(date, slot)),
  );

/** The bookings that a visit to `program` could collide with, each at its first such time. */
export const overlapsOf = (bookings, program, options) =>
  bookings.flatMap(booking => {
    const time = timesOf(options).find(({start}) =>
      liveStartsOf(booking).some(
        held => held < endOf(program, start) && start < endOf(booking, held),
      ),
    );
    return time ? [{booking, time}] : [];
  });
