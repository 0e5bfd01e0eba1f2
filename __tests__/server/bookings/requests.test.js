import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {offeredSlots} from '@ongi/rules/bookings/slots';
import {timeOf} from '@ongi/rules/time';
import * as fc from 'fast-check';
import {requestBooking} from '../../../server/bookings/requests.js';
import {sql} from '../../../server/database/sql.js';
import {arbitraryOffer} from '../../support/arbitraryOffers.js';
import {bookingCalls, on} from '../../support/bookings.js';
import {daily} from '../../support/fixtures.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();

const send = (scene, ...request) =>
  bookingCalls(server, scene).request(...request);

const bookingsOf = scene => bookingCalls(server, scene).list();

test('a request is stored in order, with the terms it was made under', async () => {
  const scene = await server.addScene();
  const {status, body} = await send(scene, {
    ...on('2027-03-16', '15:00', '10:00'),
    note: '  Sore neck ',
  });
  await server.db.many(
    sql`update programs set price_krw = 1, title = 'New' where id = ${scene.program.id}`,
  );

  assert.equal(status, 201);
  assert.equal(body.status, 'request');
  assert.equal(body.note, 'Sore neck');
  assert.deepEqual(body.options, on('2027-03-16', '10:00', '15:00').options);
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
  const late = await send(scene, on('2027-03-16', '17:30'));
  assert.equal(late.status, 400);
  assert.match(late.body.fields.options, /Tue 16 Mar, 17:30/);
  assert.equal((await send(scene, on('2027-03-16', '17:00'))).status, 201);
});

test('exactly three hours of notice is enough, and a second less is not', async () => {
  const scene = await server.addScene();
  server.clock.set('2027-03-16T11:00:01+09:00');
  assert.equal((await send(scene, on('2027-03-16', '14:00'))).status, 400);
  server.clock.set('2027-03-16T11:00:00+09:00');
  assert.equal((await send(scene, on('2027-03-16', '14:00'))).status, 201);
});

test('parallel requests never pass the limit of ten', async () => {
  const scene = await server.addScene();
  const replies = await Promise.all(
    Array.from({length: 16}, (_, day) =>
      send(scene, on(`2027-04-${10 + day}`, '10:00')),
    ),
  );
  assert.equal(replies.filter(({status}) => status === 201).length, 10);
  assert.equal(
    replies.filter(({body}) => body.code === 'too_many_requests_open').length,
    6,
  );
});

test('requests that arrive together are stored or refused each for itself', async () => {
  const {traveler, program, staff} = await server.addScene();
  const other = await server.addUser();
  const sendTogether = async (...requests) =>
    (
      await Promise.allSettled(
        requests.map(([user, hour]) =>
          requestBooking(server.app, user, {
            programId: program.id,
            partySize: 1,
            ...on('2027-03-16', `${hour}:00`),
          }),
        ),
      )
    ).map(({value, reason}) => value?.travelerId ?? reason.code);
  const elevenHours = Array.from({length: 11}, (_, index) => 10 + index);

  assert.deepEqual(
    await sendTogether(...elevenHours.map(hour => [traveler, hour]), [
      other,
      10,
    ]),
    [
      ...Array(10).fill(traveler.id),
      bookingRefusals.tooManyOpen.code,
      other.id,
    ],
  );
  assert.deepEqual(await sendTogether([other, 11], [other, 10], [other, 12]), [
    other.id,
    bookingRefusals.duplicate.code,
    other.id,
  ]);
  await server.finishJobs();
  assert.equal(server.standIns.mail.sentTo(staff.email).length, 13);
});

