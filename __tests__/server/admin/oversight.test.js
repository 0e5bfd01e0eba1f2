import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, MINUTE_MS} from '@ongi/rules/time';
import {sql} from '../../../server/database/sql.js';
import {knowsHolidaysOf} from '../../../server/places/holidays.js';
import {curatorCalls} from '../../support/curator.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {succeed} = await curatorCalls(server);

const at = (date, slot) => ({options: [{date, slots: [slot]}]});
const idsAt = async path =>
  (await succeed('GET', path)).items.map(({id}) => id);

test('bookings are found by code, guest or place, and by what they wait for', async () => {
  const scene = await server.addScene({
    place: {name: 'Tide Room'},
    traveler: {displayName: 'Noor Haddad', email: 'noor@ongi.test'},
  });
  await server.addBooking(await server.addScene());
  const over = await server.addConfirmedBooking(
    scene,
    at('2027-03-12', '10:00'),
  );
  const running = await server.addConfirmedBooking(
    scene,
    at('2027-03-12', '11:00'),
  );
  const lapsed = await server.addBooking(scene, at('2027-03-11', '10:00'));
  const waiting = await server.addBooking(scene, at('2027-03-20', '10:00'));
  const newer = await server.addBooking(scene, at('2027-03-19', '10:00'));
  server.clock.set('2027-03-12T11:30:00+09:00');

  const all = [newer, waiting, lapsed, running, over].map(({id}) => id);
  for (const search of ['tide', 'HADDAD', 'DD', 'noor@']) {
    assert.deepEqual(await idsAt(`/bookings?search=${search}`), all);
  }
  assert.deepEqual(await idsAt(`/bookings?search=${over.code.toLowerCase()}`), [
    over.id,
  ]);
  assert.deepEqual(await idsAt('/bookings?view=uncompleted&search=tide'), [
    over.id,
  ]);
  const unanswered = '/bookings?view=unanswered&search=tide&limit=1';
  const {items, nextCursor} = await succeed('GET', unanswered);
  assert.deepEqual(
    [items[0].id, items[0].place.name],
    [waiting.id, 'Tide Room'],
  );
  assert.deepEqual(await idsAt(`${unanswered}&cursor=${nextCursor}`), [
    newer.id,
  ]);

  const summary = await succeed('GET', '/summary');
  assert.deepEqual([summary.unanswered, summary.uncompleted], [3, 1]);
});

test('the overview rates a place by the requests that it answered or let lapse', async () => {
  server.clock.set('2027-06-01T00:10:00+09:00');
  const busy = await server.addScene({place: {name: 'Busy'}});
  const quiet = await server.addScene({place: {name: 'Quiet'}});
  const request = (date, slot) => server.addBooking(busy, at(date, slot));
  const answer = ({id}, verb, body) =>
    server.succeed('POST', `/staff/bookings/${id}/${verb}`, {
      as: busy.staff,
      body,
    });
  const confirmed = await request('2027-06-10', '10:00');
  const declined = await request('2027-06-10', '11:00');
  const withdrawn = await request('2027-06-10', '12:00');
  await request('2027-06-01', '13:00');
  await request('2027-06-01', '14:00');
  await server.succeed('POST', `/bookings/${withdrawn.id}/cancel`, {
    as: busy.traveler,
  });
  server.clock.advance(10 * MINUTE_MS);
  await answer(confirmed, 'confirm', {date: '2027-06-10', slot: '10:00'});
  server.clock.advance(20 * MINUTE_MS);
  await answer(declined, 'decline', {reason: 'Fully booked'});
  server.clock.set('2027-06-01T13:30:00+09:00');
  await server.sweep();
  server.clock.set('2027-06-02T23:50:00+09:00');
  await server.addBooking(quiet, at('2027-06-10', '10:00'));

  const {totals, daily, places} = await succeed(
    'GET',
    '/overview?days=7&sort=confirmRate',
  );
  assert.deepEqual(totals, {requests: 6, confirmRate: 0.25, answerMinutes: 20});
  assert.deepEqual(
    daily.map(day => day.requests),
    [0, 0, 0, 0, 0, 5, 1],
  );
  assert.equal(daily.at(-1).date, '2027-06-02');
  assert.deepEqual(
    places.map(({id, ...place}) => place),
    [
      {name: 'Busy', requests: 5, confirmRate: 0.25, answerMinutes: 20},
      {name: 'Quiet', requests: 1, confirmRate: null, answerMinutes: null},
    ],
  );
});

