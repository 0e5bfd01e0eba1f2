import assert from 'node:assert/strict';
import {afterEach, test} from 'node:test';
import {MINUTE_MS} from '@ongi/rules/time';
import {ANNOUNCE_EVENT} from '../../../server/bookings/history.js';
import {sql} from '../../../server/database/sql.js';
import {enqueue} from '../../../server/jobs/queue.js';
import {openPushServices} from '../../../server/notifications/push/services.js';
import {readSettings} from '../../../server/settings.js';
import {eventually} from '../../support/eventually.js';
import {retryNow} from '../../support/jobs.js';
import {serverForThisFile} from '../../support/testServer.js';
import {addPhone, addSceneWithPhones} from './helpers.js';

const server = await serverForThisFile();
const {mail, push} = server.standIns;
const addScene = fields => addSceneWithPhones(server, fields);
const setBoth = switches =>
  [push.apns, push.fcm].forEach(service => Object.assign(service, switches));

afterEach(() => {
  setBoth({failure: null, hangs: false});
  Object.assign(mail, {down: false, hangs: false});
  return retryNow(server);
});

const tokensOf = async user =>
  (
    await server.db.many(sql`
      select token from push_devices join sessions s on s.id = session_id where s.user_id = ${user.id}`)
  ).map(({token}) => token);

test('a token has one owner, and a sign-in one token until it ends', async () => {
  const [first, second] = [await server.addUser(), await server.addUser()];
  const {token} = await addPhone(server, first);
  const {accessToken, refreshToken} = await addPhone(server, second, {token});
  assert.deepEqual(
    [await tokensOf(first), await tokensOf(second)],
    [[], [token]],
  );

  await Promise.all(
    ['aa', 'bb', 'cc'].map(renewed =>
      server.succeed('PUT', '/me/push-token', {
        token: accessToken,
        body: {token: renewed, platform: 'ios'},
      }),
    ),
  );
  assert.match((await tokensOf(second)).join(), /^(aa|bb|cc)$/);

  await server.succeed('POST', '/auth/logout', {body: {refreshToken}});
  assert.deepEqual(await tokensOf(second), []);
});

test('a malformed token or platform is refused by name', async () => {
  const as = await server.addUser();
  for (const token of ['', 'a\0b', 'x'.repeat(1025), 7]) {
    const {status, body} = await server.call('PUT', '/me/push-token', {
      as,
      body: {token, platform: 'pager'},
    });
    assert.deepEqual(
      [status, Object.keys(body.fields)],
      [400, ['token', 'platform']],
    );
  }
});

test('dead and malformed tokens are dropped, and the others kept', async () => {
  const {staff, desk, request} = await addScene();
  for (const platform of ['ios', 'android']) {
    push.uninstall((await addPhone(server, staff, {platform})).token);
    await addPhone(server, staff, {platform, token: `../not/${platform}?`});
  }
  await request();

  assert.deepEqual(await tokensOf(staff), [desk.token]);
  assert.equal(desk.pushes().length, 1);
});

test('an outage delays its own messages, and the retry repeats no other', async () => {
  const {guest, desk, book} = await addScene();
  const counts = () =>
    [guest.pushes(), desk.pushes(), guest.mails(), desk.mails()].map(
      sent => sent.length,
    );
  mail.down = true;
  push.apns.failure = {status: 503};
  await book();
  assert.deepEqual(counts(), [0, 1, 0, 0]);

  mail.down = false;
  await retryNow(server);
  assert.deepEqual(counts(), [0, 1, 1, 1]);

  push.apns.failure = null;
  push.apns.dropConnections();
  await retryNow(server);
  await retryNow(server);
  assert.deepEqual(counts(), [1, 1, 1, 1]);
});

test('mail and APNs hanging hold up no Android push', async () => {
  const scene = await addScene();
  for (let count = 0; count < 30; count += 1) {
    await addPhone(server, await server.addStaff(scene.place));
  }
  mail.hangs = push.apns.hangs = true;
  for (const partySize of [1, 2]) {
    await server.addBooking(scene, {partySize});
    await eventually(() => assert.equal(scene.desk.pushes().length, partySize));
  }

  const timedOut = await server.db.many(
    sql`select id from graphile_worker.jobs where last_error is not null`,
  );
  assert.deepEqual([timedOut, scene.desk.mails()], [[], []]);
});

