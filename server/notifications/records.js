import {bookingAt} from '@ongi/rules/bookings/states';
import {sql} from '../database/sql.js';

/** Who hears of booking `b`: its traveler, and the place's staff or else the curators. */
export const concernedUserIds = sql`
  select b.traveler_id
  union all select id from users where place_id = b.place_id
  union all select id from users
    where role = 'curator' and not exists (select from users where place_id = b.place_id)`;

/** Whether user `u` belongs to each audience of booking `b`. */
export const isInAudience = {
  traveler: sql`u.id = b.traveler_id`,
  desk: sql`(u.place_id = b.place_id or u.role = 'curator')`,
};

/**
 * All that a message may tell `userId` of a booking, which leaves out the note
 * and the preferences. Undefined once that person has lost access to it.
 */
export async function findSubject(
  {db, catalog, clock},
  {bookingId, userId, audience},
) {
  const row = await db.one(sql`
    select b.id, b.code, b.place_id, b.replaces_id, b.options, b.party_size, b.status,
      b.confirmed_start, b.decline_reason, b.cancel_reason, b.suggested_times,
      b.program_title, b.program_title_ko, b.price_krw, b.duration_min, b.refund_policy,
      (select display_name from users where id = b.traveler_id) as traveler_name,
      original.confirmed_start as original_start, original.status as original_status,
      json_build_object('email', u.email, 'role', u.role, 'preferredLanguage', u.preferred_language) as reader
    from bookings b
    join users u on u.id = ${userId} and ${isInAudience[audience]}
    left join bookings original on original.id = b.replaces_id
    where b.id = ${bookingId}`);
  if (!row) {
    return undefined;
  }
  const {reader, ...booking} = row;
  return {
    reader,
    booking: bookingAt(booking, clock.now()),
    place: await catalog.place(booking.placeId),
  };
}
