import {bookingAt} from '@ongi/rules/bookings/states';
import {placeSummary} from '@ongi/rules/places/views';
import {found} from '@ongi/rules/refusals';
import {snakeCase} from 'change-case';
import {raw, sql} from '../database/sql.js';

// Queries on bookings call the table `b`.

const FIELDS = [
  'id',
  'seq',
  'code',
  'travelerId',
  'placeId',
  'programId',
  'replacesId',
  'options',
  'partySize',
  'note',
  'preferences',
  'status',
  'confirmedStart',
  'declineReason',
  'suggestedTimes',
  'cancelReason',
  'canceledBy',
  'programTitle',
  'programTitleKo',
  'priceKrw',
  'durationMin',
  'refundPolicy',
  'unseen',
  'createdAt',
  'updatedAt',
];
const INSTANTS = ['confirmedStart', 'createdAt', 'updatedAt'];

const columnOf = field => `b.${snakeCase(field)}`;

export const bookingColumns = raw(FIELDS.map(columnOf).join());

const inIsoForm = column =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const columnsAsFields = raw(
  FIELDS.map(field => {
    const column = columnOf(field);
    return `${INSTANTS.includes(field) ? inIsoForm(column) : column} as "${field}"`;
  }).join(),
);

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

/** They come as one JSON value, which takes half as long to read as its hundreds of fields. */
export async function newestBookings(db, scope, count) {
  const {bookings} = await db.one(sql`
    select coalesce(json_agg(newest order by seq desc), '[]') as bookings
    from (select ${columnsAsFields} from bookings b where ${scope} order by b.seq desc limit ${count}) newest`);
  return bookings;
}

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
