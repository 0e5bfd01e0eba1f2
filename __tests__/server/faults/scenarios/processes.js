import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {connect} from 'node:net';
import {WebSocket} from 'ws';
import {sql} from '../../../../server/database/sql.js';
import {eventually} from '../../../support/eventually.js';
import {inParallel, numbersBelow} from '../../../support/inParallel.js';
import {createStage} from '../../../support/stage.js';
import {createBookingLoad} from '../bookingLoad.js';
import {drainJobs, untilBlocking} from '../waiting.js';

const MIGRATIONS = new URL('../../../../server/migrations', import.meta.url);
const CALLS_UNDER_WAY = 4;

export async function killServers(deployment, {kills, bookingsPerKill}) {
  const {startServer, running} = deployment;
  await startServer();
  const load = await createBookingLoad(deployment);
  for (let kill = 0; kill < kills; kill++) {
    await startServer();
    await load.run(bookingsPerKill, () => running()[0].signal('SIGKILL'));
  }
  return {kills, ...(await load.verify())};
}

export async function startTogether({db, startServer}) {
  let starting;
  // Holding the lock lines both up at the empty database.
  await db.transaction(async tx => {
    await tx.many(
      sql`select pg_advisory_xact_lock(hashtext('ongi_migrations'))`,
    );
    starting = Promise.all([startServer(), startServer()]);
    await untilBlocking(tx, 2);
  });

  for (const server of await starting) {
    assert.equal((await server.call('GET', '/places')).status, 200);
  }
  const applied = await db.many(sql`select name from migrations order by id`);
  assert.deepEqual(
    applied.map(({name}) => `${name}.sql`),
    await readdir(MIGRATIONS),
  );
  return {migrations: applied.length};
}

async function openSocket({url}) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  await once(socket, 'connect');
  return socket.on('error', () => {});
}

export async function stopGracefully(deployment) {
  const {db, standIns, startServer} = deployment;
  const server = await startServer();
  const stages = numbersBelow(CALLS_UNDER_WAY).map(() =>
    createStage(deployment),
  );
  await inParallel(stages, 1, stage => stage.get('request'));
  // Neither a live socket nor a connection that has sent nothing may hold the server up.
  await once(new WebSocket(`${server.url}/live`), 'open');
  await openSocket(server);

  const decline = async ({get}) =>
    server.call(
      'POST',
      `/staff/bookings/${(await get('request')).id}/decline`,
      {
        as: await get('staff'),
        body: {reason: 'Fully booked'},
      },
    );
  let replies;
  await db.transaction(async tx => {
    await tx.many(sql`select 1 from bookings for update`);
    replies = Promise.all(stages.map(decline));
    await untilBlocking(tx, CALLS_UNDER_WAY);
    server.signal('SIGTERM');
    await eventually(() =>
      assert.rejects(async () => (await openSocket(server)).destroy()),
    );
  });

  for (const {status, body} of await replies) {
    assert.deepEqual([status, body.status], [200, 'canceled']);
  }
  assert.equal(await server.ended, 0, server.output());
  assert.deepEqual(
    await db.many(
      sql`select id from graphile_worker.jobs where locked_at is not null`,
    ),
    [],
  );

  await startServer();
  await drainJobs(deployment);
  for (const {get} of stages) {
    assert.equal(standIns.mail.sentTo((await get('traveler')).email).length, 1);
  }
  return {finishedCalls: CALLS_UNDER_WAY};
}
