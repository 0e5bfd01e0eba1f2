import assert from 'node:assert/strict';
import {test} from 'node:test';
import {daily} from '../../support/fixtures.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();

const closing = ({staff}, method, date) =>
  server.succeed(method, `/staff/closings/${date}`, {as: staff});

const requestOn = ({traveler, program}, date) =>
  server.call('POST', '/bookings', {
    as: traveler,
    body: {
      programId: program.id,
      partySize: 1,
      options: [{date, slots: ['12:00']}],
    },
  });

test('a closed date takes no new request, keeps its bookings and can be reopened', async () => {
  const scene = await server.addScene();
  const visit = await server.addConfirmedBooking(scene);
  const request = await server.addBooking(scene, {
    options: [
      {date: '2027-03-12', slots: ['10:00']},
      {date: '2027-03-16', slots: ['18:00']},
    ],
  });
  await server.addBooking(scene, {
    options: [
      {date: '2027-03-15', slots: ['20:00']},
      {date: '2027-03-17', slots: ['10:00']},
    ],
  });
  const affected = async () =>
    (await closing(scene, 'GET', '2027-03-16')).bookings.map(({id, status}) => [
      id,
      status,
    ]);
  const expected = [
    [request.id, 'request'],
    [visit.id, 'confirmed'],
  ];

  assert.deepEqual(await affected(), expected);
  const {closings} = await closing(scene, 'PUT', '2027-03-16');
  assert.deepEqual(closings, [{date: '2027-03-16', bookingCount: 2}]);
  assert.deepEqual(await affected(), expected);
  assert.deepEqual((await requestOn(scene, '2027-03-16')).body.fields, {
    options: 'The place is closed on Tue 16 Mar',
  });

  assert.deepEqual((await closing(scene, 'DELETE', '2027-03-16')).closings, []);
  assert.equal((await requestOn(scene, '2027-03-16')).status, 201);
  assert.equal(
    (await server.app.catalog.place(scene.place.id)).version,
    scene.place.version + 2,
  );
});

test('closing an overnight place affects the visits that run into the date, and its whole night', async () => {
  const scene = await server.addScene({
    place: {hours: daily('22:00', '06:00')},
  });
  const visitAt = async (date, slot) =>
    (
      await server.addConfirmedBooking(scene, {
        options: [{date, slots: [slot]}],
      })
    ).id;
  await visitAt('2027-03-15', '23:00');
  const lost = [
    await visitAt('2027-03-15', '23:30'),
    await visitAt('2027-03-16', '02:00'),
    await visitAt('2027-03-17', '05:00'),
  ];
  await visitAt('2027-03-17', '22:00');

  const {bookings} = await closing(scene, 'GET', '2027-03-16');
  assert.deepEqual(
    bookings.map(({id}) => id),
    lost,
  );
});

test('dates closed at once are all kept, once each, and old closings are dropped', async () => {
  const scene = await server.addScene({
    place: {closedDates: ['2027-03-01', '2027-03-09']},
  });
  const neighbour = await server.addScene();
  await Promise.all(
    ['2027-03-20', '2027-03-18', '2027-03-20'].map(date =>
      closing(scene, 'PUT', date),
    ),
  );

  const read = ({staff}) =>
    server.succeed('GET', '/staff/availability', {as: staff});
  assert.deepEqual((await read(scene)).closedDates, [
    '2027-03-09',
    '2027-03-18',
    '2027-03-20',
  ]);
  assert.deepEqual((await read(neighbour)).closedDates, []);
});

test('only dates from today to a year ahead can be closed', async () => {
  const {staff} = await server.addScene();
  const statuses = {
    '2027-03-09': 400,
    '2027-03-10': 200,
    '2028-03-09': 200,
    '2028-03-10': 400,
  };
  for (const [date, expected] of Object.entries(statuses)) {
    const {status} = await server.call('PUT', `/staff/closings/${date}`, {
      as: staff,
    });
    assert.equal(status, expected, date);
  }
});

test('a pause refuses new requests, while those already sent can be confirmed', async () => {
  const scene = await server.addScene();
  const {id} = await server.addBooking(scene);
  const setPaused = requestsPaused =>
    server.call('PUT', '/staff/availability', {
      as: scene.staff,
      body: {requestsPaused},
    });

  assert.deepEqual(Object.keys((await setPaused('yes')).body.fields), [
    'requestsPaused',
  ]);
  assert.equal((await setPaused(true)).body.requestsPaused, true);
  assert.equal(
    (await requestOn(scene, '2027-03-17')).body.code,
    'requests_paused',
  );
  const waiting = await server.succeed('GET', `/staff/bookings/${id}`, {
    as: scene.staff,
  });
  assert.equal(waiting.offer, null);
  await server.succeed('POST', `/staff/bookings/${id}/confirm`, {
    as: scene.staff,
    body: {date: '2027-03-16', slot: '10:00'},
  });

  await setPaused(false);
  assert.equal((await requestOn(scene, '2027-03-17')).status, 201);
  assert.equal(
    (await server.app.catalog.place(scene.place.id)).version,
    scene.place.version + 2,
  );
});
