import {raw, sql} from '../../server/database/sql.js';

export const PASSWORD = 'cypress and steam';

export const codeIn = message => /^\d{6}$/m.exec(message.text)?.[0];

export const otherCodeThan = code => (code === '000000' ? '000001' : '000000');

/** What tests of accounts do again and again on a test server. */
export function accountSteps(server) {
  async function lastMailTo(address) {
    await server.finishJobs();
    return server.standIns.mail.sentTo(address).at(-1);
  }

  const proofOf = (provider, person) =>
    server.standIns.logins[provider].login(person);

  return {
    lastMailTo,
    proofOf,
    post: (path, body, options) =>
      server.call('POST', path, {body, ...options}),
    async askForCode(path, email, options) {
      await server.succeed('POST', path, {body: {email}, ...options});
      return codeIn(await lastMailTo(email));
    },
    signInWith: async (provider, person) =>
      server.call('POST', `/auth/${provider}`, {
        body: await proofOf(provider, person),
      }),
    link: async (user, provider, person) =>
      server.call('POST', `/me/methods/${provider}`, {
        as: user,
        body: await proofOf(provider, person),
      }),
    isSignedIn: async ({accessToken}) =>
      (await server.call('GET', '/me', {token: accessToken})).status === 200,
    /** Every row of every table, jobs included, as text. */
    async dumpDatabase() {
      const tables = await server.db.many(sql`
        select format('%I.%I', schemaname, tablename) as name from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema')`);
      const rows = await server.db.many(
        raw(
          tables
            .map(({name}) => `select t::text as row from ${name} t`)
            .join(' union all '),
        ),
      );
      return rows.map(({row}) => row).join('\n');
    },
  };
}
