import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS} from '@ongi/rules/time';
import {sql} from '../../../server/database/sql.js';
import {eventually} from '../../support/eventually.js';
import {reviewFixtures} from '../../support/reviews.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {addPhoto, addReview, sendReview, withGuest, publicPlace, report} =
  reviewFixtures(server);

const edit = (as, {id}, body) =>
  server.call('PUT', `/reviews/${id}`, {as, body});
const remove = (as, {id}) => server.call('DELETE', `/reviews/${id}`, {as});

async function ratingOf(scene) {
  const {ratingAvg, ratingCount} = await publicPlace(scene);
  return [ratingAvg, ratingCount];
}

test("a place's rating follows each save and delete at once", async () => {
  const scene = await server.addScene();
  assert.deepEqual(await ratingOf(scene), [0, 0]);
  const first = await addReview(scene, {rating: 4});
  const second = await addReview(scene, {rating: 5});
  assert.deepEqual(await ratingOf(scene), [4.5, 2]);
  await edit(scene.traveler, first, {rating: 1});
  assert.deepEqual(await ratingOf(scene), [3, 2]);
  await remove(scene.traveler, second);
  assert.deepEqual(await ratingOf(scene), [1, 1]);
  await remove(scene.traveler, first);
  assert.deepEqual(await ratingOf(scene), [0, 0]);
});

test('only the traveler of a completed visit reviews it, and only once', async () => {
  const scene = await server.addScene();
  const completed = await server.addCompletedBooking(scene);
  for (const early of [
    await server.addConfirmedBooking(scene),
    await server.addBooking(scene),
  ]) {
    assert.equal(
      (await sendReview(scene.traveler, early.id)).body.code,
      'not_completed',
    );
  }
  for (const other of [await server.addUser(), scene.staff]) {
    assert.equal((await sendReview(other, completed.id)).status, 404);
  }

  const replies = await Promise.all(
    [1, 2, 3].map(() => sendReview(scene.traveler, completed.id)),
  );
  replies.sort((a, b) => a.status - b.status);
  assert.deepEqual(
    replies.map(({status}) => status),
    [201, 409, 409],
  );
  assert.equal(replies[1].body.reviewId, replies[0].body.id);
});

test('nobody but its author edits, deletes or lists a review', async () => {
  const review = await addReview(await server.addScene());
  for (const as of [await server.addUser(), await server.addCurator()]) {
    assert.equal((await edit(as, review, {rating: 1})).status, 404);
    assert.equal((await remove(as, review)).status, 404);
    const {items} = await server.succeed(
      'GET',
      `/reviews?bookingId=${review.bookingId}`,
      {as},
    );
    assert.deepEqual(items, []);
  }
});

test('a faulty rating or text is refused by name, when written and when edited', async () => {
  const scene = await server.addScene();
  const review = await addReview(scene, {text: '🌿'.repeat(1000)});
  const booking = await server.addCompletedBooking(scene);
  for (const fields of [
    ...[0, 6, 4.5, '4', null].map(rating => ({rating})),
    ...[
      '  too short  ',
      '🌿'.repeat(1001),
      'Lovely place\0',
      'What a shitty place',
    ].map(text => ({text})),
  ]) {
    for (const {status, body} of [
      await sendReview(scene.traveler, booking.id, fields),
      await edit(scene.traveler, review, fields),
    ]) {
      assert.deepEqual(
        [status, Object.keys(body.fields)],
        [400, Object.keys(fields)],
      );
    }
  }
});

test('an edit touches only what it sends, and counts only if something changes', async () => {
  const scene = await server.addScene();
  const review = await addReview(scene, {
    photos: [await addPhoto(scene.traveler)],
  });
  server.clock.advance(HOUR_MS);

  for (const nothingNew of [{}, review]) {
    assert.deepEqual(
      (await edit(scene.traveler, review, nothingNew)).body,
      review,
    );
  }
  assert.deepEqual((await edit(scene.traveler, review, {rating: 2})).body, {
    ...review,
    rating: 2,
    editedAt: server.clock.now().toISOString(),
  });
});

test('the public sees a current first name and country, and nothing of the booking', async () => {
  const scene = await server.addScene();
  const {id, email} = scene.traveler;
  const review = await addReview(scene);
  const place = await publicPlace(scene);
  const {items} = await server.succeed('GET', `/places/${place.id}/reviews`);

  assert.deepEqual(place.reviews, items);
  assert.deepEqual(items[0].author, {id, name: 'Maya', country: 'US'});
  for (const secret of [email, review.bookingId, 'Chen']) {
    assert.ok(!JSON.stringify(place).includes(secret), secret);
  }

  await server.db.many(
    sql`update users set display_name = 'Mia' where id = ${id}`,
  );
  await eventually(async () =>
    assert.equal((await publicPlace(scene)).reviews[0].author.name, 'Mia'),
  );
});

test('a place shows its ten newest reviews, and lists all while it is published', async () => {
  const scene = await server.addScene();
  const url = await addPhoto(scene.traveler);
  const ids = [(await addReview(scene, {rating: 2, photos: [url]})).id];
  while (ids.length < 11) {
    ids.unshift((await addReview(scene)).id);
  }

  const {reviews, ratingBars, reviewPhotos} = await publicPlace(scene);
  assert.deepEqual(
    reviews.map(({id}) => id),
    ids.slice(0, 10),
  );
  assert.deepEqual(
    ratingBars.map(({count}) => count),
    [10, 0, 0, 1, 0],
  );
  assert.deepEqual(reviewPhotos, [{url, authorId: scene.traveler.id}]);

  const path = `/places/${scene.place.id}/reviews?limit=6`;
  const first = await server.succeed('GET', path);
  const second = await server.succeed(
    'GET',
    `${path}&cursor=${first.nextCursor}`,
  );
  assert.deepEqual(
    [...first.items, ...second.items].map(({id}) => id),
    ids,
  );
  assert.equal(second.nextCursor, null);

  await server.db.many(
    sql`update places set published = false where id = ${scene.place.id}`,
  );
  await eventually(async () =>
    assert.equal((await server.call('GET', path)).status, 404),
  );
});

test('the rating stays exact under parallel saves, deletes, reports and hides', async () => {
  const scene = await server.addScene();
  const curator = await server.addCurator();
  const hide = ({id}) =>
    server.call('PUT', `/admin/reviews/${id}`, {
      as: curator,
      body: {hidden: true},
    });
  const writes = [];
  for (let index = 0; index < 12; index++) {
    const guest = await withGuest(scene);
    const as = guest.traveler;
    const review = await addReview(guest);
    const next = await server.addCompletedBooking(guest);
    writes.push(
      () => sendReview(as, next.id, {rating: (index % 4) + 1}),
      () => edit(as, review, {rating: (index % 3) + 1}),
      () => report(scene.traveler, review),
      index % 2 === 0 && (() => hide(review)),
      index % 3 === 0 && (() => remove(as, review)),
      index % 5 === 0 && (() => server.call('DELETE', '/me', {as})),
    );
  }

  const replies = await Promise.all(
    writes.filter(Boolean).map(write => write()),
  );

  assert.deepEqual(
    replies.filter(({status}) => status >= 500),
    [],
  );
  const {items} = await server.succeed(
    'GET',
    `/places/${scene.place.id}/reviews?limit=50`,
  );
  const total = items.reduce((sum, {rating}) => sum + rating, 0);
  assert.equal(items.length, 12);
  assert.deepEqual(await ratingOf(scene), [total / 12, 12]);
});
