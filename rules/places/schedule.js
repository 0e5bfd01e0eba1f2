import {datesAhead} from '../bookings/slots.js';
import {
  DAY_MINUTES,
  instantOf,
  koreaDate,
  koreaTime,
  millisOf,
  minutesOf,
  timeOf,
  weekdayOf,
} from '../time.js';
import {isClosedOn, isExtraClosing, openingsAround} from './hours.js';

const minuteOfDay = now => minutesOf(koreaTime(now));

/** The one of `openingsAround` that is under way, if any. */
export function openingAt(place, now) {
  const minute = minuteOfDay(now);
  return openingsAround(place, koreaDate(now)).find(
    ({start, end}) => start <= minute && minute < end,
  );
}

function nextOpening(place, now) {
  return datesAhead(now)
    .filter(date => !isClosedOn(place, date))
    .map(date => ({date, slot: place.hours[weekdayOf(date)][0]}))
    .find(({date, slot}) => instantOf(date, slot) > millisOf(now));
}

/**
 * `{open: true, until}`, where `until` is null if it stays open for a day or
 * more, or `{open: false, next}`, where `next` is a `{date, slot}` or null.
 */
export function openState(place, now) {
  const current = openingAt(place, now);
  if (!current) {
    return {open: false, next: nextOpening(place, now) ?? null};
  }
  const closesSoon = current.openUntil - minuteOfDay(now) < DAY_MINUTES;
  return {open: true, until: closesSoon ? timeOf(current.openUntil) : null};
}

/** The bookable dates on which a place is closed although its weekly hours say open. */
export const upcomingClosures = (place, now) =>
  datesAhead(now).filter(
    date => place.hours?.[weekdayOf(date)] && isExtraClosing(place, date),
  );
