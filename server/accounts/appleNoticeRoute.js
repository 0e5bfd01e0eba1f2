import {providerToken} from '@ongi/rules/accounts/schemas';
import {z} from '@ongi/rules/fields';
import {deleteAccount} from './deletion.js';
import {claimMethod, removeMethod, saveMethod} from './methods.js';
import {endSessionsOf} from './sessions.js';
import {spendOnce} from './spentTokens.js';
import {findUser} from './users.js';

async function disconnect(tx, user) {
  // An only method stays, so that its owner can come back by agreeing again.
  if (user.methods.length > 1) {
    await removeMethod(tx, user.id, 'apple');
  }
  await endSessionsOf(tx, user.id);
}

function follow({db: tx, clock}, user, method, {type, email}) {
  switch (type) {
    case 'email-enabled':
      return saveMethod(tx, user.id, {...method, reportedEmail: email});
    case 'email-disabled':
      return saveMethod(tx, user.id, {...method, reportedEmail: null});
    case 'consent-revoked':
      return disconnect(tx, user);
    // Both spellings are in use.
    case 'account-delete':
    case 'account-deleted':
      return user.methods.length > 1
        ? disconnect(tx, user)
        : deleteAccount({db: tx, clock}, user);
  }
}

export default async function appleNoticeRoute(app) {
  app.post('/auth/apple/notifications', {
    config: {access: 'anyone'},
    schema: {
      summary: "Take Apple's word of a change to one of its accounts",
      body: z.object({payload: providerToken}),
    },
    async handler({body}) {
      const notice = await app.providers.readAppleNotice(body.payload);
      const method = {provider: 'apple', subject: notice.event.sub};
      await app.db.transaction(async tx => {
        const isNew = await spendOnce(tx, notice.id, notice.expiresAt);
        const held = isNew && (await claimMethod(tx, method));
        if (held) {
          const user = await findUser(tx, held.userId);
          await follow({db: tx, clock: app.clock}, user, method, notice.event);
        }
      });
      return {};
    },
  });
}
