import {readPhotoUrl} from '@ongi/rules/photos';
import {sql} from '../database/sql.js';
import {enqueue} from '../jobs/queue.js';
import {removePhotoFiles} from './files.js';

const TASK = 'clear_unused_photos';
const PHOTOS_PER_BATCH = 100;

// Files go before the commit, so a folder that refuses keeps its rows for later.
const clearBatch = ({db, clock, settings}) =>
  db.transaction(async tx => {
    const unused = await tx.many(sql`
      delete from photos where url = any(array(
        select url from photos
        where uses = 0 and (held_until is null or held_until <= ${clock.now()})
        limit ${PHOTOS_PER_BATCH} for update skip locked))
      returning url`);
    for (const {url} of unused) {
      await removePhotoFiles(settings.PHOTO_DIR, readPhotoUrl(url).id);
    }
    return unused.length;
  });

async function clearUnusedPhotos(app) {
  let cleared;
  do {
    cleared = await clearBatch(app);
  } while (cleared === PHOTOS_PER_BATCH);
}

export function keepClearingPhotos(app) {
  app.sweeps.add(() => clearUnusedPhotos(app));
  app.jobs.define(TASK, () => clearUnusedPhotos(app));
}

/** Has what `tx` leaves unused cleared as soon as it commits. */
export const clearPhotosAfter = tx => enqueue(tx, TASK, {});

/** Gives up a person's uploads, except those that something still shows. */
export async function releaseUploadsOf(tx, userId) {
  await tx.many(
    sql`update photos set held_until = null where uploader_id = ${userId} and uses = 0`,
  );
  await clearPhotosAfter(tx);
}
