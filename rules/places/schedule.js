import {MAX_DAYS_AHEAD} from '../bookings/limits.js';
import {
  addDays,
  DAY_MINUTES,
  koreaDate,
  koreaTime,
  minutesOf,
  timeOf,
  weekdayOf,
} from '../time.js';
import {isClosedOn, isExtraClosing, openingsAround} from './hours.js';

const bookableDates = today =>
  Array.from({length: MAX_DAYS_AHEAD + 1}, (_, days) => addDays(today, days));

function nextOpening(place, today, time) {
  const opensAt = date => place.hours[weekdayOf(date)][0];
  const date = bookableDates(today).find(
    day => !isClosedOn(place, day) && (day > today || opensAt(day) > time),
  );
  return date ? {date, slot: opensAt(date)} : null;
}

/**
 * `{open: true, until}`, where `until` is null if it stays open for a day or
 * more, or `{open: false, next}`, where `next` is a `{date, slot}` or null.
 */
export function openState(place, now) {
  const today = koreaDate(now);
  const time = koreaTime(now);
  const minute = minutesOf(time);
  const current = openingsAround(place, today).find(
    ({start, end}) => start <= minute && minute < end,
  );
  if (!current) {
    return {open: false, next: nextOpening(place, today, time)};
  }
  const closesSoon = current.openUntil - minute < DAY_MINUTES;
  return {open: true, until: closesSoon ? timeOf(current.openUntil) : null};
}

/** The bookable dates on which a place is closed although its weekly hours say open. */
export const upcomingClosures = (place, now) =>
  bookableDates(koreaDate(now)).filter(
    date => place.hours?.[weekdayOf(date)] && isExtraClosing(place, date),
  );
