import {hasStatus, presentPage} from '../bookings/records.js';
import {sql} from '../database/sql.js';
import {selectDeskBookings} from '../desk/records.js';

const MAX_LISTED = 50;

export const bookingsAhead = (db, scope, now) =>
  db.many(sql`
    ${selectDeskBookings} from bookings b
    where ${scope} and (
      ${hasStatus('request', now)} or (${hasStatus('confirmed')} and b.confirmed_start > ${now}))
    order by coalesce(b.confirmed_start, b.first_start), b.seq`);

/** The bookings ahead that an edit touches: their `total`, and the soonest as `items`. */
export async function affectedBookings(app, scope, isAffected) {
  const ahead = await bookingsAhead(app.db, scope, app.clock.now());
  const affected = ahead.filter(isAffected);
  return presentPage(app, {
    total: affected.length,
    items: affected.slice(0, MAX_LISTED),
  });
}
