import {feedbackSchema} from '@ongi/rules/feedbackSchema';
import {z} from '@ongi/rules/fields';
import {found} from '@ongi/rules/refusals';
import {HOUR_MS} from '@ongi/rules/time';
import {insertion, sql, when} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {pageOf, pageQuery, sortKey} from '../http/paging.js';

const FEEDBACK_LIMIT = {name: 'feedback', max: 10, windowMs: HOUR_MS};

const feedbackColumns = sql`f.id, f.user_id, f.category, f.text, f.handled, f.created_at`;

export default async function feedback(app) {
  app.post('/feedback', {
    config: {access: 'signedIn'},
    schema: {summary: 'Send feedback about the app', body: feedbackSchema},
    async handler({user, body}, reply) {
      await app.rateLimits.spend(FEEDBACK_LIMIT, user.id);
      const fields = {...body, userId: user.id, createdAt: app.clock.now()};
      reply.code(201);
      return app.db.one(
        sql`insert into feedback as f ${insertion(fields)} returning ${feedbackColumns}`,
      );
    },
  });

  app.get('/admin/feedback', {
    config: {access: 'curator'},
    schema: {
      summary: 'Feedback with its senders, newest first',
      querystring: pageQuery(sortKey.seq).extend({
        handled: z.stringbool().optional(),
      }),
    },
    async handler({query: {handled, cursor, limit}}) {
      const rows = await app.db.many(sql`
        select f.seq, ${feedbackColumns},
          json_build_object('displayName', u.display_name, 'email', u.email, 'role', u.role) as sender
        from feedback f join users u on u.id = f.user_id
        where true
          ${when(handled !== undefined, sql`and f.handled = ${handled}`)}
          ${when(cursor, sql`and f.seq < ${cursor?.[0]}`)}
        order by f.seq desc limit ${limit + 1}`);
      const {items, nextCursor} = pageOf(rows, limit, ({seq}) => [seq]);
      return {items: items.map(({seq, ...item}) => item), nextCursor};
    },
  });

  app.put('/admin/feedback/:id', {
    config: {access: 'curator'},
    schema: {
      summary: 'Mark feedback handled, or open it again',
      params: idParams,
      body: z.object({handled: z.boolean()}),
    },
    handler: async ({params, body}) =>
      found(
        await app.db.one(sql`
          update feedback f set handled = ${body.handled}
          where f.id = ${params.id} returning ${feedbackColumns}`),
      ),
  });
}
