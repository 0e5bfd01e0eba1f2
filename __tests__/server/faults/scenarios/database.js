import assert from 'node:assert/strict';
import {raw, sql} from '../../../../server/database/sql.js';
import {eventually} from '../../../support/eventually.js';
import {createStage} from '../../../support/stage.js';
import {createBookingLoad} from '../bookingLoad.js';
import {withRelay} from '../relay.js';

const throughRelay = scenario => (deployment, size) =>
  withRelay(deployment.environment.DATABASE_URL, async relay => {
    await deployment.startServer({DATABASE_URL: relay.url});
    return scenario(deployment, relay, size);
  });

const assertUnavailable = ({status, body}) =>
  assert.deepEqual([status, body.code], [503, 'unavailable']);

const rename = ({db}, {id}, name) =>
  db.many(sql`update places set name = ${name} where id = ${id}`);

/** Gives the milliseconds until a place's page and its card both show `name`. */
async function untilShown({succeed}, {id}, name) {
  const start = performance.now();
  await eventually(async () => {
    const {items} = await succeed('GET', '/places');
    assert.equal(items.find(card => card.id === id).name, name);
    assert.equal((await succeed('GET', `/places/${id}`)).name, name);
  });
  return Math.round(performance.now() - start);
}

export const cutConnections = throughRelay(
  async (deployment, relay, {cuts, bookingsPerCut}) => {
    const {call} = deployment;
    const {place, traveler} = await deployment.addScene();
    const load = await createBookingLoad(deployment);
    const recoveries = [];

    async function outage() {
      const name = `Renamed in outage ${recoveries.length}`;
      relay.refuses = true;
      relay.cut();
      await rename(deployment, place, name);
      for (const path of [
        '/health',
        '/bookings',
        '/places',
        `/places/${place.id}`,
      ]) {
        assertUnavailable(await call('GET', path, {as: traveler}));
      }
      relay.refuses = false;
      recoveries.push(await untilShown(deployment, place, name));
    }

    await untilShown(deployment, place, place.name);
    for (let cut = 0; cut < cuts; cut++) {
      await load.run(bookingsPerCut, outage);
    }
    const figures = await load.verify();

    for (const name of ['Cached again', 'And dropped again']) {
      await rename(deployment, place, name);
      await untilShown(deployment, place, name);
    }
    return {cuts, ...figures, slowestRecoveryMs: Math.max(...recoveries)};
  },
);

/** The network fails without a word just as a change is being committed. */
export const silenceConnections = throughRelay(async (deployment, relay) => {
  const {get} = createStage(deployment);
  const {id} = await get('request');
  const [place, as] = [await get('place'), await get('traveler')];
  const cancel = () =>
    deployment.call('POST', `/bookings/${id}/cancel`, {
      as,
      headers: {'idempotency-key': id},
    });
  await untilShown(deployment, place, place.name);

  const silenced = new Promise(resolve => {
    relay.onRequest = text => {
      if (text.includes('\0commit\0')) {
        relay.onRequest = () => {};
        resolve(relay.silence());
      }
    };
  });
  const unanswered = cancel();
  await silenced;
  const start = performance.now();
  await rename(deployment, place, 'Renamed unheard');
  assertUnavailable(await unanswered);
  await untilShown(deployment, place, 'Renamed unheard');

  // The transaction that was left behind must not keep the booking locked.
  await eventually(async () => assert.equal((await cancel()).status, 200));
  return {recoveryMs: Math.round(performance.now() - start)};
});

/** A newer server migrates while this one runs with its statements prepared. */
export async function migrateUnderServer(deployment) {
  const {db, call} = deployment;
  await deployment.startServer();
  const {id} = await deployment.addPlace();
  const as = await deployment.addCurator();
  const statuses = new Set();
  async function read() {
    const {status} = await call('GET', `/admin/places/${id}`, {as});
    statuses.add(status);
    assert.equal(status, 200);
  }

  for (let round = 0; round < 20; round++) {
    if (round === 10) {
      await db.many(raw('alter table places add column parking text'));
    }
    await eventually(read);
  }
  assert.ok(!statuses.has(500));
}
