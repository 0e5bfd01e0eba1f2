import {addDays, DAY_MINUTES, minutesOf, weekdayOf} from '../time.js';
import {LAST_WEEK} from './vocabulary.js';

export const hasHours = place => Object.values(place.hours ?? {}).some(Boolean);

function fallsInWeeks(date, weeks) {
  const nth = Math.ceil(Number(date.slice(8)) / 7);
  const isLast = addDays(date, 7).slice(0, 7) !== date.slice(0, 7);
  return weeks.includes(nth) || (isLast && weeks.includes(LAST_WEEK));
}

/** A closing on top of the weekly ones: a date, a holiday or "2nd Tuesday". */
export const isExtraClosing = (place, date) =>
  Boolean(
    place.closedDates?.includes(date) ||
    place.holidayDates?.includes(date) ||
    place.closedWeeks?.some(
      ({weekday, weeks}) =>
        weekday === weekdayOf(date) && fallsInWeeks(date, weeks),
    ),
  );

export const isClosedOn = (place, date) =>
  !place.hours?.[weekdayOf(date)] || isExtraClosing(place, date);

/**
 * The openings that begin on the day before `date`, on it and on the day after,
 * in minutes from its midnight. `openUntil` runs on through adjoining openings.
 */
export function openingsAround(place, date) {
  const days = [-1, 0, 1, 2].map(offset => {
    const day = addDays(date, offset);
    const hours = isClosedOn(place, day) ? null : place.hours[weekdayOf(day)];
    return {midnight: offset * DAY_MINUTES, hours};
  });
  const openings = [];
  for (const index of [2, 1, 0]) {
    const {midnight, hours} = days[index];
    if (!hours) {
      continue;
    }
    const [open, close] = hours.map(minutesOf);
    const intoNextDay = days[index + 1].hours ? close : 0;
    const end = midnight + (close > open ? close : DAY_MINUTES + intoNextDay);
    const [next] = openings;
    const openUntil =
      next && next.start <= end ? Math.max(end, next.openUntil) : end;
    openings.unshift({start: midnight + open, end, openUntil});
  }
  // An opening can lie wholly within that of the night before.
  for (let at = 1; at < openings.length; at++) {
    openings[at].openUntil = Math.max(
      openings[at].openUntil,
      openings[at - 1].openUntil,
    );
  }
  return openings;
}
