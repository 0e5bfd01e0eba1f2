import {
  PROVIDER_NAMES,
  refusalToUnlink,
  SIGN_IN_METHODS,
} from '@ongi/rules/accounts/methods';
import {accountRefusals} from '@ongi/rules/accounts/refusals';
import {providerSchemas} from '@ongi/rules/accounts/schemas';
import {choice, z} from '@ongi/rules/fields';
import {found, Refusal} from '@ongi/rules/refusals';
import {countingFailures} from './limits.js';
import {claimMethod, removeMethod, saveMethod} from './methods.js';
import {markSignedInAgain, requireRecentSignIn} from './sessions.js';
import {signInRoute} from './signInRoute.js';
import {changeUser, insertUser} from './users.js';

function addRoutesOf(app, provider, name) {
  const body = providerSchemas[provider];
  const prove = request =>
    countingFailures(app, {ip: request.ip}, () =>
      app.providers.verify(provider, request.body),
    );

  app.post(
    `/auth/${provider}`,
    signInRoute({
      summary: `Sign in with ${name}, making a profile the first time`,
      body,
      prove,
      async admit(tx, {method, displayName}) {
        const held = await claimMethod(tx, method);
        if (held) {
          await saveMethod(tx, held.userId, method);
          return held.userId;
        }
        const profile = {
          displayName,
          email: method.reportedEmail,
          createdAt: app.clock.now(),
        };
        return (await insertUser(tx, profile, method)).id;
      },
    }),
  );

  app.post(`/me/confirm/${provider}`, {
    config: {access: 'signedIn'},
    schema: {summary: `Make this sign-in recent again with ${name}`, body},
    async handler(request) {
      const {id, sessionId} = request.user;
      const {method} = await prove(request);
      await app.db.transaction(async tx => {
        if ((await claimMethod(tx, method))?.userId !== id) {
          throw new Refusal(accountRefusals.otherPerson);
        }
        await saveMethod(tx, id, method);
      });
      await markSignedInAgain(app, sessionId);
      return {};
    },
  });

  app.post(`/me/methods/${provider}`, {
    config: {access: 'signedIn'},
    schema: {summary: `Link ${name} to my account`, body},
    preHandler: requireRecentSignIn,
    async handler(request) {
      const {id} = request.user;
      const {method} = await prove(request);
      return app.db.transaction(async tx => {
        const held = await claimMethod(tx, method);
        if (held && held.userId !== id) {
          throw new Refusal(accountRefusals.linkedElsewhere);
        }
        return changeUser(tx, id, (_, {methods}) => {
          if (!held && methods.includes(provider)) {
            throw new Refusal(accountRefusals.alreadyLinked);
          }
          return saveMethod(tx, id, method);
        });
      });
    },
  });
}

export default async function providerRoutes(app) {
  for (const [provider, name] of Object.entries(PROVIDER_NAMES)) {
    addRoutesOf(app, provider, name);
  }

  app.delete('/me/methods/:method', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Unlink one of my ways to sign in',
      params: z.object({method: choice(SIGN_IN_METHODS)}),
    },
    handler: ({user: {id}, params: {method}}) =>
      changeUser(app.db, id, (tx, user) => {
        found(user.methods.includes(method));
        const refusal = refusalToUnlink(user, method);
        if (refusal) {
          throw new Refusal(refusal);
        }
        return removeMethod(tx, id, method);
      }),
  });
}
