import {found} from '@ongi/rules/refusals';
import {bookingColumns} from '../bookings/records.js';
import {sql} from '../database/sql.js';

/** Bookings with what a desk is told of the traveler. Conditions follow it. */
export const selectDeskBookings = sql`
  select ${bookingColumns},
    (select json_build_object('displayName', display_name, 'country', country, 'phone', phone)
      from users where id = b.traveler_id) as traveler,
    (select confirmed_start from bookings where id = b.replaces_id) as replaces_start,
    (select message from booking_events
      where b.status = 'confirmed' and booking_id = b.id and kind = 'message'
      order by id desc limit 1) as last_message`;

const placeHasStaff = sql`exists (select from users where place_id = b.place_id)`;

/** Staff reach their own place's bookings, and curators any. */
const reachableBy = user =>
  user.role === 'curator' ? sql`true` : sql`b.place_id = ${user.placeId}`;

export const findDeskBooking = async (db, id, user) =>
  found(
    await db.one(sql`
      ${selectDeskBookings}, ${placeHasStaff} as place_has_staff
      from bookings b where b.id = ${id} and ${reachableBy(user)}`),
  );
