import {readFile} from 'node:fs/promises';
import {MAX_PHOTO_BYTES} from '@ongi/rules/photos';
import {Refusal} from '@ongi/rules/refusals';
import {HOUR_MS} from '@ongi/rules/time';
import {createTurns} from '@ongi/rules/turns';
import {isSystemFailure} from '../http/errors.js';
import {receiveFile} from '../http/uploads.js';
import {storePhoto} from './store.js';
import {photoProblems, photoRefusals} from './words.js';

const PHOTO_FORM = {
  maxBytes: MAX_PHOTO_BYTES,
  tooLarge: photoRefusals.tooLarge,
  missing: photoProblems.noFile,
};

const uploadRateOf = ({role}) => ({
  name: 'photo-upload',
  max: role === 'curator' ? 1000 : 60,
  windowMs: HOUR_MS,
});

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
        const {path} = await receiveFile(request, PHOTO_FORM);
        const url = await inTurn(async () =>
          storePhoto(app, await readFile(path), user.id),
        );
        reply.code(201);
        return {url};
      } catch (error) {
        if (!isSystemFailure(error)) {
          throw error;
        }
        request.log.error(error);
        await app.rateLimits.refund(uploadRateOf(user), user.id);
        throw new Refusal(photoRefusals.storageDown);
      }
    },
  });
}
