import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bookingCalls, on} from '../../support/bookings.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();

const NEW_TIME = {date: '2027-03-12', slot: '12:00'};
const reason = {reason: 'My plans changed'};

const ending = ({status, cancelReason, canceledBy}) => [
  status,
  cancelReason,
  canceledBy,
];
const kindsOf = ({history}) => history.map(({kind}) => kind);

async function addRequest() {
  const scene = await server.addScene();
  return {
    scene,
    ...bookingCalls(server, scene),
    booking: await server.addBooking(scene),
  };
}

async function addChangeOfTime() {
  const scene = await server.addScene();
  const original = await server.addConfirmedBooking(scene);
  const change = await server.addBooking(scene, {
    ...on(NEW_TIME.date, NEW_TIME.slot),
    replacesId: original.id,
  });
  return {scene, ...bookingCalls(server, scene), original, change};
}

test('a traveler cancels a request with no reason, and only once', async () => {
  const {booking, traveler} = await addRequest();
  const key = {'idempotency-key': 'cancel'};
  const first = await traveler('cancel', booking, {}, key);
  assert.deepEqual(ending(first.body), ['canceled', null, 'traveler']);
  assert.deepEqual(
    (await traveler('cancel', booking, {}, key)).body,
    first.body,
  );
  assert.equal((await traveler('cancel', booking)).status, 409);
});

test('a confirmed booking is canceled knowingly, and with a reason', async () => {
  const {booking, traveler, desk, read} = await addRequest();
  await desk('confirm', booking, {date: '2027-03-16', slot: '15:00'});

  const unaware = await traveler('cancel', booking, {
    expectedStatus: 'request',
  });
  assert.deepEqual(
    [unaware.status, unaware.body.message],
    [409, 'This request was already updated'],
  );
  const silent = await traveler('cancel', booking, {reason: ' '});
  assert.deepEqual(silent.body.fields, {reason: 'Give a reason'});

  await traveler('cancel', booking, reason);
  const canceled = await read(booking);
  assert.deepEqual(ending(canceled), [
    'canceled',
    'My plans changed',
    'traveler',
  ]);
  assert.deepEqual(kindsOf(canceled), ['requested', 'confirmed', 'canceled']);
});

test('of a cancel and a confirm at once, one wins', async () => {
  const {booking, traveler, desk, read} = await addRequest();
  const replies = await Promise.all([
    traveler('cancel', booking, {expectedStatus: 'request'}),
    desk('confirm', booking, {date: '2027-03-16', slot: '10:00'}),
  ]);
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 409]);
  const winner = replies.find(({status}) => status === 200).body;
  assert.deepEqual(kindsOf(await read(booking)), ['requested', winner.status]);
});

test('once its first slot has started, only a later one can be confirmed', async () => {
  const {booking, desk} = await addRequest();
  server.clock.set('2027-03-16T11:00+09:00');
  const confirm = async slot =>
    (await desk('confirm', booking, {date: '2027-03-16', slot})).status;
  assert.equal(await confirm('10:00'), 400);
  assert.equal(await confirm('16:00'), 400);
  assert.equal(await confirm('15:00'), 200);
});

test('an unanswered request reads as "No response" before the sweep and after it', async () => {
  const {booking, traveler, desk, read, list} = await addRequest();
  server.clock.set('2027-03-16T15:01+09:00');
  const lapsed = await read(booking);
  assert.deepEqual(ending(lapsed), ['canceled', 'No response', null]);
  assert.deepEqual(kindsOf(lapsed), ['requested', 'lapsed']);
  assert.deepEqual(await list('status=request'), []);
  assert.deepEqual(await list('status=canceled&history=true'), [lapsed]);
  assert.equal((await traveler('cancel', booking)).status, 409);
  assert.equal((await desk('decline', booking, reason)).status, 409);

  await Promise.all([server.sweep(), server.sweep()]);
  assert.deepEqual(await read(booking), lapsed);
});

