import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {bookingCalls, on} from '../../support/bookings.js';
import {
  appForThisFile,
  assertAccessible,
  see,
  shown,
  SMALL_PHONE,
  tap,
} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {daily} from '../../support/fixtures.js';

const {server, open} = await appForThisFile();

const formPath = ({place, program}) =>
  `places/${place.id}/programs/${program.id}/request`;
const openForm = (scene, visitor) =>
  open(formPath(scene), {as: scene.traveler, ...visitor});

const box = (page, name) => page.getByRole('checkbox', {name, exact: true});
const noteOf = page => page.getByRole('textbox', {name: 'Note'});

async function pick(page, ...names) {
  for (const name of names) {
    await box(page, name).click();
  }
}

test('six taps lead from Discover to a request, for the date that was tapped', async () => {
  const scene = await server.addScene({place: {name: 'Cypress House'}});
  const page = await open('discover', {as: scene.traveler});
  await shown(page, 'Cypress House').click();
  await shown(page, 'Warm Stone Ritual').click();
  await tap(page, 'Request booking');
  await pick(page, 'Mon 15 Mar', 'Mon 15 Mar, 10:00');
  await tap(page, 'Send request');

  await see(page, 'Waiting for an answer');
  const [{id, options}] = await bookingCalls(server, scene).list();
  assert.deepEqual({options}, on('2027-03-15', '10:00'));
  await page.waitForURL(`**/bookings/${id}`);
});

test('closed days, a third date and a fourth time cannot be picked', async () => {
  server.clock.set('2027-03-15T07:00+09:00');
  const scene = await server.addScene({
    place: {hours: {...daily('10:00', '21:00'), mon: null}},
  });
  const page = await openForm(scene, {viewport: SMALL_PHONE});
  const assertInView = locator =>
    eventually(async () => {
      const {y, height} = await locator.boundingBox();
      assert.ok(y > 0 && y + height < SMALL_PHONE.height);
    });

  for (const day of ['Sun 14 Mar', 'Mon 15 Mar', 'Mon 22 Mar', 'Mon 29 Mar']) {
    assert.ok(await box(page, day).isDisabled(), day);
  }
  await box(page, 'Mon 15 Mar').click({force: true});
  assert.equal(await box(page, 'Mon 15 Mar').isChecked(), false);

  await pick(page, 'Tue 16 Mar');
  await assertInView(box(page, 'Tue 16 Mar, 10:00'));
  await pick(page, 'Wed 17 Mar', 'Thu 18 Mar');
  await assertInView(shown(page, 'Up to 2 dates'));
  assert.equal(await box(page, 'Thu 18 Mar').isChecked(), false);

  await pick(page, ...[10, 11, 12, 13].map(hour => `Tue 16 Mar, ${hour}:00`));
  await assertInView(shown(page, 'Up to 3 times per date'));
  assert.equal(await box(page, 'Tue 16 Mar, 13:00').isChecked(), false);
  await see(page, 'Pick a time for Wed 17 Mar');

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Remove Wed 17 Mar');
  await see(page, 'Tue 16 Mar, 10:00 · 11:00 · 12:00');
});

test('a request with a note and preferences needs consent, then reaches the list and the desk', async () => {
  const scene = await server.addScene({
    place: {facts: {pregnancy: 'unsuitable'}},
  });
  const page = await openForm(scene);
  await pick(page, 'Tue 16 Mar', 'Tue 16 Mar, 15:00');
  await tap(page, '2 guests', 'radio');
  await page.getByRole('button', {name: /^Preferences/}).click();
  await pick(page, 'Light pressure', 'Firm pressure', 'Pregnant');
  await see(page, 'This place says that it is not for pregnant guests.');
  await see(page, 'Tick the box under the note');
  await see(page, 'You pay ₩240,000 for 2 guests at the place.');
  await see(page, 'Cancel free of charge until the day before.');
  await see(
    page,
    'The place is closed now, and can answer from Wed 10 Mar, 10:00 Korea time.',
  );

  await noteOf(page).fill('x'.repeat(501));
  await pick(page, /^Share my note/);
  await tap(page, 'Send request');
  await see(page, 'Use at most 500 characters');
  await assertAccessible(page);
  await noteOf(page).fill('Sore neck');
  await see(page, '9/500');
  await tap(page, 'Send request');

  await see(page, 'Waiting for an answer');
  await tap(page, 'Back');
  await tap(page, 'My Bookings', 'tab');
  await page.getByRole('button', {name: /Tue 16 Mar, 15:00 Request/}).waitFor();
  const {
    items: [{note, partySize, preferences}],
  } = await server.succeed('GET', '/staff/bookings?group=new', {
    as: scene.staff,
  });
  assert.deepEqual(
    [note, partySize, preferences],
    ['Sore neck', 2, ['firmPressure', 'pregnant']],
  );
});

