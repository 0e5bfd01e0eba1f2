import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {CLOSE_CODES} from '@ongi/rules/live';
import WebSocket from 'ws';
import {sql} from '../../../server/database/sql.js';
import {eventually} from '../../support/eventually.js';
import {serverForThisFile} from '../../support/testServer.js';
import {addSecondServer} from './helpers.js';

const server = await serverForThisFile();

async function openSocket(firstMessage, {app = server.app, ...options} = {}) {
  const socket = new WebSocket(`${app.listeningOrigin}/live`, options);
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(firstMessage);
  return {
    socket,
    closeCode,
    /** The messages of a type that the server has sent up to now. */
    async heard(type) {
      socket.ping();
      await once(socket, 'pong');
      return messages.filter(message => message.type === type);
    },
  };
}

async function listenAs(user, options) {
  const {accessToken, refreshToken} = await server.signIn(user);
  const listener = await openSocket(accessToken, options);
  await once(listener.socket, 'message');
  const signOut = () =>
    server.succeed('POST', '/auth/logout', {body: {refreshToken}});
  return {...listener, signOut};
}

test('a change on one server reaches only its own people on another', async t => {
  const app = await addSecondServer(server, t);
  const [scene, other] = [await server.addScene(), await server.addScene()];
  const listenAll = users =>
    Promise.all(users.map(user => listenAs(user, {app})));
  const concerned = await listenAll([
    scene.traveler,
    scene.staff,
    await server.addCurator(),
  ]);
  const strangers = await listenAll([other.traveler, other.staff]);
  const {id} = await server.addBooking(scene);

  for (const {heard} of concerned) {
    await eventually(async () =>
      assert.deepEqual(await heard('booking'), [{type: 'booking', id}]),
    );
  }
  for (const {heard} of strangers) {
    assert.deepEqual(await heard('booking'), []);
  }
});

test('a socket with a wrong or oversized token is closed', async () => {
  for (const token of ['', 'wrong', Buffer.from([0, 255])]) {
    assert.equal(
      await (
        await openSocket(token)
      ).closeCode,
      CLOSE_CODES.tokenRefused,
    );
  }
  assert.equal(await (await openSocket('x'.repeat(1000))).closeCode, 1009);
});

test("signing out closes that sign-in's socket and no other", async () => {
  const user = await server.addUser();
  const [phone, tablet] = [await listenAs(user), await listenAs(user)];
  await phone.signOut();

  assert.equal(await phone.closeCode, CLOSE_CODES.accessChanged);
  assert.deepEqual(await tablet.heard('ready'), [
    {type: 'ready', role: 'traveler', placeId: null},
  ]);
});

test("a removed staff member's socket closes", async () => {
  const {staff} = await server.addScene();
  const {closeCode} = await listenAs(staff);
  await server.succeed('DELETE', `/admin/staff/${staff.id}`, {
    as: await server.addCurator(),
  });
  assert.equal(await closeCode, CLOSE_CODES.accessChanged);
});

test('after a gap in the bus, sockets are checked again and told to catch up', async () => {
  const user = await server.addUser();
  const [staying, leaving] = [await listenAs(user), await listenAs(user)];
  await Promise.all([
    once(server.app.bus, 'lost'),
    server.db.many(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and (query like 'listen %' or query = 'select 1')`),
  ]);
  await leaving.signOut();

  assert.equal(await leaving.closeCode, CLOSE_CODES.accessChanged);
  await eventually(async () =>
    assert.equal((await staying.heard('ready')).length, 2),
  );
});

test('a socket that stops answering is dropped', async () => {
  const user = await server.addUser();
  const [alive, dead] = [
    await listenAs(user),
    await listenAs(user, {autoPong: false}),
  ];
  for (const pulses of [1, 2]) {
    await server.sweep();
    assert.equal((await alive.heard('pulse')).length, pulses);
  }
  assert.equal(await dead.closeCode, 1006);
});
