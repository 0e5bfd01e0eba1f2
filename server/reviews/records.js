import {RATINGS} from '@ongi/rules/reviews/limits';
import {empty, sql, when} from '../database/sql.js';
import {pageOf} from '../http/paging.js';
import {presentAuthor} from './authors.js';

// Queries on reviews call the table `r`.

const REVIEWS_IN_DETAIL = 10;
const PHOTOS_IN_DETAIL = 20;

export const selectReviews = (moreColumns = empty) => sql`
  select r.*, u.display_name, u.country,
    (select program_title from bookings where id = r.booking_id) ${moreColumns}
  from reviews r join users u on u.id = r.traveler_id`;

export const placeColumn = sql`, (
  select json_build_object('id', id, 'name', name, 'photo', photos[1])
  from places where id = r.place_id) as place`;

const reviewForAnyone = row => ({
  id: row.id,
  placeId: row.placeId,
  programId: row.programId,
  programTitle: row.programTitle,
  author: presentAuthor(row),
  rating: row.rating,
  text: row.text,
  photos: row.photos,
  createdAt: row.createdAt,
  editedAt: row.editedAt,
});

/** Takes a row that has the `placeColumn`. */
export const reviewForAuthor = row => ({
  ...reviewForAnyone(row),
  bookingId: row.bookingId,
  travelerId: row.travelerId,
  hidden: row.hidden,
  place: row.place,
});

async function newestFirst(db, query, present, {cursor, limit}) {
  const rows = await db.many(sql`
    ${query} ${when(cursor, sql`and r.seq < ${cursor?.[0]}`)}
    order by r.seq desc limit ${limit + 1}`);
  const {items, nextCursor} = pageOf(rows, limit, ({seq}) => [seq]);
  return {items: items.map(present), nextCursor};
}

export const reviewsOfPlace = (db, placeId, page) =>
  newestFirst(
    db,
    sql`${selectReviews()} where r.place_id = ${placeId} and not r.hidden`,
    reviewForAnyone,
    page,
  );

export const reviewsBy = (db, user, {bookingId, ...page}) =>
  newestFirst(
    db,
    sql`${selectReviews(placeColumn)} where r.traveler_id = ${user.id}
      ${when(bookingId, sql`and r.booking_id = ${bookingId}`)}`,
    reviewForAuthor,
    page,
  );

async function ratingBarsOf(db, placeId) {
  const counts = await db.many(sql`
    select rating, count(*)::int from reviews
    where place_id = ${placeId} and not hidden group by rating`);
  return RATINGS.toReversed().map(
    rating => counts.find(bar => bar.rating === rating) ?? {rating, count: 0},
  );
}

const newestPhotosOf = (db, placeId) =>
  db.many(sql`
    select unnest(photos) as url, traveler_id as author_id from reviews
    where place_id = ${placeId} and not hidden and photos <> '{}'
    order by seq desc limit ${PHOTOS_IN_DETAIL}`);

/** The part of a place's detail that comes from its reviews. */
export async function reviewsOverview(db, placeId) {
  const [{items: reviews}, ratingBars, reviewPhotos] = await Promise.all([
    reviewsOfPlace(db, placeId, {limit: REVIEWS_IN_DETAIL}),
    ratingBarsOf(db, placeId),
    newestPhotosOf(db, placeId),
  ]);
  return {reviews, ratingBars, reviewPhotos};
}
