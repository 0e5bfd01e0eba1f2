import {gunzipSync} from 'node:zlib';
import {z} from '@ongi/rules/fields';
import {documentedRoutes} from '../../server/openapi/replies/index.js';
import {refusal} from '../../server/openapi/shapes/refusal.js';

function problemOf(shape, reply, payload) {
  const type = reply.getHeader('content-type')?.split(';')[0];
  if (!shape) {
    return 'This status is not documented';
  }
  if (shape.types) {
    const fits = shape.types.length === 0 || shape.types.includes(type);
    return fits ? null : `${type} is not documented`;
  }
  const isZipped = reply.getHeader('content-encoding') === 'gzip';
  const body = JSON.parse(isZipped ? gunzipSync(payload) : payload);
  const {error} = shape.safeParse(body);
  return error && z.prettifyError(error);
}

/** Gives the set that collects each way in which a reply differs from server/openapi. */
export function watchReplies(app) {
  const problems = new Set();
  app.addHook('onSend', (request, reply, payload, done) => {
    const name = `${request.method} ${request.routeOptions.url}`;
    const {replies} = documentedRoutes.get(name) ?? {};
    const status = reply.statusCode;
    const problem =
      replies &&
      problemOf(status >= 400 ? refusal : replies[status], reply, payload);
    if (problem) {
      problems.add(`${name} ${status}: ${problem}`);
    }
    done();
  });
  return problems;
}
