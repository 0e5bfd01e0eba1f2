// PostgreSQL writes each booking's JSON, and it is passed on unread: parsing a
// page and writing it out again would take more than all the rest of the call.
import {oncePer} from '@ongi/rules/oncePer';
import {placeSummary} from '@ongi/rules/places/views';
import {sql, when} from '../database/sql.js';
import {pageOf} from '../http/paging.js';
import {lapseOverdue} from './changes.js';
import {withHistories} from './history.js';
import {bookingJson, hasStatus, isOverdue, ownedBy} from './records.js';

const placeJsonOf = oncePer(place => JSON.stringify(placeSummary(place)));

async function itemJson({catalog}, {json, placeId, history, change, original}) {
  const place = placeJsonOf(await catalog.place(placeId));
  const ending = history
    ? `,${JSON.stringify({history, change, original}).slice(1)}`
    : '}';
  return `${json.slice(0, -1)},"place":${place}${ending}`;
}

async function findRows(app, user, {status, cursor, limit}) {
  const now = app.clock.now();
  const query = sql`
    select b.id, b.seq, b.place_id, b.replaces_id, ${isOverdue(now)} as overdue, ${bookingJson} as json
    from bookings b
    where ${ownedBy(user)}
      ${when(status, sql`and ${hasStatus(status, now)}`)}
      ${when(cursor, sql`and b.seq < ${cursor?.[0]}`)}
    order by b.seq desc limit ${limit + 1}`;
  const rows = await app.db.many(query);
  if (!rows.some(({overdue}) => overdue)) {
    return rows;
  }
  await lapseOverdue(app, ownedBy(user));
  return app.db.many(query);
}

/** The JSON of a page of a traveler's bookings, each as `presentBooking` gives it. */
export async function bookingListJson(app, user, query) {
  const rows = await findRows(app, user, query);
  const {items, nextCursor} = pageOf(rows, query.limit, ({seq}) => [seq]);
  const listed =
    query.history === 'true' ? await withHistories(app, items) : items;
  const bookings = await Promise.all(listed.map(row => itemJson(app, row)));
  return `{"items":[${bookings.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
