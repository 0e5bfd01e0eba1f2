import {oncePer} from '../oncePer.js';
import {hasHours, isClosedOn, openingsAround} from '../places/hours.js';
import {
  addDays,
  DAY_MINUTES,
  DAY_MS,
  HOUR_MS,
  instantOf,
  koreaDate,
  koreaTime,
  millisOf,
  MINUTE_MS,
  minutesOf,
  timeOf,
} from '../time.js';
import {DEFAULT_DURATION_MIN, MAX_DAYS_AHEAD, NOTICE_HOURS} from './limits.js';
import {bookingProblems, bookingRefusals} from './refusals.js';

// An `offer` is `{place, program, now}`, and a `time` is `{date, slot}`.

export const durationOf = program =>
  program.durationMin ?? DEFAULT_DURATION_MIN;

export const endOf = (booking, start = booking.confirmedStart) =>
  millisOf(start) + durationOf(booking) * MINUTE_MS;

/** Why a program takes no requests at all, or null when it does. */
export function offerRefusal({place, program}) {
  if (!place?.published || !program?.active) {
    return bookingRefusals.notOffered;
  }
  if (!hasHours(place)) {
    return bookingRefusals.noHours;
  }
  return place.requestsPaused ? bookingRefusals.paused : null;
}

function layOutGrid({place, program}, date) {
  const starts = new Set();
  for (const {start, end, openUntil} of openingsAround(place, date)) {
    for (let at = start; at < end; at += place.slotMinutes) {
      if (
        at >= 0 &&
        at < DAY_MINUTES &&
        at + durationOf(program) <= openUntil
      ) {
        starts.add(at);
      }
    }
  }
  return starts;
}

const gridsOf = oncePer(() => ({}));

const gridMinutes = (offer, date) =>
  (gridsOf(offer)[date] ??= layOutGrid(offer, date));

/** Today and each later date that is not too far ahead to request. */
export function datesAhead(now) {
  const today = koreaDate(now);
  return Array.from({length: MAX_DAYS_AHEAD + 1}, (_, days) =>
    addDays(today, days),
  );
}

const isTooFar = (date, now) =>
  instantOf(date) - MAX_DAYS_AHEAD * DAY_MS > millisOf(now);

export const isTooSoon = ({date, slot}, now) =>
  instantOf(date, slot) < millisOf(now) + NOTICE_HOURS * HOUR_MS;

/** The slots that can be requested on a date, earliest first. */
export function offeredSlots(offer, date) {
  if (isTooFar(date, offer.now)) {
    return [];
  }
  return [...gridMinutes(offer, date)]
    .sort((a, b) => a - b)
    .map(timeOf)
    .filter(slot => !isTooSoon({date, slot}, offer.now));
}

/** The `first` and `last` dates of the calendar, and the earliest that has a slot. */
export function bookableDates(offer) {
  const dates = datesAhead(offer.now);
  const [first] = dates;
  const opensOn = dates.find(date => offeredSlots(offer, date).length > 0);
  return {first, last: dates[MAX_DAYS_AHEAD], opensOn};
}

/** Why a time cannot be requested, or null when it can. */
export function slotProblem(offer, time) {
  if (isTooFar(time.date, offer.now)) {
    return bookingProblems.tooFar(time);
  }
  if (isTooSoon(time, offer.now)) {
    return bookingProblems.tooSoon(time);
  }
  if (gridMinutes(offer, time.date).has(minutesOf(time.slot))) {
    return null;
  }
  return isClosedOn(offer.place, time.date)
    ? bookingProblems.closed(time)
    : bookingProblems.outsideHours(time);
}

/** A request's options as times with their `start`, earliest first. */
export const timesOf = options =>
  options
    .flatMap(({date, slots}) =>
      slots.map(slot => ({date, slot, start: instantOf(date, slot)})),
    )
    .sort((a, b) => a.start - b.start);

/** An instant as a time with its `start`, like those of `timesOf`. */
export const timeAt = instant => ({
  date: koreaDate(instant),
  slot: koreaTime(instant),
  start: millisOf(instant),
});

/** A booking's confirmed time, or else its requested ones, earliest first. */
export const bookedTimes = ({confirmedStart, options}) =>
  confirmedStart ? [timeAt(confirmedStart)] : timesOf(options);
