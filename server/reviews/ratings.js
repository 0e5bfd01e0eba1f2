import {sql} from '../database/sql.js';

/** Call it in the transaction that changed the place's reviews. */
export async function recalculateRating(tx, placeId) {
  // Counting in a statement after the lock sees all that earlier holders wrote.
  await tx.many(
    sql`select 1 from places where id = ${placeId} for no key update`,
  );
  await tx.many(sql`
    update places set (rating_avg, rating_count) = (
      select coalesce(avg(rating::float8), 0), count(*) from reviews
      where place_id = ${placeId} and not hidden)
    where id = ${placeId}`);
}
