import {bookingAt} from '@ongi/rules/bookings/states';
import {placeSummary} from '@ongi/rules/places/views';
import {found} from '@ongi/rules/refusals';
import {snakeCase} from 'change-case';
import {raw, sql} from '../database/sql.js';

// Queries on bookings call the table `b`.

const FIELDS = [
  'id',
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

export const bookingColumns = raw(['seq', ...FIELDS].map(columnOf).join());

const inIsoForm = column =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const columnsAsFields = raw(
  FIELDS.map(field => {
    const column = columnOf(field);
    return `${INSTANTS.includes(field) ? inIsoForm(column) : column} as "${field}"`;
  }).join(),
);

/** The text of a JSON object with a booking's stored fields. */
export const bookingJson = sql`(select to_json(fields)::text from (select ${columnsAsFields}) fields)`;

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
