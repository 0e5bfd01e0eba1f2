import {signUpSchema} from '@ongi/rules/accounts/profileSchemas';
import {accountRefusals} from '@ongi/rules/accounts/refusals';
import {
  addressSchema,
  codeAndPasswordSchema,
  loginSchema,
} from '@ongi/rules/accounts/schemas';
import {Refusal} from '@ongi/rules/refusals';
import {checkCode, requestCode, wrongCode} from './codes.js';
import {countingFailures} from './limits.js';
import {claimMethod, emailMethod, findMethod, saveMethod} from './methods.js';
import {hashPassword, passwordMatches} from './passwords.js';
import {endSessionsOf} from './sessions.js';
import {signInRoute} from './signInRoute.js';
import {insertUser} from './users.js';

export default async function emailRoutes(app) {
  const codeRoute = (purpose, summary) => ({
    config: {access: 'anyone'},
    schema: {summary, body: addressSchema},
    async handler({ip, body}) {
      await requestCode(app, ip, {purpose, address: body.email});
      return {};
    },
  });

  const proveByCode =
    purpose =>
    async ({ip, body: {email, code, password, displayName, country}}) => ({
      spendCode: await checkCode(app, ip, {purpose, address: email}, code),
      method: {
        ...emailMethod(email),
        passwordHash: await hashPassword(password),
      },
      profile: {email, displayName, country, createdAt: app.clock.now()},
    });

  app.post('/auth/signup', codeRoute('signUp', 'Mail a code to sign up with'));

  app.post(
    '/auth/verify',
    signInRoute({
      summary: 'Make an account with a mailed code, and sign in',
      body: signUpSchema,
      prove: proveByCode('signUp'),
      async admit(tx, {spendCode, method, profile}) {
        await spendCode(tx);
        if (await claimMethod(tx, method)) {
          throw wrongCode();
        }
        return (await insertUser(tx, profile, method)).id;
      },
    }),
  );

  app.post(
    '/auth/forgot',
    codeRoute('reset', 'Mail a code to set a password with'),
  );

  app.post(
    '/auth/reset',
    signInRoute({
      summary: 'Set a password with a mailed code, and end all other sign-ins',
      body: codeAndPasswordSchema,
      prove: proveByCode('reset'),
      async admit(tx, {spendCode, method}) {
        await spendCode(tx);
        const held = await claimMethod(tx, method);
        if (!held) {
          throw wrongCode();
        }
        await saveMethod(tx, held.userId, method);
        await endSessionsOf(tx, held.userId);
        return held.userId;
      },
    }),
  );

  app.post(
    '/auth/login',
    signInRoute({
      summary: 'Sign in with e-mail and password',
      body: loginSchema,
      prove: ({ip, body: {email, password}}) =>
        countingFailures(app, {ip, account: email}, async () => {
          const method = emailMethod(email);
          const held = await findMethod(app.db, method);
          if (!(await passwordMatches(held?.passwordHash, password))) {
            throw new Refusal(accountRefusals.wrongCredentials);
          }
          return {...method, passwordHash: held.passwordHash};
        }),
      async admit(tx, method) {
        // A reset may have come while the password was being checked.
        const held = await claimMethod(tx, method);
        if (held?.passwordHash !== method.passwordHash) {
          throw new Refusal(accountRefusals.wrongCredentials);
        }
        return held.userId;
      },
    }),
  );
}
