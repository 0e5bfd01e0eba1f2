import {byWeekday} from '../admin/forms.js';
import {hasHours} from '../places/hours.js';
import {HOLIDAY_GROUPS, WEEKS_OF_MONTH} from '../places/vocabulary.js';
import {WEEKDAYS} from '../time.js';
import {cellProblems, unclear} from './refusals.js';

/** Each list of closings in one order and without repeats. */
export const orderedClosings = {
  closedWeeks: closings =>
    WEEKDAYS.map(weekday => ({
      weekday,
      weeks: WEEKS_OF_MONTH.filter(week =>
        closings.some(
          each => each.weekday === weekday && each.weeks.includes(week),
        ),
      ),
    })).filter(({weeks}) => weeks.length > 0),
  closedHolidays: groups =>
    HOLIDAY_GROUPS.filter(group => groups.includes(group)),
  closedDates: dates => [...new Set(dates)].sort(),
};

export const closedWeekdays = hours =>
  hasHours({hours}) ? WEEKDAYS.filter(day => !hours[day]) : [];

/** The times that all open days share, or null if they differ. */
export function sharedTimes(hours) {
  const [first = null, ...others] = Object.values(hours).filter(Boolean);
  return others.every(times => `${times}` === `${first}`) ? first : null;
}

const closing = (weekdays, timesOn) =>
  byWeekday(day => (weekdays.includes(day) ? null : timesOn(day)));

function statedHours(week, {weekdays, never}) {
  const unnamed = closedWeekdays(week).filter(day => !weekdays.includes(day));
  if (unnamed.length > 0 && (never || weekdays.some(day => week[day]))) {
    unclear(cellProblems.contradiction);
  }
  return closing(weekdays, day => week[day]);
}

function hoursWithClosings(stated, stored, {weekdays, never}) {
  const week = stated ? stated.week : stored;
  if (
    WEEKDAYS.every(day => weekdays.includes(day)) ||
    (never && weekdays.length > 0)
  ) {
    unclear(cellProblems.contradiction);
  }
  if (!hasHours({hours: week})) {
    return weekdays.length === 0
      ? null
      : unclear(cellProblems.closedWithoutHours);
  }
  return stated
    ? statedHours(week, {weekdays, never})
    : closing(
        weekdays,
        day =>
          week[day] ??
          sharedTimes(week) ??
          unclear(cellProblems.reopenedWithoutHours),
      );
}

/**
 * The fields that a row's `hours` and `closed` cells give to the `stored` place.
 * Weekly closings are kept within `hours`, so either cell alone needs the rest from there.
 */
export function scheduleFields({hours, closed, record}, stored) {
  const stated = [hours?.closings, closed].filter(Boolean);
  if (stated.length === 0) {
    const kept = hours?.namesDays ? [] : closedWeekdays(stored.hours);
    return hours
      ? {hours: hours.week && closing(kept, day => hours.week[day])}
      : {};
  }
  const all = field => [...stated, record].flatMap(each => each[field] ?? []);
  const dates = all('closedDates');
  return {
    hours: hoursWithClosings(hours, stored.hours, {
      weekdays: all('weekdays'),
      never: stated.some(({never}) => never),
    }),
    ...Object.fromEntries(
      ['closedWeeks', 'closedHolidays']
        .filter(field => closed || all(field).length > 0)
        .map(field => [field, orderedClosings[field](all(field))]),
    ),
    // Staff close dates too, so only the column closedDates takes any away.
    ...(dates.length > 0 && {
      closedDates: orderedClosings.closedDates([
        ...dates,
        ...(record.closedDates ?? stored.closedDates),
      ]),
    }),
  };
}
