import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, MINUTE_MS} from '@ongi/rules/time';
import {sql} from '../../../server/database/sql.js';
import {bookingCalls, on} from '../../support/bookings.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();

const VISIT_MORNING = '2027-03-16T08:00+09:00';
const late = {message: 'late10'};

const unseenCount = async ({traveler}) =>
  (await server.succeed('GET', '/bookings/unseen', {as: traveler})).count;

test('the list pages newest first, and can carry what each booking opens with', async () => {
  const scene = await server.addScene();
  const {list, read} = bookingCalls(server, scene);
  const done = await server.addCompletedBooking(
    scene,
    on('2027-03-11', '10:00'),
  );
  const original = await server.addConfirmedBooking(scene);
  const change = await server.addBooking(scene, {
    ...on('2027-03-18', '10:00'),
    replacesId: original.id,
  });

  const page = await server.succeed('GET', '/bookings?history=true&limit=2', {
    as: scene.traveler,
  });
  assert.deepEqual(page.items, [await read(change), await read(original)]);
  assert.deepEqual(await list(`history=true&cursor=${page.nextCursor}`), [
    await read(done),
  ]);
  assert.deepEqual(
    (await list('status=confirmed')).map(({id}) => id),
    [original.id],
  );
  assert.deepEqual(await list('status=canceled&history=true'), []);
});

test("another person's booking answers 404 to every call", async () => {
  const scene = await server.addScene();
  const {id} = await server.addConfirmedBooking(scene);
  server.clock.set(VISIT_MORNING);
  const calls = [
    ['GET', ''],
    ['GET', '/place'],
    ['POST', '/cancel', {reason: 'Mischief'}],
    ['POST', '/seen', {status: 'confirmed'}],
    ['POST', '/messages', late],
  ];
  for (const as of [await server.addUser(), scene.staff]) {
    for (const [method, path, body] of calls) {
      const reply = await server.call(method, `/bookings/${id}${path}`, {
        as,
        body,
      });
      assert.equal(reply.status, 404, path);
    }
    assert.equal(await unseenCount({traveler: as}), 0);
  }
});

test('a holder still opens a place and program that are no longer offered', async () => {
  const scene = await server.addScene();
  const {place, program, traveler} = scene;
  const {id} = await server.addBooking(scene);
  await server.addProgram(place, {title: 'Never booked', active: false});
  await server.db.many(
    sql`update places set published = false where id = ${place.id}`,
  );
  await server.db.many(
    sql`update programs set active = false where id = ${program.id}`,
  );
  server.app.catalog.forget(place.id);

  const {programs} = await server.succeed('GET', `/bookings/${id}/place`, {
    as: traveler,
  });
  assert.deepEqual(
    programs.map(({title}) => title),
    [program.title],
  );
});

test('a change counts as unseen until the traveler has seen that very status', async () => {
  const scene = await server.addScene();
  const {traveler, desk} = bookingCalls(server, scene);
  const booking = await server.addBooking(scene);
  assert.equal(await unseenCount(scene), 0);
  await desk('confirm', booking, {date: '2027-03-16', slot: '10:00'});
  assert.equal(await unseenCount(scene), 1);

  await desk('cancel', booking, {reason: 'Fully booked'});
  assert.deepEqual(
    (await traveler('seen', booking, {status: 'confirmed'})).body,
    {count: 1},
  );
  assert.deepEqual(
    (await traveler('seen', booking, {status: 'canceled'})).body,
    {count: 0},
  );
});

test('a lapse is news at once, and not again when the sweep comes', async () => {
  const scene = await server.addScene();
  const booking = await server.addBooking(scene);
  server.clock.set('2027-03-16T15:00+09:00');
  assert.equal(await unseenCount(scene), 1);
  await bookingCalls(server, scene).traveler('seen', booking, {
    status: 'canceled',
  });
  await server.sweep();
  assert.equal(await unseenCount(scene), 0);
});

test('a listed message is taken on the day of a confirmed visit, once per key', async () => {
  const scene = await server.addScene();
  const {traveler, read} = bookingCalls(server, scene);
  const visit = await server.addConfirmedBooking(scene);
  const waiting = await server.addBooking(scene);
  assert.equal(
    (await traveler('messages', visit, late)).body.code,
    'not_visit_day',
  );

  server.clock.set(VISIT_MORNING);
  assert.equal(
    (await traveler('messages', waiting, late)).body.code,
    'not_visit_day',
  );
  assert.ok(
    (await traveler('messages', visit, {message: 'Hello'})).body.fields.message,
  );
  const replies = await Promise.all(
    [1, 2].map(() =>
      traveler('messages', visit, late, {'idempotency-key': 'late'}),
    ),
  );
  assert.deepEqual(
    replies.map(({status}) => status),
    [201, 201],
  );
  const {status, history} = await read(visit);
  assert.equal(status, 'confirmed');
  assert.deepEqual(history.slice(2), [
    {
      kind: 'message',
      side: 'traveler',
      ...late,
      at: '2027-03-15T23:00:00.000Z',
    },
  ]);
});

test('a booking sends five messages an hour', async () => {
  const scene = await server.addScene();
  const visit = await server.addConfirmedBooking(scene);
  const send = async () =>
    (await bookingCalls(server, scene).traveler('messages', visit, late))
      .status;
  server.clock.set(VISIT_MORNING);
  const statuses = await Promise.all(Array.from({length: 6}, send));
  assert.deepEqual(statuses.sort(), [201, 201, 201, 201, 201, 429]);
  server.clock.advance(HOUR_MS);
  assert.equal(await send(), 201);
});

test("anyone can ask a published place's answer time, which comes from its real answers", async () => {
  const scene = await server.addScene();
  const {desk, traveler} = bookingCalls(server, scene);
  const answerTimeOf = ({id}) =>
    server.call('GET', `/places/${id}/answer-time`);
  server.clock.set('2027-03-10T10:00+09:00');
  await traveler('cancel', await server.addBooking(scene));
  for (const minutes of [35, 5, 12]) {
    assert.deepEqual((await answerTimeOf(scene.place)).body, {
      typicalMinutes: null,
    });
    const booking = await server.addBooking(scene);
    server.clock.advance(minutes * MINUTE_MS);
    await desk('decline', booking, {reason: 'Fully booked'});
  }
  assert.deepEqual((await answerTimeOf(scene.place)).body, {
    typicalMinutes: 40,
  });
  assert.equal(
    (await answerTimeOf(await server.addPlace({published: false}))).status,
    404,
  );
  assert.equal((await answerTimeOf(scene.program)).status, 404);
});
