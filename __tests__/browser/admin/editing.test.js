import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  appForThisFile,
  assertAccessible,
  LAPTOP,
  PHONE,
  see,
  shown,
  SMALL_PHONE,
  tap,
} from '../../support/browser.js';
import {curatorCalls, field} from '../../support/curator.js';

const {server, open} = await appForThisFile();
const {curator, succeed} = await curatorCalls(server);

const onLaptop = path => open(path, {as: curator, viewport: LAPTOP});

test('the editor who saves second sees what the first changed, and merges it', async () => {
  const path = `/places/${(await server.addPlace()).id}`;
  const page = await open(`admin${path}`, {as: curator});
  await field(page, 'Area').fill('Mine alone');
  await field(page, 'Concept').fill('My concept');
  await field(page, 'Vibe').fill('My vibe');
  // The form hears of the other edit only when it saves.
  const theirs = await succeed('PUT', path, {
    concept: 'Their concept',
    vibe: 'Their vibe',
    closedDates: ['2027-03-19'],
  });

  await tap(page, 'Save');
  await see(page, 'Choose what to keep');
  await see(page, 'Fri 19 Mar');
  await assertAccessible(page);
  assert.deepEqual(await succeed('GET', path), theirs);
  await tap(page, 'Keep mine My concept', 'radio');
  await tap(page, 'Take theirs Their vibe', 'radio');
  await tap(page, 'Merge changes');

  await page.context().setOffline(true);
  await tap(page, 'Save');
  await see(page, "You're offline – try again");
  await page.context().setOffline(false);
  await tap(page, 'Save');
  await see(page, 'No changes');
  assert.deepEqual(await succeed('GET', path), {
    ...theirs,
    area: 'Mine alone',
    concept: 'My concept',
    version: 3,
  });

  await field(page, 'Name').fill('Unsaved');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await see(page, 'Needs attention');
});

test('beside the list, unsaved edits outlast another row, section, tab or window size', async () => {
  await server.addPlace({name: 'Aspen Baths'});
  await server.addPlace({name: 'Birch Baths'});
  const page = await onLaptop('admin?section=places');
  await page.getByRole('searchbox').fill('baths');
  await tap(page, /^Aspen Baths/);
  await field(page, 'Area').fill('Unsaved');
  await assertAccessible(page);

  await tap(page, /^Birch Baths/);
  await tap(page, 'Keep editing');
  await tap(page, 'Bookings', 'tab');
  await tap(page, 'Keep editing');
  await tap(page, 'My Page', 'tab');
  await tap(page, 'Admin', 'tab');
  await page.setViewportSize(PHONE);
  await see(page, 'Back to the list');
  await page.setViewportSize(LAPTOP);
  assert.equal(await field(page, 'Area').inputValue(), 'Unsaved');

  await tap(page, 'Preview');
  await page.getByRole('dialog').getByText('Unsaved').waitFor();
  await assertAccessible(page);
  await tap(page, 'Close');

  await tap(page, /^Birch Baths/);
  await tap(page, 'Discard');
  await page.getByRole('heading', {name: 'Birch Baths'}).waitFor();
  assert.equal(await field(page, 'Area').inputValue(), 'Bukchon, Seoul');
});

test('shorter hours show the booking that they touch, which the curator then cancels', async () => {
  const scene = await server.addScene({
    place: {name: 'Cedar Room'},
    traveler: {displayName: 'Noor Haddad'},
  });
  const {id, code} = await server.addConfirmedBooking(scene);
  const stored = () =>
    server.succeed('GET', `/bookings/${id}`, {as: scene.traveler});
  const page = await onLaptop('admin');
  await see(page, 'By place');
  await assertAccessible(page);
  await tap(page, /^Cedar Room.*100%/);
  await tap(page, 'Hours', 'tab');
  await field(page, 'Tuesday opens').fill('lunch');
  await tap(page, 'Save');
  await see(page, 'Enter times like 10:00, 930 or 9pm');
  await field(page, 'Tuesday opens').fill('noon');
  await tap(page, 'Save');
  await see(page, '1 booking is affected');
  await see(page, 'Tue 16 Mar, 10:00 Korea time');
  await assertAccessible(page);
  await tap(page, 'Save and keep them');
  await see(page, 'No changes');
  assert.equal((await stored()).status, 'confirmed');

  await tap(page, 'Back');
  await tap(page, 'Bookings', 'tab');
  await page.getByRole('searchbox').fill(code);
  await tap(page, /^Noor Haddad/);
  await assertAccessible(page);
  await tap(page, /^Cancel/);
  await tap(page, 'Closed at that time', 'radio');
  await tap(page.getByRole('dialog'), /^Cancel/);
  await see(page, 'Canceled');
  assert.equal((await stored()).cancelReason, 'Closed at that time');
});

test('on a phone, a traveler is made staff, moved and removed, and feedback is handled', async () => {
  await server.addPlace({name: 'Dune House'});
  await server.addPlace({name: 'Elm House'});
  const sora = await server.addUser({displayName: 'Sora Kim'});
  await server.succeed('POST', '/feedback', {
    as: sora,
    body: {category: 'idea', text: 'Add Daegu'},
  });
  const page = await open('admin?section=staff', {as: curator});
  async function pickPlace(name) {
    await tap(page, /^Place:/);
    await tap(page.getByRole('dialog'), name);
  }

  await tap(page, 'Invite staff');
  await field(page, 'E-mail').fill(sora.email);
  await field(page, 'Name').fill('Sora');
  await pickPlace(/^Dune House/);
  await tap(page, 'Send invitation');
  await tap(page, 'Make them staff');
  await see(page, 'No changes');
  await pickPlace(/^Elm House/);
  await assertAccessible(page);
  await tap(page, 'Save and move');
  await see(page, 'No changes');
  assert.equal(
    (await succeed('GET', `/staff/${sora.id}`)).place.name,
    'Elm House',
  );
  await tap(page, 'Remove');
  await tap(page, 'Remove from staff');
  await see(page, 'Invite staff');
  await shown(page, 'Sora Kim').waitFor({state: 'hidden'});

  await tap(page, 'Feedback 1', 'tab');
  await see(page, 'Add Daegu');
  await assertAccessible(page);
  await tap(page, 'Mark handled');
  await see(page, 'Nothing to handle');
});

test('on a small phone, a failed list leaves its pinned action in view', async () => {
  const page = await open('about:blank', {as: curator, viewport: SMALL_PHONE});
  await page.route('**/admin/places?*', route => route.fulfill({status: 503}));
  await page.goto('admin?section=places');
  await see(page, "We couldn't load this");
  const action = await shown(page, 'Add a place').boundingBox();
  const tabBar = await page.getByRole('navigation').boundingBox();
  assert.ok(action.y + action.height < tabBar.y);
  await assertAccessible(page);
});
