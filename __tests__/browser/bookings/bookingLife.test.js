import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {bookingCalls, on} from '../../support/bookings.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  shown,
  tap,
} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';

const {server, open} = await appForThisFile();

const openBooking = ({traveler}, {id}) =>
  open(`bookings/${id}`, {as: traveler});

test('My Bookings filters by status, and marks a change until it is opened', async () => {
  const scene = await server.addScene();
  const page = await open('bookings', {as: scene.traveler});
  await see(page, 'No bookings yet');
  await tap(page, 'Discover places');
  await page.waitForURL('**/discover');

  await server.addConfirmedBooking(scene);
  await server.addBooking(scene, on('2027-03-18', '11:00', '12:00'));
  await tap(page, 'My Bookings, 1 new', 'tab');
  await see(page, 'Thu 18 Mar, 11:00 · 12:00');
  await see(page, 'Tue 16 Mar, 10:00 Korea time');
  await assertAccessible(page);
  await tap(page, 'Completed', 'radio');
  await see(page, 'No completed visits');
  await tap(page, 'Confirmed', 'radio');
  assert.equal(await shown(page, 'Warm Stone Ritual').count(), 1);

  await tap(page, /Confirmed Updated$/);
  await see(page, 'Show your visit pass at the desk when you arrive.');
  assert.equal(await shown(page, 'Write review').count(), 0);
  await assertAccessible(page);
  await tap(page, 'Back');
  await tap(page, 'My Bookings', 'tab');
  await shown(page, 'Updated').waitFor({state: 'hidden'});
});

test('the next visit and the chips count bookings beyond the first page', async () => {
  const scene = await server.addScene();
  const {id} = await server.addConfirmedBooking(scene);
  const columns = sql`code, traveler_id, place_id, program_id, options, first_start,
    last_start, party_size, program_title, created_at, updated_at`;
  await server.db.many(sql`
    insert into bookings (${columns}, status, canceled_by)
    select ${columns}, 'canceled', 'traveler'
    from bookings, generate_series(1, 110) where id = ${id}`);

  const page = await open('bookings', {as: scene.traveler});
  await see(page, 'Tue 16 Mar, 10:00 Korea time');
  await tap(page, 'Confirmed', 'radio');
  await see(page, 'Tue 16 Mar, 10:00');
});

test('a cancel that loses to a confirm reloads, then shows the policy and takes a reason', async () => {
  const scene = await server.addScene();
  const {desk, read} = bookingCalls(server, scene);
  const booking = await server.addBooking(scene);
  const page = await openBooking(scene, booking);
  await tap(page, 'Cancel request');
  await desk('confirm', booking, {date: '2027-03-16', slot: '15:00'});
  await tap(page, 'Yes, cancel request');
  await see(page, 'This request was already updated');
  await page
    .getByRole('status')
    .getByText('Tue 16 Mar, 15:00 Korea time')
    .waitFor();

  await tap(page, 'Cancel booking');
  await page.getByRole('dialog').getByText(booking.refundPolicy).waitFor();
  await see(page, 'Give a reason to cancel');
  await tap(page, 'Another reason', 'radio');
  await page.getByRole('textbox', {name: 'Your reason'}).fill('<b>Typhoon</b>');
  await assertAccessible(page);
  await tap(page, 'Keep booking');
  await tap(page, 'Keep editing');
  await tap(page, 'Yes, cancel booking');
  await see(page, 'You canceled this booking');
  await see(page, '<b>Typhoon</b>');
  assert.equal((await read(booking)).canceledBy, 'traveler');
});

