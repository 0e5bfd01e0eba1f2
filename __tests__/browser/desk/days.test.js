import assert from 'node:assert/strict';
import {test} from 'node:test';
import {on} from '../../support/bookings.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  shown,
  tap,
} from '../../support/browser.js';
import {daily} from '../../support/fixtures.js';

const {server, open} = await appForThisFile();

const row = (page, name) => page.getByRole('button', {name});
const travelerSees = ({traveler}, {id}) =>
  server.succeed('GET', `/bookings/${id}`, {as: traveler});

test('Today finds a guest, and offers complete and no-show only from the start', async () => {
  const scene = await server.addScene();
  const guest = async displayName => ({
    ...scene,
    traveler: await server.addUser({displayName}),
  });
  const absent = await guest('Liam Walsh');
  const visit = await server.addConfirmedBooking(scene);
  const missed = await server.addConfirmedBooking(absent);
  const later = await server.addConfirmedBooking(
    await guest('Sofia Rossi'),
    on('2027-03-16', '18:00'),
  );
  server.clock.set('2027-03-16T11:00+09:00');
  const page = await open('today', {as: scene.staff});
  const search = page.getByRole('searchbox');
  await see(page, 'Liam Walsh');
  await assertAccessible(page);

  const asked = page.waitForRequest(/search=/);
  // A clock can only be paused at a time that is still ahead.
  await page.clock.pauseAt(Date.now() + 10_000);
  await search.pressSequentially(later.code.toLowerCase());
  await page.clock.resume();
  assert.match((await asked).url(), new RegExp(`search=${later.code}`, 'i'));
  await see(page, 'Matches from today on · Korea time');
  assert.equal(await shown(page, 'Liam Walsh').count(), 0);
  await row(page, 'Sofia Rossi').click();
  assert.ok(await row(page, 'Not started yet').isDisabled());
  await tap(page, 'Cancel visit');
  await see(page, 'Another reason');
  assert.equal(await shown(page, 'No-show').count(), 0);
  await tap(page, 'Close');
  await tap(page, 'Back');

  await search.fill('nobody');
  await tap(page, 'Clear search');
  await row(page, 'Maya Chen').click();
  await tap(page, 'Mark completed');
  await see(page, 'Visit completed');
  await tap(page, 'Back');
  await row(page, 'Liam Walsh').click();
  await tap(page, 'Cancel visit');
  await tap(page, 'No-show', 'radio');
  await assertAccessible(page);
  await tap(page, 'Cancel booking');
  await see(page, 'Booking canceled');

  assert.equal((await travelerSees(scene, visit)).status, 'completed');
  assert.equal((await travelerSees(absent, missed)).cancelReason, 'No-show');
});

test('staff see the bookings on a date before closing it, reopen it, and pause requests', async () => {
  const scene = await server.addScene({
    place: {hours: {...daily('10:00', '21:00'), mon: null}},
  });
  const booking = await server.addConfirmedBooking(scene);
  const place = () => server.succeed('GET', `/places/${scene.place.id}`);
  const page = await open('availability', {as: scene.staff});
  assert.ok(
    await page.getByRole('checkbox', {name: 'Mon 15 Mar'}).isDisabled(),
  );

  await tap(page, 'Tue 16 Mar', 'checkbox');
  await see(page, 'Maya Chen');
  await assertAccessible(page);
  await tap(page, 'Mark as closed');
  await see(page, '1 booking');
  await assertAccessible(page);
  assert.deepEqual((await place()).closedDates, ['2027-03-16']);
  assert.equal((await travelerSees(scene, booking)).status, 'confirmed');

  await row(page, '1 booking').click();
  await tap(page, 'Reopen this date');
  await see(page, 'Tue 16 Mar is open again');
  await tap(page, 'Pause requests');
  await see(page, 'Requests are paused');
  const {closedDates, requestsPaused} = await place();
  assert.deepEqual([closedDates, requestsPaused], [[], true]);

  await tap(page, 'Inbox', 'tab');
  await tap(page, 'Open Availability');
  await tap(page, 'Resume requests');
  await see(page, 'Taking requests');
});