test('the old time holds until its change is confirmed, and ends in that step', async () => {
  const {original, change, desk, read} = await addChangeOfTime();
  assert.deepEqual((await read(original)).change, {
    id: change.id,
    status: 'request',
  });
  assert.deepEqual((await read(change)).original, {
    id: original.id,
    status: 'confirmed',
    confirmedStart: original.confirmedStart,
  });

  await desk('confirm', change, NEW_TIME);
  const replaced = await read(original);
  assert.deepEqual(ending(replaced), ['canceled', 'Time changed', 'traveler']);
  assert.deepEqual(replaced.change, {id: change.id, status: 'confirmed'});
  assert.equal((await read(change)).confirmedStart, '2027-03-12T03:00:00.000Z');
});

test('one change waits at a time, and one that ends leaves the original as it was', async () => {
  const endings = [
    ({desk, change}) => desk('decline', change, {reason: 'Fully booked'}),
    ({traveler, change}) => traveler('cancel', change),
    () => server.clock.set('2027-03-12T12:00+09:00'),
  ];
  for (const end of endings) {
    const story = await addChangeOfTime();
    const {original, change, request, read} = story;
    const askAgain = () =>
      request({...on('2027-03-18', '12:00'), replacesId: original.id});
    const {body} = await askAgain();
    assert.deepEqual(
      [body.code, body.bookingId],
      ['change_pending', change.id],
    );

    await end(story);
    const held = await read(original);
    assert.deepEqual([held.status, held.change], ['confirmed', null]);
    assert.equal((await askAgain()).status, 201);
  }
});

test('a change is withdrawn when either side cancels its original', async () => {
  for (const [caller, side] of [
    ['traveler', 'traveler'],
    ['desk', 'provider'],
  ]) {
    const story = await addChangeOfTime();
    await story[caller]('cancel', story.original, reason);
    const withdrawn = await story.read(story.change);
    assert.deepEqual(ending(withdrawn), [
      'canceled',
      'The booking it would change has ended',
      side,
    ]);
    assert.deepEqual(kindsOf(withdrawn), ['requested', 'withdrawn']);
  }
});

test('a change is withdrawn when the original visit is completed', async () => {
  const scene = await server.addScene();
  const {desk, read} = bookingCalls(server, scene);
  const original = await server.addConfirmedBooking(scene);
  const change = await server.addBooking(scene, {
    ...on('2027-03-20', '12:00'),
    replacesId: original.id,
  });
  server.clock.set(original.confirmedStart);
  await desk('complete', original);
  assert.deepEqual(kindsOf(await read(change)), ['requested', 'withdrawn']);
});

test('canceling the original while its change is confirmed has one winner', async () => {
  for (let round = 0; round < 4; round++) {
    const {original, change, traveler, desk, list} = await addChangeOfTime();
    const [cancel, confirm] = await Promise.all([
      traveler('cancel', original, reason),
      desk('confirm', change, NEW_TIME),
    ]);
    assert.deepEqual([cancel.status, confirm.status].sort(), [200, 409]);
    assert.deepEqual(
      (await list()).map(({status}) => status),
      [confirm.status === 200 ? 'confirmed' : 'canceled', 'canceled'],
    );
  }
});

test("only the traveler's own future confirmed booking at that place can be replaced", async () => {
  const {scene, booking, request} = await addRequest();
  const elsewhere = await server.addScene();
  const codeFor = async ({id}) =>
    (await request({...on('2027-03-20', '12:00'), replacesId: id})).body.code;
  const confirmedAt = (where, traveler) =>
    server.addConfirmedBooking({...where, traveler}, on('2027-03-11', '10:00'));

  assert.equal(await codeFor(booking), 'not_changeable');
  assert.equal(
    await codeFor(await confirmedAt(elsewhere, scene.traveler)),
    'not_changeable',
  );
  assert.equal(
    await codeFor(await confirmedAt(scene, elsewhere.traveler)),
    'not_found',
  );
  const started = await confirmedAt(scene, scene.traveler);
  server.clock.set(started.confirmedStart);
  assert.equal(await codeFor(started), 'not_changeable');
});
