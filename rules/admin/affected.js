import {durationOf} from '../bookings/slots.js';
import {isWithinHours, timesAhead} from '../desk/closings.js';

const SCHEDULE_FIELDS = [
  'hours',
  'closedDates',
  'closedWeeks',
  'closedHolidays',
];

export const withdrawsOffer = changes =>
  changes.published === false || changes.active === false;

export const mayAffectBookings = changes =>
  withdrawsOffer(changes) || SCHEDULE_FIELDS.some(field => field in changes);

/** Whether an edit shuts the place at a time that a live booking holds or asks for. */
export const losesTime = (booking, {before, after, now}) =>
  timesAhead(booking, now).some(
    time =>
      isWithinHours(before, time, durationOf(booking)) &&
      !isWithinHours(after, time, durationOf(booking)),
  );
