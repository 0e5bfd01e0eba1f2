import {readPhone} from '@ongi/rules/accounts/phone';
import {profileSchema} from '@ongi/rules/accounts/profileSchemas';
import {found} from '@ongi/rules/refusals';
import {assignments, sql} from '../database/sql.js';
import {deleteAccount, previewDeletion} from './deletion.js';
import {requireRecentSignIn} from './sessions.js';
import {changeUser, findUser} from './users.js';

export default async function profileRoutes(app) {
  app.get('/me', {
    config: {access: 'signedIn'},
    schema: {summary: 'My profile and linked ways to sign in'},
    handler: async ({user}) => found(await findUser(app.db, user.id)),
  });

  app.put('/me', {
    config: {access: 'signedIn'},
    schema: {summary: 'Change my profile', body: profileSchema},
    handler: ({user: {id}, body}) =>
      changeUser(app.db, id, (tx, user) => {
        const {country = user.country, phone} = body;
        const changes = assignments({
          ...body,
          country,
          phone: phone && readPhone(phone, country),
        });
        return tx.many(sql`update users set ${changes} where id = ${id}`);
      }),
  });

  app.get('/me/deletion', {
    config: {access: 'signedIn'},
    schema: {summary: 'What deleting my account would cancel and remove'},
    handler: ({user}) => previewDeletion(app, user),
  });

  app.delete('/me', {
    config: {access: 'signedIn'},
    schema: {summary: 'Delete my account'},
    preHandler: requireRecentSignIn,
    async handler({user}) {
      const placeIds = await deleteAccount(app, user);
      placeIds.forEach(id => app.catalog.forget(id));
      return {};
    },
  });
}
