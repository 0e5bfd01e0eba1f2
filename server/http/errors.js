import {Refusal, refusals} from '@ongi/rules/refusals';
import {DatabaseUnavailable} from '../database/database.js';

const FOREIGN_KEY_VIOLATION = '23503';

// The caller's account was deleted while their write waited.
const lostItsUser = ({code, detail}) =>
  code === FOREIGN_KEY_VIOLATION && detail.includes('"users"');

/** A disk that is full, read-only or gone, for example. */
export const isSystemFailure = error => Boolean(error.syscall);

function refusalFor(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof DatabaseUnavailable) {
    return new Refusal(refusals.unavailable);
  }
  if (lostItsUser(error)) {
    return new Refusal(refusals.signedOut);
  }
  if (error.statusCode === 413) {
    return new Refusal(refusals.tooLarge);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal({...refusals.invalid, message: error.message});
  }
  return new Refusal(
    isSystemFailure(error) ? refusals.unavailable : refusals.broken,
  );
}

export function sendError(error, request, reply) {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) {
    request.log.error({err: error, route: request.routeOptions.url});
  }
  if (refusal.details.retryAfterSeconds) {
    reply.header('retry-after', refusal.details.retryAfterSeconds);
  }
  return reply
    .code(refusal.status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(refusal.toJSON());
}

export const sendNotFound = (request, reply) =>
  sendError(new Refusal(refusals.notFound), request, reply);

/** An error's other properties can quote a row or a request, notes included. */
export const loggableError = ({name, code, message, stack}) => ({
  type: name,
  code,
  message,
  stack,
});
