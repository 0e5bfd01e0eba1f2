import assert from 'node:assert/strict';
import {test} from 'node:test';
import {on} from '../../support/bookings.js';
import {serverForThisFile} from '../../support/testServer.js';
import {deskCalls, idsOf} from './deskCalls.js';

const server = await serverForThisFile();
const {read, answer, group} = deskCalls(server);

test('of two desks that confirm at once, one wins and is named in the history', async () => {
  const scene = await server.addScene();
  const desks = [
    {as: scene.staff, slot: '10:00'},
    {
      as: await server.addStaff(scene.place, {displayName: 'Minho Kim'}),
      slot: '15:00',
    },
  ];
  for (const date of ['2027-03-16', '2027-03-17', '2027-03-18']) {
    const booking = await server.addBooking(scene, on(date, '10:00', '15:00'));
    const replies = await Promise.all(
      desks.map(({as, slot}) => answer(as, booking, 'confirm', {date, slot})),
    );
    const winner = replies.findIndex(({status}) => status === 200);
    const {confirmedStart, history} = await read(
      scene.staff,
      `bookings/${booking.id}`,
    );

    assert.equal(replies[1 - winner].status, 409);
    assert.equal(
      replies[1 - winner].body.message,
      'This request was already updated',
    );
    assert.equal(confirmedStart, replies[winner].body.confirmedStart);
    assert.deepEqual(
      history.map(({kind, actorName}) => [kind, actorName]),
      [
        ['requested', null],
        ['confirmed', desks[winner].as.displayName],
      ],
    );
  }
});

test('an unanswered request loses each slot as it starts, then reads as lapsed before any sweep', async () => {
  const scene = await server.addScene();
  const {staff} = scene;
  const stuck = await server.addBooking(scene);
  const before = await server.addCompletedBooking(
    scene,
    on('2027-03-16', '14:00'),
  );
  const after = await server.addBooking(scene, on('2027-03-20', '10:00'));
  const confirmAt = slot =>
    answer(staff, stuck, 'confirm', {date: '2027-03-16', slot});

  server.clock.set('2027-03-16T11:00+09:00');
  assert.deepEqual((await confirmAt('10:00')).body.fields, {
    slot: 'This time has already started',
  });
  assert.deepEqual(await group(staff, 'new'), idsOf([stuck, after]));

  server.clock.set('2027-03-16T15:01+09:00');
  await answer(staff, after, 'decline', {reason: 'Fully booked'});
  assert.equal((await confirmAt('15:00')).status, 409);
  for (const step of [() => {}, server.sweep]) {
    await step();
    const {status, cancelReason, history} = await read(
      staff,
      `bookings/${stuck.id}`,
    );
    assert.deepEqual(
      [status, cancelReason, history.at(-1).kind],
      ['canceled', 'No response', 'lapsed'],
    );
    assert.deepEqual(await group(staff, 'past'), idsOf([after, stuck, before]));
    assert.deepEqual(await read(staff, 'counts'), {
      new: 0,
      upcoming: 0,
      past: 3,
    });
  }
});

test('a curator answers for places with no staff, and elsewhere can only cancel', async () => {
  const curator = await server.addCurator();
  const staffed = await server.addScene();
  const theirs = await server.addBooking(staffed);
  const requestUnstaffed = async fields =>
    server.addBooking(
      {...staffed, program: await server.addProgram(await server.addPlace())},
      fields,
    );
  const second = await requestUnstaffed(on('2027-03-17', '10:00'));
  const first = await requestUnstaffed();
  const slot = {date: '2027-03-16', slot: '10:00'};

  assert.deepEqual(await group(curator, 'new'), idsOf([first, second]));
  assert.equal((await answer(curator, first, 'confirm', slot)).status, 200);
  assert.deepEqual(await read(curator, 'counts'), {
    new: 1,
    upcoming: 1,
    past: 0,
  });

  assert.equal((await answer(curator, theirs, 'confirm', slot)).status, 403);
  assert.equal(
    (await answer(curator, theirs, 'decline', {reason: 'No'})).status,
    403,
  );
  const canceled = await answer(curator, theirs, 'cancel', {
    reason: 'The place has shut',
  });
  assert.deepEqual(
    [canceled.body.status, canceled.body.canceledBy],
    ['canceled', 'provider'],
  );

  await server.addStaff({id: second.placeId});
  assert.deepEqual(await group(curator, 'new'), []);
  for (const path of ['today', 'availability', 'closings/2027-03-16']) {
    assert.equal(
      (await server.call('GET', `/staff/${path}`, {as: curator})).status,
      403,
    );
  }
});

test('other times are at most three, and only those that a guest could request', async () => {
  const scene = await server.addScene({place: {closedDates: ['2027-03-18']}});
  const booking = await server.addBooking(scene);
  const suggest = (date, ...slots) =>
    answer(scene.staff, booking, 'decline', {
      reason: 'Fully booked',
      suggestedTimes: slots.map(slot => ({date, slot})),
    });

  for (const times of [
    ['2027-03-18', '10:00'],
    ['2027-03-17', '22:00'],
    ['2027-03-10', '10:00'],
    ['2027-03-17', '10:00', '11:00', '12:00', '13:00'],
  ]) {
    assert.deepEqual(Object.keys((await suggest(...times)).body.fields), [
      'suggestedTimes',
    ]);
  }
  const {body} = await suggest('2027-03-17', '10:00', '11:00', '12:00');
  assert.deepEqual([body.status, body.suggestedTimes.length], ['canceled', 3]);
});

test('bad input is refused with its field named', async () => {
  const {staff} = await server.addScene();
  const forged = Buffer.from('["2027-02-31T00:00:00.000Z","1"]').toString(
    'base64url',
  );
  for (const [path, field] of [
    ['bookings?group=all', 'group'],
    [`bookings?cursor=${forged}`, 'cursor'],
    ['bookings?limit=1e30', 'limit'],
    ['bookings/1', 'id'],
    ['today?search=%00', 'search'],
    [`today?search=${'a'.repeat(81)}`, 'search'],
    ['closings/2027-02-30', 'date'],
  ]) {
    const {status, body} = await server.call('GET', `/staff/${path}`, {
      as: staff,
    });
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]], path);
  }
});
