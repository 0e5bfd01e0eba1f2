import {MEASURES, PERIODS} from '@ongi/rules/admin/vocabulary';
import {
  addDays,
  DAY_MS,
  instantOf,
  koreaDate,
  MINUTE_MS,
} from '@ongi/rules/time';
import {LRUCache} from 'lru-cache';
import {isOverdue} from '../bookings/records.js';
import {sql} from '../database/sql.js';

const MAX_PLACES_CHARTED = 30;
const KEPT_FROM_REQUESTS = 1000;

// The busiest come first, and otherwise those that most need a word from the curator.
const orderOf = {
  requests: sql`requests desc`,
  confirmRate: sql`confirm_rate asc nulls last`,
  answerMinutes: sql`answer_minutes desc nulls last`,
};

/**
 * The confirm rate is out of the requests that a desk answered or let lapse, so
 * one that still waits, or that was canceled first, counts for nobody.
 */
const measures = now => sql`
  count(*)::int as requests,
  count(b.confirmed_start)::float / nullif(count(*) filter (
    where b.answered_at is not null or ${isOverdue(now)}
      or (b.status = 'canceled' and b.canceled_by is null)), 0) as confirm_rate,
  percentile_cont(0.5) within group (
    order by date_part('epoch', b.answered_at - b.created_at) / 60) as answer_minutes`;

/** Measures the requests made in the last `days` Korean days, today included. */
async function measurePeriod({db, clock}, {days, sort}) {
  const now = clock.now();
  const firstDate = addDays(koreaDate(now), 1 - days);
  const since = new Date(instantOf(firstDate));
  const inPeriod = sql`bookings b where b.created_at >= ${since}`;
  const [totals, places, counted] = await Promise.all([
    db.one(sql`select ${measures(now)} from ${inPeriod}`),
    db.many(sql`
      select p.name, m.*, (count(*) over ())::int as place_count
      from (select b.place_id as id, ${measures(now)} from ${inPeriod} group by 1) m
      join places p using (id)
      order by ${orderOf[sort]}, requests desc, p.name limit ${MAX_PLACES_CHARTED}`),
    db.many(sql`
      select floor(date_part('epoch', b.created_at - ${since}) * 1000 / ${DAY_MS})::int as day,
        count(*)::int as requests
      from ${inPeriod} group by 1`),
  ]);
  return {
    totals,
    daily: Array.from({length: days}, (_, index) => ({
      date: addDays(firstDate, index),
      requests: counted.find(({day}) => day === index)?.requests ?? 0,
    })),
    placeCount: places[0]?.placeCount ?? 0,
    places: places.map(({placeCount, ...place}) => place),
  };
}

/**
 * Gives `overviewOf({days, sort})`. A busy period is slow to measure and hardly
 * moves with one booking more, so its figures are kept for the rest of the minute.
 */
export function createOverviews(app) {
  const kept = new LRUCache({max: PERIODS.length * MEASURES.length});
  return async ({days, sort}) => {
    const key = [days, sort, Math.floor(app.clock.now() / MINUTE_MS)].join();
    const overview = kept.get(key) ?? (await measurePeriod(app, {days, sort}));
    if (overview.totals.requests >= KEPT_FROM_REQUESTS) {
      kept.set(key, overview);
    }
    return overview;
  };
}
