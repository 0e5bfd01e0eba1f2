import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {daily} from '../../support/fixtures.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();

const at = (date, ...slots) => ({options: [{date, slots}]});
const idsOf = bookings => bookings.map(({id}) => id);
const read = (as, path) => server.succeed('GET', `/staff/${path}`, {as});
const answer = (as, {id}, verb, body) =>
  server.call('POST', `/staff/bookings/${id}/${verb}`, {as, body});

/** Reads a list one booking a page, so that every cursor is used. */
async function walk(as, path) {
  const items = [];
  let cursor;
  do {
    const page = await read(
      as,
      `${path}&limit=1${cursor ? `&cursor=${cursor}` : ''}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return idsOf(items);
}

const group = (as, name) => walk(as, `bookings?group=${name}`);

test('New is soonest first, Upcoming has visits to complete on top, and Past is the rest', async () => {
  const scene = await server.addScene();
  const {staff} = scene;
  const later = await server.addBooking(scene, at('2027-03-20', '10:00'));
  const sooner = await server.addBooking(scene, at('2027-03-18', '10:00'));
  const tied = await server.addBooking(
    scene,
    at('2027-03-18', '10:00', '11:00'),
  );
  const ahead = await server.addConfirmedBooking(
    scene,
    at('2027-03-19', '10:00'),
  );
  const due = await server.addConfirmedBooking(
    scene,
    at('2027-03-11', '10:00'),
  );
  const completed = await server.addCompletedBooking(
    scene,
    at('2027-03-11', '12:00'),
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
    const booking = await server.addBooking(scene, at(date, '10:00', '15:00'));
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
    at('2027-03-16', '14:00'),
  );
  const after = await server.addBooking(scene, at('2027-03-20', '10:00'));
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
  const second = await requestUnstaffed(at('2027-03-17', '10:00'));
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

test('a request comes with the visits around its times, but not the one it would replace', async () => {
  const scene = await server.addScene();
  const confirmAt = slot =>
    server.addConfirmedBooking(scene, at('2027-03-16', slot));
  const long = await server.addConfirmedBooking(
    {
      ...scene,
      program: await server.addProgram(scene.place, {durationMin: 330}),
    },
    at('2027-03-16', '10:00'),
  );
  await confirmAt('12:30');
  const hourBefore = await confirmAt('13:00');
  const original = await confirmAt('14:30');
  const hourAfter = await confirmAt('17:00');
  await confirmAt('17:30');
  await server.addConfirmedBooking(
    await server.addScene(),
    at('2027-03-16', '15:00'),
  );
  const change = await server.addBooking(scene, {
    ...at('2027-03-16', '15:00'),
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

test('Today holds the Korean day with its night, and a search looks ahead', async () => {
  const scene = await server.addScene({
    place: {hours: daily('00:00', '24:00')},
  });
  const {staff} = scene;
  const confirmAt = (date, slot, traveler = scene.traveler) =>
    server.addConfirmedBooking({...scene, traveler}, at(date, slot));
  await confirmAt('2027-03-15', '23:30');
  const night = await confirmAt('2027-03-17', '01:00');
  const late = await confirmAt('2027-03-16', '23:30');
  const done = await server.addCompletedBooking(
    scene,
    at('2027-03-16', '00:00'),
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
