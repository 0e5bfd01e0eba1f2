import {hash} from 'node:crypto';
import {promisify} from 'node:util';
import zlib from 'node:zlib';

const gzip = promisify(zlib.gzip);

const GZIP_FROM_BYTES = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
// A small buffer holds on to the whole block that Node cut it from.
const BLOCK_BYTES = zlib.constants.Z_DEFAULT_CHUNK;

/** A JSON body turned into bytes once, to be sent many times. */
export function readyReply(body) {
  const bytes = Buffer.from(JSON.stringify(body));
  return {bytes, etag: `W/"${hash('sha1', bytes, 'base64url')}"`};
}

/** About the memory that a ready reply takes, once it has its compressed copy too. */
export const bytesHeldBy = ({bytes}) =>
  Math.ceil(bytes.length * 1.25) + BLOCK_BYTES;

/** Sets the reply's status and headers, and gives the body for its handler to return. */
export function bodyFor({headers}, reply, ready) {
  reply.headers({
    // Anyone may keep it, but must ask whether it still holds.
    'cache-control': 'public, no-cache',
    vary: 'accept-encoding',
    etag: ready.etag,
  });
  if (headers['if-none-match']?.includes(ready.etag)) {
    reply.code(304);
    return '';
  }
  reply.type('application/json; charset=utf-8');
  if (
    ready.bytes.length < GZIP_FROM_BYTES ||
    !ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '')
  ) {
    return ready.bytes;
  }
  reply.header('content-encoding', 'gzip');
  return (ready.compressed ??= gzip(ready.bytes));
}
