import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cardUrlOf} from '@ongi/rules/photos';
import {DAY_MS} from '@ongi/rules/time';
import {sql} from '../../../server/database/sql.js';
import {checkAttachable, storePhoto} from '../../../server/photos/store.js';
import {picture, reviewFixtures} from '../../support/reviews.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {addPhoto, addReview, sendReview, withGuest, publicPlace} =
  reviewFixtures(server);

const addPhotos = (user, length) =>
  Promise.all(Array.from({length}, () => addPhoto(user)));

async function isServed(url) {
  const [full, card] = await Promise.all(
    [url, cardUrlOf(url)].map(path => server.call('GET', path)),
  );
  assert.equal(card.status, full.status);
  return full.status === 200;
}

const served = (...urls) => Promise.all(urls.map(isServed));

test('a review takes up to five photos, all uploaded by its author', async () => {
  const scene = await server.addScene();
  const booking = await server.addCompletedBooking(scene);
  const own = await addPhotos(scene.traveler, 6);
  const attach = photos => sendReview(scene.traveler, booking.id, {photos});

  for (const photos of [
    own,
    [own[0], await addPhoto(scene.staff)],
    ['/elsewhere.jpg'],
  ]) {
    const {status, body} = await attach(photos);
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['photos']]);
  }
  const {body: review} = await attach(own.slice(1));
  assert.deepEqual(review.photos, own.slice(1));

  const edit = await server.call('PUT', `/reviews/${review.id}`, {
    as: scene.traveler,
    body: {photos: [await addPhoto(scene.staff)]},
  });
  assert.deepEqual(Object.keys(edit.body.fields), ['photos']);
});

test('an upload that nothing shows is cleared after a day', async () => {
  const scene = await server.addScene();
  const [unused, inReview, onPlace] = await addPhotos(scene.traveler, 3);
  await addReview(scene, {photos: [inReview]});
  await server.addPlace({photos: [onPlace]});

  server.clock.advance(DAY_MS - 1);
  await server.sweep();
  assert.deepEqual(await served(unused), [true]);
  server.clock.advance(1);
  await server.sweep();
  assert.deepEqual(await served(unused, inReview, onPlace), [
    false,
    true,
    true,
  ]);
});

test('a photo goes as soon as its last review lets go of it', async () => {
  const scene = await server.addScene();
  const as = scene.traveler;
  const [dropped, kept, shared] = await addPhotos(as, 3);
  const review = await addReview(scene, {photos: [dropped, kept, shared]});
  await addReview(scene, {photos: [shared]});

  await server.succeed('PUT', `/reviews/${review.id}`, {
    as,
    body: {photos: [shared, kept]},
  });
  await server.finishJobs();
  assert.deepEqual(await served(dropped, kept), [false, true]);

  await server.succeed('DELETE', `/reviews/${review.id}`, {as});
  await server.finishJobs();
  assert.deepEqual(await served(kept, shared), [false, true]);
});

test('the sweep leaves a photo that is being attached', async () => {
  const curator = await server.addCurator();
  const place = await server.addPlace();
  const photos = await addPhotos(curator, 1);
  server.clock.advance(DAY_MS);

  await server.db.transaction(async tx => {
    await checkAttachable(tx, curator.id, photos);
    await server.sweep();
    await tx.many(
      sql`update places set photos = ${photos} where id = ${place.id}`,
    );
  });
  await server.sweep();
  assert.deepEqual(await served(...photos), [true]);
});

test("a deleted account takes its reviews and uploads, but not a place's photos", async () => {
  const scene = await server.addScene();
  const [unused, inReview, onPlace] = await addPhotos(scene.traveler, 3);
  await addReview(scene, {rating: 1, photos: [inReview]});
  await addReview(await withGuest(scene), {rating: 4});
  await server.addPlace({photos: [onPlace]});
  assert.equal((await publicPlace(scene)).ratingAvg, 2.5);

  await server.succeed('DELETE', '/me', {as: scene.traveler});
  await server.finishJobs();

  assert.deepEqual(await served(unused, inReview, onPlace), [
    false,
    false,
    true,
  ]);
  const {ratingAvg, ratingCount, reviewPhotos} = await publicPlace(scene);
  assert.deepEqual([ratingAvg, ratingCount, reviewPhotos], [4, 1, []]);
});

test('an upload that outlasts its account is cleared like any other', async () => {
  const user = await server.addUser();
  await server.succeed('DELETE', '/me', {as: user});
  const url = await storePhoto(
    server.app,
    await picture().jpeg().toBuffer(),
    user.id,
  );

  server.clock.advance(DAY_MS);
  await server.sweep();
  assert.deepEqual(await served(url), [false]);
});
