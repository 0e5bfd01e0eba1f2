import {
  requestSchema,
  travelerCancelSchema,
} from '@ongi/rules/bookings/schemas';
import {STATUSES} from '@ongi/rules/bookings/vocabulary';
import {choice} from '@ongi/rules/fields';
import {idParams} from '../http/input.js';
import {pageQuery, sortKey} from '../http/paging.js';
import {placeDetail} from '../places/detail.js';
import {changeBooking} from './changes.js';
import {withHistory} from './history.js';
import {bookingListJson} from './list.js';
import {findBooking, ownedBy, presentBooking} from './records.js';
import {requestBooking} from './requests.js';
import {retryHeaders, writeOnce} from './retries.js';

export default async function bookingRoutes(app) {
  const findOwn = ({params, user}) =>
    findBooking(app.db, params.id, ownedBy(user));

  app.post('/bookings', {
    config: {access: 'traveler'},
    schema: {
      summary: 'Request a visit, or a change of time',
      headers: retryHeaders,
      body: requestSchema,
    },
    async handler(request, reply) {
      const booking = await writeOnce(app, request, retry =>
        requestBooking(app, request.user, request.body, retry),
      );
      reply.code(201);
      return presentBooking(app, booking);
    },
  });

  app.get('/bookings', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'My bookings, newest first, with their histories if asked',
      querystring: pageQuery(sortKey.seq).extend({
        status: choice(STATUSES).optional(),
        history: choice(['true', 'false']).optional(),
      }),
    },
    async handler({user, query}, reply) {
      const json = await bookingListJson(app, user, query);
      reply.type('application/json; charset=utf-8');
      return Buffer.from(json);
    },
  });

  app.get('/bookings/:id', {
    config: {access: 'signedIn'},
    schema: {summary: 'One of my bookings, with its history', params: idParams},
    handler: async request =>
      withHistory(app, await presentBooking(app, await findOwn(request))),
  });

  app.get('/bookings/:id/place', {
    config: {access: 'signedIn'},
    schema: {
      summary: "A booking's place and programs, published or not",
      params: idParams,
    },
    async handler(request) {
      const {placeId, programId} = await findOwn(request);
      return placeDetail(app, await app.catalog.place(placeId), programId);
    },
  });

  app.post('/bookings/:id/cancel', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Cancel one of my bookings',
      params: idParams,
      headers: retryHeaders,
      body: travelerCancelSchema,
    },
    async handler(request) {
      const booking = await findOwn(request);
      const canceled = await writeOnce(app, request, retry =>
        changeBooking(app, booking, {
          action: 'travelerCancel',
          input: request.body,
          retry,
        }),
      );
      return presentBooking(app, canceled);
    },
  });
}
