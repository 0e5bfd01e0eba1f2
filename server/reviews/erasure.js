import {lockUserRow} from '../database/locks.js';
import {sql} from '../database/sql.js';
import {releaseUploadsOf} from '../photos/clearing.js';
import {recalculateRating} from './ratings.js';

/** Removes a person's reviews and uploads. Gives the ids of the places that changed. */
export async function eraseReviewsOf(tx, userId) {
  await lockUserRow(tx, userId);
  const erased = await tx.many(
    sql`delete from reviews where traveler_id = ${userId} returning place_id`,
  );
  // Deleting the person would do this too, but only after the places are locked.
  await tx.many(
    sql`update review_reports set reporter_id = null where reporter_id = ${userId}`,
  );
  const placeIds = [...new Set(erased.map(({placeId}) => placeId))].sort();
  for (const placeId of placeIds) {
    await recalculateRating(tx, placeId);
  }
  await releaseUploadsOf(tx, userId);
  return placeIds;
}
