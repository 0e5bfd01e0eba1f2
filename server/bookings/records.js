import {bookingAt} from '@ongi/rules/bookings/states';
import {placeSummary} from '@ongi/rules/places/views';
import {found} from '@ongi/rules/refusals';
import {sql} from '../database/sql.js';

// Queries on bookings call the table `b`.

export const bookingColumns = sql`
  b.id, b.seq, b.code, b.traveler_id, b.place_id, b.program_id, b.replaces_id,
  b.options, b.party_size, b.note, b.preferences, b.status, b.confirmed_start,
  b.decline_reason, b.suggested_times, b.cancel_reason, b.canceled_by,
  b.program_title, b.program_title_ko, b.price_krw, b.duration_min,
  b.refund_policy, b.unseen, b.created_at, b.updated_at`;

/**
 * A request whose last slot has started, and whose lapse is not stored yet.
 * Naming the first slot too lets the index of a place's requests find it.
 */
export const isOverdue = now =>
  sql`(b.status = 'request' and b.last_start <= ${now} and b.first_start <= ${now})`;

/** The SQL twin of `bookingAt(booking, now).status === status`. */
export const hasStatus = (status, now) =>
  ({
    request: sql`(b.status = 'request' and b.last_start > ${now})`,
    confirmed: sql`b.status = 'confirmed'`,
    completed: sql`b.status = 'completed'`,
    canceled: sql`(b.status = 'canceled' or ${isOverdue(now)})`,
  })[status];

export const ownedBy = user => sql`b.traveler_id = ${user.id}`;

/** A booking outside `scope` answers 404, like one that does not exist. */
export const findBooking = async (db, id, scope) =>
  found(
    await db.one(
      sql`select ${bookingColumns} from bookings b where b.id = ${id} and ${scope}`,
    ),
  );

/** A booking as the API gives it. */
export async function presentBooking({catalog, clock}, booking) {
  const place = placeSummary(await catalog.place(booking.placeId));
  return bookingAt({...booking, seq: undefined, place}, clock.now());
}

export const presentPage = async (app, page) => ({
  ...page,
  items: await Promise.all(
    page.items.map(booking => presentBooking(app, booking)),
  ),
});
