import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MAX_BLOCKED_AUTHORS} from '@ongi/rules/reviews/limits';
import {sql} from '../../../server/database/sql.js';
import {reviewFixtures} from '../../support/reviews.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {addPhoto, addReview, sendReview, withGuest, publicPlace, report} =
  reviewFixtures(server);
const curator = await server.addCurator();

const setHidden = ({id}, hidden) =>
  server.succeed('PUT', `/admin/reviews/${id}`, {as: curator, body: {hidden}});

const queue = query =>
  server.succeed('GET', `/admin/reviews?${new URLSearchParams(query)}`, {
    as: curator,
  });

const idsOf = ({items}) => items.map(({id}) => id);

test('a hidden review leaves the place, and only the curator brings it back', async () => {
  const scene = await server.addScene();
  const as = scene.traveler;
  await addReview(await withGuest(scene), {rating: 5});
  const before = await publicPlace(scene);
  let review = await addReview(scene, {
    rating: 1,
    photos: [await addPhoto(as)],
  });

  await setHidden(review, true);
  assert.deepEqual(await publicPlace(scene), before);

  await server.succeed('PUT', `/reviews/${review.id}`, {
    as,
    body: {rating: 2, hidden: false},
  });
  for (const rating of [4, 3]) {
    await server.succeed('DELETE', `/reviews/${review.id}`, {as});
    review = (await sendReview(as, review.bookingId, {rating, hidden: false}))
      .body;
  }
  assert.deepEqual(await publicPlace(scene), before);
  const {items} = await server.succeed('GET', '/reviews', {as});
  assert.deepEqual(
    items.map(({hidden}) => hidden),
    [true],
  );

  await setHidden(review, false);
  assert.equal((await publicPlace(scene)).ratingAvg, 4);
  await server.succeed('DELETE', `/reviews/${review.id}`, {as});
  assert.equal((await sendReview(as, review.bookingId)).body.hidden, false);
});

test('the queue puts reported reviews first, with their reasons', async () => {
  const search = '100% moss';
  const scene = await server.addScene({place: {name: '100% Moss House'}});
  await addReview(await server.addScene({place: {name: '100 Moss Steps'}}));
  const [oldest, middle, newest] = [
    await addReview(scene),
    await addReview(scene),
    await addReview(scene),
  ];
  for (const reason of ['abusive', 'spam', 'spam']) {
    const reader = await server.addUser();
    await Promise.all([
      report(reader, oldest, reason),
      report(reader, oldest, reason),
    ]);
  }
  await setHidden(middle, true);

  const first = await queue({search, limit: 1});
  assert.deepEqual(idsOf(first), [oldest.id]);
  assert.deepEqual(first.items[0].reports, [
    {reason: 'spam', count: 2},
    {reason: 'abusive', count: 1},
  ]);
  assert.deepEqual(idsOf(await queue({search, cursor: first.nextCursor})), [
    newest.id,
    middle.id,
  ]);
  assert.deepEqual(idsOf(await queue({search, filter: 'reported'})), [
    oldest.id,
  ]);
  assert.deepEqual(idsOf(await queue({search, filter: 'hidden'})), [middle.id]);

  const hidden = await setHidden(oldest, true);
  assert.deepEqual(
    [hidden.reported, hidden.reports],
    [false, first.items[0].reports],
  );
});

test('a dismissed report can be made again only after the review has changed', async () => {
  const scene = await server.addScene({place: {name: 'Cedar Loft'}});
  const review = await addReview(scene);
  const reader = await server.addUser();
  const waiting = async () =>
    idsOf(await queue({search: 'cedar', filter: 'reported'}));

  await report(reader, review);
  await server.succeed('DELETE', `/admin/reviews/${review.id}/reports`, {
    as: curator,
  });
  await report(reader, review);
  assert.deepEqual(await waiting(), []);
  assert.equal((await publicPlace(scene)).ratingCount, 1);

  await server.succeed('PUT', `/reviews/${review.id}`, {
    as: scene.traveler,
    body: {text: 'Buy my watches today'},
  });
  await report(reader, review);
  assert.deepEqual(await waiting(), [review.id]);
});

test("a report needs a listed reason and somebody else's review, 30 a day", async () => {
  const scene = await server.addScene();
  const review = await addReview(scene);
  const reader = await server.addUser();

  assert.equal((await report(null, review)).status, 401);
  assert.equal((await report(scene.traveler, review)).body.code, 'own_review');
  assert.ok((await report(reader, review, 'boring')).body.fields.reason);
  assert.equal((await report(reader, {id: randomUUID()})).status, 404);
  const replies = await Promise.all(
    Array.from({length: 30}, () => report(reader, review)),
  );
  assert.equal(replies.filter(({status}) => status === 429).length, 1);
});

test('only a curator moderates', async () => {
  const scene = await server.addScene();
  const {id} = await addReview(scene);
  for (const as of [scene.traveler, scene.staff]) {
    const replies = await Promise.all([
      server.call('GET', '/admin/reviews', {as}),
      server.call('PUT', `/admin/reviews/${id}`, {as, body: {hidden: true}}),
      server.call('DELETE', `/admin/reviews/${id}/reports`, {as}),
    ]);
    assert.deepEqual(
      replies.map(({status}) => status),
      [403, 403, 403],
    );
  }
});

test("a block is the reader's own, and changes nothing that others get", async () => {
  const scene = await server.addScene();
  const review = await addReview(scene);
  const [reader, other] = [await server.addUser(), await server.addUser()];
  const block = as =>
    server.call('POST', `/reviews/${review.id}/block-author`, {as});
  const unblock = as =>
    server.succeed('DELETE', `/me/blocked-authors/${review.author.id}`, {as});
  const blockedBy = async as =>
    (await server.succeed('GET', '/me/blocked-authors', {as})).items;

  await Promise.all([block(reader), block(reader)]);
  await unblock(other);
  assert.deepEqual(await blockedBy(reader), [review.author]);
  assert.deepEqual(await blockedBy(other), []);
  assert.equal((await block(scene.traveler)).body.code, 'own_review');
  const {reviews} = await server.succeed('GET', `/places/${scene.place.id}`, {
    as: reader,
  });
  assert.equal(reviews.length, 1);

  await unblock(reader);
  assert.deepEqual(await blockedBy(reader), []);
});

test('a reader blocks no more authors than one page can list', async () => {
  const review = await addReview(await server.addScene());
  const as = await server.addUser();
  await server.db.many(sql`
    with authors as (
      insert into users (display_name, created_at)
      select 'Rex', ${server.clock.now()} from generate_series(1, ${MAX_BLOCKED_AUTHORS})
      returning id)
    insert into blocked_authors (reader_id, author_id) select ${as.id}, id from authors`);

  const {body} = await server.call(
    'POST',
    `/reviews/${review.id}/block-author`,
    {as},
  );
  assert.equal(body.code, 'too_many_blocked');
  const page = await server.succeed(
    'GET',
    `/me/blocked-authors?limit=${MAX_BLOCKED_AUTHORS}`,
    {as},
  );
  assert.deepEqual(
    [page.items.length, page.nextCursor],
    [MAX_BLOCKED_AUTHORS, null],
  );
});
