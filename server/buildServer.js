import multipart from '@fastify/multipart';
import Fastify, {LogController} from 'fastify';
import accounts from './accounts/index.js';
import admin from './admin/index.js';
import bookings from './bookings/index.js';
import desk from './desk/index.js';
import feedback from './feedback/index.js';
import {guardRoutes} from './http/access.js';
import browserBuild from './http/browserBuild.js';
import {endConnectionsOnClose} from './http/closing.js';
import {loggableError, sendError, sendNotFound} from './http/errors.js';
import {addCommonHeaders} from './http/headers.js';
import health from './http/health.js';
import {readInputWithZod} from './http/input.js';
import live from './live/index.js';
import maps from './maps/index.js';
import notifications from './notifications/index.js';
import photos from './photos/index.js';
import places from './places/index.js';
import reviews from './reviews/index.js';
import {addServices} from './services.js';
import sheets from './sheets/index.js';

const MAX_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export const subjects = [
  health,
  accounts,
  places,
  maps,
  photos,
  bookings,
  desk,
  notifications,
  live,
  reviews,
  feedback,
  admin,
  sheets,
];

/** Builds the server on a migrated database. It neither listens nor runs jobs yet. */
export async function buildServer({settings, clock, browserBuildDir}) {
  const app = Fastify({
    logger: {level: settings.LOG_LEVEL, serializers: {err: loggableError}},
    // A URL can hold what somebody searched for.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A call that is already on its way in is served too.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  await addServices(app, {settings, clock});

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  // A long text that holds Korean would be copied twice more on its way out.
  app.setReplySerializer(body => Buffer.from(JSON.stringify(body)));
  readInputWithZod(app);
  addCommonHeaders(app);
  guardRoutes(app);
  endConnectionsOnClose(app);

  app.register(multipart);
  subjects.forEach(subject => app.register(subject));
  if (browserBuildDir) {
    app.register(browserBuild, {dir: browserBuildDir});
  }
  return app;
}
