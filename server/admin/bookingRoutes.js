import {BOOKING_VIEWS} from '@ongi/rules/admin/vocabulary';
import {DEFAULT_DURATION_MIN} from '@ongi/rules/bookings/limits';
import {choice} from '@ongi/rules/fields';
import {hasStatus, presentPage} from '../bookings/records.js';
import {sql, when} from '../database/sql.js';
import {selectDeskBookings} from '../desk/records.js';
import {pageOf, pageQuery, sortKey} from '../http/paging.js';
import {
  belongsToMatchingPerson,
  belongsToMatchingPlace,
  searchText,
} from './search.js';

/** "uncompleted" is a confirmed visit that is over, and that no desk has marked. */
export const isInView = (view, now) =>
  ({
    all: sql`true`,
    unanswered: hasStatus('request', now),
    uncompleted: sql`
      ${hasStatus('confirmed')} and b.confirmed_start
        + make_interval(mins => coalesce(b.duration_min, ${DEFAULT_DURATION_MIN})) <= ${now}`,
  })[view];

async function bookingMatches(db, search) {
  const [byPlace, byTraveler] = await Promise.all([
    belongsToMatchingPlace(db, sql`b.place_id`, search),
    belongsToMatchingPerson(db, sql`b.traveler_id`, search),
  ]);
  const code = search.toUpperCase().replace(/[\s-]/g, '');
  return sql`(b.code = ${code} or ${byPlace} or ${byTraveler})`;
}

export default async function bookingRoutes(app) {
  app.get('/admin/bookings', {
    config: {access: 'curator'},
    schema: {
      summary:
        'Bookings of all places, newest first; those that wait for a desk, oldest first',
      querystring: pageQuery(sortKey.seq).extend({
        view: choice(BOOKING_VIEWS).default('all'),
        search: searchText,
      }),
    },
    async handler({query: {view, search, cursor, limit}}) {
      const [beyond, direction] =
        view === 'all' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
      const isMatch = search ? await bookingMatches(app.db, search) : sql`true`;
      const rows = await app.db.many(sql`
        ${selectDeskBookings} from bookings b
        where ${isInView(view, app.clock.now())} and ${isMatch}
          ${when(cursor, sql`and b.seq ${beyond} ${cursor?.[0]}`)}
        order by b.seq ${direction} limit ${limit + 1}`);
      return presentPage(
        app,
        pageOf(rows, limit, ({seq}) => [seq]),
      );
    },
  });
}
