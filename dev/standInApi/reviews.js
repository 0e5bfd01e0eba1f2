import {parseInput} from '@ongi/rules/fields';
import {Refusal} from '@ongi/rules/refusals';
import {reviewRefusals} from '@ongi/rules/reviews/refusals';
import {
  moderationSchema,
  newReviewSchema,
  reportSchema,
  reviewChangesSchema,
} from '@ongi/rules/reviews/schemas';
import {bookingsOf} from './bookingWrites.js';
import {
  add,
  call,
  findIn,
  fits,
  mentions,
  newestFirst,
  pageOf,
  pick,
  sortedBy,
  withId,
} from './calls.js';
import {publishedPlace} from './places.js';
import {shownReviewsOf} from './records.js';
import {
  authorOf,
  reviewForAnyone,
  reviewForAuthor,
  reviewForCurator,
} from './reviewViews.js';

export const reviewsOf = ({data, user}) =>
  data.reviews.filter(({travelerId}) => travelerId === user.id);

export function addReview(context, fields) {
  const {data, now} = context;
  const content = parseInput(newReviewSchema, fields);
  const booking = findIn(bookingsOf(context), content.bookingId);
  if (booking.status !== 'completed') {
    throw new Refusal(reviewRefusals.notCompleted);
  }
  const earlier = data.reviews.find(({bookingId}) => bookingId === booking.id);
  if (earlier) {
    throw new Refusal(reviewRefusals.alreadyReviewed, {reviewId: earlier.id});
  }
  return add(data, 'reviews', {
    photos: [],
    ...content,
    ...pick(booking, 'placeId', 'programId', 'travelerId'),
    createdAt: now,
    editedAt: null,
    hidden: false,
    reported: false,
    reports: {},
  });
}

function byAnother({data, user}, id) {
  const review = findIn(data.reviews, id);
  if (review.travelerId === user.id) {
    throw new Refusal(reviewRefusals.ownReview);
  }
  return review;
}

function decide(data, id, decision) {
  const review = findIn(data.reviews, id);
  Object.assign(review, decision, {reported: false});
  review.reports = review.hidden ? review.reports : {};
  return reviewForCurator(data, review);
}

export const reviews = {
  listOfPlace: call('anyone', ({data}, {placeId, ...page}) =>
    pageOf(
      newestFirst(shownReviewsOf(data, publishedPlace(data, placeId).id)),
      page,
      review => reviewForAnyone(data, review),
    ),
  ),

  listMine: call('signedIn', (context, {bookingId, ...page} = {}) =>
    pageOf(
      newestFirst(reviewsOf(context)).filter(each => fits(each, {bookingId})),
      page,
      review => reviewForAuthor(context.data, review),
    ),
  ),

  add: call('signedIn', (context, fields) =>
    reviewForAuthor(context.data, addReview(context, fields)),
  ),

  edit: call('signedIn', (context, {id, ...fields}) => {
    const changes = parseInput(reviewChangesSchema, fields);
    const review = findIn(reviewsOf(context), id);
    Object.assign(review, changes, {editedAt: context.now});
    return reviewForAuthor(context.data, review);
  }),

  remove: call('signedIn', (context, id) => {
    const {data} = context;
    const review = findIn(reviewsOf(context), id);
    data.reviews = data.reviews.filter(each => each !== review);
  }),

  report: call('signedIn', (context, {id, ...fields}) => {
    const {reason} = parseInput(reportSchema, fields);
    const review = byAnother(context, id);
    review.reports[context.user.id] ??= reason;
    review.reported = true;
  }),

  blockAuthorOf: call('signedIn', (context, id) => {
    const {data, user} = context;
    const {travelerId} = byAnother(context, id);
    user.blockedIds = [...new Set([...user.blockedIds, travelerId])];
    return authorOf(withId(data.users, travelerId));
  }),

  listBlocked: call('signedIn', ({data, user}, page = {}) =>
    pageOf(
      newestFirst(user.blockedIds).flatMap(id => withId(data.users, id) ?? []),
      page,
      authorOf,
    ),
  ),

  unblock: call('signedIn', ({user}, authorId) => {
    user.blockedIds = user.blockedIds.filter(id => id !== authorId);
  }),

  listQueue: call('curator', ({data}, query = {}) => {
    const {filter = 'all', search} = query;
    const listed = newestFirst(data.reviews).filter(
      review =>
        (filter === 'all' || review[filter]) &&
        mentions(search, withId(data.places, review.placeId).name),
    );
    return pageOf(
      sortedBy(listed, ({reported}) => !reported),
      query,
      review => reviewForCurator(data, review),
    );
  }),

  setHidden: call('curator', ({data}, {id, ...fields}) =>
    decide(data, id, parseInput(moderationSchema, fields)),
  ),

  dismissReports: call('curator', ({data}, id) => decide(data, id, {})),
};
