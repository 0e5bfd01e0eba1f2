import {MEASURES, PERIODS} from '@ongi/rules/admin/vocabulary';
import {MAX_DAYS_AHEAD} from '@ongi/rules/bookings/limits';
import {MAX_COUNTED} from '@ongi/rules/desk/limits';
import {choice, z} from '@ongi/rules/fields';
import {fieldProblems} from '@ongi/rules/refusals';
import {addDays, koreaDate} from '@ongi/rules/time';
import {sql} from '../database/sql.js';
import {knowsHolidaysOf} from '../places/holidays.js';
import {isInView} from './bookingRoutes.js';
import {createOverviews} from './overview.js';

const config = {access: 'curator'};

const countOf = rows =>
  sql`(select count(*)::int from (select from ${rows} limit ${MAX_COUNTED}) counted)`;

// The bound and the order keep PostgreSQL to the index of confirmed visits.
const uncompletedVisits = now => sql`
  bookings b where ${isInView('uncompleted', now)} and b.confirmed_start <= ${now}
  order by b.confirmed_start`;

/** The first year that travelers can book in and whose holidays are not known, or null. */
const unknownHolidayYear = now =>
  [0, MAX_DAYS_AHEAD]
    .map(days => Number(addDays(koreaDate(now), days).slice(0, 4)))
    .find(year => !knowsHolidaysOf(year)) ?? null;

export default async function overviewRoutes(app) {
  const overviewOf = createOverviews(app);

  app.get('/admin/summary', {
    config,
    schema: {summary: 'Counts of what waits for the curator'},
    async handler() {
      const now = app.clock.now();
      const counts = await app.db.one(sql`
        select
          ${countOf(sql`bookings b where ${isInView('unanswered', now)}`)} as unanswered,
          ${countOf(uncompletedVisits(now))} as uncompleted,
          ${countOf(sql`feedback where not handled`)} as open_feedback,
          ${countOf(sql`reviews where reported`)} as reported_reviews,
          exists (select from places) as has_places,
          exists (select from places where closed_holidays <> '{}') as has_holiday_closings`);
      return {...counts, unknownHolidayYear: unknownHolidayYear(now)};
    },
  });

  app.get('/admin/overview', {
    config,
    schema: {
      summary: 'Requests, confirm rate and median time to answer, by place',
      querystring: z.object({
        days: z
          .preprocess(Number, z.literal(PERIODS, fieldProblems.notAChoice))
          .default(30),
        sort: choice(MEASURES).default('requests'),
      }),
    },
    handler: ({query}) => overviewOf(query),
  });
}
