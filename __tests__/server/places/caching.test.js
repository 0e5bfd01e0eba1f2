import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {buildServer} from '../../../server/buildServer.js';
import {sql} from '../../../server/database/sql.js';
import {createCatalog} from '../../../server/places/catalog.js';
import {eventually} from '../../support/eventually.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {app, db, clock, addPlace, addProgram} = server;

/** A place as one server's list and detail give it. */
async function read(from, {id}) {
  const list = (await from.inject('/places')).json();
  const detail = (await from.inject(`/places/${id}`)).json();
  return {card: list.items.find(card => card.id === id), detail};
}

async function assertNamed(from, place, name) {
  const {card, detail} = await read(from, place);
  assert.deepEqual([card.name, detail.name], [name, name]);
}

const rename = ({id}, name) =>
  db.many(sql`update places set name = ${name} where id = ${id}`);

test('a change to a place, its programs or its reviews reaches another server', async t => {
  const scene = await server.addScene();
  const {place, traveler} = scene;
  const booking = await server.addCompletedBooking(scene);
  const other = await buildServer({settings: app.settings, clock});
  t.after(() => other.close());
  const otherShows = check =>
    eventually(async () => check(await read(other, place)));
  await assertNamed(other, place, place.name);

  await rename(place, 'Renamed');
  await eventually(() => assertNamed(other, place, 'Renamed'));

  await addProgram(place, {priceKrw: 9000});
  await otherShows(({card, detail}) =>
    assert.deepEqual([card.fromPriceKrw, detail.programs.length], [9000, 2]),
  );

  await server.succeed('POST', '/reviews', {
    as: traveler,
    body: {bookingId: booking.id, rating: 4, text: 'Warm and unhurried.'},
  });
  await otherShows(({card, detail}) =>
    assert.deepEqual([card.ratingAvg, detail.reviews.length], [4, 1]),
  );

  await db.many(
    sql`update places set published = false where id = ${place.id}`,
  );
  await otherShows(({card, detail}) =>
    assert.deepEqual([card, detail.code], [undefined, 'not_found']),
  );
});

test('nothing stale is served while announcements are cut off, or afterwards', async () => {
  const place = await addPlace({name: 'Before'});
  await assertNamed(app, place, 'Before');
  const [lost, restored] = [once(app.bus, 'lost'), once(app.bus, 'restored')];
  await db.many(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and (query like 'listen place_changed%' or query = 'select 1')`);
  await lost;

  await assertNamed(app, place, 'Before');
  await rename(place, 'Unannounced');
  await restored;
  await eventually(() => assertNamed(app, place, 'Unannounced'));
  await rename(place, 'After');
  await eventually(() => assertNamed(app, place, 'After'));
});

const quietCatalog = () =>
  createCatalog({
    db,
    clock,
    bus: Object.assign(new EventEmitter(), {listening: true}),
  });

test('a cache lets the least used values go once their sizes pass its limit', async () => {
  const loads = [];
  const remembered = quietCatalog().rememberCatalogWide(
    100,
    async key => loads.push(key),
    () => 40,
  );
  for (const key of 'abacab') {
    await remembered(key);
  }
  assert.equal(loads.join(''), 'abcb');
});

test('a load that fails, or that a change overtakes, is not kept', async () => {
  const catalog = quietCatalog();
  const remembered = catalog.rememberPerPlace(
    10,
    (id, loading) => loading,
    () => 1,
  );
  await assert.rejects(remembered('id', Promise.reject(new Error('Down'))));

  const overtaken = remembered('id', Promise.resolve('old'));
  catalog.forget('id');
  assert.equal(await overtaken, 'old');
  assert.equal(await remembered('id', Promise.resolve('new')), 'new');
});