test('a change that lands during a read still shows', async () => {
  const scene = await server.addScene();
  const {desk} = bookingCalls(server, scene);
  const booking = await server.addBooking(scene);
  const page = await openBooking(scene, booking);
  await see(page, 'Waiting for an answer');
  const heldReplies = [];
  for (const read of [`/bookings/${booking.id}`, '/bookings']) {
    await page.route(
      url => url.pathname === read,
      async route => {
        const response = await route.fetch();
        heldReplies.push(() => route.fulfill({response}));
      },
      {times: 1},
    );
  }
  // Marking it seen would fetch it afresh, and so hide a missed update.
  await page.route('**/seen', () => {});

  await desk('confirm', booking, {date: '2027-03-16', slot: '10:00'});
  await eventually(() => assert.equal(heldReplies.length, 2));
  const noticed = page.waitForRequest('**/bookings/unseen');
  await desk('cancel', booking, {reason: 'No therapist available'});
  await noticed;
  await Promise.all(heldReplies.map(release => release()));
  await see(page, 'The place canceled this booking');
  await see(page, 'No therapist available');
});

test('a declined change of time is asked again with one tap, and then replaces the original', async () => {
  const scene = await server.addScene();
  const {desk, list} = bookingCalls(server, scene);
  const wishes = {partySize: 3, note: 'Sore neck', preferences: ['back']};
  const original = await server.addConfirmedBooking(scene, wishes);
  const carriedOver = ({partySize, note, preferences, replacesId}) =>
    assert.deepEqual(
      {partySize, note, preferences, replacesId},
      {...wishes, replacesId: original.id},
    );
  const page = await openBooking(scene, original);
  await tap(page, 'Change time');
  await tap(page, 'Thu 18 Mar', 'checkbox');
  await tap(page, 'Thu 18 Mar, 12:00', 'checkbox');
  await tap(page, 'Send request');
  await see(page, 'Your visit on Tue 16 Mar, 10:00 Korea time still holds.');
  const [change] = await list();
  carriedOver(change);

  const suggested = {date: '2027-03-19', slot: '14:00'};
  await desk('decline', change, {
    reason: 'Fully booked',
    suggestedTimes: [suggested],
  });
  await see(page, 'Fully booked');
  await assertAccessible(page);
  await tap(page, 'Request Fri 19 Mar, 14:00');
  await see(page, 'Waiting for an answer');
  const [second] = await list();
  carriedOver(second);

  await tap(page, 'View the original booking');
  await see(page, 'View the change of time');
  assert.equal(await shown(page, 'Change time').count(), 0);
  await desk('confirm', second, suggested);
  await see(page, 'This visit has a new time');
  await tap(page, 'View the new booking');
  await see(page, 'Fri 19 Mar, 14:00 Korea time');
  await page.goto(`bookings/${change.id}`);
  await see(page, 'View your booking for Fri 19 Mar, 14:00');
});

test('Rebook opens a blank form, until the program is no longer offered', async () => {
  const scene = await server.addScene();
  const page = await openBooking(
    scene,
    await server.addCompletedBooking(scene),
  );
  await see(page, 'Write review');
  await tap(page, 'Rebook');
  await see(page, 'Pick a date');
  await tap(page, 'Back');

  await server.db.many(
    sql`update programs set active = false where id = ${scene.program.id}`,
  );
  server.app.catalog.forget(scene.place.id);
  await tap(page, 'Rebook');
  await see(page, 'This program is no longer offered');
});

test('a visit goes into the calendar, and on the day its pass messages the desk', async () => {
  const scene = await server.addScene();
  const {desk} = bookingCalls(server, scene);
  const booking = await server.addConfirmedBooking(scene);
  server.clock.set('2027-03-16T09:40+09:00');
  const page = await openBooking(scene, booking);
  const download = page.waitForEvent('download');
  await tap(page, 'Add to calendar');
  assert.match(
    await readFile(await (await download).path(), 'utf8'),
    /DTSTART:20270316T010000Z/,
  );

  await tap(page, 'Open visit pass');
  await tap(page, '10 minutes late');
  await see(page, 'Sent at 09:40 Korea time: 10 minutes late');
  await assertAccessible(page);

  await desk('cancel', booking, {reason: 'Closed at that time'});
  await see(page, 'No visit pass for this booking');
  await tap(page, 'View the booking');
  await see(page, 'You told the desk: 10 minutes late');
});
