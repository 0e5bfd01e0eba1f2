import {
  losesTime,
  mayAffectBookings,
  withdrawsOffer,
} from '@ongi/rules/admin/affected';
import {bookingsAhead} from '../admin/affected.js';
import {sql} from '../database/sql.js';
import {withHolidayDates} from '../places/records.js';

function affectedBy({changes}, stored, now) {
  if (withdrawsOffer(changes)) {
    return booking => booking.programId === stored.id;
  }
  const before = withHolidayDates(stored, now);
  const after = withHolidayDates({...stored, ...changes}, now);
  return booking =>
    booking.placeId === stored.id && losesTime(booking, {before, after, now});
}

/** Gives each update the number of live bookings that lose their time or their program. */
export async function countAffectedBookings(db, {rows, storedById, now}) {
  const risky = rows.filter(
    ({action, changes}) => action === 'update' && mayAffectBookings(changes),
  );
  if (risky.length === 0) {
    return;
  }
  const placeIds = risky.map(({id, record}) => record.placeId ?? id);
  const bookings = await bookingsAhead(
    db,
    sql`b.place_id = any(${placeIds})`,
    now,
  );
  for (const row of risky) {
    row.affectedBookings = bookings.filter(
      affectedBy(row, storedById.get(row.id), now),
    ).length;
  }
}