test("a busy period's overview catches up within a minute", async () => {
  server.clock.set('2027-09-01T12:00:00+09:00');
  const scene = await server.addScene();
  const {id} = await server.addBooking(scene, at('2027-09-10', '10:00'));
  const requests = async () =>
    (await succeed('GET', '/overview?days=7')).totals.requests;
  assert.equal(await requests(), 1);
  const copied = sql`
    code, place_id, program_id, options, first_start, last_start, party_size,
    program_title, created_at, updated_at`;
  await server.db.many(sql`
    insert into bookings (status, ${copied})
    select 'canceled', ${copied} from bookings, generate_series(1, 999) where id = ${id}`);
  assert.equal(await requests(), 1000);

  await server.addBooking(scene, at('2027-09-10', '11:00'));
  assert.equal(await requests(), 1000);
  server.clock.advance(MINUTE_MS);
  assert.equal(await requests(), 1001);
});

test('the curator is warned once bookable dates reach a year of unknown holidays', async () => {
  let year = 2027;
  while (knowsHolidaysOf(year)) {
    year += 1;
  }
  const warnedOn = async date => {
    server.clock.set(`${year - 1}-${date}T12:00:00+09:00`);
    return (await succeed('GET', '/summary')).unknownHolidayYear;
  };
  assert.equal(await warnedOn('10-02'), null);
  assert.equal(await warnedOn('10-03'), year);
});

test('feedback is limited per person, and leaves the open list once handled', async () => {
  const as = await server.addUser();
  const send = (text = 'Add Daegu') =>
    server.call('POST', '/feedback', {as, body: {category: 'idea', text}});
  assert.deepEqual((await send(' ')).body.fields, {text: 'Fill this in'});
  const replies = await Promise.all(Array.from({length: 11}, () => send()));
  assert.deepEqual(replies.map(({status}) => status).sort(), [
    ...Array(10).fill(201),
    429,
  ]);
  server.clock.advance(HOUR_MS);
  const {id} = (await send('And Gyeongju')).body;

  const {
    items: [newest],
  } = await succeed('GET', '/feedback?handled=false');
  assert.deepEqual(
    [newest.text, newest.sender.displayName],
    ['And Gyeongju', 'Maya Chen'],
  );
  await succeed('PUT', `/feedback/${id}`, {handled: true});
  assert.deepEqual(await idsAt('/feedback?handled=true'), [id]);
  assert.equal((await succeed('GET', '/summary')).openFeedback, 10);
});

test('only a curator reaches Admin', async () => {
  const {staff, traveler, place} = await server.addScene();
  const lists = [
    'places',
    'programs',
    'staff',
    'bookings',
    'feedback',
    'overview',
    'summary',
  ];
  const calls = [
    ...lists.map(list => ['GET', `/admin/${list}`]),
    ['PUT', `/admin/places/${place.id}`],
    ['POST', `/admin/places/${place.id}/affected-bookings`],
    ['POST', '/admin/staff'],
    ['DELETE', `/admin/staff/${staff.id}`],
  ];
  for (const call of calls) {
    const replies = await Promise.all(
      [undefined, traveler, staff].map(as => server.call(...call, {as})),
    );
    assert.deepEqual(
      replies.map(({status}) => status),
      [401, 403, 403],
      call.join(' '),
    );
  }
});
