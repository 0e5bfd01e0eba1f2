import {assignments, insertion, sql} from '../../server/database/sql.js';
import {storePhoto} from '../../server/photos/store.js';
import {recalculateRating} from '../../server/reviews/ratings.js';
import {addReview} from '../../server/reviews/writing.js';
import {asSnapshot} from './pictures/render.js';

async function moderate(db, {id, placeId}, {reporterId, reason, hidden}) {
  await db.many(
    sql`insert into review_reports ${insertion({reviewId: id, reporterId, reason})}`,
  );
  await db.many(
    sql`update reviews set ${assignments({hidden, reported: !hidden})} where id = ${id}`,
  );
  await recalculateRating(db, placeId);
}

export async function writeReview(
  services,
  {pictures, people},
  {guest, booking, review},
) {
  const {rating, text, scenes = [], reportedAs, hidden = false} = review;
  const photos = [];
  for (const scene of scenes) {
    photos.push(
      await storePhoto(
        services,
        await asSnapshot(pictures[scene].bytes),
        guest.id,
      ),
    );
  }
  const written = await addReview(services, guest, {
    bookingId: booking.id,
    rating,
    text,
    photos,
  });
  if (reportedAs) {
    await moderate(services.db, written, {
      reporterId: people.amara.id,
      reason: reportedAs,
      hidden,
    });
  }
}
