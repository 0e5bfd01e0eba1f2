import {Refusal, refusals} from '@ongi/rules/refusals';
import {isSystemFailure} from './errors.js';

const MAX_FIELDS = 5;
const MAX_FIELD_BYTES = 64 * 1024;

export const unusableFile = message =>
  new Refusal({...refusals.invalid, message}, {fields: {file: message}});

// The form's parser reports a file as too large only once all of it has arrived.
const refuseBeyond = (maxBytes, stream, tooLarge) =>
  new Promise((resolve, reject) => {
    let received = 0;
    stream.on('data', function count({length}) {
      received += length;
      if (received > maxBytes) {
        stream.off('data', count);
        reject(new Refusal(tooLarge));
      }
    });
  });

/**
 * Saves the multipart field "file" at a `path` that is removed after the reply,
 * and gives the form's `values` too. `tooLarge` is a refusal and `missing` a text.
 */
export async function receiveFile(request, {maxBytes, tooLarge, missing}) {
  const maxFormBytes = maxBytes + MAX_FIELDS * MAX_FIELD_BYTES;
  if (request.headers['content-length'] > maxFormBytes) {
    throw new Refusal(tooLarge);
  }
  const limits = {
    files: 1,
    fileSize: maxBytes,
    fields: MAX_FIELDS,
    fieldSize: MAX_FIELD_BYTES,
  };
  const saving = request.saveRequestFiles({limits}).catch(error => {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new Refusal(tooLarge);
    }
    throw isSystemFailure(error) ? error : unusableFile(missing);
  });
  const {files, values} = await Promise.race([
    saving,
    refuseBeyond(maxFormBytes, request.raw, tooLarge),
  ]);
  if (files[0]?.fieldname !== 'file') {
    throw unusableFile(missing);
  }
  return {path: files[0].filepath, values};
}
