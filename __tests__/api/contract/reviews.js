import assert from 'node:assert/strict';
import {at, idsOf, refused, refusedField} from './world.js';

const content = {rating: 4, text: 'Warm stones and a quiet room.'};

async function reviewAVisit({traveler, staff, clock, request, confirm}) {
  const {id} = await confirm(await request());
  const review = {...content, bookingId: id};
  await refused(traveler.reviews.add(review), 409, 'not_completed');
  clock.set(at('11:00'));
  await staff.desk.complete({id});
  return traveler.reviews.add(review);
}

async function ratingOf({traveler, place}) {
  const {ratingAvg, ratingCount} = await traveler.places.get(place.id);
  return [ratingAvg, ratingCount];
}

export const reviewCases = {
  async "a completed visit gets one review, which moves its place's rating"(
    world,
  ) {
    const {reviews} = world.traveler;
    const {id, bookingId} = await reviewAVisit(world);
    await refused(
      reviews.add({...content, bookingId}),
      409,
      'already_reviewed',
    );
    assert.deepEqual(await ratingOf(world), [4, 1]);
    assert.deepEqual(idsOf(await reviews.listMine({bookingId})), [id]);

    await refusedField(reviews.edit({id, text: 'Nice'}), 'text');
    await refused(world.staff.reviews.edit({id, rating: 5}), 404, 'not_found');
    await reviews.edit({id, rating: 2});
    assert.deepEqual(await ratingOf(world), [2, 1]);
    await reviews.remove(id);
    assert.deepEqual(await ratingOf(world), [0, 0]);
  },

  async 'a reported review is hidden, or passed, by the curator'(world) {
    const {traveler, staff, curator, place} = world;
    const {id} = await reviewAVisit(world);
    const report = {id, reason: 'spam'};
    const reported = () => curator.reviews.listQueue({filter: 'reported'});
    await refused(traveler.reviews.report(report), 400, 'own_review');
    await staff.reviews.report(report);
    assert.deepEqual((await reported()).items[0].reports, [
      {reason: 'spam', count: 1},
    ]);
    await curator.reviews.dismissReports(id);
    assert.deepEqual(idsOf(await reported()), []);

    const shown = () => traveler.reviews.listOfPlace({placeId: place.id});
    await curator.reviews.setHidden({id, hidden: true});
    assert.deepEqual(idsOf(await shown()), []);
    assert.deepEqual(await ratingOf(world), [0, 0]);
    await curator.reviews.setHidden({id, hidden: false});
    assert.deepEqual(idsOf(await shown()), [id]);
  },

  async 'a reader blocks and unblocks an author'(world) {
    const {id} = await reviewAVisit(world);
    const {reviews} = await world.addPerson('Omar');
    const author = await reviews.blockAuthorOf(id);
    assert.equal(author.name, 'Maya');
    assert.deepEqual(idsOf(await reviews.listBlocked()), [author.id]);
    await reviews.unblock(author.id);
    assert.deepEqual(idsOf(await reviews.listBlocked()), []);
  },
};
