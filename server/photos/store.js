import {randomBytes} from 'node:crypto';
import {photoUrlOf} from '@ongi/rules/photos';
import {invalidFields} from '@ongi/rules/refusals';
import {addMillis, DAY_MS} from '@ongi/rules/time';
import {insertion, sql} from '../database/sql.js';
import {writePhotoFiles} from './files.js';
import {renderPhoto} from './images.js';
import {photoProblems} from './words.js';

/** Gives the photo's URL. It is cleared away unless something shows it within a day. */
export async function storePhoto({db, clock, settings}, bytes, uploaderId) {
  const {placeholder, ...files} = await renderPhoto(bytes);
  const id = randomBytes(16).toString('hex');
  const url = photoUrlOf({id, placeholder});
  const heldUntil = addMillis(clock.now(), DAY_MS);
  // Null when the account was deleted while its upload waited.
  const uploader = sql`(select id from users where id = ${uploaderId} for key share)`;
  // The row comes first, so that the sweep also finds what a failed write leaves.
  await db.many(
    sql`insert into photos ${insertion({url, uploaderId: uploader, heldUntil})}`,
  );
  await writePhotoFiles(settings.PHOTO_DIR, id, files);
  return url;
}

/**
 * Refuses photos that are neither attached already nor the user's own uploads.
 * Call it in the transaction that attaches them: its locks keep the sweep off.
 */
export async function checkAttachable(
  tx,
  userId,
  urls = [],
  attachedUrls = [],
) {
  const added = urls.filter(url => !attachedUrls.includes(url));
  if (added.length === 0) {
    return;
  }
  const own = await tx.many(sql`
    select url from photos where url = any(${added}) and uploader_id = ${userId}
    order by url for update`);
  if (own.length < added.length) {
    throw invalidFields({photos: photoProblems.notAttachable});
  }
}
