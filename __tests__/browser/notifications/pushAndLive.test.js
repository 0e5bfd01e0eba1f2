import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {PASSWORD} from '../../support/accounts.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  shown,
  tap,
} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';

const {server, open} = await appForThisFile();
const {push} = server.standIns;
beforeEach(() => (push.grantsPermission = true));

const banner = page => page.getByRole('region', {name: 'Push notification'});
const tapPush = (page, title) => banner(page).getByText(title).click();

const findDevice = user =>
  server.db.one(sql`
    select token from push_devices join sessions s on s.id = session_id where s.user_id = ${user.id}`);
const registeredToken = user =>
  eventually(async () => (await findDevice(user)).token);

const confirm = ({staff}, {id}) =>
  server.succeed('POST', `/staff/bookings/${id}/confirm`, {
    as: staff,
    body: {date: '2027-03-16', slot: '15:00'},
  });

async function requestInTheApp({place, program, traveler}) {
  const page = await open(`places/${place.id}/programs/${program.id}/request`, {
    as: traveler,
  });
  await page.getByLabel(/\b16 Mar/).click();
  await shown(page, '10:00').click();
  await shown(page, '15:00').click();
  assert.equal(await findDevice(traveler), undefined);
  await tap(page, 'Send request');
  await see(page, 'Waiting for an answer');
  return page;
}

test('confirming the second slot sends a push, which opens the confirmed booking', async () => {
  const scene = await server.addScene();
  const desk = await open('inbox', {as: scene.staff});
  await see(desk, 'No new requests');
  await registeredToken(scene.staff);
  const traveler = await requestInTheApp(scene);
  await registeredToken(scene.traveler);
  await tap(traveler, 'Back');

  await see(desk, 'New 1');
  await tapPush(desk, 'New booking request');
  await desk.getByRole('radio', {name: 'Tue 16 Mar, 15:00'}).click();
  await tap(desk, 'Confirm Tue 16 Mar, 15:00');

  await see(traveler, 'Pine Courtyard · Tue 16 Mar, 15:00 Korea time');
  await assertAccessible(traveler);
  await tapPush(traveler, 'Booking confirmed');
  await see(traveler, 'Open visit pass');
  await see(traveler, 'Tue 16 Mar, 15:00 Korea time');
});

test('with notifications refused, an open booking still changes by itself', async () => {
  push.grantsPermission = false;
  const scene = await server.addScene();
  const page = await requestInTheApp(scene);
  const {items} = await server.succeed('GET', '/bookings', {
    as: scene.traveler,
  });
  await confirm(scene, items[0]);

  await see(page, 'Open visit pass');
  assert.equal(await findDevice(scene.traveler), undefined);
});

test('a change made while the socket was down shows once it is back, on a new token', async () => {
  const scene = await server.addScene();
  const booking = await server.addBooking(scene);
  const page = await open(`bookings/${booking.id}`, {as: scene.traveler});
  await see(page, 'Waiting for an answer');
  const sockets = server.app.websocketServer.clients;
  await eventually(() => assert.equal(sockets.size, 1));

  sockets.forEach(socket => socket.terminate());
  server.clock.set('2027-03-10T11:00+09:00');
  await confirm(scene, booking);
  await see(page, 'Open visit pass');
});

test('a tap on a push starts the closed app on that booking', async () => {
  const scene = await server.addScene();
  const page = await open('inbox', {as: scene.staff});
  await registeredToken(scene.staff);
  await page.goto('/dev/push');
  const booking = await server.addBooking(scene, {note: 'Sore left shoulder'});
  await server.finishJobs();

  await page.reload();
  await page.getByRole('link', {name: 'New booking request'}).first().click();
  await see(page, 'Sore left shoulder');
  await page.waitForURL(`**/app/inbox/${booking.id}`);
  await tap(page, 'Back');
  await see(page, 'New 1');
});

test('a shared phone shows no push or booking of the person who signed out', async () => {
  const scene = await server.addScene();
  const next = await server.addUser({password: PASSWORD});
  const page = await requestInTheApp(scene);
  const token = await registeredToken(scene.traveler);
  const {items} = await server.succeed('GET', '/bookings', {
    as: scene.traveler,
  });
  await page.goto('me');
  await confirm(scene, items[0]);
  await see(page, 'Booking confirmed');

  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await banner(page).waitFor({state: 'detached'});
  await tap(page, 'My Bookings', 'tab');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(next.email);
  await page.getByRole('textbox', {name: 'Password'}).fill(PASSWORD);
  await tap(page, 'Sign in');
  await see(page, 'No bookings yet');
  assert.equal(await registeredToken(next), token);

  await server.succeed('POST', `/staff/bookings/${items[0].id}/cancel`, {
    as: scene.staff,
    body: {reason: 'Closed at that time'},
  });
  const own = await server.addConfirmedBooking({...scene, traveler: next});
  await server.finishJobs();
  assert.deepEqual(
    push.sentTo(token).map(({data}) => data.bookingId),
    [items[0].id, own.id],
  );
});

test('a removed staff member loses the open Inbox at once', async () => {
  const scene = await server.addScene();
  await server.addBooking(scene);
  const page = await open('inbox', {as: scene.staff});
  await see(page, 'Maya Chen');
  await server.succeed('DELETE', `/admin/staff/${scene.staff.id}`, {
    as: await server.addCurator(),
  });

  await page.getByRole('tab', {name: 'My Bookings'}).waitFor();
  await shown(page, 'Maya Chen').waitFor({state: 'detached'});
});
