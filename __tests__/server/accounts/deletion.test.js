import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {PROVIDERS} from '@ongi/rules/accounts/methods';
import sharp from 'sharp';
import {sql} from '../../../server/database/sql.js';
import {storePhoto} from '../../../server/photos/store.js';
import {accountSteps} from '../../support/accounts.js';
import {retryNow} from '../../support/jobs.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {dumpDatabase, isSignedIn, lastMailTo, link, post} = accountSteps(server);

const leave = user => server.call('DELETE', '/me', {as: user});
const on = day => ({options: [{date: `2027-03-${day}`, slots: ['11:00']}]});
const act = (user, path, body, headers) =>
  server.succeed('POST', path, {as: user, body, headers});

async function review(scene, fields) {
  const {id} = await server.addCompletedBooking(scene, on(11));
  await act(scene.traveler, '/reviews', {
    bookingId: id,
    text: 'A calm and careful hour',
    ...fields,
  });
}

test('nothing of a person is left in the database or the photo folder', async () => {
  const scene = await server.addScene({
    traveler: {
      displayName: 'Zephyrine Quill',
      email: 'zephyrine@ongi.test',
      phone: '+14155550199',
    },
  });
  const {traveler, staff, place} = scene;
  const personal = {
    note: 'Zephyrine has a sore back',
    preferences: ['pregnant'],
  };
  const pixels = sharp({
    create: {width: 400, height: 300, channels: 3, background: 'teal'},
  });
  const photo = await storePhoto(
    server.app,
    await pixels.jpeg().toBuffer(),
    traveler.id,
  );
  await review({...scene, traveler: await server.addUser()}, {rating: 5});
  await review(scene, {rating: 1, text: 'Zephyrine was cold', photos: [photo]});
  await server.addBooking(scene, {...on(12), ...personal});
  const canceled = await server.addBooking(scene, {...on(13), ...personal});
  await act(
    traveler,
    `/bookings/${canceled.id}/cancel`,
    {reason: 'Zephyrine is away'},
    {'idempotency-key': 'zephyrine-1'},
  );
  const declined = await server.addBooking(scene, on(14));
  await act(staff, `/staff/bookings/${declined.id}/decline`, {
    reason: 'Sorry, Zephyrine',
  });
  await act(traveler, '/feedback', {category: 'idea', text: 'From Zephyrine'});
  await act(traveler, '/me/email/code', {email: 'zephyrine@elsewhere.test'});
  await server.succeed('PUT', '/me/push-token', {
    as: traveler,
    body: {token: 'zephyrines-phone', platform: 'ios'},
  });
  await link(traveler, 'kakao', {
    account: 'z',
    email: 'zephyrine@provider.test',
  });
  const otherDevice = await server.signIn(traveler);
  const traces = new RegExp(
    `zephyrine|4155550199|pregnant|${traveler.id}`,
    'i',
  );
  assert.match(await dumpDatabase(), traces);

  assert.equal((await leave(traveler)).status, 200);
  const {ratingAvg, ratingCount} = await server.succeed(
    'GET',
    `/places/${place.id}`,
  );
  assert.deepEqual([ratingAvg, ratingCount], [5, 1]);
  assert.ok(!(await isSignedIn(otherDevice)));

  await server.finishJobs();
  assert.doesNotMatch(await dumpDatabase(), traces);
  const entries = await readdir(server.environment.PHOTO_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  assert.deepEqual(
    entries.filter(entry => entry.isFile()),
    [],
  );
});

test('live bookings are canceled, a waiting change of time too, and the desk is told', async () => {
  const scene = await server.addScene();
  const {traveler, staff} = scene;
  await server.addCompletedBooking(scene, on(11));
  await server.addBooking(scene, on(12));
  const confirmed = await server.addConfirmedBooking(scene, on(13));
  await server.addBooking(scene, {...on(14), replacesId: confirmed.id});
  await server.finishJobs();
  assert.deepEqual(
    await server.succeed('GET', '/me/deletion', {as: traveler}),
    {liveBookings: 3, reviews: 0},
  );

  await leave(traveler);
  const {items} = await server.succeed('GET', '/staff/bookings?group=past', {
    as: staff,
  });
  assert.deepEqual(
    items
      .map(booking => [booking.status, booking.cancelReason, booking.traveler])
      .sort(),
    [
      ...Array(3).fill(['canceled', 'Account deleted', null]),
      ['completed', null, null],
    ],
  );
  assert.match((await lastMailTo(staff.email)).text, /Account deleted/);
});

test('writes that race a deletion are swept up or refused, and never fail', async () => {
  for (let round = 0; round < 5; round += 1) {
    const scene = await server.addScene();
    const {traveler, staff, program, place} = scene;
    const visit = await server.addCompletedBooking(scene, on(11));
    const waiting = await server.addBooking(scene, on(12));
    const token = (await server.signIn(traveler)).accessToken;
    const write = (path, body, key) =>
      post(path, body, {token, headers: {'idempotency-key': key}});
    const request = day =>
      write(
        '/bookings',
        {programId: program.id, partySize: 1, note: 'Private', ...on(day)},
        day,
      );

    const replies = await Promise.all([
      request(15),
      server.call('DELETE', '/me', {token}),
      write(`/bookings/${waiting.id}/cancel`, {reason: 'Private'}, 'cancel'),
      write(
        '/reviews',
        {bookingId: visit.id, rating: 4, text: 'Written in a hurry'},
        'review',
      ),
      post(
        `/staff/bookings/${waiting.id}/confirm`,
        {date: '2027-03-12', slot: '11:00'},
        {as: staff},
      ),
      request(16).then(() => request(17)),
    ]);
    assert.equal(replies[1].status, 200);
    assert.deepEqual(
      replies.filter(({status}) => status >= 500),
      [],
    );
    const left = await server.db.many(sql`
      select id from reviews where place_id = ${place.id} union all
      select id from bookings where place_id = ${place.id}
        and (status in ('request', 'confirmed') or traveler_id is not null or 'Private' in (note, cancel_reason))`);
    assert.deepEqual(left, []);
  }
});

test("a provider's outage does not hold a deletion up, and its link is revoked later", async () => {
  const {logins} = server.standIns;
  const user = await server.addUser();
  for (const provider of PROVIDERS) {
    await link(user, provider, {account: user.id});
  }
  const revokedAt = () =>
    PROVIDERS.filter(provider => logins[provider].revoked.includes(user.id));

  logins.setOutage(true);
  assert.equal((await leave(user)).status, 200);
  await server.finishJobs();
  logins.setOutage(false);
  assert.deepEqual(revokedAt(), []);
  await retryNow(server);
  assert.deepEqual(revokedAt(), PROVIDERS);
});

test("a staff member leaves, and their guests' bookings stay", async () => {
  const scene = await server.addScene();
  const {id} = await server.addConfirmedBooking(scene);
  assert.equal((await leave(scene.staff)).status, 200);
  assert.equal(
    (await server.succeed('GET', `/bookings/${id}`, {as: scene.traveler}))
      .status,
    'confirmed',
  );
});

test('of the last two curators leaving at once, one stays', async () => {
  const curators = [await server.addCurator(), await server.addCurator()];
  const replies = await Promise.all(curators.map(leave));
  assert.deepEqual(replies.map(({body}) => body.code).sort(), [
    'last_curator',
    undefined,
  ]);
});

test("the operator's command finds an account by a visit code, and deletes only by id", async () => {
  const scene = await server.addScene();
  const {id} = scene.traveler;
  const {code} = await server.addBooking(scene);
  const tokens = await server.signIn(scene.traveler);
  const run = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['server/accounts/deleteOnRequest.js', ...args],
      {
        env: {...process.env, ...server.environment},
      },
    );

  assert.match((await run(code.toLowerCase())).stdout, new RegExp(id));
  assert.ok(await isSignedIn(tokens));
  await run('--id', id);
  assert.ok(!(await isSignedIn(tokens)));
});
