import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {on} from '../../support/bookings.js';
import {daily} from '../../support/fixtures.js';
import {serverForThisFile} from '../../support/testServer.js';
import {deskCalls, idsOf} from './deskCalls.js';

const server = await serverForThisFile();
const {read, answer, walk, group} = deskCalls(server);

test('New is soonest first, Upcoming has visits to complete on top, and Past is the rest', async () => {
  const scene = await server.addScene();
  const {staff} = scene;
  const later = await server.addBooking(scene, on('2027-03-20', '10:00'));
  const sooner = await server.addBooking(scene, on('2027-03-18', '10:00'));
  const tied = await server.addBooking(
    scene,
    on('2027-03-18', '10:00', '11:00'),
  );
  const ahead = await server.addConfirmedBooking(
    scene,
    on('2027-03-19', '10:00'),
  );
  const due = await server.addConfirmedBooking(
    scene,
    on('2027-03-11', '10:00'),
  );
  const completed = await server.addCompletedBooking(
    scene,
    on('2027-03-11', '12:00'),
  );
  const declined = await server.addBooking(scene);
  await answer(staff, declined, 'decline', {reason: 'Fully booked'});
  await server.addBooking(await server.addScene());
  server.clock.set('2027-03-12T09:00+09:00');

  assert.deepEqual(await group(staff, 'new'), idsOf([sooner, tied, later]));
  assert.deepEqual(await group(staff, 'upcoming'), idsOf([due, ahead]));
  assert.deepEqual(await group(staff, 'past'), idsOf([completed, declined]));
  assert.deepEqual(await read(staff, 'counts'), {new: 3, upcoming: 2, past: 2});
});

test("another place's staff get 404, travelers 403 and strangers 401", async () => {
  const scene = await server.addScene();
  const {staff: outsider} = await server.addScene();
  const booking = await server.addBooking(scene);
  const body = {date: '2027-03-16', slot: '10:00', reason: 'Fully booked'};

  for (const [as, expected] of [
    [outsider, 404],
    [scene.traveler, 403],
    [undefined, 401],
  ]) {
    const replies = await Promise.all([
      server.call('GET', `/staff/bookings/${booking.id}`, {as}),
      ...['confirm', 'decline', 'complete', 'cancel'].map(verb =>
        answer(as, booking, verb, body),
      ),
    ]);
    assert.deepEqual(
      replies.map(({status}) => status),
      Array(5).fill(expected),
    );
  }
  assert.deepEqual(await group(scene.staff, 'new'), [booking.id]);
});

test('a request comes with the visits around its times, but not the one it would replace', async () => {
  const scene = await server.addScene();
  const confirmAt = slot =>
    server.addConfirmedBooking(scene, on('2027-03-16', slot));
  const long = await server.addConfirmedBooking(
    {
      ...scene,
      program: await server.addProgram(scene.place, {durationMin: 330}),
    },
    on('2027-03-16', '10:00'),
  );
  await confirmAt('12:30');
  const hourBefore = await confirmAt('13:00');
  const original = await confirmAt('14:30');
  const hourAfter = await confirmAt('17:00');
  await confirmAt('17:30');
  await server.addConfirmedBooking(
    await server.addScene(),
    on('2027-03-16', '15:00'),
  );
  const change = await server.addBooking(scene, {
    ...on('2027-03-16', '15:00'),
    replacesId: original.id,
  });

  const detail = await read(scene.staff, `bookings/${change.id}`);
  assert.deepEqual(
    idsOf(detail.nearbyVisits),
    idsOf([long, hourBefore, hourAfter]),
  );
  assert.equal(detail.replacesStart, original.confirmedStart);
  assert.ok(!JSON.stringify(detail).includes(scene.traveler.email));
});

test('Today holds the Korean day with its night, and a search looks ahead', async () => {
  const scene = await server.addScene({
    place: {hours: daily('00:00', '24:00')},
  });
  const {staff} = scene;
  const confirmAt = (date, slot, traveler = scene.traveler) =>
    server.addConfirmedBooking({...scene, traveler}, on(date, slot));
  await confirmAt('2027-03-15', '23:30');
  const night = await confirmAt('2027-03-17', '01:00');
  const late = await confirmAt('2027-03-16', '23:30');
  const done = await server.addCompletedBooking(
    scene,
    on('2027-03-16', '00:00'),
  );
  const tomorrow = await confirmAt(
    '2027-03-17',
    '10:00',
    await server.addUser({displayName: 'Ana 100% Ruiz'}),
  );
  await server.addBooking(scene);
  await server.addConfirmedBooking(await server.addScene());
  const search = text =>
    walk(staff, `today?search=${encodeURIComponent(text)}`);

  server.clock.set('2027-03-16T08:00+09:00');
  assert.deepEqual(await search(''), idsOf([done, late, night]));
  assert.deepEqual(await search('maya ch'), idsOf([done, late, night]));
  assert.deepEqual(await search('%'), [tomorrow.id]);
  assert.deepEqual(await search('-'), []);
  const spokenCode =
    `${late.code.slice(0, 3)} ${late.code.slice(3)}`.toLowerCase();
  assert.deepEqual(await search(spokenCode), [late.id]);

  server.clock.set('2027-03-17T00:10+09:00');
  assert.deepEqual(await search(''), idsOf([late, night, tomorrow]));
});

test("a visit's row carries the guest's latest message", async () => {
  const scene = await server.addScene();
  const {id} = await server.addConfirmedBooking(scene);
  for (const message of ['late10', 'arrived']) {
    await server.db.many(sql`
      insert into booking_events (booking_id, kind, side, message, at)
      values (${id}, 'message', 'traveler', ${message}, ${server.clock.now()})`);
  }
  const {items} = await read(scene.staff, 'bookings?group=upcoming');
  assert.equal(items[0].lastMessage, 'arrived');
});
