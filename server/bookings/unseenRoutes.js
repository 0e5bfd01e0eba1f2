import {seenSchema} from '@ongi/rules/bookings/schemas';
import {sql} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {lapseOverdue} from './changes.js';
import {findBooking, isOverdue, ownedBy} from './records.js';

export default async function unseenRoutes(app) {
  const countUnseen = user =>
    app.db.one(sql`
      select count(*)::integer from bookings b
      where ${ownedBy(user)} and (b.unseen or ${isOverdue(app.clock.now())})`);

  app.get('/bookings/unseen', {
    config: {access: 'signedIn'},
    schema: {summary: 'How many of my bookings changed since I opened them'},
    handler: ({user}) => countUnseen(user),
  });

  app.post('/bookings/:id/seen', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Mark a booking seen, unless its status has moved on since',
      params: idParams,
      body: seenSchema,
    },
    async handler({params, user, body}) {
      const {id} = await findBooking(app.db, params.id, ownedBy(user));
      // A lapse that was stored only later would count as news once more.
      await lapseOverdue(app, sql`b.id = ${id}`);
      await app.db.many(sql`
        update bookings set unseen = false
        where id = ${id} and unseen and status = ${body.status}`);
      return countUnseen(user);
    },
  });
}