test('an identical request is refused and names its twin', async () => {
  const scene = await server.addScene();
  const first = await send(scene, on('2027-03-16', '10:00', '11:00'));
  const second = await send(scene, on('2027-03-16', '11:00', '10:00'));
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

test('a refusal lists the refused times and no others', async () => {
  const scene = await server.addScene({
    place: {hours: {...daily('10:00', '21:00'), mon: null}},
  });
  const {status, body} = await send(scene, {
    options: [
      {date: '2027-03-10', slots: ['11:30', '12:00']},
      {date: '2027-03-15', slots: ['12:00']},
    ],
  });
  assert.equal(status, 400);
  assert.equal(
    body.fields.options,
    'Wed 10 Mar, 11:30 is less than 3 hours from now. The place is closed on Mon 15 Mar',
  );
  assert.deepEqual(body.refusedTimes, [
    {date: '2027-03-10', slot: '11:30'},
    {date: '2027-03-15', slot: '12:00'},
  ]);
});

test('bad input is refused with its field named', async () => {
  const scene = await server.addScene();
  const onDays = (...days) => ({
    options: days.map(day => ({date: `2027-03-${day}`, slots: ['10:00']})),
  });
  const faults = [
    ['options', onDays()],
    ['options', onDays(16, 17, 18)],
    ['options', onDays(16, 16)],
    ['options', on('2027-06-09', '10:00')],
    ['options', on('2027-03-16', '10:10')],
    ['options.0', {options: [null]}],
    ['options.0.date', on('2027-02-30', '10:00')],
    ['options.0.slots', on('2027-03-16')],
    ['options.0.slots', on('2027-03-16', '10:00', '10:00')],
    ['options.0.slots', on('2027-03-16', '10:00', '11:00', '12:00', '13:00')],
    ['options.0.slots.0', on('2027-03-16', '24:00')],
    ...[0, 5, 1.5, '2', 1e30].map(partySize => ['partySize', {partySize}]),
    ...['🙂'.repeat(501), 'a\0', '\ud800'].map(note => ['note', {note}]),
    ['preferences', {preferences: ['lightPressure', 'firmPressure']}],
    ['preferences.0', {preferences: ['toString']}],
    ['programId', {programId: 'stones'}],
    ['replacesId', {replacesId: 7}],
  ];
  for (const [field, fields] of faults) {
    const {status, body} = await send(scene, fields);
    assert.deepEqual(
      [status, Object.keys(body.fields ?? {})],
      [400, [field]],
      JSON.stringify(fields),
    );
  }
  assert.equal((await send(scene, {programId: scene.place.id})).status, 404);
  assert.equal((await send(scene, {note: '🙂'.repeat(500)})).status, 201);
});

test('a program that is off, unpublished, paused or without hours takes no request', async () => {
  const scenes = [
    ['not_offered', {program: {active: false}}],
    ['not_offered', {place: {published: false}}],
    ['requests_paused', {place: {requestsPaused: true}}],
    ['no_hours', {place: {hours: null}}],
  ];
  for (const [code, fields] of scenes) {
    const {status, body} = await send(await server.addScene(fields));
    assert.deepEqual([status, body.code], [409, code]);
  }
});

/** Asks for every quarter of an hour of a date, and gives those that were booked. */
async function acceptedSlots({traveler, program}, date) {
  const {accessToken: token} = await server.signIn(traveler);
  async function book(slots) {
    const {status, body} = await server.call('POST', '/bookings', {
      token,
      body: {programId: program.id, partySize: 1, ...on(date, ...slots)},
    });
    if (status === 201) {
      // Makes room under the limit on open requests.
      await server.db.many(
        sql`update bookings set status = 'canceled' where id = ${body.id}`,
      );
      return slots;
    }
    const others = slots.filter(
      slot => !body.refusedTimes.some(time => time.slot === slot),
    );
    return others.length > 0 ? book(others) : [];
  }
  const accepted = [];
  for (let minutes = 0; minutes < 24 * 60; minutes += 45) {
    accepted.push(
      ...(await book([minutes, minutes + 15, minutes + 30].map(timeOf))),
    );
  }
  return accepted;
}

test('the form offers exactly the slots that the server accepts', async () => {
  let slotsBooked = 0;
  await fc.assert(
    fc.asyncProperty(arbitraryOffer, async ({now, date, ...fields}) => {
      server.clock.set(now);
      const {id} = await server.addPlace(fields.place);
      await server.addProgram({id}, fields.program);
      const place = await server.succeed('GET', `/places/${id}`);
      const [program] = place.programs;
      const accepted = await acceptedSlots(
        {program, traveler: await server.addUser()},
        date,
      );
      slotsBooked += accepted.length;
      assert.deepEqual(offeredSlots({place, program, now}, date), accepted);
    }),
    {seed: 2027, numRuns: 16, endOnFailure: true},
  );
  assert.ok(slotsBooked > 100, `only ${slotsBooked} slots were booked`);
});
