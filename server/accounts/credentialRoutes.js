import {accountProblems, accountRefusals} from '@ongi/rules/accounts/refusals';
import {
  addressSchema,
  codeAndPasswordSchema,
  newPasswordSchema,
  passwordSchema,
} from '@ongi/rules/accounts/schemas';
import {fieldProblems, invalidFields, Refusal} from '@ongi/rules/refusals';
import {sql} from '../database/sql.js';
import {tellOldAddressAfter} from './addressChange.js';
import {checkCode, requestCode, wrongCode} from './codes.js';
import {countingFailures, LIMITS} from './limits.js';
import {claimMethod, emailMethod, saveMethod} from './methods.js';
import {hashPassword, passwordMatches} from './passwords.js';
import {
  endSessionsOf,
  markSignedInAgain,
  requireRecentSignIn,
} from './sessions.js';
import {changeUser} from './users.js';

const newAddressOf = ({user, body}) => ({
  purpose: 'newAddress',
  address: body.email,
  userId: user.id,
});

export default async function credentialRoutes(app) {
  app.post('/me/confirm/email', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Make this sign-in recent again with my password',
      body: passwordSchema,
    },
    async handler({ip, user, body}) {
      const own = await app.db.one(sql`
        select subject, password_hash from sign_in_methods
        where user_id = ${user.id} and provider = 'email'`);
      await countingFailures(app, {ip, account: own?.subject}, async () => {
        if (!(await passwordMatches(own?.passwordHash, body.password))) {
          throw invalidFields({password: accountProblems.wrongPassword});
        }
      });
      await markSignedInAgain(app, user.sessionId);
      return {};
    },
  });

  app.post('/me/email/code', {
    config: {access: 'signedIn'},
    schema: {summary: 'Mail a code to my new address', body: addressSchema},
    preHandler: requireRecentSignIn,
    async handler(request) {
      await app.rateLimits.spend(LIMITS.codesPerUser, request.user.id);
      await requestCode(app, request.ip, newAddressOf(request));
      return {};
    },
  });

  app.put('/me/email', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Change my address, or add e-mail sign-in with a password',
      body: codeAndPasswordSchema.partial({password: true}),
    },
    preHandler: requireRecentSignIn,
    async handler(request) {
      const {ip, user, body} = request;
      const spendCode = await checkCode(
        app,
        ip,
        newAddressOf(request),
        body.code,
      );
      const method = emailMethod(body.email);
      const passwordHash = body.password && (await hashPassword(body.password));
      return app.db.transaction(async tx => {
        await spendCode(tx);
        if (await claimMethod(tx, method)) {
          throw wrongCode();
        }
        return changeUser(tx, user.id, async (_, before) => {
          if (before.methods.includes('email')) {
            await tellOldAddressAfter(tx, app.keyring, before);
            return saveMethod(tx, user.id, method);
          }
          if (!passwordHash) {
            throw invalidFields({password: fieldProblems.required});
          }
          return saveMethod(tx, user.id, {...method, passwordHash});
        });
      });
    },
  });

  app.put('/me/password', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Change my password, and end my other sign-ins',
      body: newPasswordSchema,
    },
    preHandler: requireRecentSignIn,
    async handler({user, body}) {
      const passwordHash = await hashPassword(body.password);
      return changeUser(app.db, user.id, async (tx, {methods, email}) => {
        if (!methods.includes('email')) {
          throw new Refusal(accountRefusals.noEmailMethod);
        }
        await saveMethod(tx, user.id, {...emailMethod(email), passwordHash});
        await endSessionsOf(tx, user.id, user.sessionId);
      });
    },
  });
}
