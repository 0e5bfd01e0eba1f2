import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {
  appForThisFile,
  assertAccessible,
  see,
  shown,
  tap,
} from '../../support/browser.js';
import {picture, reviewFixtures} from '../../support/reviews.js';

const {server, open} = await appForThisFile();
const {addPhoto, addReview, publicPlace} = reviewFixtures(server);

const TEXT = 'The warm stones melted my jet lag away.';
const OFFLINE = "You're offline – try again";

const textField = page => page.getByRole('textbox', {name: 'Your review'});
const png = options => picture(options).png().toBuffer();

async function pickPhotos(page, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add photos');
  await (
    await chooser
  ).setFiles(
    buffers.map(buffer => ({name: 'photo.png', mimeType: 'image/png', buffer})),
  );
}

test('a review with photos appears on its place, and leaves it when deleted', async () => {
  const scene = await server.addScene();
  const booking = await server.addCompletedBooking(scene);
  const page = await open(`bookings/${booking.id}`, {as: scene.traveler});

  await tap(page, 'Write review');
  await see(page, 'Choose a star rating');
  await tap(page, '4 stars', 'radio');
  await textField(page).fill('What a shitty day it was');
  // The server would refuse the second one, were it not shrunk first.
  await pickPhotos(page, [await png(), await png({width: 16_400, height: 82})]);
  await tap(page, 'Move photo 2 earlier');
  await tap(page, 'Save review');
  await see(page, 'Reword this without “shitty”');
  await assertAccessible(page);
  await textField(page).fill(TEXT);
  await tap(page, 'Save review');
  await page.getByRole('button', {name: 'Edit review'}).waitFor();

  const {ratingCount, reviewPhotos} = await publicPlace(scene);
  const {width, height} = await sharp(
    await server.succeed('GET', reviewPhotos[0].url),
  ).metadata();
  assert.deepEqual([ratingCount, width, height], [1, 1600, 8]);

  await page.goto(`places/${scene.place.id}`);
  const card = page.getByRole('article').filter({hasText: TEXT});
  await card.getByRole('img', {name: '4 out of 5 stars'}).waitFor();
  await tap(card, 'Open photo 2 of 2');
  await page
    .getByRole('dialog')
    .locator(`img[src$="${reviewPhotos[1].url}"]`)
    .first()
    .waitFor();

  await page.goto('me/reviews');
  await see(page, TEXT);
  await assertAccessible(page);
  await tap(page, 'Edit review of Pine Courtyard');
  await tap(page, 'Delete review');
  await see(page, 'Delete this review?');
  await assertAccessible(page);
  await tap(page, 'Delete');
  await see(page, 'Go to My Bookings');

  await page.goto(`places/${scene.place.id}`);
  await see(page, 'No reviews yet');
  assert.equal((await publicPlace(scene)).ratingCount, 0);
});

test('five photos are kept when the picker returns more than there is room for', async () => {
  const scene = await server.addScene();
  const as = scene.traveler;
  const photos = await Promise.all([as, as, as].map(addPhoto));
  const {bookingId} = await addReview(scene, {photos});
  const page = await open(`bookings/${bookingId}/review`, {as});

  await pickPhotos(page, Array(4).fill(await png()));
  await see(page, 'Up to 5 photos. The rest were left out.');
  assert.equal(await shown(page, 'Add photos').count(), 0);
  await see(page, 'Save review');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save review');
  await page.waitForURL(`**/bookings/${bookingId}`);

  const [review] = (await publicPlace(scene)).reviews;
  assert.equal(review.photos.length, 5);
  assert.deepEqual(review.photos.slice(0, 3), photos);
});

test('nothing entered is lost to a failed upload, no network or a lost reply', async () => {
  const scene = await server.addScene();
  const booking = await server.addCompletedBooking(scene);
  const page = await open(`bookings/${booking.id}/review`, {
    as: scene.traveler,
  });
  await tap(page, '5 stars', 'radio');
  await textField(page).fill(TEXT);

  const held = new Promise(resolve =>
    page.route('**/photos', resolve, {times: 1}),
  );
  await pickPhotos(page, [await png(), Buffer.from('Dear diary')]);
  await page.getByRole('progressbar', {name: 'Uploading photo 1'}).waitFor();
  await see(page, 'Uploading photos…');
  await (await held).abort();
  await see(page, `Photo 1: ${OFFLINE}`);
  await see(page, 'Photo 2: This file is not a JPEG, PNG or WebP image');
  await see(page, 'Retry or remove failed photos');
  await assertAccessible(page);
  await tap(page, 'Remove photo 2');
  await tap(page, 'Retry photo 1');
  await see(page, 'Save review');

  await page.context().setOffline(true);
  await tap(page, 'Save review');
  await see(page, OFFLINE);
  await page.context().setOffline(false);

  await page.route(
    '**/reviews',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  const lost = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/reviews'),
  );
  await tap(page, 'Save review');
  await lost;
  await see(page, OFFLINE);
  await page.getByRole('radio', {name: '3 stars'}).press('Enter');
  await tap(page, 'Save review');
  await see(page, 'Review saved');

  const {reviews} = await publicPlace(scene);
  assert.deepEqual(
    reviews.map(({rating, text, photos}) => [rating, text, photos.length]),
    [[3, TEXT, 1]],
  );
});

test('the editor follows a review that has changed since it was last seen', async () => {
  const scene = await server.addScene();
  const as = scene.traveler;
  const {id, bookingId} = await addReview(scene);
  const page = await open(`bookings/${bookingId}`, {as});
  await see(page, 'Edit review');

  await server.succeed('PUT', `/reviews/${id}`, {
    as,
    body: {text: TEXT, photos: [await addPhoto(as)]},
  });
  await server.succeed('PUT', `/admin/reviews/${id}`, {
    as: await server.addCurator(),
    body: {hidden: true},
  });
  await tap(page, 'Edit review');

  await see(page, 'Ask Support to look again');
  await see(page, '1/5');
  assert.equal(await textField(page).inputValue(), TEXT);
  await assertAccessible(page);
  await tap(page, 'Back');
  await page.waitForURL(`**/bookings/${bookingId}`);
});
