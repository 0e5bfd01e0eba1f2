import {addDays, instantOf, timeOf, WEEKDAYS} from '@ongi/rules/time';
import * as fc from 'fast-check';

const FIRST_DATE = '2027-03-20';

const time = fc.integer({min: 0, max: 95}).map(quarter => timeOf(quarter * 15));

const dayHours = fc.oneof(
  {weight: 1, arbitrary: fc.constant(null)},
  {weight: 2, arbitrary: fc.constant(['00:00', '24:00'])},
  {weight: 1, arbitrary: time.map(open => [open, '24:00'])},
  {
    weight: 5,
    arbitrary: fc.tuple(time, time).filter(([open, close]) => open !== close),
  },
);

// These dates span the end of a month, where "last Tuesday" is decided.
const date = fc.nat(16).map(days => addDays(FIRST_DATE, days));

const closedWeek = fc.record({
  weekday: fc.constantFrom(...WEEKDAYS),
  weeks: fc.subarray([1, 2, 3, 4, 5, -1], {minLength: 1}),
});

// From the date's midnight: around the notice, far from both limits, and 90 days before.
const halfHoursToNow = fc.oneof(
  fc.integer({min: -8, max: 44}),
  fc.constant(-200),
  fc.integer({min: -90 * 48 - 2, max: -90 * 48 + 2}),
);

/** A place's schedule, a program's duration, a date and a moment to ask for it. */
export const arbitraryOffer = fc
  .record({
    place: fc.record({
      hours: fc.record(
        Object.fromEntries(WEEKDAYS.map(weekday => [weekday, dayHours])),
      ),
      slotMinutes: fc.constantFrom(30, 60),
      closedDates: fc.uniqueArray(date, {maxLength: 3}),
      closedWeeks: fc.array(closedWeek, {maxLength: 2}),
    }),
    program: fc.record({
      durationMin: fc.constantFrom(null, 20, 50, 60, 90, 150, 480),
    }),
    date,
    halfHours: halfHoursToNow,
    seconds: fc.integer({min: -1, max: 1}),
  })
  .map(({halfHours, seconds, ...offer}) => ({
    ...offer,
    now: instantOf(offer.date) + (halfHours * 1800 + seconds) * 1000,
  }));