test("the form follows Korea's today, and names a slot that lapses while it is open", async () => {
  server.clock.set('2027-01-08T16:20-08:00');
  const scene = await server.addScene();
  const page = await openForm(scene);
  assert.ok(await box(page, 'Fri 8 Jan').isDisabled());
  await pick(page, 'Sat 9 Jan', 'Sat 9 Jan, 12:30', 'Sat 9 Jan, 15:00');
  assert.equal(await box(page, 'Sat 9 Jan, 12:00').count(), 0);
  for (const month of ['February', 'March', 'April']) {
    await tap(page, 'Next month');
    await see(page, `${month} 2027`);
  }
  assert.ok(await box(page, 'Sat 10 Apr').isDisabled());
  await pick(page, 'Fri 9 Apr', 'Fri 9 Apr, 10:00');

  server.clock.set('2027-01-08T16:31-08:00');
  await tap(page, 'Send request');
  await see(page, 'Sat 9 Jan, 12:30 is less than 3 hours from now');
  await tap(page, 'Send request');
  await see(page, 'Waiting for an answer');
  const [{options}] = await bookingCalls(server, scene).list();
  assert.deepEqual(options, [
    {date: '2027-01-09', slots: ['15:00']},
    {date: '2027-04-09', slots: ['10:00']},
  ]);
});

test('after a lost reply the app gives up at 15 seconds, and a retry leaves one booking', async () => {
  const scene = await server.addScene();
  const page = await openForm(scene);
  await page.clock.install({time: server.clock.now()});
  await pick(page, 'Tue 16 Mar', 'Tue 16 Mar, 10:00');
  let status;
  await page.route(
    `${server.url}/bookings`,
    async route => (status = (await route.fetch()).status()),
    {times: 1},
  );
  await page.clock.pauseAt('2027-03-10T09:30+09:00');
  await tap(page, 'Send request');
  await eventually(() => assert.equal(status, 201));

  await page.clock.fastForward(14_900);
  assert.equal(await shown(page, "You're offline – try again").count(), 0);
  await page.clock.runFor(200);
  await see(page, "You're offline – try again");

  await page.clock.resume();
  await tap(page, 'Send request');
  await see(page, 'Waiting for an answer');
  assert.equal((await bookingCalls(server, scene).list()).length, 1);
});

test('an overlap warns, and an identical request leads to its twin', async () => {
  const scene = await server.addScene();
  const twin = await server.addBooking(scene, {
    ...on('2027-03-11', '10:00'),
    partySize: 1,
  });
  server.clock.set('2027-03-10T22:00+09:00');
  const page = await openForm(scene);
  await pick(page, 'Thu 11 Mar', 'Thu 11 Mar, 10:00');
  await see(page, /^Thu 11 Mar, 10:00 overlaps your request for Warm Stone/);
  await see(page, /^The place may not see this request before your times/);
  await tap(page, 'Send request');
  await see(page, 'You have already sent this request');
  await tap(page, 'View that booking');
  await page.waitForURL(`**/bookings/${twin.id}`);
});

test('a place that takes no requests says why, and a pause keeps what was entered', async () => {
  const scene = await server.addScene();
  const page = await openForm(await server.addScene({place: {hours: null}}));
  await see(page, 'Hours not provided');
  assert.equal(await shown(page, 'Pick a date').count(), 0);
  await assertAccessible(page);
  await page.goto(formPath(await server.addScene({place: {published: false}})));
  await see(page, 'This program is no longer offered');

  await page.goto(formPath(scene));
  await pick(page, 'Tue 16 Mar', 'Tue 16 Mar, 10:00');
  await server.db.many(
    sql`update places set requests_paused = true where id = ${scene.place.id}`,
  );
  server.app.catalog.forget(scene.place.id);
  await tap(page, 'Send request');
  await see(page, 'This place is not taking requests right now');
  assert.ok(await box(page, 'Tue 16 Mar, 10:00').isChecked());
});
