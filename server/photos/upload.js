import {readFile} from 'node:fs/promises';
import {MAX_PHOTO_BYTES} from '@ongi/rules/photos';
import {Refusal} from '@ongi/rules/refusals';
import {HOUR_MS} from '@ongi/rules/time';
import {createTurns} from '@ongi/rules/turns';
import {unreadable} from './images.js';
import {storePhoto} from './store.js';
import {photoProblems, photoRefusals} from './words.js';

const FORM_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 5,
  fieldSize: 1024,
};

const uploadRateOf = ({role}) => ({
  name: 'photo-upload',
  max: role === 'curator' ? 1000 : 60,
  windowMs: HOUR_MS,
});

const isDiskFailure = error => Boolean(error.syscall);

/** Gives the path of a temporary file, which is removed after the reply. */
async function receiveFile(request) {
  const {files} = await request
    .saveRequestFiles({limits: FORM_LIMITS})
    .catch(error => {
      if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
        throw new Refusal(photoRefusals.tooLarge);
      }
      throw isDiskFailure(error) ? error : unreadable(photoProblems.noFile);
    });
  if (files[0]?.fieldname !== 'file') {
    throw unreadable(photoProblems.noFile);
  }
  return files[0].filepath;
}

export default async function uploadRoute(app) {
  // Uploads wait on disk and enter memory one at a time.
  const inTurn = createTurns();

  app.post('/photos', {
    config: {access: 'signedIn'},
    schema: {
      summary: 'Upload a JPEG, PNG or WebP photo as the multipart field "file"',
      consumes: ['multipart/form-data'],
    },
    async handler(request, reply) {
      const {user} = request;
      await app.rateLimits.spend(uploadRateOf(user), user.id);
      try {
        const path = await receiveFile(request);
        const url = await inTurn(async () =>
          storePhoto(app, await readFile(path), user.id),
        );
        reply.code(201);
        return {url};
      } catch (error) {
        if (!isDiskFailure(error)) {
          throw error;
        }
        request.log.error(error);
        throw new Refusal(photoRefusals.storageDown);
      }
    },
  });
}
