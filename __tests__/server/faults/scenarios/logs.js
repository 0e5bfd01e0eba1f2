import assert from 'node:assert/strict';
import {raw, sql} from '../../../../server/database/sql.js';
import {eventually} from '../../../support/eventually.js';
import {inParallel} from '../../../support/inParallel.js';
import {createStage} from '../../../support/stage.js';
import {callRoute, validInputOf} from '../../../support/validCalls.js';
import {createBookingLoad} from '../bookingLoad.js';
import {discoverRoutes} from '../everyRoute.js';
import {drainJobs} from '../waiting.js';

// PostgreSQL then quotes each refused row in its error.
async function refuseEveryRow(db) {
  const tables = await db.many(sql`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not in ('rate_limits', 'job_workers')`);
  for (const {tablename} of tables) {
    await db.many(raw(`alter table ${tablename} add check (false) not valid`));
  }
}

/** Makes every service and every write fail. The deployment then searches the logs for secrets. */
export async function failLoudly(deployment) {
  const {mail, push, logins} = deployment.standIns;
  const server = await deployment.startServer();
  const routes = await discoverRoutes(deployment);
  const calls = await inParallel(
    routes.filter(({schema}) => schema.body),
    4,
    async route => {
      const stage = createStage(deployment, route.actor);
      const input = await validInputOf(route, stage);
      return [route, {...input, token: await stage.tokenOf(route.actor)}];
    },
  );
  const load = await createBookingLoad(deployment);
  await drainJobs(deployment);

  mail.down = true;
  push.apns.failure = push.fcm.failure = {status: 503};
  logins.setOutage(true);
  await load.run(1);
  for (const complaint of [
    /Sending mail failed/,
    /APNs answered/,
    /FCM answered/,
  ]) {
    await eventually(() => assert.match(server.output(), complaint));
  }
  await refuseEveryRow(deployment.db);
  await inParallel(calls, 4, call => callRoute(deployment, ...call));
  await server.signal('SIGTERM');

  assert.match(
    server.output(),
    /violates check constraint.*"route":"\/bookings"/,
  );
  assert.doesNotMatch(server.output(), /Maya Chen|@ongi\.test/);
  return {logLines: server.output().trim().split('\n').length};
}
