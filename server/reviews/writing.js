import {isDeepStrictEqual} from 'node:util';
import {found, invalidFields, Refusal} from '@ongi/rules/refusals';
import {reviewProblems, reviewRefusals} from '@ongi/rules/reviews/refusals';
import {findBooking, ownedBy} from '../bookings/records.js';
import {assignments, insertion, sql} from '../database/sql.js';
import {clearPhotosAfter} from '../photos/clearing.js';
import {checkAttachable} from '../photos/store.js';
import {findAbusiveWord} from './abuse.js';
import {transactionOf} from './locks.js';
import {recalculateRating} from './ratings.js';
import {placeColumn, reviewForAuthor, selectReviews} from './records.js';

function checkWording(text = '') {
  const word = findAbusiveWord(text);
  if (word) {
    throw invalidFields({text: reviewProblems.abusive(word)});
  }
}

const readBack = async (tx, id) =>
  reviewForAuthor(
    await tx.one(sql`${selectReviews(placeColumn)} where r.id = ${id}`),
  );

/** Commits `write`, which gives the review, together with its place's new rating. */
async function withNewRating({db, catalog}, author, write) {
  const review = await transactionOf(db, author, async tx => {
    const written = await write(tx);
    await recalculateRating(tx, written.placeId);
    return written;
  });
  catalog.forget(review.placeId);
  return review;
}

export function addReview(app, author, {bookingId, ...content}) {
  checkWording(content.text);
  return withNewRating(app, author, async tx => {
    const {status, placeId, programId} = await findBooking(
      tx,
      bookingId,
      ownedBy(author),
    );
    if (status !== 'completed') {
      throw new Refusal(reviewRefusals.notCompleted);
    }
    const earlier = await tx.one(
      sql`select id from reviews where booking_id = ${bookingId}`,
    );
    if (earlier) {
      throw new Refusal(reviewRefusals.alreadyReviewed, {reviewId: earlier.id});
    }
    await checkAttachable(tx, author.id, content.photos);
    const wasHidden = await tx.one(sql`
      delete from deleted_hidden_reviews where booking_id = ${bookingId} returning booking_id`);
    const fields = {
      ...content,
      bookingId,
      placeId,
      programId,
      travelerId: author.id,
      hidden: Boolean(wasHidden),
      createdAt: app.clock.now(),
    };
    const {id} = await tx.one(
      sql`insert into reviews ${insertion(fields)} returning id`,
    );
    return readBack(tx, id);
  });
}

export function editReview(app, author, id, changes) {
  checkWording(changes.text);
  return withNewRating(app, author, async tx => {
    const review = found(
      await tx.one(sql`
        select * from reviews where id = ${id} and traveler_id = ${author.id} for no key update`),
    );
    if (!isDeepStrictEqual(review, {...review, ...changes})) {
      await checkAttachable(tx, author.id, changes.photos, review.photos);
      await tx.many(sql`
        update reviews set ${assignments({...changes, editedAt: app.clock.now()})} where id = ${id}`);
      // The curator passed the earlier words, so the new ones can be reported again.
      await tx.many(
        sql`delete from review_reports where review_id = ${id} and dismissed`,
      );
      await clearPhotosAfter(tx);
    }
    return readBack(tx, id);
  });
}

export const deleteReview = (app, author, id) =>
  withNewRating(app, author, async tx => {
    const review = found(
      await tx.one(
        sql`delete from reviews where id = ${id} and traveler_id = ${author.id} returning *`,
      ),
    );
    const {hidden, bookingId, travelerId} = review;
    if (hidden) {
      await tx.many(
        sql`insert into deleted_hidden_reviews ${insertion({bookingId, travelerId})}`,
      );
    }
    await clearPhotosAfter(tx);
    return review;
  });
