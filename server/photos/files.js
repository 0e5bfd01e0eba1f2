import {access, constants, mkdir, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

const SIZES = ['full', 'card'];

/** Within PHOTO_DIR. The id's first digits spread the files over 256 folders. */
export const photoPath = (id, size) => `${size}/${id.slice(0, 2)}/${id}.webp`;

export async function preparePhotoFolder(dir) {
  await mkdir(dir, {recursive: true});
  await access(dir, constants.W_OK);
}

export async function writePhotoFiles(dir, id, files) {
  for (const size of SIZES) {
    const path = join(dir, photoPath(id, size));
    await mkdir(dirname(path), {recursive: true});
    await writeFile(path, files[size], {flush: true});
  }
}

export const removePhotoFiles = (dir, id) =>
  Promise.all(
    SIZES.map(size => rm(join(dir, photoPath(id, size)), {force: true})),
  );
