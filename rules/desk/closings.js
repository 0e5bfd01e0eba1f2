import {bookedTimes, durationOf} from '../bookings/slots.js';
import {openingsAround} from '../places/hours.js';
import {invalidFields} from '../refusals.js';
import {addDays, koreaDate, millisOf, minutesOf} from '../time.js';
import {MAX_CLOSING_DAYS_AHEAD} from './limits.js';
import {closingProblems} from './refusals.js';

/** The dates that staff can close or reopen. */
export const closableDates = now => ({
  first: koreaDate(now),
  last: addDays(koreaDate(now), MAX_CLOSING_DAYS_AHEAD),
});

export function checkClosable(date, now) {
  const {first, last} = closableDates(now);
  if (date < first || date > last) {
    throw invalidFields({date: closingProblems.outOfRange});
  }
}

/** The confirmed time, or else the requested ones, that have not started. */
export const timesAhead = (booking, now) =>
  bookedTimes(booking).filter(({start}) => start > millisOf(now));

export function isWithinHours(place, {date, slot}, durationMin) {
  const at = minutesOf(slot);
  return openingsAround(place, date).some(
    ({start, end, openUntil}) =>
      start <= at && at < end && at + durationMin <= openUntil,
  );
}

/**
 * The live bookings that lose a time when `date` is closed, whether or not it is
 * yet: those on it, those that run into it, and those in the night it opens.
 */
export function affectedByClosing({place, date, now}, bookings) {
  const others = place.closedDates.filter(closed => closed !== date);
  const whileOpen = {...place, closedDates: others};
  const onceClosed = {...place, closedDates: [...others, date]};
  const reach = [addDays(date, -1), date, addDays(date, 1)];
  const isInReach = day => reach.includes(day.date);

  const isLost = (time, durationMin) =>
    time.date === date ||
    (isWithinHours(whileOpen, time, durationMin) &&
      !isWithinHours(onceClosed, time, durationMin));

  return bookings.filter(
    booking =>
      booking.options.some(isInReach) &&
      timesAhead(booking, now).some(time => isLost(time, durationOf(booking))),
  );
}
