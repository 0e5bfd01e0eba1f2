import {invitationSchema, staffSchema} from '@ongi/rules/admin/staffSchemas';
import {id} from '@ongi/rules/fields';
import {found} from '@ongi/rules/refusals';
import {assignments, sql} from '../database/sql.js';
import {idParams} from '../http/input.js';
import {checkPlaceExists} from './editing.js';
import {inviteStaff} from './invitations.js';
import {alphabeticalPage, alphabeticalQuery, placeLabel} from './lists.js';
import {personMatches, placeMatches} from './search.js';

const config = {access: 'curator'};

// Only staff have a place.
const staffWithPlaces = sql`users u join places p on p.id = u.place_id and u.role = 'staff'`;

// `invited` holds until they have some way to sign in.
const staffColumns = sql`
  u.id, u.role, u.display_name, u.email, u.preferred_language, u.place_id, u.created_at,
  ${placeLabel},
  (select not bool_or(provider <> 'email' or password_hash is not null)
    from sign_in_methods where user_id = u.id) as invited`;

export default async function staffRoutes(app) {
  const {db} = app;

  const showStaff = async userId =>
    found(
      await db.one(
        sql`select ${staffColumns} from ${staffWithPlaces} where u.id = ${userId}`,
      ),
    );

  const changeStaff = async (userId, fields) =>
    found(
      await db.one(sql`
        update users set ${assignments({role: 'staff', ...fields})}
        where id = ${userId} and role = 'staff' returning id`),
    );

  app.get('/admin/staff', {
    config,
    schema: {
      summary: 'Staff by name',
      querystring: alphabeticalQuery.extend({placeId: id.optional()}),
    },
    handler: ({query: {search, placeId, ...page}}) =>
      alphabeticalPage(
        db,
        {
          columns: staffColumns,
          from: staffWithPlaces,
          name: 'u.display_name',
          conditions: [
            search &&
              sql`(${personMatches(search)} or ${placeMatches(search)})`,
            placeId && sql`u.place_id = ${placeId}`,
          ],
        },
        page,
      ),
  });

  app.get('/admin/staff/:id', {
    config,
    schema: {summary: 'A staff member', params: idParams},
    handler: ({params}) => showStaff(params.id),
  });

  app.post('/admin/staff', {
    config,
    schema: {summary: 'Invite staff by e-mail', body: invitationSchema},
    async handler({body}, reply) {
      const userId = await inviteStaff(app, body);
      reply.code(201);
      return showStaff(userId);
    },
  });

  app.put('/admin/staff/:id', {
    config,
    schema: {
      summary: 'Rename a staff member, or move them to another place',
      params: idParams,
      body: staffSchema.partial(),
    },
    async handler({params, body}) {
      if (body.placeId) {
        await checkPlaceExists(db, body.placeId);
      }
      await changeStaff(params.id, body);
      return showStaff(params.id);
    },
  });

  app.delete('/admin/staff/:id', {
    config,
    schema: {
      summary: 'Take the staff role away. The account stays',
      params: idParams,
    },
    async handler({params}) {
      await changeStaff(params.id, {role: 'traveler', placeId: null});
      return {};
    },
  });
}
