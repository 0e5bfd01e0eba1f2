import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Refusal, refusals} from '@ongi/rules/refusals';
import {HOUR_MS} from '@ongi/rules/time';
import {endSessionsOf} from '../../server/accounts/sessions.js';
import {sql} from '../../server/database/sql.js';
import {createSession} from '../../src/api/session.js';
import {createTransport} from '../../src/api/transport.js';
import {PASSWORD} from '../support/accounts.js';
import {serverForThisFile} from '../support/testServer.js';

const server = await serverForThisFile();
const transport = createTransport({serverUrl: server.url, onServerTime() {}});

const addUser = () => server.addUser({password: PASSWORD});
const offline = () => Promise.reject(new Refusal(refusals.offline));
const sessionsOf = async ({id}) =>
  (await server.db.many(sql`select 1 from sessions where user_id = ${id}`))
    .length;

/** The app's session on a phone. Replace `network` to come between it and the server. */
function openApp(kept = new Map()) {
  const app = {kept, network: transport, calls: [], events: []};
  function send(request) {
    app.calls.push(request.url);
    return app.network(request);
  }
  const session = createSession({
    send,
    emit: ({type}) => app.events.push(type),
    secrets: {
      read: async () => kept.get('token'),
      write: async token => kept.set('token', token),
      clear: async () => kept.delete('token'),
    },
    storage: {
      getItem: async key => kept.get(key),
      setItem: async (key, value) => kept.set(key, value),
      removeItem: async key => kept.delete(key),
    },
  });
  return Object.assign(app, session, {
    signInAs: ({email}) =>
      session.signIn('/auth/login', {email, password: PASSWORD}),
    whoAmI: async () =>
      (
        await session.withToken(token =>
          send({url: '/me', headers: {authorization: `Bearer ${token}`}}),
        )
      ).id,
  });
}

async function signedInAnHourAgo() {
  const [app, user] = [openApp(), await addUser()];
  await app.signInAs(user);
  server.clock.advance(HOUR_MS);
  app.calls.length = 0;
  return {app, user};
}

/** Runs `meanwhile` while the next reply is on its way back. */
function delayNextReply(app, meanwhile) {
  app.network = request => {
    app.network = transport;
    return transport(request).finally(meanwhile);
  };
}

test('three calls that get 401 together share one refresh, and are all sent again', async () => {
  const {app, user} = await signedInAnHourAgo();
  const ids = await Promise.all([app.whoAmI(), app.whoAmI(), app.whoAmI()]);
  assert.deepEqual(ids, Array(3).fill(user.id));
  assert.deepEqual(app.calls.sort(), [
    '/auth/refresh',
    ...Array(6).fill('/me'),
  ]);
  assert.deepEqual(app.events, ['user']);
});

test('a refresh whose reply is lost does not sign out', async () => {
  const {app: before, user} = await signedInAnHourAgo();
  const app = openApp(before.kept);
  delayNextReply(app, offline);
  await assert.rejects(app.whoAmI(), {code: 'offline'});
  assert.equal(await app.whoAmI(), user.id);
  assert.deepEqual(app.events, ['user']);
});

test('a refused refresh signs out and clears the token', async () => {
  const {app, user} = await signedInAnHourAgo();
  await endSessionsOf(server.db, user.id);
  await assert.rejects(app.whoAmI(), {code: 'signed_out'});
  assert.deepEqual([app.events, app.kept.size], [['expired'], 0]);
});

test('a sign-out made offline holds after a restart, and reaches the server later', async () => {
  const {app, user} = await signedInAnHourAgo();
  app.network = offline;
  await app.signOut();
  await assert.rejects(app.settleSignOut(), {code: 'offline'});

  const restarted = openApp(app.kept);
  await assert.rejects(restarted.whoAmI(), {code: 'signed_out'});
  assert.equal(await sessionsOf(user), 1);
  await restarted.settleSignOut();
  assert.deepEqual([await sessionsOf(user), app.kept.size], [0, 0]);
});

test("a sign-out that is still being reported leaves the next person's token alone", async () => {
  const {app, user} = await signedInAnHourAgo();
  const next = await addUser();
  await app.signOut();
  await Promise.all([app.settleSignOut(), app.signInAs(next)]);
  assert.deepEqual(app.calls, ['/auth/logout', '/auth/login']);
  assert.equal(await sessionsOf(user), 0);
  assert.equal(await openApp(app.kept).whoAmI(), next.id);
});

test('a sign-in ends the one that it replaces on the device', async () => {
  const {app, user} = await signedInAnHourAgo();
  await app.signInAs(await addUser());
  assert.equal(await sessionsOf(user), 0);
});

test("one person's late refresh never crosses over to the next", async () => {
  const app = openApp((await signedInAnHourAgo()).app.kept);
  const next = await addUser();
  delayNextReply(app, () => app.signInAs(next));
  await assert.rejects(app.whoAmI(), {code: 'signed_out'});
  assert.equal(await app.whoAmI(), next.id);
  assert.deepEqual(app.events, []);
});