test('Retry-After is honoured, as seconds or as a date', async () => {
  const {guest, desk, book} = await addScene();
  const inTwentyMinutes = new Date(
    server.clock.now().getTime() + 20 * MINUTE_MS,
  );
  push.fcm.failure = {status: 429, retryAfter: '600'};
  push.apns.failure = {status: 503, retryAfter: inTwentyMinutes.toUTCString()};
  await book();

  assert.deepEqual(
    await server.db.many(sql`
      select extract(epoch from run_at - created_at)::integer as seconds, max_attempts
      from graphile_worker.jobs order by run_at`),
    [
      {seconds: 600, maxAttempts: 24},
      {seconds: 1200, maxAttempts: 24},
    ],
  );
  setBoth({failure: null});
  await retryNow(server);
  assert.deepEqual([guest.pushes().length, desk.pushes().length], [1, 1]);
});

test('credentials are shared, and renewed when old or refused', async () => {
  const {guest, desk, book} = await addScene();
  const services = [push.apns, push.fcm];
  async function credentialsSpentOnBooking() {
    const before = services.map(({credentials}) => credentials.size);
    await book();
    return services.map(
      ({credentials}, index) => credentials.size - before[index],
    );
  }
  await book();
  assert.deepEqual(await credentialsSpentOnBooking(), [0, 0]);

  server.clock.advance(45 * MINUTE_MS);
  assert.deepEqual(await credentialsSpentOnBooking(), [1, 1]);

  services.forEach(service => (service.expired = new Set(service.credentials)));
  assert.deepEqual(await credentialsSpentOnBooking(), [1, 1]);
  assert.deepEqual([guest.pushes().length, desk.pushes().length], [4, 4]);
});

test('a delayed message reaches neither a phone that changed hands nor removed staff', async () => {
  const {staff, guest, desk, book} = await addScene();
  setBoth({failure: {status: 503}});
  mail.down = true;
  await book();
  await addPhone(server, await server.addUser(), {token: guest.token});
  await server.db.many(
    sql`update users set role = 'traveler', place_id = null where id = ${staff.id}`,
  );
  setBoth({failure: null});
  mail.down = false;
  await retryNow(server);

  assert.deepEqual([guest.pushes(), desk.pushes(), desk.mails()], [[], [], []]);
  assert.equal(guest.mails().length, 1);
});

test('a delayed confirmation is not sent after the cancellation', async () => {
  const {guest, book, answer} = await addScene();
  push.apns.failure = {status: 503};
  const booking = await book();
  push.apns.failure = null;
  await answer(booking, 'cancel', {reason: 'Closed at that time'});
  await retryNow(server);

  assert.deepEqual(guest.titles(), ['Booking canceled']);
});

test('an event whose job runs again is told once', async () => {
  const {desk, request} = await addScene();
  const {id} = await request();
  const event = await server.db.one(
    sql`select id from booking_events where booking_id = ${id}`,
  );
  await enqueue(server.db, ANNOUNCE_EVENT, {eventIds: [event.id]});
  await server.finishJobs();

  assert.deepEqual([desk.pushes().length, desk.mails().length], [1, 1]);
});

test('wrong push settings are named, and a key that is refused costs no token', async () => {
  const servicesWith = environment =>
    openPushServices({
      clock: server.clock,
      settings: readSettings({...server.environment, ...environment}),
    });
  assert.throws(() => servicesWith({APNS_KEY_ID: ''}), /Set APNS_KEY_ID too/);
  assert.throws(
    () => servicesWith({FCM_SERVICE_ACCOUNT: '{}'}),
    /Set FCM_SERVICE_ACCOUNT to/,
  );

  const {ios, android} = servicesWith({
    APNS_TEAM_ID: 'OTHERTEAM1',
    FCM_SERVICE_ACCOUNT: server.environment.FCM_SERVICE_ACCOUNT.replace(
      'push@',
      'other@',
    ),
  });
  const message = {title: 'Title', body: 'Body', data: {bookingId: '1'}};
  await assert.rejects(ios.send('aa', message), /403 InvalidProviderToken/);
  await assert.rejects(android.send('aa', message), /400 invalid_grant/);
});
