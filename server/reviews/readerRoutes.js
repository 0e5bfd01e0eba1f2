import {found, Refusal} from '@ongi/rules/refusals';
import {MAX_BLOCKED_AUTHORS} from '@ongi/rules/reviews/limits';
import {reviewRefusals} from '@ongi/rules/reviews/refusals';
import {reportSchema} from '@ongi/rules/reviews/schemas';
import {DAY_MS} from '@ongi/rules/time';
import {insertion, sql, when} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {pageOf, pageQuery, sortKey} from '../http/paging.js';
import {presentAuthor} from './authors.js';
import {transactionOf} from './locks.js';

const REPORT_RATE = {name: 'review-report', max: 30, windowMs: DAY_MS};

/** Passes through a review that exists and that somebody else wrote. */
function byAnother(review, reader) {
  if (found(review).travelerId === reader.id) {
    throw new Refusal(reviewRefusals.ownReview);
  }
  return review;
}

async function report(tx, reader, reviewId, reason) {
  byAnother(
    await tx.one(
      sql`select traveler_id from reviews where id = ${reviewId} and not hidden for no key update`,
    ),
    reader,
  );
  await tx.many(sql`
    with added as (
      insert into review_reports ${insertion({reviewId, reporterId: reader.id, reason})}
      on conflict do nothing returning review_id)
    update reviews set reported = true from added where id = review_id`);
}

async function blockAuthor(tx, reader, reviewId) {
  const author = byAnother(
    await tx.one(sql`
      select r.traveler_id, u.display_name, u.country
      from reviews r join users u on u.id = r.traveler_id
      where r.id = ${reviewId} for key share of u`),
    reader,
  );
  await tx.many(sql`
    insert into blocked_authors ${insertion({readerId: reader.id, authorId: author.travelerId})}
    on conflict do nothing`);
  const {count} = await tx.one(
    sql`select count(*)::int from blocked_authors where reader_id = ${reader.id}`,
  );
  if (count > MAX_BLOCKED_AUTHORS) {
    throw new Refusal(reviewRefusals.tooManyBlocked);
  }
  return presentAuthor(author);
}

/** What a reader can do about somebody else's review. */
export default async function readerRoutes(app) {
  app.post('/reviews/:id/report', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Report a review to the curator',
      params: idParams,
      body: reportSchema,
    },
    async handler({user, params, body}, reply) {
      await app.rateLimits.spend(REPORT_RATE, user.id);
      await transactionOf(app.db, user, tx =>
        report(tx, user, params.id, body.reason),
      );
      return reply.code(204).send();
    },
  });

  app.post('/reviews/:id/block-author', {
    config: {access: 'signedIn'},
    schema: {summary: "Block a review's author", params: idParams},
    handler: ({user, params}) =>
      transactionOf(app.db, user, tx => blockAuthor(tx, user, params.id)),
  });

  app.get('/me/blocked-authors', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'The authors I have blocked, newest first',
      querystring: pageQuery(sortKey.seq),
    },
    async handler({user, query: {cursor, limit}}) {
      const rows = await app.db.many(sql`
        select b.seq, u.id as traveler_id, u.display_name, u.country
        from blocked_authors b join users u on u.id = b.author_id
        where b.reader_id = ${user.id} ${when(cursor, sql`and b.seq < ${cursor?.[0]}`)}
        order by b.seq desc limit ${limit + 1}`);
      const {items, nextCursor} = pageOf(rows, limit, ({seq}) => [seq]);
      return {items: items.map(presentAuthor), nextCursor};
    },
  });

  app.delete('/me/blocked-authors/:id', {
    config: {access: 'signedIn'},
    schema: {summary: 'Unblock an author', params: idParams},
    async handler({user, params}, reply) {
      await app.db.many(
        sql`delete from blocked_authors where reader_id = ${user.id} and author_id = ${params.id}`,
      );
      return reply.code(204).send();
    },
  });
}
