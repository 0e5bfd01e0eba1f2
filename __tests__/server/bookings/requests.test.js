import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {daily} from '../../support/fixtures.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();

const send = ({traveler, program}, fields, headers) =>
  server.call('POST', '/bookings', {
    as: traveler,
    headers,
    body: {
      programId: program.id,
      partySize: 1,
      ...at('2027-03-16', '10:00'),
      ...fields,
    },
  });

const at = (date, ...slots) => ({options: [{date, slots}]});

const bookingsOf = async ({traveler}) =>
  (await server.succeed('GET', '/bookings', {as: traveler})).items;

test('a request is stored in order, with the terms it was made under', async () => {
  const scene = await server.addScene();
  const {status, body} = await send(scene, {
    ...at('2027-03-16', '15:00', '10:00'),
    note: '  Sore neck ',
  });
  await server.db.many(
    sql`update programs set price_krw = 1, title = 'New' where id = ${scene.program.id}`,
  );

  assert.equal(status, 201);
  assert.equal(body.status, 'request');
  assert.equal(body.note, 'Sore neck');
  assert.deepEqual(body.options, at('2027-03-16', '10:00', '15:00').options);
  assert.deepEqual(
    [body.programTitle, body.priceKrw],
    ['Warm Stone Ritual', 120_000],
  );
  assert.deepEqual(await bookingsOf(scene), [body]);
});

test('a slot that would run past closing is refused', async () => {
  const scene = await server.addScene({
    place: {hours: daily('10:00', '18:00')},
    program: {durationMin: 50},
  });
  const late = await send(scene, at('2027-03-16', '17:30'));
  assert.equal(late.status, 400);
  assert.match(late.body.fields.options, /Tue 16 Mar, 17:30/);
  assert.equal((await send(scene, at('2027-03-16', '17:00'))).status, 201);
});

test('exactly three hours of notice is enough, and a second less is not', async () => {
  const scene = await server.addScene();
  server.clock.set('2027-03-16T11:00:01+09:00');
  assert.equal((await send(scene, at('2027-03-16', '14:00'))).status, 400);
  server.clock.set('2027-03-16T11:00:00+09:00');
  assert.equal((await send(scene, at('2027-03-16', '14:00'))).status, 201);
});

test('parallel requests never pass the limit of ten', async () => {
  const scene = await server.addScene();
  const replies = await Promise.all(
    Array.from({length: 16}, (_, day) =>
      send(scene, at(`2027-04-${10 + day}`, '10:00')),
    ),
  );
  assert.equal(replies.filter(({status}) => status === 201).length, 10);
  assert.equal(
    replies.filter(({body}) => body.code === 'too_many_requests_open').length,
    6,
  );
});

test('an identical request is refused and names its twin', async () => {
  const scene = await server.addScene();
  const first = await send(scene, at('2027-03-16', '10:00', '11:00'));
  const second = await send(scene, at('2027-03-16', '11:00', '10:00'));
  assert.deepEqual(
    [second.status, second.body.bookingId],
    [409, first.body.id],
  );
});

test('repeats with one idempotency key leave one booking', async () => {
  const scene = await server.addScene();
  const key = {'idempotency-key': 'one'};
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => send(scene, {}, key)),
  );
  const [booking, ...others] = await bookingsOf(scene);
  assert.deepEqual(others, []);
  replies.forEach(({status, body}) =>
    assert.deepEqual([status, body], [201, booking]),
  );

  const changed = await send(scene, {partySize: 3}, key);
  assert.deepEqual([changed.status, changed.body.bookingId], [409, booking.id]);

  const stranger = await send(
    {...scene, traveler: await server.addUser()},
    {},
    key,
  );
  assert.equal(stranger.status, 201);
  assert.notEqual(stranger.body.id, booking.id);
});

test('confirming a change of time cancels the original in the same step', async () => {
  const scene = await server.addScene();
  const original = await server.addConfirmedBooking(scene);
  await server.addConfirmedBooking(scene, {
    ...at('2027-03-17', '12:00'),
    replacesId: original.id,
  });
  const [change, replaced] = await bookingsOf(scene);
  assert.equal(change.confirmedStart, '2027-03-17T03:00:00.000Z');
  assert.deepEqual(
    [replaced.status, replaced.cancelReason],
    ['canceled', 'Time changed'],
  );
});
