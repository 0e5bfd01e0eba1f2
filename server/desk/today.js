import {deskDay} from '@ongi/rules/desk/visits';
import {presentPage} from '../bookings/records.js';
import {containing, sql, when} from '../database/sql.js';
import {pageOf} from '../http/paging.js';
import {selectDeskBookings} from './records.js';

// A code is often typed in the groups that it is read aloud in.
const matches = search => sql`(
  b.code ilike ${containing(search.replace(/(?<=\w)[\s-]+(?=\w)/g, ''))}
  or (select display_name from users where id = b.traveler_id) ilike ${containing(search)})`;

/** Today's visits. A search also looks ahead, for a guest who came on the wrong day. */
export async function listToday(app, {placeId}, {search, cursor, limit}) {
  const {from, until} = deskDay(app.clock.now());
  const rows = await app.db.many(sql`
    ${selectDeskBookings} from bookings b
    where b.place_id = ${placeId} and b.confirmed_start >= ${new Date(from)}
      and ${search ? matches(search) : sql`b.confirmed_start < ${new Date(until)}`}
      ${when(cursor, sql`and (b.confirmed_start, b.seq) > (${cursor?.[0]}, ${cursor?.[1]})`)}
    order by b.confirmed_start, b.seq limit ${limit + 1}`);
  return presentPage(
    app,
    pageOf(rows, limit, ({confirmedStart, seq}) => [confirmedStart, seq]),
  );
}
