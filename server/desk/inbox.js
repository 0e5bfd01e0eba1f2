import {DESK_GROUPS} from '@ongi/rules/bookings/vocabulary';
import {MAX_COUNTED} from '@ongi/rules/desk/limits';
import {hasStatus, isOverdue, presentPage} from '../bookings/records.js';
import {join, raw, sql, when} from '../database/sql.js';
import {pageOf} from '../http/paging.js';
import {selectDeskBookings} from './records.js';

const SOONEST_FIRST = {direction: raw('asc'), beyond: raw('>')};
const LATEST_FIRST = {direction: raw('desc'), beyond: raw('<')};

// A group is made of parts that an index each gives in order. A request that has
// just lapsed sorts by the time that storing its lapse will give it.
const groupsAt = now => ({
  new: {
    ...SOONEST_FIRST,
    parts: [{holds: hasStatus('request', now), sortAt: sql`b.first_start`}],
  },
  upcoming: {
    ...SOONEST_FIRST,
    parts: [{holds: hasStatus('confirmed'), sortAt: sql`b.confirmed_start`}],
  },
  past: {
    ...LATEST_FIRST,
    parts: [
      {
        holds: sql`b.status in ('canceled', 'completed')`,
        sortAt: sql`b.updated_at`,
      },
      {holds: isOverdue(now), sortAt: sql`b.last_start`},
    ],
  },
});

const placesAnsweredBy = user =>
  user.role === 'curator'
    ? sql`(select id from places where not exists (select from users where place_id = places.id))`
    : sql`(select ${user.placeId}::uuid as id)`;

export async function listInbox(app, user, {group, cursor, limit}) {
  const {parts, direction, beyond} = groupsAt(app.clock.now())[group];
  const first = count =>
    sql`order by sort_at ${direction}, seq ${direction} limit ${count}`;

  function pageAmong(places, perPlace, columns) {
    const heads = parts.map(
      ({holds, sortAt}) => sql`(
        select ${columns}, ${sortAt} as sort_at from bookings b
        where b.place_id = p.id and ${holds}
          ${when(cursor, sql`and (${sortAt}, b.seq) ${beyond} (${cursor?.[0]}, ${cursor?.[1]})`)}
        ${first(perPlace)})`,
    );
    return sql`(
      select head.* from ${places} p, lateral (${join(heads, ' union all ')}) head
      ${first(limit + 1)})`;
  }

  // A curator may have thousands of places, but only those whose own first
  // booking would make the page can be on it.
  const answered = placesAnsweredBy(user);
  const places =
    user.role === 'curator'
      ? sql`(select distinct place_id as id from ${pageAmong(answered, raw('1'), sql`b.place_id, b.seq`)} leaders)`
      : answered;
  const rows = await app.db.many(sql`
    ${selectDeskBookings}, b.sort_at
    from ${pageAmong(places, limit + 1, sql`b.*`)} b ${first(limit + 1)}`);
  const {items, nextCursor} = pageOf(rows, limit, row => [row.sortAt, row.seq]);
  return presentPage(app, {
    items: items.map(({sortAt, ...booking}) => booking),
    nextCursor,
  });
}

export function countInbox({db, clock}, user) {
  const groups = groupsAt(clock.now());
  const counts = DESK_GROUPS.map(group => {
    const holds = join(
      groups[group].parts.map(part => part.holds),
      ' or ',
    );
    return sql`(
      select count(*)::int from (
        select from ${placesAnsweredBy(user)} p,
          lateral (select from bookings b where b.place_id = p.id and (${holds}) limit ${MAX_COUNTED}) held
        limit ${MAX_COUNTED}
      ) counted
    ) as ${raw(group)}`;
  });
  return db.one(sql`select ${join(counts)}`);
}
