import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {storePhoto} from '../../../server/photos/store.js';
import {
  appForThisFile,
  assertAccessible,
  PHONE,
  see,
  shown,
  tap,
} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {daily} from '../../support/fixtures.js';
import {picture} from '../../support/reviews.js';

const {server, open} = await appForThisFile();

const photos = await Promise.all(
  ['teal', 'tan', 'plum'].map(async background =>
    storePhoto(server.app, await picture({background}).jpeg().toBuffer(), null),
  ),
);

const pathOf = (place, program) =>
  `places/${place.id}${program ? `/programs/${program.id}` : ''}`;
const clipboardOf = page => page.evaluate(() => navigator.clipboard.readText());
const refusingButton = (page, name) =>
  page.getByRole('button', {name, disabled: true});

async function seeAll(page, texts) {
  for (const text of texts) {
    await see(page, text);
  }
}

test('a place tells all that a visitor needs, and leads through a program to the request', async () => {
  const told = {
    concept: 'A restored <b>hanok</b>.',
    vibe: 'Hushed.',
    signatureCare: 'Warm basalt.',
    directions: 'Walk uphill.',
    nearestStation: 'Anguk, exit 2',
    refundPolicy: 'Free until the day before.',
  };
  const {place, program, traveler} = await server.addScene({
    place: {
      ...told,
      photos,
      highlights: ['Tea after each visit'],
      facts: {tattoos: 'covered'},
      hours: {...daily('08:00', '21:00'), mon: null, fri: ['08:00', '02:00']},
      closedWeeks: [{weekday: 'tue', weeks: [2]}],
      closedHolidays: ['chuseok'],
      closedDates: ['2027-03-18'],
    },
    program: {description: 'Slow strokes.', includes: ['Foot bath']},
  });
  const page = await open(pathOf(place), {
    as: traveler,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await seeAll(page, [
    ...Object.values(told),
    'Open now · until 21:00 Korea time',
    'Wednesday (today)',
    '08:00–02:00 next day',
    'Every Monday The 2nd Tuesday of each month Chuseok (harvest holiday)',
    'Thu 18 Mar, Tue 13 Apr, Tue 11 May, Tue 8 Jun',
    'Tea after each visit',
    'Tattoos must be covered',
    'Ratings & reviews',
  ]);
  await assertAccessible(page);

  await tap(page, 'Copy address');
  await see(page, 'Address copied');
  assert.equal(await clipboardOf(page), place.addressKo);
  await tap(page, 'Share');
  await see(page, 'Link copied');
  assert.equal(await clipboardOf(page), page.url());

  await page.evaluate(() => {
    window.opened = [];
    window.open = url => window.opened.push(new URL(url).host);
  });
  for (const app of ['Open in Maps', 'Naver Map', 'KakaoMap']) {
    await tap(page, app);
  }
  assert.deepEqual(await page.evaluate(() => window.opened), [
    'www.google.com',
    'map.naver.com',
    'map.kakao.com',
  ]);

  await page.getByRole('button', {name: 'Choose a program'}).press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await seeAll(page, [
    'Foot bath',
    'Slow strokes.',
    '₩120,000',
    '60 min',
    'Relaxation',
  ]);
  await assertAccessible(page);
  await tap(page, 'Request booking');
  await page.waitForURL(`${pathOf(place, program)}/request`);
});

test('photos turn by swipe, button and key, and open on the whole screen', async () => {
  const page = await open(pathOf(await server.addPlace({photos})));
  const photo = (within, number) =>
    within.getByRole('img', {name: `Photo ${number} of 3`});
  const slideIsAt = (index, x) =>
    eventually(async () => {
      const slide = page.locator(`img[src$="${photos[index]}"]`).last();
      assert.equal((await slide.boundingBox()).x, x);
    });
  await slideIsAt(1, PHONE.width);
  await page.setViewportSize({...PHONE, width: 600});
  await slideIsAt(1, 600);
  await page.setViewportSize(PHONE);
  await slideIsAt(1, PHONE.width);
  await page.getByRole('button', {name: 'Next photo'}).press('Enter');
  await slideIsAt(1, 0);

  await page.mouse.move(340, 120);
  await page.mouse.down();
  await page.mouse.move(60, 120, {steps: 8});
  await page.mouse.up();
  await photo(page, 3).click();

  const viewer = page.getByRole('dialog');
  await see(page, '3 / 3');
  await assertAccessible(page);
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await photo(viewer, 1).waitFor();
  await slideIsAt(0, 0);
  await page.keyboard.press('Escape');
  await viewer.waitFor({state: 'detached'});
});

test('what a place has not given is left out, and the button says why it cannot act', async () => {
  const place = await server.addPlace({
    hours: null,
    lat: null,
    lng: null,
    address: null,
    addressKo: null,
  });
  const program = await server.addProgram(place, {
    priceKrw: null,
    durationMin: null,
  });
  const page = await open(pathOf(place, program));
  await refusingButton(page, 'Hours not provided').waitFor();
  assert.doesNotMatch(
    await page.getByRole('main').innerText(),
    /₩|\bmin\b|null|Free/,
  );

  await page.getByRole('button', {name: 'View place'}).click();
  await seeAll(page, ['Programs', 'Hours not provided']);
  assert.equal(await shown(page, 'Getting there').count(), 0);

  const paused = await server.addScene({place: {requestsPaused: true}});
  await page.goto(pathOf(paused.place, paused.program));
  await refusingButton(page, 'This place is not taking requests').waitFor();
});

test('a withdrawn program or place opens only through its booking', async () => {
  const scene = await server.addScene();
  const {place, program, traveler} = scene;
  const booking = await server.addBooking(scene);
  await server.db.many(
    sql`update programs set active = false where id = ${program.id}`,
  );
  server.app.catalog.forget(place.id);
  const page = await open(pathOf(place, program), {as: traveler});
  await see(page, 'This program is no longer offered');
  assert.equal(await shown(page, program.title).count(), 0);

  await server.db.many(
    sql`update places set published = false where id = ${place.id}`,
  );
  server.app.catalog.forget(place.id);
  await tap(page, 'View place');
  await see(page, "We couldn't find that");

  await page.goto(`${pathOf(place, program)}?bookingId=${booking.id}`);
  await refusingButton(page, 'This program is no longer offered').waitFor();
  await page.getByRole('button', {name: 'View place'}).click();
  await seeAll(page, ['No longer offered', program.title, place.address]);
});
