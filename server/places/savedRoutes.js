import {oncePer} from '@ongi/rules/oncePer';
import {MAX_SAVED_PLACES} from '@ongi/rules/places/limits';
import {found, Refusal, refusal} from '@ongi/rules/refusals';
import {lockUserRow} from '../database/locks.js';
import {sql, when} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {pageOf, pageQuery, sortKey} from '../http/paging.js';

const tooManySaved = refusal(
  409,
  'too_many_saved',
  `You have saved ${MAX_SAVED_PLACES} places. Remove one to save another`,
);

// An unpublished place stays saved, but is neither listed nor counted.
const savedBy = user => sql`
  saved_places s join places p on p.id = s.place_id
  where s.user_id = ${user.id} and p.published`;

const indexById = oncePer(cards => new Map(cards.map(card => [card.id, card])));

const savePlace = (db, user, placeId) =>
  db.transaction(async tx => {
    // Parallel saves take turns, so that they cannot pass the limit together.
    found(await lockUserRow(tx, user.id));
    const {others} = await tx.one(sql`
      select count(*)::int as others from ${savedBy(user)} and p.id <> ${placeId}`);
    if (others >= MAX_SAVED_PLACES) {
      throw new Refusal(tooManySaved);
    }
    await tx.many(sql`
      insert into saved_places (user_id, place_id) values (${user.id}, ${placeId})
      on conflict do nothing`);
  });

export default async function savedRoutes(app) {
  app.get('/me/saved-places', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'The cards of the places I have saved, newest first',
      querystring: pageQuery(sortKey.seq),
    },
    async handler({user, query: {cursor, limit}}) {
      const [cards, rows] = await Promise.all([
        app.catalog.cards(),
        app.db.many(sql`
          select s.place_id, s.seq from ${savedBy(user)}
            ${when(cursor, sql`and s.seq < ${cursor?.[0]}`)}
          order by s.seq desc limit ${limit + 1}`),
      ]);
      const page = pageOf(rows, limit, ({seq}) => [seq]);
      const cardsById = indexById(cards);
      return {
        ...page,
        items: page.items.flatMap(({placeId}) => cardsById.get(placeId) ?? []),
      };
    },
  });

  app.put('/me/saved-places/:id', {
    config: {access: 'signedIn'},
    schema: {summary: 'Save a place', params: idParams},
    async handler({user, params}, reply) {
      found((await app.catalog.place(params.id))?.published);
      await savePlace(app.db, user, params.id);
      return reply.code(204).send();
    },
  });

  app.delete('/me/saved-places/:id', {
    config: {access: 'signedIn'},
    schema: {summary: 'Take a place off my saved ones', params: idParams},
    async handler({user, params}, reply) {
      await app.db.many(sql`
        delete from saved_places where user_id = ${user.id} and place_id = ${params.id}`);
      return reply.code(204).send();
    },
  });
}
