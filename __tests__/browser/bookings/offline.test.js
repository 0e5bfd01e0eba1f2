import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bookingCalls, on} from '../../support/bookings.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  tap,
} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';

const {server, open} = await appForThisFile();

// A phone has the app's own files with it, so only calls to the API are cut.
const isApiCall = url => !url.pathname.startsWith('/app/');
const cutConnection = page => page.route(isApiCall, route => route.abort());

const waitForSavedPlaces = (page, count) =>
  eventually(async () => {
    const keys = await page.evaluate(() => Object.keys(localStorage));
    assert.equal(
      keys.filter(key => key.includes('bookingPlace')).length,
      count,
    );
  });

test('after a restart offline, a booking that was never opened has its pass, program and place', async () => {
  const scene = await server.addScene({
    place: {
      phone: '02-555-0142',
      nearestStation: 'Anguk Station, Exit 2',
      directions: 'Take the stairs by the tea shop.',
      concept: 'A quiet hanok.',
    },
    program: {description: 'Basalt from Jeju.'},
  });
  const booking = await server.addConfirmedBooking(scene);
  await server.addBooking(scene, on('2027-03-18', '11:00'));
  const program = await server.addProgram(scene.place, {title: 'Tea Bath'});
  await server.addBooking({...scene, program});

  const page = await open('discover', {as: scene.traveler});
  await waitForSavedPlaces(page, 2);
  const calls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({name}) => name),
  );
  assert.equal(calls.filter(url => /bookings\/.{36}/.test(url)).length, 2);
  await cutConnection(page);
  await page.goto('bookings');
  await see(page, 'Offline');
  await see(page, 'Tea Bath');
  await tap(page, 'Confirmed', 'radio');
  await tap(page, /Warm Stone Ritual/);
  await see(page, 'The place confirmed');

  await tap(page, 'View program');
  await see(page, 'Basalt from Jeju.');
  await tap(page, 'Back');
  await tap(page, 'View place');
  await see(page, 'A quiet hanok.');
  await tap(page, 'Back');

  await tap(page, 'Open visit pass');
  const {nameKo, nearestStation, directions, addressKo} = scene.place;
  const onPass = [
    booking.code,
    'Maya Chen',
    '3월 16일 (화), 10:00',
    '2명',
    '온석 테라피',
    nameKo,
    nearestStation,
    directions,
    'Call 02-555-0142',
    'Open in Maps',
  ];
  for (const text of onPass) {
    await see(page, text);
  }
  await tap(page, 'Show the driver');
  await page.getByRole('dialog').getByText(addressKo).waitFor();
  await assertAccessible(page);
});

test('a cancel made offline says so, keeps its reason and is not queued', async () => {
  const scene = await server.addScene();
  const {read} = bookingCalls(server, scene);
  const booking = await server.addConfirmedBooking(scene);
  const page = await open(`bookings/${booking.id}`, {as: scene.traveler});
  await see(page, 'History');
  await tap(page, 'Back');
  await tap(page, 'My Bookings', 'tab');
  await see(page, 'Warm Stone Ritual');

  await page.context().setOffline(true);
  await see(page, 'Offline');
  await tap(page, /Warm Stone Ritual/);
  await tap(page, 'Cancel booking');
  await tap(page, 'My plans changed', 'radio');
  await tap(page, 'Yes, cancel booking');
  await see(page, "You're offline – try again");

  const caughtUp = page.waitForResponse(`${server.url}/bookings/${booking.id}`);
  await page.context().setOffline(false);
  await caughtUp;
  assert.equal((await read(booking)).status, 'confirmed');
  await tap(page, 'Yes, cancel booking');
  await see(page, 'You canceled this booking');
  assert.equal((await read(booking)).cancelReason, 'My plans changed');
});

test('bookings still show when saved places cannot be read, and a stuck request lapses offline', async () => {
  const scene = await server.addScene();
  await server.addBooking(scene, on('2027-03-10', '12:00', '15:00'));
  const page = await open('discover', {as: scene.traveler});
  await see(page, 'Pine Courtyard');
  await waitForSavedPlaces(page, 1);

  await page.addInitScript(() => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (/anyone|bookingPlace/.test(key)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return getItem.call(this, key);
    };
  });
  await page.clock.install();
  await cutConnection(page);
  await page.goto('bookings');
  await tap(page, /Warm Stone Ritual/);
  await see(page, 'Waiting for an answer');

  await page.clock.fastForward('06:01:00');
  await see(page, 'No response');
  await see(page, 'The request ended unanswered');
});

test('a live change fetches only its own booking, and outlasts a restart offline', async () => {
  const scene = await server.addScene();
  const page = await open('bookings', {as: scene.traveler});
  await page.waitForLoadState('networkidle');
  const {id} = await server.addBooking(scene);
  await waitForSavedPlaces(page, 1);

  await page.route(/\/bookings\?/, route => route.abort());
  await server.succeed('POST', `/staff/bookings/${id}/confirm`, {
    as: scene.staff,
    body: {date: '2027-03-16', slot: '15:00'},
  });
  await see(page, 'Open visit pass');

  await cutConnection(page);
  await page.reload();
  await see(page, 'Offline');
  await see(page, 'Open visit pass');
});
