import {id} from '@ongi/rules/fields';
import {found} from '@ongi/rules/refusals';
import {
  newReviewSchema,
  reviewChangesSchema,
} from '@ongi/rules/reviews/schemas';
import {idParams} from '../http/input.js';
import {pageQuery, sortKey} from '../http/paging.js';
import {reviewsBy, reviewsOfPlace} from './records.js';
import {addReview, deleteReview, editReview} from './writing.js';

export default async function reviewRoutes(app) {
  app.get('/places/:id/reviews', {
    config: {access: 'anyone'},
    schema: {
      summary: "A published place's reviews, newest first",
      params: idParams,
      querystring: pageQuery(sortKey.seq),
    },
    async handler({params, query}) {
      found((await app.catalog.place(params.id))?.published);
      return reviewsOfPlace(app.db, params.id, query);
    },
  });

  app.get('/reviews', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'My reviews, newest first, hidden ones too',
      querystring: pageQuery(sortKey.seq).extend({bookingId: id.optional()}),
    },
    handler: ({user, query}) => reviewsBy(app.db, user, query),
  });

  app.post('/reviews', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Review one of my completed visits',
      body: newReviewSchema,
    },
    handler({user, body}, reply) {
      reply.code(201);
      return addReview(app, user, body);
    },
  });

  app.put('/reviews/:id', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Edit one of my reviews',
      params: idParams,
      body: reviewChangesSchema,
    },
    handler: ({user, params, body}) => editReview(app, user, params.id, body),
  });

  app.delete('/reviews/:id', {
    config: {access: 'signedIn'},
    schema: {summary: 'Delete one of my reviews', params: idParams},
    async handler({user, params}, reply) {
      await deleteReview(app, user, params.id);
      return reply.code(204).send();
    },
  });
}
