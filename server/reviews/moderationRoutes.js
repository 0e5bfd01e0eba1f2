import {choice, optionalText, z} from '@ongi/rules/fields';
import {found} from '@ongi/rules/refusals';
import {MAX_QUEUE_SEARCH_LENGTH} from '@ongi/rules/reviews/limits';
import {moderationSchema} from '@ongi/rules/reviews/schemas';
import {QUEUE_FILTERS} from '@ongi/rules/reviews/vocabulary';
import {assignments, containing, sql, when} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {pageOf, pageQuery, sortKey} from '../http/paging.js';
import {recalculateRating} from './ratings.js';
import {placeColumn, reviewForAuthor, selectReviews} from './records.js';

const conditionOfFilter = {
  all: sql`true`,
  reported: sql`r.reported`,
  hidden: sql`r.hidden`,
};

const selectWithReports = selectReviews(sql`${placeColumn}, array(
  select json_build_object('reason', reason, 'count', count(*)) from review_reports
  where review_id = r.id and not dismissed
  group by reason order by count(*) desc, reason) as reports`);

const reviewForCurator = row => ({
  ...reviewForAuthor(row),
  reported: row.reported,
  reports: row.reports,
});

const atPlaceNamed = search => sql`
  r.place_id in (select id from places where name ilike ${containing(search ?? '')})`;

/** Answers a review's reports. Those of a hidden review stay, to show why it is. */
async function decide({db, catalog}, id, {hidden}) {
  const row = await db.transaction(async tx => {
    const review = found(
      await tx.one(sql`
        update reviews set ${assignments({hidden, reported: false})}
        where id = ${id} returning place_id, hidden`),
    );
    if (!review.hidden) {
      await tx.many(
        sql`update review_reports set dismissed = true where review_id = ${id}`,
      );
    }
    await recalculateRating(tx, review.placeId);
    return tx.one(sql`${selectWithReports} where r.id = ${id}`);
  });
  catalog.forget(row.placeId);
  return reviewForCurator(row);
}

export default async function moderationRoutes(app) {
  app.get('/admin/reviews', {
    config: {access: 'curator'},
    schema: {
      summary: 'All reviews, reported ones first and then the newest',
      querystring: pageQuery(z.boolean(), sortKey.seq).extend({
        filter: choice(QUEUE_FILTERS).default('all'),
        search: optionalText({max: MAX_QUEUE_SEARCH_LENGTH}),
      }),
    },
    async handler({query: {filter, search, cursor, limit}}) {
      const rows = await app.db.many(sql`
        ${selectWithReports} where ${conditionOfFilter[filter]}
          ${when(search, sql`and ${atPlaceNamed(search)}`)}
          ${when(cursor, sql`and (r.reported, r.seq) < (${cursor?.[0]}, ${cursor?.[1]})`)}
        order by r.reported desc, r.seq desc limit ${limit + 1}`);
      const {items, nextCursor} = pageOf(rows, limit, ({reported, seq}) => [
        reported,
        seq,
      ]);
      return {items: items.map(reviewForCurator), nextCursor};
    },
  });

  app.put('/admin/reviews/:id', {
    config: {access: 'curator'},
    schema: {
      summary: 'Hide or unhide a review',
      params: idParams,
      body: moderationSchema,
    },
    handler: ({params, body}) => decide(app, params.id, body),
  });

  app.delete('/admin/reviews/:id/reports', {
    config: {access: 'curator'},
    schema: {summary: "Dismiss a review's reports", params: idParams},
    handler: ({params}) => decide(app, params.id, {}),
  });
}
